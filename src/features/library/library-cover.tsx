import type { ReactNode } from "react"
import { ActivityIndicator, StyleSheet, View } from "react-native"
import { BookCover, getCoverRadius } from "@/components/book-cover"
import type { Book } from "@/db/book-repository"
import { usePalette } from "@/design/palette-context"
import { applyOpacity } from "@/design/palettes"
import { useCoverUri } from "./use-book-display"

interface LibraryCoverProps {
  book: Book
  width: number
  hasShadow?: boolean
}

/** The cover of a stored book, dimmed under a spinner while it imports. */
export function LibraryCover({ book, width, hasShadow }: LibraryCoverProps): ReactNode {
  const palette = usePalette()
  const coverUri = useCoverUri(book)
  return (
    <View style={{ width }}>
      <BookCover title={book.title} author={book.author} imageUri={coverUri} width={width} hasShadow={hasShadow} />
      {book.status === "importing" && (
        <ActivityIndicator
          style={[
            StyleSheet.absoluteFill,
            { borderRadius: getCoverRadius(width), backgroundColor: applyOpacity(palette.placeholder, 0.88) },
          ]}
          color={palette.accent}
          size={width > 100 ? "large" : "small"}
        />
      )}
    </View>
  )
}
