import { INTERFACE_LANGUAGES, LOCALES, resolveInterfaceLanguage } from "./resources"

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/

function flattenMessages(messages, prefix = "") {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  )
}

/** A plural is represented by its "other" form, which every language has. */
function getParametersByKey(language) {
  const messages = flattenMessages(LOCALES[language]).filter(
    ([key]) => key.endsWith("_other") || !PLURAL_SUFFIX.test(key),
  )
  return Object.fromEntries(messages.map(([key, text]) => [key, (text.match(/{{.+?}}/g) ?? []).sort()]))
}

test.each(INTERFACE_LANGUAGES.slice(1))("%s has the same keys and parameters as English", (language) => {
  expect(getParametersByKey(language)).toEqual(getParametersByKey("en"))
})

test.each(INTERFACE_LANGUAGES)("%s has every plural form of its language", (language) => {
  const keys = flattenMessages(LOCALES[language]).map(([key]) => key)
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions()
  const expectedKeys = keys
    .filter((key) => key.endsWith("_other"))
    .flatMap((key) => pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)))

  expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([])
})

test("uses the first device language that the interface has", () => {
  expect(resolveInterfaceLanguage(["nl-NL", "pt-BR", "en-US"])).toBe("pt")
})

test("falls back to English", () => {
  expect(resolveInterfaceLanguage(["th-TH"])).toBe("en")
})
