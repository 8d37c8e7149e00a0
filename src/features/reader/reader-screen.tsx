import { useLocalSearchParams } from "expo-router"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { EmptyState } from "@/components/empty-state"
import { LoadError } from "@/components/load-error"
import type { BookLocation } from "@/db/reading-repository"
import { PaletteProvider } from "@/design/palette-context"
import { useBook } from "@/store/book-queries"
import { LoadingPage } from "./book-page"
import { LeaveButton } from "./leave-button"
import { Reader } from "./reader"
import { useOpenedBook } from "./use-opened-book"
import { ReaderThemeContext, useSelectedTheme } from "./use-reader-theme"

function parseLocation(spineIndex?: string, segmentOrder = "0"): BookLocation | null {
  const location = { spineIndex: Number(spineIndex), segmentOrder: Number(segmentOrder), characterOffset: 0 }
  return Object.values(location).every(Number.isInteger) ? location : null
}

function ReaderContent(): ReactNode {
  const { t } = useTranslation()
  const { bookId, spineIndex, segmentOrder } = useLocalSearchParams<{
    bookId: string
    spineIndex?: string
    segmentOrder?: string
  }>()
  const { data: book, isError: hasBookError, refetch: refetchBook } = useBook(bookId)
  const { data: openedBook, isError: hasOpenError, refetch: reopenBook } = useOpenedBook(bookId)

  if (book === null) {
    return (
      <EmptyState icon="menu-book" title={t("common.notFound.title")} message={t("common.notFound.message")}>
        <LeaveButton variant="filled" />
      </EmptyState>
    )
  }
  if (book && openedBook) {
    return (
      <Reader
        key={`${bookId}:${spineIndex}:${segmentOrder}`}
        book={book}
        openedBook={openedBook}
        requestedLocation={parseLocation(spineIndex, segmentOrder)}
      />
    )
  }
  if (!hasBookError && !hasOpenError) return <LoadingPage />
  return (
    <LoadError onRetry={() => void Promise.all([refetchBook(), reopenBook()])}>
      <LeaveButton />
    </LoadError>
  )
}

export function ReaderScreen(): ReactNode {
  const theme = useSelectedTheme()
  return (
    <ReaderThemeContext value={theme}>
      <PaletteProvider palette={theme.palette}>
        <View className="flex-1 overflow-hidden" style={{ backgroundColor: theme.page }}>
          <ReaderContent />
        </View>
      </PaletteProvider>
    </ReaderThemeContext>
  )
}
