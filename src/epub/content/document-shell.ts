import { normalizeAttributes } from "./attributes"
import { confineStyleUrls } from "./confine-urls"
import { type ContentElement, getText, omitAttributes } from "./content-tree"
import type { DocumentShell } from "./content-types"
import { normalizeStyleElement } from "./inline-css"
import { serializeStartTag } from "./serialize"
import type { TreeBuilder } from "./tree-builder"

const OUTPUT_DEPENDENT_ATTRIBUTES = ["lang", "xml:lang", "dir"]

function serializeStyle(element: ContentElement, documentPath: string): string {
  const { name, attributes } = element
  if (attributes.type && attributes.type.toLowerCase() !== "text/css") return ""
  if (name === "style") {
    const css = normalizeStyleElement(confineStyleUrls(documentPath, getText(element)))
    const startTag = serializeStartTag(name, attributes.media ? { media: attributes.media } : {})
    return css.trim() === "" ? "" : `${startTag}${css}</style>`
  }
  if (name !== "link") return ""
  // An alternate stylesheet is not applied, and typically restores the source language's writing mode.
  const { href, rel, media } = normalizeAttributes(name, attributes)
  if (href === undefined || rel?.trim().toLowerCase() !== "stylesheet") return ""
  return serializeStartTag(name, { rel: "stylesheet", type: "text/css", href, ...(media ? { media } : {}) })
}

export function createDocumentShell(tree: TreeBuilder): DocumentShell {
  const { rootAttributes, body, metadata, namespaces, documentPath } = tree
  const viewport = metadata.find(({ name, attributes }) => name === "meta" && attributes.name === "viewport")
  return {
    rootAttributes: omitAttributes(rootAttributes, OUTPUT_DEPENDENT_ATTRIBUTES),
    bodyAttributes: omitAttributes(body.attributes, OUTPUT_DEPENDENT_ATTRIBUTES),
    stylesHtml: metadata.map((element) => serializeStyle(element, documentPath)).join(""),
    properties: [...namespaces].map((namespace) => (namespace === "math" ? "mathml" : "svg")),
    ...(viewport?.attributes.content ? { viewport: viewport.attributes.content } : {}),
  }
}
