import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { type AccessibilityActionEvent, View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import { getTextDirection } from "@/epub/language"
import { useReaderBook, useReaderSession } from "./reader-context"
import { toggleControls } from "./session/reader-store"
import { useReaderLayout } from "./use-reader-layout"

const EDGE_WIDTH = 16
const DRAG_THRESHOLD = 8

/**
 * A strip that takes swipes from the screen's edge, and is the screen reader's button for turning the page.
 * A gesture detector around the whole WebView would break text selection on Android.
 */
export function PageEdge({ side }: { side: "left" | "right" }): ReactNode {
  const { t } = useTranslation()
  const session = useReaderSession()
  const { textInsets } = useReaderLayout()
  const forwardSide = getTextDirection(useReaderBook().targetLang) === "rtl" ? "left" : "right"
  const direction = side === forwardSide ? 1 : -1

  function turnPage(): void {
    session.postMessage({ type: "turnPage", direction })
  }

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === "activate") turnPage()
    else toggleControls(session.store)
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ translationX }) => session.postMessage({ type: "drag", distance: translationX }))
    .onEnd(({ translationX, velocityX }, isCompleted) =>
      session.postMessage({ type: "endDrag", distance: isCompleted ? translationX : 0, velocity: velocityX / 1000 }),
    )
  const tap = Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(turnPage)

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        collapsable={false}
        role="button"
        aria-label={t(direction > 0 ? "reader.nextPage" : "reader.previousPage")}
        accessibilityActions={[{ name: "activate" }, { name: "toggleControls", label: t("reader.toggleControls") }]}
        onAccessibilityAction={handleAction}
        style={{
          position: "absolute",
          top: textInsets.top,
          bottom: textInsets.bottom,
          [side]: 0,
          width: textInsets[side] + EDGE_WIDTH,
        }}
      />
    </GestureDetector>
  )
}
