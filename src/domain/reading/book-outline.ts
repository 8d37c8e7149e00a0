import { type PassageLocation } from "@/db/passage-repository"
import {
  type BookLocation,
  findSegmentOrderAt,
  listPartRows,
  listSectionRows,
  type PartRow,
  type SectionRow,
} from "@/db/reading-repository"
import type { DomainContext } from "../domain-context"

/** A shorter section, such as a part's title or a short poem, shares its page with the next one. */
const MIN_OWN_PAGE_LENGTH = 1500
const MAX_PAGE_START_DEPTH = 2

export interface BookPart extends Omit<PartRow, "isLinear"> {
  /** Counted across the whole book. */
  index: number
  isLinear: boolean
  /** The length of the book's text before this part, and before this part's document. */
  textOffset: number
  chapterTextOffset: number
}

/** What the reader calls a chapter: the text from one table of contents entry to the next. */
export interface BookSection extends PassageLocation {
  entryOrder: number
  textOffset: number
  startsPage: boolean
}

export interface BookOutline {
  /** At least one. */
  parts: BookPart[]
  sections: BookSection[]
  textLength: number
}

function createParts(rows: PartRow[]): BookPart[] {
  let textOffset = 0
  let chapterTextOffset = 0
  return rows.map((row, index) => {
    if (row.partIndex === 0) chapterTextOffset = textOffset
    const part = { ...row, index, isLinear: row.isLinear === 1, textOffset, chapterTextOffset }
    textOffset += row.textLength
    return part
  })
}

function createSections(rows: SectionRow[], parts: BookPart[]): BookSection[] {
  const lastPartBySpineIndex = new Map(parts.map((part) => [part.spineIndex, part]))
  let previousTextOffset = 0
  return rows.flatMap(({ entryOrder, depth, spineIndex, segmentOrder, chapterTextOffset }) => {
    const lastPart = lastPartBySpineIndex.get(spineIndex)
    if (!lastPart) return []
    const textOffset =
      chapterTextOffset === null
        ? lastPart.textOffset + lastPart.textLength
        : lastPart.chapterTextOffset + chapterTextOffset
    const startsPage = depth <= MAX_PAGE_START_DEPTH && textOffset - previousTextOffset >= MIN_OWN_PAGE_LENGTH
    previousTextOffset = textOffset
    return { entryOrder, spineIndex, segmentOrder, textOffset, startsPage }
  })
}

export async function loadBookOutline(
  { database }: Pick<DomainContext, "database">,
  bookId: string,
): Promise<BookOutline> {
  const [partRows, sectionRows] = await Promise.all([listPartRows(database, bookId), listSectionRows(database, bookId)])
  const parts = createParts(partRows)
  const lastPart = parts.at(-1)
  if (!lastPart) throw new Error(`book ${bookId} has no parts`)
  return { parts, sections: createSections(sectionRows, parts), textLength: lastPart.textOffset + lastPart.textLength }
}

function compareLocations(first: PassageLocation, second: PassageLocation): number {
  return first.spineIndex - second.spineIndex || first.segmentOrder - second.segmentOrder
}

export function getPartStart({ spineIndex, firstSegmentOrder }: BookPart): BookLocation {
  return { spineIndex, segmentOrder: firstSegmentOrder, characterOffset: 0 }
}

export function getPart({ parts }: BookOutline, index: number): BookPart {
  const part = parts[index]
  if (!part) throw new RangeError(`index ${index} is outside the book's ${parts.length} parts`)
  return part
}

/** A location outside the book yields the nearest part. */
export function findPart(outline: BookOutline, location: PassageLocation): BookPart {
  const index = outline.parts.findLastIndex((part) => compareLocations(getPartStart(part), location) <= 0)
  return getPart(outline, Math.max(0, index))
}

/** Paging skips the documents that the spine marks as non-linear, but continues within one. */
export function findAdjacentPart({ parts }: BookOutline, part: BookPart, direction: 1 | -1): BookPart | null {
  const isReachable = (candidate: BookPart): boolean => candidate.isLinear || candidate.spineIndex === part.spineIndex
  const candidates = direction > 0 ? parts.slice(part.index + 1) : parts.slice(0, part.index).reverse()
  return candidates.find(isReachable) ?? null
}

/** -1 before the first section. Of several entries with one target, the last is the most specific. */
export function findSectionIndex({ sections }: BookOutline, location: PassageLocation): number {
  return sections.findLastIndex((section) => compareLocations(section, location) <= 0)
}

export function findSectionAtProgress({ sections, textLength }: BookOutline, progress: number): BookSection | null {
  return sections.findLast((section) => section.textOffset <= progress * textLength) ?? null
}

export async function findLocationAtProgress(
  { database }: Pick<DomainContext, "database">,
  outline: BookOutline,
  progress: number,
): Promise<BookLocation> {
  const textOffset = progress * outline.textLength
  const part = outline.parts.findLast((candidate) => candidate.textLength > 0 && candidate.textOffset < textOffset)
  if (!part) return getPartStart(getPart(outline, 0))
  const chapterTextOffset = textOffset - part.chapterTextOffset
  const segmentOrder = await findSegmentOrderAt(database, part.chapterId, part.firstSegmentOrder, chapterTextOffset)
  return { spineIndex: part.spineIndex, segmentOrder, characterOffset: 0 }
}
