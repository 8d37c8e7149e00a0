import { LinearGradient } from "expo-linear-gradient"
import type { ReactNode } from "react"
import { Text, type TextStyle, View } from "react-native"
import type { Book } from "@/db/book-repository"
import { usePalette } from "@/design/palette-context"
import { applyOpacity } from "@/design/palettes"
import { SERIF_FONT_FAMILY } from "@/design/typography"
import type { PreviewPassage } from "@/domain/export/export-preview"
import type { ReadingMode } from "@/epub/content/content-types"
import { getDirectionStyle } from "@/features/common/book-text"

/** Short enough for an original and its translation to fit the page together. */
const BILINGUAL_LINE_COUNT = 3

interface PagePreviewProps {
  book: Book
  mode: ReadingMode
  passages: PreviewPassage[]
  height: number
}

/** A miniature page with the book's own text. Decorative, so it ignores the system text size. */
export function PagePreview({ book, mode, passages, height }: PagePreviewProps): ReactNode {
  const palette = usePalette()
  const isBilingual = mode === "bilingual"

  function renderText(text: string, language: string, style?: TextStyle): ReactNode {
    return (
      <Text
        allowFontScaling={false}
        numberOfLines={isBilingual ? BILINGUAL_LINE_COUNT : undefined}
        style={[
          { fontFamily: SERIF_FONT_FAMILY, fontSize: 11, lineHeight: 15, color: palette.text },
          getDirectionStyle(language),
          style,
        ]}
      >
        {text}
      </Text>
    )
  }

  return (
    <View
      aria-hidden
      className="gap-2 overflow-hidden rounded-2xl px-3 pt-3"
      style={{ height, backgroundColor: palette.background }}
    >
      {passages.map(({ original, translation }, index) => (
        <View key={index} className="gap-1">
          {isBilingual && renderText(original, book.sourceLang)}
          {renderText(translation, book.targetLang, { opacity: isBilingual ? 0.6 : 1 })}
        </View>
      ))}
      <LinearGradient
        colors={[applyOpacity(palette.background, 0), palette.background]}
        locations={[0, 0.8]}
        style={{ position: "absolute", left: 0, right: 0, bottom: 0, height: height / 4 }}
      />
    </View>
  )
}
