import type { YieldIfDue } from "@/epub/time-slicing"
import type { SqlConnection } from "@/services/database"
import { insertRows } from "./bulk-insert"

export interface NewNavigationEntry {
  depth: number
  label: string
  /** Null for a heading that only groups the entries below it. */
  spineIndex: number | null
  fragment: string | null
  /** The segment that contains or follows the target. */
  segmentOrder: number
}

export interface NavigationEntry extends NewNavigationEntry {
  order: number
  translatedLabel: string | null
}

/** The table of contents in reading order. A ready book has at least one entry. */
export function listNavigationEntries(connection: SqlConnection, bookId: string): Promise<NavigationEntry[]> {
  return connection.getRows<NavigationEntry>(
    `SELECT entry_order AS "order", depth, label, labels.translated_text AS translatedLabel,
       spine_index AS spineIndex, fragment, segment_order AS segmentOrder
     FROM navigation_entries
     LEFT JOIN labels ON labels.book_id = navigation_entries.book_id AND labels.original_text = label
     WHERE navigation_entries.book_id = ? ORDER BY entry_order`,
    [bookId],
  )
}

export function insertNavigationEntries(
  connection: SqlConnection,
  bookId: string,
  entries: NewNavigationEntry[],
  yieldIfDue: YieldIfDue,
): Promise<void> {
  const sql = `INSERT INTO navigation_entries (book_id, entry_order, depth, label, spine_index, fragment, segment_order)
    SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5 FROM json_each(?)`
  const rows = entries.map(({ depth, label, spineIndex, fragment, segmentOrder }, order) => [
    order,
    depth,
    label,
    spineIndex,
    fragment,
    segmentOrder,
  ])
  return insertRows(connection, { sql, parameters: [bookId], rows }, yieldIfDue)
}

/** The translation job takes labels in insertion order. A repeated label is stored once. */
export function insertLabels(
  connection: SqlConnection,
  bookId: string,
  labels: string[],
  yieldIfDue: YieldIfDue,
): Promise<void> {
  const sql = "INSERT OR IGNORE INTO labels (book_id, original_text) SELECT ?, value FROM json_each(?)"
  return insertRows(connection, { sql, parameters: [bookId], rows: labels }, yieldIfDue)
}
