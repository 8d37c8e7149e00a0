import { resolveHref } from "@/epub/archive/paths"
import type { PreparedDocument } from "@/epub/content/content-types"
import type { ManifestItem, SpineItem } from "@/epub/package/package-document"
import type { Publication } from "@/epub/package/publication"
import { listHyperlinks } from "@/epub/package/references"

/**
 * The documents to import: the spine, and then those outside it that the book links to. EPUB 2 books often leave
 * their notes out of the spine.
 */
export class ChapterList {
  /** Grows as links are added, also during an iteration. */
  readonly items: SpineItem[]
  private readonly unlistedItemsByPath = new Map<string | undefined, ManifestItem>()

  constructor(private readonly publication: Publication) {
    const { manifest, spine, navItem } = publication.packageDocument
    this.items = [...spine]
    const listedPaths = new Set([navItem?.path, ...spine.map(({ item }) => item?.path)])
    for (const item of manifest) {
      const isXhtml = item.kind === "document" && /html/i.test(`${item.mediaType} ${item.path}`)
      if (isXhtml && item.entry && !listedPaths.has(item.path)) this.unlistedItemsByPath.set(item.path, item)
    }
  }

  addLinkTarget(path: string | null | undefined): void {
    if (!path || this.unlistedItemsByPath.size === 0) return
    const item = this.unlistedItemsByPath.get(this.publication.archive.findEntry(path)?.path)
    if (!item) return
    this.unlistedItemsByPath.delete(item.path)
    this.items.push({ idref: item.id, item, isLinear: false, properties: [] })
  }

  /** `part` belongs to the document at `basePath`. */
  addLinksOfPart(basePath: string, part: PreparedDocument["parts"][number]): void {
    if (this.unlistedItemsByPath.size === 0) return
    for (const href of listHyperlinks(part.html)) this.addLinkTarget(resolveHref(basePath, href)?.path)
  }
}
