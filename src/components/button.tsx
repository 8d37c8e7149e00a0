import type { ReactNode } from "react"
import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native"
import { usePalette } from "@/design/palette-context"
import { applyOpacity } from "@/design/palettes"
import { AppText, type Tone } from "./app-text"
import { Icon, type IconName } from "./icon"
import { Touchable } from "./touchable"

type ButtonVariant = "filled" | "tonal" | "outlined" | "text" | "destructive"

const LABEL_TONES: Record<ButtonVariant, Tone> = {
  filled: "onAccent",
  tonal: "accent",
  outlined: "text",
  text: "accent",
  destructive: "danger",
}

interface ButtonProps {
  label: string
  onPress: () => void
  /** A screen has one "filled" button. */
  variant?: ButtonVariant
  icon?: IconName
  isDisabled?: boolean
  isLoading?: boolean
  style?: StyleProp<ViewStyle>
}

export function Button({
  label,
  onPress,
  variant = "filled",
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactNode {
  const palette = usePalette()
  const tone = LABEL_TONES[variant]
  const variantStyles: Partial<Record<ButtonVariant, ViewStyle>> = {
    filled: { backgroundColor: palette.accent },
    tonal: { backgroundColor: palette.selected },
    outlined: { borderWidth: 1, borderColor: applyOpacity(palette.muted, 0.4) },
  }
  return (
    <Touchable
      className="min-h-12 flex-row items-center justify-center gap-2 rounded-full px-5 py-2"
      style={[variantStyles[variant], isDisabled && { opacity: 0.5 }, style]}
      pressedStyle={{ backgroundColor: variant === "filled" ? palette.accentPressed : palette.pressed }}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      onPress={onPress}
    >
      {isLoading ? <ActivityIndicator color={palette[tone]} /> : icon && <Icon name={icon} size={20} tone={tone} />}
      <AppText className="shrink text-center" tone={tone} weight="600">
        {label}
      </AppText>
    </Touchable>
  )
}
