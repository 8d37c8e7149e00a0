export interface FileReader {
  readonly sizeBytes: number
  readBytes(offset: number, length: number): Promise<Uint8Array>
  close(): Promise<void>
}

export interface FileWriter {
  writeBytes(chunk: Uint8Array): Promise<void>
  close(): Promise<void>
}

/**
 * The app's private files. Paths are relative and use "/", because the iOS container moves on update.
 * Every operation that creates a file creates its parent directories and replaces an existing file.
 */
export interface FileStorage {
  /** The percent-encoded URI of `path`, for an image, the WebView or the share sheet. */
  getUri(path: string): string
  hasFile(path: string): Promise<boolean>
  /** Names of the files and directories directly in `directory`; empty when it does not exist. */
  listDirectory(directory: string): Promise<string[]>
  readBytes(path: string): Promise<Uint8Array>
  writeFile(path: string, content: Uint8Array | string): Promise<void>
  openReader(path: string): Promise<FileReader>
  openWriter(path: string): Promise<FileWriter>
  /** Copies a picked document, a received document or a bundled asset into the storage. */
  copyFromUri(sourceUri: string, path: string): Promise<void>
  /** Moves a file or a directory. */
  movePath(sourcePath: string, destinationPath: string): Promise<void>
  /** Deletes a file or a directory tree; does nothing when `path` does not exist. */
  deletePath(path: string): Promise<void>
  getAvailableBytes(): Promise<number>
}
