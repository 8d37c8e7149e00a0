import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, FlatList, View } from "react-native"
import { EmptyState } from "@/components/empty-state"
import { LoadError } from "@/components/load-error"
import { SearchField } from "@/components/search-field"
import { Sheet } from "@/components/sheet"
import { usePalette } from "@/design/palette-context"
import { getNativeLanguageName, useLanguageName } from "@/i18n/language-names"
import { useSupportedLanguages } from "./engine-queries"
import { arrangeLanguageOptions } from "./language-options"
import { LanguageRow, PairStatusBadge } from "./language-row"

interface LanguageListProps {
  /** Null selects `defaultOption`. */
  selectedTag: string | null
  /** The other side of the pair. With it, each row shows whether its pair is installed. */
  counterpart?: { sourceLang: string } | { targetLang: string }
  /** A first row that is not a language, such as "Device language". */
  defaultOption?: { label: string; detail?: string; onSelect: () => void }
  onSelect: (tag: string) => void
  /** Also called after a selection. */
  onClose: () => void
}

function LanguageList({ selectedTag, counterpart, defaultOption, onSelect, onClose }: LanguageListProps): ReactNode {
  const { t, i18n } = useTranslation()
  const palette = usePalette()
  const getLanguageName = useLanguageName()
  const { data: supportedTags, isError, refetch } = useSupportedLanguages()
  const [query, setQuery] = useState("")

  if (isError) return <LoadError onRetry={() => void refetch()} />
  if (!supportedTags) return <ActivityIndicator className="flex-1" color={palette.accent} />

  // A book's language can be one that the engine lacks.
  const tags = selectedTag === null || selectedTag === "und" ? supportedTags : [selectedTag, ...supportedTags]
  const options = arrangeLanguageOptions(
    [...new Set(tags)].map((tag) => ({ tag, name: getLanguageName(tag), nativeName: getNativeLanguageName(tag) })),
    { query, selectedTag, locale: i18n.language },
  )

  return (
    <>
      <View className="px-4 pb-2 pt-1">
        <SearchField value={query} onChangeText={setQuery} placeholder={t("library.languagePicker.search")} />
      </View>
      {options.length === 0 ? (
        <EmptyState
          icon="search-off"
          title={t("library.languagePicker.noResults")}
          message={t("library.languagePicker.noResultsMessage")}
        />
      ) : (
        <FlatList
          role="radiogroup"
          contentContainerStyle={{ paddingHorizontal: 8, paddingBottom: 32 }}
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          nestedScrollEnabled
          initialNumToRender={14}
          data={options}
          keyExtractor={({ tag }) => tag}
          ListHeaderComponent={
            defaultOption && query === "" ? (
              <LanguageRow
                name={defaultOption.label}
                detail={defaultOption.detail}
                isSelected={selectedTag === null}
                onPress={() => {
                  onClose()
                  defaultOption.onSelect()
                }}
              />
            ) : null
          }
          renderItem={({ item: { tag, name, nativeName } }) => (
            <LanguageRow
              name={name}
              detail={nativeName}
              isSelected={tag === selectedTag}
              accessory={counterpart && <PairStatusBadge sourceLang={tag} targetLang={tag} {...counterpart} />}
              onPress={() => {
                onClose()
                onSelect(tag)
              }}
            />
          )}
        />
      )}
    </>
  )
}

interface LanguagePickerProps extends LanguageListProps {
  isOpen: boolean
  title: string
}

/** A searchable sheet of the engine's languages. */
export function LanguagePicker({ isOpen, title, ...listProps }: LanguagePickerProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={listProps.onClose} title={title} size="full">
      <LanguageList {...listProps} />
    </Sheet>
  )
}
