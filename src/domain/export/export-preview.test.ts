import { FRENCH_PARAGRAPH } from "@dev/testing/build-epub"
import { addTranslatedBook } from "@dev/testing/exported-epub"
import { createTestContext } from "@dev/testing/test-context"
import { loadPreviewPassages } from "./export-preview"

test("starts at the first prose, without markup", async () => {
  const context = await createTestContext()
  const bookId = await addTranslatedBook(context, {
    chapters: [`<h1>Chapitre premier</h1><p>${FRENCH_PARAGRAPH} <em>Enfin</em> !</p>`],
  })

  expect(await loadPreviewPassages(context, bookId)).toEqual([
    { original: `${FRENCH_PARAGRAPH} Enfin !`, translation: `[fr→en] ${FRENCH_PARAGRAPH} Enfin !` },
  ])
})

test("skips the legal notice at the start of a long book", async () => {
  const context = await createTestContext()
  const notice = "<p>This ebook is for the use of anyone anywhere, at no cost and with almost no restrictions.</p>"
  const bookId = await addTranslatedBook(context, { chapters: [notice + `<p>${FRENCH_PARAGRAPH}</p>`.repeat(200)] })

  const [firstPassage] = await loadPreviewPassages(context, bookId)

  expect(firstPassage.original).toBe(FRENCH_PARAGRAPH)
})
