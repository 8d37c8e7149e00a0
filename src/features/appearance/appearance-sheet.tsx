import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { IconButton } from "@/components/icon-button"
import { Sheet } from "@/components/sheet"
import { usePalette } from "@/design/palette-context"
import type { ProFeature } from "@/domain/entitlement/pro-rules"
import { FONT_SIZE_RANGE, LINE_SPACING_RANGE, MARGIN_RANGE } from "@/domain/preferences"
import { FontChips } from "@/features/fonts/font-chips"
import { FontList } from "@/features/fonts/font-list"
import { useRequirePro } from "@/features/paywall/use-require-pro"
import { PreferenceSlider } from "./preference-slider"
import { PreviewPanel } from "./preview-panel"
import { ThemePicker } from "./theme-picker"

interface AppearanceSheetProps {
  isOpen: boolean
  /** Reopens the sheet after the paywall. */
  onOpen: () => void
  onClose: () => void
  /** Fonts that cover these languages are listed first. */
  languages: string[]
}

export function AppearanceSheet({ isOpen, onOpen, onClose, languages }: AppearanceSheetProps): ReactNode {
  const { t } = useTranslation()
  const palette = usePalette()
  const requirePro = useRequirePro()
  const [isFontListShown, setIsFontListShown] = useState(false)

  async function showPaywall(feature: ProFeature): Promise<boolean> {
    onClose()
    const isPro = await requirePro(feature)
    onOpen()
    return isPro
  }

  function closeFontList(): void {
    setIsFontListShown(false)
    onClose()
  }

  return (
    <>
      <PreviewPanel isOpen={isOpen && !isFontListShown} onClose={onClose} title={t("reader.appearance.title")}>
        <ThemePicker onRequirePro={() => showPaywall("auto_theme")} />
        <View className="rounded-xl" style={{ backgroundColor: palette.surface }}>
          <PreferenceSlider name="fontSize" icon="format-size" range={FONT_SIZE_RANGE} />
          <PreferenceSlider name="lineSpacing" icon="format-line-spacing" range={LINE_SPACING_RANGE} />
          <PreferenceSlider name="marginPt" icon="width-normal" range={MARGIN_RANGE} />
        </View>
        <FontChips onShowAll={() => setIsFontListShown(true)} />
      </PreviewPanel>
      <Sheet
        isOpen={isOpen && isFontListShown}
        onClose={closeFontList}
        title={t("fonts.title")}
        size="full"
        headerLeading={
          <IconButton icon="arrow-back" label={t("common.back")} onPress={() => setIsFontListShown(false)} />
        }
      >
        <FontList languages={languages} onRequirePro={() => showPaywall("fonts")} />
      </Sheet>
    </>
  )
}
