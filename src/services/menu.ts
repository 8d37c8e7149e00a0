import type { ComponentType, ReactNode } from "react"

export interface MenuAction {
  id: string
  title: string
  isChecked?: boolean
  isDestructive?: boolean
  isDisabled?: boolean
  onSelect: () => void
}

export interface MenuProps {
  actions: MenuAction[]
  trigger: "press" | "longPress"
  /**
   * With the "press" trigger the menu is the button, so `children` must not be pressable.
   * With "longPress", a Pressable child keeps its tap and must spread LONG_PRESS_CHILD_PROPS. Menus cannot be nested.
   */
  children: ReactNode
  accessibilityLabel?: string
}

/** A flat native menu anchored to its children. */
export type Menu = ComponentType<MenuProps>

/** The native menu does not cancel the touch, so without these props the release after a long press fires `onPress`. */
export const LONG_PRESS_CHILD_PROPS = { delayLongPress: 350, onLongPress: (): void => undefined }
