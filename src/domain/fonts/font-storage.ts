import { deleteDownloadedFont, findDownloadedFont, listDownloadedFonts } from "@/db/font-repository"
import type { DomainContext } from "../domain-context"
import { FONTS_DIRECTORY } from "../storage-paths"
import { BUNDLED_FONTS, DOWNLOADABLE_FONTS, getFontDirectory } from "./font-catalog"

type StorageContext = Pick<DomainContext, "database" | "fileStorage">

/** Needs no Pro, so that storage can be freed after a refund. Does nothing for a font that is not downloaded. */
export async function deleteFont(
  { database, fileStorage, events }: StorageContext & Pick<DomainContext, "events">,
  fontId: string,
): Promise<void> {
  const download = await findDownloadedFont(database, fontId)
  if (!download) return
  await deleteDownloadedFont(database, fontId)
  events.emit({ type: "fontsChanged" })
  // If this fails, the next startup deletes the directory, since it has no row.
  await fileStorage.deletePath(download.localPath).catch(() => undefined)
}

/**
 * Run at startup. Removes directories without a row, rows without a directory, and the fonts of earlier releases
 * that this one no longer has.
 */
export async function removeOrphanedFonts({ database, fileStorage }: StorageContext): Promise<void> {
  const directories = (await fileStorage.listDirectory(FONTS_DIRECTORY)).map((name) => `${FONTS_DIRECTORY}/${name}`)
  const referencedDirectories = new Set(BUNDLED_FONTS.map(getFontDirectory))
  for (const { id, localPath } of await listDownloadedFonts(database)) {
    const isUsable = directories.includes(localPath) && DOWNLOADABLE_FONTS.some((entry) => entry.id === id)
    if (isUsable) referencedDirectories.add(localPath)
    else await deleteDownloadedFont(database, id)
  }
  for (const directory of directories) {
    if (!referencedDirectories.has(directory)) await fileStorage.deletePath(directory)
  }
}
