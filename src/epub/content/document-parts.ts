import type { YieldIfDue } from "../time-slicing"
import { type ContentNode, hasName, isBlock, omitAttributes } from "./content-tree"
import type { DocumentPart } from "./content-types"
import { createNameSet, HEADING_NAMES } from "./element-names"
import { isRunPadding } from "./runs"
import type { Boundary, Container, SegmentedBody } from "./segment-body"
import { serializeEndTag, serializeStartTag } from "./serialize"

// Lengths are UTF-16 code units of markup.
const MAX_UNSPLIT_LENGTH = 100_000
const MIN_PART_LENGTH = 16_000
const TARGET_PART_LENGTH = 48_000
const MAX_PART_LENGTH = 75_000

/** A part ends its last page, so a cut looks natural only where the book could start a new page. */
const PENALTIES = { heading: 0, rule: 1, block: 3, nested: 4, unnatural: 8 }
const HEADING_RANK_PENALTY = 0.15
const NESTED_CONTEXT_NAMES = createNameSet("aside blockquote dl figure header li ol table ul")
const INDIVISIBLE_NAMES = createNameSet("audio details hgroup table tr video")

function findLeadingHeadingRank(node: ContentNode | undefined): number | null {
  if (!isBlock(node)) return null
  if (HEADING_NAMES.has(node.name)) return Number(node.name[1])
  return findLeadingHeadingRank(node.children.find((child) => !isRunPadding(child)))
}

function getPenalty({ container, childIndex, previousChildIndex }: Boundary): number {
  const { name, children } = container.element
  const previous = children[previousChildIndex]
  const next = children[childIndex]
  const followsHeading = isBlock(previous) && (HEADING_NAMES.has(previous.name) || previous.name === "header")
  if (followsHeading || INDIVISIBLE_NAMES.has(name) || hasName(next, "dd")) return PENALTIES.unnatural
  for (let ancestor: Container | null = container; ancestor !== null; ancestor = ancestor.parent) {
    if (NESTED_CONTEXT_NAMES.has(ancestor.element.name)) return PENALTIES.nested
  }
  const headingRank = findLeadingHeadingRank(next)
  if (headingRank !== null) return PENALTIES.heading + headingRank * HEADING_RANK_PENALTY
  return hasName(previous, "hr") ? PENALTIES.rule : PENALTIES.block
}

/** The index of the best boundary to end the part that starts at `startOffset`, or -1. */
function findCutIndex({ boundaries, html }: SegmentedBody, firstIndex: number, startOffset: number): number {
  let bestIndex = -1
  let bestCost = Number.POSITIVE_INFINITY
  for (let index = firstIndex; index < boundaries.length; index++) {
    const boundary = boundaries[index]
    if (!boundary || html.length - boundary.offset < MIN_PART_LENGTH) break
    const length = boundary.offset - startOffset
    if (length < MIN_PART_LENGTH) continue
    if (length > MAX_PART_LENGTH && bestIndex >= 0) break
    const cost = getPenalty(boundary) + Math.abs(length - TARGET_PART_LENGTH) / TARGET_PART_LENGTH
    if (cost < bestCost) [bestIndex, bestCost] = [index, cost]
  }
  return bestIndex
}

/** The number of the list item at `childIndex`. */
function getItemNumber({ element }: Container, childIndex: number): number {
  let itemNumber = Number(element.attributes.start ?? 1) - 1
  for (let index = 0; index <= childIndex; index++) {
    const child = element.children[index]
    if (hasName(child, "li")) itemNumber = Number(child.attributes.value ?? itemNumber + 1)
  }
  return itemNumber
}

function serializeAncestorTags(boundary: Boundary | undefined): { startTags: string; endTags: string } {
  let startTags = ""
  let endTags = ""
  if (!boundary) return { startTags, endTags }
  let { container, childIndex } = boundary
  while (container.parent !== null) {
    const { element, parent } = container
    const attributes = omitAttributes(element.attributes, ["id"])
    if (element.name === "ol") attributes.start = String(getItemNumber(container, childIndex))
    if (element.name === "li") attributes.style = `${attributes.style ?? ""};list-style:none`
    startTags = serializeStartTag(element.name, attributes) + startTags
    endTags += serializeEndTag(element)
    childIndex = parent.element.children.indexOf(element)
    container = parent
  }
  return { startTags, endTags }
}

/** Returns a function that takes, in order, the items before an offset. */
function createOffsetReader<Item>(items: Item[], getOffset: (item: Item) => number): (endOffset: number) => Item[] {
  let index = 0
  return (endOffset) => {
    const startIndex = index
    for (let item = items[index]; item !== undefined && getOffset(item) < endOffset; item = items[index]) index++
    return items.slice(startIndex, index)
  }
}

export async function splitIntoParts(body: SegmentedBody, yieldIfDue: YieldIfDue): Promise<DocumentPart[]> {
  const { html, boundaries } = body
  const takeSegments = createOffsetReader(body.segments, (segment) => segment.startOffset)
  const takeAnchors = createOffsetReader(body.anchors, (anchor) => anchor.offset)
  const lastSegmentOrder = Math.max(body.segments.length - 1, 0)
  const parts: DocumentPart[] = []
  let firstSegmentOrder = 0
  let openingTags = ""
  let startOffset = 0
  let cutIndex = -1
  do {
    const needsCut = html.length > MAX_UNSPLIT_LENGTH && html.length - startOffset > MAX_PART_LENGTH
    cutIndex = needsCut ? findCutIndex(body, cutIndex + 1, startOffset) : -1
    const cut = cutIndex < 0 ? undefined : boundaries[cutIndex]
    const endOffset = cut?.offset ?? Number.POSITIVE_INFINITY
    const { startTags, endTags } = serializeAncestorTags(cut)
    const segments = takeSegments(endOffset)
    let textLength = 0
    for (const segment of segments) {
      segment.startOffset -= startOffset
      segment.endOffset -= startOffset
      textLength += segment.originalText.length
    }
    parts.push({
      html: html.slice(startOffset, endOffset),
      openingTags,
      closingTags: endTags,
      firstSegmentOrder,
      textLength,
      anchors: takeAnchors(endOffset).map(({ id, segmentOrder }) => ({
        id,
        segmentOrder: Math.min(segmentOrder, lastSegmentOrder),
      })),
      segments,
    })
    firstSegmentOrder += segments.length
    openingTags = startTags
    startOffset = endOffset
    await yieldIfDue()
  } while (cutIndex >= 0)
  return parts
}
