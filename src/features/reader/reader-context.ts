import { createContext, use } from "react"
import { useStore } from "zustand"
import type { Book } from "@/db/book-repository"
import type { ReaderSession } from "./session/reader-session"
import { closeSheet, type ReaderSheet, type ReaderState, showOverlay } from "./session/reader-store"

export const ReaderSessionContext = createContext<ReaderSession | null>(null)

/** Separate from the session, because the book changes with every translated batch. */
export const ReaderBookContext = createContext<Book | null>(null)

export function useReaderSession(): ReaderSession {
  const session = use(ReaderSessionContext)
  if (!session) throw new Error("useReaderSession requires an ancestor ReaderSessionContext")
  return session
}

export function useReaderBook(): Book {
  const book = use(ReaderBookContext)
  if (!book) throw new Error("useReaderBook requires an ancestor ReaderBookContext")
  return book
}

/** Select narrowly: `page` is a new object on every turn. */
export function useReaderState<Selection>(select: (state: ReaderState) => Selection): Selection {
  return useStore(useReaderSession().store, select)
}

export function useReaderSheet(sheet: ReaderSheet): { isOpen: boolean; open: () => void; close: () => void } {
  const { store } = useReaderSession()
  const isOpen = useReaderState((state) => state.overlay === sheet)
  return {
    isOpen,
    open: () => showOverlay(store, sheet),
    close() {
      if (store.getState().overlay === sheet) closeSheet(store)
    },
  }
}
