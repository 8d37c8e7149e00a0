import de from "./locales/de"
import en from "./locales/en"
import es from "./locales/es"
import fr from "./locales/fr"
import it from "./locales/it"
import ja from "./locales/ja"
import ko from "./locales/ko"
import pt from "./locales/pt"

export const LOCALES = { en, de, es, fr, it, pt, ja, ko }

type InterfaceLanguage = keyof typeof LOCALES

export const INTERFACE_LANGUAGES = Object.keys(LOCALES) as InterfaceLanguage[]

/** The interface language for the first of `tags` that has one, or else English. */
export function resolveInterfaceLanguage(tags: string[]): InterfaceLanguage {
  const primaryLanguages = tags.map((tag) => tag.split("-")[0] ?? tag)
  return primaryLanguages.find((language): language is InterfaceLanguage => language in LOCALES) ?? "en"
}

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
    strictKeyChecks: true
  }
}
