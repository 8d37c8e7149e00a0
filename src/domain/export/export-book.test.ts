import { FRENCH_PARAGRAPH } from "@dev/testing/build-epub"
import { addTranslatedBook, CHAPTER_PATH, PACKAGE_PATH, readEpub } from "@dev/testing/exported-epub"
import { listStoredFiles } from "@dev/testing/fault-injection"
import { createTestContext, importTestBook, listRecordedEvents, setPro } from "@dev/testing/test-context"
import { listExportRecords } from "@/db/export-repository"
import { deleteBook } from "../library/delete-book"
import { exportBook } from "./export-book"
import { deleteExport, getFreeExportsLeft, shareExport } from "./export-records"

async function createFixture({ usedCount = 0 } = {}) {
  const sharedUris = []
  const context = await createTestContext({ shareSheet: { shareFile: async (uri) => void sharedUris.push(uri) } })
  const bookId = await addTranslatedBook(context)
  const exportTranslation = (options = {}) => exportBook(context, { bookId, mode: "translation", ...options })
  for (let index = 0; index < usedCount; index++) await exportTranslation()
  return { context, bookId, sharedUris, exportTranslation }
}

test("records the file that it wrote", async () => {
  const { context, bookId, exportTranslation } = await createFixture()

  const record = await exportTranslation()

  expect(await listExportRecords(context.database, bookId)).toEqual([record])
  expect(await context.fileStorage.readBytes(record.filePath)).toHaveLength(record.sizeBytes)
})

test("spends one free export", async () => {
  const { context } = await createFixture({ usedCount: 1 })

  expect(await getFreeExportsLeft(context)).toBe(2)
})

test("spends no free export of a Pro user", async () => {
  const { context, exportTranslation } = await createFixture()
  await setPro(context, true)

  await exportTranslation()

  expect(await getFreeExportsLeft(context)).toBe(3)
})

test("refuses a fourth free export and creates no file", async () => {
  const { context, exportTranslation } = await createFixture({ usedCount: 3 })
  const storedFiles = listStoredFiles(context)

  await expect(exportTranslation()).rejects.toMatchObject({ name: "ProRequiredError", feature: "exports" })
  expect(listStoredFiles(context)).toEqual(storedFiles)
})

test("allows a fourth export with Pro", async () => {
  const { context, bookId, exportTranslation } = await createFixture({ usedCount: 3 })
  await setPro(context, true)

  await exportTranslation()

  expect(await listExportRecords(context.database, bookId)).toHaveLength(4)
})

test("refuses a bilingual export without Pro", async () => {
  const { exportTranslation } = await createFixture()

  await expect(exportTranslation({ mode: "bilingual" })).rejects.toMatchObject({ feature: "bilingual" })
})

test("counts a double tap once", async () => {
  const { context, exportTranslation } = await createFixture()

  const [first, second] = await Promise.all([exportTranslation(), exportTranslation()])

  expect(second).toEqual(first)
  expect(await getFreeExportsLeft(context)).toBe(2)
})

test("gives the last free export to one of two books that are exported at once", async () => {
  const { context, exportTranslation } = await createFixture({ usedCount: 2 })
  const otherBookId = await addTranslatedBook(context, { title: "Le Retour" })

  const results = await Promise.allSettled([exportTranslation(), exportTranslation({ bookId: otherBookId })])

  expect(results.map((result) => result.status).sort()).toEqual(["fulfilled", "rejected"])
  expect(listStoredFiles(context).filter((path) => path.includes("exports/"))).toHaveLength(3)
})

test.each([0.1, 1])("leaves no file and spends nothing when cancelled at progress %d", async (cancelProgress) => {
  const { context, exportTranslation } = await createFixture()
  const storedFiles = listStoredFiles(context)
  const controller = new AbortController()
  const onProgress = (progress) => progress >= cancelProgress && controller.abort()

  await expect(exportTranslation({ signal: controller.signal, onProgress })).rejects.toMatchObject({
    code: "cancelled",
  })
  expect(listStoredFiles(context)).toEqual(storedFiles)
  expect(await getFreeExportsLeft(context)).toBe(3)
})

test("starts anew right after a cancellation", async () => {
  const { exportTranslation } = await createFixture()
  const controller = new AbortController()
  const cancelled = exportTranslation({ signal: controller.signal })

  controller.abort()
  const results = await Promise.allSettled([cancelled, exportTranslation()])

  expect(results.map((result) => result.status)).toEqual(["rejected", "fulfilled"])
})

test("reports progress that rises to 1", async () => {
  const { exportTranslation } = await createFixture()
  const values = []

  await exportTranslation({ onProgress: (progress) => values.push(progress) })

  expect(values).toEqual([...values].sort((first, second) => first - second))
  expect(values.at(-1)).toBe(1)
})

test("refuses a book without a translated segment", async () => {
  const context = await createTestContext()
  const { id: bookId } = await importTestBook(context)

  await expect(exportBook(context, { bookId, mode: "translation" })).rejects.toMatchObject({ code: "not_translated" })
})

test("keeps a failed segment in the source language, and marks it so", async () => {
  const context = await createTestContext()
  context.translationEngine.configure({ failingTexts: ["Bonsoir"] })
  const bookId = await addTranslatedBook(context, { chapters: [`<p>${FRENCH_PARAGRAPH}</p><p>Bonsoir</p>`] })

  const { filePath } = await exportBook(context, { bookId, mode: "translation" })

  const epub = await readEpub(await context.fileStorage.readBytes(filePath))
  expect(epub.findAll(CHAPTER_PATH, "span")).toMatchObject([{ text: "Bonsoir", attributes: { lang: "fr" } }])
})

test("derives one identifier per mode, which a repeated export keeps", async () => {
  const { context, exportTranslation } = await createFixture()
  await setPro(context, true)

  const identifiers = []
  for (const mode of ["translation", "translation", "bilingual"]) {
    const epub = await readEpub(await context.fileStorage.readBytes((await exportTranslation({ mode })).filePath))
    identifiers.push(epub.findAll(PACKAGE_PATH, "identifier")[0].text)
  }

  expect(identifiers[1]).toBe(identifiers[0])
  expect(identifiers[2]).not.toBe(identifiers[0])
})

test("records an anonymous event", async () => {
  const { context } = await createFixture({ usedCount: 1 })

  expect(await listRecordedEvents(context)).toContainEqual({ name: "book_exported", mode: "translation" })
})

test("shares an earlier export at 0 free exports left", async () => {
  const { context, bookId, sharedUris } = await createFixture({ usedCount: 3 })
  const [record] = await listExportRecords(context.database, bookId)

  await shareExport(context, record)

  expect(sharedUris).toEqual([context.fileStorage.getUri(record.filePath)])
})

test("does not count sharing again", async () => {
  const { context, exportTranslation } = await createFixture()

  await shareExport(context, await exportTranslation())

  expect(await getFreeExportsLeft(context)).toBe(2)
})

test("reports an export whose file is missing", async () => {
  const { context, exportTranslation } = await createFixture()
  const record = await exportTranslation()
  await context.fileStorage.deletePath(record.filePath)

  await expect(shareExport(context, record)).rejects.toMatchObject({ code: "file_missing" })
})

test("deletes one export's record and file, and keeps the other's", async () => {
  const { context, bookId, exportTranslation } = await createFixture()
  const keptRecord = await exportTranslation()

  await deleteExport(context, await exportTranslation())

  expect(await listExportRecords(context.database, bookId)).toEqual([keptRecord])
  expect(listStoredFiles(context).filter((path) => path.includes("exports/"))).toEqual([keptRecord.filePath])
})

test("keeps the counter when the book is deleted", async () => {
  const { context, bookId } = await createFixture({ usedCount: 2 })

  await deleteBook(context, bookId)

  expect(await getFreeExportsLeft(context)).toBe(1)
})
