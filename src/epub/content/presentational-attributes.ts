import { createNameSet } from "./element-names"

const FONT_SIZES = ["0.63em", "0.82em", "1em", "1.13em", "1.5em", "2em", "3em"]
const DEFAULT_FONT_SIZE = 3
const SIZED_NAMES = createNameSet("col colgroup hr img table td th tr video")
const COLOR_PATTERN = /^(?:#[\da-f]{3}|#[\da-f]{6}|[a-z]+)$/
const VERTICAL_ALIGNMENT_PATTERN = /^(?:top|middle|bottom|baseline)$/

function convertAlignment(elementName: string, value: string): string {
  const isSide = value === "left" || value === "right"
  if (elementName === "img" || elementName === "table") {
    if (isSide) return `float:${value};`
    if (elementName === "table") return value === "center" ? "margin-left:auto;margin-right:auto;" : ""
    return VERTICAL_ALIGNMENT_PATTERN.test(value) ? `vertical-align:${value};` : ""
  }
  return isSide || value === "center" || value === "justify" ? `text-align:${value};` : ""
}

function convertLength(property: string, value: string): string {
  const match = /^(\d+(?:\.\d+)?)(%|px|em|pt)?$/.exec(value)
  return match ? `${property}:${match[1]}${match[2] ?? "px"};` : ""
}

function convertFontSize(value: string): string {
  if (!/^[+-]?\d$/.test(value)) return ""
  const size = Number(value) + (/^[+-]/.test(value) ? DEFAULT_FONT_SIZE : 0)
  return `font-size:${FONT_SIZES[Math.min(Math.max(size, 1), FONT_SIZES.length) - 1]};`
}

/** Returns the CSS declarations, each ending in a semicolon, that replace an obsolete attribute, or "". */
export function convertPresentationalAttribute(elementName: string, name: string, sourceValue: string): string {
  const value = sourceValue.trim().toLowerCase()
  switch (name) {
    case "align":
      return convertAlignment(elementName, value)
    case "valign":
      return VERTICAL_ALIGNMENT_PATTERN.test(value) ? `vertical-align:${value};` : ""
    case "width":
    case "height":
      return SIZED_NAMES.has(elementName) ? convertLength(name, value) : ""
    case "cellspacing":
      return convertLength("border-spacing", value)
    case "color":
      return COLOR_PATTERN.test(value) ? `color:${value};` : ""
    case "bgcolor":
      return elementName !== "body" && COLOR_PATTERN.test(value) ? `background-color:${value};` : ""
    case "size":
      return elementName === "span" ? convertFontSize(value) : ""
    case "clear":
      return /^(?:left|right|all)$/.test(value) ? `clear:${value === "all" ? "both" : value};` : ""
    case "type":
      return /^(?:disc|circle|square)$/.test(value) ? `list-style-type:${value};` : ""
    default:
      return ""
  }
}
