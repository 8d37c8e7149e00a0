import type { SqlConnection } from "@/services/database"
import { parseMarkupColumn, type Segment, type SegmentState } from "./segment-repository"

/** What the translation of a segment needs. */
export type SourceSegment = Pick<Segment, "id" | "originalText" | "markup">

export interface SegmentChange {
  id: string
  state: SegmentState
  /** Null keeps the stored translation. */
  translatedText: string | null
}

export interface PendingLabel {
  rowId: number
  originalText: string
}

export interface LabelResult {
  rowId: number
  /** Null marks the label as failed. */
  translatedText: string | null
}

const IN_BOOK = "chapter_id IN (SELECT id FROM chapters WHERE book_id = ?1)"

/** In reading order. The conditions repeat those of two partial indexes, so finished work is never scanned. */
export async function listPendingSegments(
  connection: SqlConnection,
  bookId: string,
  limit: number,
): Promise<SourceSegment[]> {
  const rows = await connection.getRows<Record<keyof SourceSegment, string>>(
    `SELECT segments.id, original_text AS originalText, markup
     FROM segments JOIN chapters INDEXED BY unfinished_chapters ON chapters.id = chapter_id
     WHERE book_id = ? AND segment_count > translated_count + error_count AND state = 'pending'
     ORDER BY spine_index, segment_order LIMIT ?`,
    [bookId, limit],
  )
  return rows.map(parseMarkupColumn)
}

export function listFailedSegments(
  connection: SqlConnection,
  bookId: string,
): Promise<Pick<Segment, "id" | "chapterId" | "order">[]> {
  return connection.getRows(
    `SELECT id, chapter_id AS chapterId, segment_order AS "order" FROM segments
     WHERE chapter_id IN (SELECT id FROM chapters WHERE book_id = ? AND error_count > 0) AND state = 'error'`,
    [bookId],
  )
}

export async function sumPendingTextLength(connection: SqlConnection, bookId: string): Promise<number> {
  const [row] = await connection.getRows<{ textLength: number }>(
    `SELECT total(length(original_text)) AS textLength FROM segments WHERE ${IN_BOOK} AND state = 'pending'`,
    [bookId],
  )
  return row?.textLength ?? 0
}

/** Adjusts the chapter and book counters by each segment's change of state. Call it in a transaction. */
export async function saveSegmentChanges(
  transaction: SqlConnection,
  bookId: string,
  changes: SegmentChange[],
): Promise<void> {
  const statesJson = JSON.stringify(changes.map(({ id, state }) => ({ id, state })))
  const selectDeltas = `
    SELECT chapter_id, sum((value ->> 'state' = 'done') - (state = 'done')) AS translated_delta,
      sum((value ->> 'state' = 'error') - (state = 'error')) AS error_delta
    FROM json_each(?1) CROSS JOIN segments ON segments.id = value ->> 'id'`
  const addDeltas = "translated_count = translated_count + translated_delta, error_count = error_count + error_delta"

  await transaction.runStatement(
    `UPDATE chapters SET ${addDeltas} FROM (${selectDeltas} GROUP BY chapter_id) WHERE id = chapter_id`,
    [statesJson],
  )
  await transaction.runStatement(
    `UPDATE books SET ${addDeltas}, updated_at = ?3 FROM (${selectDeltas}) WHERE id = ?2 AND chapter_id IS NOT NULL`,
    [statesJson, bookId, new Date().toISOString()],
  )
  await transaction.runStatement(
    `UPDATE segments SET state = value ->> 'state',
       translated_text = coalesce(value ->> 'translatedText', translated_text)
     FROM json_each(?) WHERE segments.id = value ->> 'id'`,
    [JSON.stringify(changes)],
  )
}

/** In insertion order, which starts with the title. */
export function listPendingLabels(connection: SqlConnection, bookId: string, limit: number): Promise<PendingLabel[]> {
  return connection.getRows<PendingLabel>(
    `SELECT rowid AS rowId, original_text AS originalText FROM labels
     WHERE book_id = ? AND state = 'pending' ORDER BY rowid LIMIT ?`,
    [bookId, limit],
  )
}

export async function saveLabelResults(connection: SqlConnection, results: LabelResult[]): Promise<void> {
  await connection.runStatement(
    `UPDATE labels SET state = iif(value ->> 'translatedText' IS NULL, 'error', 'done'),
       translated_text = coalesce(value ->> 'translatedText', translated_text)
     FROM json_each(?) WHERE labels.rowid = value ->> 'rowId'`,
    [JSON.stringify(results)],
  )
}

export async function markFailedLabelsPending(connection: SqlConnection, bookId: string): Promise<void> {
  await connection.runStatement("UPDATE labels SET state = 'pending' WHERE book_id = ? AND state = 'error'", [bookId])
}

/** Discards the engine's translations and keeps the user's edits. Call it in a transaction. */
export async function discardTranslations(transaction: SqlConnection, bookId: string): Promise<void> {
  const reset = "SET state = 'pending', translated_text = NULL WHERE (state != 'pending' OR translated_text NOT NULL)"
  for (const sql of [
    `UPDATE segments ${reset} AND ${IN_BOOK}`,
    `UPDATE labels ${reset} AND book_id = ?1`,
    "UPDATE chapters SET translated_count = 0, error_count = 0 WHERE book_id = ?1",
    "UPDATE books SET translated_count = 0, error_count = 0 WHERE id = ?1",
  ]) {
    await transaction.runStatement(sql, [bookId])
  }
}

/** Whether the user wrote anything in the target language: an edit, or the target text of a glossary term. */
export async function hasUserTranslations(connection: SqlConnection, bookId: string): Promise<boolean> {
  const rows = await connection.getRows(
    `SELECT 1 FROM glossary_terms WHERE book_id = ?1 AND target_text NOT NULL
     UNION ALL SELECT 1 FROM segments WHERE ${IN_BOOK} AND edited_text NOT NULL LIMIT 1`,
    [bookId],
  )
  return rows.length > 0
}

/** Glossary terms that are kept unchanged apply to any target language, so they stay. */
export async function discardUserTranslations(transaction: SqlConnection, bookId: string): Promise<void> {
  await transaction.runStatement(`UPDATE segments SET edited_text = NULL WHERE ${IN_BOOK} AND edited_text NOT NULL`, [
    bookId,
  ])
  await transaction.runStatement("DELETE FROM glossary_terms WHERE book_id = ? AND target_text NOT NULL", [bookId])
}
