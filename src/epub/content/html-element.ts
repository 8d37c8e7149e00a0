import { normalizeAttributes } from "./attributes"
import { type Attributes, type ContentElement, prependStyle } from "./content-tree"
import { BLOCK_NAMES, createNameSet, INLINE_NAMES, REPLACEMENTS } from "./element-names"

/** The parents in which an element is valid and survives HTML parsing. Elsewhere it becomes a `div` or `span`. */
const REQUIRED_PARENTS = new Map(
  Object.entries({
    caption: "table",
    col: "table colgroup",
    colgroup: "table",
    dd: "dl",
    dt: "dl",
    figcaption: "figure",
    li: "ol ul",
    rb: "ruby",
    rp: "ruby rtc",
    rt: "ruby rtc",
    rtc: "ruby",
    source: "audio video",
    summary: "details",
    tbody: "table",
    td: "table tbody tfoot thead tr",
    tfoot: "table",
    th: "table tbody tfoot thead tr",
    thead: "table",
    tr: "table tbody tfoot thead",
    track: "audio video",
  }).map(([name, parentNames]) => [name, createNameSet(parentNames)]),
)

/** They are valid among inline content, but their fallback text is no part of the surrounding sentence. */
const MEDIA_NAMES = createNameSet("audio source track video")

/** The elements that are not valid at any depth inside an element. */
export const EXCLUDED_DESCENDANTS = new Map(
  Object.entries({
    a: "a details",
    address: "address article aside footer h1 h2 h3 h4 h5 h6 header hgroup nav section",
    audio: "audio video",
    dfn: "dfn",
    footer: "footer header",
    header: "footer header",
    video: "audio video",
  }).map(([name, descendantNames]) => [name, descendantNames.split(" ")]),
)

export function getGenericName(name: string): string {
  return BLOCK_NAMES.has(name) ? "div" : "span"
}

function getValidName(name: string, parentName: string): string {
  const isMisplaced = REQUIRED_PARENTS.get(name)?.has(parentName) === false
  return !isMisplaced && (BLOCK_NAMES.has(name) || INLINE_NAMES.has(name)) ? name : getGenericName(name)
}

function isEmbeddedImage(name: string, source: Attributes): boolean {
  return (name === "object" || name === "embed") && source.type?.startsWith("image/") === true
}

/** An element that lacks an attribute which gives it its meaning. */
function isIncomplete(name: string, attributes: Attributes): boolean {
  if (name === "img" || name === "source" || name === "track") return attributes.src === undefined
  return (name === "time" && attributes.datetime === undefined) || (name === "bdo" && attributes.dir === undefined)
}

/** Creates the EPUB 3 equivalent of a source element, without children. */
export function createHtmlElement(sourceName: string, source: Attributes, parentName: string): ContentElement {
  if (isEmbeddedImage(sourceName, source)) {
    return createHtmlElement("img", { ...source, src: source.data ?? source.src ?? "" }, parentName)
  }
  const replacement = REPLACEMENTS.get(sourceName)
  const name = getValidName(replacement?.name ?? sourceName, parentName)
  const attributes = normalizeAttributes(name, source)
  if (isIncomplete(name, attributes)) return createHtmlElement("span", source, parentName)
  if (replacement?.style) prependStyle(attributes, replacement.style)
  if (name === "img") attributes.alt ??= ""
  if (name === "a" && attributes.href === undefined) delete attributes.rel
  return { name, attributes, children: [], isBlock: BLOCK_NAMES.has(name) || MEDIA_NAMES.has(name) }
}

/** Renames `element`, and removes the attributes that the new name does not allow. */
export function renameElement(element: ContentElement, name: string): void {
  element.name = name
  const attributes = normalizeAttributes(name, element.attributes)
  // The object is updated in place because AttributeReferences may hold it.
  for (const attributeName in element.attributes) delete element.attributes[attributeName]
  Object.assign(element.attributes, attributes)
}
