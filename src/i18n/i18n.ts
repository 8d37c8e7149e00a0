// Hermes has no Intl.PluralRules. The polyfills depend on each other in this order.
import "@formatjs/intl-getcanonicallocales/polyfill.js"
import "@formatjs/intl-locale/polyfill.js"
import "@formatjs/intl-pluralrules/polyfill.js"
import "@formatjs/intl-pluralrules/locale-data/en.js"
import "@formatjs/intl-pluralrules/locale-data/de.js"
import "@formatjs/intl-pluralrules/locale-data/es.js"
import "@formatjs/intl-pluralrules/locale-data/fr.js"
import "@formatjs/intl-pluralrules/locale-data/it.js"
import "@formatjs/intl-pluralrules/locale-data/ja.js"
import "@formatjs/intl-pluralrules/locale-data/ko.js"
import "@formatjs/intl-pluralrules/locale-data/pt.js"
import { createInstance } from "i18next"
import { INTERFACE_LANGUAGES, LOCALES } from "./resources"

export const i18n = createInstance()

void i18n.init({
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  resources: Object.fromEntries(INTERFACE_LANGUAGES.map((language) => [language, { translation: LOCALES[language] }])),
  // Values end up in native text views, never in HTML.
  interpolation: { escapeValue: false },
})
