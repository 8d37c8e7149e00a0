import { assertWithinLimit } from "@/epub/archive/limits"
import { openPublication, type Publication } from "@/epub/package/publication"
import type { YieldIfDue } from "@/epub/time-slicing"
import type { FileStorage } from "@/services/file-storage"

const READ_CHUNK_SIZE = 1024 * 1024

/** Reads in chunks: a single read would block the UI, and hold the file twice while it crosses from native code. */
export async function readArchiveFile(
  fileStorage: FileStorage,
  path: string,
  yieldIfDue: YieldIfDue,
): Promise<Uint8Array> {
  const reader = await fileStorage.openReader(path)
  try {
    assertWithinLimit("archive_size", reader.sizeBytes)
    const bytes = new Uint8Array(reader.sizeBytes)
    for (let offset = 0; offset < bytes.length; offset += READ_CHUNK_SIZE) {
      bytes.set(await reader.readBytes(offset, Math.min(READ_CHUNK_SIZE, bytes.length - offset)), offset)
      await yieldIfDue()
    }
    return bytes
  } finally {
    await reader.close()
  }
}

export async function loadPublication(
  fileStorage: FileStorage,
  path: string,
  yieldIfDue: YieldIfDue,
): Promise<Publication> {
  return openPublication(await readArchiveFile(fileStorage, path, yieldIfDue), yieldIfDue)
}
