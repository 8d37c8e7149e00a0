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
  /** With the "press" trigger the menu is the button, so `children` must not be pressable. */
  children: ReactNode
  accessibilityLabel?: string
}

/** A flat native menu anchored to its children. */
export type Menu = ComponentType<MenuProps>
