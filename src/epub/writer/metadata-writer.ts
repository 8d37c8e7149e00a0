import type { PackageDocument } from "../package/package-document"
import { findElements, normalizeXmlSpace, parseXml, type XmlElement } from "../package/xml"
import type { Edition } from "./writer-types"
import { serializeElement, serializeTextElement } from "./xml-writer"

/** Vocabularies that the kept metadata uses and EPUB does not reserve. */
export const METADATA_PREFIXES =
  "cc: http://creativecommons.org/ns# ibooks: http://vocabulary.itunes.apple.com/rdf/ibooks/vocabulary-extensions-1.0/"

/** The Dublin Core elements that also hold for a translation, each with the refinements that EPUB 3 allows on it. */
const KEPT_FIELDS: Record<string, string[]> = {
  creator: ["role", "file-as"],
  contributor: ["role", "file-as"],
  publisher: ["file-as"],
  subject: [],
  rights: [],
  coverage: [],
  relation: [],
  source: [],
}
const COLLECTION_REFINEMENTS = ["collection-type", "group-position"]
/** Excludes claims about the source alone, such as its narration, writing mode, word count or certification. */
const KEPT_PROPERTY_PATTERN =
  /^(?:schema:(?:accessMode|accessModeSufficient|accessibilityHazard|genre)|cc:attribution(?:URL|Name)|dcterms:(?:license|rightsHolder)|ibooks:specified-fonts)$/
const KEPT_NAME_PATTERN = /^calibre:series(?:_index)?$/
const LICENSE_LINK_PATTERN = /^(?:cc:(?:license|attributionURL)|dcterms:rights(?:Holder)?)$/
const DATE_PATTERN = /^\d{4}(?:-(?:0[1-9]|1[0-2])(?:-(?:0[1-9]|[12]\d|3[01]))?)?(?!\d)/

function getText(element: XmlElement): string {
  return normalizeXmlSpace(element.text)
}

function listFields(metadata: XmlElement | undefined, name: string): XmlElement[] {
  return findElements(metadata, name).filter(getText)
}

/** EPUB 2 has a refinement as an attribute, EPUB 3 as a `meta` element. */
function serializeRefinements(field: XmlElement, id: string, properties: string[], metas: XmlElement[]): string[] {
  return properties.flatMap((property) => {
    const refinement = metas.find(
      ({ attributes }) => attributes.refines === `#${field.attributes.id}` && attributes.property === property,
    )
    const value = refinement ? getText(refinement) : field.attributes[property]?.trim()
    const scheme = property === "role" && "marc:relators"
    return value ? serializeTextElement("meta", { refines: `#${id}`, property, scheme }, value) : []
  })
}

function serializeKeptFields(metadata: XmlElement | undefined): string[] {
  const metas = listFields(metadata, "meta")
  return Object.entries(KEPT_FIELDS).flatMap(([name, properties]) =>
    listFields(metadata, name).flatMap((field, index) => {
      const id = `${name}-${index + 1}`
      const refinements = serializeRefinements(field, id, properties, metas)
      return [serializeTextElement(`dc:${name}`, { id: refinements.length > 0 && id }, getText(field)), ...refinements]
    }),
  )
}

function serializeKeptMetas(metadata: XmlElement | undefined): string[] {
  const metas = findElements(metadata, "meta")
  return metas.flatMap((meta, index) => {
    const { name = "", content, property = "", refines } = meta.attributes
    const text = getText(meta)
    if (KEPT_NAME_PATTERN.test(name) && content) return serializeElement("meta", { name, content })
    if (refines || !text) return []
    if (KEPT_PROPERTY_PATTERN.test(property)) return serializeTextElement("meta", { property }, text)
    if (property !== "belongs-to-collection") return []
    const id = `collection-${index + 1}`
    const refinements = serializeRefinements(meta, id, COLLECTION_REFINEMENTS, metas)
    return [serializeTextElement("meta", { id, property }, text), ...refinements]
  })
}

function serializeLicenseLinks(metadata: XmlElement | undefined): string[] {
  return findElements(metadata, "link").flatMap(({ attributes: { rel = "", href = "", refines } }) =>
    !refines && LICENSE_LINK_PATTERN.test(rel) && /^https?:\/\/[\w./#?=&~%-]+$/.test(href)
      ? serializeElement("link", { rel, href })
      : [],
  )
}

/** EPUB 3 allows one date: that of the publication. */
function findPublicationDate(metadata: XmlElement | undefined): string | undefined {
  return listFields(metadata, "date")
    .filter(({ attributes }) => !/^(?:modification|conversion)$/.test(attributes.event ?? ""))
    .map((date) => DATE_PATTERN.exec(getText(date))?.[0])
    .find(Boolean)
}

/** Builds the element anew from the fields that are known to be valid, so no error of the source carries over. */
export function serializeMetadata(source: PackageDocument, edition: Edition, coverId: string | undefined): string {
  const [metadata] = findElements(parseXml(source.source, ["manifest", "spine"]), "metadata")
  const { title, description, identifiers } = source.metadata
  const inSourceLang = { "xml:lang": edition.sourceLang }
  const date = findPublicationDate(metadata)
  return serializeElement(
    "metadata",
    { "xmlns:dc": "http://purl.org/dc/elements/1.1/" },
    [
      serializeTextElement("dc:identifier", { id: "identifier" }, edition.identifier),
      serializeTextElement("dc:title", {}, edition.title),
      serializeTextElement("dc:language", {}, edition.targetLang),
      serializeTextElement("meta", { property: "dcterms:modified" }, edition.modifiedAt.replace(/\.\d+Z$/, "Z")),
      title && serializeTextElement("meta", { property: "dcterms:alternative", ...inSourceLang }, title),
      description && serializeTextElement("dc:description", inSourceLang, description),
      date && serializeTextElement("dc:date", {}, date),
      ...serializeKeptFields(metadata),
      ...identifiers.map((identifier) => serializeTextElement("dc:source", {}, identifier)),
      ...serializeKeptMetas(metadata),
      ...serializeLicenseLinks(metadata),
      coverId && serializeElement("meta", { name: "cover", content: coverId }),
    ].filter((element): element is string => Boolean(element)),
  )
}
