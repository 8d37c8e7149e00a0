import type { Font } from "./font-catalog"
import { FONT_SCRIPTS, type FontScript, getFontScript } from "./font-scripts"

interface FontSection {
  script: FontScript
  fonts: Font[]
}

/** Most fonts for other scripts include these alphabets, but nobody would choose them for that. */
const EUROPEAN_SCRIPTS: readonly FontScript[] = ["latin", "cyrillic", "greek", "vietnamese"]

function isSuitedTo(font: Font, script: FontScript): boolean {
  const [primaryScript] = font.scripts
  if (primaryScript === script) return true
  return font.scripts.includes(script) && (primaryScript === "latin" || !EUROPEAN_SCRIPTS.includes(script))
}

/**
 * Groups `fonts` by script, with the scripts of `languageTags` first. Each font appears once, and keeps its order
 * within its section.
 */
export function groupFontsByScript(fonts: Font[], languageTags: readonly string[]): FontSection[] {
  const bookScripts = languageTags.map(getFontScript).filter((script) => script !== null)
  const getSectionScript = (font: Font): FontScript | undefined =>
    bookScripts.find((script) => isSuitedTo(font, script)) ?? font.scripts[0]
  return [...new Set([...bookScripts, ...FONT_SCRIPTS])]
    .map((script) => ({ script, fonts: fonts.filter((font) => getSectionScript(font) === script) }))
    .filter((section) => section.fonts.length > 0)
}
