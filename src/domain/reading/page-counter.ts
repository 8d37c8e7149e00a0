import { type BookOutline, type BookPart, findPart } from "./book-outline"

/** Bounds the estimate while only a nearly empty part has been measured. */
const MIN_PAGE_LENGTH = 150

export interface PageIndicator {
  /** From 1. */
  pageNumber: number
  pageCount: number
}

/** The current page within what one part holds of one section. */
interface PartPages {
  sectionPageIndex: number
  sectionPageCount: number
  partPageCount: number
  layoutRevision: number
}

/** Numbers the pages of a section. Parts that have not been laid out are estimated from their length. */
export class PageCounter {
  private readonly measuredCounts = new Map<string, number>()
  private layoutRevision = -1
  private charactersPerPage = 1

  constructor(private readonly outline: BookOutline) {}

  getIndicator(part: BookPart, sectionIndex: number, pages: PartPages): PageIndicator {
    this.recordMeasurement(part, sectionIndex, pages)
    const indicator = { pageNumber: pages.sectionPageIndex + 1, pageCount: pages.sectionPageCount }
    for (const otherPart of this.listSectionParts(sectionIndex)) {
      if (otherPart === part || (!otherPart.isLinear && otherPart.spineIndex !== part.spineIndex)) continue
      const pageCount = this.getPageCount(otherPart, sectionIndex)
      indicator.pageCount += pageCount
      if (otherPart.index < part.index) indicator.pageNumber += pageCount
    }
    return indicator
  }

  private recordMeasurement(part: BookPart, sectionIndex: number, pages: PartPages): void {
    if (pages.layoutRevision !== this.layoutRevision) {
      this.layoutRevision = pages.layoutRevision
      this.measuredCounts.clear()
      this.charactersPerPage = 1
    }
    this.measuredCounts.set(`${part.index}:${sectionIndex}`, pages.sectionPageCount)
    // The densest part is the best sample, because title pages and illustrations hold little text.
    this.charactersPerPage = Math.max(this.charactersPerPage, part.textLength / pages.partPageCount)
  }

  private listSectionParts(sectionIndex: number): BookPart[] {
    const { parts, sections } = this.outline
    const [section, nextSection] = [sections[sectionIndex], sections[sectionIndex + 1]]
    const firstIndex = section ? findPart(this.outline, section).index : 0
    if (!nextSection) return parts.slice(firstIndex)
    const boundaryPart = findPart(this.outline, nextSection)
    const isBoundaryShared = boundaryPart.firstSegmentOrder < nextSection.segmentOrder
    return parts.slice(firstIndex, boundaryPart.index + (isBoundaryShared ? 1 : 0))
  }

  private getPageCount(part: BookPart, sectionIndex: number): number {
    const { sections, textLength } = this.outline
    const start = Math.max(part.textOffset, sections[sectionIndex]?.textOffset ?? 0)
    const end = Math.min(part.textOffset + part.textLength, sections[sectionIndex + 1]?.textOffset ?? textLength)
    const estimatedCount = Math.max(1, Math.round((end - start) / Math.max(this.charactersPerPage, MIN_PAGE_LENGTH)))
    return this.measuredCounts.get(`${part.index}:${sectionIndex}`) ?? estimatedCount
  }
}
