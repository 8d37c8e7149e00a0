import { buildEpub } from "@dev/testing/build-epub"
import { ScriptedAlerts } from "@dev/testing/scripted-alerts"
import { createPickedDocument, createTestContext, importTestBook } from "@dev/testing/test-context"
import { listBooks } from "@/db/book-repository"
import { i18n } from "@/i18n/i18n"
import { importDocuments } from "./import-documents"
import { describeImportFailures } from "./import-messages"

const { t } = i18n
const FIXED_LAYOUT = { metadata: '<meta property="rendition:layout">pre-paginated</meta>' }

async function createFlow(buttonLabels = []) {
  const alerts = new ScriptedAlerts(buttonLabels)
  const runtime = await createTestContext({ alerts })
  const formatFileSize = (sizeBytes) => `${sizeBytes} bytes`
  return { runtime, t, formatFileSize, onOpenBook: jest.fn(), onDocumentSettled: jest.fn() }
}

async function createDocument(name, epubOptions = {}) {
  return createPickedDocument(await buildEpub({ title: name, ...epubOptions }), `${name}.epub`)
}

async function listTitles({ runtime }) {
  return (await listBooks(runtime.database)).map((book) => book.title)
}

test("imports the files that follow a rejected one", async () => {
  const flow = await createFlow()

  await importDocuments(flow, [await createDocument("Comic", FIXED_LAYOUT), await createDocument("Novel")])

  expect(await listTitles(flow)).toEqual(["Novel"])
})

test("reports every rejected file of a pick in one alert", async () => {
  const flow = await createFlow()
  const notes = createPickedDocument(new Uint8Array(64), "Notes.epub")

  await importDocuments(flow, [await createDocument("Comic", FIXED_LAYOUT), notes])

  expect(flow.runtime.alerts.requests).toMatchObject([
    {
      title: "Couldn't import 2 files",
      message: expect.stringMatching(
        /^Comic.epub\nFixed-layout books aren't supported\n\nNotes.epub\nThis file is damaged/,
      ),
    },
  ])
})

test("releases a document whether it is imported, skipped or rejected", async () => {
  const flow = await createFlow(["Skip"])
  const releaseDocument = jest.spyOn(flow.runtime.documentPicker, "releaseDocument")
  const novel = await createDocument("Novel")
  const documents = [novel, { ...novel, name: "Duplicate.epub" }, await createDocument("Comic", FIXED_LAYOUT)]

  await importDocuments(flow, documents)

  expect(releaseDocument.mock.calls.flat()).toEqual(documents)
})

test.each([
  ["Add a copy", 2],
  ["Cancel", 1],
  ["Open book", 1],
])("answering a duplicate with %s leaves %i books", async (buttonLabel, expectedCount) => {
  const flow = await createFlow([buttonLabel])
  const bytes = await buildEpub()
  await importTestBook(flow.runtime, bytes)

  await importDocuments(flow, [createPickedDocument(bytes)])

  expect(await listTitles(flow)).toHaveLength(expectedCount)
})

test.each([
  ["Import anyway", ["Novel"]],
  ["Cancel", []],
])("answering the low-storage warning with %s leaves %j", async (buttonLabel, expectedTitles) => {
  const flow = await createFlow([buttonLabel])
  const document = await createDocument("Novel")
  flow.runtime.fileStorage.getAvailableBytes = async () => document.sizeBytes * 2 - 1

  await importDocuments(flow, [document])

  expect(flow.runtime.alerts.requests).toMatchObject([{ title: "Storage is running low" }])
  expect(await listTitles(flow)).toEqual(expectedTitles)
})

test("reports the chapters that could not be read", async () => {
  const flow = await createFlow()
  const chapters = ["<p>Le premier.</p>", "<p>Le second.</p>"]

  await importDocuments(flow, [await createDocument("Novel", { chapters, files: { "OEBPS/chapter-2.xhtml": null } })])

  expect(flow.runtime.alerts.requests).toMatchObject([{ title: "1 chapter couldn't be read" }])
})

test.each([
  ["drm_protected", null, "This book is protected and can't be opened"],
  ["limit_exceeded", "archive_size", "300 MB"],
  ["limit_exceeded", "uncompressed_size", "1 GB"],
  ["limit_exceeded", "entry_count", "20,000 files"],
  ["limit_exceeded", "document_size", "32 MB"],
  ["limit_exceeded", "element_depth", "256 levels"],
])("the message for %s with limit %s contains %s", (code, limit, expectedText) => {
  expect(describeImportFailures(t, [{ fileName: "book.epub", error: { code, limit } }]).message).toContain(expectedText)
})
