import { normalizeSpacing } from "./characters"
import type { ContentNode } from "./content-tree"
import type { EncodedRun, MarkupToken, SegmentMarkup } from "./content-types"
import { flattenRun, type RunItem } from "./flatten-run"
import { hasBreak, isLiteral, isTag } from "./placeholders"
import { mayContainLiteral } from "./text-literals"
import { extractDropCap, moveTagsOutOfWords } from "./word-boundaries"

/** Text, or adjacent tokens that share one placeholder. */
type RunPiece = string | MarkupToken[]

const SPACE_TOKEN: MarkupToken = { type: "spacer", html: " " }

/** Groups adjacent tokens, and moves spaces from the inner side of tags to the outer side. */
function groupTokens(items: RunItem[]): RunPiece[] {
  const pieces: RunPiece[] = []
  let pendingStartTags: MarkupToken[] = []
  let hasPendingSpace = false

  const appendToken = (token: MarkupToken): void => {
    const last = pieces.at(-1)
    if (typeof last === "object" && token.type !== "literal" && !isLiteral(last)) last.push(token)
    else pieces.push([token])
  }
  const flushPending = (): void => {
    const last = pieces.at(-1)
    if (hasPendingSpace && last !== undefined && (typeof last === "string" || !hasBreak(last))) pieces.push(" ")
    pendingStartTags.forEach(appendToken)
    pendingStartTags = []
    hasPendingSpace = false
  }

  for (const item of items) {
    if (typeof item === "string") {
      const text = item.trim()
      hasPendingSpace ||= item.startsWith(" ")
      if (text === "") continue
      flushPending()
      pieces.push(text)
      hasPendingSpace = item.endsWith(" ")
    } else if (item.type === "start") {
      pendingStartTags.push(item)
    } else {
      if (item.type === "break") hasPendingSpace = false
      if (item.type !== "end" || pendingStartTags.length > 0) flushPending()
      appendToken(item)
    }
  }
  return pieces
}

function isSentenceContent(piece: RunPiece): boolean {
  return typeof piece === "string" ? piece !== " " : isLiteral(piece)
}

function toTokens(pieces: RunPiece[]): MarkupToken[] {
  return pieces.flatMap((piece) => (typeof piece === "string" ? [SPACE_TOKEN] : piece))
}

/** The pairs whose tags are both at an edge of the run or of a line, where word order cannot move them. */
function findFixedPairIds(edgeTokens: MarkupToken[], pieces: RunPiece[]): Set<number> {
  const lineEdgeTokens = pieces.flatMap((piece) => (typeof piece === "object" && hasBreak(piece) ? piece : []))
  const seenPairIds = new Set<number>()
  const fixedPairIds = new Set<number>()
  for (const { pairId } of edgeTokens.concat(lineEdgeTokens).filter(isTag)) {
    ;(seenPairIds.has(pairId) ? fixedPairIds : seenPairIds).add(pairId)
  }
  return fixedPairIds
}

/** Separates the tokens before and after the sentence that need no placeholder. */
function splitEdges(pieces: RunPiece[]): { prefix: MarkupToken[]; content: RunPiece[]; suffix: MarkupToken[] } {
  const start = Math.max(pieces.findIndex(isSentenceContent), 0)
  const end = pieces.findLastIndex(isSentenceContent) + 1
  const leading = toTokens(pieces.slice(0, start))
  const trailing = toTokens(pieces.slice(end))
  const content = pieces.slice(start, end)
  if (leading.length === 0 && trailing.length === 0) return { prefix: leading, content, suffix: trailing }

  const fixedPairIds = findFixedPairIds(leading.concat(trailing), content)
  const needsPlaceholder = (token: MarkupToken): boolean => isTag(token) && !fixedPairIds.has(token.pairId)
  const prefixLength = leading.findIndex(needsPlaceholder)
  const suffixStart = trailing.findLastIndex(needsPlaceholder) + 1
  if (prefixLength >= 0) content.unshift(leading.splice(prefixLength))
  if (suffixStart > 0) content.push(trailing.splice(0, suffixStart))
  return { prefix: leading, content, suffix: trailing }
}

/** Converts a run of inline content to the text that the engine receives, and the markup that restores it. */
export function encodeRun(nodes: ContentNode[]): EncodedRun {
  const [first] = nodes
  if (nodes.length === 1 && typeof first === "string" && !mayContainLiteral(first) && !first.startsWith("\u00A0")) {
    return { originalText: normalizeSpacing(first).trim(), markup: {} }
  }
  const run = flattenRun(nodes)
  const dropCap = extractDropCap(run)
  const { prefix, content, suffix } = splitEdges(groupTokens(moveTagsOutOfWords(run)))
  if (run.anchorsHtml !== "") prefix.unshift({ type: "anchor", html: run.anchorsHtml })

  const placeholders: MarkupToken[][] = []
  let originalText = ""
  for (const piece of content) {
    if (typeof piece === "string") originalText += piece
    else originalText += hasBreak(piece) ? ` {${placeholders.push(piece)}} ` : `{${placeholders.push(piece)}}`
  }
  const markup: SegmentMarkup = {}
  if (placeholders.length > 0) markup.placeholders = placeholders
  if (prefix.length > 0) markup.prefix = prefix
  if (suffix.length > 0) markup.suffix = suffix
  if (dropCap) markup.dropCap = dropCap
  return { originalText: originalText.trim(), markup }
}

/** A segment for text outside a content document, such as a title or a navigation label. */
export function createTextSegment(text: string): EncodedRun {
  return encodeRun([text])
}
