import type { ReactNode } from "react"
import type { StyleProp, ViewStyle } from "react-native"
import type { Tone } from "./app-text"
import { Icon, type IconName } from "./icon"
import { Touchable } from "./touchable"

interface IconButtonProps {
  icon: IconName
  /** The accessibility label. */
  label: string
  onPress: () => void
  tone?: Tone
  isDisabled?: boolean
  style?: StyleProp<ViewStyle>
}

export function IconButton({ icon, label, onPress, tone, isDisabled = false, style }: IconButtonProps): ReactNode {
  return (
    <Touchable
      className="h-11 w-11 items-center justify-center rounded-full"
      style={[isDisabled && { opacity: 0.4 }, style]}
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
    >
      <Icon name={icon} tone={tone} />
    </Touchable>
  )
}
