import type { PagePart } from "../protocol"
import { findSide } from "./passage-text"

const MAX_SHORT_PASSAGE_LENGTH = 90

/** Marks what the stylesheet cannot select by itself. */
export function decoratePassage(passage: Element, retryLabel: string): void {
  const original = findSide(passage, "original")
  if (!original) return
  if (findSide(passage, "translation")) {
    const isShort = original.textContent.length <= MAX_SHORT_PASSAGE_LENGTH
    passage.setAttribute("data-pair", isShort ? "short" : "long")
  } else if (passage.getAttribute("data-state") === "error") {
    const button = original.appendChild(document.createElement("button"))
    button.className = "twinleaf-retry"
    button.setAttribute("aria-label", retryLabel)
  }
}

export function markPageStarts(part: PagePart, passages: Map<number, Element>): void {
  for (const { segmentOrder, startsPage } of part.sections) {
    if (!startsPage || segmentOrder === part.firstSegmentOrder) continue
    const block = passages.get(segmentOrder)?.closest("h1, h2, h3, h4, h5, h6, p")
    const heading = block?.closest("hgroup, header") ?? block
    heading?.setAttribute("data-page-start", "")
  }
}

/** In a book translated into the opposite direction, the publisher's "left" or "right" meant the start of the line. */
export function mirrorAlignment(part: PagePart, passages: Map<number, Element>): void {
  const startSide = part.sourceDirection === "rtl" ? "right" : "left"
  const blocks = [...passages.values()]
    .flatMap((passage) => passage.parentElement ?? [])
    .filter((block) => getComputedStyle(block).textAlign.endsWith(startSide))
  for (const block of blocks) block.style.setProperty("text-align", "start", "important")
}

export function hideBrokenImages(root: ParentNode): void {
  for (const image of root.querySelectorAll("img")) {
    const isBroken = image.complete && image.naturalWidth === 0 && !/\.svg$/i.test(image.src)
    if (isBroken) image.style.setProperty("display", "none", "important")
  }
}
