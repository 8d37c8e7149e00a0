import fs from "node:fs"
import { join } from "node:path"
import { FakeTranslationEngine } from "../fakes/fake-translation-engine"
import { buildEpub, FRENCH_PARAGRAPH } from "../testing/build-epub"
import { CHAPTER_PATH, readEpub } from "../testing/exported-epub"
import { createTemporaryDirectory } from "../testing/test-context"
import { CommandEngine } from "./command-engine"
import { translateFile } from "./translate-file"

async function translateBytes(bytes, options = {}) {
  const directory = createTemporaryDirectory()
  const bookPath = join(directory, "book.epub")
  const outputDirectory = join(directory, "output")
  fs.writeFileSync(bookPath, bytes)
  const engine = new FakeTranslationEngine()
  const modes = ["translation", "bilingual"]
  const report = await translateFile({ bookPath, targetLang: "en", modes, outputDirectory, engine, ...options })
  return { report, outputDirectory }
}

test("writes one file per mode, and reports the book", async () => {
  const { report, outputDirectory } = await translateBytes(await buildEpub())

  expect(fs.readdirSync(outputDirectory).sort()).toEqual(["bilingual.epub", "translation.epub"])
  expect(report).toMatchObject({ status: "translated", errorCode: null, sourceLang: "fr", segmentCount: 1 })
})

test("overrides the detected language with sourceLang", async () => {
  const { report } = await translateBytes(await buildEpub(), { sourceLang: "it" })

  expect(report.sourceLang).toBe("it")
})

test("reports the error code of a rejected book", async () => {
  const { report } = await translateBytes("not a zip")

  expect(report).toMatchObject({ status: "rejected", errorCode: "invalid_archive" })
})

test("translates through an engine command", async () => {
  const script = "readline.createInterface(process.stdin).on('line', (line) => console.log(line.toUpperCase()))"
  const engine = new CommandEngine(`"${process.execPath}" -e "${script}"`)

  const { outputDirectory } = await translateBytes(await buildEpub(), { engine }).finally(() => engine.close())

  const epub = await readEpub(fs.readFileSync(join(outputDirectory, "translation.epub")))
  expect(epub.findAll(CHAPTER_PATH, "p")[0].text).toBe(FRENCH_PARAGRAPH.toUpperCase())
})

test("rejects a batch when the engine command has exited", async () => {
  await expect(new CommandEngine("exit 1").translateBatch(["Bonjour"])).rejects.toMatchObject({
    code: "engine_failure",
  })
})
