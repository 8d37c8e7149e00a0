import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native"
import { Icon } from "@/components/icon"
import { Touchable } from "@/components/touchable"
import type { Book } from "@/db/book-repository"
import { LONG_PRESS_CHILD_PROPS, type MenuAction } from "@/services/menu"
import { useRuntime } from "@/store/runtime-context"

interface BookPressableProps {
  book: Book
  accessibilityLabel: string
  actions: MenuAction[]
  style: StyleProp<ViewStyle>
  pressedStyle?: ViewStyle
  /** Where the overflow button lies over `children`. */
  overflowPosition: Pick<ViewStyle, "top" | "right" | "bottom">
  onPress: () => void
  children: ReactNode
}

/** Gives a book its tap, long-press menu and overflow button. An importing book has none of them. */
export function BookPressable({
  book,
  accessibilityLabel,
  actions,
  style,
  pressedStyle,
  overflowPosition,
  onPress,
  children,
}: BookPressableProps): ReactNode {
  const { t } = useTranslation()
  const { Menu } = useRuntime()

  if (book.status === "importing") {
    return (
      <View style={style} accessible role="button" aria-disabled aria-busy aria-label={accessibilityLabel}>
        {children}
      </View>
    )
  }
  return (
    <View>
      <Menu trigger="longPress" actions={actions}>
        <Touchable
          {...LONG_PRESS_CHILD_PROPS}
          style={style}
          pressedStyle={pressedStyle}
          aria-label={accessibilityLabel}
          onPress={onPress}
        >
          {children}
        </Touchable>
      </Menu>
      <View style={[styles.overflow, overflowPosition]}>
        <Menu trigger="press" actions={actions} accessibilityLabel={t("library.actions.more", { title: book.title })}>
          <View style={styles.overflowTarget}>
            <Icon name="more-horiz" size={20} tone="muted" />
          </View>
        </Menu>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  overflow: { position: "absolute" },
  overflowTarget: { width: 44, height: 44, alignItems: "center", justifyContent: "center" },
})
