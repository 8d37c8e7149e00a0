import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { TermSheet } from "@/features/glossary/term-sheet"
import { ActionPill } from "@/features/reader/chrome/action-pill"
import { LazySheet } from "@/features/reader/lazy-sheet"
import { useReaderBook, useReaderSession, useReaderSheet } from "@/features/reader/reader-context"
import { showOverlay } from "@/features/reader/session/reader-store"
import { BookmarksSheet } from "./bookmarks-sheet"
import { PassageSheet } from "./passage-sheet"
import { ReadAloudBar } from "./read-aloud-bar"
import { SearchBar, useShowHit } from "./search-bar"
import { SearchSheet } from "./search-sheet"
import { useToolState, useTools } from "./tool-context"
import { WordSheet } from "./word-sheet"

export function ToolPills(): ReactNode {
  const { t } = useTranslation()
  const { store } = useReaderSession()
  const { readAloud } = useTools()
  const showHit = useShowHit()

  function startReadAloud(): void {
    showHit(null)
    showOverlay(store, "none")
    readAloud.play()
  }

  return (
    <>
      <ActionPill icon="search" label={t("tools.search.title")} onPress={() => showOverlay(store, "search")} />
      <ActionPill icon="bookmarks" label={t("tools.bookmarks.title")} onPress={() => showOverlay(store, "bookmarks")} />
      <ActionPill icon="headphones" label={t("tools.readAloud.title")} onPress={startReadAloud} />
    </>
  )
}

/** Read aloud and search share the page's one highlight, so starting one ends the other. */
export function ToolBar(): ReactNode {
  const playbackStatus = useToolState((state) => state.playbackStatus)
  const hitCursor = useToolState((state) => state.hitCursor)
  if (playbackStatus !== "stopped") return <ReadAloudBar isPlaying={playbackStatus === "playing"} />
  return hitCursor && <SearchBar hitCursor={hitCursor} />
}

export function ToolSheets(): ReactNode {
  const book = useReaderBook()
  const selection = useToolState((state) => state.selection)
  const termDraft = useToolState((state) => state.termDraft)
  const termSheet = useReaderSheet("term")
  return (
    <>
      <LazySheet sheet="search">
        <SearchSheet />
      </LazySheet>
      <LazySheet sheet="bookmarks">
        <BookmarksSheet />
      </LazySheet>
      {selection && <WordSheet selection={selection} />}
      {selection && <PassageSheet location={selection} />}
      {termDraft && <TermSheet book={book} term={termDraft} isOpen={termSheet.isOpen} onClose={termSheet.close} />}
    </>
  )
}
