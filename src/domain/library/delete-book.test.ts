import { addTranslatedBook } from "@dev/testing/exported-epub"
import { listStoredFiles } from "@dev/testing/fault-injection"
import { createTestContext } from "@dev/testing/test-context"
import { saveReadingPosition } from "@/db/reading-repository"
import { exportBook } from "../export/export-book"
import { deleteBook } from "./delete-book"

async function countRows({ database }) {
  const tables = ["chapters", "segments", "reading_positions", "export_records"]
  return Promise.all(tables.map(async (table) => (await database.getRows(`SELECT 1 FROM ${table}`)).length))
}

test("removes the book's files, chapters, segments, position and exports", async () => {
  const context = await createTestContext()
  const bookId = await addTranslatedBook(context)
  const position = { spineIndex: 0, segmentOrder: 0, characterOffset: 0, mode: "translation" } as const
  await saveReadingPosition(context.database, bookId, position, 0.5)
  await exportBook(context, { bookId, mode: "translation" })
  expect(await countRows(context)).not.toContain(0)

  await deleteBook(context, bookId)

  expect(await countRows(context)).toEqual([0, 0, 0, 0])
  expect(listStoredFiles(context)).toEqual([])
})
