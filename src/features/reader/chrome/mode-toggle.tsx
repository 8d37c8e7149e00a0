import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/app-text"
import { playSelectionHaptic } from "@/components/haptics"
import { Icon, type IconName } from "@/components/icon"
import { Touchable } from "@/components/touchable"
import { usePalette } from "@/design/palette-context"
import type { ReadingMode } from "@/epub/content/content-types"
import { useRequirePro } from "@/features/paywall/use-require-pro"
import { useIsPro } from "@/store/entitlement-queries"
import { useReaderSession, useReaderState } from "../reader-context"
import { useReaderLayout } from "../use-reader-layout"
import { useControlStyle } from "./round-button"

const MODE_ICONS: Record<ReadingMode, IconName> = { translation: "notes", bilingual: "translate" }

function ModeOption({ mode }: { mode: ReadingMode }): ReactNode {
  const { t } = useTranslation()
  const palette = usePalette()
  const session = useReaderSession()
  const requirePro = useRequirePro()
  const isSelected = useReaderState((state) => state.mode === mode)
  const isLocked = !useIsPro() && mode === "bilingual"
  // Two labels do not fit a narrow phone in every language, so there the other mode is an icon.
  const hasLabel = !useReaderLayout().isNarrow || isSelected
  const label = t(`common.mode.${mode}`)

  async function selectMode(): Promise<void> {
    if (isSelected || (isLocked && !(await requirePro("bilingual")))) return
    playSelectionHaptic()
    session.setMode(mode)
  }

  return (
    <Touchable
      className="shrink grow justify-center py-1"
      pressedStyle={{ opacity: 0.6 }}
      role="radio"
      aria-checked={isSelected}
      aria-label={isLocked ? `${label}, ${t("common.pro")}` : label}
      onPress={() => void selectMode()}
    >
      <View
        className="h-9 flex-row items-center justify-center gap-1 rounded-full px-1.5"
        style={isSelected && { backgroundColor: palette.selected }}
      >
        {hasLabel ? (
          <AppText
            className="shrink"
            style={{ fontSize: 13, lineHeight: 18 }}
            tone={isSelected ? "accent" : "text"}
            weight="600"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.2}
          >
            {label}
          </AppText>
        ) : (
          <Icon name={MODE_ICONS[mode]} size={20} />
        )}
        {isLocked && <Icon name="lock" size={13} tone="muted" />}
      </View>
    </Touchable>
  )
}

export function ModeToggle(): ReactNode {
  const { t } = useTranslation()
  return (
    <View
      className="max-w-72 flex-1 flex-row px-1"
      style={useControlStyle()}
      role="radiogroup"
      aria-label={t("reader.mode")}
    >
      <ModeOption mode="translation" />
      <ModeOption mode="bilingual" />
    </View>
  )
}
