import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/app-text"
import { Icon } from "@/components/icon"
import type { Book } from "@/db/book-repository"
import { usePalette } from "@/design/palette-context"
import { applyOpacity } from "@/design/palettes"
import { useFormatters } from "@/i18n/use-formatters"

interface ExportNoticeProps {
  tone: "warning" | "danger"
  title?: string
  message: string
}

export function ExportNotice({ tone, title, message }: ExportNoticeProps): ReactNode {
  const palette = usePalette()
  return (
    <View
      accessible
      role={tone === "danger" ? "alert" : undefined}
      className="flex-row gap-2.5 rounded-2xl px-3.5 py-3"
      style={{ backgroundColor: applyOpacity(palette[tone], 0.12) }}
    >
      <Icon name={tone === "danger" ? "error-outline" : "info-outline"} size={20} tone={tone} />
      <View className="flex-1">
        {title && (
          <AppText variant="small" weight="600">
            {title}
          </AppText>
        )}
        <AppText variant="small">{message}</AppText>
      </View>
    </View>
  )
}

/** Says what the export will lack. Renders nothing for a complete book. */
export function IncompleteBookNotice({ book }: { book: Book }): ReactNode {
  const { t } = useTranslation()
  const { formatPercent } = useFormatters()
  const untranslatedCount = book.segmentCount - book.translatedCount
  const hasPendingSegments = untranslatedCount > book.errorCount
  const messages = [
    hasPendingSegments && t("export.partial", { percent: formatPercent(book.progress) }),
    !hasPendingSegments && untranslatedCount > 0 && t("export.untranslated", { count: untranslatedCount }),
    book.unreadableHrefs.length > 0 && t("export.unreadable", { count: book.unreadableHrefs.length }),
  ].filter(Boolean)
  return messages.length > 0 && <ExportNotice tone="warning" message={messages.join("\n")} />
}
