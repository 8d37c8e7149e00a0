import { type Archive, type ArchiveEntry, findReferencedEntry } from "../archive/archive"
import { getFileName } from "../archive/paths"
import { ignoreCorruptEntry, readEntryText } from "../archive/read-entry"
import type { YieldIfDue } from "../time-slicing"
import { findPackageReference, getResourceKind } from "./package-document"
import type { Publication } from "./publication"
import { listMarkupReferences } from "./references"

const COVER_NAME_PATTERN = /(?:^|[^a-z])(?:front)?(?:cover|couv|portada|copertina|capa\b)/i
const BACK_COVER_NAME_PATTERN = /back|rear/i
const COVER_GUIDE_TYPE_PATTERN = /^(?:cover|other\.ms-coverimage)/i
const MAX_COVER_PAGE_SIZE = 32 * 1024
/** Allows a heading such as "Cover", but not a title page, whose image is a logo. */
const MAX_LIKELY_PAGE_TEXT_LENGTH = 16
/** Allows the title and the author, but not a chapter that the guide mislabels. */
const MAX_DECLARED_PAGE_TEXT_LENGTH = 200

function isCoverName(name: string): boolean {
  return COVER_NAME_PATTERN.test(name) && !BACK_COVER_NAME_PATTERN.test(name)
}

/** Images and pages, from the most to the least explicit way of declaring a cover. */
function listDeclaredCovers({ archive, packageDocument }: Publication): (ArchiveEntry | null | undefined)[] {
  const { manifest, metadata, guide, path } = packageDocument
  const { coverReference } = metadata
  const guideHrefs = guide.filter(({ type }) => COVER_GUIDE_TYPE_PATTERN.test(type)).map(({ href }) => href)
  return [
    manifest.find((item) => item.properties.includes("cover-image"))?.entry,
    manifest.find((item) => item.id === coverReference)?.entry,
    ...[coverReference ?? "", ...guideHrefs].map((href) => findPackageReference(archive, path, href)),
    manifest.find((item) => getFileName(item.path) === coverReference)?.entry,
  ]
}

/** Images and pages that may be the cover of a book that declares none. */
function listLikelyCovers({ archive, packageDocument }: Publication): (ArchiveEntry | null | undefined)[] {
  const { manifest, spine } = packageDocument
  const namedItems = manifest.filter(({ id, path }) => isCoverName(`${id} ${getFileName(path)}`))
  return [
    namedItems.find((item) => item.kind === "image")?.entry,
    namedItems.find((item) => item.kind === "document")?.entry,
    spine[0]?.item?.entry,
    archive.entries.find(({ path }) => getResourceKind(path) === "image" && isCoverName(getFileName(path))),
  ]
}

/** The first image of a page that has at most `maxTextLength` characters of text. */
async function findPageImage(
  archive: Archive,
  page: ArchiveEntry,
  maxTextLength: number,
  yieldIfDue: YieldIfDue,
): Promise<ArchiveEntry | undefined> {
  if (page.sizeBytes > MAX_COVER_PAGE_SIZE) return undefined
  const source = (await readEntryText(page, yieldIfDue).catch(ignoreCorruptEntry)) ?? ""
  const text = source.replace(/<head[\s>][^]*<\/head>|<[^<>]*>|\s/gi, "")
  if (text.length > maxTextLength) return undefined
  return listMarkupReferences(source)
    .flatMap((href) => findReferencedEntry(archive, page.path, href) ?? [])
    .find((entry) => ["image", "svg"].includes(getResourceKind(entry.path)))
}

export async function findCoverEntry(publication: Publication, yieldIfDue: YieldIfDue): Promise<ArchiveEntry | null> {
  const declaredCovers = listDeclaredCovers(publication)
  for (const entry of [...declaredCovers, ...listLikelyCovers(publication)]) {
    if (!entry) continue
    const item = publication.packageDocument.manifest.find(({ path }) => path === entry.path)
    const kind = item?.kind ?? getResourceKind(entry.path)
    if (kind === "image") return entry
    const maxTextLength = declaredCovers.includes(entry) ? MAX_DECLARED_PAGE_TEXT_LENGTH : MAX_LIKELY_PAGE_TEXT_LENGTH
    // An SVG that is shown as an image cannot load the bitmap that it wraps.
    const pageImage = await findPageImage(publication.archive, entry, maxTextLength, yieldIfDue)
    if (pageImage) return pageImage
    if (kind === "svg") return entry
  }
  return null
}
