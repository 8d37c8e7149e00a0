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

/** Replaces each literal's text, and the newline of each break, with the placeholder that directly precedes it. */
function absorbTokenText(pieces: TextPiece[], markup: SegmentMarkup): TextPiece[] {
  const result: TextPiece[] = []
  let expectedText = ""
  for (const piece of pieces) {
    if (typeof piece === "number") {
      result.push(piece)
      expectedText = getTokenText(getTokens(markup, piece))
    } else if (piece !== "") {
      const isAbsorbed = expectedText !== "" && piece.trimStart().startsWith(expectedText.trim())
      result.push(isAbsorbed ? piece.trimStart().slice(expectedText.trim().length) : piece)
      expectedText = ""
    }
  }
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
  const target = collapseWhitespace(removeNonXmlCharacters(plainText)).trim()
  return formatPieces(absorbTokenText(reattachPlaceholders(source, target, markup), markup))
}
