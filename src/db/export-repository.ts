import type { ReadingMode } from "@/epub/content/content-types"
import type { SqlConnection } from "@/services/database"

export interface ExportRecord {
  id: string
  bookId: string
  mode: ReadingMode
  targetLang: string
  filePath: string
  sizeBytes: number
  createdAt: string
}

/** Newest first. */
export function listExportRecords(connection: SqlConnection, bookId: string): Promise<ExportRecord[]> {
  return connection.getRows<ExportRecord>(
    `SELECT id, book_id AS bookId, mode, target_lang AS targetLang, file_path AS filePath, size_bytes AS sizeBytes,
       created_at AS createdAt
     FROM export_records WHERE book_id = ? ORDER BY rowid DESC`,
    [bookId],
  )
}

export async function insertExportRecord(connection: SqlConnection, record: ExportRecord): Promise<void> {
  await connection.runStatement(
    `INSERT INTO export_records (id, book_id, mode, target_lang, file_path, size_bytes, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [record.id, record.bookId, record.mode, record.targetLang, record.filePath, record.sizeBytes, record.createdAt],
  )
}

export async function deleteExportRecord(connection: SqlConnection, recordId: string): Promise<void> {
  await connection.runStatement("DELETE FROM export_records WHERE id = ?", [recordId])
}

export async function readFreeExportsUsed(connection: SqlConnection): Promise<number> {
  const [row] = await connection.getRows<{ count: number }>("SELECT free_exports_used AS count FROM counters")
  return row?.count ?? 0
}

export async function incrementFreeExportsUsed(connection: SqlConnection): Promise<void> {
  await connection.runStatement("UPDATE counters SET free_exports_used = free_exports_used + 1")
}

/** The translated title and navigation labels, by their original text. */
export async function readLabelTranslations(connection: SqlConnection, bookId: string): Promise<Map<string, string>> {
  const rows = await connection.getRows<{ originalText: string; translatedText: string }>(
    `SELECT original_text AS originalText, translated_text AS translatedText
     FROM labels WHERE book_id = ? AND translated_text IS NOT NULL`,
    [bookId],
  )
  return new Map(rows.map((row) => [row.originalText, row.translatedText]))
}

export async function listPartElementIds(
  connection: SqlConnection,
  chapterId: string,
  partIndex: number,
): Promise<string[]> {
  const [row] = await connection.getRows<{ anchors: string }>(
    "SELECT anchors FROM chapter_parts WHERE chapter_id = ? AND part_index = ?",
    [chapterId, partIndex],
  )
  return (JSON.parse(row?.anchors ?? "[]") as { id: string }[]).map((anchor) => anchor.id)
}
