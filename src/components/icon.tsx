import MaterialIcons from "@expo/vector-icons/MaterialIcons"
import type { ReactNode } from "react"
import { usePalette } from "@/design/palette-context"
import type { Tone } from "./app-text"

export type IconName = keyof typeof MaterialIcons.glyphMap

interface IconProps {
  name: IconName
  size?: number
  tone?: Tone
  /** Overrides `tone`. */
  color?: string
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, size = 24, tone = "text", color }: IconProps): ReactNode {
  const palette = usePalette()
  return <MaterialIcons name={name} size={size} color={color ?? palette[tone]} aria-hidden />
}
