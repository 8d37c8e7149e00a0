import type { DocumentPart, PartContent } from "@/epub/content/content-types"
import type { SqlConnection } from "@/services/database"

interface ChapterPart {
  partIndex: number
  firstSegmentOrder: number
  segmentCount: number
  textLength: number
}

export function listChapterParts(connection: SqlConnection, chapterId: string): Promise<ChapterPart[]> {
  return connection.getRows<ChapterPart>(
    `SELECT part_index AS partIndex, first_segment_order AS firstSegmentOrder, segment_count AS segmentCount,
       text_length AS textLength
     FROM chapter_parts WHERE chapter_id = ? ORDER BY part_index`,
    [chapterId],
  )
}

export async function findPartContent(
  connection: SqlConnection,
  chapterId: string,
  partIndex: number,
): Promise<PartContent | null> {
  const [row] = await connection.getRows<PartContent>(
    `SELECT html, opening_tags AS openingTags, closing_tags AS closingTags
     FROM chapter_parts WHERE chapter_id = ? AND part_index = ?`,
    [chapterId, partIndex],
  )
  return row ?? null
}

/** Locates the element whose id is `fragment`. */
export async function findAnchor(
  connection: SqlConnection,
  chapterId: string,
  fragment: string,
): Promise<{ partIndex: number; segmentOrder: number } | null> {
  const [row] = await connection.getRows<{ partIndex: number; segmentOrder: number }>(
    `SELECT part_index AS partIndex, anchor.value ->> 'segmentOrder' AS segmentOrder
     FROM chapter_parts, json_each(anchors) AS anchor WHERE chapter_id = ? AND anchor.value ->> 'id' = ? LIMIT 1`,
    [chapterId, fragment],
  )
  return row ?? null
}

/** Stores the part without its segments. */
export async function insertChapterPart(
  connection: SqlConnection,
  chapterId: string,
  partIndex: number,
  part: DocumentPart,
): Promise<void> {
  await connection.runStatement(
    `INSERT INTO chapter_parts
       (chapter_id, part_index, first_segment_order, segment_count, text_length, opening_tags, closing_tags, anchors, html)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      chapterId,
      partIndex,
      part.firstSegmentOrder,
      part.segments.length,
      part.textLength,
      part.openingTags,
      part.closingTags,
      JSON.stringify(part.anchors),
      part.html,
    ],
  )
}
