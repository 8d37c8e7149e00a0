import type { MarkupToken, SegmentMarkup, TagToken } from "./content-types"

const PLACEHOLDER_PATTERN = /\{(\d+)\}/
// In stored text, a word joiner after the brace distinguishes a literal "{1}" from a placeholder.
const ESCAPED_BRACE = "{\u2060"

/** Text, or the number of a placeholder. */
export type TextPiece = string | number

export function isTag(token: MarkupToken): token is TagToken {
  return token.type === "start" || token.type === "end"
}

export function hasBreak(tokens: MarkupToken[]): boolean {
  return tokens.some(({ type }) => type === "break")
}

/** A literal has a placeholder to itself. */
export function isLiteral(tokens: MarkupToken[]): boolean {
  return tokens[0]?.type === "literal"
}

/** Whether the tokens hold more than formatting. */
export function isRequired(tokens: MarkupToken[]): boolean {
  return tokens.some((token) => !isTag(token) || token.isRequired)
}

export function getTokens(markup: SegmentMarkup, placeholderNumber: number): MarkupToken[] {
  return markup.placeholders?.[placeholderNumber - 1] ?? []
}

/** Splits text in the stored form. */
export function parsePieces(text: string): TextPiece[] {
  if (!text.includes("{")) return [text]
  return text
    .split(PLACEHOLDER_PATTERN)
    .map((piece, index) => (index % 2 === 1 ? Number(piece) : piece.replaceAll(ESCAPED_BRACE, "{")))
}

/** The inverse of `parsePieces`. */
export function formatPieces(pieces: TextPiece[]): string {
  let result = ""
  let text = ""
  for (const piece of pieces) {
    if (typeof piece === "string") {
      text += piece
    } else {
      result += `${escapeBraces(text)}{${piece}}`
      text = ""
    }
  }
  return result + escapeBraces(text)
}

function escapeBraces(text: string): string {
  return text.includes("{") ? text.replace(/\{(?=\d+\})/g, ESCAPED_BRACE) : text
}
