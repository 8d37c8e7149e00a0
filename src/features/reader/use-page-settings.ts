import { useEffect } from "react"
import { useTranslation } from "react-i18next"
import { useReducedMotion } from "react-native-reanimated"
import { getTextDirection } from "@/epub/language"
import { useReaderFont } from "@/features/fonts/use-reader-font"
import { usePreferences } from "@/store/preference-store"
import { useReaderBook, useReaderSession } from "./reader-context"
import { useReaderLayout } from "./use-reader-layout"
import { useReaderTheme } from "./use-reader-theme"

/** Sends the preferences and the window's insets to the page whenever one of them changes. */
export function usePageSettings(): void {
  const { t } = useTranslation()
  const session = useReaderSession()
  const direction = getTextDirection(useReaderBook().targetLang)
  const theme = useReaderTheme()
  const font = useReaderFont()
  const fontSize = usePreferences((preferences) => preferences.fontSize)
  const lineSpacing = usePreferences((preferences) => preferences.lineSpacing)
  const margin = usePreferences((preferences) => preferences.marginPt)
  const insets = useReaderLayout().textInsets
  const isMotionReduced = useReducedMotion()
  const retryLabel = t("reader.retryPassage")

  useEffect(() => {
    if (!font) return
    const { muted, accent, isDark } = theme.palette
    session.configurePage({
      colors: { page: theme.page, text: theme.text, muted, accent },
      isDark,
      fontFamily: font.familyStack,
      fontFaceCss: font.fontFaceCss,
      fontSize,
      lineSpacing,
      margin,
      insets,
      direction,
      isMotionReduced,
      retryLabel,
    })
  }, [session, theme, font, fontSize, lineSpacing, margin, insets, direction, isMotionReduced, retryLabel])
}
