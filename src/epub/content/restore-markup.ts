import type { MarkupToken, SegmentMarkup } from "./content-types"
import { getTokens, hasBreak, isTag, parsePieces } from "./placeholders"
import { escapeText, removeIds } from "./serialize"

// Only a cased letter: an enlarged letter would break the joining of Arabic or an Indic syllable.
const INITIAL_PATTERN = /^[\p{P} ]{0,3}[\p{Lu}\p{Ll}]\p{M}*['’]?/u

type OutputItem = string | MarkupToken

/** What the original above the translation already shows: link targets, page numbers, and images that stand alone. */
function omitRepeatedTokens(tokens: MarkupToken[], isAtEdge: boolean): MarkupToken[] {
  const isImageAlone = isAtEdge || hasBreak(tokens)
  return tokens.filter(({ type }) => type !== "anchor" && !(type === "image" && isImageAlone))
}

/** The fallback and edits omit placeholders that only format, which can leave one tag of a pair behind. */
function findCompletePairIds(items: OutputItem[]): Set<number> {
  const startedPairIds = new Set<number>()
  const completePairIds = new Set<number>()
  for (const item of items) {
    if (typeof item === "string" || !isTag(item)) continue
    if (item.type === "start") startedPairIds.add(item.pairId)
    else if (startedPairIds.has(item.pairId)) completePairIds.add(item.pairId)
  }
  return completePairIds
}

function applyDropCap(text: string, { startTag, endTag }: NonNullable<SegmentMarkup["dropCap"]>): string {
  const initial = INITIAL_PATTERN.exec(text)?.[0]
  if (initial === undefined) return escapeText(text)
  return startTag + escapeText(initial) + endTag + escapeText(text.slice(initial.length))
}

/** Converts a stored translation to markup. With `followsOriginal`, it repeats no id of the original. */
export function restoreMarkup(
  text: string,
  markup: SegmentMarkup,
  { followsOriginal }: { followsOriginal: boolean },
): string {
  const { prefix, suffix } = markup
  let dropCap = followsOriginal ? undefined : markup.dropCap
  if (!prefix && !suffix && !dropCap && !text.includes("{")) return escapeText(text)

  const selectTokens = (tokens: MarkupToken[], isAtEdge: boolean): OutputItem[] =>
    followsOriginal ? omitRepeatedTokens(tokens, isAtEdge) : tokens
  const items = selectTokens(prefix ?? [], true).concat(
    parsePieces(text).flatMap((piece) =>
      typeof piece === "string" ? piece : selectTokens(getTokens(markup, piece), false),
    ),
    selectTokens(suffix ?? [], true),
  )
  const completePairIds = findCompletePairIds(items)
  let html = ""
  for (const item of items) {
    if (typeof item !== "string") {
      if (!isTag(item) || completePairIds.has(item.pairId)) html += followsOriginal ? removeIds(item.html) : item.html
    } else if (item !== "") {
      html += dropCap ? applyDropCap(item, dropCap) : escapeText(item)
      dropCap = undefined
    }
  }
  return html
}
