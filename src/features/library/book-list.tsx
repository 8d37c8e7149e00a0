import { FlashList, type FlashListRef } from "@shopify/flash-list"
import { useScrollToTop } from "expo-router"
import { type ReactElement, type ReactNode, useEffect, useRef } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/app-text"
import type { Book } from "@/db/book-repository"
import type { Preferences } from "@/domain/preferences"
import { BookCard } from "./book-card"
import { BookRow } from "./book-row"
import { CELL_PADDING, LIST_PADDING, type LibraryColumns } from "./library-layout"
import { StartedBookCard } from "./started-book-card"
import type { ListBookActions } from "./use-book-menu"

// By default the list follows its first visible book, which would hide a book inserted above it.
const KEEP_SCROLL_OFFSET = { disabled: true }

interface BookListProps extends LibraryColumns {
  books: Book[]
  booksToContinue: Book[]
  layout: Preferences["libraryLayout"]
  isCompact: boolean
  listActions: ListBookActions
}

function ListLabel({ label, detail }: { label: string; detail?: string }): ReactNode {
  return (
    <View className="flex-row items-baseline justify-between gap-3">
      <AppText className="shrink" role="heading" tone="muted" weight="700">
        {label}
      </AppText>
      {detail !== undefined && (
        <AppText variant="small" tone="muted">
          {detail}
        </AppText>
      )}
    </View>
  )
}

export function BookList({
  books,
  booksToContinue,
  layout,
  columnCount,
  itemWidth,
  isCompact,
  listActions,
}: BookListProps): ReactNode {
  const { t } = useTranslation()
  const listRef = useRef<FlashListRef<Book>>(null)
  useScrollToTop(listRef)

  const isImporting = books[0]?.status === "importing"
  useEffect(() => {
    if (isImporting) listRef.current?.scrollToOffset({ offset: 0, animated: true })
  }, [isImporting])

  function renderBook({ item: book }: { item: Book }): ReactElement {
    return layout === "grid" ? (
      <BookCard book={book} width={itemWidth} listActions={listActions} />
    ) : (
      <BookRow book={book} listActions={listActions} />
    )
  }

  return (
    <FlashList
      ref={listRef}
      data={books}
      numColumns={columnCount}
      keyExtractor={(book) => book.id}
      renderItem={renderBook}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      contentContainerStyle={{ padding: LIST_PADDING }}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        booksToContinue.length === 0 ? null : (
          <View className="gap-6" style={{ padding: CELL_PADDING, paddingBottom: 4 }}>
            <View className="gap-2.5">
              <ListLabel label={t("library.continueReading")} />
              <View className="flex-row items-start gap-3">
                {booksToContinue.map((book) => (
                  <StartedBookCard key={book.id} book={book} isCompact={isCompact} listActions={listActions} />
                ))}
              </View>
            </View>
            <ListLabel label={t("library.allBooks")} detail={t("library.bookCount", { count: books.length })} />
          </View>
        )
      }
    />
  )
}
