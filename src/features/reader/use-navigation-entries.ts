import type { UseQueryResult } from "@tanstack/react-query"
import type { NavigationEntry } from "@/db/navigation-repository"
import { useBookNavigation } from "@/store/book-queries"
import { useReaderBook, useReaderState } from "./reader-context"

export function useNavigationEntries(): UseQueryResult<NavigationEntry[]> {
  return useBookNavigation(useReaderBook())
}

export function getEntryTitle(entry: NavigationEntry): string {
  return entry.translatedLabel ?? entry.label
}

/** The book's title stands in before the first entry. */
export function useEntryTitle(entryOrder: number | null): string {
  const book = useReaderBook()
  const entry = useNavigationEntries().data?.[entryOrder ?? -1]
  return entry ? getEntryTitle(entry) : book.title
}

export function useChapterTitle(): string {
  return useEntryTitle(useReaderState((state) => state.page?.entryOrder ?? null))
}
