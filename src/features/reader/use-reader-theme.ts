import { useColorScheme } from "react-native"
import { READER_THEMES, type ReaderTheme } from "@/design/reader-themes"
import { getEffectiveTheme } from "@/domain/entitlement/pro-rules"
import { useIsPro } from "@/store/entitlement-queries"
import { usePreferences } from "@/store/preference-store"

export function useReaderTheme(): ReaderTheme {
  const storedTheme = usePreferences((preferences) => preferences.theme)
  const theme = getEffectiveTheme(storedTheme, useIsPro())
  const systemTheme = useColorScheme() === "dark" ? "dark" : "light"
  return READER_THEMES[theme === "auto" ? systemTheme : theme]
}
