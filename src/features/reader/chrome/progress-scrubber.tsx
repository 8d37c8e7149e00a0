import { useMutation } from "@tanstack/react-query"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Gesture, GestureDetector, State } from "react-native-gesture-handler"
import { AppText } from "@/components/app-text"
import { Icon } from "@/components/icon"
import { usePalette } from "@/design/palette-context"
import { findLocationAtProgress, findSectionAtProgress } from "@/domain/reading/book-outline"
import { getTextDirection } from "@/epub/language"
import { useFormatters } from "@/i18n/use-formatters"
import { useRuntime } from "@/store/runtime-context"
import { useReaderBook, useReaderSession, useReaderState } from "../reader-context"
import { useEntryTitle } from "../use-navigation-entries"
import { useControlStyle } from "./round-button"

const ACCESSIBILITY_STEP = 0.05

function clampProgress(progress: number): number {
  return Math.max(0, Math.min(1, progress))
}

function ChapterPreview({ progress }: { progress: number }): ReactNode {
  const { outline } = useReaderSession()
  const title = useEntryTitle(findSectionAtProgress(outline, progress)?.entryOrder ?? null)
  return (
    <View className="absolute inset-x-0 bottom-full mb-2 justify-center px-5 py-3" style={useControlStyle()}>
      <AppText className="text-center" weight="600" numberOfLines={2} maxFontSizeMultiplier={1.3}>
        {title}
      </AppText>
    </View>
  )
}

/** A pill whose width spans the whole book. The page changes when the finger lifts. */
export function ProgressScrubber({ width }: { width: number }): ReactNode {
  const { t } = useTranslation()
  const { formatPercent } = useFormatters()
  const palette = usePalette()
  const runtime = useRuntime()
  const session = useReaderSession()
  const startSide = getTextDirection(useReaderBook().targetLang) === "rtl" ? "right" : "left"
  const currentProgress = useReaderState((state) => state.page?.progress ?? 0)
  const [draggedProgress, setDraggedProgress] = useState<number | null>(null)
  const progress = draggedProgress ?? currentProgress

  const { mutate: goToProgress } = useMutation({
    async mutationFn(targetProgress: number) {
      session.goToLocation(await findLocationAtProgress(runtime, session.outline, clampProgress(targetProgress)))
    },
  })

  function convertToProgress(x: number): number {
    return clampProgress(startSide === "left" ? x / width : 1 - x / width)
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ x }) => setDraggedProgress(convertToProgress(x)))
    .onUpdate(({ x }) => setDraggedProgress(convertToProgress(x)))
    .onFinalize(({ x, state }) => {
      if (state === State.CANCELLED) setDraggedProgress(null)
      else goToProgress(convertToProgress(x))
    })

  return (
    <View>
      {draggedProgress !== null && <ChapterPreview progress={draggedProgress} />}
      <GestureDetector gesture={pan}>
        <View
          accessible
          collapsable={false}
          style={useControlStyle()}
          role="slider"
          aria-label={t("reader.position")}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.floor(progress * 100)}
          accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            goToProgress(progress + (actionName === "increment" ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP))
          }
        >
          <View className="flex-row items-center gap-3 overflow-hidden rounded-full px-5 py-3">
            <View
              className="absolute inset-y-0"
              style={{ [startSide]: 0, width: progress * width, backgroundColor: palette.selected }}
            />
            <View
              className="absolute inset-y-0 w-0.5 border-y-8"
              style={{ [startSide]: currentProgress * width - 1, borderColor: palette.accent }}
            />
            <AppText className="flex-1" weight="600" numberOfLines={1} maxFontSizeMultiplier={1.3} selectable={false}>
              {t("reader.progress", { percent: formatPercent(progress) })}
            </AppText>
            <Icon name="swap-horiz" />
          </View>
        </View>
      </GestureDetector>
    </View>
  )
}
