import { listExportRecords } from "@/db/export-repository"
import { createSerialQueue, type SerialQueue } from "@/services/serial-queue"
import type { DomainContext } from "../domain-context"
import { getArchiveDirectory } from "../storage-paths"

/** One empty file per book whose export files may differ from its records, so that startup checks only those. */
const MARKER_DIRECTORY = "pending-exports"

type ExportFileContext = Pick<DomainContext, "database" | "fileStorage">

function getExportsDirectory(bookId: string): string {
  return `${getArchiveDirectory(bookId)}/exports`
}

/** Each export has its own directory, because the receiving app shows `fileName`, which can repeat. */
export function getExportPath(bookId: string, recordId: string, fileName: string): string {
  return `${getExportsDirectory(bookId)}/${recordId}/${fileName}`
}

async function removeUnrecordedFiles({ database, fileStorage }: ExportFileContext, bookId: string): Promise<void> {
  const directory = getExportsDirectory(bookId)
  const recordIds = new Set((await listExportRecords(database, bookId)).map((record) => record.id))
  for (const name of await fileStorage.listDirectory(directory)) {
    if (!recordIds.has(name)) await fileStorage.deletePath(`${directory}/${name}`)
  }
  await fileStorage.deletePath(`${MARKER_DIRECTORY}/${bookId}`)
}

const changeQueues = new WeakMap<object, SerialQueue>()

/**
 * Runs `change`, and then deletes the book's export files that have no record, also after a failure or a restart.
 * Changes run one at a time, because a file has no record between its move and its commit.
 */
export function changeExportFiles(
  context: ExportFileContext,
  bookId: string,
  change: () => Promise<void>,
): Promise<void> {
  async function runChange(): Promise<void> {
    try {
      await context.fileStorage.writeFile(`${MARKER_DIRECTORY}/${bookId}`, "")
      await change()
    } finally {
      // After a failure the marker remains, so the next startup repeats the removal.
      await removeUnrecordedFiles(context, bookId).catch(() => undefined)
    }
  }

  const enqueueChange = changeQueues.get(context.database) ?? createSerialQueue()
  changeQueues.set(context.database, enqueueChange)
  return enqueueChange(runChange)
}

export async function removeInterruptedExports(context: ExportFileContext): Promise<void> {
  for (const bookId of await context.fileStorage.listDirectory(MARKER_DIRECTORY)) {
    await removeUnrecordedFiles(context, bookId)
  }
}
