import type { PageSelection } from "../page-messages"
import type { PartView } from "./part-view"
import { getSegmentOrder, getTextOffset } from "./passage-text"

const SIDE_SELECTOR = ".twinleaf-original, .twinleaf-translation"

/** Each engine has its own way into a shadow root; the standard form needs a later version of both. */
function getSelectedRange(root: ShadowRoot & { getSelection?: () => Selection | null }): AbstractRange | undefined {
  if (root.getSelection) {
    const selection = root.getSelection()
    return selection?.rangeCount ? selection.getRangeAt(0) : undefined
  }
  const selection = document.getSelection() as { getComposedRanges(root: ShadowRoot): StaticRange[] } | null
  return selection?.getComposedRanges(root)[0]
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, " ").trim()
}

function findSentence(side: Element, textOffset: number): string {
  // A line break in the source would end a sentence; a space of the same length keeps the offsets.
  const text = side.textContent.replace(/\s/g, " ")
  const sentence = new Intl.Segmenter(undefined, { granularity: "sentence" }).segment(text).containing(textOffset)
  return collapseWhitespace(sentence?.segment ?? text)
}

export function hasSelection(): boolean {
  return Boolean(document.getSelection()?.toString())
}

export function clearSelection(): void {
  document.getSelection()?.removeAllRanges()
}

/** A selection over several passages is attributed to the first. */
export function describeSelection(view: PartView): PageSelection | null {
  const selectedRange = getSelectedRange(view.root)
  if (!selectedRange || selectedRange.collapsed) return null
  const range = document.createRange()
  range.setStart(selectedRange.startContainer, selectedRange.startOffset)
  range.setEnd(selectedRange.endContainer, selectedRange.endOffset)

  const side = [...view.root.querySelectorAll(SIDE_SELECTOR)].find((element) => range.intersectsNode(element))
  const passage = side?.closest("[data-segment]")
  const text = document.getSelection()?.toString().trim()
  if (!side || !passage || !text) return null
  return {
    partIndex: view.part.index,
    segmentOrder: getSegmentOrder(passage),
    side: side.matches(".twinleaf-original") ? "original" : "translation",
    text,
    sentence: findSentence(side, getTextOffset(side, range.startContainer, range.startOffset)),
  }
}
