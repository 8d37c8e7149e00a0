import { getSentenceSeparator } from "../language"
import { collapseWhitespace, hasLetter, removeNonXmlCharacters } from "./characters"
import type { EncodedRun, GlossaryTerm } from "./content-types"
import { substituteTerms } from "./glossary"
import { isValidTranslation, normalizePlaceholders, removePlaceholderPadding } from "./placeholder-validation"
import { formatPieces, parsePieces } from "./placeholders"
import { type Insertion, reattachPlaceholders, type SeparatedText, separatePlaceholders } from "./reattach-placeholders"
import { type Section, splitIntoSections } from "./sections"
import { splitIntoChunks } from "./sentence-chunks"

interface TranslationRequestOptions {
  sourceLang: string
  targetLang: string
  /** Pass the same array for every segment: its compiled form is cached. */
  glossary: readonly GlossaryTerm[]
}

interface TranslationRequest<Result = string | null> {
  /** What the engine receives. Empty if glossary terms are the only words. */
  texts: string[]
  /** Takes the translation of each of `texts`, and returns the text to store. */
  parseResponse(translations: string[]): Result
}

interface ChunkedSection extends Section {
  /** Empty for a section without letters, which is not sent. */
  chunks: string[]
}

function chunkSection(section: Section, engineText: string, sourceLang: string): ChunkedSection {
  const chunks = hasLetter(section.text) ? splitIntoChunks(engineText, sourceLang).map((chunk) => chunk.trim()) : []
  return { ...section, chunks }
}

/** Returns a function that consumes the translations of the next section's chunks, and joins them. */
function createResponseReader(translations: string[], targetLang: string): (section: ChunkedSection) => string {
  let index = 0
  return ({ chunks }) => {
    const texts = chunks.map((chunk) => translations[index++]?.trim() || chunk)
    return normalizePlaceholders(
      collapseWhitespace(removeNonXmlCharacters(texts.join(getSentenceSeparator(targetLang)))),
    )
  }
}

function joinSections<Item extends Section>(
  sections: Item[],
  translate: (section: Item) => string,
  targetLang: string,
): string {
  let text = ""
  for (const section of sections) {
    text += translate(section)
    if (section.separator !== "") text += section.separator + getSentenceSeparator(targetLang)
  }
  return text
}

/** The request that keeps all markup. `parseResponse` returns null if the engine damaged a placeholder. */
export function createTranslationRequest(
  segment: EncodedRun,
  { sourceLang, targetLang, glossary }: TranslationRequestOptions,
): TranslationRequest {
  const { markup } = segment
  const { text, replacements } = substituteTerms(segment, glossary)
  const sections = splitIntoSections(text, markup, sourceLang).map((section) =>
    chunkSection(section, section.text, sourceLang),
  )
  const texts = sections.flatMap(({ chunks }) => chunks)

  function parseResponse(translations: string[]): string | null {
    if (texts.some((_, index) => !translations[index]?.trim())) return null
    const readTranslation = createResponseReader(translations, targetLang)
    const translation = joinSections(sections, (section) => readTranslation(section) || section.text, targetLang)
    if (!text.includes("{") && !translation.includes("{")) return translation
    if (!isValidTranslation(text, translation, markup)) return null
    const pieces = parsePieces(removePlaceholderPadding(translation, markup))
    return formatPieces(pieces.map((piece) => (typeof piece === "number" ? (replacements.get(piece) ?? piece) : piece)))
  }

  return { texts, parseResponse }
}

/** A glossary term stays in the text as its target text, so that the engine receives a complete sentence. */
function createPlainSource(text: string, replacements: Map<number, string>): SeparatedText {
  const separated = separatePlaceholders(
    parsePieces(text).flatMap((piece) =>
      typeof piece === "number" ? [piece, replacements.get(piece) ?? ""] : [piece],
    ),
  )
  for (const insertion of separated.insertions)
    insertion.piece = replacements.get(Number(insertion.piece)) ?? insertion.piece
  return separated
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

/** The request without placeholders. Links, ids, atomic elements and glossary terms are reattached to its result. */
export function createFallbackRequest(
  segment: EncodedRun,
  { sourceLang, targetLang, glossary }: TranslationRequestOptions,
): TranslationRequest<string> {
  const { markup } = segment
  const { text, replacements } = substituteTerms(segment, glossary)
  const sections = splitIntoSections(text, markup, sourceLang).map((section) => {
    const source = createPlainSource(section.text, replacements)
    return { ...chunkSection(section, source.text, sourceLang), source }
  })

  function parseResponse(translations: string[]): string {
    const readTranslation = createResponseReader(translations, targetLang)
    const translateSection = (section: (typeof sections)[number]): string => {
      const { text: sourceText, insertions } = section.source
      // The engine received no placeholder, so it invented any that it returns.
      const translation = separatePlaceholders(parsePieces(readTranslation(section))).text.trim() || sourceText
      const source = { text: sourceText, insertions: omitSurvivingTerms(insertions, translation) }
      return formatPieces(reattachPlaceholders(source, translation, markup, { estimatesFormatting: false }))
    }
    return removePlaceholderPadding(joinSections(sections, translateSection, targetLang), markup)
  }

  return { texts: sections.flatMap(({ chunks }) => chunks), parseResponse }
}
