import type { ReactNode } from "react"
import { Text, type TextProps, type TextStyle } from "react-native"
import { usePalette } from "@/design/palette-context"

const VARIANT_STYLES = {
  display: { fontSize: 30, lineHeight: 36, fontWeight: "700" },
  heading: { fontSize: 20, lineHeight: 28, fontWeight: "700" },
  title: { fontSize: 18, lineHeight: 26, fontWeight: "600" },
  body: { fontSize: 16, lineHeight: 24 },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>

export type Tone = "text" | "muted" | "accent" | "onAccent" | "success" | "warning" | "danger"

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_STYLES
  tone?: Tone
  weight?: "400" | "500" | "600" | "700"
}

export function AppText({ variant = "body", tone = "text", weight, style, ...textProps }: AppTextProps): ReactNode {
  const palette = usePalette()
  return (
    <Text
      maxFontSizeMultiplier={1.8}
      {...textProps}
      style={[VARIANT_STYLES[variant], { color: palette[tone] }, weight && { fontWeight: weight }, style]}
    />
  )
}
