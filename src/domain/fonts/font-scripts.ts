/** The writing systems by which fonts are grouped, in display order. The names are Google Fonts' subset names. */
export const FONT_SCRIPTS = [
  "latin",
  "cyrillic",
  "greek",
  "vietnamese",
  "arabic",
  "hebrew",
  "devanagari",
  "bengali",
  "tamil",
  "thai",
  "japanese",
  "korean",
  "chinese-simplified",
  "chinese-traditional",
] as const

export type FontScript = (typeof FONT_SCRIPTS)[number]

const SCRIPTS_BY_ISO_CODE: Record<string, FontScript> = {
  Latn: "latin",
  Cyrl: "cyrillic",
  Grek: "greek",
  Arab: "arabic",
  Hebr: "hebrew",
  Deva: "devanagari",
  Beng: "bengali",
  Taml: "tamil",
  Thai: "thai",
  Jpan: "japanese",
  Kore: "korean",
  Hans: "chinese-simplified",
  Hant: "chinese-traditional",
}

function parseLocale(languageTag: string): Intl.Locale | null {
  try {
    return new Intl.Locale(languageTag).maximize()
  } catch {
    return null
  }
}

/** Null when `languageTag` is malformed or no font covers its script. */
export function getFontScript(languageTag: string): FontScript | null {
  const locale = parseLocale(languageTag)
  // Many Latin fonts lack the stacked diacritics of Vietnamese.
  if (locale?.language === "vi") return "vietnamese"
  return SCRIPTS_BY_ISO_CODE[locale?.script ?? ""] ?? null
}
