import { FlashList } from "@shopify/flash-list"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/app-text"
import { Badge } from "@/components/badge"
import { EmptyState } from "@/components/empty-state"
import { LoadError } from "@/components/load-error"
import { LoadingIndicator } from "@/components/loading-indicator"
import { SearchField } from "@/components/search-field"
import { Sheet } from "@/components/sheet"
import { Touchable } from "@/components/touchable"
import { usePalette } from "@/design/palette-context"
import { MAX_HIT_COUNT, type SearchHit } from "@/domain/search/book-search"
import { getHitExcerpt } from "@/domain/search/excerpts"
import { ExcerptText } from "@/features/common/book-text"
import { useReaderBook, useReaderSheet, useReaderState } from "@/features/reader/reader-context"
import { useShowHit } from "./search-bar"
import { useToolState } from "./tool-context"
import { type SearchResults, useBookSearch } from "./use-book-search"
import { useSectionTitle } from "./use-section-title"

function HitRow({ hit, isCurrent, onPress }: { hit: SearchHit; isCurrent: boolean; onPress: () => void }): ReactNode {
  const { t } = useTranslation()
  const palette = usePalette()
  const { sourceLang, targetLang } = useReaderBook()
  const title = useSectionTitle(hit.passage)
  const isOriginal = hit.passage.side === "original"
  return (
    <Touchable
      className="gap-1 border-t px-5 py-3"
      style={[{ borderColor: palette.separator }, isCurrent && { backgroundColor: palette.selected }]}
      onPress={onPress}
    >
      <View className="flex-row items-center justify-between gap-3">
        <AppText className="flex-1" variant="small" weight="600" numberOfLines={1}>
          {title}
        </AppText>
        {isOriginal && <Badge label={t("tools.passage.original")} />}
      </View>
      <ExcerptText language={isOriginal ? sourceLang : targetLang} excerpt={getHitExcerpt(hit)} numberOfLines={2} />
    </Touchable>
  )
}

function HitList({ results: { hits, status, query } }: { results: SearchResults }): ReactNode {
  const { t } = useTranslation()
  const showHit = useShowHit()
  const currentIndex = useToolState(({ hitCursor }) => hitCursor?.index)
  const countKey = hits.length < MAX_HIT_COUNT ? "tools.search.resultCount" : "tools.search.firstResults"
  return (
    <>
      <AppText className="px-5 pb-2.5 pt-1" variant="small" tone="muted" aria-live="polite">
        {status === "complete" ? t(countKey, { count: hits.length }) : t("tools.search.searching")}
      </AppText>
      <FlashList
        key={query}
        data={hits}
        initialScrollIndex={currentIndex && currentIndex < hits.length ? currentIndex - 1 : undefined}
        contentContainerStyle={{ paddingBottom: 32 }}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        nestedScrollEnabled
        renderItem={({ item, index }) => (
          <HitRow hit={item} isCurrent={index === currentIndex} onPress={() => showHit({ hits, index })} />
        )}
      />
    </>
  )
}

interface SearchContentProps {
  query: string
  results: SearchResults | null
  onRetry: () => void
}

function SearchContent({ query, results, onRetry }: SearchContentProps): ReactNode {
  const { t } = useTranslation()
  const mode = useReaderState((state) => state.mode)
  const scopeMessage = t(`tools.search.scope.${mode}`)
  if (query === "") return <EmptyState icon="search" title={t("tools.search.promptTitle")} message={scopeMessage} />
  if (results?.status === "failed") return <LoadError onRetry={onRetry} />
  if (!results || results.query === "") return <LoadingIndicator />
  if (results.hits.length > 0) return <HitList results={results} />
  return <EmptyState icon="search-off" title={t("tools.noResults", { query: results.query })} message={scopeMessage} />
}

export function SearchSheet(): ReactNode {
  const { t } = useTranslation()
  const { isOpen, close } = useReaderSheet("search")
  const showHit = useShowHit()
  const [text, setText] = useState("")
  const query = text.trim()
  const { results, retry } = useBookSearch(query, isOpen)

  function changeText(newText: string): void {
    setText(newText)
    showHit(null)
  }

  return (
    <Sheet isOpen={isOpen} onClose={close} title={t("tools.search.title")} size="full">
      <View className="px-4 pb-2 pt-1">
        <SearchField
          value={text}
          onChangeText={changeText}
          placeholder={t("tools.search.placeholder")}
          autoFocus={text === ""}
        />
      </View>
      <SearchContent query={query} results={results} onRetry={retry} />
    </Sheet>
  )
}
