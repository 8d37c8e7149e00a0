import { deleteBookRow, deleteImportingBookRows, listBookIds } from "@/db/book-repository"
import type { DomainContext } from "../domain-context"
import {
  BOOK_ARCHIVES_DIRECTORY,
  BOOK_RESOURCES_DIRECTORY,
  getArchiveDirectory,
  getResourceDirectory,
  TEMPORARY_DIRECTORY,
} from "../storage-paths"

/** No row refers to `paths` any more, so a failure is left for the next startup to clean up. */
export async function deleteOrphanPaths(
  { fileStorage }: Pick<DomainContext, "fileStorage">,
  paths: string[],
): Promise<void> {
  for (const path of paths) await fileStorage.deletePath(path).catch(() => undefined)
}

export function listBookDirectories(bookId: string): string[] {
  return [getArchiveDirectory(bookId), getResourceDirectory(bookId)]
}

/** The rows go first, so that an interruption never leaves a book without its files. */
export async function deleteBook(
  context: Pick<DomainContext, "database" | "fileStorage" | "events">,
  bookId: string,
): Promise<void> {
  await deleteBookRow(context.database, bookId)
  context.events.emit({ type: "libraryChanged" })
  await deleteOrphanPaths(context, listBookDirectories(bookId))
}

/** Removes what an interrupted import, export or deletion left. Runs at startup, before any import begins. */
export async function removeInterruptedImports(
  context: Pick<DomainContext, "database" | "fileStorage">,
): Promise<void> {
  await deleteImportingBookRows(context.database)
  const bookIds = new Set(await listBookIds(context.database))
  for (const directory of [BOOK_ARCHIVES_DIRECTORY, BOOK_RESOURCES_DIRECTORY]) {
    const orphanNames = (await context.fileStorage.listDirectory(directory)).filter((name) => !bookIds.has(name))
    await deleteOrphanPaths(
      context,
      orphanNames.map((name) => `${directory}/${name}`),
    )
  }
  await deleteOrphanPaths(context, [TEMPORARY_DIRECTORY])
}
