import JSZip from "jszip"

type FileContent = string | Uint8Array

export interface ChapterOptions {
  /** The body's inner HTML. */
  body?: string
  /** The whole file, instead of `body` and `head`. */
  content?: FileContent
  head?: string
  /** The contents label, as HTML. Defaults to "Chapitre N"; null leaves the chapter out of the contents. */
  title?: string | null
  /** From OEBPS/. Defaults to "chapter-N.xhtml". */
  path?: string
  /** The manifest href, when it differs from `path`. */
  href?: string
  mediaType?: string
  /** Extra attributes of the itemref, such as `linear="no"`. */
  itemrefAttributes?: string
}

export interface ResourceOptions {
  /** From OEBPS/. */
  path: string
  mediaType: string
  /** Without content, the item is in the manifest only. */
  content?: FileContent
  id?: string
  properties?: string
}

/** Values are inserted as XML, unescaped. */
export interface EpubOptions {
  version?: 2 | 3
  title?: string
  author?: string
  language?: string
  identifier?: string
  /** Extra children of the metadata element. */
  metadata?: string
  /** A string is a chapter's body. */
  chapters?: (string | ChapterOptions)[]
  resources?: ResourceOptions[]
  /** Defaults to "nav" for EPUB 3 and "ncx" for EPUB 2. */
  navigation?: "nav" | "ncx" | "both" | "none"
  spineAttributes?: string
  /** The children of the guide element. */
  guide?: string
  /** Edits OEBPS/content.opf. */
  transformPackage?: (xml: string) => FileContent
  /** Adds or replaces files by archive path; null removes one. */
  files?: Record<string, FileContent | null>
}

export const TEST_IDENTIFIER = "urn:uuid:0b7c1f0e-5a52-4c1d-9a3e-6f2d8c4b7e19"

export const FRENCH_PARAGRAPH =
  "Le train entra en gare à la tombée de la nuit, et personne ne descendit sur le quai où nous attendions depuis une heure."

/** A 1×1 PNG. */
export const PNG_BYTES = Uint8Array.from(
  atob("iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg=="),
  (character) => character.charCodeAt(0),
)

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n'
const XHTML_MEDIA_TYPE = "application/xhtml+xml"
const CONTAINER_XML = `${XML_DECLARATION}<container version="1.0" xmlns="urn:oasis:names:tc:opendocument:xmlns:container">
<rootfiles><rootfile full-path="OEBPS/content.opf" media-type="application/oebps-package+xml"/></rootfiles></container>`

export function buildXhtml(body: string, head = ""): string {
  return `${XML_DECLARATION}<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops">
<head><title>Document</title>${head}</head><body>${body}</body></html>`
}

/** META-INF/encryption.xml that covers the file at `uri`. */
export function buildEncryptionXml(uri: string, algorithm = "http://www.w3.org/2001/04/xmlenc#aes128-cbc"): string {
  return `${XML_DECLARATION}<encryption xmlns="urn:oasis:names:tc:opendocument:xmlns:container" xmlns:enc="http://www.w3.org/2001/04/xmlenc#">
<enc:EncryptedData><enc:EncryptionMethod Algorithm="${algorithm}"/>
<enc:CipherData><enc:CipherReference URI="${uri}"/></enc:CipherData></enc:EncryptedData></encryption>`
}

type Chapter = ChapterOptions & { id: string; path: string; href: string }

function completeChapter(chapter: string | ChapterOptions, index: number): Chapter {
  const options = typeof chapter === "string" ? { body: chapter } : chapter
  const id = `chapter-${index + 1}`
  const path = options.path ?? `${id}.xhtml`
  return { id, path, href: encodeURI(path), title: `Chapitre ${index + 1}`, ...options }
}

function buildNavigationItems(options: EpubOptions, chapters: Chapter[]): ResourceOptions[] {
  const { version = 3, navigation = version === 3 ? "nav" : "ncx" } = options
  const listedChapters = chapters.filter((chapter) => chapter.title !== null)
  const listItems = listedChapters.map(({ href, title }) => `<li><a href="${href}">${title}</a></li>`)
  const navPoints = listedChapters.map(
    ({ id, href, title }) =>
      `<navPoint id="${id}"><navLabel><text>${title}</text></navLabel><content src="${href}"/></navPoint>`,
  )
  const nav = {
    id: "nav",
    path: "nav.xhtml",
    mediaType: XHTML_MEDIA_TYPE,
    properties: "nav",
    content: buildXhtml(`<nav epub:type="toc"><ol>${listItems.join("")}</ol></nav>`),
  }
  const ncx = {
    id: "ncx",
    path: "toc.ncx",
    mediaType: "application/x-dtbncx+xml",
    content: `${XML_DECLARATION}<ncx xmlns="http://www.daisy.org/z3986/2005/ncx/" version="2005-1">
<head><meta name="dtb:uid" content="${options.identifier ?? TEST_IDENTIFIER}"/></head>
<docTitle><text>${options.title ?? "Le Voyage"}</text></docTitle><navMap>${navPoints.join("")}</navMap></ncx>`,
  }
  return { nav: [nav], ncx: [ncx], both: [nav, ncx], none: [] }[navigation]
}

function buildPackageXml(options: EpubOptions, chapters: Chapter[], resources: ResourceOptions[]): string {
  const { version = 3, title = "Le Voyage", author = "Claire Martin", language = "fr" } = options
  const items = [
    ...chapters.map(
      ({ id, href, mediaType = XHTML_MEDIA_TYPE }) => `<item id="${id}" href="${href}" media-type="${mediaType}"/>`,
    ),
    ...resources.map(
      ({ id, path, mediaType, properties }, index) =>
        `<item id="${id ?? `resource-${index + 1}`}" href="${encodeURI(path)}" media-type="${mediaType}"${properties ? ` properties="${properties}"` : ""}/>`,
    ),
  ]
  const itemrefs = chapters.map(({ id, itemrefAttributes = "" }) => `<itemref idref="${id}" ${itemrefAttributes}/>`)
  const tocAttribute = resources.some(({ id }) => id === "ncx") ? 'toc="ncx"' : ""
  return `${XML_DECLARATION}<package xmlns="http://www.idpf.org/2007/opf" version="${version}.0" unique-identifier="book-id">
<metadata xmlns:dc="http://purl.org/dc/elements/1.1/" xmlns:opf="http://www.idpf.org/2007/opf">
<dc:identifier id="book-id">${options.identifier ?? TEST_IDENTIFIER}</dc:identifier>
<dc:title>${title}</dc:title><dc:creator>${author}</dc:creator><dc:language>${language}</dc:language>
${version === 3 ? '<meta property="dcterms:modified">2024-01-01T00:00:00Z</meta>' : ""}${options.metadata ?? ""}
</metadata>
<manifest>${items.join("\n")}</manifest>
<spine ${tocAttribute} ${options.spineAttributes ?? ""}>${itemrefs.join("\n")}</spine>
${options.guide ? `<guide>${options.guide}</guide>` : ""}</package>`
}

/** The files of a valid EPUB by archive path. Without options: a French book with one chapter of one paragraph. */
export function buildEpubFiles(options: EpubOptions = {}): Record<string, FileContent> {
  const chapters = (options.chapters ?? [`<p>${FRENCH_PARAGRAPH}</p>`]).map(completeChapter)
  const resources = [...(options.resources ?? []), ...buildNavigationItems(options, chapters)]
  const packageXml = buildPackageXml(options, chapters, resources)
  const files: Record<string, FileContent | null | undefined> = {
    mimetype: "application/epub+zip",
    "META-INF/container.xml": CONTAINER_XML,
    "OEBPS/content.opf": options.transformPackage?.(packageXml) ?? packageXml,
  }
  for (const { path, content, body = "", head } of chapters) files[`OEBPS/${path}`] = content ?? buildXhtml(body, head)
  for (const { path, content } of resources) files[`OEBPS/${path}`] = content
  return Object.fromEntries(
    Object.entries({ ...files, ...options.files }).filter(
      (file): file is [string, FileContent] => file[1] !== null && file[1] !== undefined,
    ),
  )
}

/** The same files always give the same bytes. */
export function zipFiles(
  files: Record<string, FileContent>,
  options: JSZip.JSZipGeneratorOptions<"uint8array"> = {},
): Promise<Uint8Array> {
  const zip = new JSZip()
  for (const [path, content] of Object.entries(files)) {
    const compression = path === "mimetype" ? "STORE" : undefined
    zip.file(path, content, { compression, createFolders: false, date: new Date("2024-01-01T00:00:00Z") })
  }
  return zip.generateAsync({ type: "uint8array", compression: "DEFLATE", ...options })
}

export function buildEpub(options: EpubOptions = {}): Promise<Uint8Array> {
  return zipFiles(buildEpubFiles(options))
}
