import { buildEpub } from "@dev/testing/build-epub"
import { expect } from "@playwright/test"
import { test } from "./support/harness-fixture"
import { LANDSCAPE } from "./support/page-harness"
import { buildNovel, createChapterBody, createParagraphText, createParagraphTexts } from "./support/test-books"
import { removeWhitespace, type VisibleText } from "./support/visible-text"

const CHAPTER_TEXTS = [createParagraphTexts("a", 12), createParagraphTexts("b", 5)]
const CHAPTERS = CHAPTER_TEXTS.map((texts, index) => createChapterBody(`Chapitre ${index + 1}`, texts))
const BOOK_TEXT = removeWhitespace(CHAPTERS.join("").replace(/<[^>]+>/g, ""))

/** The fake engine only prefixes each text. */
function joinPages(pages: VisibleText[]): string {
  return pages
    .map(({ text }) => text)
    .join("")
    .replace(/\[fr→\w+\]/g, "")
}

function expectIntactPages(pages: VisibleText[]) {
  expect(pages.filter(({ text, imageCount }) => text === "" && imageCount === 0)).toEqual([])
  expect(pages.filter(({ clippedText, clippedImageCount }) => clippedText !== "" || clippedImageCount > 0)).toEqual([])
}

test("shows every character once, in order, across chapters", async ({ reader }) => {
  await reader.open(await buildEpub({ chapters: CHAPTERS }))
  const pages = await reader.readRemainingPages()
  expect(joinPages(pages)).toBe(BOOK_TEXT)
  expectIntactPages(pages)
})

test("shows the same pages in reverse when turning back", async ({ reader }) => {
  await reader.open(await buildNovel())
  const pages = await reader.readRemainingPages()
  for (const expectedPage of pages.slice(0, -1).reverse()) {
    await reader.turnPage(-1)
    expect(await reader.readVisibleText()).toEqual(expectedPage)
  }
})

test("shows every character once in two columns", async ({ reader }) => {
  await reader.open(await buildEpub({ chapters: CHAPTERS }))
  await reader.resize(LANDSCAPE)
  const columnLefts = await reader.driver.evaluate(() =>
    [...document.querySelector(".part[data-state=current]").shadowRoot.querySelectorAll("p")].flatMap((paragraph) =>
      [...paragraph.getClientRects()].map(({ left }) => left).filter((left) => left < innerWidth),
    ),
  )
  expect(new Set(columnLefts).size).toBe(2)
  const pages = await reader.readRemainingPages()
  expect(joinPages(pages)).toBe(BOOK_TEXT)
  expectIntactPages(pages)
})

test("shows every character once from right to left", async ({ reader }) => {
  await reader.open(await buildEpub({ chapters: CHAPTERS }), { targetLang: "ar" })
  const pages = await reader.readRemainingPages()
  expect(joinPages(pages)).toBe(BOOK_TEXT)
  expectIntactPages(pages)
})

test("shows each original and then its translation at the largest size without margins", async ({ reader }) => {
  const texts = createParagraphTexts("a", 4)
  await reader.open(await buildEpub({ chapters: [texts.map((text) => `<p>${text}</p>`).join("")] }))
  await reader.configure({ fontSize: 32, lineSpacing: 1, margin: 0 })
  await reader.waitForPage(() => reader.session.setMode("bilingual"))
  const pages = await reader.readRemainingPages()
  expect(joinPages(pages)).toBe(removeWhitespace(texts.map((text) => text + text).join("")))
  expectIntactPages(pages)
})

test("continues through the parts of a long chapter", async ({ reader }) => {
  const texts = createParagraphTexts("a", 230)
  await reader.open(await buildEpub({ chapters: [createChapterBody("Chapitre", texts)] }))
  await reader.configure({ fontSize: 12, lineSpacing: 1, margin: 0 })
  expect(reader.session.outline.parts.length).toBeGreaterThan(1)
  const pages = await reader.readRemainingPages()
  expect(joinPages(pages)).toBe(removeWhitespace(`Chapitre${texts.join("")}`))
  expect(reader.page).toMatchObject({ pageNumber: pages.length, pageCount: pages.length })
})

test("fits a tall image, continues a table and adds no page for trailing space", async ({ reader }) => {
  const rowTexts = Array.from({ length: 30 }, (_, index) => createParagraphText(`r${index}`, 1))
  const rows = rowTexts.map((text) => `<tr><td>${text}</td></tr>`).join("")
  const image = '<svg xmlns="http://www.w3.org/2000/svg" width="2000" height="6000"><circle r="900"/></svg>'
  await reader.open(
    await buildEpub({
      chapters: [`<img src="tall.svg" alt=""/><table width="900">${rows}</table><div>${"<br/>".repeat(40)}</div>`],
      resources: [{ path: "tall.svg", mediaType: "image/svg+xml", content: image }],
    }),
  )
  const pages = await reader.readRemainingPages()
  expect(pages[0].imageCount).toBe(1)
  expect(joinPages(pages)).toBe(removeWhitespace(rowTexts.join("")))
  expectIntactPages(pages)
})

test("overrides the publisher's colours, sizes and line heights", async ({ reader }) => {
  const head = "<style>#a.b { color: red !important; background: black; font: 9px/40px fantasy !important }</style>"
  const body = `<p id="a" class="b" style="font-size: 7px !important">${createParagraphText("a", 2)}</p>`
  await reader.open(await buildEpub({ chapters: [{ head, body }] }))
  await reader.configure({ fontSize: 20, lineSpacing: 1.5 })
  const style = await reader.driver.evaluate(() => {
    const paragraph = document.querySelector(".part").shadowRoot.querySelector("p")
    const { color, backgroundColor, fontSize, lineHeight, fontFamily } = getComputedStyle(paragraph)
    return { color, backgroundColor, fontSize, lineHeight, fontFamily }
  })
  expect(style).toEqual({
    color: "rgb(15, 10, 4)",
    backgroundColor: "rgba(0, 0, 0, 0)",
    fontSize: "20px",
    lineHeight: "30px",
    fontFamily: "serif",
  })
})
