import { type Book, findBook } from "@/db/book-repository"
import { discardTranslations, discardUserTranslations, hasUserTranslations } from "@/db/translation-repository"
import { saveSourceLang, saveTargetLang } from "@/db/translation-status-repository"
import type { DomainContext } from "../domain-context"
import { reviseBook, type TranslationContext } from "./revise-book"

export type LanguageChanges = Partial<Pick<Book, "sourceLang" | "targetLang">>

/** Whether `changeBookLanguages` needs the user's confirmation. */
export async function wouldDiscardWork(
  { database }: Pick<DomainContext, "database">,
  bookId: string,
  changes: LanguageChanges,
): Promise<boolean> {
  const book = await findBook(database, bookId)
  if (!book) return false
  const { sourceLang = book.sourceLang, targetLang = book.targetLang } = changes
  if (targetLang !== book.targetLang) return book.translatedCount > 0 || hasUserTranslations(database, bookId)
  return sourceLang !== book.sourceLang && book.translatedCount > 0
}

/**
 * Discards the engine's translations and returns the book to "ready".
 * A new target language also discards the edits and glossary target texts, which are in the old one.
 */
export async function changeBookLanguages(
  context: TranslationContext,
  bookId: string,
  changes: LanguageChanges,
): Promise<void> {
  await reviseBook(context, bookId, async (book, transaction) => {
    const { sourceLang = book.sourceLang, targetLang = book.targetLang } = changes
    if (sourceLang === book.sourceLang && targetLang === book.targetLang) return null

    if (sourceLang !== book.sourceLang) await saveSourceLang(transaction, bookId, sourceLang)
    if (targetLang !== book.targetLang) {
      await saveTargetLang(transaction, bookId, targetLang)
      await discardUserTranslations(transaction, bookId)
    }
    await discardTranslations(transaction, bookId)
    return { status: "ready" }
  })
}
