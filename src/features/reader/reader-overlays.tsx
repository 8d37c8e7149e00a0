import { useFocusEffect, useIsFocused } from "expo-router"
import { StatusBar } from "expo-status-bar"
import { type ReactNode, useDeferredValue } from "react"
import { BackHandler, Platform } from "react-native"
import { usePalette } from "@/design/palette-context"
import { AppearanceSheet } from "@/features/appearance/appearance-sheet"
import { ToolSheets } from "@/features/reading-tools/tool-overlays"
import { ReaderChrome } from "./chrome/reader-chrome"
import { ContentsSheet } from "./contents-sheet"
import { FinishedPage } from "./finished-page"
import { LazySheet } from "./lazy-sheet"
import { NoteSheet } from "./note-sheet"
import { PageEdge } from "./page-edge"
import { useReaderBook, useReaderSession, useReaderSheet, useReaderState } from "./reader-context"
import { showOverlay } from "./session/reader-store"
import { useReaderLayout } from "./use-reader-layout"

function ReaderStatusBar(): ReactNode {
  const { isDark } = usePalette()
  const { isCompact } = useReaderLayout()
  const isReading = useReaderState((state) => state.overlay === "none")
  return useIsFocused() && <StatusBar style={isDark ? "light" : "dark"} hidden={isReading || isCompact} animated />
}

/** Android's back action closes what covers the text before it closes the reader. A modal sheet handles it itself. */
function useBackAction(): void {
  const { store } = useReaderSession()
  useFocusEffect(() => {
    if (Platform.OS !== "android") return
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      const { overlay } = store.getState()
      if (overlay === "none" || overlay === "controls") return false
      showOverlay(store, "none")
      return true
    })
    return () => subscription.remove()
  })
}

function ReaderAppearanceSheet(): ReactNode {
  const { isOpen, open, close } = useReaderSheet("appearance")
  const { sourceLang, targetLang } = useReaderBook()
  return <AppearanceSheet isOpen={isOpen} onOpen={open} onClose={close} languages={[targetLang, sourceLang]} />
}

/** Mounted after the first page is on screen, so that it does not delay the text. */
export function ReaderOverlays(): ReactNode {
  const hasPage = useDeferredValue(useReaderState((state) => state.page !== null && !state.hasFailed))
  const isFinished = useReaderState((state) => state.overlay === "finished")
  useBackAction()
  return (
    <>
      <ReaderStatusBar />
      {hasPage && (
        <>
          <PageEdge side="left" />
          <PageEdge side="right" />
          <ReaderChrome />
          <LazySheet sheet="contents">
            <ContentsSheet />
          </LazySheet>
          <LazySheet sheet="appearance">
            <ReaderAppearanceSheet />
          </LazySheet>
          <LazySheet sheet="note">
            <NoteSheet />
          </LazySheet>
          <ToolSheets />
        </>
      )}
      {isFinished && <FinishedPage />}
    </>
  )
}
