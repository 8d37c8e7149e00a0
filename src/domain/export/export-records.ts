import type { Book } from "@/db/book-repository"
import { deleteExportRecord, type ExportRecord, readFreeExportsUsed } from "@/db/export-repository"
import type { DomainContext } from "../domain-context"
import { FREE_EXPORT_LIMIT } from "../entitlement/pro-rules"
import { ExportError } from "./export-error"
import { changeExportFiles } from "./export-files"

/** A partly translated book can be exported: its other segments stay in the source language. */
export function isExportable(book: Book): boolean {
  return book.translatedCount > 0
}

export async function getFreeExportsLeft({ database }: Pick<DomainContext, "database">): Promise<number> {
  return FREE_EXPORT_LIMIT - (await readFreeExportsUsed(database))
}

/** Never counts as an export, and needs no Pro. */
export async function shareExport(
  { fileStorage, shareSheet }: Pick<DomainContext, "fileStorage" | "shareSheet">,
  record: ExportRecord,
): Promise<void> {
  if (!(await fileStorage.hasFile(record.filePath))) {
    throw new ExportError("file_missing", `export ${record.id} has no file`)
  }
  await shareSheet.shareFile(fileStorage.getUri(record.filePath), "application/epub+zip")
}

export async function deleteExport(
  context: Pick<DomainContext, "database" | "fileStorage" | "events">,
  record: ExportRecord,
): Promise<void> {
  await changeExportFiles(context, record.bookId, () => deleteExportRecord(context.database, record.id))
  context.events.emit({ type: "exportsChanged", bookId: record.bookId })
}
