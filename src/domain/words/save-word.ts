import type { Book } from "@/db/book-repository"
import { insertSavedWord } from "@/db/word-repository"
import type { DomainContext } from "../domain-context"
import { ProRequiredError } from "../entitlement/pro-rules"
import { loadPassage } from "../passages/passage"
import { getLookupDirection, type WordSelection } from "./word-lookup"

/** Stores only the sentence of the selected side. Rejects with ProRequiredError for an original that needs Pro. */
export async function saveWord(
  context: Pick<DomainContext, "database" | "createUuid">,
  book: Pick<Book, "id" | "title" | "sourceLang" | "targetLang">,
  selection: WordSelection,
  translation: string,
): Promise<void> {
  const { spineIndex, segmentOrder, side, text, sentence } = selection
  if (side === "original" && (await loadPassage(context, book.id, selection)).original === null) {
    throw new ProRequiredError("bilingual")
  }
  const { sourceLang, targetLang } = getLookupDirection(book, side)
  await insertSavedWord(context.database, {
    id: context.createUuid(),
    bookId: book.id,
    bookTitle: book.title,
    spineIndex,
    segmentOrder,
    text,
    textLang: sourceLang,
    translation,
    translationLang: targetLang,
    sentence,
    createdAt: new Date().toISOString(),
  })
}
