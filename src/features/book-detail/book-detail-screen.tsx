import { useIsFocused, useLocalSearchParams } from "expo-router"
import { useHeaderHeight } from "expo-router/react-navigation"
import { type ReactNode, useState } from "react"
import { ActivityIndicator, ScrollView, useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { LoadError } from "@/components/load-error"
import type { Book } from "@/db/book-repository"
import { usePalette } from "@/design/palette-context"
import { NotFoundScreen } from "@/features/shell/not-found-screen"
import { useBook } from "@/store/book-queries"
import { BookDetailHeader } from "./book-detail-header"
import { BookHero } from "./book-hero"
import { BookSections, HERO_OVERLAP } from "./book-sections"

/** From this width the hero is a pane beside the sections. */
const SPLIT_MIN_WIDTH = 640

/** Past this scroll offset the header gets its fill, before the title would slide under its icons. */
const HEADER_FILL_OFFSET = 64

function HeroBanner({ book }: { book: Book }): ReactNode {
  const headerHeight = useHeaderHeight()
  const { height } = useWindowDimensions()
  return (
    <BookHero
      book={book}
      // Small enough for the main button to be visible without scrolling.
      coverWidth={Math.min(176, Math.max(72, Math.round((height - 340) * 0.3)))}
      style={{ paddingTop: headerHeight - 8, paddingBottom: HERO_OVERLAP + 20 }}
    />
  )
}

function HeroPane({ book }: { book: Book }): ReactNode {
  const insets = useSafeAreaInsets()
  const { width, height } = useWindowDimensions()
  const paneWidth = Math.min(440, Math.round(width * 0.38))
  return (
    <View style={{ width: paneWidth + insets.left }}>
      <ScrollView contentContainerClassName="grow" bounces={false}>
        <BookHero
          book={book}
          coverWidth={Math.round(Math.min(paneWidth * 0.6, height * 0.28))}
          style={{ flexGrow: 1, paddingLeft: insets.left, paddingTop: 16, paddingBottom: insets.bottom + 16 }}
        />
      </ScrollView>
    </View>
  )
}

/** Both layouts share one tree, so that a rotation keeps the scroll offset and an open sheet. */
function BookDetail({ book }: { book: Book }): ReactNode {
  const headerHeight = useHeaderHeight()
  const insets = useSafeAreaInsets()
  const isSplit = useWindowDimensions().width >= SPLIT_MIN_WIDTH
  const [isScrolled, setIsScrolled] = useState(false)
  return (
    <View className="flex-1 flex-row" style={{ paddingTop: isSplit ? headerHeight : 0, paddingRight: insets.right }}>
      <BookDetailHeader book={book} isOverHero={!isSplit && !isScrolled} />
      {isSplit && <HeroPane book={book} />}
      <View className="flex-1">
        <BookSections
          book={book}
          hero={!isSplit && <HeroBanner book={book} />}
          onScroll={(offset) => setIsScrolled(offset >= HEADER_FILL_OFFSET)}
        />
      </View>
    </View>
  )
}

export function BookDetailScreen(): ReactNode {
  const { bookId } = useLocalSearchParams<{ bookId: string }>()
  const palette = usePalette()
  const isFocused = useIsFocused()
  const { data: book, isError, refetch } = useBook(bookId)

  if (isError) return <LoadError onRetry={() => void refetch()} />
  // A deleted book's screen is still sliding away, and must not announce an error.
  if (book === null) return isFocused && <NotFoundScreen />
  if (!book || book.status === "importing") return <ActivityIndicator className="flex-1" color={palette.accent} />
  return <BookDetail book={book} />
}
