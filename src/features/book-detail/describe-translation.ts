import type { TFunction } from "i18next"
import type { Tone } from "@/components/app-text"
import type { IconName } from "@/components/icon"
import type { Book } from "@/db/book-repository"
import type { PairProblem } from "./translation-state"

interface TranslationSummary {
  title: string
  message: string
  tone: Tone
  /** Replaces the percentage in the ring. */
  icon?: IconName
}

export interface TranslationFacts {
  book: Book
  pairProblem: PairProblem | null
  needsDownload: boolean
  isQueued: boolean
  /** Null until the rate is measured. */
  remainingMinutes: number | null
}

function describeTimeLeft(t: TFunction, remainingMinutes: number | null): string {
  if (remainingMinutes === null) return t("bookDetail.timeLeft.estimating")
  if (remainingMinutes < 1) return t("bookDetail.timeLeft.lessThanMinute")
  if (remainingMinutes < 60) return t("bookDetail.timeLeft.minutes", { minutes: remainingMinutes })
  return t("bookDetail.timeLeft.hours", { hours: Math.floor(remainingMinutes / 60), minutes: remainingMinutes % 60 })
}

function describeFailure(t: TFunction, { errorCode, errorCount }: Book): string {
  if (errorCode === "too_many_errors") return t("bookDetail.failedPassages", { count: errorCount })
  return t(`bookDetail.failure.${errorCode ?? "engine_failure"}`)
}

export function describeTranslation(t: TFunction, facts: TranslationFacts): TranslationSummary {
  const { book, pairProblem } = facts
  if (pairProblem && ["ready", "paused", "failed"].includes(book.status)) {
    return {
      title: t(`bookDetail.${pairProblem}.title`),
      message: t(`bookDetail.${pairProblem}.message`),
      tone: "warning",
      icon: "priority-high",
    }
  }

  const passageCounts = t("bookDetail.passageProgress", { done: book.translatedCount, total: book.segmentCount })
  switch (book.status) {
    case "importing":
    case "ready":
      return {
        title: t("bookDetail.ready.title"),
        message: t(facts.needsDownload ? "bookDetail.ready.downloadMessage" : "bookDetail.ready.message"),
        tone: "accent",
        icon: "translate",
      }
    case "translating":
      return facts.isQueued
        ? { title: t("library.status.queued"), message: t("bookDetail.queued"), tone: "muted", icon: "schedule" }
        : {
            title: t("bookDetail.translating.title"),
            message: `${describeTimeLeft(t, facts.remainingMinutes)}\n${t("bookDetail.translating.message")}`,
            tone: "accent",
          }
    case "waiting_language":
      return {
        title: t("library.status.waiting_language"),
        message: t("bookDetail.waiting"),
        tone: "warning",
        icon: "download",
      }
    case "paused":
      return { title: t("bookDetail.paused"), message: passageCounts, tone: "muted" }
    case "translated":
      return { title: t("library.status.translated"), message: passageCounts, tone: "success" }
    case "failed":
      return {
        title: t("bookDetail.failure.title"),
        message: describeFailure(t, book),
        tone: "danger",
        icon: book.translatedCount === 0 ? "priority-high" : undefined,
      }
  }
}
