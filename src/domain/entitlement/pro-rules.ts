import type { ReadingMode } from "@/epub/content/content-types"
import type { Preferences } from "../preferences"

export const FREE_EXPORT_LIMIT = 3

export const PRO_FEATURES = ["bilingual", "exports", "auto_theme", "fonts"] as const
export type ProFeature = (typeof PRO_FEATURES)[number]

export class ProRequiredError extends Error {
  constructor(readonly feature: ProFeature) {
    super(`feature "${feature}" requires isPro`)
    this.name = "ProRequiredError"
  }
}

/** The stored mode, theme and font are kept when Pro is lost, so they apply again after a restore. */
export function getEffectiveMode(mode: ReadingMode, isPro: boolean): ReadingMode {
  return isPro ? mode : "translation"
}

export function getEffectiveTheme(theme: Preferences["theme"], isPro: boolean): Preferences["theme"] {
  return theme === "auto" && !isPro ? "light" : theme
}

export function canUseFont(font: { proOnly: boolean }, isPro: boolean): boolean {
  return isPro || !font.proOnly
}

interface ExportRequest {
  mode: ReadingMode
  freeExportsUsed: number
}

/** The feature that a free user lacks for this export, or null when the export is allowed. */
export function findMissingExportFeature({ mode, freeExportsUsed }: ExportRequest, isPro: boolean): ProFeature | null {
  if (isPro) return null
  if (mode === "bilingual") return "bilingual"
  return freeExportsUsed < FREE_EXPORT_LIMIT ? null : "exports"
}
