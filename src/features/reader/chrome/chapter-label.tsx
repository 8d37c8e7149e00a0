import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/app-text"
import { useFormatters } from "@/i18n/use-formatters"
import { useReaderBook, useReaderState } from "../reader-context"
import { useChapterTitle } from "../use-navigation-entries"

export function ChapterLabel(): ReactNode {
  const { t } = useTranslation()
  const { formatPercent } = useFormatters()
  const title = useChapterTitle()
  const { status, progress } = useReaderBook()
  const page = useReaderState((state) => state.page)
  const details = [
    page && t("reader.pageIndicator", { page: page.pageNumber, total: page.pageCount }),
    status === "translating" && t("reader.translating", { percent: formatPercent(progress) }),
  ]

  return (
    <View className="flex-1 items-center" style={{ pointerEvents: "none" }}>
      <AppText role="heading" variant="small" weight="600" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {title}
      </AppText>
      <AppText
        variant="caption"
        tone="muted"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={{ fontVariant: ["tabular-nums"] }}
      >
        {details.filter(Boolean).join(" · ")}
      </AppText>
    </View>
  )
}
