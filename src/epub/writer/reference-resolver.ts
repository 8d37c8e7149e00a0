import { type Archive, type ArchiveEntry, findReferencedEntry } from "../archive/archive"
import { resolveHref } from "../archive/paths"
import { createRelativeHref, encodeFragment } from "./output-paths"

interface LinkTarget {
  /** The path that the document is written to. */
  path: string
  fragment: string | null
}

/** A document that hyperlinks may point to. */
export interface LinkableDocument {
  outputPath: string
  elementIds: Set<string>
}

/** Normalization has checked the scheme and the characters, but not that an address follows. */
const EXTERNAL_URL_PATTERN = /^(?:\w+:\/\/[^/?#]|(?:mailto|tel):.)/i

/** Turns the source's references into exact ones, and records what they refer to. */
export class ReferenceResolver {
  /** Output paths of the documents that a hyperlink or the navigation points to. */
  readonly linkedPaths = new Set<string>()
  readonly referencedEntries = new Map<string, ArchiveEntry>()

  /** `documents` is keyed by the path of the source's entry. */
  constructor(
    private readonly archive: Archive,
    private readonly documents: Map<string, LinkableDocument>,
  ) {}

  /** A fragment that the document lacks is dropped, so that the link still opens the document. */
  findLinkTarget(path: string, fragment: string | null): LinkTarget | null {
    const document = this.documents.get(this.archive.findEntry(path)?.path ?? path)
    if (!document) return null
    this.linkedPaths.add(document.outputPath)
    return { path: document.outputPath, fragment: fragment && document.elementIds.has(fragment) ? fragment : null }
  }

  /** Null when the hyperlink leads nowhere. */
  repairLink(basePath: string, href: string): string | null {
    const resolved = resolveHref(basePath, href)
    if (!resolved) return EXTERNAL_URL_PATTERN.test(href) ? href : null
    const target = this.findLinkTarget(resolved.path, resolved.fragment)
    if (!target) return null
    if (target.path !== basePath) return createRelativeHref(basePath, target.path, target.fragment)
    if (target.fragment) return `#${encodeFragment(target.fragment)}`
    return resolved.fragment ? null : createRelativeHref(basePath, basePath)
  }

  /** Null when the resource is remote, missing or empty. */
  repairResourceUrl(basePath: string, url: string): string | null {
    if (/^(?:data:|#.)/.test(url)) return url
    const entry = findReferencedEntry(this.archive, basePath, url)
    if (!entry?.sizeBytes || entry.path === basePath) return null
    this.referencedEntries.set(entry.path, entry)
    // A query, as in the "font.eot?#iefix" idiom, is not valid in an archive.
    return createRelativeHref(basePath, entry.path, url.includes("?") ? null : resolveHref(basePath, url)?.fragment)
  }
}
