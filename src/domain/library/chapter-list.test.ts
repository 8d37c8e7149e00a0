import { buildXhtml, type EpubOptions, FRENCH_PARAGRAPH } from "@dev/testing/build-epub"
import { exportTestEpub } from "@dev/testing/exported-epub"
import { createTestContext, importTestBook } from "@dev/testing/test-context"
import { listChapters } from "@/db/chapter-repository"

const LINKING_CHAPTER = `<p>${FRENCH_PARAGRAPH} <a href="notes.xhtml#note">1</a></p>`
const NOTES = createUnlistedDocument("notes.xhtml", '<p id="note">Une note.</p>')

function createUnlistedDocument(path: string, body: string) {
  return { path, mediaType: "application/xhtml+xml", content: buildXhtml(body) }
}

async function listNonLinearPaths(options: EpubOptions) {
  const context = await createTestContext()
  const chapters = await listChapters(context.database, (await importTestBook(context, options)).id)
  return chapters.filter((chapter) => !chapter.isLinear).map((chapter) => chapter.href)
}

test("imports a document outside the spine that a chapter links to", async () => {
  expect(await listNonLinearPaths({ chapters: [LINKING_CHAPTER], resources: [NOTES] })).toEqual(["OEBPS/notes.xhtml"])
})

test("imports a document outside the spine that the contents list", async () => {
  const files = {
    "OEBPS/nav.xhtml": buildXhtml('<nav epub:type="toc"><ol><li><a href="notes.xhtml">Notes</a></li></ol></nav>'),
  }

  expect(await listNonLinearPaths({ resources: [NOTES], files })).toEqual(["OEBPS/notes.xhtml"])
})

test("follows links between such documents, and imports each once", async () => {
  const resources = [
    createUnlistedDocument("notes.xhtml", '<p><a href="index.xhtml">Index</a></p>'),
    createUnlistedDocument("index.xhtml", '<p><a href="notes.xhtml">Notes</a></p>'),
  ]

  expect(await listNonLinearPaths({ chapters: [LINKING_CHAPTER], resources })).toEqual([
    "OEBPS/notes.xhtml",
    "OEBPS/index.xhtml",
  ])
})

test("leaves out a document that nothing links to", async () => {
  expect(await listNonLinearPaths({ resources: [NOTES] })).toEqual([])
})

test("exports a linked document translated", async () => {
  const epub = await exportTestEpub({ chapters: [LINKING_CHAPTER], resources: [NOTES] })

  expect(epub.readText("OEBPS/notes.xhtml")).toContain("[fr→en] Une note.")
})
