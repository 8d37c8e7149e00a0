import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/app-text"
import { Badge, type BadgeTone } from "@/components/badge"
import { Icon, type IconName } from "@/components/icon"
import { Touchable } from "@/components/touchable"
import { usePalette } from "@/design/palette-context"
import type { LanguagePairStatus } from "@/services/translation-engine"
import { usePairStatus } from "./engine-queries"

const PAIR_STATUS_BADGES: Record<LanguagePairStatus, { tone: BadgeTone; icon?: IconName }> = {
  installed: { tone: "success" },
  downloadable: { tone: "muted", icon: "download" },
  unsupported: { tone: "warning" },
}

export function PairStatusBadge({ sourceLang, targetLang }: { sourceLang: string; targetLang: string }): ReactNode {
  const { t } = useTranslation()
  const pairStatus = usePairStatus(sourceLang, targetLang)
  if (!pairStatus || sourceLang === targetLang) return null
  return <Badge label={t(`library.languagePicker.${pairStatus}`)} {...PAIR_STATUS_BADGES[pairStatus]} />
}

interface LanguageRowProps {
  name: string
  detail?: string
  isSelected: boolean
  accessory?: ReactNode
  onPress: () => void
}

export function LanguageRow({ name, detail, isSelected, accessory, onPress }: LanguageRowProps): ReactNode {
  const palette = usePalette()
  return (
    <Touchable
      className="min-h-14 flex-row items-center gap-3 rounded-xl px-3 py-1.5"
      style={isSelected && { backgroundColor: palette.selected }}
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
    >
      <View className="flex-1 items-start">
        <AppText weight="600" tone={isSelected ? "accent" : "text"}>
          {name}
        </AppText>
        {detail !== undefined && detail !== name && (
          <AppText variant="small" tone="muted">
            {detail}
          </AppText>
        )}
      </View>
      {accessory}
      {isSelected && <Icon name="check" size={22} tone="accent" />}
    </Touchable>
  )
}
