import { unzipSync } from "fflate"
import type { DomainContext } from "../domain-context"
import { TEMPORARY_DIRECTORY } from "../storage-paths"
import { getFontDirectory } from "./font-catalog"
import type { FontCatalogEntry } from "./font-package"

export type InstallContext = Pick<DomainContext, "fileStorage" | "createUuid" | "computeSha256">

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

    // The entries are uncompressed, so this only copies. JSZip would visit every byte and block the UI.
    for (const [fileName, content] of Object.entries(unzipSync(bytes))) {
      await fileStorage.writeFile(`${unpackedDirectory}/${fileName}`, content)
    }
    await fileStorage.movePath(unpackedDirectory, getFontDirectory(entry))
  } finally {
    // If this fails, the next startup deletes the directory.
    await fileStorage.deletePath(stagingDirectory).catch(() => undefined)
  }
}
