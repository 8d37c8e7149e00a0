import { type ReactNode, useEffect, useState } from "react"
import { ActivityIndicator, View } from "react-native"
import { LoadError } from "@/components/load-error"
import { CONTENT_DIRECTORY } from "@/domain/storage-paths"
import { useSelectionMenu } from "@/features/reading-tools/use-selection-menu"
import { useRuntime } from "@/store/runtime-context"
import { LeaveButton } from "./leave-button"
import { useReaderSession, useReaderState } from "./reader-context"
import { usePageMessages } from "./use-page-messages"
import { usePageSettings } from "./use-page-settings"
import { useReaderTheme } from "./use-reader-theme"

/** A book usually opens sooner, and then no spinner flickers. */
const SPINNER_DELAY_MS = 500

export function LoadingPage(): ReactNode {
  const theme = useReaderTheme()
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false)

  useEffect(() => {
    const timer = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MS)
    return () => clearTimeout(timer)
  }, [])

  return (
    <View
      testID="loading-page"
      className="absolute inset-0 items-center justify-center"
      style={{ backgroundColor: theme.page }}
    >
      {isSpinnerVisible && <ActivityIndicator color={theme.palette.muted} />}
    </View>
  )
}

/** Covers the WebView until its first page is laid out, and after a failure. */
function PageCover({ onRetry }: { onRetry: () => void }): ReactNode {
  const theme = useReaderTheme()
  const isLoading = useReaderState((state) => state.page === null)
  const hasFailed = useReaderState((state) => state.hasFailed)
  if (!hasFailed) return isLoading && <LoadingPage />
  return (
    <View className="absolute inset-0" style={{ backgroundColor: theme.page }}>
      <LoadError onRetry={onRetry}>
        <LeaveButton />
      </LoadError>
    </View>
  )
}

/** The WebView that shows the text. It is remounted, at the same position, when its process dies. */
export function BookPage({ uri }: { uri: string }): ReactNode {
  const { WebView, fileStorage } = useRuntime()
  const session = useReaderSession()
  const theme = useReaderTheme()
  const handleMessage = usePageMessages()
  const selectionMenu = useSelectionMenu()
  const [mountCount, setMountCount] = useState(0)
  usePageSettings()

  function restartPage(): void {
    session.resetPage()
    setMountCount((count) => count + 1)
  }

  return (
    <View className="flex-1">
      <WebView
        key={mountCount}
        ref={(webView) => session.attachWebView(webView)}
        uri={uri}
        readAccessUri={fileStorage.getUri(CONTENT_DIRECTORY)}
        backgroundColor={theme.page}
        selectionMenuItems={selectionMenu.items}
        onSelectionMenuItem={selectionMenu.onSelect}
        onMessage={handleMessage}
        onProcessTerminated={restartPage}
      />
      <PageCover onRetry={restartPage} />
    </View>
  )
}
