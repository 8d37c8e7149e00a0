import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/app-text"
import { Icon } from "@/components/icon"
import { usePalette } from "@/design/palette-context"
import { FREE_EXPORT_LIMIT } from "@/domain/entitlement/pro-rules"
import { useIsPro } from "@/store/entitlement-queries"
import { useFreeExportsLeft } from "./export-queries"

export function ExportAllowance(): ReactNode {
  const { t } = useTranslation()
  const palette = usePalette()
  const isPro = useIsPro()
  const { data: leftCount } = useFreeExportsLeft()
  if (leftCount === undefined) return <View className="h-5" />
  return (
    <View className="flex-row items-center justify-center gap-2">
      {isPro ? (
        <Icon name="all-inclusive" size={18} tone="accent" />
      ) : (
        <View className="flex-row gap-1">
          {Array.from({ length: FREE_EXPORT_LIMIT }, (_, index) => (
            <View
              key={index}
              className="h-2 w-2 rounded-full"
              style={{ backgroundColor: index < leftCount ? palette.accent : palette.border }}
            />
          ))}
        </View>
      )}
      <AppText className="shrink" variant="small" tone="muted">
        {isPro ? t("export.unlimited") : t("export.freeLeft", { left: leftCount, limit: FREE_EXPORT_LIMIT })}
      </AppText>
    </View>
  )
}
