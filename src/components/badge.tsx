import type { ReactNode } from "react"
import { View } from "react-native"
import { usePalette } from "@/design/palette-context"
import { applyOpacity } from "@/design/palettes"
import { AppText, type Tone } from "./app-text"
import { Icon, type IconName } from "./icon"

export type BadgeTone = Exclude<Tone, "text" | "onAccent">

interface BadgeProps {
  label: string
  tone?: BadgeTone
  icon?: IconName
}

export function Badge({ label, tone = "muted", icon }: BadgeProps): ReactNode {
  const palette = usePalette()
  return (
    <View
      className="shrink flex-row items-center gap-1 rounded px-1.5 py-0.5"
      style={{ backgroundColor: applyOpacity(palette[tone], 0.1) }}
    >
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <AppText
        className="shrink"
        variant="small"
        tone={tone}
        weight="500"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </AppText>
    </View>
  )
}
