/** Corrections for layouts that were designed for another page, where a stylesheet alone cannot express them. */

const MAX_SIDE_SPACE = { px: 48, percent: 14 }
const SIDE_PROPERTIES = ["margin-left", "margin-right", "padding-left", "padding-right"]
/** Leaves room for the indent of a list or a frame around the formula. */
const FORMULA_WIDTH_RATIO = 0.9

function listContainers(passages: Iterable<Element>): Set<HTMLElement> {
  const containers = new Set<HTMLElement>()
  for (const passage of passages) {
    for (let parent = passage.parentElement; parent && !containers.has(parent); parent = parent.parentElement) {
      containers.add(parent)
    }
  }
  return containers
}

function isExcessiveSpace(value: CSSStyleValue | undefined): boolean {
  if (!(value instanceof CSSUnitValue)) return false
  return value.value > (value.unit === "percent" ? MAX_SIDE_SPACE.percent : MAX_SIDE_SPACE.px)
}

/**
 * Limits side margins, which in a vertical book were meant as vertical space, and leaves justification to the column's
 * width. In a book translated into the opposite direction, `mirroredSide` is the publisher's name for the line's start.
 */
export function adaptContainers(passages: Iterable<Element>, mirroredSide: "left" | "right" | null): void {
  // All reads precede all writes, and computed values need no layout.
  const changes: [HTMLElement, string, string][] = []
  for (const container of listContainers(passages)) {
    const styles = container.computedStyleMap()
    const alignment = String(styles.get("text-align"))
    if (alignment === "justify") changes.push([container, "text-align", "var(--reader-justification)"])
    if (mirroredSide && alignment.endsWith(mirroredSide)) changes.push([container, "text-align", "start"])
    const indent = Number.parseFloat(String(styles.get("text-indent")))
    if (indent !== 0) changes.push([container, "--reader-pair-indent", indent > 0 ? "0" : "initial"])
    for (const name of SIDE_PROPERTIES) {
      if (isExcessiveSpace(styles.get(name))) changes.push([container, name, "1em"])
    }
  }
  for (const [container, name, value] of changes) container.style.setProperty(name, value, "important")
}

function getContentWidth(element: Element): number {
  const range = document.createRange()
  range.selectNodeContents(element)
  return [...range.getClientRects()].reduce((width, rect) => Math.max(width, rect.width), element.scrollWidth)
}

/** Scales formulas down, and lets table cells break inside words, when they would run into the next column. */
export function fitWideElements(root: ParentNode, columnWidth: number): void {
  const formulas = [...root.querySelectorAll<MathMLElement>("math")]
  const tables = [...root.querySelectorAll("table")]
  for (const formula of formulas) formula.style.removeProperty("--reader-formula-scale")
  for (const table of tables) table.removeAttribute("data-wide")

  const scales = formulas.map((formula) => (columnWidth * FORMULA_WIDTH_RATIO) / getContentWidth(formula))
  const wideTables = tables.filter((table) => (table.getClientRects()[0]?.width ?? 0) > columnWidth + 1)

  for (const [index, scale] of scales.entries()) {
    if (scale < 1) formulas[index]?.style.setProperty("--reader-formula-scale", String(scale))
  }
  for (const table of wideTables) table.setAttribute("data-wide", "")
}

/** Chromium dropped `mfenced`, and would show a matrix or an argument list without its brackets. */
export function expandFences(root: ParentNode): void {
  for (const fenced of root.querySelectorAll("mfenced")) {
    const createElement = (name: string, text = ""): Element =>
      Object.assign(document.createElementNS(fenced.namespaceURI, name), { textContent: text })
    const separators = [...(fenced.getAttribute("separators") ?? ",").replace(/\s/g, "")]
    const row = createElement("mrow")
    row.append(createElement("mo", fenced.getAttribute("open") ?? "("))
    for (const [index, operand] of [...fenced.children].entries()) {
      if (index > 0) row.append(createElement("mo", separators[index - 1] ?? separators.at(-1)))
      row.append(operand)
    }
    row.append(createElement("mo", fenced.getAttribute("close") ?? ")"))
    fenced.replaceWith(row)
  }
}
