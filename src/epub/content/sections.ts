import type { MarkupToken, SegmentMarkup } from "./content-types"
import { getTokens, hasBreak, isLiteral, isTag, parsePieces } from "./placeholders"
import { isSentenceBoundary } from "./sentence-chunks"

/** Whole sentences, and the placeholders after them that the engine does not need to see. */
export interface Section {
  text: string
  separator: string
}

interface Cluster {
  start: number
  end: number
  tokens: MarkupToken[]
}

const CLUSTER_PATTERN = / ?(?:\{\d+\} ?)+/g

function findClustersBetweenSentences(text: string, markup: SegmentMarkup, language: string): Cluster[] {
  const clusters: Cluster[] = []
  for (const { 0: clusterText, index: start } of text.matchAll(CLUSTER_PATTERN)) {
    const end = start + clusterText.length
    if (start > 0 && end < text.length && !isSentenceBoundary(text, start, end, language)) continue
    const groups = parsePieces(clusterText).flatMap((piece) =>
      typeof piece === "number" ? [getTokens(markup, piece)] : [],
    )
    // A glossary term has no tokens. Like a literal or an inline image, it is a word of its sentence.
    const hasWord = groups.some(
      (tokens) => tokens.length === 0 || isLiteral(tokens) || (!hasBreak(tokens) && tokens[0]?.type === "image"),
    )
    if (!hasWord) clusters.push({ start, end, tokens: groups.flat() })
  }
  return clusters
}

/**
 * Splits `text` at the placeholders that stand between sentences: line breaks, note references, and tags around whole
 * sentences. Translation does not reorder sentences, so these keep their exact position whatever the engine does.
 */
export function splitIntoSections(text: string, markup: SegmentMarkup, language: string): Section[] {
  const clusters = markup.placeholders ? findClustersBetweenSentences(text, markup, language) : []
  if (clusters.length === 0) return [{ text, separator: "" }]

  const tagCounts = new Map<number, number>()
  for (const tokens of [markup.prefix ?? [], markup.suffix ?? [], ...clusters.map((cluster) => cluster.tokens)]) {
    for (const { pairId } of tokens.filter(isTag)) tagCounts.set(pairId, (tagCounts.get(pairId) ?? 0) + 1)
  }
  const sections: Section[] = []
  let offset = 0
  for (const { start, end, tokens } of clusters) {
    // A tag whose partner is inside a sentence must be free to move with it.
    if (!hasBreak(tokens) && tokens.filter(isTag).some(({ pairId }) => tagCounts.get(pairId) !== 2)) continue
    sections.push({ text: text.slice(offset, start), separator: text.slice(start, end).trim() })
    offset = end
  }
  return [...sections, { text: text.slice(offset), separator: "" }]
}
