import { type Book, findBook, listFingerprints } from "@/db/book-repository"
import { type Archive, openArchive } from "@/epub/archive/archive"
import { createTimeSlicer } from "@/epub/time-slicing"
import type { PickedDocument } from "@/services/document-picker"
import type { DomainContext } from "../domain-context"
import { TEMPORARY_DIRECTORY } from "../storage-paths"
import { withFileReader } from "./stored-archive"

export const REQUIRED_STORAGE_FACTOR = 2

/** True when less than twice the file's size is free. False when the free space is unknown. */
export async function hasLowStorage(
  { fileStorage }: Pick<DomainContext, "fileStorage">,
  document: PickedDocument,
): Promise<boolean> {
  const availableBytes = await fileStorage.getAvailableBytes().catch(() => Number.POSITIVE_INFINITY)
  return availableBytes < REQUIRED_STORAGE_FACTOR * document.sizeBytes
}

/** The entries' names, sizes and checksums identify the content, without hashing the whole archive. */
export function computeFingerprint(
  { computeSha256 }: Pick<DomainContext, "computeSha256">,
  archive: Archive,
): Promise<string> {
  const lines = archive.entries.map(({ path, sizeBytes, record }) => `${path} ${sizeBytes} ${record.crc32}`)
  return computeSha256(new TextEncoder().encode(lines.join("\n")))
}

type DuplicateContext = Pick<DomainContext, "database" | "fileStorage" | "createUuid" | "computeSha256">

async function computeDocumentFingerprint(context: DuplicateContext, document: PickedDocument): Promise<string> {
  const { fileStorage, createUuid } = context
  const temporaryPath = `${TEMPORARY_DIRECTORY}/${createUuid()}.epub`
  try {
    await fileStorage.copyFromUri(document.uri, temporaryPath)
    const archive = await withFileReader(fileStorage, temporaryPath, (reader) =>
      openArchive(reader, createTimeSlicer()),
    )
    return await computeFingerprint(context, archive)
  } finally {
    await fileStorage.deletePath(temporaryPath)
  }
}

/** The book that was imported from the same file, under any name. The file is read only if a book has its size. */
export async function findDuplicateBook(context: DuplicateContext, document: PickedDocument): Promise<Book | null> {
  const candidates = await listFingerprints(context.database, document.sizeBytes)
  if (candidates.length === 0) return null
  // A file that cannot be read is no duplicate; the import that follows reports the cause.
  const fingerprint = await computeDocumentFingerprint(context, document).catch(() => null)
  const duplicate = candidates.find((candidate) => candidate.fingerprint === fingerprint)
  return duplicate ? findBook(context.database, duplicate.bookId) : null
}
