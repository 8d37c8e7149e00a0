import Slider from "@react-native-community/slider"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/app-text"
import { playSelectionHaptic } from "@/components/haptics"
import { Icon, type IconName } from "@/components/icon"
import { usePalette } from "@/design/palette-context"
import { applyOpacity } from "@/design/palettes"
import { usePreferences, useUpdatePreferences } from "@/store/preference-store"

interface PreferenceSliderProps {
  name: "fontSize" | "lineSpacing" | "marginPt"
  icon: IconName
  range: { min: number; max: number; step: number }
}

/** Applies each step during the drag. */
export function PreferenceSlider({ name, icon, range }: PreferenceSliderProps): ReactNode {
  const { t, i18n } = useTranslation()
  const palette = usePalette()
  const value = usePreferences((preferences) => preferences[name])
  const updatePreferences = useUpdatePreferences()
  const label = t(`reader.appearance.${name}`)
  const fractionDigitCount = Number.isInteger(range.step) ? 0 : 1
  const valueText = value.toLocaleString(i18n.language, { minimumFractionDigits: fractionDigitCount })

  function changeValue(sliderValue: number): void {
    // The native sliders compute in single precision, which turns 1.6 into 1.600000023.
    const roundedValue = Number(sliderValue.toFixed(fractionDigitCount))
    if (roundedValue === value) return
    playSelectionHaptic()
    updatePreferences({ [name]: roundedValue })
  }

  return (
    <View className="min-h-12 flex-row items-center gap-2 px-3">
      <Icon name={icon} size={20} tone="muted" />
      <AppText className="w-24" variant="small" numberOfLines={1} adjustsFontSizeToFit aria-hidden>
        {label}
      </AppText>
      <Slider
        style={{ flex: 1, height: 44 }}
        aria-label={label}
        accessibilityValue={{ text: valueText }}
        value={value}
        minimumValue={range.min}
        maximumValue={range.max}
        step={range.step}
        tapToSeek
        minimumTrackTintColor={palette.accent}
        maximumTrackTintColor={applyOpacity(palette.text, 0.18)}
        thumbTintColor={palette.accent}
        onValueChange={changeValue}
      />
      <AppText
        className="min-w-7 text-right"
        variant="small"
        weight="600"
        style={{ fontVariant: ["tabular-nums"] }}
        aria-hidden
      >
        {valueText}
      </AppText>
    </View>
  )
}
