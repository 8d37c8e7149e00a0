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

interface BenefitProps {
  feature: ProFeature
  isUnlocked: boolean
  /** Omits the detail, so that all four benefits fit in a short window. */
  isCompact: boolean
}

function Benefit({ feature, isUnlocked, isCompact }: BenefitProps): ReactNode {
  const { t } = useTranslation()
  const palette = usePalette()
  const tone = isUnlocked ? "success" : "accent"
  const circleSize = isCompact ? 30 : 40
  return (
    <View className="flex-row items-center gap-3.5" accessible role="listitem">
      <View
        className="items-center justify-center rounded-full"
        style={{ width: circleSize, height: circleSize, backgroundColor: applyOpacity(palette[tone], 0.13) }}
      >
        <Icon name={isUnlocked ? "check" : FEATURE_ICONS[feature]} size={isCompact ? 17 : 20} tone={tone} />
      </View>
      <View className="flex-1">
        <AppText weight="600">{t(`paywall.benefits.${feature}.title`)}</AppText>
        {!isCompact && (
          <AppText variant="small" tone="muted">
            {t(`paywall.benefits.${feature}.detail`)}
          </AppText>
        )}
      </View>
    </View>
  )
}

interface BenefitListProps extends Omit<BenefitProps, "feature"> {
  /** The feature that opened the paywall, which is listed first. */
  requestedFeature: string | undefined
}

export function BenefitList({ requestedFeature, isUnlocked, isCompact }: BenefitListProps): ReactNode {
  const features = [...PRO_FEATURES].sort(
    (first, second) => Number(second === requestedFeature) - Number(first === requestedFeature),
  )
  return (
    <View style={{ gap: isCompact ? 8 : 14 }} role="list">
      {features.map((feature) => (
        <Benefit key={feature} feature={feature} isUnlocked={isUnlocked} isCompact={isCompact} />
      ))}
    </View>
  )
}
