import type { PagePart } from "../protocol"
import CONTENT_CSS from "./content.css"
import type { PageLayout } from "./page-layout"
import { PageMap } from "./page-map"
import { decoratePassage, hideBrokenImages, markPageStarts, markSingleImage } from "./part-decoration"
import { createPartNodes, parseMarkup, waitForResources } from "./part-markup"
import { getSegmentOrder } from "./passage-text"
import { adaptContainers, fitWideElements } from "./publisher-layout"

const contentStyleSheet = new CSSStyleSheet()
contentStyleSheet.replaceSync(CONTENT_CSS)

/** One part as a multi-column element. Its shadow root keeps the publisher's styles away from the other parts. */
export class PartView {
  readonly element = document.createElement("div")
  readonly root = this.element.attachShadow({ mode: "open" })
  readonly passages = new Map<number, Element>()
  /** The strip's index of this part's first page. */
  firstStripIndex = 0
  private readonly queuedUpdates = new Map<number, string>()
  private pageMap: PageMap | null = null

  constructor(
    readonly part: PagePart,
    private readonly getLayout: () => PageLayout,
  ) {
    this.element.className = "part"
    this.setState("hidden")
    this.root.adoptedStyleSheets = [contentStyleSheet]
    this.root.append(...createPartNodes(part))
    for (const passage of this.root.querySelectorAll("[data-segment]")) this.registerPassage(passage)
    markPageStarts(part, this.passages)
    markSingleImage(this.root)
  }

  /** Inserts the part off screen, and resolves when nothing that affects its layout is still loading. */
  async mount(container: Element): Promise<void> {
    container.append(this.element)
    await Promise.all([waitForResources(this.root), document.fonts.ready])
    hideBrokenImages(this.root)
    this.setState("measuring")
    const isSourceRtl = this.part.sourceDirection === "rtl"
    const isMirrored = isSourceRtl === (this.getLayout().forwardSign === 1)
    const sourceStartSide = isSourceRtl ? "right" : "left"
    adaptContainers(this.passages.values(), isMirrored ? sourceStartSide : null)
    // Only a layout starts loading the italic and bold faces that the text needs.
    this.element.getBoundingClientRect()
    await document.fonts.ready
  }

  /** "hidden" skips layout altogether, and "measuring" lays out off screen. */
  setState(state: "hidden" | "measuring" | "adjacent" | "current"): void {
    this.element.dataset.state = state
    this.element.ariaHidden = String(state !== "current")
  }

  getPageMap(): PageMap {
    const layout = this.getLayout()
    if (this.pageMap?.layoutKey !== layout.key) {
      if (this.element.dataset.state === "hidden") this.setState("measuring")
      fitWideElements(this.root, layout.columnWidth)
      this.pageMap = new PageMap(this, layout)
    }
    return this.pageMap
  }

  invalidatePageMap(): void {
    this.pageMap = null
  }

  moveTo(firstStripIndex: number): void {
    const { pageWidth, forwardSign } = this.getLayout()
    this.firstStripIndex = firstStripIndex
    this.element.style.translate = `${firstStripIndex * pageWidth * forwardSign}px`
  }

  queueUpdate(segmentOrder: number, html: string): void {
    this.queuedUpdates.set(segmentOrder, html)
  }

  /** Applies the queued updates from `firstOrder` on, and returns whether there were any. */
  applyUpdates(firstOrder = 0): boolean {
    const updates = [...this.queuedUpdates].filter(([segmentOrder]) => segmentOrder >= firstOrder)
    for (const [segmentOrder, html] of updates) {
      this.queuedUpdates.delete(segmentOrder)
      const passage = parseMarkup(html, this.part.documentUri).firstElementChild
      if (!passage) continue
      this.passages.get(segmentOrder)?.replaceWith(passage)
      this.registerPassage(passage)
      this.invalidatePageMap()
    }
    return updates.length > 0
  }

  private registerPassage(passage: Element): void {
    decoratePassage(passage, this.getLayout().retryLabel)
    this.passages.set(getSegmentOrder(passage), passage)
  }
}
