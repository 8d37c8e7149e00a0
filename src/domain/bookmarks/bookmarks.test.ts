import { createFrenchBook, createLocation } from "@dev/testing/reading-tool-fixtures"
import { listBookmarks } from "@/db/bookmark-repository"
import { deleteBook } from "../library/delete-book"
import { editPassage } from "../passages/passage"
import { addBookmark, loadBookmarkExcerpt } from "./bookmarks"

const CHAPTERS = ["<p>Elle ouvrit la valise bleue.</p><p>Elle était vide.</p>", "<p>La mer monta.</p>"]

test("lists bookmarks in reading order, a bilingual original before its translation", async () => {
  const { context, book } = await createFrenchBook(CHAPTERS)
  const expectedLocations = [createLocation(), createLocation(0, 0, -5), createLocation(0, 0, 3), createLocation(1)]

  for (const location of expectedLocations.toReversed()) await addBookmark(context, book.id, { location, progress: 0 })

  expect(await listBookmarks(context.database, book.id)).toMatchObject(expectedLocations)
})

test("bookmarks a location once", async () => {
  const { context, book } = await createFrenchBook(CHAPTERS)
  const page = { location: createLocation(), progress: 0 }

  await Promise.all([addBookmark(context, book.id, page), addBookmark(context, book.id, page)])

  expect(await listBookmarks(context.database, book.id)).toHaveLength(1)
})

test("deletes bookmarks with their book", async () => {
  const { context, book } = await createFrenchBook(CHAPTERS)
  await addBookmark(context, book.id, { location: createLocation(), progress: 0 })

  await deleteBook(context, book.id)

  expect(await listBookmarks(context.database, book.id)).toEqual([])
})

test.each([
  [0, "She opened the blue suitcase."],
  [11, "…the blue suitcase."],
  [-5, "She opened the blue suitcase."],
  [500, "She opened the blue suitcase."],
])("takes the excerpt at characterOffset %d from the current translation", async (characterOffset, expectedExcerpt) => {
  const { context, book } = await createFrenchBook(["<p>Elle ouvrit la valise.</p>"])
  await editPassage(context, book.id, createLocation(), "She opened the blue suitcase.")

  expect(await loadBookmarkExcerpt(context, book.id, createLocation(0, 0, characterOffset))).toBe(expectedExcerpt)
})

test("continues the excerpt with the following passages", async () => {
  const { context, book } = await createFrenchBook(CHAPTERS, { isTranslated: false })

  expect(await loadBookmarkExcerpt(context, book.id, createLocation(0, 1))).toBe("Elle était vide. La mer monta.")
})
