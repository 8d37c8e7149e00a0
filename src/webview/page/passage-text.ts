import type { PassageSide } from "../protocol"

export const SIDE_SELECTOR = ".twinleaf-original, .twinleaf-translation"

export function findSide(passage: Element, side: PassageSide): Element | null {
  return passage.querySelector(`.twinleaf-${side}`)
}

export function getSegmentOrder(passage: Element): number {
  return Number(passage.getAttribute("data-segment"))
}

export function getTextLength(element: Element): number {
  return element.textContent.length
}

function findTextPoint(element: Element, offset: number, affinity: "start" | "end"): [Node, number] {
  const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT)
  let remaining = offset
  while (walker.nextNode()) {
    const { length } = walker.currentNode as Text
    if (remaining < length || (remaining === length && affinity === "end")) return [walker.currentNode, remaining]
    remaining -= length
  }
  return [element, element.childNodes.length]
}

/** `start` and `end` are offsets in the text content of `element`. */
export function createTextRange(element: Element, start: number, end: number): Range {
  const range = document.createRange()
  range.setStart(...findTextPoint(element, start, "start"))
  range.setEnd(...findTextPoint(element, end, "end"))
  return range
}

/** The offset of a DOM boundary point in the text content of `element`. */
export function getTextOffset(element: Element, node: Node, offset: number): number {
  const range = document.createRange()
  range.setStart(element, 0)
  range.setEnd(node, offset)
  return range.toString().length
}

/** The length of the original when a translation follows it, and otherwise 0. */
function getPairedOriginalLength(passage: Element): number {
  const original = findSide(passage, "original")
  return original && findSide(passage, "translation") ? getTextLength(original) : 0
}

/** Converts an offset in the displayed text to the scale of `PassagePosition.characterOffset`. */
export function convertToCharacterOffset(passage: Element, textOffset: number): number {
  if (textOffset === 0) return 0
  // 0 means the start of the passage, so the first character of a paired translation is stored as its second.
  return textOffset - getPairedOriginalLength(passage) || 1
}

export function convertToTextOffset(passage: Element, characterOffset: number): number {
  if (characterOffset === 0) return 0
  const textOffset = getPairedOriginalLength(passage) + characterOffset
  return Math.max(0, Math.min(textOffset, getTextLength(passage) - 1))
}
