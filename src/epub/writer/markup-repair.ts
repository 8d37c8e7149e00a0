import { decodeXML } from "entities/decode"
import { normalizeStyleElement } from "../content/inline-css"
import type { ReferenceResolver } from "./reference-resolver"
import { rewriteStyleAttribute, rewriteStylesheet, type StyleOptions } from "./stylesheet"
import { serializeAttributes } from "./xml-writer"

/** Normalized markup escapes "<", ">" and quotes in attribute values, so a pattern finds a start tag exactly. */
const REPAIRABLE_TAG_PATTERN = /<[^<>]* (?:href|xlink:href|src|poster|style)="[^<>]*>/g
const ATTRIBUTE_PATTERN = / ([^\s=]+)="([^"]*)"/g
const STYLE_ELEMENT_PATTERN = /(<style[^<>]*>)([^<]*)/g
const URL_ATTRIBUTES = ["href", "xlink:href", "src", "poster"]
/** Void elements that have no purpose without their resource. */
const REMOVABLE_ELEMENTS = ["link", "source", "track"]
/** A transparent pixel takes the place of a missing image, which keeps its id and alternative text. */
const EMPTY_IMAGE_URL = "data:image/gif;base64,R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7"

/** Repairs the URLs and the CSS in one document's normalized markup. */
export class MarkupRepairer {
  private readonly repairedTags = new Map<string, string>()
  private readonly styleOptions: StyleOptions

  constructor(
    private readonly path: string,
    private readonly references: ReferenceResolver,
    mirroredStartSide: StyleOptions["mirroredStartSide"],
  ) {
    this.styleOptions = { mirroredStartSide, repairUrl: (url) => references.repairResourceUrl(path, url) }
  }

  repairMarkup(html: string): string {
    return html
      .replace(REPAIRABLE_TAG_PATTERN, (tag) => {
        const repairedTag = this.repairedTags.get(tag) ?? this.repairTag(tag)
        this.repairedTags.set(tag, repairedTag)
        return repairedTag
      })
      .replace(
        STYLE_ELEMENT_PATTERN,
        (_, startTag: string, css: string) =>
          startTag + normalizeStyleElement(rewriteStylesheet(css, this.styleOptions)),
      )
  }

  private repairTag(tag: string): string {
    const name = tag.slice(1, tag.indexOf(" "))
    const attributes: Record<string, string | null> = {}
    for (const [, key = "", escapedValue = ""] of tag.matchAll(ATTRIBUTE_PATTERN)) {
      attributes[key] = this.repairAttribute(name, key, decodeXML(escapedValue))
      if (attributes[key] === null && key !== "style" && REMOVABLE_ELEMENTS.includes(name)) return ""
    }
    return `<${name}${serializeAttributes(attributes)}${tag.endsWith("/>") ? "/>" : ">"}`
  }

  /** Null removes the attribute. */
  private repairAttribute(elementName: string, key: string, value: string): string | null {
    if (key === "style") return rewriteStyleAttribute(value, this.styleOptions) || null
    if (!URL_ATTRIBUTES.includes(key)) return value
    if (elementName === "a") return this.references.repairLink(this.path, value)
    const isImage = elementName === "img" || elementName === "image"
    return this.styleOptions.repairUrl(value) ?? (isImage ? EMPTY_IMAGE_URL : null)
  }
}
