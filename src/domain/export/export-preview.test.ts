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
