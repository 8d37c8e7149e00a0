import { decodeXML } from "entities/decode"
import { normalizeStyleElement } from "../content/inline-css"
import type { ReferenceResolver } from "./reference-resolver"
import { rewriteStyleAttribute, rewriteStylesheet, type StyleOptions } from "./stylesheet"
import { serializeAttributes } from "./xml-writer"

/** Normalized markup escapes "<", ">" and quotes in attribute values, so a pattern finds a start tag exactly. */
const REPAIRABLE_TAG_PATTERN = /<[^<>]* (?:href|xlink:href|src|srcset|poster|data|altimg|style)="[^<>]*>/g
const ATTRIBUTE_PATTERN = / ([^\s=]+)="([^"]*)"/g
const STYLE_ELEMENT_PATTERN = /(<style[^<>]*>)([^<]*)/g
const RESOURCE_ATTRIBUTES = ["href", "xlink:href", "src", "poster", "data", "altimg"]
/** These are valid only beside `href`. */
const HYPERLINK_ATTRIBUTES = ["target", "rel", "type", "hreflang", "download"]
const MEDIA_ELEMENTS = ["audio", "video", "source"]
/** Void elements that have no purpose without their resource. */
const REMOVABLE_ELEMENTS = ["link", "source", "track", "embed"]
/** A transparent pixel takes the place of a missing image, which keeps its id and alternative text. */
const EMPTY_IMAGE_URL = "data:image/gif;base64,R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7"

type TagAttributes = Record<string, string | null>

/** Repairs the URLs and the CSS in one document's normalized markup. */
export class MarkupRepairer {
  hasRemoteMedia = false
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
    const attributes: TagAttributes = {}
    for (const [, key = "", value = ""] of tag.matchAll(ATTRIBUTE_PATTERN)) attributes[key] = decodeXML(value)

    if (attributes.style) attributes.style = rewriteStyleAttribute(attributes.style, this.styleOptions) || null
    if (name === "a" || name === "area") this.repairHyperlink(attributes)
    else if (!this.repairResources(name, attributes) && REMOVABLE_ELEMENTS.includes(name)) return ""
    return `<${name}${serializeAttributes(attributes)}${tag.endsWith("/>") ? "/>" : ">"}`
  }

  private repairHyperlink(attributes: TagAttributes): void {
    const key = "xlink:href" in attributes ? "xlink:href" : "href"
    const href = attributes[key]
    attributes[key] = typeof href === "string" ? this.references.repairLink(this.path, href) : null
    if (attributes[key] === null) for (const dependentKey of HYPERLINK_ATTRIBUTES) attributes[dependentKey] = null
  }

  /** False when a resource is unavailable. */
  private repairResources(name: string, attributes: TagAttributes): boolean {
    let isComplete = true
    for (const key of RESOURCE_ATTRIBUTES) {
      const url = attributes[key]
      if (typeof url !== "string") continue
      const isMedia = key === "src" && MEDIA_ELEMENTS.includes(name)
      const repairedUrl = isMedia ? this.references.repairMediaUrl(this.path, url) : this.styleOptions.repairUrl(url)
      this.hasRemoteMedia ||= repairedUrl?.startsWith("http") === true && /^https?:/.test(url)
      isComplete &&= repairedUrl !== null
      attributes[key] = repairedUrl ?? (name === "img" || name === "image" ? EMPTY_IMAGE_URL : null)
    }
    if (typeof attributes.srcset !== "string") return isComplete
    attributes.srcset = this.repairSourceSet(attributes.srcset)
    if (attributes.srcset === null) attributes.sizes = null
    return attributes.srcset !== null
  }

  private repairSourceSet(sourceSet: string): string | null {
    const candidates = sourceSet.split(/,\s+/).flatMap((candidate) => {
      const [url = "", ...descriptors] = candidate.trim().split(/\s+/)
      const repairedUrl = this.styleOptions.repairUrl(url)
      return repairedUrl ? [repairedUrl, ...descriptors].join(" ") : []
    })
    return candidates.join(", ") || null
  }
}
