import { listDownloadedFonts } from "@/db/font-repository"
import type { DomainContext } from "../domain-context"
import { canUseFont } from "../entitlement/pro-rules"
import { DEFAULT_FONT_ID } from "../preferences"
import { FONTS_DIRECTORY } from "../storage-paths"
import bundledFonts from "./bundled-fonts.generated.json"
import downloadableFonts from "./font-catalog.json"
import { type FontCatalogEntry, getPackageFileName, getVersionedName } from "./font-package"

/** The device's own font. It has no catalog entry. */
export const SYSTEM_FONT_ID = "system"

export const BUNDLED_FONTS = bundledFonts as readonly FontCatalogEntry[]
export const DOWNLOADABLE_FONTS = downloadableFonts as readonly FontCatalogEntry[]

type FontState = "not_downloaded" | "downloading" | "downloaded" | "failed"

export interface Font extends FontCatalogEntry {
  /** Null for a bundled font, and when the build has no font host. */
  remoteUrl: string | null
  localPath: string | null
  /** True for every downloadable font, false for every bundled one. */
  proOnly: boolean
  state: FontState
}

export function getFontDirectory(entry: FontCatalogEntry): string {
  return `${FONTS_DIRECTORY}/${getVersionedName(entry)}`
}

function getRemoteUrl(entry: FontCatalogEntry, fontBaseUrl: string | null): string | null {
  return fontBaseUrl === null ? null : `${fontBaseUrl}/${getPackageFileName(entry)}`
}

/** Bundled fonts first. The states `downloading` and `failed` end with the process, so only the store has them. */
export async function listFonts(context: Pick<DomainContext, "database" | "fontBaseUrl">): Promise<Font[]> {
  const downloads = await listDownloadedFonts(context.database)
  const bundled = BUNDLED_FONTS.map(
    (entry): Font => ({
      ...entry,
      remoteUrl: null,
      localPath: getFontDirectory(entry),
      proOnly: false,
      state: "downloaded",
    }),
  )
  const downloadable = DOWNLOADABLE_FONTS.map((entry): Font => {
    const download = downloads.find(({ id }) => id === entry.id)
    return {
      ...entry,
      sizeBytes: download?.sizeBytes ?? entry.sizeBytes,
      remoteUrl: getRemoteUrl(entry, context.fontBaseUrl),
      localPath: download?.localPath ?? null,
      proOnly: true,
      state: download ? "downloaded" : "not_downloaded",
    }
  })
  return [...bundled, ...downloadable]
}

export interface FontChoice {
  fontId: string
  isPro: boolean
}

/** The font that the reader shows for the stored `fontId`; null is the system font. */
export function findEffectiveFont(fonts: Font[], { fontId, isPro }: FontChoice): Font | null {
  if (fontId === SYSTEM_FONT_ID) return null
  const font = fonts.find(({ id }) => id === fontId)
  if (!font || !canUseFont(font, isPro)) return fonts.find(({ id }) => id === DEFAULT_FONT_ID) ?? null
  return font.state === "downloaded" ? font : null
}
