import type { ReactNode } from "react"
import { View } from "react-native"
import { AppText } from "@/components/app-text"
import { Icon } from "@/components/icon"
import { usePalette } from "@/design/palette-context"
import { applyOpacity } from "@/design/palettes"

interface NoticeProps {
  title: string
  message: string
  /** A button that resolves the problem. */
  children?: ReactNode
}

/** A problem that does not stop the user from reading the book. */
export function Notice({ title, message, children }: NoticeProps): ReactNode {
  const palette = usePalette()
  return (
    <View className="gap-3 rounded-3xl p-4" style={{ backgroundColor: applyOpacity(palette.warning, 0.12) }}>
      <View className="flex-row gap-3">
        <Icon name="warning-amber" size={22} tone="warning" />
        <View className="flex-1">
          <AppText weight="600">{title}</AppText>
          <AppText variant="small">{message}</AppText>
        </View>
      </View>
      {children}
    </View>
  )
}
