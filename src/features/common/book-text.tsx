import type { ComponentProps, ReactNode } from "react"
import { Text } from "react-native"
import { AppText } from "@/components/app-text"
import { usePalette } from "@/design/palette-context"
import type { Excerpt } from "@/domain/search/excerpts"
import { getTextDirection } from "@/epub/language"

type BookTextProps = ComponentProps<typeof AppText> & { language: string }

export function getDirectionStyle(language: string): { writingDirection: "ltr" | "rtl"; textAlign: "left" | "right" } {
  const writingDirection = getTextDirection(language)
  return { writingDirection, textAlign: writingDirection === "rtl" ? "right" : "left" }
}

/** Text from a book, aligned and announced in its own language. */
export function BookText({ language, style, ...textProps }: BookTextProps): ReactNode {
  return <AppText accessibilityLanguage={language} style={[getDirectionStyle(language), style]} {...textProps} />
}

export function ExcerptText({ excerpt, ...textProps }: BookTextProps & { excerpt: Excerpt }): ReactNode {
  const palette = usePalette()
  return (
    <BookText tone="muted" {...textProps}>
      {excerpt.before}
      <Text style={{ color: palette.accent, fontWeight: "700" }}>{excerpt.match}</Text>
      {excerpt.after}
    </BookText>
  )
}
