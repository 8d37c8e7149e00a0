import type { Book } from "@/db/book-repository"
import type { PassageRow } from "@/db/passage-repository"
import type { BookLocation } from "@/db/reading-repository"
import type { ReadingMode } from "@/epub/content/content-types"
import { splitIntoChunks } from "@/epub/content/sentence-chunks"
import type { PassageSide } from "@/webview/protocol"
import { getVisibleTexts } from "../passages/visible-texts"
import { isWithinBounds } from "../reading/page-bounds"

/** One sentence. Speaking by sentence lets the page follow a long passage, and a pause lose little. */
export interface Utterance {
  location: BookLocation
  side: PassageSide
  text: string
  language: string
  /** The language that the book declares for this passage alone, as for a letter quoted in French. */
  passageLanguage?: string
}

/** Every sentence exceeds it, so each becomes a chunk of its own. */
const CHUNK_LENGTH = 1

/** See `PassagePosition.characterOffset`. */
function getPairedOffset(side: PassageSide, textOffset: number, textLength: number): number {
  if (side === "translation") return Math.max(textOffset, 1)
  return textOffset === 0 ? 0 : textOffset - textLength
}

function createUtterances(
  passage: PassageRow,
  { sourceLang, targetLang }: Pick<Book, "sourceLang" | "targetLang">,
  mode: ReadingMode,
): Utterance[] {
  const { spineIndex, segmentOrder } = passage
  const visibleTexts = getVisibleTexts(passage, mode)
  const isPair = visibleTexts.length === 2
  return visibleTexts.flatMap(({ side, text }) => {
    const language = side === "original" ? sourceLang : targetLang
    const passageLanguage = side === "original" ? passage.markup.lang : undefined
    let textOffset = 0
    return splitIntoChunks(text, language, CHUNK_LENGTH).map((sentence) => {
      const characterOffset = isPair ? getPairedOffset(side, textOffset, text.length) : textOffset
      textOffset += sentence.length
      return {
        location: { spineIndex, segmentOrder, characterOffset },
        side,
        text: sentence.trim(),
        language,
        passageLanguage,
      }
    })
  })
}

/**
 * The sentences of `passage` from the one that contains `start`. That sentence is located at `start`, so that
 * beginning in the middle of it does not turn the page back.
 */
export function listUtterances(
  passage: PassageRow,
  book: Pick<Book, "sourceLang" | "targetLang">,
  mode: ReadingMode,
  start: BookLocation,
): Utterance[] {
  const utterances = createUtterances(passage, book, mode)
  if (passage.spineIndex !== start.spineIndex || passage.segmentOrder !== start.segmentOrder) return utterances
  const startIndex = utterances.findLastIndex(({ location }) =>
    isWithinBounds(start, { start: location, end: null }, mode),
  )
  return utterances
    .slice(startIndex)
    .map((utterance, index) => (index === 0 ? { ...utterance, location: start } : utterance))
}
