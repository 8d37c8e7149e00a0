import type { PageLocation } from "../page-messages"
import type { PassagePosition } from "../protocol"
import type { Anchor } from "./page-map"
import type { PartView } from "./part-view"

export function getPosition({ segmentOrder, characterOffset }: Anchor): PassagePosition {
  return { segmentOrder, characterOffset }
}

export function describeLocation(
  view: PartView,
  pageIndex: number,
  anchor: Anchor,
): Omit<PageLocation, "cause" | "layoutRevision"> {
  const pageMap = view.getPageMap()
  const section = pageMap.findSectionSpan(anchor.segmentOrder)
  const firstPage = Math.min(section.firstPage, pageIndex)
  const hasNextPage = pageIndex + 1 < pageMap.pageCount
  return {
    partIndex: view.part.index,
    position: getPosition(anchor),
    bounds: {
      start: getPosition(pageMap.findAnchor(pageIndex)),
      end: hasNextPage ? getPosition(pageMap.findAnchor(pageIndex + 1)) : null,
    },
    sectionPageIndex: pageIndex - firstPage,
    sectionPageCount: Math.max(section.lastPage, pageIndex) - firstPage + 1,
    partPageCount: pageMap.pageCount,
    isLastPage: !hasNextPage && view.part.nextIndex === null,
  }
}
