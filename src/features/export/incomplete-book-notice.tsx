import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Notice } from "@/components/notice"
import type { Book } from "@/db/book-repository"
import { useFormatters } from "@/i18n/use-formatters"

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
  return messages.length > 0 && <Notice message={messages.join("\n")} />
}
