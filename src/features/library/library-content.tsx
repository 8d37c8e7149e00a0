import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions } from "react-native"
import { Button } from "@/components/button"
import { EmptyState } from "@/components/empty-state"
import { LoadError } from "@/components/load-error"
import type { Book } from "@/db/book-repository"
import { COMPACT_HEIGHT } from "@/design/layout"
import { useBooks } from "@/store/book-queries"
import { usePreferences } from "@/store/preference-store"
import { arrangeBooks, listBooksToContinue } from "./arrange-books"
import { BookList } from "./book-list"
import { computeColumns } from "./library-layout"
import { LibrarySkeleton } from "./library-skeleton"
import { RenameSheet } from "./rename-sheet"
import { useBookMenu } from "./use-book-menu"

const COMPACT_WIDTH = 360

/** From this width two continue-reading cards fit side by side. */
const WIDE_WIDTH = 720

interface LibraryContentProps {
  width: number
  /** Null while the search field is closed. */
  query: string | null
  onImport: () => void
}

export function LibraryContent({ width, query, onImport }: LibraryContentProps): ReactNode {
  const { t, i18n } = useTranslation()
  const { data: books, isError, refetch } = useBooks()
  const layout = usePreferences((preferences) => preferences.libraryLayout)
  const sort = usePreferences((preferences) => preferences.librarySort)
  const [bookToRename, setBookToRename] = useState<Book | null>(null)
  const listActions = useBookMenu({ onRename: setBookToRename })
  const isCompactHeight = useWindowDimensions().height < COMPACT_HEIGHT
  const columns = computeColumns(width, layout, isCompactHeight)

  if (isError) return <LoadError onRetry={() => void refetch()} />
  if (!books) return <LibrarySkeleton layout={layout} {...columns} />
  if (books.length === 0) {
    return (
      <EmptyState icon="auto-stories" title={t("library.empty.title")} message={t("library.empty.message")}>
        <Button icon="add" label={t("library.import.action")} onPress={onImport} />
      </EmptyState>
    )
  }

  const arrangedBooks = arrangeBooks(books, { query: query ?? "", sort, locale: i18n.language })
  return (
    <>
      {arrangedBooks.length === 0 ? (
        <EmptyState
          icon="search-off"
          title={t("library.search.noResults")}
          message={t("library.search.noResultsMessage")}
        />
      ) : (
        <BookList
          // Another layout or order starts again from the top.
          key={`${layout}:${sort}`}
          books={arrangedBooks}
          booksToContinue={query === null ? listBooksToContinue(books).slice(0, width < WIDE_WIDTH ? 1 : 2) : []}
          layout={layout}
          isCompact={isCompactHeight || width < COMPACT_WIDTH}
          listActions={listActions}
          {...columns}
        />
      )}
      <RenameSheet book={bookToRename} onClose={() => setBookToRename(null)} />
    </>
  )
}
