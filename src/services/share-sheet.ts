export interface ShareSheet {
  /** The receiving app sees the last component of `uri` as the file name. */
  shareFile(uri: string, mimeType: "application/epub+zip" | "text/csv"): Promise<void>
}
