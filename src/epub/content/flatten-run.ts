import { normalizeSpacing } from "./characters"
import {
  type ContentElement,
  type ContentNode,
  collectIds,
  createAnchor,
  getText,
  isAnnotation,
  omitAttributes,
} from "./content-tree"
import type { MarkupToken, TagToken } from "./content-types"
import { classifyAtomicElement, isEmptyAnchor, isTransparent } from "./inline-elements"
import { escapeText, serializeEndTag, serializeNode, serializeStartTag } from "./serialize"
import { splitAtLiterals } from "./text-literals"

/** Text or markup. No two strings are adjacent, and none is empty. */
export type RunItem = string | MarkupToken

export interface FlatRun {
  items: RunItem[]
  /** The element of each tag pair, by `pairId`. */
  elements: ContentElement[]
  /** Link targets that have no token, and move to the start of the translation. */
  anchorsHtml: string
}

const INDENTATION_PATTERN = /^[ \t\n]*([\u00A0\u2002\u2003]{2,}|\u2003)/
// They describe the source text, and would mislabel its translation.
const SOURCE_LANGUAGE_ATTRIBUTES = ["lang", "xml:lang", "dir"]

export function appendItem(items: RunItem[], item: RunItem): void {
  const last = items.at(-1)
  if (typeof item === "string" && typeof last === "string") items[items.length - 1] = last + item
  else if (item !== "") items.push(item)
}

function serializeAnchors(ids: string[]): string {
  return ids.map((id) => serializeNode(createAnchor(id))).join("")
}

function appendTagPair(run: FlatRun, element: ContentElement): void {
  const { name, attributes } = element
  const pairId = run.elements.push(element) - 1
  const isRequired = attributes.href !== undefined || attributes.id !== undefined
  const createToken = (type: TagToken["type"], html: string): TagToken =>
    isRequired ? { type, html, pairId, isRequired } : { type, html, pairId }
  const tagName = name === "bdo" ? "span" : name
  run.items.push(
    createToken("start", serializeStartTag(tagName, omitAttributes(attributes, SOURCE_LANGUAGE_ATTRIBUTES))),
  )
  appendNodes(run, element.children)
  run.items.push(createToken("end", name === "bdo" ? "</span>" : serializeEndTag(element)))
}

function appendElement(run: FlatRun, element: ContentElement): void {
  if (isAnnotation(element)) {
    run.anchorsHtml += serializeAnchors(collectIds(element, []))
    return
  }
  if (isEmptyAnchor(element)) {
    run.anchorsHtml += serializeNode(element)
    return
  }
  const text = getText(element)
  const type = classifyAtomicElement(element, text)
  if (type === "literal") {
    run.items.push({ type, html: serializeNode(element), text: normalizeSpacing(text).trim() })
  } else if (type !== null) {
    run.items.push({ type, html: serializeNode(element) })
  } else if (isTransparent(element) || text.trim() === "") {
    if (element.attributes.id !== undefined) run.anchorsHtml += serializeAnchors([element.attributes.id])
    appendNodes(run, element.children)
  } else {
    appendTagPair(run, element)
  }
}

function appendNodes(run: FlatRun, nodes: ContentNode[]): void {
  for (const node of nodes) {
    if (typeof node === "string") appendItem(run.items, node)
    else appendElement(run, node)
  }
}

function appendText(items: RunItem[], sourceText: string, isLineStart: boolean): void {
  const indentation = isLineStart ? INDENTATION_PATTERN.exec(sourceText) : null
  if (indentation) items.push({ type: "spacer", html: indentation[1] ?? "" })
  const text = normalizeSpacing(sourceText.slice(indentation?.[0].length ?? 0))
  splitAtLiterals(text).forEach((piece, index) => {
    appendItem(items, index % 2 === 0 ? piece : { type: "literal", html: escapeText(piece), text: piece })
  })
}

/** Converts inline content to a sequence of text with normalized spacing, and markup tokens. */
export function flattenRun(nodes: ContentNode[]): FlatRun {
  const run: FlatRun = { items: [], elements: [], anchorsHtml: "" }
  appendNodes(run, nodes)
  const items: RunItem[] = []
  let isLineStart = true
  for (const item of run.items) {
    if (typeof item === "string") {
      appendText(items, item, isLineStart)
      isLineStart &&= item.trim() === ""
    } else {
      items.push(item)
      if (item.type !== "start") isLineStart = item.type === "break"
    }
  }
  return { ...run, items }
}
