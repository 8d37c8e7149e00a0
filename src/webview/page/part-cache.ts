import { postToHost, requestPart } from "./host-channel"
import type { PageLayout } from "./page-layout"
import { PartView } from "./part-view"

interface CacheEntry {
  /** Set as soon as the markup arrives, so that no segment update is missed while its resources load. */
  view?: PartView
  isMounted: boolean
  result: Promise<PartView | null>
}

/** Requests each part from the host once and keeps it mounted until it is evicted. */
export class PartCache {
  private readonly entries = new Map<number, CacheEntry>()

  constructor(
    private readonly container: Element,
    private readonly getLayout: () => PageLayout,
  ) {}

  /** Resolves with null when the part is unreadable, or was evicted in the meantime. */
  load(partIndex: number): Promise<PartView | null> {
    const existingEntry = this.entries.get(partIndex)
    if (existingEntry) return existingEntry.result

    const isCached = (): boolean => this.entries.get(partIndex) === entry
    const entry: CacheEntry = {
      isMounted: false,
      result: requestPart(partIndex).then(async (part) => {
        if (!isCached()) return null
        if (!part) {
          this.entries.delete(partIndex)
          return null
        }
        entry.view = new PartView(part, this.getLayout)
        await entry.view.mount(this.container)
        entry.isMounted = true
        return isCached() ? entry.view : null
      }),
    }
    this.entries.set(partIndex, entry)
    return entry.result
  }

  findMounted(partIndex: number | null): PartView | undefined {
    const entry = partIndex === null ? undefined : this.entries.get(partIndex)
    return entry?.isMounted ? entry.view : undefined
  }

  listMounted(): PartView[] {
    return [...this.entries.keys()].flatMap((partIndex) => this.findMounted(partIndex) ?? [])
  }

  queueUpdate(partIndex: number, segmentOrder: number, html: string): void {
    this.entries.get(partIndex)?.view?.queueUpdate(segmentOrder, html)
  }

  /** Drops every part but `retainedIndexes`. The element of `visibleView` stays until its successor replaces it. */
  evict(retainedIndexes: (number | null)[], visibleView: PartView | null): void {
    for (const [partIndex, { view }] of this.entries) {
      if (retainedIndexes.includes(partIndex)) continue
      this.entries.delete(partIndex)
      postToHost({ type: "partEvicted", partIndex })
      if (view !== visibleView) view?.element.remove()
    }
  }
}
