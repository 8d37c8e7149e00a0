import {
  type ContentElement,
  type ContentNode,
  containsElement,
  createBlock,
  hasName,
  isAnnotation,
  isBlock,
  isWhitespace,
  prependStyle,
} from "./content-tree"
import { BLOCK_NAMES, createNameSet, EMPHASIS_NAMES, HEADING_NAMES, INLINE_NAMES } from "./element-names"
import { renameElement } from "./html-element"

const TRANSPARENT_NAMES = createNameSet("a audio del ins video")
const INLINE_ONLY_NAMES = createNameSet("code kbd pre rb rp rt rtc ruby samp summary var")
const STRUCTURAL_NAMES = createNameSet("audio colgroup dl hgroup ol table tbody tfoot thead tr ul video")
const TABLE_CHILD_ORDER = ["caption", "colgroup", "thead", "tbody", "tfoot"]

/** Replaces each maximal sequence of children that fail `isAllowed`, unless it is only whitespace, with `wrap`'s result. */
function wrapChildren(
  parent: ContentElement,
  isAllowed: (element: ContentElement) => boolean,
  wrap: (nodes: ContentNode[]) => ContentElement,
): void {
  const children: ContentNode[] = []
  let pending: ContentNode[] = []
  const flushPending = (): void => {
    if (!pending.every(isWhitespace)) children.push(wrap(pending))
    else children.push(...pending)
    pending = []
  }
  for (const child of parent.children) {
    if (typeof child === "string" || !isAllowed(child)) {
      pending.push(child)
    } else {
      flushPending()
      children.push(child)
    }
  }
  flushPending()
  parent.children = children
}

function getChildElements(parent: ContentElement): ContentElement[] {
  return parent.children.filter((child) => typeof child !== "string")
}

function repairList(list: ContentElement): void {
  wrapChildren(
    list,
    ({ name }) => name === "li",
    (nodes) => createBlock("li", nodes, { style: "display:block" }),
  )
}

function repairRow(row: ContentElement): ContentElement {
  wrapChildren(
    row,
    ({ name }) => name === "td" || name === "th",
    (nodes) => createBlock("td", nodes),
  )
  return row
}

function repairRowGroup(group: ContentElement): ContentElement {
  wrapChildren(
    group,
    ({ name }) => name === "tr",
    (nodes) => repairRow(createBlock("tr", nodes)),
  )
  return group
}

function repairColumnGroup(group: ContentElement): void {
  group.children = group.children.filter((child) => hasName(child, "col"))
  if (group.children.length > 0) delete group.attributes.span
}

function repairTable(table: ContentElement): void {
  wrapChildren(
    table,
    ({ name }) => name === "col" || TABLE_CHILD_ORDER.includes(name),
    (nodes) => repairRowGroup(createBlock("tbody", nodes)),
  )
  wrapChildren(
    table,
    ({ name }) => name !== "col",
    (nodes) => createBlock("colgroup", nodes),
  )
  const sections = getChildElements(table)
  for (const name of ["thead", "tfoot"]) {
    for (const repeated of sections.filter((section) => section.name === name).slice(1)) repeated.name = "tbody"
  }
  table.children = TABLE_CHILD_ORDER.flatMap((name) => sections.filter((section) => section.name === name))
}

function repairDescriptionList(list: ContentElement): void {
  wrapChildren(
    list,
    ({ name }) => name === "dt" || name === "dd",
    (nodes) => createBlock("dd", nodes),
  )
  const items = getChildElements(list)
  if (hasName(items[0], "dd")) list.children.unshift(createBlock("dt", []))
  if (hasName(items.at(-1), "dt")) list.children.push(createBlock("dd", []))
}

/** Before EPUB 3.3 a heading group holds only headings, so a subtitle paragraph becomes one. */
function repairHeadingGroup(group: ContentElement): void {
  const children = getChildElements(group)
  const heading = children.find(({ name }) => HEADING_NAMES.has(name))
  const isValid = group.children.every(
    (child) => isWhitespace(child) || (isBlock(child) && (child.name === "p" || HEADING_NAMES.has(child.name))),
  )
  if (!heading || !isValid) return renameElement(group, "div")
  const subtitleName = `h${Math.min(Number(heading.name[1]) + 1, 6)}`
  for (const child of children) if (child.name === "p") renameElement(child, subtitleName)
}

function repairFigure(figure: ContentElement): void {
  const content = figure.children.filter((child) => !isWhitespace(child))
  const validCaption = [content[0], content.at(-1)].find((child) => hasName(child, "figcaption"))
  for (const child of content) if (hasName(child, "figcaption") && child !== validCaption) renameElement(child, "div")
}

function repairDetails(details: ContentElement): void {
  const first = details.children.find((child) => !isWhitespace(child))
  for (const child of details.children) if (hasName(child, "summary") && child !== first) renameElement(child, "div")
  if (!hasName(first, "summary")) renameElement(details, "div")
}

/** Without a source in the book, only the fallback content remains. */
function repairMedia(media: ContentElement): void {
  if (media.attributes.src !== undefined || media.children.some((child) => hasName(child, "source"))) return
  media.children = media.children.filter((child) => !hasName(child, "track"))
  renameElement(media, "span")
}

function repairRuby(ruby: ContentElement): void {
  if (getChildElements(ruby).some(isAnnotation)) return
  for (const element of [ruby, ...ruby.children]) {
    if (hasName(element, "ruby") || hasName(element, "rb")) renameElement(element, "span")
  }
}

/** For a parent that allows only inline content: blocks become spans that still display as blocks. */
function demoteBlocks(parent: ContentElement): void {
  for (const child of parent.children) {
    if (!isBlock(child)) continue
    demoteBlocks(child)
    if (!BLOCK_NAMES.has(child.name)) continue
    if (child.name === "pre") child.attributes.translate = "no"
    renameElement(child, "span")
    prependStyle(child.attributes, "display:block")
  }
}

/** Moves emphasis from around blocks to around their inline content. */
function pushDownEmphasis(parent: ContentElement, name: string): void {
  for (const child of parent.children) if (isBlock(child)) pushDownEmphasis(child, name)
  if (STRUCTURAL_NAMES.has(parent.name)) return
  wrapChildren(parent, isBlock, (children) => {
    const [first] = children
    return children.length === 1 && hasName(first, name) ? first : { name, attributes: {}, children, isBlock: false }
  })
}

function isFlowBlock(node: ContentNode): boolean {
  return isBlock(node) && (BLOCK_NAMES.has(node.name) || node.children.some(isFlowBlock))
}

function repairBlockChildren(element: ContentElement): void {
  const { name } = element
  element.isBlock = true
  if (TRANSPARENT_NAMES.has(name) || !element.children.some(isFlowBlock)) return
  if (HEADING_NAMES.has(name) || INLINE_ONLY_NAMES.has(name)) {
    demoteBlocks(element)
  } else if (name === "p" || INLINE_NAMES.has(name)) {
    if (EMPHASIS_NAMES.has(name)) pushDownEmphasis(element, name)
    renameElement(element, "div")
  }
}

/** An HTML parser drops a newline at the start of `pre`, and an XML parser keeps it. */
function removeLeadingNewlines({ children }: ContentElement): void {
  if (typeof children[0] === "string") children[0] = children[0].replace(/^\n+/, "")
}

/** Keeps the branch of an `epub:switch` that a WebView can display. */
export function selectSwitchBranch(element: ContentElement): void {
  const branches = getChildElements(element)
  const selected =
    branches.find((branch) => containsElement(branch, ({ name }) => name === "math" || name === "svg")) ??
    branches.at(-1)
  element.children = selected ? [selected] : []
}

const REPAIRS_BY_NAME = new Map<string, (element: ContentElement) => void>([
  ["audio", repairMedia],
  ["colgroup", repairColumnGroup],
  ["details", repairDetails],
  ["dl", repairDescriptionList],
  ["figure", repairFigure],
  ["hgroup", repairHeadingGroup],
  ["ol", repairList],
  ["pre", removeLeadingNewlines],
  ["ruby", repairRuby],
  ["table", repairTable],
  ["tbody", repairRowGroup],
  ["tfoot", repairRowGroup],
  ["thead", repairRowGroup],
  ["tr", repairRow],
  ["ul", repairList],
  ["video", repairMedia],
])

/** Makes the children of `element`, which are already repaired, valid in it. */
export function repairContentModel(element: ContentElement): void {
  REPAIRS_BY_NAME.get(element.name)?.(element)
  if (element.children.some(isBlock)) repairBlockChildren(element)
}
