import { buildXhtml } from "@dev/testing/build-epub"
import { createTestContext, importTestBook } from "@dev/testing/test-context"
import { findAdjacentPart, findLocationAtProgress, findPart, findSectionIndex, loadBookOutline } from "./book-outline"
import { PageCounter } from "./page-counter"

const PARAGRAPH = `<p>${"Le train entra en gare. ".repeat(40).trim()}</p>`

async function loadOutline(options) {
  const context = await createTestContext()
  const book = await importTestBook(context, options)
  return { context, outline: await loadBookOutline(context, book.id) }
}

function buildContents(fragments) {
  const items = fragments.map((fragment) => `<li><a href="chapter-1.xhtml#${fragment}">Titre ${fragment}</a></li>`)
  return { "OEBPS/nav.xhtml": buildXhtml(`<nav epub:type="toc"><ol>${items.join("")}</ol></nav>`) }
}

describe("sections inside one document", () => {
  const body = `<h1 id="a">Un</h1>${PARAGRAPH.repeat(3)}<h1 id="b">Livre</h1><h2 id="c">Deux</h2>${PARAGRAPH}`
  const options = { chapters: [body], files: buildContents(["a", "b", "c"]) }

  it("assigns each passage to the entry that precedes it", async () => {
    const { outline } = await loadOutline(options)
    const indexes = [0, 3, 4, 6].map((segmentOrder) => findSectionIndex(outline, { spineIndex: 0, segmentOrder }))
    expect(indexes).toEqual([0, 0, 1, 2])
  })

  it("starts a page after a long section but not after a bare title", async () => {
    const { outline } = await loadOutline(options)
    expect(outline.sections.map((section) => section.startsPage)).toEqual([false, true, false])
  })
})

it("weights progress by text length rather than by chapter count", async () => {
  const { context, outline } = await loadOutline({ chapters: [PARAGRAPH, PARAGRAPH.repeat(9)] })
  expect(await findLocationAtProgress(context, outline, 0.55)).toMatchObject({ spineIndex: 1, segmentOrder: 4 })
})

it("maps progress 0 and 1 to the first and the last passage", async () => {
  const { context, outline } = await loadOutline({ chapters: [PARAGRAPH, PARAGRAPH.repeat(2)] })
  expect(await findLocationAtProgress(context, outline, 0)).toMatchObject({ spineIndex: 0, segmentOrder: 0 })
  expect(await findLocationAtProgress(context, outline, 1)).toMatchObject({ spineIndex: 1, segmentOrder: 1 })
})

it("skips a non-linear document when paging", async () => {
  const chapters = [PARAGRAPH, { body: PARAGRAPH, itemrefAttributes: 'linear="no"' }, PARAGRAPH]
  const { outline } = await loadOutline({ chapters })
  const [first, , last] = outline.parts
  expect(findAdjacentPart(outline, first, 1)).toBe(last)
  expect(findAdjacentPart(outline, last, -1)).toBe(first)
})

it("yields the nearest part for a location outside the book", async () => {
  const { outline } = await loadOutline({ chapters: [PARAGRAPH, PARAGRAPH] })
  expect(findPart(outline, { spineIndex: 99, segmentOrder: 0 }).index).toBe(1)
  expect(findPart(outline, { spineIndex: -1, segmentOrder: 0 }).index).toBe(0)
})

describe("page numbers of a chapter that spans two documents", () => {
  const options = { chapters: [PARAGRAPH.repeat(4), { body: PARAGRAPH.repeat(8), title: null }, PARAGRAPH, PARAGRAPH] }
  const describePages = (pageCount, layoutRevision = 0) => ({
    sectionPageIndex: 0,
    sectionPageCount: pageCount,
    partPageCount: pageCount,
    layoutRevision,
  })

  it("estimates the document that is not laid out from its length", async () => {
    const { outline } = await loadOutline(options)
    const indicator = new PageCounter(outline).getIndicator(outline.parts[1], 0, describePages(10))
    expect(indicator).toEqual({ pageNumber: 6, pageCount: 15 })
  })

  it("uses a measured count until the layout changes", async () => {
    const { outline } = await loadOutline(options)
    const counter = new PageCounter(outline)
    counter.getIndicator(outline.parts[0], 0, describePages(7))
    expect(counter.getIndicator(outline.parts[1], 0, describePages(10)).pageNumber).toBe(8)
    expect(counter.getIndicator(outline.parts[1], 0, describePages(20, 1)).pageNumber).toBe(11)
  })
})
