import {
  type Book,
  deleteBookRow,
  findBook,
  type ImportResult,
  insertImportingBook,
  markBookReady,
  updateBookMetadata,
} from "@/db/book-repository"
import { assertWithinLimit } from "@/epub/archive/limits"
import { findCoverEntry } from "@/epub/package/cover"
import { openPublication } from "@/epub/package/publication"
import { createTimeSlicer } from "@/epub/time-slicing"
import type { PickedDocument } from "@/services/document-picker"
import type { FileReader } from "@/services/file-storage"
import type { DomainContext } from "../domain-context"
import { getArchiveDirectory, getResourceDirectory } from "../storage-paths"
import { deleteOrphanPaths, listBookDirectories } from "./delete-book"
import { detectSourceLanguage } from "./detect-language"
import { computeFingerprint } from "./import-checks"
import { importContent } from "./import-content"
import { ImportError } from "./import-error"
import { ResourceExtractor } from "./resource-extractor"
import { withFileReader } from "./stored-archive"

type ImportContext = Pick<
  DomainContext,
  "database" | "fileStorage" | "events" | "translationEngine" | "diagnostics" | "createUuid" | "computeSha256"
>

/** Fills the row of an importing book and its content from its stored archive. */
async function importArchive(
  context: ImportContext,
  { id: bookId, title: fallbackTitle }: Pick<Book, "id" | "title">,
  reader: FileReader,
): Promise<ImportResult> {
  const { database, fileStorage, events, translationEngine } = context
  const yieldIfDue = createTimeSlicer()
  const publication = await openPublication(reader, yieldIfDue)
  const { metadata } = publication.packageDocument
  const bookTitle = metadata.title ?? fallbackTitle
  const resourceExtractor = new ResourceExtractor(publication, fileStorage, getResourceDirectory(bookId), yieldIfDue)

  const coverEntry = await findCoverEntry(publication, yieldIfDue)
  await updateBookMetadata(database, bookId, {
    ...metadata,
    title: bookTitle,
    coverPath: coverEntry && (await resourceExtractor.extractResource(coverEntry.path)),
    sizeBytes: reader.sizeBytes,
    fingerprint: await computeFingerprint(context, publication.archive),
  })
  events.emit({ type: "libraryChanged" })

  const { unreadableHrefs, languageSample } = await importContent({
    database,
    bookId,
    bookTitle,
    publication,
    resourceExtractor,
    yieldIfDue,
  })
  const language = await detectSourceLanguage(translationEngine, languageSample, metadata.language)
  return { ...language, unreadableHrefs }
}

async function discardImport(context: ImportContext, bookId: string): Promise<void> {
  // The files go first, because on a full disk the database needs their space to record the deletion.
  await deleteOrphanPaths(context, listBookDirectories(bookId))
  // If this fails too, the row still has status "importing", and the next startup removes it.
  await deleteBookRow(context.database, bookId).catch(() => undefined)
}

/**
 * The book is in the library at once, with status "importing". Rejects with ImportError, and then leaves no row and
 * no file. The caller releases `document`.
 */
export async function importBook(
  context: ImportContext,
  document: PickedDocument,
  { targetLang }: { targetLang: string },
): Promise<Book> {
  const { database, fileStorage, events, diagnostics } = context
  const id = context.createUuid()
  const title = document.name.replace(/(?:\.kepub)?\.epub$/i, "") || document.name
  const originalPath = `${getArchiveDirectory(id)}/original.epub`
  try {
    assertWithinLimit("archive_size", document.sizeBytes)
    await insertImportingBook(database, { id, title, originalPath, sizeBytes: document.sizeBytes, targetLang })
    events.emit({ type: "libraryChanged" })
    await fileStorage.copyFromUri(document.uri, originalPath)
    const result = await withFileReader(fileStorage, originalPath, (reader) =>
      importArchive(context, { id, title }, reader),
    )
    // The commit is the last operation that can fail, so a ready book is never discarded.
    const book = await database.runTransaction(async (transaction) => {
      await markBookReady(transaction, id, result)
      return findBook(transaction, id)
    })
    if (!book) throw new Error(`book ${id} was deleted during its import`)
    diagnostics.recordEvent({ name: "book_imported" })
    return book
  } catch (error) {
    await discardImport(context, id)
    diagnostics.recordEvent({ name: "import_failed" })
    throw new ImportError(error)
  } finally {
    events.emit({ type: "libraryChanged" })
  }
}
