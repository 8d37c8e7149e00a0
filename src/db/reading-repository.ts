import type { ReadingMode } from "@/epub/content/content-types"
import type { SqlConnection } from "@/services/database"

/** Identifies a character of a book in either mode. `PassagePosition` documents the offset's scale. */
export interface BookLocation {
  spineIndex: number
  segmentOrder: number
  characterOffset: number
}

export interface ReadingPosition extends BookLocation {
  mode: ReadingMode
}

export interface PartRow {
  chapterId: string
  spineIndex: number
  href: string
  isLinear: number
  partIndex: number
  firstSegmentOrder: number
  segmentCount: number
  textLength: number
}

export interface SectionRow {
  entryOrder: number
  depth: number
  spineIndex: number
  segmentOrder: number
  /** Null when no segment follows the entry's target in its document. */
  chapterTextOffset: number | null
}

export async function findReadingPosition(connection: SqlConnection, bookId: string): Promise<ReadingPosition | null> {
  const [row] = await connection.getRows<ReadingPosition>(
    `SELECT spine_index AS spineIndex, segment_order AS segmentOrder, character_offset AS characterOffset, mode
     FROM reading_positions JOIN chapters ON chapters.id = chapter_id WHERE reading_positions.book_id = ?`,
    [bookId],
  )
  return row ?? null
}

export async function findLatestMode(connection: SqlConnection): Promise<ReadingMode | null> {
  const [row] = await connection.getRows<{ mode: ReadingMode }>(
    "SELECT mode FROM reading_positions ORDER BY updated_at DESC LIMIT 1",
  )
  return row?.mode ?? null
}

/** Writes nothing when the book has been deleted. */
export async function saveReadingPosition(
  connection: SqlConnection,
  bookId: string,
  { spineIndex, segmentOrder, characterOffset, mode }: ReadingPosition,
  progress: number,
): Promise<void> {
  await connection.runStatement(
    `INSERT OR REPLACE INTO reading_positions
       (book_id, chapter_id, segment_order, character_offset, mode, progress, updated_at)
     SELECT book_id, id, ?, ?, ?, ?, ? FROM chapters WHERE book_id = ? AND spine_index = ?`,
    [segmentOrder, characterOffset, mode, progress, new Date().toISOString(), bookId, spineIndex],
  )
}

/** In reading order. */
export function listPartRows(connection: SqlConnection, bookId: string): Promise<PartRow[]> {
  return connection.getRows<PartRow>(
    `SELECT chapter_id AS chapterId, spine_index AS spineIndex, href, is_linear AS isLinear, part_index AS partIndex,
       first_segment_order AS firstSegmentOrder, chapter_parts.segment_count AS segmentCount,
       chapter_parts.text_length AS textLength
     FROM chapters JOIN chapter_parts ON chapter_id = chapters.id
     WHERE book_id = ? ORDER BY spine_index, part_index`,
    [bookId],
  )
}

/** The navigation entries that have a target, in reading order. */
export function listSectionRows(connection: SqlConnection, bookId: string): Promise<SectionRow[]> {
  return connection.getRows<SectionRow>(
    `SELECT entry_order AS entryOrder, depth, entries.spine_index AS spineIndex,
       entries.segment_order AS segmentOrder, text_offset AS chapterTextOffset
     FROM navigation_entries AS entries
     JOIN chapters USING (book_id, spine_index)
     LEFT JOIN segments ON segments.chapter_id = chapters.id AND segments.segment_order = entries.segment_order
     WHERE book_id = ? ORDER BY entries.spine_index, entries.segment_order, entry_order`,
    [bookId],
  )
}

/** The segment that contains `chapterTextOffset`, searched from `firstOrder`. */
export async function findSegmentOrderAt(
  connection: SqlConnection,
  chapterId: string,
  firstOrder: number,
  chapterTextOffset: number,
): Promise<number> {
  const [row] = await connection.getRows<{ segmentOrder: number | null }>(
    `SELECT max(segment_order) AS segmentOrder FROM segments
     WHERE chapter_id = ? AND segment_order >= ? AND text_offset <= ?`,
    [chapterId, firstOrder, chapterTextOffset],
  )
  return row?.segmentOrder ?? firstOrder
}
