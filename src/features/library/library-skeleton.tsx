import { type ReactNode, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated"
import { COVER_HEIGHT_RATIO, getCoverRadius } from "@/components/book-cover"
import { usePalette } from "@/design/palette-context"
import type { Preferences } from "@/domain/preferences"
import { ROW_COVER_WIDTH } from "./book-row"
import { CELL_PADDING, LIST_PADDING, type LibraryColumns } from "./library-layout"

const ROW_COUNTS = { grid: 3, list: 8 }
const PULSE_DURATION_MS = 750

interface LibrarySkeletonProps extends LibraryColumns {
  layout: Preferences["libraryLayout"]
}

export function LibrarySkeleton({ layout, columnCount, itemWidth }: LibrarySkeletonProps): ReactNode {
  const { t } = useTranslation()
  const { placeholder: backgroundColor } = usePalette()
  const opacity = useSharedValue(1)
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))
  useEffect(() => opacity.set(withRepeat(withTiming(0.4, { duration: PULSE_DURATION_MS }), -1, true)), [opacity])

  const isGrid = layout === "grid"
  const width = isGrid ? itemWidth : ROW_COVER_WIDTH
  const coverStyle = { width, height: width * COVER_HEIGHT_RATIO, borderRadius: getCoverRadius(width), backgroundColor }
  return (
    <Animated.View
      style={[
        { flex: 1, flexDirection: "row", flexWrap: "wrap", overflow: "hidden", padding: LIST_PADDING },
        pulseStyle,
      ]}
      accessible
      role="progressbar"
      aria-label={t("library.loading")}
    >
      {Array.from({ length: columnCount * ROW_COUNTS[layout] }, (_, index) => (
        <View
          key={index}
          className={isGrid ? "gap-3 pb-4 pt-1.5" : "flex-row gap-3.5 py-3"}
          style={{ width: itemWidth, marginHorizontal: CELL_PADDING }}
        >
          <View style={coverStyle} />
          <View className="grow gap-2.5">
            <View className="h-4 w-4/5 rounded" style={{ backgroundColor }} />
            <View className="h-3 w-3/5 rounded" style={{ backgroundColor }} />
            <View className="h-5 w-20 rounded" style={{ backgroundColor }} />
          </View>
        </View>
      ))}
    </Animated.View>
  )
}
