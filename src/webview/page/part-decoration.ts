import type { PagePart } from "../protocol"
import { findSide } from "./passage-text"

const HEADING_SELECTOR = "h1, h2, h3, h4, h5, h6"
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
    // A break here would leave the section's own heading alone at the foot of the previous page.
    if (passages.get(segmentOrder - 1)?.closest(HEADING_SELECTOR)) continue
    const block = passages.get(segmentOrder)?.closest(`${HEADING_SELECTOR}, p`)
    const heading = block?.closest("hgroup, header") ?? block
    heading?.setAttribute("data-page-start", "")
  }
}

/** Marks a cover or a plate, which the stylesheet centres on its page. */
export function markSingleImage(root: ParentNode): void {
  const body = root.querySelector("body")
  if (body?.querySelectorAll("img, svg").length === 1 && body.textContent.trim() === "") {
    body.parentElement?.setAttribute("data-single-image", "")
  }
}

export function hideBrokenImages(root: ParentNode): void {
  for (const image of root.querySelectorAll("img")) {
    const isBroken = image.complete && image.naturalWidth === 0 && !/\.svg$/i.test(image.src)
    if (isBroken) image.style.setProperty("display", "none", "important")
  }
}
