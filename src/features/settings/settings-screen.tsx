import Constants from "expo-constants"
import { useRouter } from "expo-router"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Switch } from "react-native"
import { ListGroup } from "@/components/list-group"
import { ListRow } from "@/components/list-row"
import { ScrollScreen } from "@/components/scroll-screen"
import { usePalette } from "@/design/palette-context"
import { LIGHT_PALETTE } from "@/design/palettes"
import { useDownloadedFontBytes } from "@/features/fonts/use-fonts"
import { useFormatters } from "@/i18n/use-formatters"
import { usePreferences, useUpdatePreferences } from "@/store/preference-store"
import { LanguageSection } from "./language-section"
import { ProSection } from "./pro-section"

function DiagnosticsRow(): ReactNode {
  const { t } = useTranslation()
  const palette = usePalette()
  const isEnabled = usePreferences((preferences) => preferences.isDiagnosticsEnabled)
  const updatePreferences = useUpdatePreferences()
  return (
    <ListRow
      icon="insights"
      title={t("settings.diagnostics.title")}
      accessory={
        <Switch
          aria-label={t("settings.diagnostics.title")}
          value={isEnabled}
          onValueChange={(isDiagnosticsEnabled) => updatePreferences({ isDiagnosticsEnabled })}
          trackColor={{ true: palette.accent, false: palette.muted }}
          thumbColor={LIGHT_PALETTE.onAccent}
          hitSlop={12}
        />
      }
    />
  )
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation()
  const router = useRouter()
  const { formatFileSize } = useFormatters()
  const fontBytes = useDownloadedFontBytes()
  return (
    <ScrollScreen>
      <ProSection />
      <LanguageSection />
      <ListGroup title={t("settings.storage.title")}>
        <ListRow
          icon="text-fields"
          title={t("settings.storage.fonts")}
          value={fontBytes > 0 ? formatFileSize(fontBytes) : t("settings.storage.none")}
          hasChevron
          onPress={() => router.push("/fonts")}
        />
      </ListGroup>
      <ListGroup title={t("settings.privacy.title")} footer={t("settings.diagnostics.footer")}>
        <DiagnosticsRow />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="info-outline"
          title={t("settings.about.title")}
          value={Constants.expoConfig?.version}
          hasChevron
          onPress={() => router.push("/about")}
        />
      </ListGroup>
    </ScrollScreen>
  )
}
