import { sentenceSplit, suppressions } from "cldr-segmentation"
import { getPrimaryLanguage } from "../language"

export const MAX_CHUNK_LENGTH = 1000

const CLOSERS = "(?:[\"'”’»」』)）\\]]| »|\\{\\d+\\})*"
const OPENERS = "(?:[\"'“‘«„(\\[¿¡—–-] ?|\\{\\d+\\} ?)*"
const SPACED_BOUNDARY = `[.!?…؟।॥]${CLOSERS} (?=${OPENERS}[\\p{Lu}\\p{Lo}])`
// 「…。」と continues the sentence in Japanese.
const CJK_BOUNDARY = "[。．！？][”’」』）]* ?(?![。．！？”’」』）とっ 0-9０-９]|\\{\\d)"
// Thai has no terminator, and separates sentences with a space.
const THAI_BOUNDARY = "[\\u0E01-\\u0E5B] (?=[\\u0E01-\\u0E44])"
const CANDIDATE_PATTERN = new RegExp(`${SPACED_BOUNDARY}|${CJK_BOUNDARY}|${THAI_BOUNDARY}`, "gu")
// Initials and titles (J., Mme., Prof.), for the languages and abbreviations that CLDR does not list.
const SHORT_ABBREVIATION_PATTERN = /(?:^|[^\p{L}])(?:\p{Lu}\p{Ll}{0,3}|\p{L})\. $/u
// “Why?” Anna asked.
const QUOTED_EXCLAMATION_PATTERN = /[!?…] ?["'”’»](?:\{\d+\})* (?:\{\d+\})*\p{L}$/u
const CONTEXT_LENGTH = 16
const LAST_CHARACTER_PATTERN = /[.!?…؟।॥。．！？"'”’»」』)）\]\u0E01-\u0E5B]/

function findCandidates(text: string): number[] {
  return Array.from(text.matchAll(CANDIDATE_PATTERN), (match) => match.index + match[0].length)
}

/** CLDR's rules are slow without a JIT, so they only see the context of a candidate that is about to be used. */
function isSentenceStart(text: string, offset: number, language: string): boolean {
  const before = text.slice(Math.max(offset - CONTEXT_LENGTH, 0), offset)
  if (QUOTED_EXCLAMATION_PATTERN.test(before + text.charAt(offset))) return false
  if (!before.endsWith(". ")) return true
  if (SHORT_ABBREVIATION_PATTERN.test(before)) return false
  // The library recognizes an abbreviation only after a space.
  const sentences = sentenceSplit(`${before.replace(/[([“«"]/g, " ")}A`, suppressions[getPrimaryLanguage(language)])
  return sentences.at(-1) === "A"
}

/** Whether a sentence ends at `start` and the next begins at `end`. */
export function isSentenceBoundary(text: string, start: number, end: number, language: string): boolean {
  if (!LAST_CHARACTER_PATTERN.test(text.charAt(start - 1))) return false
  const before = `${text.slice(Math.max(start - CONTEXT_LENGTH, 0), start)} `
  const context = before + text.slice(end, end + CONTEXT_LENGTH)
  // In Thai the space is the only evidence of a boundary, so the text must have it.
  if (/[\u0E01-\u0E5B] $/.test(before) && !text.slice(start, end).includes(" ")) return false
  return findCandidates(context).includes(before.length) && isSentenceStart(context, before.length, language)
}

/**
 * Splits `text` at sentence boundaries into chunks of at most `maxLength` that concatenate to `text`.
 * A longer sentence is one chunk.
 */
export function splitIntoChunks(text: string, language: string, maxLength = MAX_CHUNK_LENGTH): string[] {
  if (text.length <= maxLength) return [text]
  const candidates = findCandidates(text)
  const isBoundary = (offset: number): boolean => offset < text.length && isSentenceStart(text, offset, language)
  const chunks: string[] = []
  let start = 0
  let fittingOffsets: number[] = []
  for (const offset of [...candidates, text.length]) {
    while (offset - start > maxLength && fittingOffsets.length > 0) {
      const cutIndex = fittingOffsets.findLastIndex(isBoundary)
      const end = fittingOffsets[cutIndex]
      fittingOffsets = end === undefined ? [] : fittingOffsets.slice(cutIndex + 1)
      if (end === undefined) break
      chunks.push(text.slice(start, end))
      start = end
    }
    fittingOffsets.push(offset)
  }
  chunks.push(text.slice(start))
  return chunks
}
