import type { LanguageIdentification } from "../translation-engine"
import { toIdentifiedTag } from "./engine-language-tags"

/** ML Kit ignores everything after the first 200 characters. */
const SAMPLE_LENGTH = 200
const MAX_SAMPLE_COUNT = 10

/** Samples of equal length, spread evenly over `text`. */
function selectSamples(text: string): string[] {
  const codePoints = Array.from(text)
  const sampleCount = Math.min(MAX_SAMPLE_COUNT, Math.ceil(codePoints.length / SAMPLE_LENGTH))
  const stride = codePoints.length / sampleCount
  return Array.from({ length: sampleCount }, (_, index) => {
    const start = Math.floor(index * stride)
    return codePoints.slice(start, start + Math.min(SAMPLE_LENGTH, Math.ceil(stride))).join("")
  })
}

/** The language with the highest mean confidence, so that one foreign quotation does not decide for the book. */
export async function identifyFromSamples(
  text: string,
  getHypotheses: (sample: string) => Promise<LanguageIdentification[]>,
): Promise<LanguageIdentification> {
  const samples = selectSamples(text)
  const meanConfidences = new Map<string, number>()
  for (const sample of samples) {
    for (const hypothesis of await getHypotheses(sample)) {
      const tag = toIdentifiedTag(hypothesis.tag)
      if (tag) meanConfidences.set(tag, (meanConfidences.get(tag) ?? 0) + hypothesis.confidence / samples.length)
    }
  }
  const [tag, confidence] = [...meanConfidences].sort((first, second) => second[1] - first[1])[0] ?? ["und", 0]
  return { tag, confidence }
}
