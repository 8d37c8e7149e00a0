import type { Book } from "@/db/book-repository"
import type { TranslationEngine } from "@/services/translation-engine"

const MIN_CONFIDENCE = 0.6
const UNDETERMINED = "und"
const TRADITIONAL_CHINESE_PATTERN = /^zh-(?:Hant|TW|HK|MO)\b/

/** Reduces a tag to its language, and for Chinese its script: "fre_FR" gives "fr", "zh-TW" gives "zh-Hant". */
function normalizeLanguageTag(tag: string): string {
  let canonicalTag: string
  try {
    canonicalTag = Intl.getCanonicalLocales(tag.replaceAll("_", "-"))[0] ?? UNDETERMINED
  } catch {
    return UNDETERMINED
  }
  const [language = ""] = canonicalTag.split("-")
  if (language === "zh") return TRADITIONAL_CHINESE_PATTERN.test(canonicalTag) ? "zh-Hant" : "zh-Hans"
  return language.length <= 3 && language !== "mul" ? language : UNDETERMINED
}

/** `declaredTag`, the book's `dc:language`, is often a tool's default, so it counts only when the engine is unsure. */
export async function detectSourceLanguage(
  translationEngine: TranslationEngine,
  sample: string,
  declaredTag: string | null,
): Promise<Pick<Book, "sourceLang" | "sourceLangDetected">> {
  const { tag, confidence } = await translationEngine
    .identifyLanguage(sample)
    .catch(() => ({ tag: UNDETERMINED, confidence: 0 }))
  const detectedLang = normalizeLanguageTag(tag)
  const declaredLang = normalizeLanguageTag(declaredTag ?? UNDETERMINED)
  const isDetected = detectedLang !== UNDETERMINED && (confidence >= MIN_CONFIDENCE || declaredLang === UNDETERMINED)
  return { sourceLang: isDetected ? detectedLang : declaredLang, sourceLangDetected: isDetected }
}
