import { createTestContext } from "@dev/testing/test-context"
import { listFonts } from "@/domain/fonts/font-catalog"
import { i18n } from "@/i18n/i18n"
import { createListItems } from "./font-list-items"

async function searchFonts(query: string, language = "en") {
  const t = i18n.getFixedT(language)
  return createListItems(await listFonts(await createTestContext()), ["en"], query, t).map((item) => item.key)
}

test("starts with the system font and the default font when the query is empty", async () => {
  expect((await searchFonts("")).slice(0, 3)).toEqual(["system", "header:latin", "literata"])
})

test("finds a family by the words of its name, in any case and order", async () => {
  expect(await searchFonts(" JP serif ")).toEqual(["header:japanese", "noto-serif-jp"])
})

test("finds families by script", async () => {
  expect(await searchFonts("hebrew")).toEqual(expect.arrayContaining(["assistant", "heebo"]))
})

test("ignores accents", async () => {
  expect(await searchFonts("hebreu", "fr")).toContain("heebo")
})

test("finds no sans-serif family for the query serif", async () => {
  const keys = await searchFonts("serif")

  expect(keys).toContain("lora")
  expect(keys).not.toContain("inter")
})
