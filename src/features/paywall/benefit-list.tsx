import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/app-text"
import { Icon, type IconName } from "@/components/icon"
import { usePalette } from "@/design/palette-context"
import { applyOpacity } from "@/design/palettes"
import { PRO_FEATURES, type ProFeature } from "@/domain/entitlement/pro-rules"

const FEATURE_ICONS: Record<ProFeature, IconName> = {
  bilingual: "translate",
  exports: "ios-share",
  auto_theme: "contrast",
  fonts: "text-fields",
}

function Benefit({ feature, isUnlocked }: { feature: ProFeature; isUnlocked: boolean }): ReactNode {
  const { t } = useTranslation()
  const palette = usePalette()
  const tone = isUnlocked ? "success" : "accent"
  return (
    <View className="flex-row items-center gap-3.5" accessible role="listitem">
      <View
        className="h-10 w-10 items-center justify-center rounded-full"
        style={{ backgroundColor: applyOpacity(palette[tone], 0.13) }}
      >
        <Icon name={isUnlocked ? "check" : FEATURE_ICONS[feature]} size={20} tone={tone} />
      </View>
      <View className="flex-1">
        <AppText weight="600">{t(`paywall.benefits.${feature}.title`)}</AppText>
        <AppText variant="small" tone="muted">
          {t(`paywall.benefits.${feature}.detail`)}
        </AppText>
      </View>
    </View>
  )
}

interface BenefitListProps {
  /** The feature that opened the paywall, which is listed first. */
  requestedFeature: string | undefined
  isUnlocked: boolean
}

export function BenefitList({ requestedFeature, isUnlocked }: BenefitListProps): ReactNode {
  const features = [...PRO_FEATURES].sort(
    (first, second) => Number(second === requestedFeature) - Number(first === requestedFeature),
  )
  return (
    <View className="gap-3.5" role="list">
      {features.map((feature) => (
        <Benefit key={feature} feature={feature} isUnlocked={isUnlocked} />
      ))}
    </View>
  )
}
