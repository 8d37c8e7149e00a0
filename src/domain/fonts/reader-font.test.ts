import fs from "node:fs"
import { join } from "node:path"
import { fileURLToPath, pathToFileURL } from "node:url"
import { listStoredFiles } from "@dev/testing/fault-injection"
import { BUNDLED_FONTS_DIRECTORY, createDownloadFixture } from "@dev/testing/font-fixtures"
import { createTestContext, type TestContext } from "@dev/testing/test-context"
import { DEFAULT_FONT_ID } from "../preferences"
import { FONTS_DIRECTORY } from "../storage-paths"
import { downloadFont } from "./download-font"
import { BUNDLED_FONTS, type FontChoice, findEffectiveFont, listFonts, SYSTEM_FONT_ID } from "./font-catalog"
import { loadReaderFont, SYSTEM_READER_FONT } from "./reader-font"

async function getAssetUri(fontId: string) {
  return pathToFileURL(join(BUNDLED_FONTS_DIRECTORY, `${fontId}.zip`)).href
}

async function loadChoice(context: TestContext, choice: FontChoice, getBundledFontUri = getAssetUri) {
  return loadReaderFont({ ...context, getBundledFontUri }, findEffectiveFont(await listFonts(context), choice))
}

test.each(BUNDLED_FONTS.map((font) => font.id))("gives a free user four readable WOFF faces of %s", async (fontId) => {
  const { fontFaceCss } = await loadChoice(await createTestContext(), { fontId, isPro: false })

  const facePaths = [...fontFaceCss.matchAll(/url\("(.+?)"\)/g)].map((match) => fileURLToPath(match[1]))
  expect(facePaths.map((path) => fs.readFileSync(path).toString("latin1", 0, 4))).toEqual(Array(4).fill("wOFF"))
})

test("installs a bundled font only once", async () => {
  const context = await createTestContext()
  const getBundledFontUri = jest.fn(getAssetUri)

  await loadChoice(context, { fontId: DEFAULT_FONT_ID, isPro: false }, getBundledFontUri)
  await loadChoice(context, { fontId: DEFAULT_FONT_ID, isPro: false }, getBundledFontUri)

  expect(getBundledFontUri).toHaveBeenCalledTimes(1)
})

test("gives the system font and leaves no file when a bundled font cannot be installed", async () => {
  const context = await createTestContext()
  context.fileStorage.movePath = () => Promise.reject(new Error("ENOSPC"))

  expect(await loadChoice(context, { fontId: DEFAULT_FONT_ID, isPro: false })).toEqual(SYSTEM_READER_FONT)
  expect(listStoredFiles(context)).toEqual([])
})

test.each([
  ["the system font", SYSTEM_FONT_ID],
  ["a font that is not downloaded", "lora"],
])("gives the system font for %s", async (_description, fontId) => {
  expect(await loadChoice(await createTestContext(), { fontId, isPro: true })).toEqual(SYSTEM_READER_FONT)
})

test("gives the default font for an unknown fontId", async () => {
  const { familyStack } = await loadChoice(await createTestContext(), { fontId: "withdrawn", isPro: true })

  expect(familyStack).toBe('"twinleaf-literata", serif')
})

describe("with a downloaded font", () => {
  let context: TestContext

  beforeEach(async () => {
    const fixture = await createDownloadFixture()
    context = fixture.context
    await downloadFont(context, fixture.font)
  })

  test("gives that font to a Pro user", async () => {
    expect((await loadChoice(context, { fontId: "lora", isPro: true })).familyStack).toBe('"twinleaf-lora", serif')
  })

  test("gives the default font when Pro is lost", async () => {
    expect((await loadChoice(context, { fontId: "lora", isPro: false })).familyStack).toBe('"twinleaf-literata", serif')
  })

  test("gives the system font when its files are missing", async () => {
    await context.fileStorage.deletePath(FONTS_DIRECTORY)

    expect(await loadChoice(context, { fontId: "lora", isPro: true })).toEqual(SYSTEM_READER_FONT)
  })
})
