import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { TextInput, View } from "react-native"
import { usePalette } from "@/design/palette-context"
import { Icon } from "./icon"
import { IconButton } from "./icon-button"

interface SearchFieldProps {
  value: string
  onChangeText: (text: string) => void
  /** Also the accessibility label. */
  placeholder: string
  autoFocus?: boolean
}

export function SearchField({ value, onChangeText, placeholder, autoFocus }: SearchFieldProps): ReactNode {
  const { t } = useTranslation()
  const palette = usePalette()
  return (
    <View
      className="min-h-12 flex-row items-center gap-2 rounded-full border pl-4 pr-0.5"
      style={{ backgroundColor: palette.surface, borderColor: palette.border }}
    >
      <Icon name="search" size={20} tone="muted" />
      <TextInput
        className="min-h-11 min-w-0 flex-1"
        style={{ color: palette.text, fontSize: 16 }}
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={palette.muted}
        selectionColor={palette.accent}
        keyboardAppearance={palette.isDark ? "dark" : "light"}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.8}
      />
      {value !== "" && (
        <IconButton icon="close" tone="muted" label={t("common.clear")} onPress={() => onChangeText("")} />
      )}
    </View>
  )
}
