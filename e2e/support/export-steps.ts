import { type Download, expect } from "@playwright/test"
import type { PreviewApp } from "./preview-app"

/** Taps Export on the Export screen, and returns the file that the share sheet receives. */
export async function exportAndShare({ page }: PreviewApp): Promise<Download> {
  const download = page.waitForEvent("download")
  await page.getByRole("button", { name: "Export EPUB" }).click()
  return download
}

export async function spendFreeExports(app: PreviewApp, bookId: string, count: number): Promise<void> {
  for (let index = 0; index < count; index++) {
    await app.openRoute(`/book/${bookId}/export`)
    await exportAndShare(app)
    await app.page.getByRole("button", { name: "Done" }).click()
    await expect(app.page.getByText("Your book is ready")).toBeHidden()
  }
}

/** The next export waits at its final move until `window` receives the event "resume-export". */
export function suspendNextExport({ page }: PreviewApp): Promise<void> {
  return page.evaluate(() => {
    const { fileStorage } = window.twinleaf.runtime
    const { movePath } = fileStorage
    fileStorage.movePath = async (sourcePath, destinationPath) => {
      fileStorage.movePath = movePath
      await new Promise((resolve) => window.addEventListener("resume-export", resolve))
      await fileStorage.movePath(sourcePath, destinationPath)
    }
  })
}

export function fillDiskForNextExport({ page }: PreviewApp): Promise<void> {
  return page.evaluate(() => {
    const { fileStorage } = window.twinleaf.runtime
    const { openWriter } = fileStorage
    fileStorage.openWriter = () => {
      fileStorage.openWriter = openWriter
      return Promise.reject(new Error("ENOSPC: no space left on device"))
    }
  })
}
