import { type Archive, type ArchiveEntry, findReferencedEntry } from "../archive/archive"
import { resolveHref } from "../archive/paths"
import { EpubError } from "../epub-error"
import type { YieldIfDue } from "../time-slicing"
import { type Metadata, parseMetadata } from "./metadata"
import { findElements, parseXml, splitTokens, type XmlElement } from "./xml"

export const NCX_MEDIA_TYPE = "application/x-dtbncx+xml"
const LIST_BATCH_SIZE = 100

export type ResourceKind = "document" | "svg" | "image" | "other"

export interface ManifestItem {
  id: string
  /** As written in the package document. */
  href: string
  /** The entry's path; without an entry, the resolved href. */
  path: string
  /** Null when the archive lacks the file, or the href is remote. */
  entry: ArchiveEntry | null
  mediaType: string
  kind: ResourceKind
  properties: string[]
  fallbackId: string | null
}

export interface SpineItem {
  idref: string
  /** The item to show, which is the XHTML fallback if one is declared. Null when the manifest lacks `idref`. */
  item: ManifestItem | null
  isLinear: boolean
  properties: string[]
}

export interface PackageDocument {
  path: string
  /** The decoded XML. */
  source: string
  metadata: Metadata
  manifest: ManifestItem[]
  /** A repeated document is listed once, at its first position. */
  spine: SpineItem[]
  guide: { type: string; title: string; href: string }[]
  navItem: ManifestItem | null
  ncxItem: ManifestItem | null
}

/** The extension comes first, because declared media types are wrong more often. */
export function getResourceKind(path: string, mediaType = ""): ResourceKind {
  if (/\.x?html?$/i.test(path)) return "document"
  if (/\.svg$/i.test(path) || mediaType === "image/svg+xml") return "svg"
  if (/\.(?:jpe?g|png|gif|webp|avif|bmp)$/i.test(path) || mediaType.startsWith("image/")) return "image"
  return /html|oeb1-document|dtbook|\/xml$/.test(mediaType) ? "document" : "other"
}

/** Parses the manifest or the spine in batches, because a serial novel lists thousands of documents. */
async function parseList(
  packageElement: XmlElement,
  names: { list: string; item: string },
  yieldIfDue: YieldIfDue,
): Promise<XmlElement[]> {
  const content = findElements(packageElement, names.list)[0]?.text ?? ""
  const itemSources = content.replace(/<!--[^]*?(?:-->|$)/g, "").split(/(?=<[^/])/)
  const items: XmlElement[] = []
  for (let index = 0; index < itemSources.length; index += LIST_BATCH_SIZE) {
    await yieldIfDue()
    const batch = parseXml(itemSources.slice(index, index + LIST_BATCH_SIZE).join(""))
    if (!batch) throw new EpubError("missing_package", `the ${names.list} cannot be parsed after item ${index}`)
    items.push(...findElements(batch, names.item))
  }
  return items
}

/** Some tools leave URL delimiters in a file name unescaped, and some write the path from the archive's root. */
export function findPackageReference(archive: Archive, packagePath: string, href: string): ArchiveEntry | null {
  if (href.trim() === "") return null
  return (
    findReferencedEntry(archive, packagePath, href.replace(/[#?:]/g, encodeURIComponent)) ??
    findReferencedEntry(archive, packagePath, href) ??
    findReferencedEntry(archive, "", href)
  )
}

function parseManifestItem({ attributes }: XmlElement, packagePath: string, archive: Archive): ManifestItem {
  const href = attributes.href ?? ""
  const entry = findPackageReference(archive, packagePath, href)
  const path = entry?.path ?? resolveHref(packagePath, href)?.path ?? href
  const mediaType = attributes["media-type"]?.trim().toLowerCase() ?? ""
  return {
    id: attributes.id?.trim() ?? "",
    href,
    path,
    entry,
    mediaType,
    kind: getResourceKind(path, mediaType),
    properties: splitTokens(attributes.properties),
    fallbackId: attributes.fallback ?? null,
  }
}

function findDisplayedItem(item: ManifestItem, itemsById: Map<string, ManifestItem>): ManifestItem {
  const chain = new Set([item])
  for (const candidate of chain) {
    if (candidate.kind === "document" && candidate.entry) return candidate
    const fallback = candidate.fallbackId ? itemsById.get(candidate.fallbackId) : undefined
    if (fallback) chain.add(fallback)
  }
  return [...chain].find((candidate) => candidate.kind !== "other" && candidate.entry) ?? item
}

/** Some tools give one id to a page and its image, or to several chapters. */
function groupDocumentsById(manifest: ManifestItem[]): Map<string, ManifestItem[]> {
  const documentsById = new Map<string, ManifestItem[]>()
  for (const item of manifest) {
    if (item.kind !== "document" || !item.entry) continue
    const documents = documentsById.get(item.id)
    if (documents) documents.push(item)
    else documentsById.set(item.id, [item])
  }
  return documentsById
}

function parseSpine(itemrefs: XmlElement[], manifest: ManifestItem[]): SpineItem[] {
  const itemsById = new Map(manifest.map((item) => [item.id, item]))
  const unusedDocumentsById = groupDocumentsById(manifest)
  const spineByPath = new Map<string, SpineItem>()
  for (const { attributes } of itemrefs) {
    const idref = attributes.idref?.trim() ?? ""
    const declaredItem = unusedDocumentsById.get(idref)?.shift() ?? itemsById.get(idref)
    const item = declaredItem ? findDisplayedItem(declaredItem, itemsById) : null
    const path = item?.path ?? idref
    if (spineByPath.has(path)) continue
    const isLinear = attributes.linear !== "no"
    spineByPath.set(path, { idref, item, isLinear, properties: splitTokens(attributes.properties) })
  }
  return [...spineByPath.values()]
}

export async function parsePackageDocument(
  source: string,
  path: string,
  archive: Archive,
  yieldIfDue: YieldIfDue,
): Promise<PackageDocument> {
  const [packageElement] = findElements(parseXml(source, ["manifest", "spine"]), "package")
  if (!packageElement) throw new EpubError("missing_package", "the package document has no package element")

  const manifest: ManifestItem[] = []
  for (const element of await parseList(packageElement, { list: "manifest", item: "item" }, yieldIfDue)) {
    manifest.push(parseManifestItem(element, path, archive))
    await yieldIfDue()
  }
  const spine = parseSpine(await parseList(packageElement, { list: "spine", item: "itemref" }, yieldIfDue), manifest)
  if (spine.length === 0) throw new EpubError("missing_package", "the package document has no spine item")

  const presentItems = manifest.filter((item) => item.entry)
  return {
    path,
    source,
    metadata: parseMetadata(packageElement),
    manifest,
    spine,
    guide: findElements(packageElement, "reference").map(({ attributes: { type = "", title = "", href = "" } }) => ({
      type,
      title,
      href,
    })),
    navItem: presentItems.find((item) => item.properties.includes("nav")) ?? null,
    ncxItem: presentItems.find((item) => item.mediaType === NCX_MEDIA_TYPE || /\.ncx$/i.test(item.path)) ?? null,
  }
}
