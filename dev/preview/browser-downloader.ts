import type { Downloader } from "@/services/downloader"
import type { FileStorage } from "@/services/file-storage"

export function createBrowserDownloader(fileStorage: FileStorage): Downloader {
  return {
    async downloadFile(url, path, { onProgress, signal }) {
      const response = await fetch(url, { signal })
      if (!response.ok || !response.body) throw new Error(`${url} responded with status ${response.status}`)
      const reader = response.body.getReader()
      const writer = await fileStorage.openWriter(path)
      let receivedBytes = 0
      for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
        await writer.writeBytes(chunk.value)
        receivedBytes += chunk.value.length
        onProgress(receivedBytes)
      }
      await writer.close()
    },
  }
}
