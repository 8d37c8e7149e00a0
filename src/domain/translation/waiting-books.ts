import { findBook } from "@/db/book-repository"
import { listBookIdsByStatus, saveJobState } from "@/db/translation-status-repository"
import type { DomainContext } from "../domain-context"
import { commitIfCurrent, JOB_STATE_BY_PAIR_STATUS } from "./job-state"

type WaitingContext = Pick<DomainContext, "database" | "events" | "translationEngine">

async function checkWaitingBook(context: WaitingContext, bookId: string): Promise<void> {
  const book = await findBook(context.database, bookId)
  if (book?.status !== "waiting_language") return
  const state = JOB_STATE_BY_PAIR_STATUS[await context.translationEngine.getStatus(book.sourceLang, book.targetLang)]
  if (state.status === book.status) return

  await commitIfCurrent(context, book, (transaction) => saveJobState(transaction, bookId, state))
  context.events.emit({ type: "bookChanged", bookId })
}

/** Queues each waiting book whose languages are now installed. A book whose check fails keeps waiting. */
export async function queueBooksWithInstalledLanguages(context: WaitingContext): Promise<void> {
  for (const bookId of await listBookIdsByStatus(context.database, "waiting_language")) {
    await checkWaitingBook(context, bookId).catch(() => undefined)
  }
}
