import type { SegmentMarkup } from "@/epub/content/content-types"
import type { SqlConnection } from "@/services/database"
import { parseMarkupColumn } from "./segment-repository"

export interface PassageLocation {
  spineIndex: number
  segmentOrder: number
}

/** A segment's texts, with placeholders. It omits the markup of the original, which makes a whole book cheap to read. */
export interface PassageRow extends PassageLocation {
  id: string
  originalText: string
  /** The user's edit, or else the engine's translation. */
  translationText: string | null
  markup: SegmentMarkup
}

const SELECT_PASSAGES = `
  SELECT segments.id, spine_index AS spineIndex, segment_order AS segmentOrder, original_text AS originalText,
    coalesce(edited_text, translated_text) AS translationText, markup
  FROM chapters JOIN segments ON chapter_id = chapters.id`

async function selectPassages(
  connection: SqlConnection,
  clauses: string,
  parameters: (string | number)[],
): Promise<PassageRow[]> {
  const rows = await connection.getRows<Omit<PassageRow, "markup"> & { markup: string }>(
    `${SELECT_PASSAGES} ${clauses}`,
    parameters,
  )
  return rows.map(parseMarkupColumn)
}

/** `iif` keeps the condition a range of the index on (chapter_id, segment_order). */
const FROM_LOCATION = "book_id = ?1 AND spine_index >= ?2 AND segment_order >= iif(spine_index = ?2, ?3, 0)"
const UP_TO_LOCATION =
  "book_id = ?1 AND spine_index <= ?2 AND segment_order <= iif(spine_index = ?2, ?3, segment_count)"

/** In reading order, starting at `start`. */
export function listPassages(
  connection: SqlConnection,
  bookId: string,
  start: PassageLocation,
  limit: number,
): Promise<PassageRow[]> {
  const parameters = [bookId, start.spineIndex, start.segmentOrder, limit]
  return selectPassages(connection, `WHERE ${FROM_LOCATION} ORDER BY spine_index, segment_order LIMIT ?4`, parameters)
}

/** The passage at `location`, or the next one in `direction`. Like paging, it enters no non-linear document. */
export async function findNearestPassage(
  connection: SqlConnection,
  bookId: string,
  location: PassageLocation,
  direction: 1 | -1,
): Promise<PassageRow | null> {
  const [range, order] = direction === 1 ? [FROM_LOCATION, "ASC"] : [UP_TO_LOCATION, "DESC"]
  const [row] = await selectPassages(
    connection,
    `WHERE ${range} AND (is_linear OR spine_index = ?2) ORDER BY spine_index ${order}, segment_order ${order} LIMIT 1`,
    [bookId, location.spineIndex, location.segmentOrder],
  )
  return row ?? null
}

/** Null removes the edit. */
export async function updateEditedText(
  connection: SqlConnection,
  segmentId: string,
  editedText: string | null,
): Promise<void> {
  await connection.runStatement("UPDATE segments SET edited_text = ? WHERE id = ?", [editedText, segmentId])
}
