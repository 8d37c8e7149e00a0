import type { Attributes, ContentElement, ContentNode } from "./content-tree"
import { VOID_NAMES } from "./element-names"

const ESCAPES: Record<string, string> = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;" }
const TEXT_ESCAPE_PATTERN = /[&<>]/g
const ATTRIBUTE_ESCAPE_PATTERN = /[&<>"]/g
const ID_ATTRIBUTE_PATTERN = /(<[^<>]*?) id="[^"]*"/g

function getEscape(character: string): string {
  return ESCAPES[character] ?? character
}

export function escapeText(text: string): string {
  // Without a JIT, three native searches are faster than one regular expression scan.
  const needsEscape = text.includes("&") || text.includes("<") || text.includes(">")
  return needsEscape ? text.replace(TEXT_ESCAPE_PATTERN, getEscape) : text
}

export function escapeAttribute(value: string): string {
  return value.replace(ATTRIBUTE_ESCAPE_PATTERN, getEscape)
}

/** Each attribute is preceded by a space. */
function serializeAttributes(attributes: Attributes): string {
  let html = ""
  for (const name in attributes) html += ` ${name}="${escapeAttribute(attributes[name] ?? "")}"`
  return html
}

export function serializeStartTag(name: string, attributes: Attributes): string {
  return `<${name}${serializeAttributes(attributes)}${VOID_NAMES.has(name) ? "/>" : ">"}`
}

export function serializeEndTag({ name }: ContentElement): string {
  return VOID_NAMES.has(name) ? "" : `</${name}>`
}

/** Polyglot markup: an XML parser and an HTML parser build the same tree from it. */
export function serializeNode(node: ContentNode): string {
  if (typeof node === "string") return escapeText(node)
  return serializeStartTag(node.name, node.attributes) + serializeNodes(node.children) + serializeEndTag(node)
}

export function serializeNodes(nodes: ContentNode[]): string {
  let html = ""
  for (const node of nodes) html += serializeNode(node)
  return html
}

/** `html` must be this module's output, in which `<`, `>` and `"` occur in a tag only as delimiters. */
export function removeIds(html: string): string {
  return html.includes(' id="') ? html.replace(ID_ATTRIBUTE_PATTERN, "$1") : html
}
