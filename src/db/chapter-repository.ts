import type { DocumentShell } from "@/epub/content/content-types"
import type { SqlConnection } from "@/services/database"

/** One spine document. */
export interface Chapter {
  id: string
  bookId: string
  spineIndex: number
  /** The document's decoded path from the root of the publication. */
  href: string
  title: string | null
  translatedTitle: string | null
  isLinear: boolean
  segmentCount: number
  translatedCount: number
  errorCount: number
  textLength: number
}

export function getChapterId(bookId: string, spineIndex: number): string {
  return `${bookId}:${spineIndex}`
}

export async function listChapters(connection: SqlConnection, bookId: string): Promise<Chapter[]> {
  const rows = await connection.getRows<Omit<Chapter, "isLinear"> & { isLinear: number }>(
    `SELECT id, chapters.book_id AS bookId, spine_index AS spineIndex, href, title,
       labels.translated_text AS translatedTitle, is_linear AS isLinear, segment_count AS segmentCount,
       translated_count AS translatedCount, error_count AS errorCount, text_length AS textLength
     FROM chapters
     LEFT JOIN labels ON labels.book_id = chapters.book_id AND labels.original_text = chapters.title
     WHERE chapters.book_id = ? ORDER BY spine_index`,
    [bookId],
  )
  return rows.map((row) => ({ ...row, isLinear: row.isLinear === 1 }))
}

export async function findChapterShell(connection: SqlConnection, chapterId: string): Promise<DocumentShell | null> {
  const [row] = await connection.getRows<{ shell: string }>("SELECT shell FROM chapters WHERE id = ?", [chapterId])
  return row ? (JSON.parse(row.shell) as DocumentShell) : null
}

export type NewChapter = Omit<Chapter, "translatedTitle" | "translatedCount" | "errorCount">

export async function insertChapter(
  connection: SqlConnection,
  chapter: NewChapter,
  shell: DocumentShell,
): Promise<void> {
  await connection.runStatement(
    `INSERT INTO chapters (id, book_id, spine_index, href, title, is_linear, shell, segment_count, text_length)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      chapter.id,
      chapter.bookId,
      chapter.spineIndex,
      chapter.href,
      chapter.title,
      Number(chapter.isLinear),
      JSON.stringify(shell),
      chapter.segmentCount,
      chapter.textLength,
    ],
  )
}
