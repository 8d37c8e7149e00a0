import { FlashList } from "@shopify/flash-list"
import { Stack } from "expo-router"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { AppText } from "@/components/app-text"
import { Button } from "@/components/button"
import { EmptyState } from "@/components/empty-state"
import { ListRow } from "@/components/list-row"
import { SearchField } from "@/components/search-field"
import { Sheet } from "@/components/sheet"
import { MAX_CONTENT_WIDTH } from "@/design/layout"
import { usePalette } from "@/design/palette-context"
import { matchesQuery } from "@/features/common/matches-query"
import { LICENSE_NOTICES, type LicenseNotice } from "./license-notices"
import { openLink } from "./open-link"

function Separator(): ReactNode {
  return <View className="mx-4 h-px" style={{ backgroundColor: usePalette().separator }} />
}

function LicenseText({ notice: { text, license } }: { notice: LicenseNotice }): ReactNode {
  const { t } = useTranslation()
  if (text !== null) {
    return (
      <AppText variant="small" selectable>
        {text}
      </AppText>
    )
  }
  return (
    <>
      <AppText tone="muted">{license}</AppText>
      <Button
        variant="tonal"
        icon="open-in-new"
        label={t("settings.licenses.readOnline")}
        onPress={() => openLink(`https://spdx.org/licenses/${license}.html`)}
      />
    </>
  )
}

export function LicensesScreen(): ReactNode {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const [query, setQuery] = useState("")
  // The notice outlives `isOpen`, so that the sheet keeps its text while it slides away.
  const [selection, setSelection] = useState<{ notice?: LicenseNotice; isOpen: boolean }>({ isOpen: false })
  const notices = LICENSE_NOTICES.filter(({ name }) => matchesQuery([name], query))

  function openNotice(notice: LicenseNotice): void {
    Keyboard.dismiss()
    setSelection({ notice, isOpen: true })
  }

  return (
    <View className="flex-1 items-center" style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
      <Stack.Screen options={{ title: t("settings.licenses.title") }} />
      <View className="w-full flex-1" style={{ maxWidth: MAX_CONTENT_WIDTH }}>
        <View className="px-4 pb-2 pt-4">
          <SearchField value={query} onChangeText={setQuery} placeholder={t("settings.licenses.search")} />
        </View>
        {notices.length === 0 ? (
          <EmptyState
            icon="search-off"
            title={t("settings.licenses.noResults")}
            message={t("settings.licenses.noResultsHint")}
          />
        ) : (
          <FlashList
            data={notices}
            keyExtractor={({ name }) => name}
            contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}
            maintainVisibleContentPosition={{ disabled: true }}
            automaticallyAdjustKeyboardInsets
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            ItemSeparatorComponent={Separator}
            renderItem={({ item }) => (
              <ListRow title={item.name} detail={item.license ?? undefined} onPress={() => openNotice(item)} />
            )}
          />
        )}
      </View>
      <Sheet
        isOpen={selection.isOpen}
        title={selection.notice?.name ?? ""}
        onClose={() => setSelection({ ...selection, isOpen: false })}
      >
        {selection.notice && <LicenseText notice={selection.notice} />}
      </Sheet>
    </View>
  )
}
