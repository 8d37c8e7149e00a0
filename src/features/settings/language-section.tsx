import { useQuery } from "@tanstack/react-query"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { ListGroup } from "@/components/list-group"
import { ListRow } from "@/components/list-row"
import { Sheet } from "@/components/sheet"
import { resolveDeviceTargetLang } from "@/domain/translation/default-language"
import { LanguagePicker } from "@/features/language-picker/language-picker"
import { LanguageRow } from "@/features/language-picker/language-row"
import { getNativeLanguageName, useLanguageName } from "@/i18n/language-names"
import { INTERFACE_LANGUAGES, resolveInterfaceLanguage } from "@/i18n/resources"
import { usePreferences, useUpdatePreferences } from "@/store/preference-store"
import { useRuntime } from "@/store/runtime-context"

function TargetLanguageRow(): ReactNode {
  const { t } = useTranslation()
  const runtime = useRuntime()
  const getLanguageName = useLanguageName()
  const updatePreferences = useUpdatePreferences()
  const selectedTag = usePreferences((preferences) => preferences.defaultTargetLang)
  const [isOpen, setIsOpen] = useState(false)
  const { data: deviceTag } = useQuery({
    queryKey: ["deviceTargetLang"],
    queryFn: () => resolveDeviceTargetLang(runtime),
  })
  const deviceLanguageName = deviceTag && getLanguageName(deviceTag)
  return (
    <>
      <ListRow
        icon="translate"
        title={t("settings.languages.target")}
        value={selectedTag === null ? deviceLanguageName : getLanguageName(selectedTag)}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <LanguagePicker
        isOpen={isOpen}
        title={t("settings.languages.target")}
        selectedTag={selectedTag}
        defaultOption={{
          label: t("settings.languages.device"),
          detail: deviceLanguageName,
          onSelect: () => updatePreferences({ defaultTargetLang: null }),
        }}
        onSelect={(defaultTargetLang) => updatePreferences({ defaultTargetLang })}
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}

function InterfaceLanguageRow(): ReactNode {
  const { t, i18n } = useTranslation()
  const { getDeviceLanguages } = useRuntime()
  const getLanguageName = useLanguageName()
  const updatePreferences = useUpdatePreferences()
  const selectedTag = usePreferences((preferences) => preferences.interfaceLanguage)
  const [isOpen, setIsOpen] = useState(false)

  function selectLanguage(interfaceLanguage: string | null): void {
    setIsOpen(false)
    updatePreferences({ interfaceLanguage })
  }

  return (
    <>
      <ListRow
        icon="language"
        title={t("settings.languages.interface")}
        value={getNativeLanguageName(i18n.language)}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t("settings.languages.interface")} onClose={() => setIsOpen(false)}>
        <View className="-mx-3" role="radiogroup">
          <LanguageRow
            name={t("settings.languages.device")}
            detail={getNativeLanguageName(resolveInterfaceLanguage(getDeviceLanguages()))}
            isSelected={selectedTag === null}
            onPress={() => selectLanguage(null)}
          />
          {INTERFACE_LANGUAGES.map((tag) => (
            <LanguageRow
              key={tag}
              name={getNativeLanguageName(tag)}
              detail={getLanguageName(tag)}
              isSelected={tag === selectedTag}
              onPress={() => selectLanguage(tag)}
            />
          ))}
        </View>
      </Sheet>
    </>
  )
}

export function LanguageSection(): ReactNode {
  const { t } = useTranslation()
  return (
    <ListGroup title={t("settings.languages.title")} footer={t("settings.languages.footer")}>
      <InterfaceLanguageRow />
      <TargetLanguageRow />
    </ListGroup>
  )
}
