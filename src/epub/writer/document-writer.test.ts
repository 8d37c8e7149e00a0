import { FRENCH_PARAGRAPH, PNG_BYTES } from "@dev/testing/build-epub"
import { CHAPTER_PATH, exportTestEpub, PACKAGE_PATH } from "@dev/testing/exported-epub"

const BODY = `<p id="début">${FRENCH_PARAGRAPH}</p>`

async function exportElement(html, name, options = {}) {
  const epub = await exportTestEpub({ chapters: [`${BODY}<div>${html}</div>`, BODY], ...options })
  return epub.findAll(CHAPTER_PATH, name)[0]?.attributes
}

test("sets the target's language and direction on the root", async () => {
  const epub = await exportTestEpub({}, { targetLang: "ar" })

  expect(epub.readText(CHAPTER_PATH)).toMatch(/<html [^>]* lang="ar" xml:lang="ar" dir="rtl">/)
})

test("marks a bilingual export's original with the source language", async () => {
  const epub = await exportTestEpub({}, { mode: "bilingual" })

  expect(epub.findAll(CHAPTER_PATH, "span").map(({ attributes, text }) => [attributes.lang, text])).toEqual([
    ["fr", FRENCH_PARAGRAPH],
    ["en", `[fr→en] ${FRENCH_PARAGRAPH}`],
  ])
})

test("writes every part of a long chapter", async () => {
  const epub = await exportTestEpub({ chapters: [`<section>${`<p>${FRENCH_PARAGRAPH}</p>`.repeat(2500)}</section>`] })

  expect(epub.findAll(CHAPTER_PATH, "section").map(({ children }) => children.length)).toEqual([2500])
})

test("removes vertical writing from a style element", async () => {
  const head = "<style>html { writing-mode: vertical-rl } p > b { color: red }</style>"

  const epub = await exportTestEpub({ chapters: [{ body: BODY, head }] })

  expect(epub.findAll(CHAPTER_PATH, "style")[0].text).toBe("html{}\np>b{color:red}")
})

test("mirrors a style attribute for a target of the other direction", async () => {
  const chapters = [`<p style="text-align: left">${FRENCH_PARAGRAPH}</p>`]

  const epub = await exportTestEpub({ chapters }, { targetLang: "he" })

  expect(epub.findAll(CHAPTER_PATH, "p")[0].attributes.style).toBe("text-align:start")
})

test.each([
  ["a link to an element", "chapter-2.xhtml#d%C3%A9but", "chapter-2.xhtml#d%C3%A9but"],
  ["a link in the wrong case", "./Chapter-2.XHTML", "chapter-2.xhtml"],
  ["a link to a missing element", "chapter-2.xhtml#gone", "chapter-2.xhtml"],
  ["a link to a missing element of the same document", "#gone", undefined],
  ["a link to a missing document", "gone.xhtml", undefined],
  ["a URL with a space", "https://example.org/a b?c=1&amp;d=100%", "https://example.org/a%20b?c=1&d=100%25"],
  ["a URL without a host", "http://", undefined],
])("repairs %s", async (_, href, expectedHref) => {
  const attributes = await exportElement(`<a id="link" href="${href}">Voir</a>`, "a")

  expect(attributes).toEqual({ id: "link", href: expectedHref })
})

test("leaves markup that is quoted in the text alone", async () => {
  const epub = await exportTestEpub({ chapters: [`${BODY}<pre>&lt;a href="gone.xhtml"&gt;</pre>`] })

  expect(epub.findAll(CHAPTER_PATH, "pre")[0].text).toBe('<a href="gone.xhtml">')
})

test("replaces a missing image with an empty one that keeps its alternative text", async () => {
  const attributes = await exportElement('<img src="gone.png" alt="Carte"/>', "img")

  expect(attributes).toEqual({ src: expect.stringMatching(/^data:image\/gif/), alt: "Carte" })
})

test("removes the link to a missing stylesheet", async () => {
  const epub = await exportTestEpub({ chapters: [{ body: BODY, head: '<link rel="stylesheet" href="gone.css"/>' }] })

  expect(epub.findAll(CHAPTER_PATH, "link")).toEqual([])
})

test("renames a file whose name EPUB forbids, and its references", async () => {
  const epub = await exportTestEpub({
    chapters: [`${BODY}<img src="a*b.png" alt=""/>`],
    resources: [{ path: "a*b.png", mediaType: "image/png", content: PNG_BYTES }],
  })

  expect(epub.paths).toContain("OEBPS/a_2ab.png")
  expect(epub.findAll(CHAPTER_PATH, "img")[0].attributes.src).toBe("a_2ab.png")
  expect(epub.readText(PACKAGE_PATH)).toContain('href="a_2ab.png"')
})
