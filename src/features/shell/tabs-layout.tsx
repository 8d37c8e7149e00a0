import { type BottomTabNavigationOptions, Tabs } from "expo-router/js-tabs"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions } from "react-native"
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context"
import { Icon, type IconName } from "@/components/icon"
import { RAIL_MIN_WIDTH } from "@/design/layout"
import { TabBar } from "./tab-bar"

function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ focused }) => <Icon name={icon} tone={focused ? "accent" : "muted"} /> }
}

export function TabsLayout(): ReactNode {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const isRail = useWindowDimensions().width >= RAIL_MIN_WIDTH
  // The bar or the rail already covers one inset, so the screens beside it must not pad for it again.
  const screenInsets = isRail ? { ...insets, left: 0 } : { ...insets, bottom: 0 }

  return (
    <SafeAreaInsetsContext value={screenInsets}>
      <Tabs
        tabBar={(tabBarProps) => <TabBar {...tabBarProps} insets={insets} isRail={isRail} />}
        screenOptions={{
          tabBarPosition: isRail ? "left" : "bottom",
          headerShadowVisible: false,
          headerTitleAlign: "left",
          headerTitleStyle: { fontSize: 22, fontWeight: "700" },
          headerRightContainerStyle: { paddingRight: 8 },
        }}
      >
        <Tabs.Screen name="index" options={createTabOptions(t("common.tabs.library"), "auto-stories")} />
        <Tabs.Screen name="words" options={createTabOptions(t("common.tabs.words"), "style")} />
        <Tabs.Screen name="settings" options={createTabOptions(t("common.tabs.settings"), "settings")} />
      </Tabs>
    </SafeAreaInsetsContext>
  )
}
