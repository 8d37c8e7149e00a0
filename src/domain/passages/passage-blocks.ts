import { listPassages, type PassageRow } from "@/db/passage-repository"
import type { SqlConnection } from "@/services/database"

/** Small enough to process within one time slice. */
const BLOCK_SIZE = 250

/** The passages that follow `previous`, or the first ones of the book. Empty at the end. */
export function readNextBlock(connection: SqlConnection, bookId: string, previous?: PassageRow): Promise<PassageRow[]> {
  const start = { spineIndex: previous?.spineIndex ?? 0, segmentOrder: previous ? previous.segmentOrder + 1 : 0 }
  return listPassages(connection, bookId, start, BLOCK_SIZE)
}
