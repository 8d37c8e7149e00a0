import type { Book } from "@/db/book-repository"
import type { Preferences } from "@/domain/preferences"
import { matchesQuery } from "@/features/common/matches-query"
import { canReadBook } from "./book-rules"

type CompareBooks = (first: Book, second: Book) => number

function compareIsoDates(first: string, second: string): number {
  return Number(first > second) - Number(first < second)
}

function createComparator(sort: Preferences["librarySort"], locale: string): CompareBooks {
  if (sort === "recent") {
    return (first, second) =>
      compareIsoDates(second.lastReadAt ?? second.createdAt, first.lastReadAt ?? first.createdAt)
  }
  const collator = new Intl.Collator(locale, { numeric: true })
  const compareTitles: CompareBooks = (first, second) => collator.compare(first.title, second.title)
  if (sort === "title") return compareTitles
  return (first, second) =>
    Number(first.author === null) - Number(second.author === null) ||
    collator.compare(first.author ?? "", second.author ?? "") ||
    compareTitles(first, second)
}

/** The books that match `query`, sorted. An importing book is first in every order. */
export function arrangeBooks(
  books: Book[],
  { query, sort, locale }: { query: string; sort: Preferences["librarySort"]; locale: string },
): Book[] {
  const compareBooks = createComparator(sort, locale)
  return books
    .filter((book) => matchesQuery([book.title, book.originalTitle, book.translatedTitle, book.author], query))
    .sort(
      (first, second) =>
        Number(second.status === "importing") - Number(first.status === "importing") || compareBooks(first, second),
    )
}

/** The books that were started and not finished, most recently read first. */
export function listBooksToContinue(books: Book[]): Book[] {
  return books
    .filter((book) => book.readingProgress !== null && book.readingProgress < 1 && canReadBook(book))
    .sort((first, second) => compareIsoDates(second.lastReadAt ?? "", first.lastReadAt ?? ""))
}
