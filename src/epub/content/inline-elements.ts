import { countLetters, hasLetter } from "./characters"
import { type ContentElement, containsElement, isWhitespace } from "./content-tree"
import type { AtomicToken } from "./content-types"
import { createNameSet, isUntranslatable } from "./element-names"
import { isUrl } from "./text-literals"

const MAX_MARKER_TEXT_LENGTH = 16
const NOTE_REFERENCE_PATTERN = /noteref|backlink/
const PAGE_NUMBER_PATTERN = /pagebreak|page-?num|page-?no\b/i
const LINE_NUMBER_PATTERN = /\bl(?:ine)?-?n(?:um|o)|\bv(?:erse)?-?n(?:um|o)|\bverse\b/i
// The raised endings of ordinals and abbreviations (1er, Mme, 2nd, 1o) are part of their word.
const RAISED_ENDING_PATTERN = /^(?:[deorst]|\p{L}{2,})$/u
const TRANSPARENT_NAMES = createNameSet("a abbr bdi bdo rb ruby span time")
const FORMATTING_FREE_ATTRIBUTE_PATTERN = /^(?:id|lang|xml:lang|dir|datetime|data-.*|epub:type)$/
// Kobo's sentence spans, and the classes that set digits upright in vertical Japanese.
const FORMATTING_FREE_CLASS_PATTERN = /^(?:koboSpan|tcy|upright|sideways)$/

function isLink({ attributes }: ContentElement): boolean {
  return attributes.href !== undefined
}

function isImage({ name }: ContentElement): boolean {
  return name === "img" || name === "svg"
}

function isRaised({ name }: ContentElement): boolean {
  return name === "sup" || name === "sub"
}

/** An element that only marks a link target. */
export function isEmptyAnchor(element: ContentElement): boolean {
  const { name, attributes, children } = element
  return children.length === 0 && (name === "a" || name === "span") && attributes.id !== undefined && !isLink(element)
}

function wrapsLiteral({ children }: ContentElement): boolean {
  const content = children.filter((child) => !isWhitespace(child))
  const [child] = content
  return (
    content.length === 1 &&
    typeof child === "object" &&
    !isImage(child) &&
    (isUntranslatable(child) || wrapsLiteral(child))
  )
}

function isMarker(element: ContentElement, text: string, semantics: string): boolean {
  if (NOTE_REFERENCE_PATTERN.test(semantics)) return countLetters(text) <= 3
  if (!hasLetter(text)) return isRaised(element) || isLink(element)
  if (countLetters(text) > 2) return false
  if (containsElement(element, isLink)) return containsElement(element, isRaised) || /^[[(].*[\])]$/.test(text)
  return isRaised(element) && (element.name === "sub" || !RAISED_ENDING_PATTERN.test(text))
}

/** The token type of an element that is copied whole, or null if its content is translated. */
export function classifyAtomicElement(element: ContentElement, elementText: string): AtomicToken["type"] | null {
  const { name, attributes } = element
  if (name === "br") return "break"
  if (isImage(element)) return "image"
  const text = elementText.trim()
  if (isUntranslatable(element) || wrapsLiteral(element) || isUrl(text)) return "literal"
  if (text.length > MAX_MARKER_TEXT_LENGTH) return null
  if (text === "" && containsElement(element, isImage)) return "image"
  const semantics = `${attributes["epub:type"] ?? ""} ${attributes.role ?? ""} ${attributes.class ?? ""}`
  const isNumbering = PAGE_NUMBER_PATTERN.test(semantics) || (LINE_NUMBER_PATTERN.test(semantics) && /^\d+$/.test(text))
  if (isNumbering && !containsElement(element, isLink)) return "anchor"
  if (isMarker(element, text, semantics)) return "marker"
  return elementText === "" && (attributes.class !== undefined || attributes.style !== undefined) ? "spacer" : null
}

/** Whether the translation would look and behave the same without the element's tags. */
export function isTransparent({ name, attributes }: ContentElement): boolean {
  if (name === "ruby" || name === "rb" || name === "wbr") return true
  if (!TRANSPARENT_NAMES.has(name)) return false
  for (const attributeName in attributes) {
    const isFormattingFree =
      attributeName === "class"
        ? FORMATTING_FREE_CLASS_PATTERN.test(attributes.class ?? "")
        : FORMATTING_FREE_ATTRIBUTE_PATTERN.test(attributeName)
    if (!isFormattingFree) return false
  }
  return true
}
