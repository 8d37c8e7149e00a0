import { FlashList } from "@shopify/flash-list"
import { useMutation } from "@tanstack/react-query"
import { useRouter } from "expo-router"
import { Tabs } from "expo-router/js-tabs"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { AppText } from "@/components/app-text"
import { Button } from "@/components/button"
import { EmptyState } from "@/components/empty-state"
import { LoadError } from "@/components/load-error"
import { SearchField } from "@/components/search-field"
import type { SavedWord } from "@/db/word-repository"
import { exportWords } from "@/domain/words/export-words"
import { EngineAttribution } from "@/features/common/engine-attribution"
import { matchesQuery } from "@/features/common/matches-query"
import { useRuntime } from "@/store/runtime-context"
import { WordCard } from "./word-card"
import { useSavedWords } from "./word-queries"

const MIN_COLUMN_WIDTH = 400

function ExportButton(): ReactNode {
  const { t } = useTranslation()
  const runtime = useRuntime()
  const { mutate, isPending } = useMutation({ mutationFn: () => exportWords(runtime) })
  return (
    <Button
      variant="text"
      icon="ios-share"
      label={t("tools.words.export")}
      isLoading={isPending}
      onPress={() => mutate()}
    />
  )
}

function WordList({ words }: { words: SavedWord[] }): ReactNode {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const columnCount = Math.max(1, Math.floor(useWindowDimensions().width / MIN_COLUMN_WIDTH))
  const [query, setQuery] = useState("")
  const matchingWords = words.filter(({ text, translation, sentence, bookTitle }) =>
    matchesQuery([text, translation, sentence, bookTitle], query),
  )
  return (
    <View className="flex-1" style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
      <View className="px-4 pb-1.5 pt-3">
        <SearchField value={query} onChangeText={setQuery} placeholder={t("tools.words.search")} />
      </View>
      {matchingWords.length === 0 ? (
        <EmptyState icon="search-off" title={t("tools.noResults", { query })} message={t("tools.words.noResults")} />
      ) : (
        <FlashList
          key={columnCount}
          data={matchingWords}
          keyExtractor={({ id }) => id}
          numColumns={columnCount}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: 10, paddingBottom: insets.bottom + 24 }}
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          renderItem={({ item }) => (
            <View className="grow p-1.5">
              <WordCard word={item} />
            </View>
          )}
          ListFooterComponent={
            <View className="gap-1 pt-3">
              <AppText className="text-center" variant="small" tone="muted">
                {t("tools.words.count", { count: matchingWords.length })}
              </AppText>
              <EngineAttribution />
            </View>
          }
        />
      )}
    </View>
  )
}

export function WordsScreen(): ReactNode {
  const { t } = useTranslation()
  const router = useRouter()
  const { data: words, isError, refetch } = useSavedWords()
  const hasWords = words !== undefined && words.length > 0
  return (
    <>
      <Tabs.Screen options={{ headerRight: () => hasWords && <ExportButton /> }} />
      {!words && isError && <LoadError onRetry={() => void refetch()} />}
      {hasWords && <WordList words={words} />}
      {words?.length === 0 && (
        <EmptyState icon="style" title={t("tools.words.emptyTitle")} message={t("tools.words.emptyMessage")}>
          <Button variant="tonal" label={t("common.goToLibrary")} onPress={() => router.navigate("/")} />
        </EmptyState>
      )}
    </>
  )
}
