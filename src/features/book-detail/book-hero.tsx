import { Image } from "expo-image"
import type { ReactNode } from "react"
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native"
import { AppText } from "@/components/app-text"
import { getClothColor } from "@/components/generated-cover"
import type { Book } from "@/db/book-repository"
import { PaletteProvider } from "@/design/palette-context"
import { applyOpacity, DARK_PALETTE } from "@/design/palettes"
import { useCoverUri } from "@/features/common/use-cover-uri"
import { LibraryCover } from "@/features/library/library-cover"

/** Light text keeps a contrast of 4.5 through it, even over a white cover. */
const SCRIM_COLOR = applyOpacity("#140F0C", 0.62)

/** Taller than any overscroll. */
const OVERSCROLL_HEIGHT = 1000

const LONG_TITLE_LENGTH = 40

interface BookHeroProps {
  book: Book
  coverWidth: number
  style: StyleProp<ViewStyle>
}

/** The cover, title and author over a blurred copy of the cover. It is dark in both appearances. */
export function BookHero({ book, coverWidth, style }: BookHeroProps): ReactNode {
  const coverUri = useCoverUri(book)
  const { title, translatedTitle, author } = book
  const hasSubtitle = translatedTitle !== null && translatedTitle !== title
  const isTitleSmall = coverWidth < 120 || title.length > LONG_TITLE_LENGTH
  return (
    <PaletteProvider palette={DARK_PALETTE}>
      <View style={[styles.hero, style]}>
        <View style={styles.overscrollFill} />
        <View style={[styles.backdrop, { backgroundColor: getClothColor(title) }]} aria-hidden>
          {coverUri !== null && <Image style={styles.blurredCover} source={{ uri: coverUri }} blurRadius={36} />}
          <View style={[StyleSheet.absoluteFill, { backgroundColor: SCRIM_COLOR, opacity: coverUri ? 1 : 0.7 }]} />
        </View>
        <LibraryCover book={book} width={coverWidth} hasShadow />
        <View className="w-full gap-1 px-6" style={!hasSubtitle && styles.subtitleReserve}>
          <AppText
            className="text-center"
            role="heading"
            variant="heading"
            style={!isTitleSmall && styles.largeTitle}
            numberOfLines={4}
          >
            {title}
          </AppText>
          {hasSubtitle && (
            <AppText className="text-center italic" numberOfLines={2}>
              {translatedTitle}
            </AppText>
          )}
          {author !== null && (
            <AppText className="text-center" weight="600" numberOfLines={2}>
              {author}
            </AppText>
          )}
        </View>
      </View>
    </PaletteProvider>
  )
}

const styles = StyleSheet.create({
  hero: { alignItems: "center", justifyContent: "center", gap: 16 },
  overscrollFill: {
    position: "absolute",
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_HEIGHT,
    backgroundColor: DARK_PALETTE.background,
  },
  backdrop: { position: "absolute", inset: 0, overflow: "hidden" },
  // Oversized, because a blur fades out at the image's edges.
  blurredCover: { position: "absolute", inset: -80 },
  // The subtitle's line, so that its arrival does not move the buttons below it during a translation.
  subtitleReserve: { paddingVertical: 14 },
  largeTitle: { fontSize: 26, lineHeight: 32 },
})
