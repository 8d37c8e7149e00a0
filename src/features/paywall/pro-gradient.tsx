import { LinearGradient } from "expo-linear-gradient"
import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import { usePalette } from "@/design/palette-context"

const LIGHT_COLORS = ["#A9581B", "#692F0E"] as const
const DARK_COLORS = ["#7C4116", "#38200F"] as const

/** Has a contrast above 4.5 on every part of the gradient. */
export const ON_GRADIENT_COLOR = "#FFF8EC"

/** Fills its parent with the terracotta that identifies Pro. */
export function ProGradient(): ReactNode {
  const { isDark } = usePalette()
  return (
    <LinearGradient
      colors={isDark ? DARK_COLORS : LIGHT_COLORS}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  )
}
