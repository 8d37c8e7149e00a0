import { type MouseEvent, type PointerEvent, type ReactNode, useRef, useState } from "react"
import { View } from "react-native"
import { AppText } from "@/components/app-text"
import { Icon } from "@/components/icon"
import { Touchable } from "@/components/touchable"
import { SHADOWS } from "@/design/layout"
import { usePalette } from "@/design/palette-context"
import type { MenuAction, MenuProps } from "@/services/menu"
import { Overlay } from "./overlay"

const LONG_PRESS_MS = 500
const MENU_WIDTH = 240
const ITEM_HEIGHT = 48
const EDGE_MARGIN = 8

/** react-native-web ignores the press of a right click, and logs a warning when it sees the release. */
export function ignoreRightClickReleases(): void {
  window.addEventListener("mouseup", (event) => event.button !== 0 && event.stopPropagation(), true)
}

interface Point {
  x: number
  y: number
}

function MenuPopup({
  actions,
  anchor,
  onClose,
}: {
  actions: MenuAction[]
  anchor: Point
  onClose: () => void
}): ReactNode {
  const palette = usePalette()
  const maxTop = window.innerHeight - actions.length * ITEM_HEIGHT - 3 * EDGE_MARGIN
  const position = {
    left: Math.max(EDGE_MARGIN, anchor.x - MENU_WIDTH),
    top: Math.max(EDGE_MARGIN, Math.min(anchor.y, maxTop)),
    maxHeight: window.innerHeight - 2 * EDGE_MARGIN,
  }
  return (
    <Overlay
      role="menu"
      label="Menu"
      scrimColor="transparent"
      style={{ ...position, width: MENU_WIDTH, borderRadius: 16, overflowY: "auto", boxShadow: SHADOWS.floating }}
      onDismiss={onClose}
    >
      <View className="py-2" style={{ backgroundColor: palette.surface }}>
        {actions.map((action) => (
          <Touchable
            key={action.id}
            role="menuitem"
            className="min-h-12 flex-row items-center justify-between gap-2 px-4"
            disabled={action.isDisabled}
            style={action.isDisabled && { opacity: 0.4 }}
            onPress={() => {
              onClose()
              action.onSelect()
            }}
          >
            <AppText tone={action.isDestructive ? "danger" : "text"}>{action.title}</AppText>
            {action.isChecked && <Icon name="check" size={20} tone="accent" />}
          </Touchable>
        ))}
      </View>
    </Overlay>
  )
}

/** A long press is a held pointer or a right click. */
export function BrowserMenu({ actions, trigger, children, accessibilityLabel }: MenuProps): ReactNode {
  const [anchor, setAnchor] = useState<Point | null>(null)
  const longPressTimer = useRef<number>(undefined)

  function openBelowTrigger(event: MouseEvent): void {
    event.stopPropagation()
    const { right, bottom } = event.currentTarget.getBoundingClientRect()
    setAnchor({ x: right, y: bottom })
  }

  function openAtPointer(event: MouseEvent): void {
    event.preventDefault()
    setAnchor({ x: Math.min(event.clientX + MENU_WIDTH, window.innerWidth - EDGE_MARGIN), y: event.clientY })
  }

  function cancelLongPress(): void {
    clearTimeout(longPressTimer.current)
  }

  const triggerProps =
    trigger === "press"
      ? { role: "button", tabIndex: 0, "aria-label": accessibilityLabel, onClick: openBelowTrigger }
      : {
          onContextMenu: openAtPointer,
          onPointerDown: (event: PointerEvent) => {
            longPressTimer.current = window.setTimeout(() => openAtPointer(event), LONG_PRESS_MS)
          },
          onPointerUp: cancelLongPress,
          onPointerLeave: cancelLongPress,
        }

  return (
    <>
      <div {...triggerProps} style={{ display: "flex", flexDirection: "column", cursor: "pointer" }}>
        {children}
      </div>
      {anchor && <MenuPopup actions={actions} anchor={anchor} onClose={() => setAnchor(null)} />}
    </>
  )
}
