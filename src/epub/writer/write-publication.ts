import { getTextDirection } from "../language"
import { findCoverEntry } from "../package/cover"
import { readNavigation } from "../package/navigation"
import { getResourceKind, NCX_MEDIA_TYPE } from "../package/package-document"
import type { Publication } from "../package/publication"
import type { YieldIfDue } from "../time-slicing"
import { ArchiveWriter } from "./archive-writer"
import { encodeDocument, getRootAttributes } from "./document-writer"
import { ExportProgress } from "./export-progress"
import { MarkupRepairer } from "./markup-repair"
import { SVG_MEDIA_TYPE, XHTML_MEDIA_TYPE } from "./media-types"
import { buildNavigationLinks } from "./navigation-links"
import { serializeNavigationDocument, serializeNcx } from "./navigation-writer"
import { findUnusedPath, getOutputPath } from "./output-paths"
import { type OutputItem, type OutputSpineItem, serializeContainer, serializePackageDocument } from "./package-writer"
import { type LinkableDocument, ReferenceResolver } from "./reference-resolver"
import { writeResources } from "./resource-writer"
import { writeSvg } from "./svg-writer"
import { prepareUnlistedDocuments } from "./unlisted-documents"
import type { Edition, OutputDocument, WriterContext } from "./writer-types"

/** Each pattern matches a group of properties that exclude each other. */
const SPINE_PROPERTY_PATTERNS = [
  /^(?:page-spread-(?:left|right)|rendition:page-spread-(?:left|right|center))$/,
  /^rendition:layout-(?:pre-paginated|reflowable)$/,
  /^rendition:orientation-(?:auto|landscape|portrait)$/,
  /^rendition:spread-(?:auto|both|landscape|none)$/,
  /^rendition:flow-(?:auto|paginated|scrolled-continuous|scrolled-doc)$/,
]

interface WriteOptions {
  edition: Edition
  /** The spine's readable documents, in order. */
  chapters: OutputDocument[]
  writeChunk: (chunk: Uint8Array) => Promise<void>
  onProgress: (progress: number) => void
  yieldIfDue: YieldIfDue
}

/** A bitmap is not valid in the spine, so the chapter that shows it is written beside it. */
function getDocumentPath(sourcePath: string): string {
  return getResourceKind(sourcePath) === "image" ? `${sourcePath}.xhtml` : sourcePath
}

function describeLinkableDocument({ path, shell, elementIds }: OutputDocument): [string, LinkableDocument] {
  for (const id of [shell.rootAttributes.id, shell.bodyAttributes.id]) if (id) elementIds.add(id)
  return [path, { outputPath: getDocumentPath(path), elementIds }]
}

function getMirroredStartSide({ sourceLang, targetLang }: Edition): WriterContext["mirroredStartSide"] {
  if (getTextDirection(sourceLang) === getTextDirection(targetLang)) return null
  return getTextDirection(sourceLang) === "rtl" ? "right" : "left"
}

async function writeDocument(context: WriterContext, document: OutputDocument): Promise<OutputItem> {
  const { publication, edition, output, progress, references, mirroredStartSide, yieldIfDue } = context
  const path = getDocumentPath(document.path)
  const entry = publication.archive.findEntry(path)
  const onProgress = progress.startEntry(entry)
  if (entry && getResourceKind(path) === "svg") {
    await writeSvg(context, entry)
    return { path, mediaType: SVG_MEDIA_TYPE, properties: [] }
  }
  const repairer = new MarkupRepairer(path, references, mirroredStartSide)
  const content = await encodeDocument(document, edition, repairer, yieldIfDue)
  await output.addEntry(getOutputPath(path), content, { onProgress })
  return { path, mediaType: XHTML_MEDIA_TYPE, properties: document.shell.properties }
}

/** A nav document in the spine remains a chapter, and the generated one gets another path. */
async function writeNavigation(context: WriterContext, chapters: OutputDocument[]): Promise<OutputItem[]> {
  const { publication, edition, output, yieldIfDue } = context
  const { path: packagePath, navItem, ncxItem } = publication.packageDocument
  const sourceNavigation = await readNavigation(publication.packageDocument, yieldIfDue)
  const navigation = {
    ...(await buildNavigationLinks(context, sourceNavigation, chapters)),
    title: edition.title,
    identifier: edition.identifier,
    rootAttributes: getRootAttributes(edition),
  }
  const navPath =
    navItem && !chapters.some((chapter) => chapter.path === navItem.path)
      ? navItem.path
      : findUnusedPath(packagePath, "nav.xhtml", (path) => publication.archive.findEntry(path) !== null)
  await output.addEntry(getOutputPath(navPath), await serializeNavigationDocument(navigation, navPath, yieldIfDue))
  const items = [{ path: navPath, mediaType: XHTML_MEDIA_TYPE, properties: ["nav"] }]
  if (!ncxItem) return items
  await output.addEntry(getOutputPath(ncxItem.path), await serializeNcx(navigation, ncxItem.path, yieldIfDue))
  return [...items, { path: ncxItem.path, mediaType: NCX_MEDIA_TYPE, properties: [] }]
}

/** A link may only point into the spine, so linked documents outside it join it as non-linear items. */
function buildSpine(context: WriterContext, chapters: OutputDocument[], unlisted: OutputDocument[]): OutputSpineItem[] {
  const sourceItems = new Map(context.publication.packageDocument.spine.map((item) => [item.item?.path, item]))
  const linked = unlisted.filter(({ path }) => context.references.linkedPaths.has(path))
  return [...chapters, ...linked].map(({ path, shell }) => {
    const { isLinear = false, properties = [] } = sourceItems.get(path) ?? {}
    const validProperties = SPINE_PROPERTY_PATTERNS.flatMap(
      (pattern) => properties.find((name) => pattern.test(name)) ?? [],
    ).filter((name) => shell.viewport || !name.endsWith("pre-paginated"))
    return { path: getDocumentPath(path), isLinear, properties: validProperties }
  })
}

/** Writes `publication` as an EPUB 3 archive in which `chapters` replace its spine documents. */
export async function writePublication(publication: Publication, options: WriteOptions): Promise<void> {
  const { edition, chapters, writeChunk, onProgress, yieldIfDue } = options
  const { archive, packageDocument } = publication
  const unlisted = await prepareUnlistedDocuments(publication, chapters, edition, yieldIfDue)
  const documents = [...chapters, ...unlisted]
  const output = new ArchiveWriter(writeChunk, yieldIfDue)
  const context: WriterContext = {
    publication,
    edition,
    coverEntry: await findCoverEntry(publication, yieldIfDue),
    output,
    progress: new ExportProgress(archive.entries, onProgress),
    references: new ReferenceResolver(archive, new Map(documents.map(describeLinkableDocument))),
    mirroredStartSide: getMirroredStartSide(edition),
    yieldIfDue,
  }
  await output.addEntry("mimetype", "application/epub+zip", { compression: "STORE" })
  await output.addEntry("META-INF/container.xml", serializeContainer(packageDocument.path))

  const items: OutputItem[] = []
  for (const document of documents) items.push(await writeDocument(context, document))
  items.push(...(await writeNavigation(context, chapters)))
  const allItems = items.concat(await writeResources(context, new Set(items.map((item) => item.path))))

  const spine = buildSpine(context, chapters, unlisted)
  const packageXml = await serializePackageDocument(context, allItems, spine)
  await output.addEntry(getOutputPath(packageDocument.path), packageXml)
  await output.finishArchive()
  onProgress(1)
}
