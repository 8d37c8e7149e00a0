import { arrangeLanguageOptions } from "./language-options"

const OPTIONS = [
  { tag: "es", name: "Spanish", nativeName: "Español" },
  { tag: "ja", name: "Japanese", nativeName: "日本語" },
  { tag: "de", name: "German", nativeName: "Deutsch" },
]

function listTags(query, selectedTag = null) {
  return arrangeLanguageOptions(OPTIONS, { query, selectedTag, locale: "en" }).map(({ tag }) => tag)
}

test("lists the selected language first, then the others by name", () => {
  expect(listTags("", "es")).toEqual(["es", "de", "ja"])
})

test.each([
  ["germ", "de"],
  ["espanol", "es"],
  ["日本", "ja"],
])("finds %s by its localized or native name", (query, expectedTag) => {
  expect(listTags(query)).toEqual([expectedTag])
})
