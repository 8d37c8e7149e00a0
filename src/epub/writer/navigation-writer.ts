import type { YieldIfDue } from "../time-slicing"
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

async function serializeList(links: NavigationLink[], documentPath: string, yieldIfDue: YieldIfDue): Promise<string> {
  const items: string[] = []
  for (const { label, path, fragment, type, children } of links) {
    const href = createRelativeHref(documentPath, path, fragment)
    const sublist = children.length > 0 ? await serializeList(children, documentPath, yieldIfDue) : ""
    items.push(`<li>${serializeTextElement("a", { "epub:type": type, href }, label)}${sublist}</li>`)
    await yieldIfDue()
  }
  return serializeElement("ol", {}, items)
}

export async function serializeNavigationDocument(
  navigation: OutputNavigation,
  documentPath: string,
  yieldIfDue: YieldIfDue,
): Promise<string> {
  const lists = { toc: navigation.toc, "page-list": navigation.pageList, landmarks: navigation.landmarks }
  const navElements: string[] = []
  for (const [type, links] of Object.entries(lists)) {
    if (links.length === 0) continue
    const list = await serializeList(links, documentPath, yieldIfDue)
    navElements.push(serializeElement("nav", { "epub:type": type, hidden: type !== "toc" && "hidden" }, [list]))
  }
  const root = serializeElement("html", navigation.rootAttributes, [
    serializeElement("head", {}, [serializeTextElement("title", {}, navigation.title)]),
    serializeElement("body", {}, navElements),
  ])
  return `${XML_DECLARATION}<!DOCTYPE html>\n${root}\n`
}

/** The table of contents for EPUB 2 reading systems. */
export async function serializeNcx(
  { title, identifier, rootAttributes, toc }: OutputNavigation,
  ncxPath: string,
  yieldIfDue: YieldIfDue,
): Promise<string> {
  let pointCount = 0

  async function serializePoints(links: NavigationLink[]): Promise<string[]> {
    const points: string[] = []
    for (const { label, path, fragment, children } of links) {
      const id = `point-${++pointCount}`
      const navLabel = `<navLabel>${serializeTextElement("text", {}, label)}</navLabel>`
      const content = serializeElement("content", { src: createRelativeHref(ncxPath, path, fragment) })
      points.push(serializeElement("navPoint", { id }, [navLabel, content, ...(await serializePoints(children))]))
      await yieldIfDue()
    }
    return points
  }

  const root = serializeElement(
    "ncx",
    { xmlns: "http://www.daisy.org/z3986/2005/ncx/", version: "2005-1", "xml:lang": rootAttributes["xml:lang"] },
    [
      serializeElement("head", {}, [serializeElement("meta", { name: "dtb:uid", content: identifier })]),
      `<docTitle>${serializeTextElement("text", {}, title)}</docTitle>`,
      serializeElement("navMap", {}, await serializePoints(toc)),
    ],
  )
  return `${XML_DECLARATION}${root}\n`
}
