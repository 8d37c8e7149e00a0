import { keepPreviousData, type UseQueryResult, useQuery } from "@tanstack/react-query"
import { listNavigationEntries, type NavigationEntry } from "@/db/navigation-repository"
import { useRuntime } from "@/store/runtime-context"
import { useReaderBook, useReaderState } from "./reader-context"

/** A book can have thousands of entries, so a running job refreshes them this many times and not per batch. */
const REFRESH_COUNT = 20

export function useNavigationEntries(): UseQueryResult<NavigationEntry[]> {
  const { database } = useRuntime()
  const { id, status, translationRevision, progress } = useReaderBook()
  return useQuery({
    queryKey: ["navigationEntries", id, status, translationRevision, Math.ceil(progress * REFRESH_COUNT)],
    queryFn: () => listNavigationEntries(database, id),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  })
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
