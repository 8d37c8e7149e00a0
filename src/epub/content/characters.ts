import { CJK_RANGES, UNSPACED_SCRIPT_RANGES } from "../language"

const LETTER_PATTERN = /\p{L}/u
const LETTERS_PATTERN = /\p{L}/gu
const UPPERCASE_PATTERN = /\p{Lu}/u
const WORD_CHARACTER_PATTERN = new RegExp(`(?![${UNSPACED_SCRIPT_RANGES}])[\\p{L}\\p{M}\\p{N}]`, "u")
const UNSPACED_SCRIPT_PATTERN = new RegExp(`[${UNSPACED_SCRIPT_RANGES}]`, "u")
const CJK_LINE_WRAP_PATTERN = new RegExp(`([${CJK_RANGES}“”‘’…—])[ \\t]*\\n[ \\t\\n]*(?=[${CJK_RANGES}“”‘’…—])`, "gu")
const CJK_PATTERN = /[\u3000-\u9FFF]/
// Soft hyphens, zero-width spaces, word joiners and directional controls.
const INVISIBLE_PATTERN = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g
const COLLAPSIBLE_WHITESPACE_PATTERN = /\s{2,}|[^\S ]/g
const SUSPECT_CHARACTER_PATTERN = /[^\t\n -\uD7FF\uE000-\uFFFD]/
const NON_XML_CHARACTER_PATTERN = /[^\t\n -\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu

export function hasLetter(text: string): boolean {
  return LETTER_PATTERN.test(text)
}

export function countLetters(text: string): number {
  return text.match(LETTERS_PATTERN)?.length ?? 0
}

export function isUppercase(character: string): boolean {
  return UPPERCASE_PATTERN.test(character)
}

/** A letter, mark or digit of a script that separates words by spaces. */
export function isWordCharacter(character: string): boolean {
  return WORD_CHARACTER_PATTERN.test(character)
}

export function hasUnspacedScript(text: string): boolean {
  return UNSPACED_SCRIPT_PATTERN.test(text)
}

export function collapseWhitespace(text: string): string {
  return text.replace(COLLAPSIBLE_WHITESPACE_PATTERN, " ")
}

/** Removes what belongs to the layout rather than the sentence: line wrapping and invisible characters. */
export function normalizeSpacing(text: string): string {
  const visibleText = text.replace(INVISIBLE_PATTERN, "")
  const isWrappedCjk = visibleText.includes("\n") && CJK_PATTERN.test(visibleText)
  return collapseWhitespace(isWrappedCjk ? visibleText.replace(CJK_LINE_WRAP_PATTERN, "$1") : visibleText)
}

/** Normalizes line endings, and removes control characters and lone surrogates, which XML forbids. */
export function removeNonXmlCharacters(text: string): string {
  if (!SUSPECT_CHARACTER_PATTERN.test(text)) return text
  return text.replace(/\r\n?|[\f\v]/g, "\n").replace(NON_XML_CHARACTER_PATTERN, "")
}
