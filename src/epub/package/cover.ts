import { type Archive, type ArchiveEntry, findReferencedEntry } from "../archive/archive"
import { getFileName } from "../archive/paths"
import { ignoreCorruptEntry, readEntryText } from "../archive/read-entry"
import type { YieldIfDue } from "../time-slicing"
import { getResourceKind, type ManifestItem } from "./package-document"
import type { Publication } from "./publication"
import { listMarkupReferences } from "./references"

const COVER_NAME_PATTERN = /(?:^|[^a-z])(?:front)?(?:cover|couv|portada|copertina|capa\b)/i
const BACK_COVER_NAME_PATTERN = /back|rear/i
const MAX_COVER_PAGE_SIZE = 32 * 1024
/** Allows a heading such as "Cover", but not a title page, whose image is a logo. */
const MAX_COVER_PAGE_TEXT_LENGTH = 16

function hasCoverName({ id, path }: ManifestItem): boolean {
  const names = `${id} ${getFileName(path)}`
  return COVER_NAME_PATTERN.test(names) && !BACK_COVER_NAME_PATTERN.test(names)
}

/** Images and pages, from the most to the least explicit way of declaring a cover. */
function listCandidates({ archive, packageDocument }: Publication): (ArchiveEntry | null | undefined)[] {
  const { manifest, metadata, guide, spine, path } = packageDocument
  const coverHrefs = [metadata.coverReference, ...guide.filter(({ type }) => type === "cover").map(({ href }) => href)]
  return [
    manifest.find((item) => item.properties.includes("cover-image"))?.entry,
    manifest.find((item) => item.id === metadata.coverReference)?.entry,
    ...coverHrefs.map((href) => (href ? findReferencedEntry(archive, path, href) : null)),
    manifest.find((item) => item.kind === "image" && hasCoverName(item))?.entry,
    spine[0]?.item?.entry,
  ]
}

/** The first image of a page that has hardly any text. */
async function findPageImage(
  archive: Archive,
  page: ArchiveEntry,
  yieldIfDue: YieldIfDue,
): Promise<ArchiveEntry | undefined> {
  if (page.sizeBytes > MAX_COVER_PAGE_SIZE) return undefined
  const source = (await readEntryText(page, yieldIfDue).catch(ignoreCorruptEntry)) ?? ""
  const text = source.replace(/<head[\s>][^]*<\/head>|<[^<>]*>|\s/gi, "")
  if (text.length > MAX_COVER_PAGE_TEXT_LENGTH) return undefined
  return listMarkupReferences(source)
    .flatMap((href) => findReferencedEntry(archive, page.path, href) ?? [])
    .find((entry) => ["image", "svg"].includes(getResourceKind(entry.path)))
}

export async function findCoverEntry(publication: Publication, yieldIfDue: YieldIfDue): Promise<ArchiveEntry | null> {
  for (const entry of listCandidates(publication)) {
    if (!entry) continue
    const item = publication.packageDocument.manifest.find(({ path }) => path === entry.path)
    const kind = item?.kind ?? getResourceKind(entry.path)
    if (kind === "image") return entry
    // An SVG that is shown as an image cannot load the bitmap that it wraps.
    const pageImage = await findPageImage(publication.archive, entry, yieldIfDue)
    if (pageImage) return pageImage
    if (kind === "svg") return entry
  }
  return null
}
