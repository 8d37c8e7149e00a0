import type { ReactNode } from "react"
import { View } from "react-native"
import { usePalette } from "@/design/palette-context"
import { applyOpacity } from "@/design/palettes"
import { AppText } from "./app-text"
import { Icon, type IconName } from "./icon"

const DEFAULT_ICONS = { muted: "info-outline", warning: "warning-amber", danger: "error-outline" } as const

export type NoticeTone = keyof typeof DEFAULT_ICONS

interface NoticeProps {
  tone?: NoticeTone
  icon?: IconName
  title?: string
  message: string
  /** For the result of the user's last action, which a screen reader announces. */
  isAlert?: boolean
  /** A button that resolves the problem. */
  children?: ReactNode
}

/** A tinted message within a screen that stays usable. */
export function Notice({ tone = "warning", icon, title, message, isAlert = false, children }: NoticeProps): ReactNode {
  const palette = usePalette()
  return (
    <View className="gap-3 rounded-2xl px-4 py-3" style={{ backgroundColor: applyOpacity(palette[tone], 0.12) }}>
      <View className="flex-row gap-2.5" accessible role={isAlert ? "alert" : undefined}>
        <Icon name={icon ?? DEFAULT_ICONS[tone]} size={20} tone={tone} />
        <View className="flex-1">
          {title && (
            <AppText variant="small" weight="600" maxFontSizeMultiplier={1.3}>
              {title}
            </AppText>
          )}
          <AppText variant="small" maxFontSizeMultiplier={1.3}>
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </View>
  )
}
