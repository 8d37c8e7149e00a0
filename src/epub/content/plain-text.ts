import { collapseWhitespace, removeNonXmlCharacters } from "./characters"
import type { EncodedRun, MarkupToken, SegmentMarkup, SegmentTranslation } from "./content-types"
import { formatPieces, getTokens, hasBreak, parsePieces, type TextPiece } from "./placeholders"
import { reattachPlaceholders, separatePlaceholders } from "./reattach-placeholders"

function getTokenText(tokens: MarkupToken[]): string {
  const [first] = tokens
  if (first?.type === "literal") return first.text ?? ""
  return hasBreak(tokens) ? "\n" : ""
}

/** The text as a reader sees it: with code, formulas and URLs, without note references, and a newline for each break. */
export function getPlainText(text: string, markup: SegmentMarkup): string {
  if (!text.includes("{")) return text
  return parsePieces(text)
    .map((piece) => (typeof piece === "string" ? piece : getTokenText(getTokens(markup, piece))))
    .join("")
    .replace(/ {2,}/g, " ")
    .replace(/ ?\n ?/g, "\n")
    .trim()
}

/** Removes each literal's text after its placeholder. A bare URL that the user changed is ordinary text from then on. */
function absorbLiteralText(pieces: TextPiece[], markup: SegmentMarkup): TextPiece[] {
  const result = [...pieces]
  pieces.forEach((piece, index) => {
    const [token] = typeof piece === "number" ? getTokens(markup, piece) : []
    if (token?.type !== "literal" || !token.text) return
    const textIndex = result.findIndex((next, nextIndex) => nextIndex > index && String(next).trim() !== "")
    const following = result[textIndex]
    if (typeof following === "string" && following.trimStart().startsWith(token.text)) {
      result.fill("", index + 1, textIndex)
      result[textIndex] = following.trimStart().slice(token.text.length)
    } else if (!token.html.startsWith("<")) {
      result[index] = ""
    }
  })
  return result
}

/** Converts the user's plain-text version of a translation to the stored form, with the current version's markup. */
export function applyPlainTextEdit(segment: EncodedRun & SegmentTranslation, plainText: string): string {
  const { markup } = segment
  const currentPieces = parsePieces(segment.editedText ?? segment.translatedText ?? segment.originalText)
  const source = separatePlaceholders(
    currentPieces.flatMap((piece) =>
      typeof piece === "number" ? [piece, getTokenText(getTokens(markup, piece))] : [piece],
    ),
  )
  // Newlines stay until the end, because they show where the line breaks belong.
  const lines = removeNonXmlCharacters(plainText).trim().split("\n")
  const target = lines.map((line) => collapseWhitespace(line).trim()).join("\n")
  const pieces = reattachPlaceholders(source, target, markup, { estimatesFormatting: true })
  return collapseWhitespace(formatPieces(absorbLiteralText(pieces, markup)))
}
