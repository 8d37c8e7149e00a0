import type { Book } from "@/db/book-repository"
import { listGlossaryTerms } from "@/db/glossary-repository"
import {
  listPendingLabels,
  listPendingSegments,
  type PendingLabel,
  type SourceSegment,
  saveLabelResults,
  saveSegmentChanges,
  sumPendingTextLength,
} from "@/db/translation-repository"
import { type JobState, saveJobState } from "@/db/translation-status-repository"
import { waitForDelay } from "@/services/timers"
import { EngineError } from "@/services/translation-engine"
import type { DomainContext } from "../domain-context"
import { commitIfCurrent, getFinalState, getStateAfterError } from "./job-state"
import { TimeEstimator } from "./time-estimator"
import { type TranslationSession, translateLabels, translateSegments } from "./translate-segments"

const BATCH_SIZE = 20
const INTERRUPTION_DELAY_MS = 500

export type JobContext = Pick<DomainContext, "database" | "events" | "translationEngine" | "diagnostics">

/** Translates one revision of one book. Its progress is in the database alone, so it can be dropped at any time. */
export class TranslationJob {
  private timeEstimator: TimeEstimator | null = null

  constructor(
    private readonly context: JobContext,
    private readonly book: Book,
  ) {}

  get bookId(): string {
    return this.book.id
  }

  isCurrent(book: Book): boolean {
    return book.id === this.book.id && book.translationRevision === this.book.translationRevision
  }

  getRemainingSeconds(): number | null {
    return this.timeEstimator?.getRemainingSeconds() ?? null
  }

  /** Translates the next batch or ends the job. Rejects only when a failure cannot be stored. */
  async runStep(signal: AbortSignal): Promise<void> {
    try {
      const hasWork = await this.translateNextBatch(signal)
      if (!hasWork) await this.endJob(getFinalState)
    } catch (error) {
      // An engine can report backgrounding as any failure.
      if (error instanceof EngineError && signal.aborted) return
      if (error instanceof EngineError && error.code === "interrupted") {
        await waitForDelay(INTERRUPTION_DELAY_MS)
        return
      }
      const state = await getStateAfterError(this.context, this.book, error)
      await this.endJob(() => state)
    }
  }

  /** Segment and label batches alternate, so that a long table of contents does not delay the first page. */
  private async translateNextBatch(signal: AbortSignal): Promise<boolean> {
    const { database, translationEngine } = this.context
    const { id, sourceLang, targetLang } = this.book
    const glossary = await listGlossaryTerms(database, id)
    const session = { translationEngine, sourceLang, targetLang, glossary, signal }

    const segments = await listPendingSegments(database, id, BATCH_SIZE)
    if (segments.length > 0) await this.translateSegmentBatch(session, segments)
    const labels = await listPendingLabels(database, id, BATCH_SIZE)
    if (labels.length > 0) await this.translateLabelBatch(session, labels)
    return segments.length + labels.length > 0
  }

  private async translateSegmentBatch(session: TranslationSession, segments: SourceSegment[]): Promise<void> {
    const { context, book } = this
    this.timeEstimator ??= new TimeEstimator(await sumPendingTextLength(context.database, book.id))
    const startMs = Date.now()
    const changes = await translateSegments(session, segments)
    const commit = await commitIfCurrent(context, book, (transaction) =>
      saveSegmentChanges(transaction, book.id, changes),
    )
    if (!commit) return

    const textLength = segments.reduce((sum, segment) => sum + segment.originalText.length, 0)
    // The duration of an aborted step can include time in the background.
    if (session.signal?.aborted) this.timeEstimator = null
    else this.timeEstimator.recordBatch(textLength, Date.now() - startMs)
    context.events.emit({ type: "segmentsChanged", bookId: book.id, segmentIds: changes.map((change) => change.id) })
    context.events.emit({ type: "bookChanged", bookId: book.id })
  }

  private async translateLabelBatch(session: TranslationSession, labels: PendingLabel[]): Promise<void> {
    const { context, book } = this
    const results = await translateLabels(session, labels)
    if (await commitIfCurrent(context, book, (transaction) => saveLabelResults(transaction, results))) {
      context.events.emit({ type: "bookChanged", bookId: book.id })
    }
  }

  private async endJob(getState: (currentBook: Book) => JobState): Promise<void> {
    const { context, book } = this
    const commit = await commitIfCurrent(context, book, async (transaction, currentBook) => {
      const newState = getState(currentBook)
      await saveJobState(transaction, book.id, newState)
      return newState
    })
    if (!commit) return

    const state = commit.result
    context.events.emit({ type: "bookChanged", bookId: book.id })
    if (state.status === "translated") context.diagnostics.recordEvent({ name: "translation_finished" })
    if (state.status === "failed")
      context.diagnostics.recordEvent({ name: "translation_failed", code: state.errorCode })
  }
}
