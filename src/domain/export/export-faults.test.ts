import { addTranslatedBook, readEpub } from "@dev/testing/exported-epub"
import { injectFaultAtEachOperation, listStoredFiles } from "@dev/testing/fault-injection"
import { listExportRecords } from "@/db/export-repository"
import { exportBook } from "./export-book"
import { deleteExport, getFreeExportsLeft } from "./export-records"

async function prepareBook(context) {
  const bookId = await addTranslatedBook(context)
  return { bookId, bookFiles: listStoredFiles(context) }
}

function exportTranslation(context, { bookId }) {
  return exportBook(context, { bookId, mode: "translation" })
}

/** Returns the records. */
async function expectFilesToMatchRecords(context, { bookId, bookFiles }) {
  const records = await listExportRecords(context.database, bookId)
  expect(listStoredFiles(context)).toEqual([...bookFiles, ...records.map((record) => record.filePath)].sort())
  return records
}

test.each(["error", "kill"])("spends a free export only with a complete file, after %s at any operation", (kind) =>
  injectFaultAtEachOperation({
    kind,
    prepare: prepareBook,
    run: exportTranslation,
    async verify({ state, error, restart }) {
      const context = await restart()
      const records = await expectFilesToMatchRecords(context, state)
      expect(records).toHaveLength(error ? 0 : 1)
      expect(await getFreeExportsLeft(context)).toBe(3 - records.length)
      for (const { filePath } of records) await readEpub(await context.fileStorage.readBytes(filePath))
    },
  }),
)

test("reports a full disk at any operation as insufficient_storage", () =>
  injectFaultAtEachOperation({
    kind: "disk_full",
    prepare: prepareBook,
    run: exportTranslation,
    verify: async ({ error }) => expect(error?.code ?? "insufficient_storage").toBe("insufficient_storage"),
  }))

test("leaves no file without a record when deleting an export is killed at any operation", () =>
  injectFaultAtEachOperation({
    kind: "kill",
    async prepare(context) {
      const book = await prepareBook(context)
      return { ...book, record: await exportTranslation(context, book) }
    },
    run: (context, { record }) => deleteExport(context, record),
    verify: async ({ state, restart }) => void (await expectFilesToMatchRecords(await restart(), state)),
  }))
