import { Image } from "expo-image"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { AppText } from "@/components/app-text"
import { ProgressBar } from "@/components/progress-bar"
import type { Book } from "@/db/book-repository"
import { SHADOWS } from "@/design/layout"
import { usePalette } from "@/design/palette-context"
import { useCoverUri } from "@/features/common/use-cover-uri"
import { openReader } from "@/features/library/book-navigation"
import { BookPressable } from "@/features/library/book-pressable"
import { LibraryCover } from "@/features/library/library-cover"
import { useBookDisplay } from "@/features/library/use-book-display"
import type { ListBookActions } from "@/features/library/use-book-menu"

interface StartedBookCardProps {
  book: Book
  isCompact: boolean
  listActions: ListBookActions
}

export function StartedBookCard({ book, isCompact, listActions }: StartedBookCardProps): ReactNode {
  const { t } = useTranslation()
  const palette = usePalette()
  const coverUri = useCoverUri(book)
  const { languagePair, readPercent } = useBookDisplay(book)
  const readLabel = t("library.readPercent", { percent: readPercent })
  return (
    <View style={[styles.shadow, { backgroundColor: palette.surface }]}>
      <BookPressable
        book={book}
        accessibilityLabel={[t("library.continueReading"), book.title, readLabel].join(", ")}
        actions={listActions(book)}
        style={[styles.card, { borderColor: palette.border }]}
        overflowPosition={{ top: 4, right: 6 }}
        onPress={() => openReader(book.id)}
      >
        {coverUri !== null && <Image style={styles.tint} source={{ uri: coverUri }} blurRadius={60} aria-hidden />}
        <LibraryCover book={book} width={isCompact ? 80 : 108} hasShadow />
        <View className="flex-1 justify-center gap-3 pr-2">
          <View className="gap-0.5">
            <AppText className="mr-6 text-left" variant={isCompact ? "title" : "heading"} numberOfLines={2}>
              {book.title}
            </AppText>
            <AppText className="text-left" tone="muted" weight="600" numberOfLines={1}>
              {book.author ?? languagePair}
            </AppText>
          </View>
          <View className="gap-2">
            <AppText variant="small" tone="muted" weight="600">
              {readLabel}
            </AppText>
            <ProgressBar progress={book.readingProgress ?? 0} label={t("library.readingProgress")} />
          </View>
        </View>
      </BookPressable>
    </View>
  )
}

const styles = StyleSheet.create({
  shadow: { flex: 1, borderRadius: 24, boxShadow: SHADOWS.card },
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 16,
    padding: 14,
    borderRadius: 24,
    borderWidth: 1,
    overflow: "hidden",
  },
  // Faint enough for muted text to keep a contrast of 4.5 over a black cover.
  tint: { position: "absolute", inset: 0, opacity: 0.06 },
})
