import type { ShareSheet } from "@/services/share-sheet"

/** Downloads the file in place of the system's share sheet. */
export const browserShareSheet: ShareSheet = {
  async shareFile(uri, mimeType) {
    // A download request bypasses the service worker that serves `uri`.
    const content = await (await fetch(uri)).blob()
    const link = document.createElement("a")
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }))
    link.download = decodeURIComponent(uri.split("/").pop() ?? "")
    link.click()
  },
}
