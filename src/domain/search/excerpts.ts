import { isWordCharacter } from "@/epub/content/characters"
import type { SearchHit } from "./book-search"
import { type TextRange, unfoldRange } from "./text-folding"

/** Short enough that the match stays within the two lines of a row, also in CJK text. */
const LEADING_LENGTH = 28
const TRAILING_LENGTH = 240

export interface Excerpt {
  before: string
  match: string
  after: string
}

/** The text from `offset`, or from the next word if one starts soon. An ellipsis marks the cut. */
export function truncateStart(text: string, offset: number): string {
  if (offset <= 0) return text
  return `…${text.slice(offset - 1).replace(/^(?:\S{0,15}\s|.[\uDC00-\uDFFF]?)/s, "")}`
}

function createExcerpt(text: string, { start, end }: TextRange): Excerpt {
  const line = text.replaceAll("\n", " ")
  return {
    before: truncateStart(line.slice(0, start), start - LEADING_LENGTH),
    match: line.slice(start, end),
    after: line.slice(end, end + TRAILING_LENGTH),
  }
}

export function getHitExcerpt({ passage, foldedRange }: SearchHit): Excerpt {
  return createExcerpt(passage.text, unfoldRange(passage.text, foldedRange))
}

/** The hit as written, and how many identical spellings precede it in its passage. */
export function getHitMatch({ passage, foldedRange }: SearchHit): { text: string; occurrenceIndex: number } {
  const { start, end } = unfoldRange(passage.text, foldedRange)
  const text = passage.text.slice(start, end)
  return { text, occurrenceIndex: passage.text.slice(0, start).split(text).length - 1 }
}

function findWholeWord(text: string, word: string): number | undefined {
  for (let start = text.indexOf(word); start >= 0 && start < text.length; start = text.indexOf(word, start + 1)) {
    if (!isWordCharacter(text.charAt(start - 1)) && !isWordCharacter(text.charAt(start + word.length))) return start
  }
  return undefined
}

/** Splits all of `sentence` around `word`, preferably where it is a whole word. Without one, `match` is empty. */
export function splitSentence(sentence: string, word: string): Excerpt {
  const start = findWholeWord(sentence, word) ?? sentence.indexOf(word)
  if (start < 0) return { before: sentence, match: "", after: "" }
  return { before: sentence.slice(0, start), match: word, after: sentence.slice(start + word.length) }
}
