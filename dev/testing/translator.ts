import { createInstance, type TFunction } from "i18next"
import { LOCALES } from "@/i18n/resources"

/** The English messages for a Node test, which has no need of the Intl polyfills that the app's instance loads. */
export function createTranslator(): TFunction {
  const instance = createInstance()
  void instance.init({
    lng: "en",
    initAsync: false,
    resources: { en: { translation: LOCALES.en } },
    interpolation: { escapeValue: false },
  })
  return instance.t
}
