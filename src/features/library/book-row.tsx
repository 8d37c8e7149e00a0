import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { AppText } from "@/components/app-text"
import type { Book } from "@/db/book-repository"
import { usePalette } from "@/design/palette-context"
import { openBookScreen } from "./book-navigation"
import { BookPressable } from "./book-pressable"
import { BookStatusLine } from "./book-status-line"
import { LibraryCover } from "./library-cover"
import { CELL_PADDING } from "./library-layout"
import { useBookDisplay } from "./use-book-display"
import type { ListBookActions } from "./use-book-menu"

export const ROW_COVER_WIDTH = 64

export function BookRow({ book, listActions }: { book: Book; listActions: ListBookActions }): ReactNode {
  const palette = usePalette()
  const { languagePair, status, readPercent, accessibilityLabel } = useBookDisplay(book)
  return (
    <BookPressable
      book={book}
      accessibilityLabel={accessibilityLabel}
      actions={listActions(book)}
      style={styles.row}
      overflowPosition={{ top: 2, right: -CELL_PADDING }}
      onPress={() => openBookScreen(book)}
    >
      <LibraryCover book={book} width={ROW_COVER_WIDTH} />
      <View style={styles.text}>
        <View>
          <AppText style={styles.title} weight="600" numberOfLines={2}>
            {book.title}
          </AppText>
          {book.author !== null && (
            <AppText style={styles.author} variant="small" tone="muted" weight="500" numberOfLines={1}>
              {book.author}
            </AppText>
          )}
          <AppText variant="small" tone="muted">
            {languagePair}
          </AppText>
        </View>
        <BookStatusLine status={status} readPercent={readPercent} />
      </View>
      <View style={[styles.separator, { backgroundColor: palette.separator }]} />
    </BookPressable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 14, paddingHorizontal: CELL_PADDING, paddingVertical: 12, borderRadius: 12 },
  text: { flex: 1, justifyContent: "space-between", gap: 6 },
  title: { marginRight: 32, textAlign: "left" },
  author: { textAlign: "left" },
  separator: {
    position: "absolute",
    bottom: 0,
    left: CELL_PADDING + ROW_COVER_WIDTH + 14,
    right: CELL_PADDING,
    height: 1,
  },
})
