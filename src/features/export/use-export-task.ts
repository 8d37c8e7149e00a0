import { useEffect, useRef, useState } from "react"
import { playSuccessHaptic } from "@/components/haptics"
import type { ExportRecord } from "@/db/export-repository"
import { ProRequiredError } from "@/domain/entitlement/pro-rules"
import { exportBook } from "@/domain/export/export-book"
import { ExportError } from "@/domain/export/export-error"
import type { StorageErrorCode } from "@/domain/storage-errors"
import type { ReadingMode } from "@/epub/content/content-types"
import { useRequirePro } from "@/features/paywall/use-require-pro"
import { useRuntime } from "@/store/runtime-context"
import { useShareExport } from "./use-share-export"

export type ExportState =
  | { phase: "idle" }
  | { phase: "running"; progress: number }
  | { phase: "finished"; record: ExportRecord }
  | { phase: "failed"; errorCode: StorageErrorCode }

interface ExportTask {
  state: ExportState
  startExport: (mode: ReadingMode) => void
  cancelExport: () => void
}

/** Leaving the screen cancels the export. */
export function useExportTask(bookId: string): ExportTask {
  const runtime = useRuntime()
  const requirePro = useRequirePro()
  const shareRecord = useShareExport()
  const [state, setState] = useState<ExportState>({ phase: "idle" })
  const activeController = useRef<AbortController | null>(null)

  useEffect(() => () => activeController.current?.abort(), [])

  async function runExport(mode: ReadingMode, signal: AbortSignal): Promise<void> {
    let shownPercent = 0
    function showProgress(progress: number): void {
      const percent = Math.floor(progress * 100)
      if (percent > shownPercent && !signal.aborted) setState({ phase: "running", progress })
      shownPercent = percent
    }

    setState({ phase: "running", progress: 0 })
    try {
      const record = await exportBook(runtime, { bookId, mode, signal, onProgress: showProgress })
      setState({ phase: "finished", record })
      playSuccessHaptic()
      if (!signal.aborted) shareRecord(record)
    } catch (error) {
      if (signal.aborted) return
      if (error instanceof ProRequiredError) {
        setState({ phase: "idle" })
        if (await requirePro(error.feature)) await runExport(mode, signal)
        return
      }
      const isDiskFull = error instanceof ExportError && error.code === "insufficient_storage"
      setState({ phase: "failed", errorCode: isDiskFull ? "insufficient_storage" : "storage_failure" })
    }
  }

  function startExport(mode: ReadingMode): void {
    if (activeController.current) return
    const controller = new AbortController()
    activeController.current = controller
    void runExport(mode, controller.signal).finally(() => {
      if (activeController.current === controller) activeController.current = null
    })
  }

  function cancelExport(): void {
    activeController.current?.abort()
    activeController.current = null
    setState({ phase: "idle" })
  }

  return { state, startExport, cancelExport }
}
