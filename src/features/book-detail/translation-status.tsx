import { type ReactNode, useSyncExternalStore } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/app-text"
import { Icon } from "@/components/icon"
import { ProgressRing } from "@/components/progress-ring"
import { useIsQueued } from "@/features/library/use-book-display"
import { useFormatters } from "@/i18n/use-formatters"
import { useRuntime } from "@/store/runtime-context"
import { describeTranslation, type TranslationFacts } from "./describe-translation"

function useRemainingMinutes(bookId: string): number | null {
  const { events, translationQueue } = useRuntime()
  return useSyncExternalStore(
    (onChange) => events.subscribe(onChange),
    () => {
      const remainingSeconds = translationQueue.getRemainingSeconds(bookId)
      if (remainingSeconds === null) return null
      return remainingSeconds < 60 ? 0 : Math.round(remainingSeconds / 60)
    },
  )
}

export function TranslationStatus(facts: Pick<TranslationFacts, "book" | "pairProblem" | "needsDownload">): ReactNode {
  const { t } = useTranslation()
  const { formatPercent } = useFormatters()
  const { book } = facts
  const isQueued = useIsQueued(book)
  const remainingMinutes = useRemainingMinutes(book.id)
  const { title, message, tone, icon } = describeTranslation(t, { ...facts, isQueued, remainingMinutes })
  const percent = formatPercent(book.progress)
  return (
    <View
      className="flex-row items-center gap-4"
      accessible
      role="status"
      aria-label={[title, icon ? null : percent, message].filter(Boolean).join(", ")}
    >
      <ProgressRing progress={book.progress} size={60} strokeWidth={4} tone={tone}>
        {icon ? (
          <Icon name={icon} size={26} tone={tone} />
        ) : (
          <AppText variant="small" weight="700" allowFontScaling={false} style={{ fontVariant: ["tabular-nums"] }}>
            {percent}
          </AppText>
        )}
      </ProgressRing>
      <View className="flex-1">
        <AppText weight="700">{title}</AppText>
        <AppText variant="small" tone="muted">
          {message}
        </AppText>
      </View>
    </View>
  )
}
