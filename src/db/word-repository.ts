import type { SqlConnection } from "@/services/database"
import type { PassageLocation } from "./passage-repository"

export interface SavedWord extends PassageLocation {
  id: string
  /** Null once the book is deleted. */
  bookId: string | null
  bookTitle: string
  text: string
  textLang: string
  translation: string
  translationLang: string
  /** The sentence in which `text` was selected. */
  sentence: string
  createdAt: string
}

/** Newest first. */
export function listSavedWords(connection: SqlConnection): Promise<SavedWord[]> {
  return connection.getRows<SavedWord>(
    `SELECT saved_words.id, book_id AS bookId, coalesce(books.title, book_title) AS bookTitle,
       spine_index AS spineIndex, segment_order AS segmentOrder, text, text_lang AS textLang, translation,
       translation_lang AS translationLang, sentence, saved_words.created_at AS createdAt
     FROM saved_words LEFT JOIN books ON books.id = book_id ORDER BY saved_words.rowid DESC`,
  )
}

/** Replaces the entry that has the same text, sentence and translation language. */
export async function insertSavedWord(connection: SqlConnection, word: SavedWord): Promise<void> {
  await connection.runStatement(
    `INSERT OR REPLACE INTO saved_words (id, book_id, book_title, spine_index, segment_order, text, text_lang,
       translation, translation_lang, sentence, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      word.id,
      word.bookId,
      word.bookTitle,
      word.spineIndex,
      word.segmentOrder,
      word.text,
      word.textLang,
      word.translation,
      word.translationLang,
      word.sentence,
      word.createdAt,
    ],
  )
}

export async function deleteSavedWord(connection: SqlConnection, wordId: string): Promise<void> {
  await connection.runStatement("DELETE FROM saved_words WHERE id = ?", [wordId])
}
