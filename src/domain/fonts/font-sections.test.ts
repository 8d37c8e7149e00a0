import { createTestContext } from "@dev/testing/test-context"
import { listFonts } from "./font-catalog"
import { getFontScript } from "./font-scripts"
import { groupFontsByScript } from "./font-sections"

async function listSections(languageTags: string[]) {
  const sections = groupFontsByScript(await listFonts(await createTestContext()), languageTags)
  return sections.map(({ script, fonts }) => ({ script, fontIds: fonts.map((font) => font.id) }))
}

test.each([
  ["en-US", "latin"],
  ["uk", "cyrillic"],
  ["sr-Latn", "latin"],
  ["vi", "vietnamese"],
  ["fa", "arabic"],
  ["mr", "devanagari"],
  ["ko", "korean"],
  ["zh", "chinese-simplified"],
  ["zh-TW", "chinese-traditional"],
  ["ka", null],
  ["not a tag", null],
])("maps the language %s to the script %s", (languageTag, expectedScript) => {
  expect(getFontScript(languageTag)).toBe(expectedScript)
})

test("puts the scripts of the book's languages first, in their order", async () => {
  const sections = await listSections(["ja", "ar"])

  expect(sections.slice(0, 3).map((section) => section.script)).toEqual(["japanese", "arabic", "latin"])
})

test("lists under Cyrillic only the Latin families that cover it", async () => {
  const [{ fontIds }] = await listSections(["ru"])

  expect(fontIds).toEqual(expect.arrayContaining(["literata", "pt-serif"]))
  expect(fontIds).not.toContain("domine")
  expect(fontIds).not.toContain("noto-sans-jp")
})

test("lists every font exactly once", async () => {
  const fonts = await listFonts(await createTestContext())

  const listedIds = (await listSections(["hi", "el"])).flatMap((section) => section.fontIds)

  expect(listedIds.sort()).toEqual(fonts.map((font) => font.id).sort())
})
