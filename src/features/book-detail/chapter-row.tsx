import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { AppText } from "@/components/app-text"
import { Icon } from "@/components/icon"
import { ProgressRing } from "@/components/progress-ring"
import { Touchable } from "@/components/touchable"
import { usePalette } from "@/design/palette-context"
import { openReader } from "@/features/library/book-navigation"
import { useFormatters } from "@/i18n/use-formatters"
import type { ChapterProgress } from "./chapter-progress"

const CARD_RADIUS = 24

interface ChapterRowProps {
  bookId: string
  chapter: ChapterProgress
  index: number
  isLast: boolean
  canRead: boolean
}

/** The rows are recycled, so each draws its own part of the card around them. */
export function ChapterRow({ bookId, chapter, index, isLast, canRead }: ChapterRowProps): ReactNode {
  const { t } = useTranslation()
  const palette = usePalette()
  const { formatPercent } = useFormatters()
  const title = chapter.title ?? t("bookDetail.chapters.untitled", { position: index + 1 })
  const progress = chapter.translatedCount / chapter.segmentCount
  const failureText = chapter.errorCount > 0 ? t("bookDetail.failedPassages", { count: chapter.errorCount }) : null
  const progressText = t("bookDetail.chapters.progress", { percent: formatPercent(progress) })
  return (
    <View
      style={[
        styles.card,
        index === 0 && styles.firstCard,
        isLast && styles.lastCard,
        { backgroundColor: palette.surface, borderColor: palette.border },
      ]}
    >
      <Touchable
        style={styles.row}
        aria-label={[title, progressText, failureText].filter(Boolean).join(", ")}
        disabled={!canRead}
        onPress={() => openReader(bookId, chapter)}
      >
        <View style={styles.text}>
          <AppText style={styles.title} numberOfLines={2}>
            {title}
          </AppText>
          {failureText !== null && (
            <AppText variant="small" tone="warning">
              {failureText}
            </AppText>
          )}
        </View>
        {progress === 1 ? (
          <Icon name="check-circle" size={22} tone="success" />
        ) : (
          <>
            <AppText variant="small" tone="muted">
              {formatPercent(progress)}
            </AppText>
            <ProgressRing progress={progress} size={20} strokeWidth={3} />
          </>
        )}
      </Touchable>
    </View>
  )
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderTopWidth: 0, overflow: "hidden" },
  firstCard: { borderTopWidth: 1, borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  lastCard: { borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS },
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  title: { textAlign: "left" },
})
