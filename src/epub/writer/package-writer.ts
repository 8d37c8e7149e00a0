import { getTextDirection } from "../language"
import { NCX_MEDIA_TYPE } from "../package/package-document"
import { METADATA_PREFIXES, serializeMetadata } from "./metadata-writer"
import { createRelativeHref, getOutputPath } from "./output-paths"
import type { WriterContext } from "./writer-types"
import { serializeElement, XML_DECLARATION } from "./xml-writer"

export interface OutputItem {
  path: string
  mediaType: string
  properties: string[]
}

export interface OutputSpineItem {
  path: string
  isLinear: boolean
  properties: string[]
}

export function serializeContainer(packagePath: string): string {
  const rootfile = serializeElement("rootfile", {
    "full-path": getOutputPath(packagePath),
    "media-type": "application/oebps-package+xml",
  })
  const container = serializeElement(
    "container",
    { xmlns: "urn:oasis:names:tc:opendocument:xmlns:container", version: "1.0" },
    [serializeElement("rootfiles", {}, [rootfile])],
  )
  return `${XML_DECLARATION}${container}\n`
}

function joinProperties(properties: string[]): string | null {
  return [...new Set(properties)].join(" ") || null
}

export async function serializePackageDocument(
  { publication, edition, yieldIfDue }: WriterContext,
  items: OutputItem[],
  spine: OutputSpineItem[],
): Promise<string> {
  const source = publication.packageDocument
  const idsByPath = new Map(items.map(({ path }, index) => [path, `item-${index + 1}`]))
  const findId = (predicate: (item: OutputItem) => boolean): string | undefined =>
    idsByPath.get(items.find(predicate)?.path ?? "")
  const itemElements: string[] = []
  for (const { path, mediaType, properties } of items) {
    const href = createRelativeHref(source.path, path)
    const attributes = {
      id: idsByPath.get(path),
      href,
      "media-type": mediaType,
      properties: joinProperties(properties),
    }
    itemElements.push(serializeElement("item", attributes))
    await yieldIfDue()
  }
  const hasLinearItem = spine.some((item) => item.isLinear)
  const itemrefElements = spine.map(({ path, isLinear, properties }) =>
    serializeElement("itemref", {
      idref: idsByPath.get(path),
      linear: hasLinearItem && !isLinear && "no",
      properties: joinProperties(properties),
    }),
  )
  const spineAttributes = {
    toc: findId((item) => item.mediaType === NCX_MEDIA_TYPE),
    "page-progression-direction": getTextDirection(edition.targetLang),
  }
  const packageAttributes = {
    xmlns: "http://www.idpf.org/2007/opf",
    version: "3.0",
    "unique-identifier": "identifier",
    "xml:lang": edition.targetLang,
    prefix: METADATA_PREFIXES,
  }
  const coverId = findId((item) => item.properties.includes("cover-image"))
  const root = serializeElement("package", packageAttributes, [
    serializeMetadata(source, edition, coverId),
    serializeElement("manifest", {}, itemElements),
    serializeElement("spine", spineAttributes, itemrefElements),
  ])
  return `${XML_DECLARATION}${root}\n`
}
