import { MenuView, type MenuAction as NativeMenuAction } from "@react-native-menu/menu"
import type { ReactElement } from "react"
import { View } from "react-native"
import type { MenuAction, MenuProps } from "../menu"

function toNativeAction({ id, title, isChecked, isDestructive, isDisabled }: MenuAction): NativeMenuAction {
  return {
    id,
    title,
    attributes: { destructive: isDestructive ?? false, disabled: isDisabled ?? false },
    // Android draws a checkbox for every action that has a state.
    ...(isChecked !== undefined && { state: isChecked ? "on" : "off" }),
  }
}

export function DeviceMenu({ actions, trigger, children, accessibilityLabel }: MenuProps): ReactElement {
  return (
    <MenuView
      actions={actions.map(toNativeAction)}
      shouldOpenOnLongPress={trigger === "longPress"}
      preferredMenuElementOrder="fixed"
      onPressAction={({ nativeEvent }) => actions.find(({ id }) => id === nativeEvent.event)?.onSelect()}
    >
      {trigger === "press" ? (
        <View accessible accessibilityRole="button" accessibilityLabel={accessibilityLabel}>
          {children}
        </View>
      ) : (
        children
      )}
    </MenuView>
  )
}
