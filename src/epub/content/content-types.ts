export type ReadingMode = "translation" | "bilingual"

/** Everything of a normalized document that is outside the content of its body. Stored as JSON. */
export interface DocumentShell {
  /** Neither set has `xmlns`, `lang` or `dir`: those depend on the output. */
  rootAttributes: Record<string, string>
  bodyAttributes: Record<string, string>
  /** The head's `link rel="stylesheet"` and `style` elements, in order. */
  stylesHtml: string
  /** The manifest properties that the normalized content requires. */
  properties: ("svg" | "mathml")[]
  /** The content of `meta name="viewport"`, which a pre-paginated document requires. */
  viewport?: string
}

/** The start or end tag of an inline element whose content is translated. */
export interface TagToken {
  type: "start" | "end"
  html: string
  /** Shared by the two tags of one element. */
  pairId: number
  /** Set for a link or a link target, which a translation must keep. Other elements only format their text. */
  isRequired?: true
}

/**
 * Content that is copied into the translation unchanged.
 * - `literal`: read as a word of the sentence (code, a formula, a URL).
 * - `marker`: attached to the sentence (a note reference, an index).
 * - `anchor`: a link target, or a page, line or verse number.
 */
export interface AtomicToken {
  type: "literal" | "marker" | "anchor" | "image" | "break" | "spacer"
  html: string
  /** The plain text of a literal. */
  text?: string
}

export type MarkupToken = TagToken | AtomicToken

/** What a segment's placeholders refer to. Stored as JSON; `{}` for a run of plain text. */
export interface SegmentMarkup {
  /** Index n - 1 holds the adjacent tokens that `{n}` stands for. */
  placeholders?: MarkupToken[][]
  /** Tokens before and after the text, which the engine does not receive. */
  prefix?: MarkupToken[]
  suffix?: MarkupToken[]
  /** The tags of a drop cap, for the first letter of the translation. */
  dropCap?: { startTag: string; endTag: string }
  /** What an element inside the body declares for the run: a language other than the document's, and a direction. */
  lang?: string
  dir?: string
}

/** A segment's text with `{n}` placeholders, and what they refer to. */
export type EncodedRun = Pick<ExtractedSegment, "originalText" | "markup">

export interface SegmentTranslation {
  translatedText: string | null
  /** The user's correction. It takes precedence over `translatedText`. */
  editedText: string | null
}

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
