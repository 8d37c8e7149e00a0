import type { CssNode, Declaration, Rule, Value } from "css-tree"
import generate from "css-tree/generator"

/** Maps each physical side, and perhaps each dimension, to the one that takes its role. */
type SideMapping = Record<string, string | undefined>

const SHORTHAND_SIDES = ["top", "right", "bottom", "left"]
const MIRRORED_SIDES: SideMapping = { left: "right", right: "left" }
/** From vertical-rl to horizontal-tb. */
const ROTATED_SIDES: SideMapping = { right: "top", left: "bottom", top: "left", bottom: "right" }
const ROTATED_DIMENSIONS: SideMapping = { width: "height", height: "width" }

const SIDE_PROPERTY_PATTERN = /^(margin|padding|border)-(top|right|bottom|left)(-(?:width|style|color))?$/
const DIMENSION_PROPERTY_PATTERN = /^(min-|max-)?(width|height)$/
const ROOT_SELECTOR_PATTERN = /^(?:html|body|:root|\*)$/i
const IMAGE_SELECTOR_PATTERN = /\b(?:img|svg)\b/i

function mapSides(declaration: Declaration, value: Value, mapping: SideMapping): void {
  const [, box, side = "", suffix = ""] = SIDE_PROPERTY_PATTERN.exec(declaration.property) ?? []
  if (box) declaration.property = `${box}-${mapping[side] ?? side}${suffix}`
  if (declaration.property !== "margin" && declaration.property !== "padding") return

  const [top, right = top, bottom = top, left = right] = [...value.children]
  if (value.children.size < 2) return
  const mappedValues: CssNode[] = []
  for (const [index, node] of [top, right, bottom, left].entries()) {
    const sourceSide = SHORTHAND_SIDES[index] ?? ""
    if (node) mappedValues[SHORTHAND_SIDES.indexOf(mapping[sourceSide] ?? sourceSide)] = node
  }
  value.children.fromArray(mappedValues)
}

/** `startSide` is where the source's lines start; the target's start on the other side. */
export function mirrorDeclaration(declaration: Declaration, value: Value, startSide: "left" | "right"): void {
  mapSides(declaration, value, MIRRORED_SIDES)
  const keyword = value.children.first
  if (keyword?.type !== "Identifier") return
  const side = keyword.name.toLowerCase()
  if (side !== "left" && side !== "right") return
  // A logical value suits both passages of a bilingual book, which have opposite directions.
  if (declaration.property === "text-align") keyword.name = side === startSide ? "start" : "end"
  if (declaration.property === "float" || declaration.property === "clear") keyword.name = MIRRORED_SIDES[side] ?? side
}

function listSelectors({ prelude }: Rule): string[] {
  return prelude.type === "Raw" ? [] : [...prelude.children].map((selector) => generate(selector))
}

function setsVerticalWriting({ block }: Rule): boolean {
  return block.children.some(
    (node) =>
      node.type === "Declaration" && /writing-mode$/i.test(node.property) && /vertical|^tb/i.test(generate(node.value)),
  )
}

function rotateRule({ block }: Rule, selectors: string[]): void {
  const isRoot = selectors.some((selector) => ROOT_SELECTOR_PATTERN.test(selector.replace(/\.[\w-]+$/, "")))
  const isImage = selectors.some((selector) => IMAGE_SELECTOR_PATTERN.test(selector))
  block.children = block.children.filter((node) => {
    if (node.type !== "Declaration" || node.value.type === "Raw") return true
    mapSides(node, node.value, ROTATED_SIDES)
    const [, limit = "", dimension] = DIMENSION_PROPERTY_PATTERN.exec(node.property) ?? []
    if (dimension && !isImage) node.property = limit + ROTATED_DIMENSIONS[dimension]
    // A size on the root fixes the length of the vertical lines.
    return !(dimension && isRoot)
  })
}

/**
 * In vertical writing, an indent is a top margin and a gap between paragraphs is a side margin. This turns the boxes of
 * the rules that serve vertical text: all of them if the root is vertical, or else those under a vertical class.
 */
export function rotateVerticalRules(rules: Rule[]): void {
  const verticalSelectors = rules.filter(setsVerticalWriting).flatMap(listSelectors)
  if (verticalSelectors.length === 0) return
  const hasVerticalRoot = verticalSelectors.some((selector) => ROOT_SELECTOR_PATTERN.test(selector))
  const verticalClasses = verticalSelectors.flatMap((selector) => /\.[\w-]+$/.exec(selector)?.[0] ?? [])
  const isUnderVerticalClass = (selector: string): boolean =>
    selector.match(/\.[\w-]+/g)?.some((name) => verticalClasses.includes(name)) ?? false
  for (const rule of rules) {
    const selectors = listSelectors(rule)
    if (hasVerticalRoot || selectors.every(isUnderVerticalClass)) rotateRule(rule, selectors)
  }
}
