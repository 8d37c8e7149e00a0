import { FRENCH_PARAGRAPH } from "@dev/testing/build-epub"
import { createTestContext, importTestBook, translateTestBook } from "@dev/testing/test-context"
import { loadBookOutline } from "./book-outline"
import { resolveLink } from "./links"
import { loadNote } from "./notes"

const NOTES = `<h1>Notes</h1>
  <aside id="semantic"><p>Première partie.</p><p>Seconde <i>partie</i>. <a href="../chapter-1.xhtml">↩︎</a></p></aside>
  <div class="footnote"><p><a id="anchored"/>Une ancre.</p><p>Sa suite.</p></div>
  <p><a id="bare"/>Une note seule.</p><p>Une autre note.</p>`

async function openTestBook() {
  const context = await createTestContext()
  const chapters = [`<p>${FRENCH_PARAGRAPH}</p>`, { path: "fin/mes notes.xhtml", body: NOTES }]
  const book = await importTestBook(context, { chapters })
  const outline = await loadBookOutline(context, book.id)
  const resolve = (href) => resolveLink(context, outline, outline.parts[0], href)
  const readNote = async (id) => loadNote(context, outline, (await resolve(`fin/mes%20notes.xhtml#${id}`)).target)
  return { context, book, resolve, readNote }
}

it("resolves an encoded path and a fragment to a passage", async () => {
  const { resolve } = await openTestBook()
  expect(await resolve("fin/mes%20notes.xhtml#bare")).toMatchObject({ target: { spineIndex: 1, segmentOrder: 5 } })
})

it("resolves an unknown fragment to the start of its document", async () => {
  const { resolve } = await openTestBook()
  expect(await resolve("fin/mes%20notes.xhtml#none")).toMatchObject({ target: { spineIndex: 1, segmentOrder: 0 } })
})

it.each(["https://example.invalid/a", "mailto:a@example.invalid"])("offers to open %s", async (url) => {
  const { resolve } = await openTestBook()
  expect(await resolve(url)).toEqual({ type: "external", url })
})

it.each(["", "#none", "missing.xhtml", "javascript:void(0)", "tel:123", "file:///a"])("refuses %j", async (href) => {
  const { resolve } = await openTestBook()
  expect(await resolve(href)).toEqual({ type: "broken" })
})

it.each([
  ["semantic", ["Première partie.", "Seconde partie."]],
  ["anchored", ["Une ancre.", "Sa suite."]],
  ["bare", ["Une note seule."]],
])("reads exactly the passages of the %s note", async (id, expectedTexts) => {
  const { readNote } = await openTestBook()
  expect((await readNote(id)).map((passage) => passage.originalText)).toEqual(expectedTexts)
})

it("gives a note's translation once it exists", async () => {
  const { context, book, readNote } = await openTestBook()
  expect(await readNote("bare")).toMatchObject([{ translatedText: null }])
  await translateTestBook(context, book.id)
  expect(await readNote("bare")).toMatchObject([{ translatedText: "[fr→en] Une note seule." }])
})
