import { getSentenceSeparator } from "../language"
import { collapseWhitespace, hasLetter, removeNonXmlCharacters } from "./characters"
import type { EncodedRun, GlossaryTerm, SegmentMarkup } from "./content-types"
import { substituteTerms } from "./glossary"
import {
  formatPieces,
  getTokens,
  isValidPlaceholderOrder,
  normalizePlaceholders,
  parsePieces,
  type TextPiece,
} from "./placeholders"
import { type Insertion, reattachPlaceholders, separatePlaceholders } from "./reattach-placeholders"
import { splitIntoChunks } from "./sentence-chunks"

export interface TranslationRequestOptions {
  sourceLang: string
  targetLang: string
  /** Pass the same array for every segment: its compiled form is cached. */
  glossary: readonly GlossaryTerm[]
}

export interface TranslationRequest<Result = string | null> {
  /** What the engine receives. */
  texts: string[]
  /** Takes the translation of each of `texts`, and returns the text to store. */
  parseResponse(translations: string[]): Result
}

function createChunks(text: string, sourceLang: string): string[] {
  return splitIntoChunks(text, sourceLang).map((chunk) => chunk.trim())
}

function joinChunks(translations: string[], targetLang: string): string {
  const text = translations.map((translation) => translation.trim()).join(getSentenceSeparator(targetLang))
  return collapseWhitespace(removeNonXmlCharacters(text))
}

function countBraces(text: string): number {
  return text.match(/[{}｛｝]/g)?.length ?? 0
}

/** Engines pad placeholders with spaces. A start tag belongs against the next word, and an end tag against the last. */
function removePlaceholderPadding(text: string, markup: SegmentMarkup): string {
  return text.replace(
    /( ?)\{(\d+)\}( ?)(?=([.,)]?))/g,
    (match, before: string, digits: string, after: string, punctuation: string) => {
      const tokens = getTokens(markup, Number(digits))
      const space = before || after
      if (tokens.length === 0 || space === "") return match
      if (tokens.every(({ type }) => type === "start")) return ` {${digits}}`
      if (tokens.every(({ type }) => type === "end")) return `{${digits}}${punctuation ? "" : " "}`
      return match
    },
  )
}

/** The request that keeps all markup. `parseResponse` returns null if the engine damaged a placeholder. */
export function createTranslationRequest(
  segment: EncodedRun,
  { sourceLang, targetLang, glossary }: TranslationRequestOptions,
): TranslationRequest {
  const { markup } = segment
  const { pieces, replacements } = substituteTerms(segment, glossary)
  const text = replacements.size === 0 ? segment.originalText : formatPieces(pieces)
  const texts = createChunks(text, sourceLang)
  const placeholderCount = (markup.placeholders?.length ?? 0) + replacements.size

  function parseResponse(translations: string[]): string | null {
    if (translations.length !== texts.length || translations.some((translation) => translation.trim() === ""))
      return null
    const translation = normalizePlaceholders(joinChunks(translations, targetLang))
    if (placeholderCount === 0 && !translation.includes("{")) return translation
    const translatedPieces = parsePieces(collapseWhitespace(removePlaceholderPadding(translation, markup)).trim())
    const numbers = translatedPieces.filter((piece) => typeof piece === "number")
    if (!isValidPlaceholderOrder(numbers, placeholderCount, markup)) return null
    if (countBraces(translation) > countBraces(text) || (hasLetter(text) && !hasLetter(translation))) return null
    return formatPieces(
      translatedPieces.map((piece) => (typeof piece === "number" ? (replacements.get(piece) ?? piece) : piece)),
    )
  }

  return { texts, parseResponse }
}

/** Removes the terms that came through the engine intact. The others remain to be inserted. */
function omitSurvivingTerms(insertions: Insertion[], translation: string): Insertion[] {
  const searchOffsets = new Map<string, number>()
  return insertions.filter(({ piece }) => {
    if (typeof piece === "number") return true
    const offset = translation.indexOf(piece, searchOffsets.get(piece))
    searchOffsets.set(piece, offset < 0 ? translation.length : offset + piece.length)
    return offset < 0
  })
}

/**
 * The request without placeholders. Links, ids and atomic elements are reattached to its result. A glossary term is
 * sent as its target text, so that the sentence is complete, and is inserted if the engine alters it.
 */
export function createFallbackRequest(
  segment: EncodedRun,
  { sourceLang, targetLang, glossary }: TranslationRequestOptions,
): TranslationRequest<string> {
  const { pieces, replacements } = substituteTerms(segment, glossary)
  const separated = separatePlaceholders(
    pieces.flatMap((piece): TextPiece[] =>
      typeof piece === "number" ? [piece, replacements.get(piece) ?? ""] : [piece],
    ),
  )
  const insertions = separated.insertions.map(({ offset, piece }) => ({
    offset,
    piece: replacements.get(Number(piece)) ?? piece,
  }))
  const texts = createChunks(separated.text, sourceLang)

  function parseResponse(translations: string[]): string {
    const joined = joinChunks(
      texts.map((text, index) => translations[index]?.trim() || text),
      targetLang,
    )
    const translation = separatePlaceholders(parsePieces(normalizePlaceholders(joined))).text.trim()
    const source = { text: separated.text, insertions: omitSurvivingTerms(insertions, translation) }
    return formatPieces(reattachPlaceholders(source, translation, segment.markup))
  }

  return { texts, parseResponse }
}
