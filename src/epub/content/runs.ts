import { type ContentElement, type ContentNode, getText, hasName, isBlock, isWhitespace } from "./content-tree"
import { createNameSet, isUntranslatable } from "./element-names"
import { classifyAtomicElement, isEmptyAnchor, isTransparent } from "./inline-elements"
import { MAX_CHUNK_LENGTH } from "./sentence-chunks"

const SENTENCE_END_PATTERN = /[.!?…。．！？؟।॥][\s"'”’»」』)）\]]*$/
const SENTENCE_END_SEARCH_LENGTH = 12
// Lines that go on for longer without a sentence terminator are a list, not a sentence.
const MAX_SENTENCE_LENGTH = 8000
// A quotation is absent because its generated quotation marks would enclose both languages.
const WRAPPER_NAMES = createNameSet("a b cite del dfn em i ins mark s small span strong u")

/** The inline children of one container, from `start` up to the next block. */
export interface InlineSequence {
  end: number
  /** Whether line breaks may end a run. */
  isLong: boolean
}

export function findInlineSequence(nodes: ContentNode[], start: number): InlineSequence {
  let end = start
  let hasBreak = false
  for (; end < nodes.length && !isBlock(nodes[end]); end++) hasBreak ||= hasName(nodes[end], "br")
  let textLength = 0
  for (let index = start; hasBreak && index < end && textLength <= MAX_CHUNK_LENGTH; index++) {
    textLength += getText(nodes[index] ?? "").trim().length
  }
  return { end, isLong: textLength > MAX_CHUNK_LENGTH }
}

/** Content that stays outside a run when it is at the run's edge. */
export function isRunPadding(node: ContentNode | undefined): boolean {
  return typeof node === "object" ? node.name === "br" || isEmptyAnchor(node) : isWhitespace(node)
}

function findRunEndingBreak(nodes: ContentNode[], start: number, end: number): number {
  let previous: ContentNode = ""
  let textLength = 0
  for (let index = start; index < end; index++) {
    const node = nodes[index] ?? ""
    if (hasName(node, "br")) {
      const tail = getText(previous).trimEnd().slice(-SENTENCE_END_SEARCH_LENGTH)
      if (hasName(previous, "br") || textLength > MAX_SENTENCE_LENGTH || SENTENCE_END_PATTERN.test(tail)) return index
    }
    if (!isWhitespace(node)) previous = node
    textLength += getText(node).length
  }
  return end
}

/** The end index of the run that starts with the content at `start`, without trailing padding. */
export function findRunEnd(nodes: ContentNode[], start: number, sequence: InlineSequence): number {
  let end = sequence.isLong ? findRunEndingBreak(nodes, start, sequence.end) : sequence.end
  while (isRunPadding(nodes[end - 1])) end--
  return end
}

/**
 * Whether an element that spans a whole run acts as its container, so that the segment needs no markup for it.
 * An element that the book may style with a box or generated content is repeated around each language instead.
 */
export function isRunWrapper(node: ContentNode, parent: ContentElement): node is ContentElement {
  if (typeof node === "string" || !WRAPPER_NAMES.has(node.name) || isUntranslatable(node)) return false
  const text = getText(node)
  if (classifyAtomicElement(node, text) !== null) return false
  const { class: className, style, "epub:type": semantics } = node.attributes
  const isUnstyled = (className ?? style ?? semantics) === undefined || (semantics === undefined && isTransparent(node))
  // A navigation list item allows only one label element.
  const isLabel = parent.name === "li" && (node.name === "a" || node.name === "span")
  return isUnstyled || isLabel || text.length > MAX_CHUNK_LENGTH
}
