export interface DownloadOptions {
  onProgress: (receivedBytes: number) => void
  signal?: AbortSignal
}

export interface Downloader {
  /** Downloads `url` to a FileStorage `path`. Rejects on a network error or a status other than 2xx. */
  downloadFile(url: string, path: string, options: DownloadOptions): Promise<void>
}
