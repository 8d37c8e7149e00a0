import type { PagePart } from "../protocol"
import { expandFences } from "./publisher-layout"

const EPUB_NAMESPACE = "http://www.idpf.org/2007/ops"

// The Content Security Policy does not cover refreshes and resource hints, and the page plays no media.
const UNSUPPORTED_ELEMENTS = "script, meta, base, iframe, embed, audio, video, link:not([rel='stylesheet' i])"
const RESOURCE_TIMEOUT_MS = 3000
const RESOURCE_ATTRIBUTES = ["src", "href", "xlink:href"]
const CSS_REFERENCE_PATTERN = /(url\(\s*["']?|@import\s*["'])([^"')#][^"')]*)/gi

function resolveUri(reference: string, documentUri: string): string {
  try {
    return new URL(reference, documentUri).href
  } catch {
    return ""
  }
}

/** The parts of different directories share one document, so relative references are made absolute. */
function resolveReferences(content: DocumentFragment, documentUri: string): void {
  for (const element of content.querySelectorAll("img, image, link")) {
    element.removeAttribute("srcset")
    element.removeAttribute("loading")
    for (const name of RESOURCE_ATTRIBUTES) {
      const reference = element.getAttribute(name)
      if (reference) element.setAttribute(name, resolveUri(reference, documentUri))
    }
  }
  for (const style of content.querySelectorAll("style")) {
    style.textContent = style.textContent.replace(
      CSS_REFERENCE_PATTERN,
      (_match, prefix: string, reference: string) => prefix + resolveUri(reference, documentUri),
    )
  }
}

/** The HTML parser leaves `epub:type` without a namespace, and publishers select it as `[epub|type]`. */
function setAttribute(element: Element, name: string, value: string): void {
  if (name === "epub:type") {
    element.removeAttribute(name)
    element.setAttributeNS(EPUB_NAMESPACE, name, value)
  } else {
    element.setAttribute(name, value)
  }
}

export function parseMarkup(html: string, documentUri: string): DocumentFragment {
  const template = document.createElement("template")
  template.innerHTML = html
  const { content } = template
  for (const element of content.querySelectorAll(UNSUPPORTED_ELEMENTS)) element.remove()
  resolveReferences(content, documentUri)
  expandFences(content)
  for (const element of content.querySelectorAll("[epub\\:type]")) {
    setAttribute(element, "epub:type", element.getAttribute("epub:type") ?? "")
  }
  // An important inline declaration is the only kind that outranks the reader's cascade layer.
  for (const element of content.querySelectorAll("[style*='important' i]")) {
    element.setAttribute("style", element.getAttribute("style")?.replace(/!\s*important/gi, "") ?? "")
  }
  return content
}

function createContainer(tagName: "html" | "body", attributes: Record<string, string>): HTMLElement {
  const element = document.createElement(tagName)
  for (const name of ["id", "class", "epub:type"]) {
    if (attributes[name]) setAttribute(element, name, attributes[name])
  }
  return element
}

/** Real `html` and `body` elements, so that the publisher's selectors match inside the shadow root. */
export function createPartNodes(part: PagePart): Node[] {
  const root = createContainer("html", part.rootAttributes)
  root.appendChild(createContainer("body", part.bodyAttributes)).append(parseMarkup(part.bodyHtml, part.documentUri))
  return [parseMarkup(part.stylesHtml, part.documentUri), root]
}

/** Resolves when every stylesheet and image has loaded or failed. Call it in the task that inserts them. */
export async function waitForResources(root: ParentNode): Promise<void> {
  const elements = [...root.querySelectorAll("link[href], style, img")].filter((element) => {
    if (element instanceof HTMLImageElement) return !element.complete
    if (element instanceof HTMLLinkElement) return !element.sheet
    return element instanceof HTMLStyleElement && element.textContent.includes("@import")
  })
  const settlements = elements.map(
    (element) =>
      new Promise((resolve) => {
        element.addEventListener("load", resolve)
        element.addEventListener("error", resolve)
      }),
  )
  // An element that the engine decides not to fetch fires neither event.
  await Promise.race([Promise.all(settlements), new Promise((resolve) => setTimeout(resolve, RESOURCE_TIMEOUT_MS))])
}
