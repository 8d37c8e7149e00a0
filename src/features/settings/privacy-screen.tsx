import { Stack } from "expo-router"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/app-text"
import { Icon } from "@/components/icon"
import { ListGroup } from "@/components/list-group"
import { ScrollScreen } from "@/components/scroll-screen"
import { useRuntime } from "@/store/runtime-context"

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation()
  const { provider } = useRuntime().translationEngine
  const topics = [
    { key: "books", icon: "lock-outline" },
    { key: "diagnostics", icon: "insights" },
    { key: provider, icon: "translate" },
    { key: "network", icon: "storefront" },
  ] as const
  return (
    <ScrollScreen>
      <Stack.Screen options={{ title: t("settings.privacy.title") }} />
      <ListGroup>
        {topics.map(({ key, icon }) => (
          <View key={key} className="flex-row gap-3 p-4">
            <Icon name={icon} size={22} tone="accent" />
            <View className="flex-1 gap-1">
              <AppText role="heading" weight="600">
                {t(`settings.privacy.${key}.title`)}
              </AppText>
              <AppText tone="muted">{t(`settings.privacy.${key}.text`)}</AppText>
            </View>
          </View>
        ))}
      </ListGroup>
    </ScrollScreen>
  )
}
