import type { ReactNode } from "react"
import { View } from "react-native"
import { AppText } from "@/components/app-text"
import { Touchable } from "@/components/touchable"
import { useSelectionMenu } from "@/features/reading-tools/use-selection-menu"
import { useControlStyle } from "./round-button"

/**
 * The actions for selected text on iOS. The WebView's custom menu is unusable there, because it opens only after a
 * long press and does not return once a selection handle has moved.
 */
export function SelectionBar(): ReactNode {
  const { items, onSelect } = useSelectionMenu()
  return (
    <View className="max-w-full flex-row self-center px-1" style={useControlStyle()}>
      {items.map(({ id, label }) => (
        <Touchable key={id} className="h-11 shrink justify-center rounded-full px-4" onPress={() => onSelect(id)}>
          <AppText variant="small" weight="600" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  )
}
