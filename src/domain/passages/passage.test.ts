import { CHAPTER_PATH, readEpub } from "@dev/testing/exported-epub"
import { createFrenchBook, createLocation } from "@dev/testing/reading-tool-fixtures"
import { exportBook } from "../export/export-book"
import { retranslateBook } from "../translation/translation-commands"
import { editPassage, loadPassage, revertPassage } from "./passage"

const LOCATION = createLocation()
const PLAIN_CHAPTER = "<p>Elle ouvrit <em>la valise</em> bleue.</p>"
const LINKED_CHAPTER = `<p>Elle vit <a href="#note">la mer</a> au loin<a epub:type="noteref" href="#note">1</a> hier.</p>
  <p id="note">Une note.</p>`

async function exportChapter(context, bookId) {
  const { filePath } = await exportBook(context, { bookId, mode: "translation" })
  return (await readEpub(await context.fileStorage.readBytes(filePath))).readText(CHAPTER_PATH)
}

test("gives a Pro user both texts without placeholders", async () => {
  const { context, book } = await createFrenchBook([PLAIN_CHAPTER], { isPro: true })

  expect(await loadPassage(context, book.id, LOCATION)).toMatchObject({
    original: "Elle ouvrit la valise bleue.",
    translation: "[fr→en] Elle ouvrit la valise bleue.",
    isEdited: false,
  })
})

test("withholds the original from a free user", async () => {
  const { context, book } = await createFrenchBook([PLAIN_CHAPTER])

  expect((await loadPassage(context, book.id, LOCATION)).original).toBeNull()
})

test("gives a free user the original of an untranslated passage", async () => {
  const { context, book } = await createFrenchBook([PLAIN_CHAPTER], { isTranslated: false })

  expect(await loadPassage(context, book.id, LOCATION)).toMatchObject({
    original: "Elle ouvrit la valise bleue.",
    translation: null,
  })
})

test.each(["She opened the blue suitcase.", "Type {1} or <b>&amp;</b>."])(
  "loads the edit %j as typed",
  async (text) => {
    const { context, book } = await createFrenchBook([PLAIN_CHAPTER])

    await editPassage(context, book.id, LOCATION, text)

    expect(await loadPassage(context, book.id, LOCATION)).toMatchObject({ translation: text, isEdited: true })
  },
)

test("exports an edit with the passage's link and note reference", async () => {
  const { context, book } = await createFrenchBook([LINKED_CHAPTER])

  await editPassage(context, book.id, LOCATION, "She saw the sea far away yesterday.")

  const html = await exportChapter(context, book.id)
  expect(html.match(/href="[^"]*#note"/g)).toHaveLength(2)
  expect(html.replace(/<[^>]+>|1/g, "")).toContain("She saw the sea far away yesterday.")
})

test("keeps an edit through Retranslate", async () => {
  const { context, book } = await createFrenchBook([PLAIN_CHAPTER])
  await editPassage(context, book.id, LOCATION, "My version.")

  await retranslateBook(context, book.id)
  await context.translationQueue.waitUntilIdle()

  expect((await loadPassage(context, book.id, LOCATION)).translation).toBe("My version.")
})

test("reverts to the engine's translation", async () => {
  const { context, book } = await createFrenchBook([PLAIN_CHAPTER])
  const expectedPassage = await loadPassage(context, book.id, LOCATION)
  await editPassage(context, book.id, LOCATION, "My version.")

  await revertPassage(context, book.id, LOCATION)

  expect(await loadPassage(context, book.id, LOCATION)).toEqual(expectedPassage)
})

test("stores no edit for the engine's own text", async () => {
  const { context, book } = await createFrenchBook([PLAIN_CHAPTER])

  await editPassage(context, book.id, LOCATION, "[fr→en] Elle ouvrit la valise bleue.\n")

  expect((await loadPassage(context, book.id, LOCATION)).isEdited).toBe(false)
})

test("rejects a blank edit", async () => {
  const { context, book } = await createFrenchBook([PLAIN_CHAPTER])

  await expect(editPassage(context, book.id, LOCATION, " \n")).rejects.toThrow("plainText is blank")
})
