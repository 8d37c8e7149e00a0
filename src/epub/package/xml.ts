import { decodeHTMLStrict } from "entities"
import { type X2jOptions, XMLParser } from "fast-xml-parser"
import { extractInternalSubset } from "../content/entities"

/** Names are lowercase and have no namespace prefix. */
export interface XmlElement {
  name: string
  attributes: Record<string, string | undefined>
  children: XmlElement[]
  /** The text of the element and its descendants. */
  text: string
}

type OrderedNode = Record<string, unknown>

const TEXT_KEY = "#text"
const ATTRIBUTES_KEY = ":@"
/** As in "I <3 Paris". It would open an element that swallows the rest of the document. */
const BARE_LESS_THAN_PATTERN = /<(?=[\s\d<=-])/g

function ignoreCall(): void {}

const PARSER_OPTIONS: X2jOptions = {
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: "",
  removeNSPrefix: true,
  ignoreDeclaration: true,
  ignorePiTags: true,
  // A title such as "1984" or "007" is text.
  parseTagValue: false,
  trimValues: false,
  // Books use HTML entities without declaring them. Entities that a DOCTYPE declares are never expanded.
  entityDecoder: {
    decode: decodeHTMLStrict,
    addInputEntities: ignoreCall,
    setExternalEntities: ignoreCall,
    setXmlVersion: ignoreCall,
    reset: ignoreCall,
  },
}

function createElement(name: string, attributes: XmlElement["attributes"], nodes: OrderedNode[]): XmlElement {
  const element: XmlElement = { name: name.toLowerCase(), attributes, children: [], text: "" }
  for (const { [ATTRIBUTES_KEY]: childAttributes = {}, ...content } of nodes) {
    for (const [key, value] of Object.entries(content)) {
      if (key === TEXT_KEY) {
        element.text += String(value)
        continue
      }
      const child = createElement(key, childAttributes as XmlElement["attributes"], value as OrderedNode[])
      element.children.push(child)
      element.text += child.text
    }
  }
  return element
}

/**
 * Returns a nameless element that contains the root, or null when `source` cannot be parsed. The elements in
 * `unparsedNames` have their source as `text`, and so has a description, which often holds malformed HTML.
 */
export function parseXml(source: string, unparsedNames: string[] = []): XmlElement | null {
  const stopNodes = ["description", ...unparsedNames].map((name) => `*.${name}`)
  const parser = new XMLParser({ ...PARSER_OPTIONS, stopNodes })
  // The parser rejects some valid declarations, such as parameter entities.
  const markup = extractInternalSubset(source).markup.replace(BARE_LESS_THAN_PATTERN, "&lt;")
  try {
    return createElement("", {}, parser.parse(markup) as OrderedNode[])
  } catch {
    return null
  }
}

/** Descendants in document order. */
export function findElements(parent: XmlElement | null | undefined, name: string): XmlElement[] {
  return (parent?.children ?? []).flatMap((child) => [
    ...(child.name === name ? [child] : []),
    ...findElements(child, name),
  ])
}

export function splitTokens(value: string | undefined): string[] {
  return value?.match(/\S+/g) ?? []
}

/** As XPath's `normalize-space`, which keeps no-break spaces. */
export function normalizeXmlSpace(text: string): string {
  return text.replace(/[ \t\r\n]+/g, " ").trim()
}
