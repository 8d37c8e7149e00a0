import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, View } from "react-native"
import { AppText } from "@/components/app-text"
import { usePalette } from "@/design/palette-context"
import { useImportProgress } from "./import-progress"

/** Shown for several files, since only the one being imported has a card. */
export function ImportBanner(): ReactNode {
  const { t } = useTranslation()
  const palette = usePalette()
  const { settledCount, totalCount } = useImportProgress()
  if (totalCount < 2) return null
  return (
    <View
      className="flex-row items-center justify-center gap-3 px-4 py-2"
      style={{ backgroundColor: palette.selected }}
      aria-live="polite"
    >
      <ActivityIndicator color={palette.accent} aria-hidden />
      <AppText className="shrink" variant="small" tone="accent" weight="600">
        {t("library.import.progress", { position: settledCount + 1, total: totalCount })}
      </AppText>
    </View>
  )
}
