import { detectAll } from "tinyld"
import type { LanguageIdentification } from "@/services/translation-engine"

// Frequent characters whose form differs between the two Chinese scripts.
const TRADITIONAL_CHARACTERS = /[這個們來說為國時會對學見過與還話東門問兒裡麼軍馬書長從將無]/g
const SIMPLIFIED_CHARACTERS = /[这个们来说为国时会对学见过与还话东门问儿么军马书长从将无]/g

/** Shorter texts get a proportionally lower confidence. */
const RELIABLE_LETTER_COUNT = 20

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0
}

function identifyChineseScript(text: string): string {
  return countMatches(text, TRADITIONAL_CHARACTERS) > countMatches(text, SIMPLIFIED_CHARACTERS) ? "zh-Hant" : "zh-Hans"
}

/** tinyld's scores are not probabilities, so the confidence is the best score's share of the best two. */
export function identifyLanguage(text: string): LanguageIdentification {
  const [best, runnerUp] = detectAll(text)
  if (!best) return { tag: "und", confidence: 0 }
  const scoreShare = best.accuracy / (best.accuracy + (runnerUp?.accuracy ?? 0))
  const lengthFactor = Math.min(1, countMatches(text, /\p{L}/gu) / RELIABLE_LETTER_COUNT)
  return { tag: best.lang === "zh" ? identifyChineseScript(text) : best.lang, confidence: scoreShare * lengthFactor }
}
