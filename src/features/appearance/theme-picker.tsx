import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/app-text"
import { Icon } from "@/components/icon"
import { Touchable } from "@/components/touchable"
import { usePalette } from "@/design/palette-context"
import { READER_THEMES } from "@/design/reader-themes"
import { getEffectiveTheme } from "@/domain/entitlement/pro-rules"
import type { Preferences } from "@/domain/preferences"
import { useIsPro } from "@/store/entitlement-queries"
import { usePreferences, useUpdatePreferences } from "@/store/preference-store"

type Theme = Preferences["theme"]

const THEMES: Theme[] = ["light", "sepia", "dark", "auto"]

interface ThemeOptionProps {
  theme: Theme
  isSelected: boolean
  isLocked: boolean
  onPress: () => void
}

function ThemeOption({ theme, isSelected, isLocked, onPress }: ThemeOptionProps): ReactNode {
  const { t } = useTranslation()
  const palette = usePalette()
  const { page, text } = theme === "auto" ? { page: palette.surface, text: palette.text } : READER_THEMES[theme]
  const label = t(`reader.appearance.themes.${theme}`)
  return (
    <Touchable
      className="min-h-12 flex-1 flex-row items-center justify-center gap-1 rounded-xl border-2 px-0.5"
      style={{ backgroundColor: page, borderColor: isSelected ? palette.accent : palette.border }}
      pressedStyle={{ opacity: 0.7 }}
      role="radio"
      aria-checked={isSelected}
      aria-label={isLocked ? `${label}, ${t("common.pro")}` : label}
      onPress={onPress}
    >
      {theme === "auto" && <Icon name={isLocked ? "lock" : "contrast"} size={14} color={text} />}
      <AppText
        className="shrink"
        variant="small"
        weight="600"
        style={{ color: text }}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </AppText>
    </Touchable>
  )
}

export function ThemePicker({ onRequirePro }: { onRequirePro: () => Promise<boolean> }): ReactNode {
  const { t } = useTranslation()
  const isPro = useIsPro()
  const storedTheme = usePreferences((preferences) => preferences.theme)
  const updatePreferences = useUpdatePreferences()

  function isLocked(theme: Theme): boolean {
    return getEffectiveTheme(theme, isPro) !== theme
  }

  async function selectTheme(theme: Theme): Promise<void> {
    if (!isLocked(theme) || (await onRequirePro())) updatePreferences({ theme })
  }

  return (
    <View className="flex-row gap-2" role="radiogroup" aria-label={t("reader.appearance.theme")}>
      {THEMES.map((theme) => (
        <ThemeOption
          key={theme}
          theme={theme}
          isSelected={theme === getEffectiveTheme(storedTheme, isPro)}
          isLocked={isLocked(theme)}
          onPress={() => void selectTheme(theme)}
        />
      ))}
    </View>
  )
}
