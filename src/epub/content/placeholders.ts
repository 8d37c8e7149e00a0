import type { MarkupToken, SegmentMarkup, TagToken } from "./content-types"

/** Regular expression source for a placeholder as engines return it: padded, full-width, or in another script's digits. */
export const PLACEHOLDER_LIKE = "[{｛]\\s*[0-9٠-٩۰-۹०-९০-৯๐-๙０-９]+\\s*[}｝]"

const PLACEHOLDER_LIKE_PATTERN = new RegExp(PLACEHOLDER_LIKE, "g")
const PLACEHOLDER_PATTERN = /\{(\d+)\}/
const ZERO_CODE_POINTS = [0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xff10]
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

function parseDigits(text: string): number {
  let value = 0
  for (const character of text) {
    const codePoint = character.charCodeAt(0)
    const zero = ZERO_CODE_POINTS.find((candidate) => codePoint >= candidate && codePoint <= candidate + 9)
    if (zero !== undefined) value = value * 10 + codePoint - zero
  }
  return value
}

/** Rewrites an engine's placeholders in the stored form, and removes immediate repetitions. */
export function normalizePlaceholders(text: string): string {
  if (!text.includes("{") && !text.includes("｛")) return text
  return text
    .replace(PLACEHOLDER_LIKE_PATTERN, (match) => `{${parseDigits(match)}}`)
    .replace(/(\{\d+\})(?: ?\1)+/g, "$1")
}

/** Whether `numbers` holds 1 to `expectedCount` once each, in an order that nests the tags properly. */
export function isValidPlaceholderOrder(numbers: number[], expectedCount: number, markup: SegmentMarkup): boolean {
  if (numbers.length !== expectedCount || new Set(numbers).size !== expectedCount) return false
  if (numbers.some((number) => number < 1 || number > expectedCount)) return false
  const tags = [markup.prefix ?? [], ...numbers.map((number) => getTokens(markup, number)), markup.suffix ?? []]
    .flat()
    .filter(isTag)
  const openPairIds: number[] = []
  for (const { type, pairId } of tags) {
    if (type === "start") openPairIds.push(pairId)
    else if (openPairIds.pop() !== pairId) return false
  }
  return !hasNestedLink(numbers, markup)
}

/** Reordering can move a note reference into a link, and links do not nest. */
function hasNestedLink(numbers: number[], markup: SegmentMarkup): boolean {
  let isInLink = false
  for (const token of [markup.prefix ?? [], ...numbers.map((number) => getTokens(markup, number))].flat()) {
    const hasLink = /<a[ >]/.test(token.html)
    if (hasLink && isInLink) return true
    if (isTag(token) && (hasLink || token.html === "</a>")) isInLink = hasLink
  }
  return false
}
