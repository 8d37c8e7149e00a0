import { Stack, useLocalSearchParams } from "expo-router"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/app-text"
import { Button } from "@/components/button"
import { EmptyState } from "@/components/empty-state"
import { Icon } from "@/components/icon"
import { IconButton } from "@/components/icon-button"
import { ListGroup } from "@/components/list-group"
import { ListRow } from "@/components/list-row"
import { LoadError } from "@/components/load-error"
import { ScrollScreen } from "@/components/scroll-screen"
import { SearchField } from "@/components/search-field"
import type { Book } from "@/db/book-repository"
import type { TermDraft } from "@/domain/glossary/glossary-terms"
import { matchesQuery } from "@/features/common/matches-query"
import { NotFoundScreen } from "@/features/shell/not-found-screen"
import { useLanguagePairName } from "@/i18n/language-names"
import { useBook } from "@/store/book-queries"
import { useGlossaryTerms } from "./glossary-queries"
import { TermSheet } from "./term-sheet"

const NEW_TERM: TermDraft = { sourceText: "", targetText: "" }

/** A shorter list fits on the screen. */
const MIN_SEARCHABLE_TERM_COUNT = 9

function TermList({ book, onOpenTerm }: { book: Book; onOpenTerm: (term: TermDraft) => void }): ReactNode {
  const { t } = useTranslation()
  const getPairName = useLanguagePairName()
  const { data: terms, isError, refetch } = useGlossaryTerms(book.id)
  const [query, setQuery] = useState("")

  if (isError) return <LoadError onRetry={() => void refetch()} />
  if (!terms) return null
  if (terms.length === 0) {
    return (
      <EmptyState icon="spellcheck" title={t("tools.glossary.emptyTitle")} message={t("tools.glossary.emptyMessage")}>
        <Button icon="add" label={t("tools.glossary.add")} onPress={() => onOpenTerm(NEW_TERM)} />
      </EmptyState>
    )
  }
  const matchingTerms = terms.filter(({ sourceText, targetText }) => matchesQuery([sourceText, targetText], query))
  return (
    <ScrollScreen>
      <View className="px-4">
        <AppText variant="heading" numberOfLines={2}>
          {book.title}
        </AppText>
        <AppText tone="muted">{getPairName(book)}</AppText>
      </View>
      {(terms.length >= MIN_SEARCHABLE_TERM_COUNT || query !== "") && (
        <SearchField value={query} onChangeText={setQuery} placeholder={t("tools.search.title")} />
      )}
      {matchingTerms.length === 0 ? (
        <AppText className="text-center" tone="muted">
          {t("tools.noResults", { query })}
        </AppText>
      ) : (
        <ListGroup footer={t("tools.glossary.footer")}>
          {matchingTerms.map((term) => (
            <ListRow
              key={term.id}
              title={term.sourceText}
              detail={term.targetText === null ? t("tools.glossary.keep") : `→ ${term.targetText}`}
              accessory={<Icon name="chevron-right" tone="muted" />}
              onPress={() => onOpenTerm(term)}
            />
          ))}
        </ListGroup>
      )}
    </ScrollScreen>
  )
}

export function GlossaryScreen(): ReactNode {
  const { t } = useTranslation()
  const { bookId } = useLocalSearchParams<{ bookId: string }>()
  const { data: book, isError, refetch } = useBook(bookId)
  const [{ term, isOpen }, setForm] = useState({ term: NEW_TERM, isOpen: false })
  const openTerm = (openedTerm: TermDraft): void => setForm({ term: openedTerm, isOpen: true })

  if (book === null) return <NotFoundScreen />
  return (
    <>
      <Stack.Screen
        options={{
          title: t("tools.glossary.title"),
          headerRight: () => (
            <IconButton icon="add" label={t("tools.glossary.add")} onPress={() => openTerm(NEW_TERM)} />
          ),
        }}
      />
      {!book && isError && <LoadError onRetry={() => void refetch()} />}
      {book && <TermList book={book} onOpenTerm={openTerm} />}
      {book && <TermSheet book={book} term={term} isOpen={isOpen} onClose={() => setForm({ term, isOpen: false })} />}
    </>
  )
}
