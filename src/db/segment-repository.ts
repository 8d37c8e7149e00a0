import type { ExtractedSegment, SegmentMarkup } from "@/epub/content/content-types"
import type { YieldIfDue } from "@/epub/time-slicing"
import type { SqlConnection, SqlParameters } from "@/services/database"
import { insertRows } from "./bulk-insert"

export type SegmentState = "pending" | "done" | "error"

export interface Segment extends ExtractedSegment {
  id: string
  chapterId: string
  state: SegmentState
  /** The engine's translation, with placeholders. */
  translatedText: string | null
  /** The user's correction, with placeholders. It takes precedence over `translatedText`. */
  editedText: string | null
}

export function getSegmentId(chapterId: string, order: number): string {
  return `${chapterId}:${order}`
}

/** Modifies `row`, because copying thousands of rows is slow without a JIT. */
export function parseMarkupColumn<Row extends { markup: string }>(
  row: Row,
): Omit<Row, "markup"> & { markup: SegmentMarkup } {
  return Object.assign(row, { markup: JSON.parse(row.markup) as SegmentMarkup })
}

/** `clauses` is the SQL that follows `FROM segments`; values belong in `parameters`. */
export async function selectSegments(
  connection: SqlConnection,
  clauses: string,
  parameters: SqlParameters,
): Promise<Segment[]> {
  const rows = await connection.getRows<Omit<Segment, "markup"> & { markup: string }>(
    `SELECT segments.id, segments.chapter_id AS chapterId, segments.segment_order AS "order", segments.state,
       start_offset AS startOffset, end_offset AS endOffset, text_offset AS textOffset, markup,
       original_html AS originalHtml, segments.original_text AS originalText,
       segments.translated_text AS translatedText, edited_text AS editedText
     FROM segments ${clauses}`,
    parameters,
  )
  return rows.map(parseMarkupColumn)
}

export function listSegments(
  connection: SqlConnection,
  chapterId: string,
  firstOrder: number,
  segmentCount: number,
): Promise<Segment[]> {
  return selectSegments(
    connection,
    "WHERE chapter_id = ? AND segment_order >= ? AND segment_order < ? ORDER BY segment_order",
    [chapterId, firstOrder, firstOrder + segmentCount],
  )
}

export function listSegmentsById(connection: SqlConnection, segmentIds: string[]): Promise<Segment[]> {
  return selectSegments(connection, "WHERE id IN (SELECT value FROM json_each(?))", [JSON.stringify(segmentIds)])
}

export function insertSegments(
  connection: SqlConnection,
  chapterId: string,
  segments: ExtractedSegment[],
  yieldIfDue: YieldIfDue,
): Promise<void> {
  const sql = `INSERT INTO segments
      (chapter_id, id, segment_order, start_offset, end_offset, text_offset, markup, original_html, original_text)
    SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value -> 5, value ->> 6, value ->> 7
    FROM json_each(?)`
  const rows = segments.map((segment) => [
    getSegmentId(chapterId, segment.order),
    segment.order,
    segment.startOffset,
    segment.endOffset,
    segment.textOffset,
    segment.markup,
    segment.originalHtml,
    segment.originalText,
  ])
  return insertRows(connection, { sql, parameters: [chapterId], rows }, yieldIfDue)
}
