import { type ReactNode, useState } from "react"
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native"
import { usePalette } from "@/design/palette-context"

interface TouchableProps extends Omit<PressableProps, "style" | "onPressIn" | "onPressOut"> {
  style?: StyleProp<ViewStyle>
  /** Defaults to the palette's pressed fill. */
  pressedStyle?: ViewStyle
}

/** A button with press feedback. It holds the state itself, because NativeWind drops a function `style`. */
export function Touchable({ style, pressedStyle, ...pressableProps }: TouchableProps): ReactNode {
  const palette = usePalette()
  const [isPressed, setIsPressed] = useState(false)
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, isPressed && (pressedStyle ?? { backgroundColor: palette.pressed })]}
    />
  )
}
