import { keepPreviousData, type UseQueryResult, useQuery } from "@tanstack/react-query"
import { type Book, listBooks } from "@/db/book-repository"
import { type Chapter, listChapters } from "@/db/chapter-repository"
import { listNavigationEntries, type NavigationEntry } from "@/db/navigation-repository"
import { queryKeys } from "./query-keys"
import { useRuntime } from "./runtime-context"

/** A book can have thousands of entries, so a running job refreshes them this many times and not per batch. */
const NAVIGATION_REFRESH_COUNT = 20

function useBookSelection<Selection>(select: (books: Book[]) => Selection): UseQueryResult<Selection> {
  const { database, translationQueue } = useRuntime()
  return useQuery({
    queryKey: queryKeys.books,
    queryFn: async () => (await listBooks(database)).map((book) => translationQueue.applyUnstoredFailure(book)),
    // Domain events keep this query current, so a newly mounted card must not read every book again.
    staleTime: Infinity,
    select,
  })
}

/** Newest first. */
export function useBooks(): UseQueryResult<Book[]> {
  return useBookSelection((books) => books)
}

/** `data` is null when the book does not exist. */
export function useBook(bookId: string): UseQueryResult<Book | null> {
  return useBookSelection((books) => books.find((book) => book.id === bookId) ?? null)
}

export function useChapters(bookId: string): UseQueryResult<Chapter[]> {
  const { database } = useRuntime()
  return useQuery({
    queryKey: [...queryKeys.getBookKey(bookId), "chapters"],
    queryFn: () => listChapters(database, bookId),
  })
}

export function useBookNavigation({
  id,
  status,
  translationRevision,
  progress,
}: Book): UseQueryResult<NavigationEntry[]> {
  const { database } = useRuntime()
  return useQuery({
    queryKey: ["navigationEntries", id, status, translationRevision, Math.ceil(progress * NAVIGATION_REFRESH_COUNT)],
    queryFn: () => listNavigationEntries(database, id),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  })
}
