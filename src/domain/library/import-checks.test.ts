import { buildEpub, buildEpubFiles, zipFiles } from "@dev/testing/build-epub"
import { listStoredFiles } from "@dev/testing/fault-injection"
import { createPickedDocument, createTestContext, importTestBook } from "@dev/testing/test-context"
import { findDuplicateBook, hasLowStorage } from "./import-checks"

test.each([
  [1999, true],
  [2000, false],
])("with %i bytes free for a file of 1000, hasLowStorage is %s", async (availableBytes, expectedResult) => {
  const context = await createTestContext()
  context.fileStorage.getAvailableBytes = async () => availableBytes

  expect(await hasLowStorage(context, createPickedDocument(new Uint8Array(1000)))).toBe(expectedResult)
})

describe("findDuplicateBook", () => {
  test("finds the same file under another name, and leaves no copy", async () => {
    const context = await createTestContext()
    const book = await importTestBook(context, await buildEpub())

    const duplicate = await findDuplicateBook(context, createPickedDocument(await buildEpub(), "copy.epub"))

    expect(duplicate?.id).toBe(book.id)
    expect(listStoredFiles(context)).toEqual([book.originalPath])
  })

  test("tells apart books of the same size, title and identifier", async () => {
    const context = await createTestContext()
    const buildStoredEpub = (body: string) => zipFiles(buildEpubFiles({ chapters: [body] }), { compression: "STORE" })
    await importTestBook(context, await buildStoredEpub("<p>Oui</p>"))

    expect(await findDuplicateBook(context, createPickedDocument(await buildStoredEpub("<p>Non</p>")))).toBeNull()
  })

  test("finds nothing for a corrupt file of the same size", async () => {
    const context = await createTestContext()
    const book = await importTestBook(context)

    expect(await findDuplicateBook(context, createPickedDocument(new Uint8Array(book.sizeBytes)))).toBeNull()
  })
})
