import type { ReactNode } from "react"
import type { ViewStyle } from "react-native"
import type { Tone } from "@/components/app-text"
import { Icon, type IconName } from "@/components/icon"
import { Touchable } from "@/components/touchable"
import { SHADOWS } from "@/design/layout"
import { CONTROL_SIZE } from "../use-reader-layout"
import { useReaderTheme } from "../use-reader-theme"

export const PRESSED_CONTROL_STYLE: ViewStyle = { transform: [{ scale: 0.94 }] }

/** The fill, shadow and shape that every floating control shares. */
export function useControlStyle(): ViewStyle {
  const { control } = useReaderTheme()
  return { backgroundColor: control, boxShadow: SHADOWS.floating, borderRadius: 26, minHeight: CONTROL_SIZE }
}

interface RoundButtonProps {
  icon: IconName
  /** The accessibility label. */
  label: string
  tone?: Tone
  onPress: () => void
}

export function RoundButton({ icon, label, tone, onPress }: RoundButtonProps): ReactNode {
  return (
    <Touchable
      className="items-center justify-center"
      style={[useControlStyle(), { width: CONTROL_SIZE }]}
      pressedStyle={PRESSED_CONTROL_STYLE}
      hitSlop={3}
      aria-label={label}
      onPress={onPress}
    >
      <Icon name={icon} tone={tone} />
    </Touchable>
  )
}
