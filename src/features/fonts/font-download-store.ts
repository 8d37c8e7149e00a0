import type { QueryClient } from "@tanstack/react-query"
import { create } from "zustand"
import { downloadFont, FontDownloadError, type FontDownloadErrorCode } from "@/domain/fonts/download-font"
import type { Font } from "@/domain/fonts/font-catalog"
import type { Runtime } from "@/domain/runtime"
import { queryKeys } from "@/store/query-keys"

type FontDownload =
  | { state: "downloading"; progress: number; controller: AbortController }
  | { state: "failed"; errorCode: FontDownloadErrorCode }

/** By font id. It is outside the components, because a download continues after its sheet closes. */
const useDownloadStore = create<Record<string, FontDownload | undefined>>(() => ({}))

function setDownload(fontId: string, download: FontDownload | undefined): void {
  useDownloadStore.setState({ [fontId]: download })
}

/** Each row subscribes to its own download, so that progress does not render the list again. */
export function useFontDownload(fontId: string): FontDownload | undefined {
  return useDownloadStore((downloads) => downloads[fontId])
}

/** Resolves with "cancelled" at once when the font is already downloading. */
export async function startFontDownload(
  runtime: Runtime,
  queryClient: QueryClient,
  font: Font,
): Promise<"downloaded" | "cancelled" | FontDownloadErrorCode> {
  if (useDownloadStore.getState()[font.id]?.state === "downloading") return "cancelled"
  const controller = new AbortController()
  const { signal } = controller
  // After a cancellation the entry may belong to a newer download of the same font.
  function updateDownload(download: FontDownload | undefined): void {
    if (!signal.aborted) setDownload(font.id, download)
  }
  const onProgress = (progress: number): void => updateDownload({ state: "downloading", progress, controller })

  onProgress(0)
  try {
    const outcome = await downloadFont(runtime, font, { onProgress, signal })
    // Otherwise the reader could see the font selected but not yet downloaded, and flash the system font.
    await queryClient.refetchQueries({ queryKey: queryKeys.fonts })
    updateDownload(undefined)
    return signal.aborted ? "cancelled" : outcome
  } catch (error) {
    const errorCode = error instanceof FontDownloadError ? error.code : "download_failed"
    updateDownload({ state: "failed", errorCode })
    return errorCode
  }
}

export function cancelFontDownload(fontId: string): void {
  const download = useDownloadStore.getState()[fontId]
  if (download?.state !== "downloading") return
  download.controller.abort()
  setDownload(fontId, undefined)
}
