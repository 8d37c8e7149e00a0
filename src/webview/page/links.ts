import { postToHost } from "./host-channel"
import { getSegmentOrder, getTextOffset, SIDE_SELECTOR } from "./passage-text"

const NOTE_MARKER_PATTERN = /^[[(（〔]?(\d{1,4}|[*†‡§]{1,3}|[a-z]|[注註]\s?\d*)[\])）〕]?$/i

/** The link or retry button that `event` hit. */
export function findControl(event: Event): Element | undefined {
  return event
    .composedPath()
    .find((target): target is Element => target instanceof Element && target.matches("a[*|href], .twinleaf-retry"))
}

export function isNoteReference(link: Element): boolean {
  const semantics = `${link.getAttribute("epub:type")} ${link.getAttribute("role")}`
  if (semantics.includes("noteref")) return true
  if (semantics.includes("backlink")) return false

  // EPUB 2 has no semantics. A marker that opens its passage is the note's own link back to the text.
  const side = link.closest(SIDE_SELECTOR)
  if (!side || side.textContent.slice(0, getTextOffset(side, link, 0)).trim() === "") return false
  return Boolean(link.closest("sup") ?? link.querySelector("sup")) || NOTE_MARKER_PATTERN.test(link.textContent.trim())
}

export function activateControl(control: Element, partIndex: number): void {
  const passage = control.closest("[data-segment]")
  if (passage && control.matches(".twinleaf-retry")) {
    postToHost({ type: "retryPressed", partIndex, segmentOrder: getSegmentOrder(passage) })
    return
  }
  const href = control.getAttribute("href") ?? control.getAttribute("xlink:href") ?? ""
  postToHost({ type: "linkPressed", partIndex, href, isNoteReference: isNoteReference(control) })
}
