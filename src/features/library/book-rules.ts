import type { Book } from "@/db/book-repository"

/** True from the moment a job starts: the reader shows the original of a passage that is still pending. */
export function canReadBook({ status, translatedCount }: Book): boolean {
  return translatedCount > 0 || status === "translating" || status === "paused"
}
