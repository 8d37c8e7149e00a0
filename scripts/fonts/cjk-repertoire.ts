import { TextDecoder } from "@exodus/bytes/encoding.js"
import type { FontScript } from "@/domain/fonts/font-scripts"

type Range = [first: number, last: number]

interface CharacterSet {
  encoding: string
  leadBytes: Range
  trailBytes: Range
}

/** Each national standard's characters, as the byte ranges of the encoding that carries them. */
const NATIONAL_CHARACTER_SETS: Partial<Record<FontScript, CharacterSet>> = {
  // JIS X 0208
  japanese: { encoding: "euc-jp", leadBytes: [0xa1, 0xf4], trailBytes: [0xa1, 0xfe] },
  // All Hangul syllables, and the symbols of KS X 1001
  korean: { encoding: "euc-kr", leadBytes: [0x81, 0xc8], trailBytes: [0x41, 0xfe] },
  // GB 2312
  "chinese-simplified": { encoding: "gbk", leadBytes: [0xa1, 0xf7], trailBytes: [0xa1, 0xfe] },
  // Big5
  "chinese-traditional": { encoding: "big5", leadBytes: [0xa1, 0xf9], trailBytes: [0x40, 0xfe] },
}

/** Alphabets and punctuation, then kana and CJK punctuation, then full-width forms. */
const SHARED_CODE_POINTS: Range[] = [
  [0x20, 0x22ff],
  [0x3000, 0x30ff],
  [0xff00, 0xffef],
]

function listRange([first, last]: Range): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index)
}

/** The characters to keep in a font for `script`; null when `script` is not Chinese, Japanese or Korean. */
export function getCjkRepertoire(script: FontScript): string | null {
  const characterSet = NATIONAL_CHARACTER_SETS[script]
  if (!characterSet) return null
  const decoder = new TextDecoder(characterSet.encoding)
  const nationalCharacters = listRange(characterSet.leadBytes).flatMap((leadByte) =>
    listRange(characterSet.trailBytes).map((trailByte) => decoder.decode(Uint8Array.of(leadByte, trailByte))),
  )
  return String.fromCodePoint(...SHARED_CODE_POINTS.flatMap(listRange)) + nationalCharacters.join("")
}
