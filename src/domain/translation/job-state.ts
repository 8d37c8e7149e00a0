import { type Book, findBook } from "@/db/book-repository"
import type { JobState } from "@/db/translation-status-repository"
import type { SqlConnection } from "@/services/database"
import { EngineError, type LanguagePairStatus } from "@/services/translation-engine"
import type { DomainContext } from "../domain-context"
import { getStorageErrorCode } from "../storage-errors"

const MAX_ERROR_RATIO = 0.05

export const JOB_STATE_BY_PAIR_STATUS: Record<LanguagePairStatus, JobState> = {
  installed: { status: "translating" },
  downloadable: { status: "waiting_language" },
  unsupported: { status: "failed", errorCode: "unsupported_pair" },
}

/** The state of a book that has no pending segment. */
export function getFinalState({ errorCount, segmentCount }: Book): JobState {
  return errorCount > segmentCount * MAX_ERROR_RATIO
    ? { status: "failed", errorCode: "too_many_errors" }
    : { status: "translated" }
}

/** The state of a book that leaves the queue without translating. */
export function getIdleState(book: Book): JobState {
  const processedCount = book.translatedCount + book.errorCount
  if (processedCount === 0) return { status: "ready" }
  return processedCount === book.segmentCount ? getFinalState(book) : { status: "paused" }
}

/** The state of a book whose job `error` stopped. */
export async function getStateAfterError(
  { translationEngine }: Pick<DomainContext, "translationEngine">,
  book: Book,
  error: unknown,
): Promise<JobState> {
  if (!(error instanceof EngineError)) return { status: "failed", errorCode: getStorageErrorCode(error) }

  // iOS 18 reports a removed language as a generic failure, so the pair's status takes precedence.
  const pairStatus = await translationEngine.getStatus(book.sourceLang, book.targetLang).catch(() => null)
  if (pairStatus === "downloadable" || error.code === "language_not_installed") return { status: "waiting_language" }
  const isUnsupported = pairStatus === "unsupported" || error.code === "unsupported_pair"
  return { status: "failed", errorCode: isUnsupported ? "unsupported_pair" : "engine_failure" }
}

/** Runs `operation` in a transaction. Null when the book was deleted or revised since `book` was read. */
export function commitIfCurrent<Result>(
  { database }: Pick<DomainContext, "database">,
  book: Book,
  operation: (transaction: SqlConnection, currentBook: Book) => Promise<Result>,
): Promise<{ result: Result } | null> {
  return database.runTransaction(async (transaction) => {
    const currentBook = await findBook(transaction, book.id)
    if (currentBook?.translationRevision !== book.translationRevision) return null
    return { result: await operation(transaction, currentBook) }
  })
}
