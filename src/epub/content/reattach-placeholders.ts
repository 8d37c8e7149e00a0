import { isWordCharacter } from "./characters"
import type { MarkupToken, SegmentMarkup } from "./content-types"
import { getTokens, isLiteral, isRequired, isTag, type TextPiece } from "./placeholders"
import { type Affinity, createOffsetMapper } from "./text-alignment"

/** A placeholder, or a glossary term's text, at an offset in text that does not contain it. */
export interface Insertion {
  offset: number
  piece: TextPiece
}

export interface SeparatedText {
  text: string
  insertions: Insertion[]
}

interface ReattachOptions {
  /** Whether to keep a formatting tag whose position is only an estimate. It may then enclose the wrong words. */
  estimatesFormatting: boolean
}

/** Separates the text from its placeholders. */
export function separatePlaceholders(pieces: TextPiece[]): SeparatedText {
  const insertions: Insertion[] = []
  let text = ""
  let endsWithSpace = true
  for (const piece of pieces) {
    if (typeof piece === "number") {
      insertions.push({ offset: text.length, piece })
    } else if (piece !== "") {
      text += endsWithSpace && piece.startsWith(" ") ? piece.slice(1) : piece
      endsWithSpace = piece.endsWith(" ")
    }
  }
  return { text, insertions }
}

function getAffinity(tokens: MarkupToken[]): Affinity {
  return tokens.length > 0 && tokens.every(({ type }) => type === "start") ? "start" : "end"
}

function findNextWordEnd(text: string, offset: number): number {
  const word = /^\s*\S[\p{L}\p{M}\p{N}]{0,20}/u.exec(text.slice(offset, offset + 40))
  return offset + (word?.[0].length ?? 0)
}

function findLastWordStart(text: string): number {
  const tail = text.slice(-40)
  return text.length - (/[\p{L}\p{M}\p{N}]{1,20}[^\p{L}\p{N}]*$|\S$/u.exec(tail)?.[0].length ?? 0)
}

/** Keeps the order of the insertions, so their tags still nest. */
function mapInsertions(
  source: SeparatedText,
  target: string,
  markup: SegmentMarkup,
  options: ReattachOptions,
): Insertion[] {
  const mapOffset = createOffsetMapper(source.text, target)
  const lastWordStart = findLastWordStart(target)
  const mapped: Insertion[] = []
  let minOffset = 0
  let emptyLinkPairId: number | null = null
  for (const { offset: sourceOffset, piece } of source.insertions) {
    const tokens = typeof piece === "number" ? getTokens(markup, piece) : []
    const { offset: estimate, isExact } = mapOffset(sourceOffset, getAffinity(tokens))
    if (typeof piece === "number" && !isExact && !options.estimatesFormatting && !isRequired(tokens)) continue

    // A link without text cannot be followed, so it gets at least one word.
    const tags = tokens.filter(isTag)
    const startedLink = tags.findLast(({ type, isRequired }) => type === "start" && isRequired)
    let offset = Math.max(startedLink ? Math.min(estimate, lastWordStart) : estimate, minOffset)
    if (offset === minOffset && tags.some(({ pairId }) => pairId === emptyLinkPairId))
      offset = findNextWordEnd(target, offset)
    if (startedLink) emptyLinkPairId = startedLink.pairId
    else if (offset > minOffset || isLiteral(tokens)) emptyLinkPairId = null
    mapped.push({ offset, piece })
    minOffset = offset
  }
  return mapped
}

/** Inserts the placeholders of `source` into `target`, its translation or edit, at the corresponding positions. */
export function reattachPlaceholders(
  source: SeparatedText,
  target: string,
  markup: SegmentMarkup,
  options: ReattachOptions,
): TextPiece[] {
  if (source.insertions.length === 0) return [target]
  const pieces: TextPiece[] = []
  let textOffset = 0
  for (const { offset, piece } of mapInsertions(source, target, markup, options)) {
    const isWord = typeof piece === "string" || isLiteral(getTokens(markup, piece))
    pieces.push(target.slice(textOffset, offset))
    if (isWord && (isWordCharacter(target.charAt(offset - 1)) || /[,.:;!?]/.test(target.charAt(offset - 1))))
      pieces.push(" ")
    pieces.push(piece)
    if (isWord && isWordCharacter(target.charAt(offset))) pieces.push(" ")
    textOffset = offset
  }
  pieces.push(target.slice(textOffset))
  return pieces
}
