import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { StyleProp, TextStyle } from "react-native"
import { AppText } from "@/components/app-text"
import { useRuntime } from "@/store/runtime-context"

/** Google's terms require this notice wherever its translations appear. Apple's require none. */
export function EngineAttribution({ style }: { style?: StyleProp<TextStyle> }): ReactNode {
  const { t } = useTranslation()
  if (useRuntime().translationEngine.provider !== "google") return null
  return (
    <AppText className="text-center" variant="caption" tone="muted" maxFontSizeMultiplier={1.3} style={style}>
      {t("settings.attribution.googleNotice")}
    </AppText>
  )
}
