import { type AnyNode, type Document, DomHandler, type Element, hasChildren, isTag, isText } from "domhandler"
import { Parser } from "htmlparser2"
import { resolveHref } from "../archive/paths"
import { ignoreCorruptEntry, readEntryText } from "../archive/read-entry"
import type { YieldIfDue } from "../time-slicing"
import type { ManifestItem, PackageDocument } from "./package-document"
import { normalizeXmlSpace, splitTokens } from "./xml"

const PARSING_CHUNK_SIZE = 16 * 1024
/** Deeper elements are ignored, which bounds the recursion. */
const MAX_ELEMENT_DEPTH = 256

export interface ContentsEntry {
  label: string
  depth: number
  /** Null for a heading without a link. */
  path: string | null
  fragment: string | null
  /** The link's `epub:type`, which landmarks have. */
  type: string | null
}

export interface Navigation {
  /** The table of contents, flattened in reading order. */
  contents: ContentsEntry[]
  pageList: ContentsEntry[]
  landmarks: ContentsEntry[]
  /** Every label and heading, also of landmarks and other lists. */
  labels: string[]
}

function createEmptyNavigation(): Navigation {
  return { contents: [], pageList: [], landmarks: [], labels: [] }
}

function hasType({ attribs }: Element, type: string): boolean {
  return splitTokens(attribs["epub:type"]).includes(type)
}

function getLocalName({ name }: Element): string {
  return name.slice(name.indexOf(":") + 1)
}

function collectText(node: AnyNode, depth: number): string {
  if (isText(node)) return node.data
  if (!hasChildren(node) || depth > MAX_ELEMENT_DEPTH) return ""
  if (isTag(node) && node.name === "br") return " "
  if (isTag(node) && /^(?:rt|rp|ol|ul)$/.test(node.name)) return ""
  if (isTag(node) && node.name === "img") return node.attribs.alt ?? ""
  return node.children.map((child) => collectText(child, depth + 1)).join("")
}

/** The text under which a label or heading of the nav document or the NCX is stored and translated. */
function getLabelText(element: Element): string {
  return normalizeXmlSpace(collectText(element, 0))
}

/** HTML rules tolerate what real navigation files contain: undeclared entities, bare ampersands and unclosed tags. */
async function parseMarkup(source: string, yieldIfDue: YieldIfDue): Promise<Document> {
  const handler = new DomHandler()
  const parser = new Parser(handler, { recognizeSelfClosing: true, recognizeCDATA: true })
  for (let offset = 0; offset < source.length; offset += PARSING_CHUNK_SIZE) {
    parser.write(source.slice(offset, offset + PARSING_CHUNK_SIZE))
    await yieldIfDue()
  }
  parser.end()
  return handler.root
}

/** The descendants whose name matches `namePattern`, without looking inside them. */
function findOutermost(parent: Document | Element, namePattern: RegExp, depth = 0): Element[] {
  if (depth > MAX_ELEMENT_DEPTH) return []
  return parent.children
    .filter(isTag)
    .flatMap((child) => (namePattern.test(getLocalName(child)) ? child : findOutermost(child, namePattern, depth + 1)))
}

interface Link {
  label: string
  href?: string
  type?: string
}

function createEntry({ label, href, type }: Link, depth: number, basePath: string): ContentsEntry {
  const target = href ? resolveHref(basePath, href) : null
  return { label, depth, path: target?.path ?? null, fragment: target?.fragment ?? null, type: type ?? null }
}

/** How one format nests its entries, and where an entry has its label and link. */
interface ListFormat {
  entryPattern: RegExp
  readEntry(entry: Element): Link
}

function findChild(parent: Element, name: string): Element | undefined {
  return parent.children.filter(isTag).find((child) => getLocalName(child) === name)
}

const NAV_FORMAT: ListFormat = {
  entryPattern: /^li$/,
  readEntry(entry) {
    const link = findOutermost(entry, /^(?:a|ol|ul)$/).find((element) => getLocalName(element) === "a")
    return { label: getLabelText(link ?? entry), href: link?.attribs.href, type: link?.attribs["epub:type"] }
  },
}

const NCX_FORMAT: ListFormat = {
  entryPattern: /^(?:navpoint|navtarget|pagetarget)$/,
  readEntry(entry) {
    const label = findChild(entry, "navlabel")
    return { label: label ? getLabelText(label) : "", href: findChild(entry, "content")?.attribs.src }
  },
}

async function flattenList(
  list: Element,
  format: ListFormat,
  basePath: string,
  yieldIfDue: YieldIfDue,
): Promise<ContentsEntry[]> {
  const entries: ContentsEntry[] = []
  async function appendEntries(parent: Element, depth: number): Promise<void> {
    if (depth > MAX_ELEMENT_DEPTH) return
    for (const element of findOutermost(parent, format.entryPattern)) {
      entries.push(createEntry(format.readEntry(element), depth, basePath))
      await yieldIfDue()
      await appendEntries(element, depth + 1)
    }
  }
  await appendEntries(list, 0)
  return entries
}

async function parseNavDocument(document: Document, path: string, yieldIfDue: YieldIfDue): Promise<Navigation> {
  const navElements = findOutermost(document, /^nav$/)
  const tocElement =
    navElements.find((element) => hasType(element, "toc") || element.attribs.role === "doc-toc") ??
    navElements.find(({ attribs }) => !attribs["epub:type"])
  const navigation: Navigation = {
    ...createEmptyNavigation(),
    labels: findOutermost(document, /^h[1-6]$/).map(getLabelText),
  }
  for (const navElement of navElements) {
    const entries = await flattenList(navElement, NAV_FORMAT, path, yieldIfDue)
    if (navElement === tocElement) navigation.contents = entries
    if (hasType(navElement, "page-list")) navigation.pageList = entries
    if (hasType(navElement, "landmarks")) navigation.landmarks = entries
    for (const { label } of entries) navigation.labels.push(label)
  }
  return navigation
}

async function parseNcx(document: Document, path: string, yieldIfDue: YieldIfDue): Promise<Navigation> {
  const navigation: Navigation = createEmptyNavigation()
  for (const list of findOutermost(document, /^(?:navmap|navlist|pagelist)$/)) {
    const entries = await flattenList(list, NCX_FORMAT, path, yieldIfDue)
    if (getLocalName(list) === "navmap") navigation.contents = entries
    if (getLocalName(list) === "pagelist") navigation.pageList = entries
    for (const { label } of [NCX_FORMAT.readEntry(list), ...entries]) navigation.labels.push(label)
  }
  return navigation
}

async function readNavigationItem(
  item: ManifestItem | null,
  parseDocument: typeof parseNcx,
  yieldIfDue: YieldIfDue,
): Promise<Navigation> {
  if (!item?.entry) return createEmptyNavigation()
  const source = await readEntryText(item.entry, yieldIfDue).catch(ignoreCorruptEntry)
  return parseDocument(await parseMarkup(source ?? "", yieldIfDue), item.path, yieldIfDue)
}

/** Each list comes from the nav document, or else from its EPUB 2 counterpart. The labels come from all of them. */
export async function readNavigation(packageDocument: PackageDocument, yieldIfDue: YieldIfDue): Promise<Navigation> {
  const nav = await readNavigationItem(packageDocument.navItem, parseNavDocument, yieldIfDue)
  const ncx = await readNavigationItem(packageDocument.ncxItem, parseNcx, yieldIfDue)
  const guide = packageDocument.guide.map(({ type, title, href }) =>
    createEntry({ label: normalizeXmlSpace(title), href, type }, 0, packageDocument.path),
  )
  return {
    contents: nav.contents.length > 0 ? nav.contents : ncx.contents,
    pageList: nav.pageList.length > 0 ? nav.pageList : ncx.pageList,
    landmarks: nav.landmarks.length > 0 ? nav.landmarks : guide,
    labels: [...nav.labels, ...ncx.labels, ...guide.map(({ label }) => label)],
  }
}
