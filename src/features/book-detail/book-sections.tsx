import { FlashList } from "@shopify/flash-list"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { Button } from "@/components/button"
import { GroupHeading } from "@/components/list-group"
import { Notice } from "@/components/notice"
import type { Book } from "@/db/book-repository"
import { MAX_CONTENT_WIDTH } from "@/design/layout"
import { canReadBook } from "@/features/library/book-rules"
import { BookInformation } from "./book-information"
import { ChapterRow } from "./chapter-row"
import { TranslationCard } from "./translation-card"
import { useChapterProgress } from "./use-chapter-progress"

/** How far the translation card reaches up into the hero. */
export const HERO_OVERLAP = 32

const COLUMN_STYLE: ViewStyle = {
  width: "100%",
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: "center",
  paddingHorizontal: 16,
}

// By default the list follows its first row, which would scroll the screen whenever a section above it resizes.
const KEEP_SCROLL_OFFSET = { disabled: true }

interface BookSectionsProps {
  book: Book
  /** Scrolls with the sections. */
  hero: ReactNode
  onScroll: (offset: number) => void
}

/** The chapters come last, because a book can have hundreds. */
export function BookSections({ book, hero, onScroll }: BookSectionsProps): ReactNode {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const { chapters, isError, refetch } = useChapterProgress(book)
  const canRead = canReadBook(book)
  return (
    <FlashList
      data={chapters}
      keyExtractor={({ spineIndex, segmentOrder }) => `${spineIndex}:${segmentOrder}`}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      contentContainerStyle={{ paddingBottom: insets.bottom + 32 }}
      keyboardShouldPersistTaps="handled"
      onScroll={(event) => onScroll(event.nativeEvent.contentOffset.y)}
      ListHeaderComponent={
        <>
          {hero}
          <View className="gap-5 pb-2.5" style={[COLUMN_STYLE, { marginTop: hero ? -HERO_OVERLAP : 16 }]}>
            <TranslationCard book={book} />
            <BookInformation book={book} />
            {chapters.length > 0 && (
              <GroupHeading>{t("bookDetail.chapters.count", { count: chapters.length })}</GroupHeading>
            )}
            {isError && (
              <Notice title={t("bookDetail.chapters.loadError")} message={t("common.error.message")}>
                <Button variant="outlined" label={t("common.retry")} onPress={refetch} />
              </Notice>
            )}
          </View>
        </>
      }
      renderItem={({ item: chapter, index }) => (
        <View style={COLUMN_STYLE}>
          <ChapterRow
            bookId={book.id}
            chapter={chapter}
            index={index}
            isLast={index === chapters.length - 1}
            canRead={canRead}
          />
        </View>
      )}
    />
  )
}
