import { type Book, findBook } from "@/db/book-repository"
import { incrementRevision, type JobState, saveJobState } from "@/db/translation-status-repository"
import type { SqlConnection } from "@/services/database"
import type { DomainContext } from "../domain-context"
import type { TranslationQueue } from "./translation-queue"

export interface TranslationContext extends Pick<DomainContext, "database" | "events" | "translationEngine"> {
  translationQueue: TranslationQueue
}

/**
 * Applies a user's command in one transaction and starts a new revision, which makes any batch in flight stale.
 * `revise` returns the book's new state, or null when the command does not apply.
 */
export async function reviseBook(
  context: TranslationContext,
  bookId: string,
  revise: (book: Book, transaction: SqlConnection) => Promise<JobState | null> | JobState | null,
): Promise<JobState | null> {
  const state = await context.database.runTransaction(async (transaction) => {
    const book = await findBook(transaction, bookId)
    if (!book || book.status === "importing") return null
    const newState = await revise(book, transaction)
    if (newState) {
      await saveJobState(transaction, bookId, newState)
      await incrementRevision(transaction, bookId)
    }
    return newState
  })
  if (state) {
    context.translationQueue.handleRevisionChange(bookId)
    context.events.emit({ type: "bookChanged", bookId })
  }
  return state
}
