/** Builds the family whose id is the first argument into FONT_CACHE_DIRECTORY. */
import fs from "node:fs/promises"
import { join } from "node:path"
import { getPackageFileName } from "@/domain/fonts/font-package"
import { buildFontPackage } from "../../scripts/fonts/build-font-package"
import { DOWNLOADABLE_FONT_SOURCES } from "../../scripts/fonts/font-sources"
import { fetchSourceFiles } from "../../scripts/fonts/source-package"
import { FONT_CACHE_DIRECTORY } from "./font-cache"

async function cacheFontPackage(fontId: string | undefined): Promise<void> {
  const source = DOWNLOADABLE_FONT_SOURCES.find(({ id }) => id === fontId)
  if (!source) throw new Error(`fontId ${fontId} is not in DOWNLOADABLE_FONT_SOURCES`)
  const { entry, bytes } = await buildFontPackage(source, await fetchSourceFiles(source))
  const packagePath = join(FONT_CACHE_DIRECTORY, getPackageFileName(entry))
  const partialPath = `${packagePath}.${process.pid}.partial`
  await fs.mkdir(FONT_CACHE_DIRECTORY, { recursive: true })
  await fs.writeFile(partialPath, bytes)
  await fs.rename(partialPath, packagePath)
}

void cacheFontPackage(process.argv[2])
