import { createContext, use } from "react"
import { usePalette } from "@/design/palette-context"
import { READER_THEMES, type ReaderTheme } from "@/design/reader-themes"
import { getEffectiveTheme } from "@/domain/entitlement/pro-rules"
import { useIsPro } from "@/store/entitlement-queries"
import { usePreferences } from "@/store/preference-store"

export const ReaderThemeContext = createContext(READER_THEMES.light)

/** Call it above the reader's own palette, where the palette still follows the system appearance. */
export function useSelectedTheme(): ReaderTheme {
  const storedTheme = usePreferences((preferences) => preferences.theme)
  const theme = getEffectiveTheme(storedTheme, useIsPro())
  const systemTheme = usePalette().isDark ? "dark" : "light"
  return READER_THEMES[theme === "auto" ? systemTheme : theme]
}

export function useReaderTheme(): ReaderTheme {
  return use(ReaderThemeContext)
}
