import { keepPreviousData, useQuery } from "@tanstack/react-query"
import type { Book } from "@/db/book-repository"
import { listFailedSegments } from "@/db/translation-repository"
import { useBookNavigation, useChapters } from "@/store/book-queries"
import { useRuntime } from "@/store/runtime-context"
import { type ChapterProgress, listChapterProgress } from "./chapter-progress"

export function useChapterProgress(book: Book): { chapters: ChapterProgress[]; isError: boolean; refetch: () => void } {
  const { database } = useRuntime()
  const documents = useChapters(book.id)
  const entries = useBookNavigation(book)
  const failedSegments = useQuery({
    queryKey: ["failedSegments", book.id, book.errorCount],
    queryFn: () => listFailedSegments(database, book.id),
    placeholderData: keepPreviousData,
    gcTime: 0,
  })
  const queries = [documents, entries, failedSegments]
  return {
    chapters:
      documents.data && entries.data
        ? listChapterProgress(documents.data, entries.data, failedSegments.data ?? [])
        : [],
    isError: queries.some((query) => query.isError),
    refetch: () => void Promise.all(queries.map((query) => query.refetch())),
  }
}
