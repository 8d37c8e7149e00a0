import { type ReactNode, useState } from "react"
import { ActivityIndicator, View } from "react-native"
import Animated, { FadeIn } from "react-native-reanimated"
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
  return (
    <View className="absolute inset-0 items-center justify-center" style={{ backgroundColor: theme.page }}>
      <Animated.View entering={FadeIn.delay(SPINNER_DELAY_MS)}>
        <ActivityIndicator color={theme.palette.muted} />
      </Animated.View>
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
  const isLoading = useReaderState((state) => state.page === null)
  const hasFailed = useReaderState((state) => state.hasFailed)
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
      {isLoading && <LoadingPage />}
      {hasFailed && (
        <View className="absolute inset-0" style={{ backgroundColor: theme.page }}>
          <LoadError onRetry={restartPage}>
            <LeaveButton />
          </LoadError>
        </View>
      )}
    </View>
  )
}
