import { useEffect, useState } from "react"
import { BookSearch, type SearchHit } from "@/domain/search/book-search"
import type { ReadingMode } from "@/epub/content/content-types"
import { useReaderBook, useReaderState } from "@/features/reader/reader-context"
import { useRuntime } from "@/store/runtime-context"

export interface SearchResults {
  query: string
  mode: ReadingMode
  hits: SearchHit[]
  status: "searching" | "complete" | "failed"
}

/**
 * Searches as `query` changes. The book's text is in memory only while `isActive`, so each opening of the sheet sees
 * the latest edits. The previous results stay until new ones replace them.
 */
export function useBookSearch(query: string, isActive: boolean): { results: SearchResults | null; retry: () => void } {
  const runtime = useRuntime()
  const { id: bookId } = useReaderBook()
  const mode = useReaderState((state) => state.mode)
  const [results, setResults] = useState<SearchResults | null>(null)
  const [search, setSearch] = useState<BookSearch | null>(null)

  if (isActive !== (search !== null)) setSearch(isActive ? new BookSearch(runtime, bookId) : null)

  useEffect(() => {
    const controller = new AbortController()
    // A query repeats the failed read, and reports it.
    search?.preloadText(mode, controller.signal).catch(() => undefined)
    return () => controller.abort()
  }, [search, mode])

  useEffect(() => {
    const controller = new AbortController()
    function publishResults(hits: SearchHit[], status: SearchResults["status"]): void {
      if (controller.signal.aborted) return
      setResults((shown) => {
        // Repeating the search after reopening must not shorten the list, which would lose its scroll position.
        const isRepeat = shown?.query === query && shown.mode === mode && shown.status === "complete"
        return isRepeat && status === "searching" ? shown : { query, mode, hits, status }
      })
    }
    search
      ?.findHits(query, mode, { signal: controller.signal, onProgress: (hits) => publishResults(hits, "searching") })
      .then(
        (hits) => publishResults(hits, "complete"),
        () => publishResults([], "failed"),
      )
    return () => controller.abort()
  }, [search, query, mode])

  return { results: results?.mode === mode ? results : null, retry: () => setSearch(new BookSearch(runtime, bookId)) }
}
