import { type Book, type BookStatus, findBook } from "@/db/book-repository"
import {
  discardTranslations,
  listFailedSegments,
  markFailedLabelsPending,
  saveSegmentChanges,
} from "@/db/translation-repository"
import type { JobState } from "@/db/translation-status-repository"
import type { SqlConnection } from "@/services/database"
import { getIdleState, JOB_STATE_BY_PAIR_STATUS } from "./job-state"
import { reviseBook, type TranslationContext } from "./revise-book"

const STARTABLE_STATUSES: BookStatus[] = ["ready", "paused", "failed"]

/**
 * Like `reviseBook`, and passes `revise` the state that the book's language pair allows.
 * A missing language is requested at once only where the system asks the user first.
 */
async function queueBook(
  context: TranslationContext,
  bookId: string,
  revise: (book: Book, transaction: SqlConnection, queuedState: JobState) => Promise<JobState | null> | JobState | null,
): Promise<void> {
  const { database, translationEngine } = context
  const checkedBook = await findBook(database, bookId)
  if (!checkedBook) return
  const { sourceLang, targetLang } = checkedBook
  const queuedState = JOB_STATE_BY_PAIR_STATUS[await translationEngine.getStatus(sourceLang, targetLang)]

  const state = await reviseBook(context, bookId, (book, transaction) =>
    book.sourceLang === sourceLang && book.targetLang === targetLang ? revise(book, transaction, queuedState) : null,
  )
  if (state?.status === "waiting_language" && translationEngine.languageDownloadSizeBytes === null) {
    await translationEngine.requestDownload(sourceLang, targetLang)
  }
}

/** The stored translation stays readable until the new one replaces it. */
function markSegmentsPending(transaction: SqlConnection, bookId: string, segmentIds: string[]): Promise<void> {
  const changes = [...new Set(segmentIds)].map((id) => ({ id, state: "pending" as const, translatedText: null }))
  return saveSegmentChanges(transaction, bookId, changes)
}

/** Translate and Resume. Resolves when the book is queued, not when it is translated. */
export async function startTranslation(context: TranslationContext, bookId: string): Promise<void> {
  await queueBook(context, bookId, (book, _transaction, queuedState) =>
    STARTABLE_STATUSES.includes(book.status) ? queuedState : null,
  )
  // A book whose failure could not be stored is queued already.
  context.translationQueue.wakeWorker()
}

export async function pauseTranslation(context: TranslationContext, bookId: string): Promise<void> {
  await reviseBook(context, bookId, (book) => (book.status === "translating" ? { status: "paused" } : null))
}

/** Discards the engine's translations, unless the pair is no longer supported. The user's edits stay. */
export function retranslateBook(context: TranslationContext, bookId: string): Promise<void> {
  return queueBook(context, bookId, async (_book, transaction, queuedState) => {
    if (queuedState.status !== "failed") await discardTranslations(transaction, bookId)
    return queuedState
  })
}

export async function retryFailedSegments(context: TranslationContext, bookId: string): Promise<void> {
  let segmentIds: string[] = []
  await queueBook(context, bookId, async (_book, transaction, queuedState) => {
    segmentIds = (await listFailedSegments(transaction, bookId)).map(({ id }) => id)
    await markSegmentsPending(transaction, bookId, segmentIds)
    await markFailedLabelsPending(transaction, bookId)
    return queuedState
  })
  context.events.emit({ type: "segmentsChanged", bookId, segmentIds })
}

/** Translates these segments of the book again, as after a glossary change. A paused book does so on Resume. */
export async function retranslateSegments(
  context: TranslationContext,
  bookId: string,
  segmentIds: string[],
): Promise<void> {
  await queueBook(context, bookId, async (book, transaction, queuedState) => {
    if (book.status === "ready" || segmentIds.length === 0) return null
    await markSegmentsPending(transaction, bookId, segmentIds)
    return book.status === "paused" ? { status: "paused" } : queuedState
  })
  context.events.emit({ type: "segmentsChanged", bookId, segmentIds })
}

/** Starts the download that the user confirmed, or offers a declined one again. */
export async function requestLanguageDownload(context: TranslationContext, bookId: string): Promise<void> {
  const book = await findBook(context.database, bookId)
  if (book) await context.translationEngine.requestDownload(book.sourceLang, book.targetLang)
}

export async function cancelLanguageWait(context: TranslationContext, bookId: string): Promise<void> {
  await reviseBook(context, bookId, (book) => (book.status === "waiting_language" ? getIdleState(book) : null))
}
