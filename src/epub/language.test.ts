import { getPrimaryLanguage, getTextDirection } from "./language"

test.each([
  ["ar", "rtl"],
  ["HE-il", "rtl"],
  ["az-Arab", "rtl"],
  ["ur-Latn", "ltr"],
  ["zh-Hant-TW", "ltr"],
])("the direction of %s is %s", (tag, expected) => {
  expect(getTextDirection(tag)).toBe(expected)
})

test("the primary language ignores case and subtags", () => {
  expect(getPrimaryLanguage("PT_br")).toBe("pt")
})
