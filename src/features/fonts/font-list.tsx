import { FlashList } from "@shopify/flash-list"
import { type ReactElement, type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { AppText } from "@/components/app-text"
import { EmptyState } from "@/components/empty-state"
import { LoadError } from "@/components/load-error"
import { SearchField } from "@/components/search-field"
import { createListItems, type ListItem } from "./font-list-items"
import { FontRow, SystemFontRow } from "./font-row"
import { useEffectiveFont, useFonts } from "./use-fonts"
import { useSelectFont } from "./use-select-font"

interface FontListProps {
  /** The book's language tags, most important first. Fonts for their scripts are listed first. */
  languages: string[]
  /** Opens the paywall, and resolves with whether the user has Pro afterwards. */
  onRequirePro: () => Promise<boolean>
}

/** Every font, with search. Fills its parent, which needs a bounded height. */
export function FontList({ languages, onRequirePro }: FontListProps): ReactNode {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const [query, setQuery] = useState("")
  const { data: fonts, isError, refetch } = useFonts()
  const selectedFont = useEffectiveFont()
  const selectFont = useSelectFont(onRequirePro)

  if (!fonts) return isError ? <LoadError onRetry={() => void refetch()} /> : null
  const items = createListItems(fonts, languages, query, t)

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.type === "system") {
      return <SystemFontRow isSelected={selectedFont === null} onSelect={() => selectFont(null)} />
    }
    if (item.type === "font") {
      const { font } = item
      return <FontRow font={font} isSelected={selectedFont?.id === font.id} onSelect={() => selectFont(font)} />
    }
    return (
      <AppText className="px-5 pb-1.5 pt-4" role="heading" variant="small" tone="muted" weight="700">
        {item.title}
      </AppText>
    )
  }

  return (
    <View className="flex-1">
      <View className="px-4 pb-2 pt-1">
        <SearchField value={query} onChangeText={setQuery} placeholder={t("fonts.search")} />
      </View>
      {items.length === 0 ? (
        <EmptyState icon="search-off" title={t("fonts.noResults.title")} message={t("fonts.noResults.message")} />
      ) : (
        <FlashList
          // A new query starts at the top.
          key={query}
          data={items}
          extraData={selectedFont}
          renderItem={renderItem}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.type}
          contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}
          automaticallyAdjustKeyboardInsets
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          nestedScrollEnabled
        />
      )}
    </View>
  )
}
