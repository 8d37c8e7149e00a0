import { useTranslation } from "react-i18next"
import languageNames from "./language-names.generated.json"
import { resolveInterfaceLanguage } from "./resources"

/** Drops subtags from the end until the table has the tag: "fr-CA" is named as "fr". */
function findLanguageName(names: Record<string, string>, tag: string): string | undefined {
  const separatorIndex = tag.lastIndexOf("-")
  return names[tag] ?? (separatorIndex > 0 ? findLanguageName(names, tag.slice(0, separatorIndex)) : undefined)
}

/** The language's name in that language. */
export function getNativeLanguageName(tag: string): string {
  return findLanguageName(languageNames.native, tag) ?? tag
}

/** Returns a function that names a BCP-47 tag in the interface language. */
export function useLanguageName(): (tag: string) => string {
  const { t, i18n } = useTranslation()
  const names = languageNames[resolveInterfaceLanguage([i18n.language])]
  return (tag) => (tag === "und" ? t("common.unknownLanguage") : (findLanguageName(names, tag) ?? tag))
}

/** Returns a function that names a translation's direction, as in "French → English". */
export function useLanguagePairName(): (pair: { sourceLang: string; targetLang: string }) => string {
  const getLanguageName = useLanguageName()
  return ({ sourceLang, targetLang }) => `${getLanguageName(sourceLang)} → ${getLanguageName(targetLang)}`
}
