import { router } from "expo-router"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { AppText } from "@/components/app-text"
import { ListGroup } from "@/components/list-group"
import { ListRow } from "@/components/list-row"
import { Notice } from "@/components/notice"
import { Touchable } from "@/components/touchable"
import type { Book } from "@/db/book-repository"
import { ExportHistory } from "@/features/export/export-history"
import { useFormatters } from "@/i18n/use-formatters"

/** About three lines on a phone. */
const COLLAPSED_DESCRIPTION_LENGTH = 140

function Description({ text }: { text: string }): ReactNode {
  const { t } = useTranslation()
  const [isExpanded, setIsExpanded] = useState(false)
  if (text.length <= COLLAPSED_DESCRIPTION_LENGTH) {
    return (
      <AppText className="p-4" tone="muted">
        {text}
      </AppText>
    )
  }
  return (
    <Touchable className="gap-1 p-4" aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      <AppText tone="muted" numberOfLines={isExpanded ? undefined : 3}>
        {text}
      </AppText>
      <AppText tone="accent" weight="600">
        {t(isExpanded ? "bookDetail.about.showLess" : "bookDetail.about.showMore")}
      </AppText>
    </Touchable>
  )
}

/** The sections between the translation card and the chapters. */
export function BookInformation({ book }: { book: Book }): ReactNode {
  const { t } = useTranslation()
  const { formatDate, formatFileSize, formatPercent } = useFormatters()
  const { description, publisher, readingProgress, unreadableHrefs } = book
  return (
    <>
      {unreadableHrefs.length > 0 && (
        <Notice
          title={t("library.import.unreadableChapters.title", { count: unreadableHrefs.length })}
          message={t("library.import.unreadableChapters.message", { title: book.title })}
        />
      )}
      <ListGroup>
        <ListRow
          icon="spellcheck"
          title={t("bookDetail.glossary.title")}
          detail={t("bookDetail.glossary.detail")}
          hasChevron
          onPress={() => router.navigate(`/book/${book.id}/glossary`)}
        />
      </ListGroup>
      <ExportHistory bookId={book.id} />
      <ListGroup title={t("bookDetail.about.title")}>
        {description !== null && <Description text={description} />}
        {book.title !== book.originalTitle && (
          <ListRow title={t("bookDetail.about.originalTitle")} value={book.originalTitle} />
        )}
        {publisher !== null && <ListRow title={t("bookDetail.about.publisher")} value={publisher} />}
        {readingProgress !== null && (
          <ListRow title={t("library.readingProgress")} value={formatPercent(readingProgress)} />
        )}
        <ListRow title={t("bookDetail.about.fileSize")} value={formatFileSize(book.sizeBytes)} />
        <ListRow title={t("bookDetail.about.added")} value={formatDate(book.createdAt)} />
      </ListGroup>
    </>
  )
}
