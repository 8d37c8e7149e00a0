import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/app-text"
import { Icon } from "@/components/icon"
import { Touchable } from "@/components/touchable"
import { usePalette } from "@/design/palette-context"
import type { Font } from "@/domain/fonts/font-catalog"
import { FontPreview } from "./font-preview"
import { useEffectiveFont, useFonts } from "./use-fonts"
import { useSelectFont } from "./use-select-font"

const SPECIMEN_FONT_SIZE = 21

/** The full names of these families do not fit a chip. */
const SHORT_NAMES: Record<string, string> = { "eb-garamond": "Garamond", "atkinson-hyperlegible-next": "Atkinson" }

interface FontChipProps {
  /** Null is the system font. */
  font: Font | null
  isSelected: boolean
  onPress: () => void
}

function FontChip({ font, isSelected, onPress }: FontChipProps): ReactNode {
  const { t } = useTranslation()
  const palette = usePalette()
  const name = font?.family ?? t("fonts.system")
  const tone = isSelected ? "accent" : "text"
  return (
    <Touchable
      className="min-h-14 flex-1 items-center justify-center rounded-xl border-2 py-1"
      style={{
        backgroundColor: isSelected ? palette.selected : palette.surface,
        borderColor: isSelected ? palette.accent : "transparent",
      }}
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={onPress}
    >
      {font ? (
        <FontPreview fontId={font.id} text="specimen" fontSize={SPECIMEN_FONT_SIZE} tone={tone} />
      ) : (
        <AppText tone={tone} maxFontSizeMultiplier={1.4} style={{ fontSize: SPECIMEN_FONT_SIZE, lineHeight: 30 }}>
          Aa
        </AppText>
      )}
      <AppText variant="caption" tone={isSelected ? "accent" : "muted"} numberOfLines={1} adjustsFontSizeToFit>
        {SHORT_NAMES[font?.id ?? ""] ?? name}
      </AppText>
    </Touchable>
  )
}

/** The free fonts in one row, and a button for the full list that names the downloaded font in use. */
export function FontChips({ onShowAll }: { onShowAll: () => void }): ReactNode {
  const { t } = useTranslation()
  const palette = usePalette()
  const bundledFonts = (useFonts().data ?? []).filter((font) => !font.proOnly)
  const selectedFont = useEffectiveFont()
  const selectFont = useSelectFont()
  const downloadedFont = selectedFont?.proOnly ? selectedFont : null

  return (
    <View className="gap-2">
      <View className="flex-row gap-2" role="radiogroup" aria-label={t("fonts.title")}>
        {[...bundledFonts, null].map((font) => (
          <FontChip
            key={font?.id ?? "system"}
            font={font}
            isSelected={font?.id === selectedFont?.id}
            onPress={() => selectFont(font)}
          />
        ))}
      </View>
      <Touchable
        className="min-h-11 flex-row items-center gap-2 rounded-xl pl-4 pr-2"
        style={{ backgroundColor: downloadedFont ? palette.selected : palette.surface }}
        aria-label={[t("fonts.more"), downloadedFont?.family].filter(Boolean).join(", ")}
        onPress={onShowAll}
      >
        <AppText className="grow" weight="500">
          {t("fonts.more")}
        </AppText>
        {downloadedFont && <FontPreview fontId={downloadedFont.id} text="name" fontSize={17} tone="accent" />}
        <Icon name="chevron-right" tone="muted" />
      </Touchable>
    </View>
  )
}
