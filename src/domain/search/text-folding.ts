export interface TextRange {
  start: number
  end: number
}

/**
 * The characters that can differ from their folded form after lowercasing: accented Latin, Greek and Cyrillic, Hebrew
 * points, Arabic vowels and letter variants, typographic punctuation, ligatures and full-width forms. The marks of
 * kana, Thai and Indic scripts distinguish letters, as the breve of "й" does, so they are left alone.
 */
const FOLDABLE_PATTERN =
  // eslint-disable-next-line no-misleading-character-class -- each mark is matched by itself
  /[\n\u00A0-\u03FF\u0450-\u045F\u0591-\u05C7\u0610-\u0626\u0640\u0649-\u06D3\u1E00-\u202F\u3000\uFB00-\uFEFF\uFF01-\uFF5E]/g

/** Folded forms that Unicode decomposition does not give. The other characters are added on first use. */
const foldedCharacters = new Map(
  Object.entries({
    ...{ ß: "ss", æ: "ae", œ: "oe", ø: "o", đ: "d", ł: "l", ı: "i", ς: "σ" },
    ...{ ـ: "", ٱ: "ا", ى: "ي", ی: "ي", ک: "ك" },
    ...{ "\n": " ", "‘": "'", "’": "'", ʼ: "'", "“": '"', "”": '"', "„": '"', "‐": "-", "‑": "-" },
  }),
)

function foldCharacter(character: string): string {
  let folded = foldedCharacters.get(character)
  if (folded === undefined) {
    folded = character.normalize("NFKD").replace(/\p{M}/gu, "")
    foldedCharacters.set(character, folded)
  }
  return folded
}

/** The form in which texts are compared: without case, diacritics and typographic variants. */
export function foldText(text: string): string {
  return text.toLowerCase().replace(FOLDABLE_PATTERN, foldCharacter)
}

export function foldQuery(query: string): string {
  return foldText(query.normalize("NFC")).replace(/\s+/g, " ").trim()
}

/** Converts a range of `foldText(text)` to the range of `text`, including the marks on its last letter. */
export function unfoldRange(text: string, foldedRange: TextRange): TextRange {
  let start = 0
  let foldedOffset = 0
  for (let offset = 0; offset < text.length; offset++) {
    const foldedLength = foldText(text.charAt(offset)).length
    if (foldedLength === 0) continue
    if (foldedOffset >= foldedRange.end) return { start, end: offset }
    if (foldedOffset <= foldedRange.start) start = offset
    foldedOffset += foldedLength
  }
  return { start, end: text.length }
}
