import { type QueryClient, type UseQueryResult, useQuery } from "@tanstack/react-query"
import { useId } from "react"
import { openBook } from "@/domain/reading/open-book"
import { CONTENT_DIRECTORY } from "@/domain/storage-paths"
import type { FileStorage } from "@/services/file-storage"
import { useRuntime } from "@/store/runtime-context"
import { READER_PAGE_HTML } from "@/webview/reader-page.generated"

const READER_PAGE_PATH = `${CONTENT_DIRECTORY}/reader.html`

export type OpenedBook = Awaited<ReturnType<typeof openBook>> & { pageUri: string }

/**
 * Resolves with the page's URI. The WebView can load local resources only from a file, and an update of the app can
 * change that file, so it is written once per launch.
 */
function installReaderPage(queryClient: QueryClient, fileStorage: FileStorage): Promise<string> {
  return queryClient.ensureQueryData({
    queryKey: ["readerPage"],
    async queryFn() {
      await fileStorage.writeFile(READER_PAGE_PATH, READER_PAGE_HTML)
      return fileStorage.getUri(READER_PAGE_PATH)
    },
    gcTime: Infinity,
  })
}

/** Read once per screen: from then on, the session holds the position. */
export function useOpenedBook(bookId: string): UseQueryResult<OpenedBook> {
  const runtime = useRuntime()
  const screenId = useId()
  return useQuery({
    queryKey: ["openedBook", bookId, screenId],
    async queryFn({ client }) {
      const [openedBook, pageUri] = await Promise.all([
        openBook(runtime, bookId),
        installReaderPage(client, runtime.fileStorage),
      ])
      return { ...openedBook, pageUri }
    },
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  })
}
