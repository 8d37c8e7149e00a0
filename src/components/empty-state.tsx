import type { ReactNode } from "react"
import { ScrollView, useWindowDimensions, View } from "react-native"
import { COMPACT_HEIGHT } from "@/design/layout"
import { usePalette } from "@/design/palette-context"
import { AppText } from "./app-text"
import { Icon, type IconName } from "./icon"

interface EmptyStateProps {
  icon: IconName
  title: string
  message?: string
  /** Buttons that say what to do next. */
  children?: ReactNode
}

/** Fills its parent. Serves empty lists, searches without results, and errors. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const palette = usePalette()
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT
  const circleSize = isCompact ? 64 : 104
  return (
    <ScrollView
      contentContainerClassName="grow items-center justify-center p-6"
      contentContainerStyle={{ gap: isCompact ? 12 : 24 }}
      keyboardShouldPersistTaps="handled"
    >
      <View
        className="items-center justify-center rounded-full"
        style={{ width: circleSize, height: circleSize, backgroundColor: palette.selected }}
      >
        <Icon name={icon} size={circleSize / 2} tone="accent" />
      </View>
      <View className="w-full gap-2" style={{ maxWidth: isCompact ? 480 : 300 }}>
        <AppText className="text-center" role="heading" variant="title">
          {title}
        </AppText>
        {message && (
          <AppText className="text-center" tone="muted">
            {message}
          </AppText>
        )}
      </View>
      {children && <View className="min-w-48 max-w-72 gap-2">{children}</View>}
    </ScrollView>
  )
}
