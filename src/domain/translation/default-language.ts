import { getPrimaryLanguage } from "@/epub/language"
import type { DomainContext } from "../domain-context"
import { loadPreferences } from "../preferences"

const FALLBACK_LANGUAGE = "en"

type DeviceContext = Pick<DomainContext, "translationEngine" | "getDeviceLanguages">

function getScript(tag: string): string | undefined {
  return new Intl.Locale(tag).maximize().script
}

function findSupportedTag(deviceTag: string, supportedTags: string[]): string | undefined {
  const variants = supportedTags.filter((tag) => getPrimaryLanguage(tag) === getPrimaryLanguage(deviceTag))
  if (variants.includes(deviceTag)) return deviceTag
  return variants.find((tag) => getScript(tag) === getScript(deviceTag)) ?? variants[0]
}

/** The first of the device's languages that the engine translates into, as the engine tags it. */
export async function resolveDeviceTargetLang(context: DeviceContext): Promise<string> {
  const deviceTags = context.getDeviceLanguages()
  // An import must not fail because the engine is unavailable.
  const supportedTags = await context.translationEngine
    .getSupportedLanguages()
    .catch(() => deviceTags.map(getPrimaryLanguage))
  return deviceTags.map((tag) => findSupportedTag(tag, supportedTags)).find(Boolean) ?? FALLBACK_LANGUAGE
}

/** The target language of a newly imported book. */
export async function resolveDefaultTargetLang(
  context: DeviceContext & Pick<DomainContext, "database">,
): Promise<string> {
  return (await loadPreferences(context)).defaultTargetLang ?? resolveDeviceTargetLang(context)
}
