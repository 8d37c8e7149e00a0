import type { PassageLocation, PassageRow } from "@/db/passage-repository"
import type { ReadingMode } from "@/epub/content/content-types"
import { createTimeSlicer } from "@/epub/time-slicing"
import type { DomainContext } from "../domain-context"
import { readNextBlock } from "../passages/passage-blocks"
import { getVisibleTexts, resolveMode, type VisibleText } from "../passages/visible-texts"
import { foldQuery, foldText, type TextRange } from "./text-folding"

export const MAX_HIT_COUNT = 1000

interface IndexEntry extends PassageLocation, VisibleText {
  foldedText: string
}

interface IndexBlock {
  entries: IndexEntry[]
  /** Undefined past the end of the book. */
  lastPassage: PassageRow | undefined
}

export interface SearchHit {
  passage: PassageLocation & VisibleText
  foldedRange: TextRange
}

interface SearchOptions {
  signal?: AbortSignal
  /** Receives all hits so far, whenever there are more. */
  onProgress?: (hits: SearchHit[]) => void
}

function collectHits(entries: IndexEntry[], foldedQuery: string, hits: SearchHit[]): void {
  for (const passage of entries) {
    let start = passage.foldedText.indexOf(foldedQuery)
    while (start >= 0 && hits.length < MAX_HIT_COUNT) {
      const end = start + foldedQuery.length
      hits.push({ passage, foldedRange: { start, end } })
      start = passage.foldedText.indexOf(foldedQuery, end)
    }
  }
}

/**
 * Searches the text that the reader shows in `mode`. The folded text is read block by block and kept in memory, so
 * nothing is stored at import and only the first query reads the database. Create a new instance to see later edits.
 */
export class BookSearch {
  private readonly blocks: Record<ReadingMode, Promise<IndexBlock>[]> = { translation: [], bilingual: [] }

  constructor(
    private readonly context: Pick<DomainContext, "database">,
    private readonly bookId: string,
  ) {}

  /** Reads the book ahead of the first query, while the user types. */
  preloadText(mode: ReadingMode, signal?: AbortSignal): Promise<void> {
    return this.visitBlocks(mode, () => !signal?.aborted)
  }

  /** In reading order, and at most MAX_HIT_COUNT. After an abort, the result is incomplete. */
  async findHits(query: string, mode: ReadingMode, { signal, onProgress }: SearchOptions = {}): Promise<SearchHit[]> {
    const foldedQuery = foldQuery(query)
    const hits: SearchHit[] = []
    if (foldedQuery === "") return hits
    await this.visitBlocks(mode, (entries) => {
      if (signal?.aborted) return false
      const previousCount = hits.length
      collectHits(entries, foldedQuery, hits)
      if (hits.length > previousCount) onProgress?.([...hits])
      return hits.length < MAX_HIT_COUNT
    })
    return hits
  }

  /** Continues while `visit` returns true. */
  private async visitBlocks(requestedMode: ReadingMode, visit: (entries: IndexEntry[]) => boolean): Promise<void> {
    const mode = await resolveMode(this.context, requestedMode)
    const yieldIfDue = createTimeSlicer()
    let previous: PassageRow | undefined
    for (let index = 0; ; index++) {
      const { entries, lastPassage } = await (this.blocks[mode][index] ??= this.loadBlock(mode, previous))
      if (!lastPassage || !visit(entries)) return
      previous = lastPassage
      await yieldIfDue()
    }
  }

  private async loadBlock(mode: ReadingMode, previous: PassageRow | undefined): Promise<IndexBlock> {
    const passages = await readNextBlock(this.context.database, this.bookId, previous).catch((error: unknown) => {
      // A rejected block must not stay cached, or a retry could never succeed.
      void this.blocks[mode].pop()
      throw error
    })
    const entries: IndexEntry[] = []
    for (const passage of passages) {
      const { spineIndex, segmentOrder } = passage
      for (const { side, text } of getVisibleTexts(passage, mode)) {
        entries.push({ spineIndex, segmentOrder, side, text, foldedText: foldText(text) })
      }
    }
    return { entries, lastPassage: passages.at(-1) }
  }
}
