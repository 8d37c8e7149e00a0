import type { PassageHighlight } from "../protocol"
import type { Anchor } from "./page-map"
import type { PartView } from "./part-view"
import { convertToCharacterOffset, createTextRange, findSide, getTextLength, getTextOffset } from "./passage-text"

const HIGHLIGHT_NAME = "twinleaf"

function findMatchRange(element: Element, match: PassageHighlight["match"]): Range {
  const pattern = match?.text
    .trim()
    .replace(/[\\^$.*+?()[\]{}|]/g, "\\$&")
    .replace(/\s+/g, "\\s*")
  const occurrences = pattern ? [...element.textContent.matchAll(new RegExp(pattern, "g"))] : []
  const occurrence = occurrences[match?.occurrenceIndex ?? 0] ?? occurrences[0]
  return occurrence
    ? createTextRange(element, occurrence.index, occurrence.index + occurrence[0].length)
    : createTextRange(element, 0, getTextLength(element))
}

/** Paints `highlight` without changing the DOM, and returns the anchor to turn to. */
export function paintHighlight(view: PartView, highlight: PassageHighlight): Anchor {
  const { segmentOrder, side, match, characterOffset } = highlight
  const passage = view.passages.get(segmentOrder)
  if (!passage) return { segmentOrder, characterOffset: 0 }
  const range = findMatchRange((side && findSide(passage, side)) ?? passage, match)
  CSS.highlights.set(HIGHLIGHT_NAME, new Highlight(range))
  if (characterOffset) return { segmentOrder, characterOffset }
  // At least 1, because offset 0 of a part's first passage denotes its first page.
  const textOffset = Math.max(1, getTextOffset(passage, range.startContainer, range.startOffset))
  return { segmentOrder, characterOffset: convertToCharacterOffset(passage, textOffset) }
}

export function clearHighlight(): void {
  CSS.highlights.delete(HIGHLIGHT_NAME)
}
