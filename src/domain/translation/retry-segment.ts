import { findBook } from "@/db/book-repository"
import { listGlossaryTerms } from "@/db/glossary-repository"
import { listSegmentsById } from "@/db/segment-repository"
import { saveSegmentChanges } from "@/db/translation-repository"
import { saveJobState } from "@/db/translation-status-repository"
import { EngineError } from "@/services/translation-engine"
import type { DomainContext } from "../domain-context"
import { commitIfCurrent, getFinalState } from "./job-state"
import { translateSegments } from "./translate-segments"

/**
 * Translates one failed segment at once, without waiting for the queue or resuming a paused book.
 * Resolves with whether the segment is now translated.
 */
export async function retrySegment(
  context: Pick<DomainContext, "database" | "events" | "translationEngine">,
  bookId: string,
  segmentId: string,
): Promise<boolean> {
  const { database, events, translationEngine } = context
  const book = await findBook(database, bookId)
  const [segment] = await listSegmentsById(database, [segmentId])
  if (!book || segment?.state !== "error") return segment?.state === "done"

  const glossary = await listGlossaryTerms(database, bookId)
  const session = { translationEngine, sourceLang: book.sourceLang, targetLang: book.targetLang, glossary }
  const [change] = await translateSegments(session, [segment]).catch((error: unknown) => {
    if (error instanceof EngineError) return []
    throw error
  })
  if (change?.state !== "done") return false

  const commit = await commitIfCurrent(context, book, async (transaction) => {
    await saveSegmentChanges(transaction, bookId, [change])
    const updatedBook = await findBook(transaction, bookId)
    if (updatedBook?.errorCode === "too_many_errors")
      await saveJobState(transaction, bookId, getFinalState(updatedBook))
  })
  if (!commit) return false
  events.emit({ type: "segmentsChanged", bookId, segmentIds: [segmentId] })
  events.emit({ type: "bookChanged", bookId })
  return true
}
