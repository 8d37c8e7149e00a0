import type { QueryClient } from "@tanstack/react-query"
import { type Book, findBook } from "@/db/book-repository"
import type { Runtime } from "@/domain/runtime"
import type { Unsubscribe } from "@/services/subscription"
import { queryKeys } from "./query-keys"

/** A fast engine commits many batches a second; the screen needs only a few updates. */
const MIN_REFRESH_INTERVAL_MS = 150

/** Keeps the query cache equal to the database. */
export function synchronizeQueries(
  { database, events, translationQueue }: Pick<Runtime, "database" | "events" | "translationQueue">,
  queryClient: QueryClient,
): Unsubscribe {
  const staleBookIds = new Set<string>()
  let throttleTimer: ReturnType<typeof setTimeout> | null = null

  function invalidateQueries(queryKey: string[]): void {
    void queryClient.invalidateQueries({ queryKey })
  }

  /** Replaces one element of the list, so that only that book's card renders again. */
  async function refreshBook(bookId: string): Promise<void> {
    const refreshedBook = await findBook(database, bookId)
    if (!refreshedBook) return
    queryClient.setQueryData<Book[]>(queryKeys.books, (books) =>
      books?.map((book) => (book.id === bookId ? translationQueue.applyUnstoredFailure(refreshedBook) : book)),
    )
    invalidateQueries(queryKeys.getBookKey(bookId))
  }

  function refreshStaleBooks(): void {
    throttleTimer = staleBookIds.size > 0 ? setTimeout(refreshStaleBooks, MIN_REFRESH_INTERVAL_MS) : null
    for (const bookId of staleBookIds) refreshBook(bookId).catch(() => invalidateQueries(queryKeys.books))
    staleBookIds.clear()
  }

  const unsubscribe = events.subscribe((event) => {
    if (event.type === "libraryChanged") invalidateQueries(queryKeys.books)
    if (event.type === "exportsChanged") invalidateQueries(queryKeys.exports)
    if (event.type === "entitlementChanged") invalidateQueries(queryKeys.entitlement)
    if (event.type === "fontsChanged") invalidateQueries(queryKeys.fonts)
    if (event.type === "bookChanged") {
      staleBookIds.add(event.bookId)
      if (throttleTimer === null) refreshStaleBooks()
    }
  })

  return () => {
    unsubscribe()
    if (throttleTimer !== null) clearTimeout(throttleTimer)
  }
}
