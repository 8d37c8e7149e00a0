import { useQuery } from "@tanstack/react-query"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { FlatList, View } from "react-native"
import { AppText } from "@/components/app-text"
import { Button } from "@/components/button"
import { EmptyState } from "@/components/empty-state"
import { IconButton } from "@/components/icon-button"
import { LoadError } from "@/components/load-error"
import { LoadingIndicator } from "@/components/loading-indicator"
import { Sheet } from "@/components/sheet"
import { Touchable } from "@/components/touchable"
import type { Bookmark } from "@/db/bookmark-repository"
import { usePalette } from "@/design/palette-context"
import { loadBookmarkExcerpt } from "@/domain/bookmarks/bookmarks"
import { BookText } from "@/features/common/book-text"
import { useReaderBook, useReaderSession, useReaderSheet, useReaderState } from "@/features/reader/reader-context"
import { useFormatters } from "@/i18n/use-formatters"
import { useRuntime } from "@/store/runtime-context"
import { useBookmarks, useDeleteBookmark, usePageBookmark } from "./use-bookmarks"
import { useSectionTitle } from "./use-section-title"

function BookmarkRow({ bookmark }: { bookmark: Bookmark }): ReactNode {
  const { t } = useTranslation()
  const palette = usePalette()
  const runtime = useRuntime()
  const session = useReaderSession()
  const { formatDate, formatPercent } = useFormatters()
  const { id: bookId, targetLang } = useReaderBook()
  const deleteBookmark = useDeleteBookmark()
  const title = useSectionTitle(bookmark)
  const isCurrent = useReaderState(() => session.isOnPage(bookmark))
  const { id, progress, createdAt, ...location } = bookmark
  const { data: excerpt = "" } = useQuery({
    queryKey: ["bookmarkExcerpt", id],
    queryFn: () => loadBookmarkExcerpt(runtime, bookId, location),
    enabled: useReaderSheet("bookmarks").isOpen,
  })
  return (
    <View
      className="flex-row items-center rounded-xl pr-0.5"
      style={isCurrent && { backgroundColor: palette.selected }}
    >
      <Touchable className="flex-1 gap-0.5 rounded-xl px-3 py-3" onPress={() => session.goToLocation(location)}>
        <AppText weight="600" tone={isCurrent ? "accent" : "text"} numberOfLines={1}>
          {title}
        </AppText>
        <BookText language={targetLang} variant="small" numberOfLines={2}>
          {excerpt}
        </BookText>
        <AppText className="pt-0.5" variant="caption" tone="muted">
          {formatPercent(progress)} · {formatDate(createdAt)}
        </AppText>
      </Touchable>
      <IconButton
        icon="delete-outline"
        tone="muted"
        label={t("tools.bookmarks.remove")}
        onPress={() => deleteBookmark(id)}
      />
    </View>
  )
}

function BookmarkList(): ReactNode {
  const { t } = useTranslation()
  const { data: bookmarks, isError, refetch } = useBookmarks()
  const { toggleBookmark } = usePageBookmark()
  if (isError) return <LoadError onRetry={() => void refetch()} />
  if (!bookmarks) return <LoadingIndicator />
  if (bookmarks.length === 0) {
    return (
      <EmptyState
        icon="bookmark-border"
        title={t("tools.bookmarks.emptyTitle")}
        message={t("tools.bookmarks.emptyMessage")}
      >
        <Button label={t("tools.bookmarks.add")} onPress={toggleBookmark} />
      </EmptyState>
    )
  }
  return (
    <FlatList
      data={bookmarks}
      contentContainerStyle={{ gap: 2, paddingHorizontal: 8, paddingTop: 4, paddingBottom: 32 }}
      nestedScrollEnabled
      renderItem={({ item }) => <BookmarkRow bookmark={item} />}
    />
  )
}

export function BookmarksSheet(): ReactNode {
  const { t } = useTranslation()
  const { isOpen, close } = useReaderSheet("bookmarks")
  return (
    <Sheet isOpen={isOpen} onClose={close} title={t("tools.bookmarks.title")} size="full">
      <BookmarkList />
    </Sheet>
  )
}
