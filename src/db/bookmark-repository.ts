import type { SqlConnection } from "@/services/database"
import type { BookLocation } from "./reading-repository"

export interface Bookmark extends BookLocation {
  id: string
  /** From 0 to 1. */
  progress: number
  createdAt: string
}

/** In reading order. */
export function listBookmarks(connection: SqlConnection, bookId: string): Promise<Bookmark[]> {
  return connection.getRows<Bookmark>(
    `SELECT id, spine_index AS spineIndex, segment_order AS segmentOrder, character_offset AS characterOffset,
       progress, created_at AS createdAt
     FROM bookmarks WHERE book_id = ? ORDER BY spine_index, segment_order, character_offset != 0, character_offset`,
    [bookId],
  )
}

/** A location is bookmarked once. */
export async function insertBookmark(connection: SqlConnection, bookId: string, bookmark: Bookmark): Promise<void> {
  const { id, spineIndex, segmentOrder, characterOffset, progress, createdAt } = bookmark
  await connection.runStatement(
    `INSERT INTO bookmarks (id, book_id, spine_index, segment_order, character_offset, progress, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?) ON CONFLICT DO NOTHING`,
    [id, bookId, spineIndex, segmentOrder, characterOffset, progress, createdAt],
  )
}

export async function deleteBookmarks(connection: SqlConnection, bookmarkIds: string[]): Promise<void> {
  await connection.runStatement("DELETE FROM bookmarks WHERE id IN (SELECT value FROM json_each(?))", [
    JSON.stringify(bookmarkIds),
  ])
}
