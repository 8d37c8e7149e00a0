import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/app-text"
import { IconButton } from "@/components/icon-button"
import { SPEECH_RATE_RANGE } from "@/domain/preferences"
import { useControlStyle } from "@/features/reader/chrome/round-button"
import { usePreferences, useUpdatePreferences } from "@/store/preference-store"
import { useRuntime } from "@/store/runtime-context"
import { useTools } from "./tool-context"

const { min, max, step } = SPEECH_RATE_RANGE
const SPEECH_RATES = Array.from({ length: (max - min) / step + 1 }, (_, index) => min + index * step)

function SpeedMenu(): ReactNode {
  const { t, i18n } = useTranslation()
  const { Menu } = useRuntime()
  const selectedRate = usePreferences((preferences) => preferences.speechRate)
  const updatePreferences = useUpdatePreferences()
  const formatRate = (rate: number): string => `${rate.toLocaleString(i18n.language)}×`
  return (
    <Menu
      trigger="press"
      accessibilityLabel={t("tools.readAloud.speed", { rate: formatRate(selectedRate) })}
      actions={SPEECH_RATES.map((speechRate) => ({
        id: String(speechRate),
        title: formatRate(speechRate),
        isChecked: speechRate === selectedRate,
        onSelect: () => updatePreferences({ speechRate }),
      }))}
    >
      <View className="h-11 min-w-14 items-center justify-center">
        <AppText variant="small" weight="700" maxFontSizeMultiplier={1.3}>
          {formatRate(selectedRate)}
        </AppText>
      </View>
    </Menu>
  )
}

export function ReadAloudBar({ isPlaying }: { isPlaying: boolean }): ReactNode {
  const { t } = useTranslation()
  const { readAloud } = useTools()
  const { player } = readAloud
  return (
    <View className="flex-row items-center gap-1 self-center px-1" style={useControlStyle()}>
      <SpeedMenu />
      <IconButton
        icon="skip-previous"
        label={t("tools.readAloud.previous")}
        onPress={() => void player.skipPassage(-1)}
      />
      <IconButton
        icon={isPlaying ? "pause" : "play-arrow"}
        tone="accent"
        label={t(isPlaying ? "tools.readAloud.pause" : "tools.readAloud.play")}
        onPress={() => (isPlaying ? player.pause() : readAloud.play())}
      />
      <IconButton icon="skip-next" label={t("tools.readAloud.next")} onPress={() => void player.skipPassage(1)} />
      <IconButton icon="close" label={t("tools.readAloud.stop")} onPress={() => player.stop()} />
    </View>
  )
}
