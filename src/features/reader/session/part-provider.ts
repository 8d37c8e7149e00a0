import type { Book } from "@/db/book-repository"
import type { DomainContext } from "@/domain/domain-context"
import { type BookOutline, type BookPart, findAdjacentPart, getPart } from "@/domain/reading/book-outline"
import { renderBookPart, renderChangedSegments } from "@/domain/reading/part-rendering"
import { getResourceDirectory } from "@/domain/storage-paths"
import type { ReadingMode } from "@/epub/content/content-types"
import { getTextDirection } from "@/epub/language"
import type { PagePart, PassagePosition, SegmentUpdate } from "@/webview/protocol"

/** Renders the parts that the page asks for, and tracks which of them it holds. */
export class PartProvider {
  private readonly textOffsetsByPartIndex = new Map<number, number[]>()
  private readonly heldPartIndexes = new Set<number>()
  private preload: { index: number; mode: ReadingMode; result: Promise<PagePart | null> } | null = null

  constructor(
    private readonly context: Pick<DomainContext, "database" | "fileStorage">,
    private readonly book: Pick<Book, "id" | "sourceLang" | "targetLang">,
    private readonly outline: BookOutline,
  ) {}

  /** Starts rendering a part before the page requests it. */
  preloadPart(index: number, mode: ReadingMode): void {
    this.preload = { index, mode, result: this.loadPart(index, mode) }
  }

  /** Resolves with null when the part is unreadable. */
  loadPart(index: number, mode: ReadingMode): Promise<PagePart | null> {
    const { preload } = this
    this.preload = null
    if (preload?.index === index && preload.mode === mode) return preload.result
    return this.renderPart(index, mode).catch(() => null)
  }

  private async renderPart(index: number, mode: ReadingMode): Promise<PagePart> {
    const { outline, context } = this
    const { id: bookId, sourceLang, targetLang } = this.book
    const part = getPart(outline, index)
    this.heldPartIndexes.add(index)
    const { shell, bodyHtml, segmentTextOffsets } = await renderBookPart(context, part, {
      mode,
      sourceLang,
      targetLang,
    })
    this.textOffsetsByPartIndex.set(index, segmentTextOffsets)
    return {
      index,
      previousIndex: findAdjacentPart(outline, part, -1)?.index ?? null,
      nextIndex: findAdjacentPart(outline, part, 1)?.index ?? null,
      firstSegmentOrder: part.firstSegmentOrder,
      documentUri: context.fileStorage.getUri(`${getResourceDirectory(bookId)}/${part.href}`),
      rootAttributes: shell.rootAttributes,
      bodyAttributes: shell.bodyAttributes,
      stylesHtml: shell.stylesHtml,
      bodyHtml,
      sourceDirection: getTextDirection(sourceLang),
      sections: outline.sections
        .filter(({ spineIndex, segmentOrder }) => spineIndex === part.spineIndex && containsSegment(part, segmentOrder))
        .map(({ segmentOrder, startsPage }) => ({ segmentOrder, startsPage })),
    }
  }

  releasePart(index: number): void {
    this.heldPartIndexes.delete(index)
  }

  loadUpdates(segmentIds: string[], mode: ReadingMode): Promise<SegmentUpdate[]> {
    // The page cannot update a part that it has not received yet, so that part must be rendered again.
    this.preload = null
    const { sourceLang, targetLang } = this.book
    const parts = [...this.heldPartIndexes].map((index) => getPart(this.outline, index))
    return renderChangedSegments(this.context, parts, segmentIds, { mode, sourceLang, targetLang })
  }

  /** The share of the book's text before `position`, which lies in a part that has been loaded. */
  getProgress(part: BookPart, { segmentOrder, characterOffset }: PassagePosition): number {
    const textOffsets = this.textOffsetsByPartIndex.get(part.index) ?? []
    const index = segmentOrder - part.firstSegmentOrder
    const start = textOffsets[index] ?? part.textOffset
    const end = textOffsets[index + 1] ?? part.textOffset + part.textLength
    return Math.min(end, start + Math.max(0, characterOffset)) / Math.max(1, this.outline.textLength)
  }
}

function containsSegment({ firstSegmentOrder, segmentCount }: BookPart, segmentOrder: number): boolean {
  return firstSegmentOrder <= segmentOrder && segmentOrder < firstSegmentOrder + segmentCount
}
