import type { Book } from "@/db/book-repository"
import { listGlossaryTerms } from "@/db/glossary-repository"
import type { PassageLocation } from "@/db/passage-repository"
import { normalizeSpacing } from "@/epub/content/characters"
import type { PassageSide } from "@/webview/protocol"
import type { DomainContext } from "../domain-context"
import { translateTexts } from "../translation/translate-segments"

export interface WordSelection extends PassageLocation {
  side: PassageSide
  text: string
  sentence: string
}

export type LookupResult = { status: "translated"; translation: string } | { status: "downloadable" | "unsupported" }

type BookLanguages = Pick<Book, "sourceLang" | "targetLang">

const EDGE_PUNCTUATION_PATTERN = /^\p{P}+|\p{P}+$/gu

/** A selection handle easily catches the comma or quotation mark beside a word. A phrase keeps its punctuation. */
export function normalizeSelectedText(selectedText: string): string {
  const text = normalizeSpacing(selectedText).trim()
  return text.includes(" ") ? text : text.replace(EDGE_PUNCTUATION_PATTERN, "") || text
}

/** From the language of the selected side to the other one. */
export function getLookupDirection({ sourceLang, targetLang }: BookLanguages, side: PassageSide): BookLanguages {
  return side === "original" ? { sourceLang, targetLang } : { sourceLang: targetLang, targetLang: sourceLang }
}

/** Rejects when the engine fails. */
export async function lookUpWord(
  { database, translationEngine }: Pick<DomainContext, "database" | "translationEngine">,
  book: BookLanguages & Pick<Book, "id">,
  { side, text }: Pick<WordSelection, "side" | "text">,
): Promise<LookupResult> {
  const direction = getLookupDirection(book, side)
  const status = await translationEngine.getStatus(direction.sourceLang, direction.targetLang)
  if (status !== "installed") return { status }

  const glossary = side === "original" ? await listGlossaryTerms(database, book.id) : []
  const [translation] = await translateTexts({ translationEngine, ...direction, glossary }, [text])
  if (!translation) throw new Error(`no translation for a text of length ${text.length}`)
  return { status: "translated", translation }
}
