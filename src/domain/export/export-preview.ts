import { selectSegments } from "@/db/segment-repository"
import { getPlainText } from "@/epub/content/plain-text"
import type { DomainContext } from "../domain-context"

export interface PreviewPassage {
  original: string
  translation: string
}

const PASSAGE_COUNT = 3
/** Skips headings. */
const MIN_PROSE_LENGTH = 60
/** Bounds the search in a book that has only short passages. */
const CANDIDATE_COUNT = 100
/** Skipped in a book that is long enough, because it opens with legal notices and contents. */
const FRONT_MATTER_COUNT = 100

/** Translated prose from the start of the book, as plain text. */
export async function loadPreviewPassages(
  { database }: Pick<DomainContext, "database">,
  bookId: string,
): Promise<PreviewPassage[]> {
  const firstSegments = await selectSegments(
    database,
    `JOIN chapters ON chapters.id = chapter_id WHERE book_id = ? AND state = 'done'
     ORDER BY spine_index, segment_order LIMIT ?`,
    [bookId, FRONT_MATTER_COUNT + CANDIDATE_COUNT],
  )
  const candidates = firstSegments.slice(-CANDIDATE_COUNT)
  const startIndex = Math.max(
    0,
    candidates.findIndex((segment) => segment.originalText.length >= MIN_PROSE_LENGTH),
  )
  return candidates.slice(startIndex, startIndex + PASSAGE_COUNT).map((segment) => ({
    original: getPlainText(segment.originalText, segment.markup),
    translation: getPlainText(segment.editedText ?? segment.translatedText ?? "", segment.markup),
  }))
}
