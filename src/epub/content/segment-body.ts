import { getPrimaryLanguage } from "../language"
import type { YieldIfDue } from "../time-slicing"
import { hasLetter } from "./characters"
import { type ContentElement, type ContentNode, collectIds, getText, isBlock, isWhitespace } from "./content-tree"
import type { ExtractedSegment } from "./content-types"
import { HEADING_NAMES, isUntranslatable } from "./element-names"
import { encodeRun } from "./encode-run"
import { findInlineSequence, findRunEnd, type InlineSequence, isRunPadding, isRunWrapper } from "./runs"
import { serializeEndTag, serializeNodes, serializeStartTag } from "./serialize"

const STEPS_PER_YIELD_CHECK = 32

/** An element whose children are being written. */
export interface Container {
  element: ContentElement
  parent: Container | null
  lang: string | undefined
  /** Undefined while the direction is the document's. */
  dir: string | undefined
  isTranslatable: boolean
  nextChildIndex: number
  /** The index of the last child that was content rather than padding, or -1. */
  lastContentIndex: number
  inlineSequence: InlineSequence | null
}

/** A position between two children of a container, where a part may begin. */
export interface Boundary {
  offset: number
  container: Container
  childIndex: number
  previousChildIndex: number
}

/** All offsets refer to `html`, the whole normalized body content. */
export interface SegmentedBody {
  html: string
  segments: ExtractedSegment[]
  anchors: { id: string; segmentOrder: number; offset: number }[]
  boundaries: Boundary[]
  firstHeading: ContentElement | undefined
}

class BodyWriter {
  readonly body: SegmentedBody = { html: "", segments: [], anchors: [], boundaries: [], firstHeading: undefined }
  private textOffset = 0
  /** The offset after the last content. Padding belongs to the part that follows, with the anchors in it. */
  private contentEndOffset = 0

  constructor(private readonly documentLang: string | undefined) {}

  /** Writes the next child, run or end tag of `container`, and returns the container to continue with. */
  writeNext(container: Container): Container | null {
    const { children } = container.element
    const start = container.nextChildIndex
    const child = children[start]
    if (child === undefined) return this.closeContainer(container)
    if (isRunPadding(child)) {
      container.nextChildIndex++
      this.writeNodes([child])
      if (typeof child !== "string" && child.name === "br") this.contentEndOffset = this.body.html.length
      return container
    }
    this.recordBoundary(container)
    const end = isBlock(child) ? start + 1 : this.findEndOfRun(container)
    container.nextChildIndex = end
    container.lastContentIndex = end - 1
    if (isBlock(child) || (end === start + 1 && isRunWrapper(child, container.element)))
      return this.openContainer(child, container)
    this.writeRun(children.slice(start, end), container)
    return container
  }

  recordAnchor(id: string | undefined): void {
    if (id === undefined) return
    this.body.anchors.push({ id, segmentOrder: this.body.segments.length, offset: this.body.html.length })
  }

  private findEndOfRun(container: Container): number {
    const { element, nextChildIndex } = container
    if (container.inlineSequence === null || container.inlineSequence.end <= nextChildIndex) {
      container.inlineSequence = findInlineSequence(element.children, nextChildIndex)
    }
    return findRunEnd(element.children, nextChildIndex, container.inlineSequence)
  }

  private recordBoundary(container: Container): void {
    const { nextChildIndex: childIndex, lastContentIndex: previousChildIndex } = container
    if (previousChildIndex < 0 || !container.isTranslatable) return
    this.body.boundaries.push({ offset: this.contentEndOffset, container, childIndex, previousChildIndex })
  }

  private openContainer(element: ContentElement, parent: Container): Container {
    const { attributes } = element
    const isTranslatable = parent.isTranslatable && !isUntranslatable(element)
    const lang = attributes.lang ?? parent.lang
    const dir = attributes.dir ?? parent.dir
    if (isTranslatable && (attributes.lang !== undefined || attributes.dir !== undefined)) {
      // The container will hold the translation, so the source language moves to its segments.
      delete attributes.lang
      delete attributes["xml:lang"]
      delete attributes.dir
    }
    // Untranslated text keeps its own direction in a book of the other direction.
    if (parent.isTranslatable && !isTranslatable) attributes.dir ??= "auto"
    if (!this.body.firstHeading && HEADING_NAMES.has(element.name) && !isWhitespace(getText(element))) {
      this.body.firstHeading = element
    }
    this.recordAnchor(attributes.id)
    this.body.html += serializeStartTag(element.name, attributes)
    return { element, parent, lang, dir, isTranslatable, nextChildIndex: 0, lastContentIndex: -1, inlineSequence: null }
  }

  private closeContainer({ element, parent }: Container): Container | null {
    if (parent !== null) this.body.html += serializeEndTag(element)
    this.contentEndOffset = this.body.html.length
    return parent
  }

  private writeNodes(nodes: ContentNode[]): string {
    for (const node of nodes) {
      if (typeof node !== "string") for (const id of collectIds(node, [])) this.recordAnchor(id)
    }
    const html = serializeNodes(nodes)
    this.body.html += html
    return html
  }

  private writeRun(nodes: ContentNode[], { isTranslatable, lang, dir }: Container): void {
    const { segments } = this.body
    const runOffset = this.body.html.length
    const html = this.writeNodes(nodes)
    this.contentEndOffset = this.body.html.length
    if (!isTranslatable) return
    const { originalText, markup } = encodeRun(nodes)
    if (!hasLetter(originalText)) return
    if (lang !== undefined && this.isForeignLanguage(lang)) markup.lang = lang
    if (dir !== undefined) markup.dir = dir
    const startOffset = runOffset + html.search(/[^ \t\n]/)
    const originalHtml = html.slice(startOffset - runOffset).trimEnd()
    const endOffset = startOffset + originalHtml.length
    const { textOffset } = this
    segments.push({ order: segments.length, startOffset, endOffset, textOffset, originalHtml, originalText, markup })
    this.textOffset += originalText.length
  }

  private isForeignLanguage(lang: string): boolean {
    return lang !== this.documentLang && getPrimaryLanguage(lang) !== getPrimaryLanguage(this.documentLang ?? "")
  }
}

/** Serializes the content of `body`, and records each run of inline content that has letters as a segment. */
export async function segmentBody(
  body: ContentElement,
  documentLang: string | undefined,
  yieldIfDue: YieldIfDue,
): Promise<SegmentedBody> {
  const writer = new BodyWriter(documentLang)
  writer.recordAnchor(body.attributes.id)
  let container: Container | null = {
    element: body,
    parent: null,
    lang: documentLang,
    dir: undefined,
    isTranslatable: true,
    nextChildIndex: 0,
    lastContentIndex: -1,
    inlineSequence: null,
  }
  for (let stepCount = 1; container !== null; stepCount++) {
    container = writer.writeNext(container)
    if (stepCount % STEPS_PER_YIELD_CHECK === 0) await yieldIfDue()
  }
  return writer.body
}
