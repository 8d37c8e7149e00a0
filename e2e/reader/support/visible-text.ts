export interface VisibleText {
  /** The characters on screen, in document order and without whitespace. */
  text: string
  /** Those of them that cross the edge of the text area. */
  clippedText: string
  /** The `data-segment` values of the passages on screen. */
  segmentOrders: number[]
  imageCount: number
  clippedImageCount: number
}

/** Runs in the reader page. It measures every character itself, and so checks the page's own bookkeeping. */
export function readVisibleText(): VisibleText {
  for (const animation of document.getAnimations()) animation.finish()
  const result: VisibleText = {
    text: "",
    clippedText: "",
    segmentOrders: [],
    imageCount: 0,
    clippedImageCount: 0,
  }
  const { left, right } = document.querySelector("main")?.getBoundingClientRect() ?? new DOMRect()
  const range = document.createRange()

  for (const part of document.querySelectorAll(".part:is([data-state=current], [data-state=adjacent])")) {
    const { top, bottom } = part.getBoundingClientRect()
    const body = part.shadowRoot?.querySelector("body") ?? part
    const isOnScreen = (rect: DOMRect): boolean => rect.height > 0 && rect.right > left + 1 && rect.left < right - 1
    // A glyph's box may overhang a tight line by a quarter of its height.
    const isClipped = (rect: DOMRect, tolerance = rect.height / 4): boolean =>
      rect.left < left - 1 || rect.right > right + 1 || rect.top < top - tolerance || rect.bottom > bottom + tolerance

    const walker = document.createTreeWalker(body, NodeFilter.SHOW_TEXT)
    while (walker.nextNode()) {
      const node = walker.currentNode as Text
      range.selectNodeContents(node)
      if (![...range.getClientRects()].some(isOnScreen)) continue
      for (const { 0: character, index } of node.data.matchAll(/\S/gu)) {
        range.setStart(node, index)
        range.setEnd(node, index + character.length)
        const rects = [...range.getClientRects()]
        // WebKit can report the last character of a line without a width.
        const rect = rects.findLast(({ width }) => width > 1) ?? rects[0]
        if (!rect || !isOnScreen(rect)) continue
        result.text += character
        if (isClipped(rect)) result.clippedText += character
        const order = node.parentElement?.closest("[data-segment]")?.getAttribute("data-segment")
        if (order && result.segmentOrders.at(-1) !== Number(order)) result.segmentOrders.push(Number(order))
      }
    }
    const imageRects = [...body.querySelectorAll("img, svg")].map((image) => image.getBoundingClientRect())
    result.imageCount += imageRects.filter(isOnScreen).length
    result.clippedImageCount += imageRects.filter((rect) => isOnScreen(rect) && isClipped(rect, 1)).length
  }
  return result
}

export function removeWhitespace(text: string): string {
  return text.replace(/\s/g, "")
}
