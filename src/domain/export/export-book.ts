import { type Book, findBook } from "@/db/book-repository"
import { readEntitlement } from "@/db/entitlement-repository"
import {
  type ExportRecord,
  incrementFreeExportsUsed,
  insertExportRecord,
  readFreeExportsUsed,
} from "@/db/export-repository"
import type { ReadingMode } from "@/epub/content/content-types"
import { createTimeSlicer } from "@/epub/time-slicing"
import type { SqlConnection } from "@/services/database"
import type { DomainContext } from "../domain-context"
import { findMissingExportFeature, ProRequiredError } from "../entitlement/pro-rules"
import { getStorageErrorCode } from "../storage-errors"
import { TEMPORARY_DIRECTORY } from "../storage-paths"
import { ExportError } from "./export-error"
import { changeExportFiles, getExportPath } from "./export-files"
import { isExportable } from "./export-records"
import { getExportFileName } from "./export-title"
import { writeBookFile } from "./write-book-file"

interface ExportOptions {
  bookId: string
  mode: ReadingMode
  /** From 0 to 1. */
  onProgress?: (progress: number) => void
  signal?: AbortSignal
}

type ExportContext = Pick<
  DomainContext,
  "database" | "fileStorage" | "events" | "diagnostics" | "createUuid" | "computeSha256"
>

/** Rejects with ProRequiredError when the export is not allowed. */
async function authorizeExport(connection: SqlConnection, mode: ReadingMode): Promise<{ isPro: boolean }> {
  const { isPro } = await readEntitlement(connection)
  const feature = findMissingExportFeature({ mode, freeExportsUsed: await readFreeExportsUsed(connection) }, isPro)
  if (feature) throw new ProRequiredError(feature)
  return { isPro }
}

async function findTranslatedBook(connection: SqlConnection, bookId: string): Promise<Book> {
  const book = await findBook(connection, bookId)
  if (book && isExportable(book)) return book
  throw new ExportError("not_translated", `book ${bookId} has no translated segment`)
}

function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new ExportError("cancelled", "signal is aborted")
}

async function createExport(context: ExportContext, options: ExportOptions): Promise<ExportRecord> {
  const { database, fileStorage } = context
  const { bookId, mode, onProgress = () => undefined, signal } = options
  await authorizeExport(database, mode)
  const book = await findTranslatedBook(database, bookId)
  const id = context.createUuid()
  const createdAt = new Date().toISOString()
  const temporaryPath = `${TEMPORARY_DIRECTORY}/${id}.epub`
  const yieldTimeSlice = createTimeSlicer()

  async function yieldIfDue(): Promise<void> {
    await yieldTimeSlice()
    throwIfCancelled(signal)
  }

  try {
    const sizeBytes = await writeBookFile(context, temporaryPath, { book, mode, createdAt, onProgress, yieldIfDue })
    const filePath = getExportPath(bookId, id, getExportFileName(book, mode))
    const record = { id, bookId, mode, targetLang: book.targetLang, filePath, sizeBytes, createdAt }
    await changeExportFiles(context, bookId, async () => {
      await fileStorage.movePath(temporaryPath, filePath)
      await database.runTransaction(async (transaction) => {
        // A refund or another export can have changed the answer while the file was written.
        const { isPro } = await authorizeExport(transaction, mode)
        await insertExportRecord(transaction, record)
        if (!isPro) await incrementFreeExportsUsed(transaction)
        throwIfCancelled(signal)
      })
    })
    context.events.emit({ type: "exportsChanged", bookId })
    context.diagnostics.recordEvent({ name: "book_exported", mode })
    return record
  } catch (error) {
    // Startup deletes the temporary directory if this fails too.
    await fileStorage.deletePath(temporaryPath).catch(() => undefined)
    throw error
  }
}

function convertError(error: unknown): never {
  if (error instanceof ExportError || error instanceof ProRequiredError) throw error
  throw new ExportError(getStorageErrorCode(error), "createExport failed", { cause: error })
}

const activeExports = new WeakMap<object, ExportOptions & { result: Promise<ExportRecord> }>()

/**
 * Writes the book as an EPUB file, and spends a free export once the file exists. A repeated call while that export
 * runs, as from a double tap, shares its result. Rejects with ProRequiredError or ExportError.
 */
export function exportBook(context: ExportContext, options: ExportOptions): Promise<ExportRecord> {
  const active = activeExports.get(context.database)
  if (active?.bookId === options.bookId && active.mode === options.mode && !active.signal?.aborted) return active.result

  const result = createExport(context, options)
    .catch(convertError)
    .finally(() => {
      if (activeExports.get(context.database)?.result === result) activeExports.delete(context.database)
    })
  activeExports.set(context.database, { ...options, result })
  return result
}
