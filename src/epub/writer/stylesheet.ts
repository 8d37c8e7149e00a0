import type { Atrule, CssNode, Declaration, List, Value } from "css-tree"
import generate from "css-tree/generator"
import parse from "css-tree/parser"
import { mirrorDeclaration, rotateVerticalRules } from "./layout-mapping"

export interface StyleOptions {
  /** The side on which the source's lines start, when the target's lines start on the other one. */
  mirroredStartSide: "left" | "right" | null
  /** Returns the URL to write, or null when the resource is unavailable. */
  repairUrl: (url: string) => string | null
}

/** EPUB forbids `direction` and `unicode-bidi`; the others set vertical writing. */
const SOURCE_LAYOUT_PROPERTY_PATTERN =
  /^(?:-\w+-)?(?:direction|unicode-bidi|writing-mode|text-orientation|text-combine(?:-\w+)?)$/
/** Excludes browser hacks such as `*zoom`. */
const VALID_PROPERTY_PATTERN = /^[\w-]+$/
/** The output is always UTF-8, and reading systems have no page margin boxes. */
const REMOVED_RULE_PATTERN = /^(?:charset$|(?:top|bottom|left|right)-)/

function repairUrlNode(node: CssNode, options: StyleOptions): boolean {
  if (node.type === "Function") return [...node.children].every((child) => repairUrlNode(child, options))
  if (node.type !== "Url") return true
  const url = options.repairUrl(node.value)
  node.value = url ?? ""
  return url !== null
}

/** Removes each comma-separated item, such as one source of a font, that refers to an unavailable resource. */
function repairValueUrls(value: Value, options: StyleOptions): void {
  const items: CssNode[][] = [[]]
  for (const node of value.children) {
    if (node.type === "Operator" && node.value === ",") items.push([])
    else items.at(-1)?.push(node)
  }
  const keptItems = items.filter((item) => item.length > 0 && item.every((node) => repairUrlNode(node, options)))
  if (keptItems.length === items.length) return
  const comma: CssNode = { type: "Operator", value: "," }
  value.children.fromArray(keptItems.flatMap((item, index) => (index === 0 ? item : [comma, ...item])))
}

/** The generator omits every space that the grammar does not need, but old reading systems need them. */
function insertSpaces(nodes: List<CssNode>): void {
  const space: CssNode = { type: "WhiteSpace", value: " " }
  const needsSpace = (node: CssNode | undefined): boolean => node !== undefined && node.type !== "Operator"
  nodes.fromArray(
    [...nodes].flatMap((node, index, all) => (needsSpace(all[index - 1]) && needsSpace(node) ? [space, node] : node)),
  )
}

function repairDeclaration(declaration: Declaration, options: StyleOptions): boolean {
  const { value } = declaration
  const property = declaration.property.toLowerCase()
  if (value.type === "Raw" || typeof declaration.important === "string") return false
  if (!VALID_PROPERTY_PATTERN.test(property) || SOURCE_LAYOUT_PROPERTY_PATTERN.test(property)) return false
  repairValueUrls(value, options)
  if (options.mirroredStartSide) mirrorDeclaration(declaration, value, options.mirroredStartSide)
  insertSpaces(value.children)
  return !value.children.isEmpty
}

function repairAtRule({ name, prelude, block }: Atrule, options: StyleOptions): boolean {
  const ruleName = name.toLowerCase()
  if (REMOVED_RULE_PATTERN.test(ruleName) || prelude?.type === "Raw") return false
  if (prelude) insertSpaces(prelude.children)
  if (ruleName === "import") {
    const location = prelude?.children.first
    if (location?.type !== "Url" && location?.type !== "String") return false
    location.value = options.repairUrl(location.value) ?? ""
    return location.value !== ""
  }
  if (!block) return ruleName !== "font-face"
  block.children = repairNodes(block.children, options)
  if (ruleName !== "font-face") return true
  return block.children.some((node) => node.type === "Declaration" && node.property.toLowerCase() === "src")
}

/** Repairs `node` in place. False means that it must be removed; the parser marks a syntax error as Raw. */
function repairNode(node: CssNode, options: StyleOptions): boolean {
  switch (node.type) {
    case "Declaration":
      return repairDeclaration(node, options)
    case "Atrule":
      return repairAtRule(node, options)
    case "Rule":
      if (node.prelude.type === "Raw" || node.prelude.children.isEmpty) return false
      node.block.children = repairNodes(node.block.children, options)
      return true
    default:
      return node.type === "Comment"
  }
}

function repairNodes(nodes: List<CssNode>, options: StyleOptions): List<CssNode> {
  return nodes.filter((node) => repairNode(node, options))
}

function rewriteNodes(css: string, context: "stylesheet" | "declarationList", options: StyleOptions): string[] {
  const root = parse(css, { context, parseCustomProperty: true })
  if (root.type !== "StyleSheet" && root.type !== "DeclarationList") return []
  rotateVerticalRules([...root.children].filter((node) => node.type === "Rule"))
  return [...repairNodes(root.children, options)].map((node) => generate(node))
}

/** Removes the source language's layout, syntax errors and references to unavailable resources. */
export function rewriteStylesheet(css: string, options: StyleOptions): string {
  return rewriteNodes(css, "stylesheet", options).join("\n")
}

/** The same for the value of a `style` attribute. */
export function rewriteStyleAttribute(css: string, options: StyleOptions): string {
  return rewriteNodes(css, "declarationList", options).join(";")
}
