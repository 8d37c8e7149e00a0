import { FRENCH_PARAGRAPH } from "@dev/testing/build-epub"
import { createTestContext, importTestBook } from "@dev/testing/test-context"
import { saveReadingPosition } from "@/db/reading-repository"
import { deleteBook } from "../library/delete-book"
import { openBook } from "./open-book"

const BODY = `<p>${FRENCH_PARAGRAPH}</p>`
const POSITION = { spineIndex: 0, segmentOrder: 0, characterOffset: -12, mode: "bilingual" }

it("opens a new book at its first linear document", async () => {
  const context = await createTestContext()
  const book = await importTestBook(context, { chapters: [{ body: BODY, itemrefAttributes: 'linear="no"' }, BODY] })
  const { position } = await openBook(context, book.id)
  expect(position).toEqual({ spineIndex: 1, segmentOrder: 0, characterOffset: 0, mode: "translation" })
})

it("opens at the saved position", async () => {
  const context = await createTestContext()
  const book = await importTestBook(context, {})
  await saveReadingPosition(context.database, book.id, POSITION, 0.5)
  expect((await openBook(context, book.id)).position).toEqual(POSITION)
})

it("opens a new book in the mode that was used last", async () => {
  const context = await createTestContext()
  const firstBook = await importTestBook(context, {})
  await saveReadingPosition(context.database, firstBook.id, POSITION, 0.5)
  const secondBook = await importTestBook(context, { title: "Le Retour" })
  expect((await openBook(context, secondBook.id)).position.mode).toBe("bilingual")
})

it("saves nothing for a deleted book", async () => {
  const context = await createTestContext()
  const book = await importTestBook(context, {})
  await deleteBook(context, book.id)
  await saveReadingPosition(context.database, book.id, POSITION, 0.5)
  expect(await context.database.getRows("SELECT * FROM reading_positions")).toEqual([])
})
