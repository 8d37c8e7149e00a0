import { createStore, type StoreApi } from "zustand"
import type { BookLocation } from "@/db/reading-repository"
import type { InternalTarget } from "@/domain/reading/links"
import type { PageIndicator } from "@/domain/reading/page-counter"
import type { ReadingMode } from "@/epub/content/content-types"
import type { PageLocation, PageSelection } from "@/webview/page-messages"

export type ReaderSheet = "contents" | "appearance" | "note" | "search" | "bookmarks" | "passage" | "word" | "term"

/** What lies over the text. One value makes two open sheets impossible. */
export type ReaderOverlay = "none" | "controls" | "actions" | "finished" | ReaderSheet

export interface CurrentPage extends PageIndicator, Pick<PageLocation, "partIndex" | "bounds" | "cause"> {
  location: BookLocation
  /** From 0 to 1, weighted by text length. */
  progress: number
  /** The table of contents entry that the page belongs to; null before the first. */
  entryOrder: number | null
}

export interface ReaderSelection extends Omit<PageSelection, "partIndex"> {
  spineIndex: number
}

export interface ReaderState {
  /** The mode on screen, which is "translation" without Pro whatever the stored mode. */
  mode: ReadingMode
  /** Null until the first page is on screen. */
  page: CurrentPage | null
  hasFailed: boolean
  overlay: ReaderOverlay
  overlayAfterSheet: "none" | "controls"
  /** The latest text selection. It outlives its highlight, which a tap on the native menu may clear first. */
  selection: ReaderSelection | null
  /** Whether text is selected now. */
  isSelecting: boolean
  noteTarget: InternalTarget | null
  /** Where reading left off before a jump. */
  returnLocation: BookLocation | null
  turnCountSinceJump: number
}

export type ReaderStore = StoreApi<ReaderState>

export function createReaderStore(mode: ReadingMode): ReaderStore {
  return createStore<ReaderState>(() => ({
    mode,
    page: null,
    hasFailed: false,
    overlay: "none",
    overlayAfterSheet: "none",
    selection: null,
    isSelecting: false,
    noteTarget: null,
    returnLocation: null,
    turnCountSinceJump: 0,
  }))
}

export function areControlsVisible({ overlay }: ReaderState): boolean {
  return overlay === "controls" || overlay === "actions"
}

export function showOverlay(store: ReaderStore, overlay: ReaderOverlay): void {
  store.setState((state) => ({ overlay, overlayAfterSheet: areControlsVisible(state) ? "controls" : "none" }))
}

/** Returns to the controls when the sheet was opened from them. */
export function closeSheet(store: ReaderStore): void {
  store.setState((state) => ({ overlay: state.overlayAfterSheet }))
}

export function toggleControls(store: ReaderStore): void {
  store.setState((state) => ({ overlay: state.overlay === "none" ? "controls" : "none" }))
}
