import type { SqlConnection } from "@/services/database"
import type { BookErrorCode, BookStatus } from "./book-repository"

export type JobState =
  | { status: Exclude<BookStatus, "importing" | "failed">; errorCode?: undefined }
  | { status: "failed"; errorCode: BookErrorCode }

/** In queue order. */
export async function listBookIdsByStatus(connection: SqlConnection, status: BookStatus): Promise<string[]> {
  const rows = await connection.getRows<{ id: string }>("SELECT id FROM books WHERE status = ? ORDER BY queued_at", [
    status,
  ])
  return rows.map((row) => row.id)
}

/** Later than every queued book, also within one millisecond or after the clock was set back. */
async function createQueueTimestamp(connection: SqlConnection): Promise<string> {
  const [last] = await connection.getRows<{ queuedAt: string | null }>("SELECT max(queued_at) AS queuedAt FROM books")
  return new Date(Math.max(Date.now(), last?.queuedAt ? Date.parse(last.queuedAt) + 1 : 0)).toISOString()
}

/** A book that becomes "translating" joins the end of the queue; one that already is keeps its position. */
export async function saveJobState(connection: SqlConnection, bookId: string, state: JobState): Promise<void> {
  const queuedAt = state.status === "translating" ? await createQueueTimestamp(connection) : null
  await connection.runStatement(
    `UPDATE books SET status = ?2, error_code = ?3, updated_at = ?5,
       queued_at = CASE WHEN status = ?2 THEN queued_at ELSE ?4 END
     WHERE id = ?1`,
    [bookId, state.status, state.errorCode ?? null, queuedAt, new Date().toISOString()],
  )
}

export async function incrementRevision(connection: SqlConnection, bookId: string): Promise<void> {
  await connection.runStatement("UPDATE books SET translation_revision = translation_revision + 1 WHERE id = ?", [
    bookId,
  ])
}

export async function saveSourceLang(connection: SqlConnection, bookId: string, sourceLang: string): Promise<void> {
  await connection.runStatement("UPDATE books SET source_lang = ?, source_lang_detected = 0 WHERE id = ?", [
    sourceLang,
    bookId,
  ])
}

export async function saveTargetLang(connection: SqlConnection, bookId: string, targetLang: string): Promise<void> {
  await connection.runStatement("UPDATE books SET target_lang = ? WHERE id = ?", [targetLang, bookId])
}
