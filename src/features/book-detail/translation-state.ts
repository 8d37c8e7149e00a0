import type { Book } from "@/db/book-repository"
import { isExportable } from "@/domain/export/export-records"
import { getPrimaryLanguage } from "@/epub/language"
import { canReadBook } from "@/features/library/book-rules"
import type { LanguagePairStatus } from "@/services/translation-engine"

/** Why the book's languages cannot be translated. */
export type PairProblem = "unknownSource" | "sameLanguage" | "unsupportedPair"

export type BookAction =
  | "translate"
  | "pause"
  | "resume"
  | "retry"
  | "retryFailed"
  | "retranslate"
  | "download"
  | "cancelWait"
  | "read"
  | "export"

export function findPairProblem(
  { sourceLang, targetLang }: Pick<Book, "sourceLang" | "targetLang">,
  pairStatus: LanguagePairStatus | undefined,
): PairProblem | null {
  if (sourceLang === "und") return "unknownSource"
  if (sourceLang === targetLang) return "sameLanguage"
  if (pairStatus !== "unsupported") return null
  return getPrimaryLanguage(sourceLang) === getPrimaryLanguage(targetLang) ? "sameLanguage" : "unsupportedPair"
}

/** The first action is the screen's filled button. */
export function listBookActions({ status, errorCode }: Pick<Book, "status" | "errorCode">): BookAction[] {
  switch (status) {
    case "importing":
      return []
    case "ready":
      return ["translate", "read", "export"]
    case "translating":
      return ["read", "pause", "export"]
    case "waiting_language":
      return ["download", "cancelWait", "read"]
    case "paused":
      return ["resume", "read", "export"]
    case "translated":
      return ["read", "export", "retranslate"]
    case "failed":
      return [errorCode === "too_many_errors" ? "retryFailed" : "retry", "read", "export"]
  }
}

export function isActionEnabled(action: BookAction, book: Book, pairProblem: PairProblem | null): boolean {
  if (action === "read") return canReadBook(book)
  if (action === "export") return isExportable(book)
  return action === "pause" || action === "cancelWait" || pairProblem === null
}
