import { type UseQueryResult, useMutation, useQuery, useQueryClient } from "@tanstack/react-query"
import { playSelectionHaptic } from "@/components/haptics"
import { type Bookmark, deleteBookmarks, listBookmarks } from "@/db/bookmark-repository"
import { addBookmark } from "@/domain/bookmarks/bookmarks"
import { useReaderBook, useReaderSession, useReaderState } from "@/features/reader/reader-context"
import { useRuntime } from "@/store/runtime-context"

function useBookmarksKey(): string[] {
  return ["bookmarks", useReaderBook().id]
}

export function useBookmarks(): UseQueryResult<Bookmark[]> {
  const { database } = useRuntime()
  const { id: bookId } = useReaderBook()
  return useQuery({ queryKey: useBookmarksKey(), queryFn: () => listBookmarks(database, bookId) })
}

function useRefreshBookmarks(): () => Promise<void> {
  const queryClient = useQueryClient()
  const queryKey = useBookmarksKey()
  return () => queryClient.invalidateQueries({ queryKey })
}

export function useDeleteBookmark(): (bookmarkId: string) => void {
  const { database } = useRuntime()
  return useMutation({
    mutationFn: (bookmarkId: string) => deleteBookmarks(database, [bookmarkId]),
    onSuccess: useRefreshBookmarks(),
  }).mutate
}

/** After a reflow one page can hold several bookmarks, and the toggle removes them all. */
export function usePageBookmark(): { isBookmarked: boolean; toggleBookmark: () => void } {
  const runtime = useRuntime()
  const session = useReaderSession()
  const { id: bookId } = useReaderBook()
  const { data: bookmarks = [] } = useBookmarks()
  const isBookmarked = useReaderState(() => bookmarks.some((bookmark) => session.isOnPage(bookmark)))
  const { mutate } = useMutation({
    async mutationFn() {
      const { page } = session.store.getState()
      const bookmarkIds = bookmarks.filter((bookmark) => session.isOnPage(bookmark)).map(({ id }) => id)
      if (bookmarkIds.length > 0) await deleteBookmarks(runtime.database, bookmarkIds)
      else if (page) await addBookmark(runtime, bookId, page)
    },
    onMutate: playSelectionHaptic,
    onSuccess: useRefreshBookmarks(),
  })
  return { isBookmarked, toggleBookmark: () => mutate() }
}
