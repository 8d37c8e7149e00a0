import { buildEpub, buildXhtml, type EpubOptions, FRENCH_PARAGRAPH, PNG_BYTES } from "@dev/testing/build-epub"
import { setDeclaredField } from "@dev/testing/damage-zip"
import { createPickedDocument, createTestContext, importTestBook, listRecordedEvents } from "@dev/testing/test-context"
import { listBooks } from "@/db/book-repository"
import { findPartContent, listChapterParts } from "@/db/chapter-part-repository"
import { getChapterId, listChapters } from "@/db/chapter-repository"
import { listNavigationEntries } from "@/db/navigation-repository"
import { listSegments } from "@/db/segment-repository"
import { importBook } from "./import-book"

const TEXT = `<p>${FRENCH_PARAGRAPH}</p>`

async function importEpub(epub: EpubOptions | Uint8Array) {
  const context = await createTestContext()
  return { context, database: context.database, book: await importTestBook(context, epub) }
}

function replaceNav(listItems: string): EpubOptions["files"] {
  return { "OEBPS/nav.xhtml": buildXhtml(`<nav epub:type="toc"><ol>${listItems}</ol></nav>`) }
}

describe("book", () => {
  test("imports a French book as ready", async () => {
    const { book } = await importEpub({ chapters: [TEXT, TEXT + TEXT] })

    expect(book).toMatchObject({
      title: "Le Voyage",
      author: "Claire Martin",
      status: "ready",
      sourceLang: "fr",
      targetLang: "en",
      segmentCount: 3,
      textLength: 3 * FRENCH_PARAGRAPH.length,
      unreadableHrefs: [],
    })
  })

  test("announces the book under its file name, then its title, then as ready", async () => {
    const context = await createTestContext()
    const snapshots: ReturnType<typeof listBooks>[] = []
    context.events.subscribe(({ type }) => type === "libraryChanged" && snapshots.push(listBooks(context.database)))

    await importTestBook(context)

    expect(await Promise.all(snapshots)).toMatchObject([
      [{ title: "book", status: "importing" }],
      [{ title: "Le Voyage", status: "importing" }],
      [{ title: "Le Voyage", status: "ready" }],
    ])
  })

  test("names a book without a title after its file", async () => {
    const context = await createTestContext()
    const document = createPickedDocument(await buildEpub({ title: " " }), "Mon livre.EPUB")

    expect((await importBook(context, document, { targetLang: "en" })).title).toBe("Mon livre")
  })

  test("keeps the original archive unchanged", async () => {
    const bytes = await buildEpub()

    const { context, book } = await importEpub(bytes)

    expect(await context.fileStorage.readBytes(book.originalPath)).toEqual(bytes)
  })

  test("records an anonymous event", async () => {
    const { context } = await importEpub({})

    expect(await listRecordedEvents(context)).toEqual([{ name: "book_imported" }])
  })
})

describe("chapters", () => {
  test("stores every segment of a chapter that needs several parts and inserts", async () => {
    const texts = Array.from({ length: 2500 }, (_, index) => `"${index}" \\ ${FRENCH_PARAGRAPH} 😀`)

    const { database, book } = await importEpub({ chapters: [texts.map((text) => `<p>${text}</p>`).join("")] })

    const chapterId = getChapterId(book.id, 0)
    expect((await listChapterParts(database, chapterId)).length).toBeGreaterThan(1)
    expect((await listSegments(database, chapterId, 0, 2500)).map((segment) => segment.originalText)).toEqual(texts)
  })

  test("takes the title from the contents, or else from the heading", async () => {
    const body = `<h1>Titre</h1>${TEXT}`

    const { database, book } = await importEpub({
      chapters: [
        { body, title: "Libellé" },
        { body, title: null },
      ],
    })

    expect((await listChapters(database, book.id)).map((chapter) => chapter.title)).toEqual(["Libellé", "Titre"])
  })

  test.each([
    ["an image", { path: "la carte.png", mediaType: "image/png", content: PNG_BYTES }, 'src="la%20carte.png"'],
    [
      "an SVG",
      { path: "map.svg", mediaType: "image/svg+xml", content: '<?xml version="1.0"?><svg><circle r="4"/></svg>' },
      '<circle r="4"',
    ],
  ])("shows %s in the spine as a chapter", async (_, chapter, expectedHtml) => {
    const { database, book } = await importEpub({ chapters: [TEXT, chapter] })

    expect((await findPartContent(database, getChapterId(book.id, 1), 0))?.html).toContain(expectedHtml)
  })

  test.each<[string, EpubOptions]>([
    ["is missing", { files: { "OEBPS/chapter-1.xhtml": null } }],
    ["is binary", { files: { "OEBPS/chapter-1.xhtml": PNG_BYTES } }],
    [
      "declares an unsupported encoding",
      { files: { "OEBPS/chapter-1.xhtml": '<?xml version="1.0" encoding="HZ-GB-2312"?>' } },
    ],
  ])("reports a chapter that %s, and imports the others", async (_, options) => {
    const { database, book } = await importEpub({ chapters: [TEXT, TEXT], ...options })

    expect(book.unreadableHrefs).toEqual(["OEBPS/chapter-1.xhtml"])
    expect(await listChapters(database, book.id)).toMatchObject([{ spineIndex: 0, href: "OEBPS/chapter-2.xhtml" }])
  })

  test("reports a chapter whose data is damaged", async () => {
    const bytes = setDeclaredField(await buildEpub({ chapters: [TEXT, TEXT] }), "OEBPS/chapter-2.xhtml", "crc32", 1)

    expect((await importEpub(bytes)).book.unreadableHrefs).toEqual(["OEBPS/chapter-2.xhtml"])
  })

  test("reports a spine item that the manifest lacks", async () => {
    const transformPackage = (xml: string) => xml.replace("</spine>", '<itemref idref="epilogue"/></spine>')

    expect((await importEpub({ transformPackage })).book.unreadableHrefs).toEqual(["epilogue"])
  })
})

describe("contents", () => {
  test("points an entry at the segment of its fragment", async () => {
    const { database, book } = await importEpub({
      chapters: [TEXT, `${TEXT}${TEXT}<h2 id="end">Fin</h2>`],
      files: replaceNav('<li><a href="Chapter-2.xhtml#end">Fin</a></li>'),
    })

    expect(await listNavigationEntries(database, book.id)).toEqual([
      { order: 0, depth: 0, label: "Fin", translatedLabel: null, spineIndex: 1, fragment: "end", segmentOrder: 2 },
    ])
  })

  test("points an entry with an unknown fragment at the start of its chapter", async () => {
    const { database, book } = await importEpub({ files: replaceNav('<li><a href="chapter-1.xhtml#x">Un</a></li>') })

    expect(await listNavigationEntries(database, book.id)).toMatchObject([
      { spineIndex: 0, fragment: null, segmentOrder: 0 },
    ])
  })

  test("keeps a group heading and drops a dead link", async () => {
    const files = replaceNav(`<li><span>Partie</span><ol><li><a href="chapter-1.xhtml">Un</a></li></ol></li>
      <li><a href="removed.xhtml">Deux</a></li>`)

    const { database, book } = await importEpub({ files })

    expect(await listNavigationEntries(database, book.id)).toMatchObject([
      { label: "Partie", depth: 0, spineIndex: null },
      { label: "Un", depth: 1, spineIndex: 0 },
    ])
  })

  test("lists each run of chapter titles once when the book has no contents", async () => {
    const chapters = ["<h1>Un</h1>", "<h1>Un</h1>", "<h1>Deux</h1>"]

    const { database, book } = await importEpub({ navigation: "none", chapters })

    expect(await listNavigationEntries(database, book.id)).toMatchObject([
      { label: "Un", spineIndex: 0 },
      { label: "Deux", spineIndex: 2 },
    ])
  })

  test("stores the title and each label with letters once, in reading order", async () => {
    const chapters = ["Zèbre", "12", "Âne", "Zèbre"].map((title) => ({ title, body: TEXT }))

    const { database } = await importEpub({ navigation: "both", chapters })

    const rows = await database.getRows<{ text: string }>("SELECT original_text AS text FROM labels ORDER BY rowid")
    expect(rows.map((row) => row.text)).toEqual(["Le Voyage", "Zèbre", "Âne"])
  })
})
