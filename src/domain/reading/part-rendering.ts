import type { Book } from "@/db/book-repository"
import { findPartContent } from "@/db/chapter-part-repository"
import { findChapterShell } from "@/db/chapter-repository"
import { getSegmentId, listSegments, listSegmentsById } from "@/db/segment-repository"
import type { DocumentShell, ReadingMode } from "@/epub/content/content-types"
import { renderPart, renderSegment } from "@/epub/content/render"
import type { DomainContext } from "../domain-context"
import type { BookPart } from "./book-outline"

interface ReaderRenderOptions extends Pick<Book, "sourceLang" | "targetLang"> {
  mode: ReadingMode
}

interface RenderedPart {
  shell: DocumentShell
  bodyHtml: string
  /** The length of the book's text before each of the part's segments. */
  segmentTextOffsets: number[]
}

export async function renderBookPart(
  { database }: Pick<DomainContext, "database">,
  part: BookPart,
  options: ReaderRenderOptions,
): Promise<RenderedPart> {
  const [shell, content, segments] = await Promise.all([
    findChapterShell(database, part.chapterId),
    findPartContent(database, part.chapterId, part.partIndex),
    listSegments(database, part.chapterId, part.firstSegmentOrder, part.segmentCount),
  ])
  if (!shell || !content) throw new Error(`chapter ${part.chapterId} has no part ${part.partIndex}`)
  return {
    shell,
    bodyHtml:
      content.openingTags + renderPart(content, segments, { ...options, output: "reader" }) + content.closingTags,
    segmentTextOffsets: segments.map((segment) => part.chapterTextOffset + segment.textOffset),
  }
}

/** Renders those of `segmentIds` that lie in `parts`. */
export async function renderChangedSegments(
  { database }: Pick<DomainContext, "database">,
  parts: BookPart[],
  segmentIds: string[],
  options: ReaderRenderOptions,
): Promise<{ partIndex: number; segmentOrder: number; html: string }[]> {
  const partIndexBySegmentId = new Map<string, number>()
  for (const { chapterId, firstSegmentOrder, segmentCount, index } of parts) {
    for (let order = firstSegmentOrder; order < firstSegmentOrder + segmentCount; order++) {
      partIndexBySegmentId.set(getSegmentId(chapterId, order), index)
    }
  }
  const affectedIds = segmentIds.filter((segmentId) => partIndexBySegmentId.has(segmentId))
  if (affectedIds.length === 0) return []

  return (await listSegmentsById(database, affectedIds)).map((segment) => ({
    partIndex: partIndexBySegmentId.get(segment.id) ?? 0,
    segmentOrder: segment.order,
    html: renderSegment(segment, { ...options, output: "reader" }),
  }))
}
