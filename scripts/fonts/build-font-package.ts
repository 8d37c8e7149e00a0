import { createHash } from "node:crypto"
import { convert } from "fontverter"
import JSZip from "jszip"
import subsetFont from "subset-font"
import { z } from "zod"
import { FONT_FACES, type FontCatalogEntry, type FontFace, LICENSE_FILE_NAME } from "@/domain/fonts/font-package"
import { FONT_SCRIPTS } from "@/domain/fonts/font-scripts"
import { getCjkRepertoire } from "./cjk-repertoire"
import type { FontSource } from "./font-sources"
import type { SourceFiles } from "./source-package"

export interface FontPackage {
  entry: FontCatalogEntry
  bytes: Buffer
  regularFace: Buffer
}

const ZIP_ENTRY_DATE = new Date(Date.UTC(2000, 0, 1))

const metadataSchema = z.object({
  family: z.string(),
  category: z.enum(["serif", "sans-serif", "monospace"]).catch("sans-serif"),
  subsets: z.array(z.string()),
})

const manifestSchema = z.object({ license: z.enum(["MIT AND OFL-1.1", "MIT AND Apache-2.0"]) })

function readSourceFile(files: SourceFiles, fileName: string): string {
  const content = files.get(fileName)
  if (!content) throw new Error(`source package has no ${fileName}`)
  return content.toString()
}

function findSourceFace(files: SourceFiles, face: Pick<FontFace, "weight" | "style">): Buffer | undefined {
  const suffix = `_${face.weight === 700 ? "700Bold" : "400Regular"}${face.style === "italic" ? "_Italic" : ""}.ttf`
  return [...files].find(([fileName]) => fileName.endsWith(suffix))?.[1]
}

/**
 * The same `files` give the same bytes on every machine: the subsetter is WebAssembly and the compressor is
 * JavaScript, unlike Node's zlib. The zip itself is uncompressed, so that the app never inflates.
 */
export async function buildFontPackage(source: FontSource, files: SourceFiles): Promise<FontPackage> {
  const metadata = metadataSchema.parse(JSON.parse(readSourceFile(files, "metadata.json")))
  const manifest = manifestSchema.parse(JSON.parse(readSourceFile(files, "package.json")))
  const regularFace = findSourceFace(files, { weight: 400, style: "normal" })
  if (!regularFace) throw new Error(`font ${source.id} has no regular face`)
  if (!metadata.subsets.includes(source.primaryScript)) {
    throw new Error(`font ${source.id} does not cover primaryScript ${source.primaryScript}`)
  }

  const repertoire = getCjkRepertoire(source.primaryScript)
  const zip = new JSZip()
  zip.file(LICENSE_FILE_NAME, readSourceFile(files, "LICENSE_FONT"), { date: ZIP_ENTRY_DATE })
  for (const face of FONT_FACES) {
    const sourceFace = findSourceFace(files, face)
    if (!sourceFace) continue
    const subset = repertoire ? await subsetFont(sourceFace, repertoire) : sourceFace
    zip.file(face.fileName, await convert(subset, "woff"), { date: ZIP_ENTRY_DATE })
  }
  const bytes = await zip.generateAsync({ type: "nodebuffer", compression: "STORE" })

  const coveredScripts = FONT_SCRIPTS.filter((script) => metadata.subsets.includes(script))
  const entry: FontCatalogEntry = {
    id: source.id,
    family: metadata.family,
    category: metadata.category,
    scripts: [...new Set([source.primaryScript, ...coveredScripts])],
    // The MIT part covers the npm package's JavaScript, which is not redistributed.
    license: manifest.license.replace("MIT AND ", ""),
    sizeBytes: bytes.length,
    sha256: createHash("sha256").update(bytes).digest("hex"),
  }
  return { entry, bytes, regularFace }
}
