import type { Downloader } from "@/services/downloader"
import type { FileStorage } from "@/services/file-storage"

/** Like the phone's downloader, it leaves a partial file when the transfer fails. */
export function createStreamingDownloader(fileStorage: FileStorage): Downloader {
  return {
    async downloadFile(url, path, { onProgress, signal }) {
      const response = await fetch(url, { signal })
      if (!response.ok || !response.body) throw new Error(`${url} responded with status ${response.status}`)
      const writer = await fileStorage.openWriter(path)
      let receivedBytes = 0
      try {
        for await (const chunk of response.body) {
          await writer.writeBytes(chunk)
          receivedBytes += chunk.length
          onProgress(receivedBytes)
        }
      } finally {
        await writer.close()
      }
    },
  }
}
