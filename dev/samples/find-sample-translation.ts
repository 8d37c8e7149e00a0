import { SAMPLE_STORIES } from "./sample-books"
import type { SampleStory, TextPair } from "./sample-types"

const PLACEHOLDER = /\{\d+\}/g
const TAG = /<[^>]+>/g
const RUBY_ANNOTATION = /<rt>.*?<\/rt>/g
const NOTE_REFERENCE = /<a epub:type="noteref"[^>]*>.*?<\/a>/g

export function listTextPairs(story: SampleStory): TextPair[] {
  const chapterPairs = story.chapters.flatMap(({ title, paragraphs, illustration, footnote }) => [
    title,
    ...paragraphs,
    ...(illustration ? [illustration.caption] : []),
    ...(footnote ? [footnote] : []),
  ])
  return [story.title, story.description, ...chapterPairs]
}

function extractLetters(text: string): string {
  return text.replace(/\P{L}/gu, "")
}

/** A few words of the French sample's first page, for word lookup. */
const WORD_PAIRS: TextPair[] = [
  ["mardi", "Tuesday"],
  ["manteau", "coat"],
  ["clé", "key"],
  ["notaire", "notary"],
  ["poules", "hens"],
  ["marées", "tides"],
]

const ENGLISH_BY_SOURCE_LETTERS = new Map(
  [...SAMPLE_STORIES.flatMap(listTextPairs), ...WORD_PAIRS].map(([source, english]) => [
    extractLetters(source.replace(RUBY_ANNOTATION, "").replace(TAG, "")),
    english,
  ]),
)

/** Returns the English of a sample text, with the placeholders of `text` at the matching tag boundaries. */
export function findSampleTranslation(text: string): string | undefined {
  const english = ENGLISH_BY_SOURCE_LETTERS.get(extractLetters(text))
  if (english === undefined) return undefined

  const placeholders = text.match(PLACEHOLDER) ?? []
  // A note reference arrives as a pair of placeholders, as one atomic placeholder, or not at all.
  const candidates = [english, english.replace(NOTE_REFERENCE, "<a/>")]
  const template = candidates.find((candidate) => (candidate.match(TAG) ?? []).length === placeholders.length)
  if (template === undefined) return english.replace(NOTE_REFERENCE, "").replace(TAG, "") + placeholders.join("")

  return template
    .split(TAG)
    .map((fragment, index) => fragment + (placeholders[index] ?? ""))
    .join("")
}
