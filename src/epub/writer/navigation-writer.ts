import { createRelativeHref } from "./output-paths"
import { type Attributes, serializeElement, serializeTextElement, XML_DECLARATION } from "./xml-writer"

export interface NavigationLink {
  label: string
  path: string
  fragment: string | null
  /** The `epub:type` of a landmark. */
  type?: string
  children: NavigationLink[]
}

export interface OutputNavigation {
  title: string
  identifier: string
  rootAttributes: Attributes
  /** Not empty. */
  toc: NavigationLink[]
  pageList: NavigationLink[]
  landmarks: NavigationLink[]
}

function serializeList(links: NavigationLink[], documentPath: string): string {
  const items = links.map(({ label, path, fragment, type, children }) => {
    const href = createRelativeHref(documentPath, path, fragment)
    const sublist = children.length > 0 ? serializeList(children, documentPath) : ""
    return `<li>${serializeTextElement("a", { "epub:type": type, href }, label)}${sublist}</li>`
  })
  return serializeElement("ol", {}, items)
}

export function serializeNavigationDocument(navigation: OutputNavigation, documentPath: string): string {
  const lists = { toc: navigation.toc, "page-list": navigation.pageList, landmarks: navigation.landmarks }
  const navElements = Object.entries(lists)
    .filter(([, links]) => links.length > 0)
    .map(([type, links]) =>
      serializeElement("nav", { "epub:type": type, hidden: type !== "toc" && "hidden" }, [
        serializeList(links, documentPath),
      ]),
    )
  const root = serializeElement("html", navigation.rootAttributes, [
    serializeElement("head", {}, [serializeTextElement("title", {}, navigation.title)]),
    serializeElement("body", {}, navElements),
  ])
  return `${XML_DECLARATION}<!DOCTYPE html>\n${root}\n`
}

/** The table of contents for EPUB 2 reading systems. */
export function serializeNcx({ title, identifier, rootAttributes, toc }: OutputNavigation, ncxPath: string): string {
  let pointCount = 0

  function serializePoint({ label, path, fragment, children }: NavigationLink): string {
    return serializeElement("navPoint", { id: `point-${++pointCount}` }, [
      `<navLabel>${serializeTextElement("text", {}, label)}</navLabel>`,
      serializeElement("content", { src: createRelativeHref(ncxPath, path, fragment) }),
      ...children.map(serializePoint),
    ])
  }

  const root = serializeElement(
    "ncx",
    { xmlns: "http://www.daisy.org/z3986/2005/ncx/", version: "2005-1", "xml:lang": rootAttributes["xml:lang"] },
    [
      serializeElement("head", {}, [serializeElement("meta", { name: "dtb:uid", content: identifier })]),
      `<docTitle>${serializeTextElement("text", {}, title)}</docTitle>`,
      serializeElement("navMap", {}, toc.map(serializePoint)),
    ],
  )
  return `${XML_DECLARATION}${root}\n`
}
