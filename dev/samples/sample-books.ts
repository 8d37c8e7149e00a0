import { FRENCH_STORY } from "./books/french"
import type { SampleBook, SampleId, SampleStory } from "./sample-types"

export const SAMPLE_STORIES: readonly SampleStory[] = [FRENCH_STORY]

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
