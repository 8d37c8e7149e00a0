import fs from "node:fs"
import { join } from "node:path"
import { BUNDLED_FONTS_DIRECTORY } from "@dev/testing/font-fixtures"
import { convert } from "fontverter"
import JSZip from "jszip"
import { buildFontPackage } from "./build-font-package"
import type { FontSource } from "./font-sources"

const SOURCE: FontSource = { id: "example", version: "1.0.0", primaryScript: "latin" }

/** The files of a source package with one face, which is taken from a bundled font. */
async function createSourceFiles() {
  const zip = await JSZip.loadAsync(fs.readFileSync(join(BUNDLED_FONTS_DIRECTORY, "atkinson-hyperlegible-next.zip")))
  const metadata = { family: "Example", category: "serif", subsets: ["greek", "latin", "math"] }
  return new Map([
    ["metadata.json", Buffer.from(JSON.stringify(metadata))],
    ["package.json", Buffer.from(JSON.stringify({ license: "MIT AND OFL-1.1" }))],
    ["LICENSE_FONT", Buffer.from("Licence text")],
    ["Example_400Regular.ttf", await convert(await zip.files["regular.woff"].async("nodebuffer"), "sfnt")],
  ])
}

test("packs the licence and the faces that the family has", async () => {
  const { bytes } = await buildFontPackage(SOURCE, await createSourceFiles())

  expect(Object.keys((await JSZip.loadAsync(bytes)).files)).toEqual(["LICENSE.txt", "regular.woff"])
})

test("describes the package in its catalog entry", async () => {
  const { entry, bytes } = await buildFontPackage(SOURCE, await createSourceFiles())

  expect(entry).toMatchObject({ scripts: ["latin", "greek"], license: "OFL-1.1", sizeBytes: bytes.length })
})

test("gives the same bytes at a later date", async () => {
  const files = await createSourceFiles()
  const firstPackage = await buildFontPackage(SOURCE, files)

  jest.useFakeTimers({ now: new Date("2040-06-01"), advanceTimers: true })
  const laterPackage = await buildFontPackage(SOURCE, files).finally(() => jest.useRealTimers())

  expect(laterPackage.entry.sha256).toBe(firstPackage.entry.sha256)
})

test("rejects a family that does not cover its primaryScript", async () => {
  const build = buildFontPackage({ ...SOURCE, primaryScript: "thai" }, await createSourceFiles())

  await expect(build).rejects.toThrow("does not cover primaryScript thai")
})
