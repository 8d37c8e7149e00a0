import { canUseFont, findMissingExportFeature, getEffectiveMode, getEffectiveTheme } from "./pro-rules"

test("falls back from bilingual mode without Pro", () => {
  expect(getEffectiveMode("bilingual", false)).toBe("translation")
  expect(getEffectiveMode("bilingual", true)).toBe("bilingual")
})

test("falls back from the Auto theme to Light without Pro, and keeps a free theme", () => {
  expect(getEffectiveTheme("auto", false)).toBe("light")
  expect(getEffectiveTheme("auto", true)).toBe("auto")
  expect(getEffectiveTheme("dark", false)).toBe("dark")
})

test("requires Pro only for a proOnly font", () => {
  expect(canUseFont({ proOnly: true }, false)).toBe(false)
  expect(canUseFont({ proOnly: true }, true)).toBe(true)
  expect(canUseFont({ proOnly: false }, false)).toBe(true)
})

test.each([
  ["translation", 2, false, null],
  ["translation", 3, false, "exports"],
  ["bilingual", 0, false, "bilingual"],
  ["bilingual", 3, true, null],
])("a %s export with %i used and isPro %s lacks %s", (mode, freeExportsUsed, isPro, expectedFeature) => {
  expect(findMissingExportFeature({ mode, freeExportsUsed }, isPro)).toBe(expectedFeature)
})
