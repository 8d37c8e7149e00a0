import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import { AppText } from "@/components/app-text"
import { COVER_HEIGHT_RATIO } from "@/components/book-cover"
import type { Book } from "@/db/book-repository"
import { openBookScreen } from "./book-navigation"
import { BookPressable } from "./book-pressable"
import { BookStatusLine } from "./book-status-line"
import { LibraryCover } from "./library-cover"
import { CELL_PADDING } from "./library-layout"
import { useBookDisplay } from "./use-book-display"
import type { ListBookActions } from "./use-book-menu"

const MAX_FONT_SCALE = 1.3

interface BookCardProps {
  book: Book
  width: number
  listActions: ListBookActions
}

export function BookCard({ book, width, listActions }: BookCardProps): ReactNode {
  const { languagePair, status, readPercent, accessibilityLabel } = useBookDisplay(book)
  return (
    <BookPressable
      book={book}
      accessibilityLabel={accessibilityLabel}
      actions={listActions(book)}
      style={styles.card}
      pressedStyle={styles.pressed}
      overflowPosition={{ top: CELL_PADDING + width * COVER_HEIGHT_RATIO + 20, right: -CELL_PADDING }}
      onPress={() => openBookScreen(book)}
    >
      <LibraryCover book={book} width={width} />
      <AppText style={styles.title} weight="600" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {book.title}
      </AppText>
      <AppText
        style={styles.languagePair}
        variant="small"
        tone="muted"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {languagePair}
      </AppText>
      <BookStatusLine status={status} readPercent={readPercent} />
    </BookPressable>
  )
}

const styles = StyleSheet.create({
  card: { padding: CELL_PADDING, paddingBottom: 16 },
  pressed: { opacity: 0.7 },
  title: { marginTop: 8, textAlign: "left" },
  languagePair: { minHeight: 20, marginBottom: 6, marginRight: 26, fontSize: 13 },
})
