interface TagParts {
  language: string
  script: string | undefined
  region: string | undefined
}

/** Legacy and macrolanguage codes, mapped to the codes that phones report for the device language. */
const LANGUAGE_ALIASES: Record<string, string> = { iw: "he", in: "id", tl: "fil", no: "nb" }
const TRADITIONAL_CHINESE_REGIONS = ["TW", "HK", "MO"]
/** For other languages the default region has the language's own code, as in de-DE. */
const DEFAULT_REGIONS: Record<string, string> = { en: "US", pt: "BR" }

function parseTag(tag: string): TagParts {
  const [language = "", ...subtags] = tag.toLowerCase().split(/[-_]/)
  return {
    language: LANGUAGE_ALIASES[language] ?? language,
    script: subtags.find((subtag) => subtag.length === 4),
    region: subtags.find((subtag) => subtag.length === 2)?.toUpperCase(),
  }
}

function getChineseScript({ script, region = "" }: TagParts): "Hans" | "Hant" {
  const isTraditional = script ? script === "hant" : TRADITIONAL_CHINESE_REGIONS.includes(region)
  return isTraditional ? "Hant" : "Hans"
}

/** The app's tag for a language that the engine supports. Only Chinese and Portuguese keep their variant. */
export function toAppTag(engineTag: string): string {
  const parts = parseTag(engineTag)
  if (parts.language === "zh") return `zh-${getChineseScript(parts)}`
  return parts.language === "pt" && parts.region ? `pt-${parts.region}` : parts.language
}

/** The app's tag for an identified language, or null for "und" and for romanized text, which no engine translates. */
export function toIdentifiedTag(engineTag: string): string | null {
  const { language, script } = parseTag(engineTag)
  if (language === "und" || script === "latn") return null
  // ML Kit's "zh" says nothing about the script.
  return script ? toAppTag(engineTag) : language
}

/** The entry of `engineTags` that serves `tag`, or undefined when there is none. */
export function findEngineTag(tag: string, role: "source" | "target", engineTags: string[]): string | undefined {
  const parts = parseTag(tag)
  let candidates = engineTags.filter((engineTag) => parseTag(engineTag).language === parts.language)

  if (parts.language === "zh") {
    // ML Kit's "zh" reads both scripts but writes only Simplified.
    candidates = candidates.filter(
      (engineTag) =>
        (engineTag === "zh" && role === "source") || getChineseScript(parseTag(engineTag)) === getChineseScript(parts),
    )
  }

  const findByRegion = (region: string | undefined): string | undefined =>
    candidates.find((engineTag) => parseTag(engineTag).region === region)
  const defaultRegion = DEFAULT_REGIONS[parts.language] ?? parts.language.toUpperCase()
  return findByRegion(parts.region) ?? findByRegion(defaultRegion) ?? candidates[0]
}
