import type { DomainContext } from "../domain-context"
import { normalizeLanguageTag } from "../library/detect-language"
import { loadPreferences } from "../preferences"

const FALLBACK_LANGUAGE = "en"

type DeviceContext = Pick<DomainContext, "translationEngine" | "getDeviceLanguages">

function findSupportedTag(deviceTag: string, supportedTags: string[]): string | undefined {
  const language = normalizeLanguageTag(deviceTag)
  return (
    supportedTags.find((tag) => tag === deviceTag) ??
    supportedTags.find((tag) => normalizeLanguageTag(tag) === language) ??
    supportedTags.find((tag) => tag.split("-")[0] === language.split("-")[0])
  )
}

/** The first of the device's languages that the engine translates into, as the engine tags it. */
export async function resolveDeviceTargetLang(context: DeviceContext): Promise<string> {
  const deviceTags = context.getDeviceLanguages()
  // An import must not fail because the engine is unavailable.
  const supportedTags = await context.translationEngine
    .getSupportedLanguages()
    .catch(() => deviceTags.map(normalizeLanguageTag))
  return deviceTags.map((tag) => findSupportedTag(tag, supportedTags)).find(Boolean) ?? FALLBACK_LANGUAGE
}

/** The target language of a newly imported book. */
export async function resolveDefaultTargetLang(
  context: DeviceContext & Pick<DomainContext, "database">,
): Promise<string> {
  return (await loadPreferences(context)).defaultTargetLang ?? resolveDeviceTargetLang(context)
}
