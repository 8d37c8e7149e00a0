import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"
import { AppText } from "@/components/app-text"
import { Badge } from "@/components/badge"
import { Icon } from "@/components/icon"
import { Touchable } from "@/components/touchable"
import type { Book } from "@/db/book-repository"
import { usePalette } from "@/design/palette-context"
import type { ReadingMode } from "@/epub/content/content-types"
import { useIsPro } from "@/store/entitlement-queries"
import { usePreviewPassages } from "./export-queries"
import { PagePreview } from "./page-preview"

const MODES = ["translation", "bilingual"] as const
/** Below this window height the previews shrink, so that the labels stay above the fold. */
const TALL_WINDOW_HEIGHT = 700
const MIN_DETAIL_WIDTH = 360
/** In points at the default text size: with larger text, a label no longer fits half of the window. */
const MIN_SIDE_BY_SIDE_WIDTH = 300

interface ModePickerProps {
  book: Book
  selectedMode: ReadingMode
  isDisabled: boolean
  onSelect: (mode: ReadingMode) => void
}

export function ModePicker({ book, selectedMode, isDisabled, onSelect }: ModePickerProps): ReactNode {
  const { t } = useTranslation()
  const palette = usePalette()
  const isPro = useIsPro()
  const { data: passages = [] } = usePreviewPassages(book.id)
  const { width, height, fontScale } = useWindowDimensions()
  const isStacked = width / fontScale < MIN_SIDE_BY_SIDE_WIDTH
  const previewHeight = height < TALL_WINDOW_HEIGHT || isStacked ? 120 : 240
  return (
    <View
      role="radiogroup"
      aria-label={t("export.mode.label")}
      className="gap-3"
      style={{ flexDirection: isStacked ? "column" : "row" }}
    >
      {MODES.map((mode) => {
        const isSelected = mode === selectedMode
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(mode)}
            className="rounded-3xl border-2 p-1.5"
            style={{
              flex: isStacked ? undefined : 1,
              backgroundColor: isSelected ? palette.selected : palette.surface,
              borderColor: isSelected ? palette.accent : palette.border,
              opacity: isDisabled && !isSelected ? 0.5 : 1,
            }}
          >
            <PagePreview book={book} mode={mode} passages={passages} height={previewHeight} />
            <View className="grow gap-0.5 px-2 pb-1.5 pt-2.5">
              <AppText weight="600">
                {t(mode === "bilingual" ? "common.mode.bilingual" : "export.mode.translation")}
              </AppText>
              {width >= MIN_DETAIL_WIDTH && (
                <AppText variant="small" tone="muted">
                  {t(`export.mode.${mode}Detail`)}
                </AppText>
              )}
              <View className="mt-auto min-h-8 flex-row items-end">
                {mode === "bilingual" && !isPro ? (
                  <Badge label={t("common.pro")} icon="lock" tone="accent" />
                ) : (
                  <Icon
                    name={isSelected ? "check-circle" : "radio-button-unchecked"}
                    tone={isSelected ? "accent" : "muted"}
                  />
                )}
              </View>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}
