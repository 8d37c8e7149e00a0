import { decodeHTMLStrict } from "entities"
import { Parser } from "htmlparser2"
import { findElements, normalizeXmlSpace, type XmlElement } from "./xml"

const LINE_BREAKING_TAG_PATTERN = /^(?:p|div|br|li|h[1-6]|blockquote|tr)$/

export interface Metadata {
  /** The identifier that the package's `unique-identifier` names. */
  uniqueIdentifier: string | null
  identifiers: string[]
  title: string | null
  author: string | null
  publisher: string | null
  /** Plain text, with a blank line between paragraphs. */
  description: string | null
  language: string | null
  /** The content of EPUB 2's `meta name="cover"`: a manifest id, or in some books an href. */
  coverReference: string | null
  isFixedLayout: boolean
}

function getText(element: XmlElement | undefined): string | null {
  return normalizeXmlSpace(element?.text ?? "") || null
}

/** `rawContent` is unparsed: plain text, or HTML that is escaped, in a CDATA section or inline. */
function convertDescription(rawContent: string): string | null {
  const html = rawContent.includes("<") ? rawContent.replace(/<!\[CDATA\[|\]\]>/g, "") : decodeHTMLStrict(rawContent)
  let text = ""
  const breakParagraph = (name: string): void => {
    if (LINE_BREAKING_TAG_PATTERN.test(name)) text += "\n\n"
  }
  new Parser({ ontext: (data) => (text += data), onopentagname: breakParagraph, onclosetag: breakParagraph }).end(html)
  const paragraphs = text.split(/\n\s*\n/).map(normalizeXmlSpace)
  return paragraphs.filter(Boolean).join("\n\n") || null
}

export function parseMetadata(packageElement: XmlElement): Metadata {
  const metadata = findElements(packageElement, "metadata")[0] ?? packageElement
  const metaElements = findElements(metadata, "meta")
  const listFields = (name: string): XmlElement[] => findElements(metadata, name).filter(getText)
  const findRefinement = ({ attributes: { id } }: XmlElement, property: string): string | null =>
    getText(metaElements.find(({ attributes }) => attributes.refines === `#${id}` && attributes.property === property))
  const findBookProperty = (name: string): string | null => {
    const meta = metaElements.find(
      ({ attributes }) => !attributes.refines && (attributes.property ?? attributes.name)?.toLowerCase() === name,
    )
    return meta?.attributes.content?.trim() ?? getText(meta)
  }

  const identifiers = listFields("identifier")
  const titles = listFields("title")
  const creators = listFields("creator")
  const authors = creators.filter(
    (creator) => (creator.attributes.role ?? findRefinement(creator, "role") ?? "aut") === "aut",
  )
  const authorNames = new Set((authors.length > 0 ? authors : creators).map(getText))
  return {
    uniqueIdentifier: getText(
      identifiers.find(({ attributes }) => attributes.id === packageElement.attributes["unique-identifier"]) ??
        identifiers[0],
    ),
    identifiers: identifiers.map((identifier) => identifier.text.trim()),
    title: getText(titles.find((title) => findRefinement(title, "title-type") === "main") ?? titles[0]),
    author: [...authorNames].join(", ") || null,
    publisher: getText(listFields("publisher")[0]),
    description: convertDescription(listFields("description")[0]?.text ?? ""),
    language: getText(listFields("language")[0]),
    coverReference: findBookProperty("cover"),
    isFixedLayout:
      findBookProperty("rendition:layout") === "pre-paginated" || findBookProperty("fixed-layout") === "true",
  }
}
