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
