/** Messages from the app to the reader page. `page-messages.ts` holds the other direction. */

export type PassageSide = "original" | "translation"

/** 1 is towards the end of the book, whichever way its pages run. */
export type TurnDirection = 1 | -1

export interface PassagePosition {
  segmentOrder: number
  /**
   * 0 is the start of the passage. A positive offset counts into the translation, or into the original while there is
   * none. A negative offset counts back from the end of a bilingual pair's original, so both modes share one scale.
   */
  characterOffset: number
}

export interface PassageHighlight {
  segmentOrder: number
  /** Omitted for both sides. */
  side?: PassageSide
  /** The nth occurrence of `text`, as written, in that side. Omitted for the whole text. */
  match?: { text: string; occurrenceIndex: number }
  /** The character to turn to, on the scale of `PassagePosition`. Omitted for the start of the highlight. */
  characterOffset?: number
}

export interface PageTarget extends PassagePosition {
  /** An element id, which takes precedence over the position when the element is rendered. */
  fragment?: string
}

export interface PageSettings {
  colors: { page: string; text: string; muted: string; accent: string }
  isDark: boolean
  fontFamily: string
  fontFaceCss: string
  fontSize: number
  lineSpacing: number
  margin: number
  /** The bands and safe areas that hold no text. */
  insets: { top: number; right: number; bottom: number; left: number }
  direction: "ltr" | "rtl"
  isMotionReduced: boolean
  retryLabel: string
}

/** A bounded slice of one spine document. */
export interface PagePart {
  /** Counted across the whole book. */
  index: number
  previousIndex: number | null
  nextIndex: number | null
  firstSegmentOrder: number
  /** The URI against which relative references resolve. */
  documentUri: string
  rootAttributes: Record<string, string>
  bodyAttributes: Record<string, string>
  stylesHtml: string
  bodyHtml: string
  sourceDirection: "ltr" | "rtl"
  /** The table of contents entries that begin in this part, in order. */
  sections: { segmentOrder: number; startsPage: boolean }[]
}

export interface SegmentUpdate {
  partIndex: number
  segmentOrder: number
  html: string
}

export type HostMessage =
  | { type: "configure"; settings: PageSettings }
  | { type: "goTo"; partIndex: number; target: PageTarget }
  /** Answers "partRequested"; `part` is null when it could not be read. */
  | { type: "providePart"; requestId: number; part: PagePart | null }
  /** Requests every part again and keeps the position. */
  | { type: "reload" }
  | { type: "updateSegments"; updates: SegmentUpdate[] }
  | { type: "turnPage"; direction: TurnDirection }
  | { type: "drag"; distance: number }
  | { type: "endDrag"; distance: number; velocity: number }
  | { type: "showHighlight"; partIndex: number; highlight: PassageHighlight }
  | { type: "clearHighlight" }
  | { type: "clearSelection" }
