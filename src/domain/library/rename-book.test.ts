import { createTestContext, importTestBook } from "@dev/testing/test-context"
import { findBook } from "@/db/book-repository"
import { renameBook } from "./rename-book"

test.each([
  ["  L'été\n'; --  ", "L'été '; --"],
  ["  ", "Le Voyage"],
])("renaming to %j gives the title %j and keeps the original", async (title, expectedTitle) => {
  const context = await createTestContext()
  const { id } = await importTestBook(context)

  await renameBook(context, id, title)

  expect(await findBook(context.database, id)).toMatchObject({ title: expectedTitle, originalTitle: "Le Voyage" })
})
