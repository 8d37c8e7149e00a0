import { hasLetter } from "./characters"
import type { MarkupToken, SegmentMarkup } from "./content-types"
import { getTokens, isTag, parsePieces, type TextPiece } from "./placeholders"

/** Regular expression source for a placeholder as engines return it: padded, full-width, or in other digits. */
export const PLACEHOLDER_LIKE = "[{｛]\\s*[0-9٠-٩۰-۹०-९০-৯๐-๙０-９]+\\s*[}｝]"

const PLACEHOLDER_LIKE_PATTERN = new RegExp(PLACEHOLDER_LIKE, "g")
const ZERO_CODE_POINTS = [0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xff10]
const REPEATED_PLACEHOLDER_PATTERN = /(\{\d+\})(?: ?\1)+/g
const PADDED_PLACEHOLDER_PATTERN = /( ?)\{(\d+)\}( ?)(?=([.,)]?))/g
const BRACE_PATTERN = /[{}｛｝]/g
const LINK_TAG_PATTERN = /<a[ >]/

function parseDigits(text: string): number {
  let value = 0
  for (const character of text) {
    const codePoint = character.charCodeAt(0)
    const zero = ZERO_CODE_POINTS.find((candidate) => codePoint >= candidate && codePoint <= candidate + 9)
    if (zero !== undefined) value = value * 10 + codePoint - zero
  }
  return value
}

/** Rewrites an engine's placeholders in the stored form, and removes immediate repetitions. */
export function normalizePlaceholders(text: string): string {
  if (!text.includes("{") && !text.includes("｛")) return text
  return text
    .replace(PLACEHOLDER_LIKE_PATTERN, (match) => (/^\{\d+\}$/.test(match) ? match : `{${parseDigits(match)}}`))
    .replace(REPEATED_PLACEHOLDER_PATTERN, "$1")
}

/** Engines pad placeholders with spaces. A start tag belongs against the next word; an end tag or marker, the last. */
export function removePlaceholderPadding(text: string, markup: SegmentMarkup): string {
  const replacePadding = (
    match: string,
    before: string,
    digits: string,
    after: string,
    punctuation: string,
  ): string => {
    const tokens = getTokens(markup, Number(digits))
    if (tokens.length === 0 || (before === "" && after === "")) return match
    if (tokens.every(({ type }) => type === "start")) return ` {${digits}}`
    const isEnd = tokens.every(({ type }) => type === "end")
    if (!isEnd && !(before && after && punctuation && tokens.at(-1)?.type === "marker")) return match
    return before && punctuation ? `{${digits}}` : `{${digits}} `
  }
  return text.replace(PADDED_PLACEHOLDER_PATTERN, replacePadding).replace(/ {2,}/g, " ").trim()
}

function getSortedNumbers(pieces: TextPiece[]): string {
  return pieces
    .filter((piece) => typeof piece === "number")
    .sort((first, second) => first - second)
    .join()
}

function countBraces(text: string): number {
  return text.match(BRACE_PATTERN)?.length ?? 0
}

/** Whether the tags nest properly, no link is inside another, and every link still has content. */
function isValidNesting(pieces: TextPiece[], markup: SegmentMarkup): boolean {
  const openPairIds: number[] = []
  let linkPairId: number | null = null
  let isLinkEmpty = false

  const acceptToken = (token: MarkupToken): boolean => {
    const hasLink = LINK_TAG_PATTERN.test(token.html)
    if (hasLink && linkPairId !== null) return false
    if (!isTag(token)) {
      isLinkEmpty = false
    } else if (token.type === "start") {
      openPairIds.push(token.pairId)
      if (hasLink) [linkPairId, isLinkEmpty] = [token.pairId, true]
    } else {
      if (openPairIds.pop() !== token.pairId || (token.pairId === linkPairId && isLinkEmpty)) return false
      if (token.pairId === linkPairId) linkPairId = null
    }
    return true
  }
  const acceptPiece = (piece: TextPiece): boolean => {
    const tokens = typeof piece === "number" ? getTokens(markup, piece) : []
    if (tokens.length === 0 && String(piece).trim() !== "") isLinkEmpty = false
    return tokens.every(acceptToken)
  }
  return (
    (markup.prefix ?? []).every(acceptToken) && pieces.every(acceptPiece) && (markup.suffix ?? []).every(acceptToken)
  )
}

/** Whether `translation` has text, each placeholder of `source` once in a usable order, and no remains of others. */
export function isValidTranslation(source: string, translation: string, markup: SegmentMarkup): boolean {
  const pieces = parsePieces(translation)
  return (
    getSortedNumbers(pieces) === getSortedNumbers(parsePieces(source)) &&
    countBraces(translation) <= countBraces(source) &&
    (hasLetter(translation) || !hasLetter(source)) &&
    isValidNesting(pieces, markup)
  )
}
