import type { ReactNode } from "react"
import { View } from "react-native"
import { AppText } from "@/components/app-text"
import { Icon, type IconName } from "@/components/icon"
import { usePalette } from "@/design/palette-context"

/** Explains why content is missing. `children` is the button that resolves it. */
export function MissingContentNotice({
  icon,
  message,
  children,
}: {
  icon: IconName
  message: string
  children?: ReactNode
}): ReactNode {
  const palette = usePalette()
  return (
    <View className="gap-3 rounded-2xl p-4" style={{ backgroundColor: palette.surface }}>
      <View className="flex-row items-center gap-3">
        <Icon name={icon} size={22} tone="accent" />
        <AppText className="flex-1" variant="small">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  )
}
