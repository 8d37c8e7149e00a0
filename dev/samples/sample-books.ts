import { ARABIC_STORY } from "./books/arabic"
import { FRENCH_STORY } from "./books/french"
import { GERMAN_STORY } from "./books/german"
import { ITALIAN_STORY } from "./books/italian"
import { JAPANESE_STORY } from "./books/japanese"
import { SPANISH_STORY } from "./books/spanish"
import type { SampleBook, SampleId, SampleStory } from "./sample-types"

export const SAMPLE_STORIES: readonly SampleStory[] = [
  FRENCH_STORY,
  GERMAN_STORY,
  SPANISH_STORY,
  ITALIAN_STORY,
  JAPANESE_STORY,
  ARABIC_STORY,
]

export const SAMPLE_BOOKS: readonly SampleBook[] = SAMPLE_STORIES.map((story) => ({
  id: story.language,
  title: story.title[0],
  author: story.author,
  description: story.description[0],
  language: story.language,
  fileName: story.fileName,
}))

export function getSampleStory(id: SampleId): SampleStory {
  const story = SAMPLE_STORIES.find((candidate) => candidate.language === id)
  if (!story) throw new Error(`No sample book has id "${id}"`)
  return story
}
