import type { ReactNode } from "react"
import { ActivityIndicator } from "react-native"
import { BookCover, COVER_HEIGHT_RATIO, getCoverRadius } from "@/components/book-cover"
import type { Book } from "@/db/book-repository"
import { usePalette } from "@/design/palette-context"
import { useCoverUri } from "@/features/common/use-cover-uri"

interface LibraryCoverProps {
  book: Book
  width: number
  hasShadow?: boolean
}

/** The cover of a stored book, or a spinner of the same size while it imports. */
export function LibraryCover({ book, width, hasShadow }: LibraryCoverProps): ReactNode {
  const palette = usePalette()
  const coverUri = useCoverUri(book)
  if (book.status === "importing") {
    const height = Math.round(width * COVER_HEIGHT_RATIO)
    return (
      <ActivityIndicator
        style={{ width, height, borderRadius: getCoverRadius(width), backgroundColor: palette.placeholder }}
        color={palette.accent}
        size={width > 100 ? "large" : "small"}
      />
    )
  }
  return <BookCover title={book.title} author={book.author} imageUri={coverUri} width={width} hasShadow={hasShadow} />
}
