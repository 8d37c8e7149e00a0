import type { PagePart, PassagePosition } from "../protocol"
import type { PageLayout } from "./page-layout"
import { convertToCharacterOffset, convertToTextOffset, createTextRange, getTextLength } from "./passage-text"

/** Absorbs rounding and glyph overhang at the edge of a page without margins. */
const EDGE_TOLERANCE = 2
/** How far to look past collapsed whitespace, which has no rectangle. */
const MAX_COLLAPSED_LENGTH = 64

interface MeasuredPart {
  part: PagePart
  element: Element
  root: ShadowRoot
  passages: Map<number, Element>
}

interface PageSpan {
  firstPage: number
  lastPage: number
}

interface PassageSpan extends PageSpan {
  segmentOrder: number
  passage: Element
}

/** What must stay visible when the layout changes. `element` takes precedence while it is rendered. */
export interface Anchor extends PassagePosition {
  element?: Element
}

/** Translates between pages and positions for one layout of one part. */
export class PageMap {
  readonly layoutKey: string
  readonly pageCount: number
  private readonly anchors = new Map<number, Anchor>()
  private readonly passageSpans: PassageSpan[] = []
  private readonly figureSpans: (PageSpan & { element: Element })[] = []

  constructor(
    private readonly view: MeasuredPart,
    private readonly layout: PageLayout,
  ) {
    this.layoutKey = layout.key
    const origin = view.element.getBoundingClientRect()
    for (const [segmentOrder, passage] of view.passages) {
      const span = this.convertToSpan(passage.getBoundingClientRect(), origin)
      if (span) this.passageSpans.push({ ...span, segmentOrder, passage })
    }
    for (const element of view.root.querySelectorAll("img, svg, pre, table, math[display='block']")) {
      const span = this.convertToSpan(element.getBoundingClientRect(), origin)
      if (span) this.figureSpans.push({ ...span, element })
    }
    // Counted from content rather than from the scroll width, so that trailing spacers add no blank page.
    const spans = [...this.passageSpans, ...this.figureSpans, this.measureLastText()]
    this.pageCount = spans.reduce((count, span) => Math.max(count, (span?.lastPage ?? 0) + 1), 1)
  }

  measure(target: Element | Range): PageSpan | null {
    return this.convertToSpan(target.getBoundingClientRect(), this.view.element.getBoundingClientRect())
  }

  findPage(anchor: Anchor): number {
    const elementPage = anchor.element && this.measure(anchor.element)?.firstPage
    return Math.min(elementPage ?? this.findPositionPage(anchor), this.pageCount - 1)
  }

  /** The first thing that `pageIndex` shows. */
  findAnchor(pageIndex: number): Anchor {
    const anchor = this.anchors.get(pageIndex) ?? this.measureAnchor(pageIndex)
    this.anchors.set(pageIndex, anchor)
    return anchor
  }

  /** Caches the anchors that bound the pages before and after `pageIndex`, so that a turn measures nothing. */
  measureAdjacentPages(pageIndex: number): void {
    const lastIndex = Math.min(pageIndex + 2, this.pageCount - 1)
    for (let index = Math.max(0, pageIndex - 1); index <= lastIndex; index++) this.findAnchor(index)
  }

  private measureAnchor(pageIndex: number): Anchor {
    const { firstSegmentOrder } = this.view.part
    if (pageIndex === 0) return { segmentOrder: firstSegmentOrder, characterOffset: 0 }

    const span = this.passageSpans.find(({ lastPage }) => lastPage >= pageIndex) ?? this.passageSpans.at(-1)
    const isOnPage = ({ firstPage, lastPage }: PageSpan): boolean => firstPage <= pageIndex && pageIndex <= lastPage
    const element =
      span && isOnPage(span) ? undefined : this.figureSpans.find(({ firstPage }) => firstPage === pageIndex)?.element
    if (!span) return { segmentOrder: firstSegmentOrder, characterOffset: 0, element }

    // Offset 0 of the first passage denotes the first page, which may hold an illustration before that passage.
    const minimumOffset = span.segmentOrder === firstSegmentOrder ? 1 : 0
    const textOffset = span.firstPage < pageIndex ? this.findFirstOffset(span.passage, pageIndex) : minimumOffset
    const characterOffset = convertToCharacterOffset(span.passage, textOffset)
    return { segmentOrder: span.segmentOrder, characterOffset, element }
  }

  /** The first passage with text on `pageIndex`. */
  findFirstSegmentOrder(pageIndex: number): number | undefined {
    const span = this.passageSpans.find(({ firstPage, lastPage }) => firstPage <= pageIndex && pageIndex <= lastPage)
    return span?.segmentOrder
  }

  /** The pages of the section that contains `segmentOrder`, as far as this part holds it. */
  findSectionSpan(segmentOrder: number): PageSpan {
    const orders = this.view.part.sections.map((section) => section.segmentOrder)
    const startOrder = orders.findLast((order) => order <= segmentOrder) ?? this.view.part.firstSegmentOrder
    const endOrder = orders.find((order) => order > segmentOrder)
    const lastSpan = this.passageSpans.findLast((span) => span.segmentOrder < (endOrder ?? 0))
    return {
      firstPage: this.findPositionPage({ segmentOrder: startOrder, characterOffset: 0 }),
      lastPage: lastSpan?.lastPage ?? this.pageCount - 1,
    }
  }

  private findPositionPage({ segmentOrder, characterOffset }: PassagePosition): number {
    if (segmentOrder <= this.view.part.firstSegmentOrder && characterOffset === 0) return 0
    const span = this.passageSpans.find((candidate) => candidate.segmentOrder >= segmentOrder)
    if (!span) return this.pageCount - 1
    if (span.segmentOrder > segmentOrder || span.firstPage === span.lastPage) return span.firstPage
    return this.findCharacterPage(span.passage, convertToTextOffset(span.passage, characterOffset)) ?? span.lastPage
  }

  private findCharacterPage(passage: Element, textOffset: number): number | null {
    for (let offset = textOffset; offset < textOffset + MAX_COLLAPSED_LENGTH; offset++) {
      // After a hyphenated break, the first rectangle is the hyphen on the previous line. Before any break, WebKit adds
      // a caret-wide rectangle on the next line.
      const rects = [...createTextRange(passage, offset, offset + 1).getClientRects()]
      const rect = rects.findLast(({ width }) => width > 1)
      if (rect) return this.convertToSpan(rect, this.view.element.getBoundingClientRect())?.firstPage ?? null
    }
    return null
  }

  private findFirstOffset(passage: Element, pageIndex: number): number {
    let low = 0
    let high = getTextLength(passage) - 1
    while (low < high) {
      const middle = (low + high) >> 1
      if ((this.findCharacterPage(passage, middle) ?? pageIndex) >= pageIndex) high = middle
      else low = middle + 1
    }
    return low
  }

  /** Text without letters belongs to no passage. */
  private measureLastText(): PageSpan | null {
    const walker = document.createTreeWalker(this.view.root, NodeFilter.SHOW_TEXT, (node) =>
      node.textContent?.trim() ? NodeFilter.FILTER_ACCEPT : NodeFilter.FILTER_SKIP,
    )
    const lastText = walker.lastChild()
    if (!lastText) return null
    const range = document.createRange()
    range.selectNodeContents(lastText)
    return this.measure(range)
  }

  private convertToSpan(rect: DOMRect, origin: DOMRect): PageSpan | null {
    if (rect.width === 0 && rect.height === 0) return null
    const { pageWidth, forwardSign } = this.layout
    const start = forwardSign > 0 ? rect.left - origin.left : origin.right - rect.right
    const tolerance = Math.min(EDGE_TOLERANCE, rect.width / 2)
    const firstPage = Math.max(0, Math.floor((start + tolerance) / pageWidth))
    return { firstPage, lastPage: Math.max(firstPage, Math.floor((start + rect.width - tolerance) / pageWidth)) }
  }
}
