import { Tabs } from "expo-router/js-tabs"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { SearchField } from "@/components/search-field"
import { ImportBanner } from "@/features/import/import-banner"
import { useImport } from "@/features/import/use-import"
import { useBooks } from "@/store/book-queries"
import { LibraryContent } from "./library-content"
import { LibraryHeaderActions } from "./library-header-actions"

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const windowWidth = useWindowDimensions().width
  // Narrower than the window beside the navigation rail.
  const [measuredWidth, setMeasuredWidth] = useState<number | null>(null)
  const [searchText, setSearchText] = useState<string | null>(null)
  const hasBooks = (useBooks().data?.length ?? 0) > 0
  const query = hasBooks ? searchText : null
  const { importFromPicker } = useImport()

  function startImport(): void {
    setSearchText(null)
    importFromPicker()
  }

  return (
    <View className="flex-1" style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
      <Tabs.Screen
        options={{
          headerRight: () =>
            hasBooks && (
              <LibraryHeaderActions
                isSearching={query !== null}
                onToggleSearch={() => setSearchText(query === null ? "" : null)}
                onImport={startImport}
              />
            ),
        }}
      />
      <ImportBanner />
      {query !== null && (
        <View className="px-4 pb-1 pt-3">
          <SearchField
            value={query}
            onChangeText={setSearchText}
            placeholder={t("library.search.placeholder")}
            autoFocus
          />
        </View>
      )}
      <View
        className="flex-1"
        // A hidden screen can report a width of 0.
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setMeasuredWidth(layout.width)}
      >
        <LibraryContent width={measuredWidth ?? windowWidth} query={query} onImport={startImport} />
      </View>
    </View>
  )
}
