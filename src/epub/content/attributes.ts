import { type Attributes, prependStyle } from "./content-tree"
import { createNameSet } from "./element-names"
import { normalizeStyleAttribute } from "./inline-css"
import { convertPresentationalAttribute } from "./presentational-attributes"
import { isValidRole } from "./roles"
import { normalizeLinkUrl, normalizeResourceUrl } from "./urls"

/** Returns the value to write, or null if EPUB 3 rejects it. */
type ValueNormalizer = (value: string) => string | null

const keepValue: ValueNormalizer = (value) => value
const keepNonEmpty: ValueNormalizer = (value) => (value.trim() === "" ? null : value)

function keepMatching(pattern: RegExp): ValueNormalizer {
  return (value) => pattern.exec(value.trim())?.[0] ?? null
}

function keepKeyword(keywords: string): ValueNormalizer {
  const allowed = createNameSet(keywords)
  return (value) => (allowed.has(value.toLowerCase()) ? value.toLowerCase() : null)
}

function setBoolean(name: string): ValueNormalizer {
  return () => name
}

const keepInteger = keepMatching(/^-?\d+$/)
const keepSpan = keepMatching(/^[1-9]\d{0,2}$/)
const keepPixels = keepMatching(/^\d+(?=(?:px)?$)/)
const keepLanguageTag = keepMatching(/^[a-z]{2,3}(?:-[a-z\d]{1,8})*$/i)
const keepDateTime = keepMatching(
  /^(?:\d{4}(?:-\d\d(?:-\d\d(?:[T ]\d\d:\d\d(?::\d\d)?(?:Z|[+-]\d\d:\d\d)?)?)?)?|\d\d:\d\d(?::\d\d)?)$/,
)

const GLOBAL_ATTRIBUTES = new Map<string, ValueNormalizer>([
  ["aria-describedby", keepNonEmpty],
  ["aria-hidden", keepKeyword("true false")],
  ["aria-label", keepValue],
  ["aria-labelledby", keepNonEmpty],
  ["class", keepNonEmpty],
  ["dir", keepKeyword("ltr rtl auto")],
  ["epub:type", keepNonEmpty],
  ["hidden", setBoolean("hidden")],
  ["id", keepNonEmpty],
  ["lang", keepLanguageTag],
  ["role", keepValue],
  ["style", (value) => keepNonEmpty(normalizeStyleAttribute(value))],
  ["title", keepValue],
  ["translate", keepKeyword("yes no")],
])

const CELL_ATTRIBUTES = { colspan: keepSpan, rowspan: keepSpan }
const MEDIA_ATTRIBUTES = { src: normalizeResourceUrl, controls: setBoolean("controls") }

/** Keyed by element name and attribute name. */
const ELEMENT_ATTRIBUTES = new Map<string, ValueNormalizer>(
  Object.entries<Record<string, ValueNormalizer>>({
    a: { href: normalizeLinkUrl, rel: keepNonEmpty },
    audio: MEDIA_ATTRIBUTES,
    blockquote: { cite: normalizeLinkUrl },
    col: { span: keepSpan },
    colgroup: { span: keepSpan },
    details: { open: setBoolean("open") },
    html: { "epub:prefix": keepNonEmpty },
    img: { src: normalizeResourceUrl, alt: keepValue, width: keepPixels, height: keepPixels },
    li: { value: keepInteger },
    link: { href: normalizeResourceUrl, rel: keepValue, media: keepNonEmpty },
    ol: { start: keepInteger, reversed: setBoolean("reversed"), type: keepMatching(/^[1aAiI]$/) },
    q: { cite: normalizeLinkUrl },
    source: { src: normalizeResourceUrl, type: keepNonEmpty },
    table: { border: (value) => (Number.parseInt(value, 10) > 0 ? "1" : null) },
    td: CELL_ATTRIBUTES,
    th: { ...CELL_ATTRIBUTES, scope: keepKeyword("row col rowgroup colgroup") },
    time: { datetime: keepDateTime },
    track: { src: normalizeResourceUrl, kind: keepNonEmpty, srclang: keepLanguageTag, label: keepNonEmpty },
    video: { ...MEDIA_ATTRIBUTES, poster: normalizeResourceUrl, width: keepPixels, height: keepPixels },
  }).flatMap(([elementName, normalizers]) =>
    Object.entries(normalizers).map(([name, normalizer]) => [`${elementName} ${name}`, normalizer] as const),
  ),
)

// The reader's own wrappers use data-segment and data-state.
const DATA_ATTRIBUTE_PATTERN = /^data-(?!segment$|state$)[a-z][a-z\d_-]*$/

function getCanonicalName(sourceName: string): string {
  const name = sourceName.toLowerCase()
  if (name === "xml:lang") return "lang"
  if (name === "xml:id") return "id"
  // A document may bind the EPUB namespace to any prefix.
  return name.endsWith(":type") && !/^(?:xlink|xsi):/.test(name) ? "epub:type" : name
}

/** Keeps the attributes that EPUB 3 allows on the HTML element `elementName` and that neither run nor fetch. */
export function normalizeAttributes(elementName: string, source: Attributes): Attributes {
  const attributes: Attributes = {}
  let presentationalStyle = ""
  for (const sourceName in source) {
    const name = getCanonicalName(sourceName)
    const sourceValue = source[sourceName] ?? ""
    const normalize = GLOBAL_ATTRIBUTES.get(name) ?? ELEMENT_ATTRIBUTES.get(`${elementName} ${name}`)
    const value = normalize ? normalize(sourceValue) : DATA_ATTRIBUTE_PATTERN.test(name) ? sourceValue : null
    if (value !== null) attributes[name] = value
    else presentationalStyle += convertPresentationalAttribute(elementName, name, sourceValue)
  }
  if (presentationalStyle !== "") prependStyle(attributes, presentationalStyle.slice(0, -1))
  if (attributes.role !== undefined && !isValidRole(elementName, attributes.role)) delete attributes.role
  if (attributes.lang !== undefined) attributes["xml:lang"] = attributes.lang
  return attributes
}
