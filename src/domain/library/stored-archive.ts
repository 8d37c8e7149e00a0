import { openPublication, type Publication } from "@/epub/package/publication"
import type { YieldIfDue } from "@/epub/time-slicing"
import type { FileReader, FileStorage } from "@/services/file-storage"

export async function withFileReader<Result>(
  fileStorage: FileStorage,
  path: string,
  operation: (reader: FileReader) => Promise<Result>,
): Promise<Result> {
  const reader = await fileStorage.openReader(path)
  try {
    return await operation(reader)
  } finally {
    await reader.close()
  }
}

/** Keeps the EPUB at `path` open during `operation`, which reads its entries on demand. */
export function withPublication<Result>(
  fileStorage: FileStorage,
  path: string,
  yieldIfDue: YieldIfDue,
  operation: (publication: Publication) => Promise<Result>,
): Promise<Result> {
  return withFileReader(fileStorage, path, async (reader) => operation(await openPublication(reader, yieldIfDue)))
}
