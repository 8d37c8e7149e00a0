import fs from "node:fs"
import { join } from "node:path"
import { readEpub } from "@dev/testing/exported-epub"
import { openLibraryDirectory } from "@dev/testing/library-directory"
import { createTemporaryDirectory, createTestContext, setPro, translateTestBook } from "@dev/testing/test-context"
import { expectCountersToMatchRows, readBook } from "@dev/testing/translation-fixtures"
import { unzipSync } from "fflate"
import { listBooks } from "@/db/book-repository"
import { listBookmarks } from "@/db/bookmark-repository"
import { listExportRecords } from "@/db/export-repository"
import { listGlossaryTerms } from "@/db/glossary-repository"
import { listSavedWords } from "@/db/word-repository"
import { exportBook } from "./export/export-book"
import { getFreeExportsLeft } from "./export/export-records"
import { loadPreferences } from "./preferences"
import { openBook } from "./reading/open-book"
import { renderBookPart } from "./reading/part-rendering"
import { getResourceDirectory } from "./storage-paths"

const FIXTURE_DIRECTORY = join(__dirname, "../../dev/testing/stored-libraries")
const FIXTURE_NAMES = fs.readdirSync(FIXTURE_DIRECTORY).filter((name) => name.endsWith(".zip"))
const LOCATION = { spineIndex: 1, segmentOrder: 1, characterOffset: 4 }

test("the current schema has a stored library", async () => {
  const [{ user_version }] = await (await createTestContext()).database.getRows("PRAGMA user_version")

  expect(FIXTURE_NAMES).toContain(`schema-${user_version}.zip`)
})

describe.each(FIXTURE_NAMES)("a launch on %s", (fixtureName) => {
  let connection
  let context
  let book
  let pausedBook

  beforeEach(async () => {
    const directory = createTemporaryDirectory()
    for (const [path, bytes] of Object.entries(unzipSync(fs.readFileSync(join(FIXTURE_DIRECTORY, fixtureName))))) {
      fs.mkdirSync(join(directory, path, ".."), { recursive: true })
      fs.writeFileSync(join(directory, path), bytes)
    }
    const library = openLibraryDirectory(directory)
    connection = library.connection
    context = await createTestContext({ database: library.database, fileStorage: library.fileStorage })
    await context.translationQueue.waitUntilIdle()
    const books = await listBooks(context.database)
    book = books.find(({ originalTitle }) => originalTitle === "Le Voyage")
    pausedBook = books.find(({ originalTitle }) => originalTitle === "Le Retour")
  })

  afterEach(() => connection.close())

  test("lists the books with their progress", async () => {
    expect(book).toMatchObject({ status: "translated", sourceLang: "fr", targetLang: "en", translatedCount: 6 })
    expect(pausedBook).toMatchObject({ status: "paused", segmentCount: 30, translatedCount: 20 })
    await expectCountersToMatchRows(context)
  })

  test("keeps the cover and the resources", async () => {
    const resourcePaths = ["map.png", "style.css"].map((name) => `${getResourceDirectory(book.id)}/OEBPS/${name}`)

    for (const path of [book.coverPath, ...resourcePaths]) expect(await context.fileStorage.hasFile(path)).toBe(true)
  })

  test("keeps the preferences", async () => {
    expect(await loadPreferences(context)).toMatchObject({ theme: "dark", fontSize: 21, defaultTargetLang: "de" })
  })

  test("keeps the glossary, the bookmark and the saved word", async () => {
    const { database } = context

    expect(await listGlossaryTerms(database, book.id)).toMatchObject([{ sourceText: "Solène", targetText: "Selena" }])
    expect(await listBookmarks(database, book.id)).toMatchObject([LOCATION])
    expect(await listSavedWords(database)).toMatchObject([{ bookId: book.id, text: "boat", translation: "bateau" }])
  })

  test("keeps the export, and the free export that it spent", async () => {
    const [{ filePath }] = await listExportRecords(context.database, book.id)

    expect((await readEpub(await context.fileStorage.readBytes(filePath))).paths).toContain("OEBPS/chapter-2.xhtml")
    expect(await getFreeExportsLeft(context)).toBe(2)
  })

  test("opens the book at its reading position", async () => {
    expect((await openBook(context, book.id)).position).toEqual({ ...LOCATION, mode: "translation" })
  })

  test("renders the translation with its markup, glossary term and edit", async () => {
    const { parts } = (await openBook(context, book.id)).outline

    const [first, second] = await Promise.all(
      parts.map((part) => renderBookPart(context, part, { ...book, mode: "translation" })),
    )

    expect(first.bodyHtml).toContain(
      'Selena regarde <em>la mer</em> depuis <a href="chapter-2.xhtml#quai">le quai</a>.',
    )
    expect(second.bodyHtml).toContain("The boat has left.")
  })

  test("exports the book with both languages", async () => {
    await setPro(context, true)

    const { filePath } = await exportBook(context, { bookId: book.id, mode: "bilingual" })

    const epub = await readEpub(await context.fileStorage.readBytes(filePath))
    expect(epub.readText("OEBPS/chapter-2.xhtml")).toMatch(/Le bateau est déjà parti\..*The boat has left\./)
  })

  test("resumes the paused book with its 10 remaining segments", async () => {
    await translateTestBook(context, pausedBook.id)

    expect(context.translationEngine.receivedBatches[0]).toHaveLength(10)
    expect(await readBook(context, pausedBook.id)).toMatchObject({ status: "translated", translatedCount: 30 })
  })
})
