export type Attributes = Record<string, string>

export interface ContentElement {
  name: string
  attributes: Attributes
  children: ContentNode[]
  /** Whether the element ends a run of inline content. An inline element that contains a block does. */
  isBlock: boolean
}

/** A string is decoded text. */
export type ContentNode = ContentElement | string

const NON_WHITESPACE_PATTERN = /[^ \t\n]/

export function createBlock(name: string, children: ContentNode[], attributes: Attributes = {}): ContentElement {
  return { name, attributes, children, isBlock: true }
}

export function createAnchor(id: string): ContentElement {
  return { name: "span", attributes: { id }, children: [], isBlock: false }
}

export function isBlock(node: ContentNode | undefined): node is ContentElement {
  return typeof node === "object" && node.isBlock
}

export function hasName(node: ContentNode | undefined, name: string): node is ContentElement {
  return typeof node === "object" && node.name === name
}

export function isWhitespace(node: ContentNode | undefined): boolean {
  return typeof node === "string" && !NON_WHITESPACE_PATTERN.test(node)
}

/** The text without ruby and MathML annotations. A line break counts as a space. */
export function getText(node: ContentNode): string {
  if (typeof node === "string") return node
  if (node.name === "br") return " "
  if (isAnnotation(node)) return ""
  let text = ""
  for (const child of node.children) text += getText(child)
  return text
}

export function isAnnotation({ name }: ContentElement): boolean {
  return name === "rt" || name === "rp" || name === "rtc" || name === "annotation"
}

/** Whether `node` or one of its descendants satisfies `predicate`. */
export function containsElement(node: ContentNode, predicate: (element: ContentElement) => boolean): boolean {
  return (
    typeof node !== "string" && (predicate(node) || node.children.some((child) => containsElement(child, predicate)))
  )
}

export function collectIds(node: ContentNode, ids: string[]): string[] {
  if (typeof node === "string") return ids
  if (node.attributes.id !== undefined) ids.push(node.attributes.id)
  for (const child of node.children) collectIds(child, ids)
  return ids
}

/** Adds a declaration that the element's own `style` overrides. */
export function prependStyle(attributes: Attributes, declaration: string): void {
  attributes.style = attributes.style ? `${declaration};${attributes.style}` : declaration
}

export function omitAttributes(attributes: Attributes, names: string[]): Attributes {
  const remaining: Attributes = {}
  for (const name in attributes) {
    if (!names.includes(name)) remaining[name] = attributes[name] ?? ""
  }
  return remaining
}
