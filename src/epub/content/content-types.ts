export type ReadingMode = "translation" | "bilingual"

/** Everything of a normalized document that is outside the content of its body. Stored as JSON. */
export interface DocumentShell {
  rootAttributes: Record<string, string>
  bodyAttributes: Record<string, string>
  /** The head's `link rel="stylesheet"` and `style` elements, in order. */
  stylesHtml: string
  /** The manifest properties that the normalized content requires. */
  properties: ("svg" | "mathml" | "switch" | "remote-resources")[]
}

/** What a segment's placeholders refer to. Stored as JSON. */
export type SegmentMarkup = Record<string, unknown>

export interface ExtractedSegment {
  /** The index in the document, counted across parts. */
  order: number
  /** UTF-16 offsets of the run in its part's `html`. */
  startOffset: number
  endOffset: number
  /** The summed length of the document's earlier segments. */
  textOffset: number
  originalHtml: string
  /** Text with `{n}` placeholders. */
  originalText: string
  markup: SegmentMarkup
}

export interface PartContent {
  /** A slice of the normalized body content. The slices of all parts concatenate to the whole. */
  html: string
  /** Start and end tags of the ancestors that are open at the slice's boundaries. */
  openingTags: string
  closingTags: string
}

export interface DocumentPart extends PartContent {
  firstSegmentOrder: number
  textLength: number
  /** Each id in the part, with the segment that contains or follows it. */
  anchors: { id: string; segmentOrder: number }[]
  segments: ExtractedSegment[]
}

export interface PreparedDocument {
  /** The text of the first heading, or else of the `title` element. */
  title: string | null
  shell: DocumentShell
  /** At least one. */
  parts: DocumentPart[]
}

export interface GlossaryTerm {
  sourceText: string
  /** Null keeps the term unchanged. */
  targetText: string | null
}
