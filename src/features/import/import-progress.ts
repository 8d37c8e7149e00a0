import { create } from "zustand"

/** Counts the documents of every pick since the import queue was last empty. */
interface ImportProgress {
  settledCount: number
  totalCount: number
}

const IDLE_PROGRESS: ImportProgress = { settledCount: 0, totalCount: 0 }

export const useImportProgress = create<ImportProgress>(() => IDLE_PROGRESS)

export function recordQueuedDocuments(documentCount: number): void {
  useImportProgress.setState(({ totalCount }) => ({ totalCount: totalCount + documentCount }))
}

export function recordSettledDocument(): void {
  useImportProgress.setState(({ settledCount, totalCount }) =>
    settledCount + 1 < totalCount ? { settledCount: settledCount + 1 } : IDLE_PROGRESS,
  )
}
