import JSZip from "jszip"
import type { DomainContext } from "../domain-context"
import { TEMPORARY_DIRECTORY } from "../storage-paths"
import { getFontDirectory } from "./font-catalog"
import { FONT_FACES, type FontCatalogEntry, LICENSE_FILE_NAME } from "./font-package"

export type InstallContext = Pick<DomainContext, "fileStorage" | "createUuid" | "computeSha256">

const PACKAGE_FILE_NAMES = [LICENSE_FILE_NAME, ...FONT_FACES.map((face) => face.fileName)]

/**
 * Calls `fetchPackage` with a temporary path, verifies that file, and unpacks it. The font's directory appears in
 * one move, so it is either complete or absent.
 */
export async function installFont(
  { fileStorage, createUuid, computeSha256 }: InstallContext,
  entry: FontCatalogEntry,
  fetchPackage: (packagePath: string) => Promise<void>,
): Promise<void> {
  const stagingDirectory = `${TEMPORARY_DIRECTORY}/font-${createUuid()}`
  const packagePath = `${stagingDirectory}/package.zip`
  const unpackedDirectory = `${stagingDirectory}/unpacked`
  try {
    await fetchPackage(packagePath)
    const bytes = await fileStorage.readBytes(packagePath)
    const sha256 = await computeSha256(bytes)
    if (sha256 !== entry.sha256) throw new Error(`font ${entry.id} has sha256 ${sha256}, expected ${entry.sha256}`)

    const zip = await JSZip.loadAsync(bytes)
    for (const fileName of PACKAGE_FILE_NAMES) {
      const file = zip.file(fileName)
      if (file) await fileStorage.writeFile(`${unpackedDirectory}/${fileName}`, await file.async("uint8array"))
    }
    await fileStorage.movePath(unpackedDirectory, getFontDirectory(entry))
  } finally {
    // If this fails, the next startup deletes the directory.
    await fileStorage.deletePath(stagingDirectory).catch(() => undefined)
  }
}
