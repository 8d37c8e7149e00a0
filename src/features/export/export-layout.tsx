import type { ReactNode } from "react"
import { ScrollView, useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { COMPACT_HEIGHT, MAX_CONTENT_WIDTH, RAIL_MIN_WIDTH } from "@/design/layout"
import { usePalette } from "@/design/palette-context"

interface ExportLayoutProps {
  /** Above the content, or above the actions in landscape. */
  summary?: ReactNode
  actions: ReactNode
  children: ReactNode
}

/** The content scrolls, and the actions stay in view: below it, or beside it on a phone in landscape. */
export function ExportLayout({ summary, actions, children }: ExportLayoutProps): ReactNode {
  const palette = usePalette()
  const insets = useSafeAreaInsets()
  const { width, height } = useWindowDimensions()
  const padding = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
  }

  if (height < COMPACT_HEIGHT && width >= RAIL_MIN_WIDTH) {
    return (
      <View className="flex-1 flex-row" style={padding}>
        <ScrollView style={{ flex: 4 }} contentContainerClassName="grow justify-center gap-3 p-4">
          {children}
        </ScrollView>
        <ScrollView style={{ flex: 3 }} contentContainerClassName="grow justify-center gap-6 p-4">
          {summary}
          {actions}
        </ScrollView>
      </View>
    )
  }
  return (
    <View className="flex-1 items-center" style={padding}>
      <View className="w-full flex-1" style={{ maxWidth: MAX_CONTENT_WIDTH }}>
        <ScrollView contentContainerClassName="grow gap-5 p-4 pt-5">
          {summary}
          {children}
        </ScrollView>
        <View className="border-t px-4 pb-4 pt-3" style={{ borderColor: palette.separator }}>
          {actions}
        </View>
      </View>
    </View>
  )
}
