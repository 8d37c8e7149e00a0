import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, ScrollView, useWindowDimensions, View, type ViewStyle } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import Animated, {
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { AppText } from "@/components/app-text"
import { IconButton } from "@/components/icon-button"
import { COMPACT_HEIGHT, RAIL_MIN_WIDTH } from "@/design/layout"
import { usePalette } from "@/design/palette-context"

const SLIDE_DURATION_MS = 240
const SIDE_PANEL_WIDTH = 380
const MAX_HEIGHT_RATIO = 0.62
const DISMISS_DISTANCE = 64
const PANEL_SHADOW = "0px -2px 24px rgba(0, 0, 0, 0.22)"

interface PreviewPanelProps {
  isOpen: boolean
  onClose: () => void
  title: string
  children: ReactNode
}

/** Across the bottom of a phone, and in a corner of a wide window, where it leaves the first column free. */
function usePanelFrame(): ViewStyle {
  const { width, height } = useWindowDimensions()
  const insets = useSafeAreaInsets()
  const maxHeight = height < COMPACT_HEIGHT ? height - insets.top - 12 : height * MAX_HEIGHT_RATIO
  const horizontalFrame =
    width < RAIL_MIN_WIDTH ? { left: 0, right: 0 } : { right: Math.max(insets.right, 12), width: SIDE_PANEL_WIDTH }
  return { position: "absolute", bottom: 0, maxHeight, ...horizontalFrame }
}

function OpenPanel({ onClose, title, children }: Omit<PreviewPanelProps, "isOpen">): ReactNode {
  const { t } = useTranslation()
  const palette = usePalette()
  const { bottom } = useSafeAreaInsets()
  const dragDistance = useSharedValue(0)
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() }] }))
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => (translationY > DISMISS_DISTANCE ? onClose() : dragDistance.set(withTiming(0))))

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      entering={SlideInDown.duration(SLIDE_DURATION_MS)}
      exiting={SlideOutDown.duration(SLIDE_DURATION_MS)}
      style={usePanelFrame()}
      onAccessibilityEscape={onClose}
    >
      <Animated.View style={[{ flexShrink: 1 }, dragStyle]}>
        <View className="shrink rounded-t-3xl" style={{ backgroundColor: palette.background, boxShadow: PANEL_SHADOW }}>
          <GestureDetector gesture={pan}>
            <View collapsable={false}>
              <View className="mt-2 h-1 w-9 self-center rounded-full" style={{ backgroundColor: palette.border }} />
              <View className="flex-row items-center pl-5 pr-2.5">
                <AppText className="flex-1" role="heading" variant="title" numberOfLines={1}>
                  {title}
                </AppText>
                <IconButton icon="close" tone="muted" label={t("common.close")} onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          <ScrollView
            contentContainerClassName="gap-3 px-5 pt-1"
            contentContainerStyle={{ paddingBottom: Math.max(bottom, 16) }}
          >
            {children}
          </ScrollView>
        </View>
      </Animated.View>
    </Animated.View>
  )
}

/** A sheet without a scrim. The platforms' sheets dim the page, which would falsify the theme being chosen. */
export function PreviewPanel({ isOpen, ...panelProps }: PreviewPanelProps): ReactNode {
  if (!isOpen) return null
  return (
    <>
      <Pressable className="absolute inset-0" accessible={false} aria-hidden onPress={panelProps.onClose} />
      <OpenPanel {...panelProps} />
    </>
  )
}
