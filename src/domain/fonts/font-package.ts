import type { FontScript } from "./font-scripts"

type FontCategory = "serif" | "sans-serif" | "monospace"

/** One row of font-catalog.json or bundled-fonts.generated.json, which `npm run fonts:build` writes. */
export interface FontCatalogEntry {
  id: string
  family: string
  category: FontCategory
  /** The first is the script that the family was designed for. */
  scripts: FontScript[]
  /** SPDX identifier. */
  license: string
  /** Of the package: an uncompressed zip of the WOFF faces and the licence text. */
  sizeBytes: number
  sha256: string
}

export interface FontFace {
  fileName: string
  weight: 400 | 700
  style: "normal" | "italic"
}

/** A package holds the regular face and whichever of the others the family has. */
export const FONT_FACES: readonly FontFace[] = [
  { fileName: "regular.woff", weight: 400, style: "normal" },
  { fileName: "italic.woff", weight: 400, style: "italic" },
  { fileName: "bold.woff", weight: 700, style: "normal" },
  { fileName: "bold-italic.woff", weight: 700, style: "italic" },
]

export const LICENSE_FILE_NAME = "LICENSE.txt"

/** Contains the checksum, so that a host can serve every app release and cache the files forever. */
export function getVersionedName(entry: Pick<FontCatalogEntry, "id" | "sha256">): string {
  return `${entry.id}-${entry.sha256.slice(0, 8)}`
}

export function getPackageFileName(entry: Pick<FontCatalogEntry, "id" | "sha256">): string {
  return `${getVersionedName(entry)}.zip`
}
