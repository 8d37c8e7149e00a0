import { saveDownloadedFont } from "@/db/font-repository"
import { waitForDelay } from "@/services/timers"
import type { DomainContext } from "../domain-context"
import { getEntitlement } from "../entitlement/entitlement"
import { canUseFont, ProRequiredError } from "../entitlement/pro-rules"
import { getStorageErrorCode } from "../storage-errors"
import { type Font, getFontDirectory } from "./font-catalog"
import { type InstallContext, installFont } from "./install-font"

/** One delay per retry. */
const RETRY_DELAYS_MS = [500, 1500, 3000]
/** An attempt that receives nothing for this long has failed. */
const STALL_TIMEOUT_MS = 30_000

export type FontDownloadErrorCode = "download_failed" | "insufficient_storage" | "no_font_host"

export class FontDownloadError extends Error {
  constructor(
    readonly code: FontDownloadErrorCode,
    options?: ErrorOptions,
  ) {
    super(`font download failed with code ${code}`, options)
    this.name = "FontDownloadError"
  }
}

interface FontDownloadOptions {
  /** From 0 to 1. A retry starts at 0 again. */
  onProgress?: (progress: number) => void
  signal?: AbortSignal
  retryDelaysMs?: readonly number[]
  stallTimeoutMs?: number
}

type DownloadContext = InstallContext & Pick<DomainContext, "database" | "downloader" | "events">

async function fetchPackage(
  { downloader }: DownloadContext,
  { url, path, sizeBytes }: { url: string; path: string; sizeBytes: number },
  { onProgress, signal, stallTimeoutMs = STALL_TIMEOUT_MS }: FontDownloadOptions,
): Promise<void> {
  const controller = new AbortController()
  const abortTransfer = (): void => controller.abort()
  let stallTimer = setTimeout(abortTransfer, stallTimeoutMs)

  function reportProgress(receivedBytes: number): void {
    clearTimeout(stallTimer)
    stallTimer = setTimeout(abortTransfer, stallTimeoutMs)
    onProgress?.(Math.min(receivedBytes / sizeBytes, 1))
  }

  signal?.addEventListener("abort", abortTransfer)
  try {
    onProgress?.(0)
    await downloader.downloadFile(url, path, { onProgress: reportProgress, signal: controller.signal })
  } finally {
    clearTimeout(stallTimer)
    signal?.removeEventListener("abort", abortTransfer)
  }
}

async function attemptDownload(
  context: DownloadContext,
  font: Font,
  url: string,
  options: FontDownloadOptions,
): Promise<void> {
  const { id, sizeBytes } = font
  const localPath = getFontDirectory(font)
  await installFont(context, font, (path) => fetchPackage(context, { url, path, sizeBytes }, options))
  try {
    await saveDownloadedFont(context.database, { id, localPath, sizeBytes })
  } catch (error) {
    await context.fileStorage.deletePath(localPath)
    throw error
  }
}

/** Rejects with ProRequiredError, or with FontDownloadError after the last retry. */
export async function downloadFont(
  context: DownloadContext,
  font: Font,
  options: FontDownloadOptions = {},
): Promise<"downloaded" | "cancelled"> {
  const { isPro } = await getEntitlement(context)
  if (!canUseFont(font, isPro)) throw new ProRequiredError("fonts")
  if (font.state === "downloaded") return "downloaded"
  if (font.remoteUrl === null) throw new FontDownloadError("no_font_host")

  const retryDelaysMs = [...(options.retryDelaysMs ?? RETRY_DELAYS_MS)]
  const isCancelled = (): boolean => options.signal?.aborted ?? false
  while (!isCancelled()) {
    try {
      await attemptDownload(context, font, font.remoteUrl, options)
      context.events.emit({ type: "fontsChanged" })
      return "downloaded"
    } catch (cause) {
      if (isCancelled()) break
      if (getStorageErrorCode(cause) === "insufficient_storage") {
        throw new FontDownloadError("insufficient_storage", { cause })
      }
      const delayMs = retryDelaysMs.shift()
      if (delayMs === undefined) throw new FontDownloadError("download_failed", { cause })
      await waitForDelay(delayMs)
    }
  }
  return "cancelled"
}
