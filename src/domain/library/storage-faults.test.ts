import { buildEpub, FRENCH_PARAGRAPH, PNG_BYTES } from "@dev/testing/build-epub"
import { injectFaultAtEachOperation, listStoredFiles } from "@dev/testing/fault-injection"
import {
  createPickedDocument,
  createTestContext,
  importTestBook,
  restartTestContext,
  type TestContext,
} from "@dev/testing/test-context"
import { listBooks } from "@/db/book-repository"
import { deleteBook } from "./delete-book"
import { importBook } from "./import-book"

const EPUB_OPTIONS = {
  chapters: [{ body: `<p>${FRENCH_PARAGRAPH}</p><img src="a.png"/>`, head: '<link rel="stylesheet" href="a.css"/>' }],
  files: { "OEBPS/a.png": PNG_BYTES, "OEBPS/a.css": "p { margin: 0 }" },
}
const TABLES = ["books", "chapters", "chapter_parts", "segments", "labels", "navigation_entries"]
const EMPTY_LIBRARY = { statuses: [], rowCounts: [0, 0, 0, 0, 0, 0], fileCount: 0 }
const LIBRARY_WITH_BOOK = { statuses: ["ready"], rowCounts: [1, 1, 1, 1, 2, 1], fileCount: 3 }

async function describeLibrary(context: TestContext) {
  const countRows = async (table: string) => (await context.database.getRows(`SELECT 1 FROM ${table}`)).length
  return {
    statuses: (await listBooks(context.database)).map((book) => book.status),
    rowCounts: await Promise.all(TABLES.map(countRows)),
    fileCount: listStoredFiles(context).length,
  }
}

describe("import", () => {
  const importScenario = {
    prepare: async () => createPickedDocument(await buildEpub(EPUB_OPTIONS)),
    run: (context: TestContext, document: ReturnType<typeof createPickedDocument>) =>
      importBook(context, document, { targetLang: "en" }),
  }

  test.each([
    ["error", "storage_failure"],
    ["disk_full", "insufficient_storage"],
  ] as const)("a fault of kind %s gives the whole book, or %s and nothing", (kind, code) =>
    injectFaultAtEachOperation({
      ...importScenario,
      kind,
      async verify({ context, error }) {
        expect({ error, library: await describeLibrary(context) }).toMatchObject(
          error ? { error: { code }, library: EMPTY_LIBRARY } : { library: LIBRARY_WITH_BOOK },
        )
      },
    }),
  )

  test("a kill leaves the whole book or nothing after a restart", () =>
    injectFaultAtEachOperation({
      ...importScenario,
      kind: "kill",
      async verify({ restart }) {
        expect([EMPTY_LIBRARY, LIBRARY_WITH_BOOK]).toContainEqual(await describeLibrary(await restart()))
      },
    }))
})

describe("delete", () => {
  test("removes one book's rows and files, and keeps the other's", async () => {
    const context = await createTestContext()
    const deletedBook = await importTestBook(context, EPUB_OPTIONS)
    await importTestBook(context, EPUB_OPTIONS)

    await deleteBook(context, deletedBook.id)

    expect(await describeLibrary(context)).toEqual(LIBRARY_WITH_BOOK)
    expect(listStoredFiles(context).join()).not.toContain(deletedBook.id)
  })

  test.each(["error", "kill"] as const)("a fault of kind %s keeps the whole book, or nothing after a restart", (kind) =>
    injectFaultAtEachOperation({
      kind,
      prepare: (context) => importTestBook(context, EPUB_OPTIONS),
      run: (context, book) => deleteBook(context, book.id),
      async verify({ error, restart }) {
        expect(await describeLibrary(await restart())).toEqual(error ? LIBRARY_WITH_BOOK : EMPTY_LIBRARY)
      },
    }),
  )
})

test("startup removes temporary files", async () => {
  const context = await createTestContext()
  await context.fileStorage.writeFile("temporary/copy.epub", "incomplete")

  expect(listStoredFiles(await restartTestContext(context))).toEqual([])
})
