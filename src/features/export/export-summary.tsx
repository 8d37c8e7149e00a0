import type { ReactNode } from "react"
import { View } from "react-native"
import { AppText } from "@/components/app-text"
import { BookCover } from "@/components/book-cover"
import type { Book } from "@/db/book-repository"
import { getExportTitle } from "@/domain/export/export-title"
import type { ReadingMode } from "@/epub/content/content-types"
import { useCoverUri } from "@/features/common/use-cover-uri"
import { useLanguagePairName } from "@/i18n/language-names"

export function ExportCover({ book, width }: { book: Book; width: number }): ReactNode {
  const imageUri = useCoverUri(book)
  return <BookCover title={book.title} author={book.author} imageUri={imageUri} width={width} hasShadow />
}

/** The book as another reading app will list it. */
export function ExportSummary({ book, mode }: { book: Book; mode: ReadingMode }): ReactNode {
  const getPairName = useLanguagePairName()
  return (
    <View className="flex-row items-center gap-4 px-1">
      <ExportCover book={book} width={56} />
      <View className="flex-1 gap-0.5">
        <AppText variant="title" numberOfLines={2}>
          {getExportTitle(book, mode)}
        </AppText>
        <AppText variant="small" tone="muted">
          {getPairName(book)}
        </AppText>
      </View>
    </View>
  )
}
