import type { BottomTabBarProps } from "expo-router/js-tabs"
import type { ReactNode } from "react"
import { View } from "react-native"
import { AppText } from "@/components/app-text"
import { Touchable } from "@/components/touchable"
import { usePalette } from "@/design/palette-context"

interface TabBarProps extends BottomTabBarProps {
  isRail: boolean
}

/** A bottom bar on narrow windows, and a rail at the leading edge on wide ones. */
export function TabBar({ state, descriptors, navigation, insets, isRail }: TabBarProps): ReactNode {
  const palette = usePalette()
  const barStyle = isRail
    ? { paddingTop: insets.top + 12, paddingLeft: insets.left, width: insets.left + 92, borderRightWidth: 1, gap: 8 }
    : { flexDirection: "row" as const, paddingBottom: insets.bottom, paddingHorizontal: 8, borderTopWidth: 1 }

  return (
    <View role="tablist" style={[{ backgroundColor: palette.surface, borderColor: palette.border }, barStyle]}>
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options
        const isSelected = index === state.index
        const tone = isSelected ? "accent" : "muted"

        function selectTab(): void {
          const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true })
          if (!event.defaultPrevented) navigation.navigate(route.name)
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            className="items-center gap-1 py-2"
            style={!isRail && { flex: 1 }}
            pressedStyle={{ opacity: 0.6 }}
            onPress={selectTab}
          >
            <View
              className="h-8 w-16 items-center justify-center overflow-hidden rounded-2xl"
              style={{ backgroundColor: isSelected ? palette.selected : "transparent" }}
            >
              {options?.tabBarIcon?.({ focused: isSelected, color: palette[tone], size: 24 })}
            </View>
            <AppText variant="caption" weight="600" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.15}>
              {options?.title}
            </AppText>
          </Touchable>
        )
      })}
    </View>
  )
}
