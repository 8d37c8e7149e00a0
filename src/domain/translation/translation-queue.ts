import { type Book, findBook } from "@/db/book-repository"
import { listBookIdsByStatus } from "@/db/translation-status-repository"
import { createTimeSlicer } from "@/epub/time-slicing"
import { type Unsubscribe, unsubscribeAll } from "@/services/subscription"
import type { DomainContext } from "../domain-context"
import { getStorageErrorCode, type StorageErrorCode } from "../storage-errors"
import { type JobContext, TranslationJob } from "./translation-job"
import { queueBooksWithInstalledLanguages } from "./waiting-books"

export const STORAGE_RETRY_DELAY_MS = 10_000

/** The single worker. The queue itself is the books with status "translating", in `queuedAt` order. */
export class TranslationQueue {
  private isStarted = false
  private worker: Promise<void> | null = null
  private isWakeRequested = false
  private activeJob: TranslationJob | null = null
  private stepController = new AbortController()
  /** Set while the database refuses even the failure status, which leaves the books queued. */
  private unstoredErrorCode: StorageErrorCode | null = null
  private retryTimer: ReturnType<typeof setTimeout> | undefined

  constructor(private readonly context: JobContext & Pick<DomainContext, "appState">) {}

  /** Resumes the stored jobs, and follows the app state and language installations until it is stopped. */
  start(): Unsubscribe {
    const subscriptions = [
      this.context.translationEngine.onLanguageInstalled(() => this.wakeWorker()),
      this.context.appState.onForegroundChange((isForeground) =>
        isForeground ? this.wakeWorker() : this.stepController.abort(),
      ),
    ]
    this.isStarted = true
    this.wakeWorker()
    return () => {
      this.isStarted = false
      this.stepController.abort()
      clearTimeout(this.retryTimer)
      unsubscribeAll(subscriptions)
    }
  }

  /** Call it after committing a new revision of a book. */
  handleRevisionChange(bookId: string): void {
    if (this.activeJob?.bookId === bookId) this.stepController.abort()
    this.wakeWorker()
  }

  /** Every other book with status "translating" is queued. Each change is followed by a "bookChanged" event. */
  getActiveBookId(): string | null {
    return this.activeJob?.bookId ?? null
  }

  /** Null unless the book is active and its rate was measured. */
  getRemainingSeconds(bookId: string): number | null {
    return this.activeJob?.bookId === bookId ? this.activeJob.getRemainingSeconds() : null
  }

  /** `book` as the user should see it: a queued book has failed for as long as nothing can be stored. */
  applyUnstoredFailure(book: Book): Book {
    const errorCode = this.unstoredErrorCode
    return errorCode && book.status === "translating" ? { ...book, status: "failed", errorCode } : book
  }

  /** Resolves when no book can make progress. */
  async waitUntilIdle(): Promise<void> {
    while (this.worker) await this.worker
  }

  /** Also skips the rest of STORAGE_RETRY_DELAY_MS. */
  wakeWorker(): void {
    this.isWakeRequested = true
    this.worker ??= this.runWorker()
  }

  private async runWorker(): Promise<void> {
    clearTimeout(this.retryTimer)
    const yieldIfDue = createTimeSlicer()
    try {
      let hasWork = true
      while (hasWork || this.isWakeRequested) {
        await yieldIfDue()
        if (!this.isStarted || !this.context.appState.isForeground()) break
        hasWork = await this.runStep()
        this.setUnstoredErrorCode(null)
      }
    } catch (error) {
      this.setUnstoredErrorCode(getStorageErrorCode(error))
      if (this.isStarted) this.retryTimer = setTimeout(() => this.wakeWorker(), STORAGE_RETRY_DELAY_MS)
    }
    this.worker = null
    this.setActiveJob(null)
  }

  /** Resolves with false when the queue is empty. */
  private async runStep(): Promise<boolean> {
    const { context } = this
    this.stepController = new AbortController()
    const { signal } = this.stepController
    if (this.isWakeRequested) {
      this.isWakeRequested = false
      await queueBooksWithInstalledLanguages(context)
    }

    const [bookId] = await listBookIdsByStatus(context.database, "translating")
    if (bookId === undefined) return false
    const book = await findBook(context.database, bookId)
    if (book?.status !== "translating") return true

    const job = this.activeJob?.isCurrent(book) ? this.activeJob : new TranslationJob(context, book)
    this.setActiveJob(job)
    await job.runStep(signal)
    return true
  }

  private setUnstoredErrorCode(errorCode: StorageErrorCode | null): void {
    if (errorCode === this.unstoredErrorCode) return
    this.unstoredErrorCode = errorCode
    this.context.events.emit({ type: "libraryChanged" })
  }

  private setActiveJob(job: TranslationJob | null): void {
    const previousJob = this.activeJob
    if (job === previousJob) return
    this.activeJob = job
    this.context.appState.setKeepAwake("translation", job !== null)
    for (const changedJob of [previousJob, job]) {
      if (changedJob) this.context.events.emit({ type: "bookChanged", bookId: changedJob.bookId })
    }
  }
}
