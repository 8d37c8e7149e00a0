export type SampleId = "fr" | "de" | "es" | "it" | "ja" | "ar"

/** Inline XHTML. Both sides have the same tags in the same order, except ruby, which only `source` has. */
export type TextPair = readonly [source: string, english: string]

export interface SampleChapter {
  title: TextPair
  paragraphs: readonly TextPair[]
  /** Follows the first paragraph. */
  illustration?: { svg: string; caption: TextPair }
  /** The target of the chapter's `href="#note"` reference. */
  footnote?: TextPair
}

export interface SampleStory {
  language: SampleId
  title: TextPair
  author: string
  description: TextPair
  fileName: string
  chapters: readonly SampleChapter[]
}

export interface SampleBook {
  id: SampleId
  title: string
  author: string
  description: string
  language: string
  fileName: string
}
