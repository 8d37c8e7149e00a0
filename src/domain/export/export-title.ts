import type { Book } from "@/db/book-repository"
import type { ReadingMode } from "@/epub/content/content-types"
import { getPrimaryLanguage } from "@/epub/language"

/** The suffix is part of the book, so it follows the target language and not the interface. */
const ENGLISH_SUFFIXES = { translation: " (Translated)", bilingual: " (Bilingual)" }
const TITLE_SUFFIXES: Record<string, Record<ReadingMode, string>> = {
  de: { translation: " (Übersetzt)", bilingual: " (Zweisprachig)" },
  es: { translation: " (Traducido)", bilingual: " (Bilingüe)" },
  fr: { translation: " (Traduit)", bilingual: " (Bilingue)" },
  it: { translation: " (Tradotto)", bilingual: " (Bilingue)" },
  ja: { translation: "（翻訳版）", bilingual: "（対訳版）" },
  ko: { translation: " (번역본)", bilingual: " (대역본)" },
  pt: { translation: " (Traduzido)", bilingual: " (Bilíngue)" },
}

/** File systems allow 255 bytes, which must also hold the suffix and the extension. */
const MAX_NAME_BYTES = 160
/** Reserved in a file system or a URI, or able to disguise the extension. */
const UNSAFE_CHARACTER_PATTERN = /[\\/:*?"<>|#%\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu

type TitledBook = Pick<Book, "title" | "originalTitle" | "translatedTitle" | "targetLang">

/** A title that the user chose takes precedence over the translated one. */
function getBaseTitle({ title, originalTitle, translatedTitle }: TitledBook): string {
  return title === originalTitle ? (translatedTitle ?? title) : title
}

function getTitleSuffix({ targetLang }: TitledBook, mode: ReadingMode): string {
  return (TITLE_SUFFIXES[getPrimaryLanguage(targetLang)] ?? ENGLISH_SUFFIXES)[mode]
}

export function getExportTitle(book: TitledBook, mode: ReadingMode): string {
  return getBaseTitle(book) + getTitleSuffix(book, mode)
}

export function getExportFileName(book: TitledBook, mode: ReadingMode): string {
  const safeTitle = getBaseTitle(book)
    .normalize("NFC")
    .replace(UNSAFE_CHARACTER_PATTERN, " ")
    .replace(/\s+/g, " ")
    .replace(/^[. ]+/, "")
  const characters = Array.from(safeTitle).slice(0, MAX_NAME_BYTES)
  while (new TextEncoder().encode(characters.join("")).length > MAX_NAME_BYTES) characters.pop()
  return `${characters.join("").trim() || "Book"}${getTitleSuffix(book, mode)}.epub`
}
