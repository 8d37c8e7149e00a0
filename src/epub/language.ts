type TextDirection = "ltr" | "rtl"

const RTL_LANGUAGES = new Set(["ar", "arc", "ckb", "dv", "fa", "he", "iw", "ps", "sd", "syr", "ug", "ur", "yi"])
const RTL_SCRIPTS = new Set(["adlm", "arab", "hebr", "nkoo", "syrc", "thaa"])
const UNSPACED_SENTENCE_LANGUAGES = new Set(["ja", "yue", "zh"])

/** Regular expression class ranges: Han, kana, and their punctuation and full-width forms. */
export const CJK_RANGES = "\\u2E80-\\u30FF\\u31F0-\\u9FFF\\uF900-\\uFAFF\\uFF00-\\uFF9F\\u{20000}-\\u{3FFFF}"

/** Scripts in which a word can end without a space: CJK, Thai, Lao, Tibetan, Myanmar, Khmer and Hangul (particles). */
export const UNSPACED_SCRIPT_RANGES = `${CJK_RANGES}\\u0E00-\\u109F\\u1100-\\u11FF\\u1780-\\u17FF\\uAC00-\\uD7AF`

export function getPrimaryLanguage(tag: string): string {
  return tag.toLowerCase().split(/[-_]/, 1)[0] ?? ""
}

export function getTextDirection(tag: string): TextDirection {
  const [language = "", script = ""] = tag.toLowerCase().split(/[-_]/)
  const isRightToLeft = script.length === 4 ? RTL_SCRIPTS.has(script) : RTL_LANGUAGES.has(language)
  return isRightToLeft ? "rtl" : "ltr"
}

export function getSentenceSeparator(tag: string): string {
  return UNSPACED_SENTENCE_LANGUAGES.has(getPrimaryLanguage(tag)) ? "" : " "
}
