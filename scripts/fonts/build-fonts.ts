/** Writes the directory to host, the bundled packages, the catalogs and the name outlines. See docs/fonts.md. */
import fs from "node:fs/promises"
import { join } from "node:path"
import { type FontCatalogEntry, getPackageFileName } from "@/domain/fonts/font-package"
import type { FontOutlines } from "@/features/fonts/text-outline"
import { buildFontPackage } from "./build-font-package"
import { createFontOutlines } from "./create-font-outlines"
import { BUNDLED_FONT_SOURCES, DOWNLOADABLE_FONT_SOURCES, type FontSource } from "./font-sources"
import { fetchSourceFiles } from "./source-package"

const HOST_DIRECTORY = "dist/fonts"

interface BuiltFont {
  entry: FontCatalogEntry
  outlines: FontOutlines
}

async function writePackages(
  sources: FontSource[],
  getOutputPath: (entry: FontCatalogEntry) => string,
): Promise<BuiltFont[]> {
  const fonts: BuiltFont[] = []
  for (const source of sources) {
    const fontPackage = await buildFontPackage(source, await fetchSourceFiles(source))
    const outputPath = getOutputPath(fontPackage.entry)
    await fs.writeFile(outputPath, fontPackage.bytes)
    console.log(`${outputPath} ${fontPackage.entry.sizeBytes} bytes`)
    fonts.push({ entry: fontPackage.entry, outlines: createFontOutlines(fontPackage) })
  }
  return fonts
}

/** One entry per line keeps a diff readable. */
function writeCatalog(path: string, fonts: BuiltFont[]): Promise<void> {
  return fs.writeFile(path, `[\n${fonts.map(({ entry }) => JSON.stringify(entry)).join(",\n")}\n]\n`)
}

function writeOutlines(path: string, fonts: BuiltFont[]): Promise<void> {
  const lines = fonts.map(({ entry, outlines }) => `"${entry.id}":${JSON.stringify(outlines)}`)
  return fs.writeFile(path, `{\n${lines.join(",\n")}\n}\n`)
}

async function buildFonts(): Promise<void> {
  await fs.mkdir(HOST_DIRECTORY, { recursive: true })
  const bundledFonts = await writePackages(BUNDLED_FONT_SOURCES, (entry) => `assets/fonts/${entry.id}.zip`)
  const hostedFonts = await writePackages(DOWNLOADABLE_FONT_SOURCES, (entry) =>
    join(HOST_DIRECTORY, getPackageFileName(entry)),
  )
  await writeCatalog("src/domain/fonts/bundled-fonts.generated.json", bundledFonts)
  await writeCatalog("src/domain/fonts/font-catalog.json", hostedFonts)
  await writeOutlines("src/features/fonts/font-outlines.generated.json", [...bundledFonts, ...hostedFonts])
}

void buildFonts()
