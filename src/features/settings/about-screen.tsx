import Constants from "expo-constants"
import { Image } from "expo-image"
import { Stack, useRouter } from "expo-router"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/app-text"
import { Icon } from "@/components/icon"
import { ListGroup } from "@/components/list-group"
import { ListRow } from "@/components/list-row"
import { ScrollScreen } from "@/components/scroll-screen"
import { useRuntime } from "@/store/runtime-context"
import appIcon from "../../../assets/icons/icon.png"
import { openLink } from "./open-link"

const GOOGLE_TRANSLATE_URL = "https://translate.google.com"

/** Google's attribution terms prescribe this wording, so it is not localized. */
const GOOGLE_DISCLAIMER =
  "THIS SERVICE MAY CONTAIN TRANSLATIONS POWERED BY GOOGLE. GOOGLE DISCLAIMS ALL WARRANTIES RELATED TO THE " +
  "TRANSLATIONS, EXPRESS OR IMPLIED, INCLUDING ANY WARRANTIES OF ACCURACY, RELIABILITY, AND ANY IMPLIED WARRANTIES " +
  "OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT."

function AttributionSection(): ReactNode {
  const { t } = useTranslation()
  const { provider } = useRuntime().translationEngine
  return (
    <ListGroup title={t("settings.attribution.title")}>
      <View className="gap-3 p-4">
        <AppText tone="muted">{t(`settings.attribution.${provider}`)}</AppText>
        {provider === "google" && (
          <AppText variant="caption" tone="muted">
            {GOOGLE_DISCLAIMER}
          </AppText>
        )}
      </View>
      {provider === "google" && (
        <ListRow
          title={t("settings.attribution.googleLink")}
          accessory={<Icon name="open-in-new" size={20} tone="muted" />}
          onPress={() => openLink(GOOGLE_TRANSLATE_URL)}
        />
      )}
    </ListGroup>
  )
}

export function AboutScreen(): ReactNode {
  const { t } = useTranslation()
  const router = useRouter()
  return (
    <ScrollScreen>
      <Stack.Screen options={{ title: t("settings.about.title") }} />
      <View className="items-center gap-1 py-4">
        <Image source={appIcon} alt="" style={{ width: 96, height: 96, borderRadius: 22, marginBottom: 12 }} />
        <AppText variant="display">{Constants.expoConfig?.name}</AppText>
        <AppText variant="small" tone="muted" selectable>
          {t("settings.about.version", { version: Constants.expoConfig?.version })}
        </AppText>
        <AppText className="mt-2 max-w-72 text-center">{t("settings.about.tagline")}</AppText>
      </View>
      <ListGroup>
        <ListRow
          icon="lock-outline"
          title={t("settings.privacy.title")}
          hasChevron
          onPress={() => router.push("/about/privacy")}
        />
        <ListRow
          icon="article"
          title={t("settings.licenses.title")}
          hasChevron
          onPress={() => router.push("/about/licenses")}
        />
      </ListGroup>
      <AttributionSection />
    </ScrollScreen>
  )
}
