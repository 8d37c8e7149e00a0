import type { Attributes, ContentElement } from "./content-tree"
import { createNameSet } from "./element-names"
import { normalizeStyleAttribute, removeRemoteUrls } from "./inline-css"
import { normalizeLinkUrl, normalizeResourceUrl } from "./urls"

export type ForeignNamespace = "svg" | "math"

const NAMESPACE_DECLARATIONS: Record<ForeignNamespace, Attributes> = {
  svg: { xmlns: "http://www.w3.org/2000/svg", "xmlns:xlink": "http://www.w3.org/1999/xlink" },
  math: { xmlns: "http://www.w3.org/1998/Math/MathML" },
}

function indexByLowercase(names: string): Map<string, string> {
  return new Map([...createNameSet(names)].map((name) => [name.toLowerCase(), name]))
}

// Animation is absent because it can assign a script URL to a link.
const ELEMENT_NAMES: Record<ForeignNamespace, Map<string, string>> = {
  svg: indexByLowercase(
    `a circle clipPath defs desc ellipse feBlend feColorMatrix feComponentTransfer feComposite feFlood feFuncA feFuncB
    feFuncG feFuncR feGaussianBlur feMerge feMergeNode feMorphology feOffset filter g image line linearGradient marker
    mask path pattern polygon polyline radialGradient rect stop svg switch symbol text textPath title tspan use`,
  ),
  math: indexByLowercase(
    `annotation maction maligngroup malignmark math menclose merror mfenced mfrac mi mlabeledtr mlongdiv mmultiscripts
    mn mo mover mpadded mphantom mprescripts mroot mrow ms mscarries mscarry msgroup msline mspace msqrt msrow mstack
    mstyle msub msubsup msup mtable mtd mtext mtr munder munderover none semantics`,
  ),
}

// An HTML parser reads the children of these elements as HTML, and an XML parser does not.
const TEXT_ONLY_NAMES = createNameSet("annotation desc mi mn mo ms mtext title")
const CASE_SENSITIVE_ATTRIBUTES = indexByLowercase("preserveAspectRatio viewBox")
const ATTRIBUTE_NAME_PATTERN =
  /^(?!on|xmlns|src$|alt$|altimg|data-segment$)(?:[a-z][a-z\d-]*|xml:space|xlink:title|epub:type)$/i

function normalizeForeignAttributes(namespace: ForeignNamespace, elementName: string, source: Attributes): Attributes {
  const attributes: Attributes = {}
  for (const name in source) {
    const value = source[name] ?? ""
    const lowercaseName = name.toLowerCase()
    if (lowercaseName === "href" || lowercaseName.endsWith(":href")) {
      const url = elementName === "a" ? normalizeLinkUrl(value) : normalizeResourceUrl(value)
      if (url !== null && namespace === "svg") attributes["xlink:href"] = url
    } else if (lowercaseName === "style") {
      attributes.style = normalizeStyleAttribute(value)
    } else if (ATTRIBUTE_NAME_PATTERN.test(name) && (namespace === "svg" || lowercaseName !== "xlink:title")) {
      const isCamelCase = namespace === "svg" && /^[a-z]+[A-Z]/.test(name) && !name.includes(":")
      const canonicalName = CASE_SENSITIVE_ATTRIBUTES.get(lowercaseName) ?? (isCamelCase ? name : lowercaseName)
      attributes[canonicalName] = namespace === "svg" ? removeRemoteUrls(value) : value
    }
  }
  return attributes
}

export function createForeignRoot(namespace: ForeignNamespace, source: Attributes): ContentElement {
  const attributes = {
    ...NAMESPACE_DECLARATIONS[namespace],
    ...normalizeForeignAttributes(namespace, namespace, source),
  }
  return { name: namespace, attributes, children: [], isBlock: false }
}

/** Returns null for an element that is not allowed in `parent`. */
export function createForeignElement(
  namespace: ForeignNamespace,
  sourceName: string,
  source: Attributes,
  parent: ContentElement,
): ContentElement | null {
  const name = ELEMENT_NAMES[namespace].get(sourceName.toLowerCase())
  if (name === undefined || holdsOnlyText(parent)) return null
  const attributes = normalizeForeignAttributes(namespace, name, source)
  if ((name === "image" || name === "use") && attributes["xlink:href"] === undefined) return null
  return { name, attributes, children: [], isBlock: false }
}

export function holdsOnlyText(element: ContentElement): boolean {
  return TEXT_ONLY_NAMES.has(element.name)
}
