import type { PageLocation } from "../page-messages"
import type { SegmentUpdate, TurnDirection } from "../protocol"
import { postToHost } from "./host-channel"
import type { PageLayout } from "./page-layout"
import { describeLocation, getPosition } from "./page-location"
import type { Anchor } from "./page-map"
import { PageStrip, TURN_DURATION_MS } from "./page-strip"
import { PartCache } from "./part-cache"
import type { PartView } from "./part-view"

/** The share of a drag that moves the strip when no page lies in that direction. */
const OVERSCROLL_RATIO = 0.25

function getAdjacentIndex({ part }: PartView, direction: TurnDirection): number | null {
  return direction > 0 ? part.nextIndex : part.previousIndex
}

/** Holds the current page. Only navigation changes the anchor, so repeated reflows cannot drift. */
export class Paginator {
  view: PartView | null = null
  pageIndex = 0
  private anchor: Anchor = { segmentOrder: 0, characterOffset: 0 }
  private pendingJump: { partIndex: number; findAnchor: (view: PartView) => Anchor } | null = null
  private layoutRevision = 0
  private adjacentTimer = 0
  private readonly strip: PageStrip
  private readonly cache: PartCache

  constructor(getLayout: () => PageLayout) {
    this.strip = new PageStrip(getLayout)
    this.cache = new PartCache(this.strip.element, getLayout)
  }

  /** The current page stays visible until the target is laid out. */
  async goTo(
    partIndex: number,
    findAnchor: (view: PartView) => Anchor,
    cause: PageLocation["cause"] = "jump",
  ): Promise<void> {
    const jump = { partIndex, findAnchor }
    this.pendingJump = jump
    clearTimeout(this.adjacentTimer)
    const view = await this.cache.load(partIndex)
    if (this.pendingJump !== jump) return
    this.pendingJump = null
    if (!view) return postToHost({ type: "loadFailed" })

    if (view !== this.view) {
      this.hideAdjacentViews()
      this.view?.setState("hidden")
      if (this.view !== this.cache.findMounted(this.view?.part.index ?? null)) this.view?.element.remove()
      view.moveTo(0)
    }
    if (view.applyUpdates()) this.hideAdjacentViews()
    view.setState("current")
    const anchor = findAnchor(view)
    const pageIndex = view.getPageMap().findPage(anchor)
    this.showPage(view, pageIndex, anchor, cause, view === this.view && pageIndex === this.pageIndex + 1)
  }

  async reload(): Promise<void> {
    const { view, pendingJump } = this
    const position = getPosition(this.anchor)
    this.layoutRevision++
    this.cache.evict([], view)
    if (pendingJump) await this.goTo(pendingJump.partIndex, pendingJump.findAnchor)
    else if (view) await this.goTo(view.part.index, () => position, "layout")
  }

  /** Call after the layout has changed. The adjacent parts follow later, which keeps a slider responsive. */
  reflow(): void {
    const { view } = this
    if (!view) return
    this.layoutRevision++
    this.hideAdjacentViews()
    view.applyUpdates()
    view.invalidatePageMap()
    view.moveTo(0)
    this.showPage(view, view.getPageMap().findPage(this.anchor), this.anchor, "layout")
  }

  turnPage(direction: TurnDirection): void {
    const { view } = this
    if (!view || this.pendingJump) return
    if (direction < 0) this.applyEarlierUpdates(view)

    const pageIndex = this.pageIndex + direction
    if (pageIndex >= 0 && pageIndex < view.getPageMap().pageCount) return this.turnTo(view, pageIndex)

    const adjacentIndex = getAdjacentIndex(view, direction)
    const getEntryPage = (adjacent: PartView): number => (direction > 0 ? 0 : adjacent.getPageMap().pageCount - 1)
    const adjacentView = this.positionAdjacentView(view, direction)
    if (adjacentView) {
      view.setState("adjacent")
      adjacentView.setState("current")
      return this.turnTo(adjacentView, getEntryPage(adjacentView))
    }

    this.strip.moveTo(view.firstStripIndex + this.pageIndex, { isAnimated: true })
    if (adjacentIndex !== null) {
      void this.goTo(adjacentIndex, (loaded) => loaded.getPageMap().findAnchor(getEntryPage(loaded)), "turn")
    } else if (direction > 0) {
      postToHost({ type: "endReached" })
    }
  }

  drag(distance: number): void {
    const { view } = this
    if (!view) return
    const direction = this.strip.getDragDirection(distance)
    if (direction < 0) this.applyEarlierUpdates(view)
    const pageIndex = this.pageIndex + direction
    const hasPage =
      (pageIndex >= 0 && pageIndex < view.getPageMap().pageCount) || this.positionAdjacentView(view, direction)
    const dragDistance = hasPage ? distance : distance * OVERSCROLL_RATIO
    this.strip.moveTo(view.firstStripIndex + this.pageIndex, { dragDistance })
  }

  endDrag(distance: number, velocity: number): void {
    if (!this.view) return
    this.strip.moveTo(this.view.firstStripIndex + this.pageIndex, { isAnimated: true })
    if (this.strip.isTurnGesture(distance, velocity)) this.turnPage(this.strip.getDragDirection(distance))
  }

  /** Updates before the current page stay queued, because a change of their length would shift the page. */
  updateSegments(updates: SegmentUpdate[]): void {
    for (const { partIndex, segmentOrder, html } of updates) this.cache.queueUpdate(partIndex, segmentOrder, html)
    const { view } = this
    if (!view) return
    const firstOrder = view.getPageMap().findFirstSegmentOrder(this.pageIndex) ?? this.anchor.segmentOrder
    if (!view.applyUpdates(firstOrder)) return this.scheduleAdjacentViews()

    this.hideAdjacentViews()
    const pageIndex = view.getPageMap().findPage(this.anchor)
    this.showPage(view, pageIndex, this.anchor, "layout")
  }

  private applyEarlierUpdates(view: PartView): void {
    if (!view.applyUpdates()) return
    this.reflow()
    // Commits the new offset, so that the turn's transition starts from it.
    this.strip.element.getBoundingClientRect()
  }

  private turnTo(view: PartView, pageIndex: number): void {
    this.showPage(view, pageIndex, view.getPageMap().findAnchor(pageIndex), "turn", true)
  }

  private showPage(
    view: PartView,
    pageIndex: number,
    anchor: Anchor,
    cause: PageLocation["cause"],
    isAnimated = false,
  ): void {
    this.view = view
    this.pageIndex = pageIndex
    this.anchor = anchor
    const location = { ...describeLocation(view, pageIndex, anchor), cause, layoutRevision: this.layoutRevision }
    postToHost({ type: "locationChanged", location })
    this.strip.moveTo(view.firstStripIndex + pageIndex, { isAnimated })
    this.scheduleAdjacentViews()
  }

  /** Waits for the turn to end, so that laying out another part never competes with the animation. */
  private scheduleAdjacentViews(): void {
    clearTimeout(this.adjacentTimer)
    this.adjacentTimer = window.setTimeout(() => void this.prepareAdjacentViews(), TURN_DURATION_MS)
  }

  private async prepareAdjacentViews(): Promise<void> {
    const { view } = this
    if (!view || this.pendingJump) return
    view.getPageMap().measureAdjacentPages(this.pageIndex)
    this.cache.evict([view.part.previousIndex, view.part.index, view.part.nextIndex], view)
    for (const direction of [1, -1] as const) {
      const adjacentIndex = getAdjacentIndex(view, direction)
      if (adjacentIndex !== null) await this.cache.load(adjacentIndex)
      if (view !== this.view) return
      this.positionAdjacentView(view, direction)
    }
  }

  private positionAdjacentView(view: PartView, direction: TurnDirection): PartView | undefined {
    const adjacentView = this.cache.findMounted(getAdjacentIndex(view, direction))
    if (!adjacentView) return undefined
    adjacentView.applyUpdates()
    const pageOffset = direction > 0 ? view.getPageMap().pageCount : -adjacentView.getPageMap().pageCount
    adjacentView.moveTo(view.firstStripIndex + pageOffset)
    adjacentView.setState("adjacent")
    return adjacentView
  }

  private hideAdjacentViews(): void {
    for (const view of this.cache.listMounted()) if (view !== this.view) view.setState("hidden")
  }
}
