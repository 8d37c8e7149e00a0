import { createContext, use } from "react"
import { createStore, type StoreApi, useStore } from "zustand"
import type { TermDraft } from "@/domain/glossary/glossary-terms"
import type { PlaybackStatus } from "@/domain/read-aloud/read-aloud-player"
import type { SearchHit } from "@/domain/search/book-search"
import type { WordSelection } from "@/domain/words/word-lookup"
import type { ReadAloudController } from "./read-aloud-controller"

/** The search hits that the user is stepping through on the page. */
export interface HitCursor {
  hits: SearchHit[]
  index: number
}

interface ToolState {
  /** What the word and passage sheets are about. It outlives them, so that they keep their content while closing. */
  selection: WordSelection | null
  termDraft: TermDraft | null
  hitCursor: HitCursor | null
  playbackStatus: PlaybackStatus
}

type ToolStore = StoreApi<ToolState>

interface Tools {
  store: ToolStore
  readAloud: ReadAloudController
}

export const ToolContext = createContext<Tools | null>(null)

export function createToolStore(): ToolStore {
  return createStore<ToolState>(() => ({
    selection: null,
    termDraft: null,
    hitCursor: null,
    playbackStatus: "stopped",
  }))
}

export function useTools(): Tools {
  const tools = use(ToolContext)
  if (!tools) throw new Error("useTools requires an ancestor ToolProvider")
  return tools
}

export function useToolState<Selection>(select: (state: ToolState) => Selection): Selection {
  return useStore(useTools().store, select)
}
