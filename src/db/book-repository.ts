import type { SqlConnection } from "@/services/database"

export type BookStatus = "importing" | "ready" | "translating" | "waiting_language" | "paused" | "translated" | "failed"

/** Why a book has status "failed". */
export type BookErrorCode =
  "too_many_errors" | "engine_failure" | "unsupported_pair" | "insufficient_storage" | "storage_failure"

export interface Book {
  id: string
  /** The display title, which the user can rename. */
  title: string
  originalTitle: string
  translatedTitle: string | null
  author: string | null
  publisher: string | null
  description: string | null
  coverPath: string | null
  originalPath: string
  sizeBytes: number
  /** Spine documents that the archive lacks or that could not be read. */
  unreadableHrefs: string[]
  sourceLang: string
  sourceLangDetected: boolean
  targetLang: string
  status: BookStatus
  errorCode: BookErrorCode | null
  segmentCount: number
  translatedCount: number
  errorCount: number
  textLength: number
  /** translatedCount / segmentCount. */
  progress: number
  /** Incremented whenever a batch in flight becomes stale. */
  translationRevision: number
  /** From 0 to 1; null until the book is first read. */
  readingProgress: number | null
  lastReadAt: string | null
  queuedAt: string | null
  createdAt: string
  updatedAt: string
}

interface BookRow extends Omit<Book, "sourceLangDetected" | "unreadableHrefs" | "progress"> {
  sourceLangDetected: number
  unreadableHrefs: string
}

const SELECT_BOOKS = `
  SELECT books.id, title, original_title AS originalTitle, labels.translated_text AS translatedTitle,
    author, publisher, description, cover_path AS coverPath, original_path AS originalPath,
    size_bytes AS sizeBytes, unreadable_hrefs AS unreadableHrefs, source_lang AS sourceLang,
    source_lang_detected AS sourceLangDetected, target_lang AS targetLang, status, error_code AS errorCode,
    segment_count AS segmentCount, translated_count AS translatedCount, error_count AS errorCount,
    text_length AS textLength, translation_revision AS translationRevision,
    reading_positions.progress AS readingProgress, reading_positions.updated_at AS lastReadAt,
    queued_at AS queuedAt, created_at AS createdAt, books.updated_at AS updatedAt
  FROM books
  LEFT JOIN reading_positions ON reading_positions.book_id = books.id
  LEFT JOIN labels ON labels.book_id = books.id AND labels.original_text = books.original_title`

function mapBookRow(row: BookRow): Book {
  return {
    ...row,
    sourceLangDetected: row.sourceLangDetected === 1,
    unreadableHrefs: JSON.parse(row.unreadableHrefs) as string[],
    progress: row.segmentCount === 0 ? 0 : row.translatedCount / row.segmentCount,
  }
}

export async function findBook(connection: SqlConnection, bookId: string): Promise<Book | null> {
  const [row] = await connection.getRows<BookRow>(`${SELECT_BOOKS} WHERE books.id = ?`, [bookId])
  return row ? mapBookRow(row) : null
}

/** Newest first. */
export async function listBooks(connection: SqlConnection): Promise<Book[]> {
  const rows = await connection.getRows<BookRow>(`${SELECT_BOOKS} ORDER BY books.rowid DESC`)
  return rows.map(mapBookRow)
}

/** The imported books whose archive has `sizeBytes`, oldest first. */
export function listFingerprints(
  connection: SqlConnection,
  sizeBytes: number,
): Promise<{ bookId: string; fingerprint: string }[]> {
  return connection.getRows(
    "SELECT id AS bookId, fingerprint FROM books WHERE size_bytes = ? AND status != 'importing' ORDER BY rowid",
    [sizeBytes],
  )
}

export async function listBookIds(connection: SqlConnection): Promise<string[]> {
  const rows = await connection.getRows<{ id: string }>("SELECT id FROM books")
  return rows.map((row) => row.id)
}

export async function insertImportingBook(
  connection: SqlConnection,
  {
    id,
    title,
    originalPath,
    sizeBytes,
    targetLang,
  }: Pick<Book, "id" | "title" | "originalPath" | "sizeBytes" | "targetLang">,
): Promise<void> {
  const createdAt = new Date().toISOString()
  await connection.runStatement(
    `INSERT INTO books
       (id, title, original_title, original_path, size_bytes, source_lang, target_lang, status, created_at, updated_at)
     VALUES (?, ?, ?, ?, ?, 'und', ?, 'importing', ?, ?)`,
    [id, title, title, originalPath, sizeBytes, targetLang, createdAt, createdAt],
  )
}

export async function updateBookMetadata(
  connection: SqlConnection,
  bookId: string,
  fields: Pick<Book, "title" | "author" | "publisher" | "description" | "coverPath" | "sizeBytes"> & {
    fingerprint: string
  },
): Promise<void> {
  const { title, author, publisher, description, coverPath, sizeBytes, fingerprint } = fields
  await connection.runStatement(
    `UPDATE books SET title = ?, original_title = ?, author = ?, publisher = ?, description = ?, cover_path = ?,
       size_bytes = ?, fingerprint = ?
     WHERE id = ?`,
    [title, title, author, publisher, description, coverPath, sizeBytes, fingerprint, bookId],
  )
}

export type ImportResult = Pick<Book, "sourceLang" | "sourceLangDetected" | "unreadableHrefs">

/** The one statement that ends an import. */
export async function markBookReady(connection: SqlConnection, bookId: string, fields: ImportResult): Promise<void> {
  await connection.runStatement(
    `UPDATE books SET status = 'ready', source_lang = ?, source_lang_detected = ?, unreadable_hrefs = ?, updated_at = ?,
       (segment_count, text_length) =
         (SELECT sum(segment_count), sum(text_length) FROM chapters WHERE book_id = books.id)
     WHERE id = ?`,
    [
      fields.sourceLang,
      Number(fields.sourceLangDetected),
      JSON.stringify(fields.unreadableHrefs),
      new Date().toISOString(),
      bookId,
    ],
  )
}

export async function updateBookTitle(connection: SqlConnection, bookId: string, title: string): Promise<void> {
  await connection.runStatement("UPDATE books SET title = ?, updated_at = ? WHERE id = ?", [
    title,
    new Date().toISOString(),
    bookId,
  ])
}

/** Foreign keys delete everything that belongs to the book. */
export async function deleteBookRow(connection: SqlConnection, bookId: string): Promise<void> {
  await connection.runStatement("DELETE FROM books WHERE id = ?", [bookId])
}

export async function deleteImportingBookRows(connection: SqlConnection): Promise<void> {
  await connection.runStatement("DELETE FROM books WHERE status = 'importing'")
}
