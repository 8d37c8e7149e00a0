import { removeNonXmlCharacters } from "../content/characters"
import { escapeAttribute } from "../content/serialize"

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n'

/** A null, undefined or false value omits the attribute. */
export type Attributes = Record<string, string | null | undefined | false>

function escapeXml(text: string): string {
  return escapeAttribute(removeNonXmlCharacters(text))
}

export function serializeAttributes(attributes: Attributes): string {
  return Object.entries(attributes)
    .map(([name, value]) => (typeof value === "string" ? ` ${name}="${escapeXml(value)}"` : ""))
    .join("")
}

/** `children` are serialized elements. */
export function serializeElement(name: string, attributes: Attributes, children: string[] = []): string {
  const startTag = `<${name}${serializeAttributes(attributes)}`
  return children.length === 0 ? `${startTag}/>` : `${startTag}>\n${children.join("\n")}\n</${name}>`
}

export function serializeTextElement(name: string, attributes: Attributes, text: string): string {
  return `<${name}${serializeAttributes(attributes)}>${escapeXml(text)}</${name}>`
}
