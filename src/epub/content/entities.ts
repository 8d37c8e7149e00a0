import { decodeHTML, decodeHTMLAttribute } from "entities/decode"
import { removeNonXmlCharacters } from "./characters"
import type { Attributes } from "./content-tree"

// Declared entities are expanded once and only if short, which bounds the growth of a document.
const ENTITY_DECLARATION_PATTERN = /<!ENTITY\s+([\w.-]+)\s+(?:"([^"]{0,100})"|'([^']{0,100})')\s*>/g
const INTERNAL_SUBSET_START_PATTERN = /<!DOCTYPE[^<>[]*\[/i
const PROLOG_SEARCH_LENGTH = 2000

export type DeclaredEntities = Map<string, string>

/** Separates a DOCTYPE's internal subset, which an HTML parser would read as text, from the document. */
export function extractInternalSubset(source: string): { markup: string; entities: DeclaredEntities } {
  const entities: DeclaredEntities = new Map()
  const start = INTERNAL_SUBSET_START_PATTERN.exec(source.slice(0, PROLOG_SEARCH_LENGTH))
  const end = start && /\]\s*>/.exec(source.slice(start.index))
  if (!start || !end) return { markup: source, entities }
  const endIndex = start.index + end.index + end[0].length
  for (const [, name = "", doubleQuoted, singleQuoted] of source
    .slice(0, endIndex)
    .matchAll(ENTITY_DECLARATION_PATTERN)) {
    entities.set(name, doubleQuoted ?? singleQuoted ?? "")
  }
  return { markup: source.slice(endIndex), entities }
}

function expandDeclaredEntities(text: string, entities: DeclaredEntities): string {
  return entities.size === 0 ? text : text.replace(/&([\w.-]+);/g, (match, name: string) => entities.get(name) ?? match)
}

export function decodeText(text: string, entities: DeclaredEntities): string {
  return removeNonXmlCharacters(text.includes("&") ? decodeHTML(expandDeclaredEntities(text, entities)) : text)
}

/** Decodes the values in place. Tabs and newlines become spaces, as in an XML parser. */
export function decodeAttributes(attributes: Attributes, entities: DeclaredEntities): void {
  for (const name in attributes) {
    const value = attributes[name] ?? ""
    if (!/[^ -%'-\uD7FF]/.test(value)) continue
    const decoded = decodeHTMLAttribute(expandDeclaredEntities(value, entities))
    attributes[name] = removeNonXmlCharacters(decoded).replace(/[\t\n]/g, " ")
  }
}
