import { File } from "expo-file-system"
import type { Downloader } from "../downloader"
import { prepareDestination } from "./device-file-storage"

export const deviceDownloader: Downloader = {
  async downloadFile(url, path, { onProgress, signal }) {
    await File.downloadFileAsync(url, new File(prepareDestination(path)), {
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      signal,
    })
  },
}
