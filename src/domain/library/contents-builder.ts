import type { NewChapter } from "@/db/chapter-repository"
import type { NewNavigationEntry } from "@/db/navigation-repository"
import type { Archive } from "@/epub/archive/archive"
import type { PreparedDocument } from "@/epub/content/content-types"
import type { ContentsEntry } from "@/epub/package/navigation"

/** Points the book's table of contents at chapters and segments, as the chapters are imported. */
export class ContentsBuilder {
  private readonly entries: NewNavigationEntry[] = []
  private readonly entriesByPath = new Map<string | undefined, NewNavigationEntry[]>()

  constructor(contents: ContentsEntry[], archive: Archive) {
    for (const { label, depth, path, fragment } of contents) {
      const entry = { label, depth, fragment, spineIndex: null, segmentOrder: 0 }
      this.entries.push(entry)
      const entryPath = path === null ? undefined : archive.findEntry(path)?.path
      const siblings = this.entriesByPath.get(entryPath)
      if (siblings) siblings.push(entry)
      else this.entriesByPath.set(entryPath, [entry])
    }
  }

  /** The first label that points into the document at `path`. */
  findLabel(path: string): string | undefined {
    return this.entriesByPath.get(path)?.find((entry) => entry.label !== "")?.label
  }

  resolveChapter({ href, spineIndex }: NewChapter, document: PreparedDocument): void {
    const entries = this.entriesByPath.get(href) ?? []
    const anchors = entries.some((entry) => entry.fragment) ? document.parts.flatMap((part) => part.anchors) : []
    const segmentOrders = new Map<string | null, number>(anchors.map(({ id, segmentOrder }) => [id, segmentOrder]))
    for (const entry of entries) {
      entry.spineIndex = spineIndex
      entry.segmentOrder = segmentOrders.get(entry.fragment) ?? 0
      if (!segmentOrders.has(entry.fragment)) entry.fragment = null
      entry.label ||= document.title ?? ""
    }
  }

  /** Leaves out dead links. A book without usable contents gets one entry per chapter title. */
  listEntries(chapters: NewChapter[], bookTitle: string): NewNavigationEntry[] {
    const entries = this.entries.filter((entry, index) => {
      const hasChildren = (this.entries[index + 1]?.depth ?? 0) > entry.depth
      return entry.label !== "" && (entry.spineIndex !== null || hasChildren)
    })
    return entries.some((entry) => entry.spineIndex !== null) ? entries : synthesizeEntries(chapters, bookTitle)
  }
}

function synthesizeEntries(chapters: NewChapter[], bookTitle: string): NewNavigationEntry[] {
  // Converters split a long chapter into documents that repeat its title.
  const titledChapters = chapters
    .filter((chapter) => chapter.title !== null)
    .filter((chapter, index, siblings) => chapter.title !== siblings[index - 1]?.title)
  return (titledChapters.length > 0 ? titledChapters : chapters.slice(0, 1)).map(({ title, spineIndex }) => ({
    label: title ?? bookTitle,
    depth: 0,
    spineIndex,
    fragment: null,
    segmentOrder: 0,
  }))
}
