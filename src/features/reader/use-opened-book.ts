import { type UseQueryResult, useQuery } from "@tanstack/react-query"
import { useId } from "react"
import { openBook } from "@/domain/reading/open-book"
import { CONTENT_DIRECTORY } from "@/domain/storage-paths"
import { useRuntime } from "@/store/runtime-context"
import { READER_PAGE_HTML } from "@/webview/reader-page.generated"

const READER_PAGE_PATH = `${CONTENT_DIRECTORY}/reader.html`

export type OpenedBook = Awaited<ReturnType<typeof openBook>> & { pageUri: string }

/** Read once per screen: from then on, the session holds the position. */
export function useOpenedBook(bookId: string): UseQueryResult<OpenedBook> {
  const runtime = useRuntime()
  const screenId = useId()
  return useQuery({
    queryKey: ["openedBook", bookId, screenId],
    async queryFn() {
      const { fileStorage } = runtime
      // The WebView can load local resources only from a file, and an update of the app can change that file.
      const [openedBook] = await Promise.all([
        openBook(runtime, bookId),
        fileStorage.writeFile(READER_PAGE_PATH, READER_PAGE_HTML),
      ])
      return { ...openedBook, pageUri: fileStorage.getUri(READER_PAGE_PATH) }
    },
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  })
}
