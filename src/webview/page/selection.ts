import type { PageSelection } from "../page-messages"
import { isNoteReference } from "./links"
import type { PartView } from "./part-view"
import { getSegmentOrder, SIDE_SELECTOR } from "./passage-text"

const SOFT_HYPHEN = "\u00AD"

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

/** The prose within `range`, without ruby annotations and note references. Whitespace becomes spaces. */
function readProse(container: Node, range: Range): string {
  const walker = document.createTreeWalker(container, NodeFilter.SHOW_TEXT | NodeFilter.SHOW_ELEMENT, (node) => {
    const isAnnotation =
      node instanceof Element && (node.matches("rt, rp") || (node.matches("a") && isNoteReference(node)))
    return isAnnotation || !range.intersectsNode(node) ? NodeFilter.FILTER_REJECT : NodeFilter.FILTER_ACCEPT
  })
  let text = ""
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    if (node instanceof Element && node.matches(`br, ${SIDE_SELECTOR}`)) text += " "
    if (!(node instanceof Text)) continue
    const start = node === range.startContainer ? range.startOffset : 0
    text += node.data.slice(start, node === range.endContainer ? range.endOffset : undefined)
  }
  return text.replace(/\s/g, " ").replaceAll(SOFT_HYPHEN, "")
}

function findSentence(side: Element, selectedRange: Range): string {
  const range = document.createRange()
  range.selectNodeContents(side)
  const text = readProse(side, range)
  range.setEnd(selectedRange.startContainer, selectedRange.startOffset)
  const sentences = new Intl.Segmenter(undefined, { granularity: "sentence" }).segment(text)
  return collapseWhitespace(sentences.containing(readProse(side, range).length)?.segment ?? text)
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
  const text = collapseWhitespace(readProse(view.root, range))
  if (!side || !passage || !text) return null
  return {
    partIndex: view.part.index,
    segmentOrder: getSegmentOrder(passage),
    side: side.matches(".twinleaf-original") ? "original" : "translation",
    text,
    sentence: findSentence(side, range),
  }
}
