import { useSyncExternalStore } from "react"
import { useTranslation } from "react-i18next"
import type { BadgeTone } from "@/components/badge"
import type { Book, BookStatus } from "@/db/book-repository"
import { useLanguagePairName } from "@/i18n/language-names"
import { useFormatters } from "@/i18n/use-formatters"
import { useRuntime } from "@/store/runtime-context"

const STATUS_TONES: Record<BookStatus | "queued", BadgeTone> = {
  importing: "accent",
  ready: "muted",
  translating: "accent",
  queued: "muted",
  waiting_language: "warning",
  paused: "muted",
  translated: "success",
  failed: "danger",
}

export interface BookDisplay {
  /** Empty while the source language is still being detected. */
  languagePair: string
  status: { label: string; tone: BadgeTone }
  /** Null for a book that was never opened. */
  readPercent: string | null
  accessibilityLabel: string
}

/** Whether the book waits for another book's translation to finish. */
export function useIsQueued({ id, status }: Book): boolean {
  const { events, translationQueue } = useRuntime()
  return useSyncExternalStore(
    (onChange) => events.subscribe(onChange),
    () => status === "translating" && (translationQueue.getActiveBookId() ?? id) !== id,
  )
}

export function useBookDisplay(book: Book): BookDisplay {
  const { t } = useTranslation()
  const { formatPercent } = useFormatters()
  const getPairName = useLanguagePairName()
  const status = useIsQueued(book) ? "queued" : book.status

  const statusLabel = t(`library.status.${status}`, { percent: formatPercent(book.progress) })
  const languagePair = status === "importing" ? "" : getPairName(book)
  const readPercent = book.readingProgress === null ? null : formatPercent(book.readingProgress)
  const readLabel = readPercent && t("library.readPercent", { percent: readPercent })
  return {
    languagePair,
    status: { label: statusLabel, tone: STATUS_TONES[status] },
    readPercent,
    accessibilityLabel: [book.title, book.author, languagePair, statusLabel, readLabel].filter(Boolean).join(", "),
  }
}
