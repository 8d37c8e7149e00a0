import fs from "node:fs"
import { tmpdir } from "node:os"
import { join, relative } from "node:path"
import type { Book } from "@/db/book-repository"
import { saveReadingPosition } from "@/db/reading-repository"
import { addBookmark } from "@/domain/bookmarks/bookmarks"
import { exportBook } from "@/domain/export/export-book"
import { saveTerm } from "@/domain/glossary/glossary-terms"
import { importBook } from "@/domain/library/import-book"
import { editPassage } from "@/domain/passages/passage"
import { savePreferences } from "@/domain/preferences"
import { createRuntime, type Runtime, startRuntime } from "@/domain/runtime"
import { pauseTranslation, startTranslation } from "@/domain/translation/translation-commands"
import { saveWord } from "@/domain/words/save-word"
import { FakeBilling } from "../../fakes/fake-billing"
import { FakeTranslationEngine } from "../../fakes/fake-translation-engine"
import { createNodeServices } from "../../node/node-services"
import { buildEpub, type EpubOptions, FRENCH_PARAGRAPH, PNG_BYTES, zipFiles } from "../build-epub"
import { openLibraryDirectory } from "../library-directory"

const TRANSLATED_BOOK: EpubOptions = {
  title: "Le Voyage",
  chapters: [
    {
      head: '<link rel="stylesheet" href="style.css"/>',
      body: `<h1>La gare</h1><p>${FRENCH_PARAGRAPH}</p><p><img src="map.png" alt=""/></p>
        <p>Solène regarde <em>la mer</em> depuis <a href="chapter-2.xhtml#quai">le quai</a>.</p>`,
    },
    '<h1>Le quai</h1><p id="quai">Le bateau est déjà parti.</p><p>Nous attendons la marée.</p>',
  ],
  resources: [
    { path: "cover.png", mediaType: "image/png", content: PNG_BYTES, properties: "cover-image" },
    { path: "map.png", mediaType: "image/png", content: PNG_BYTES },
    { path: "style.css", mediaType: "text/css", content: "p { margin: 0 }" },
  ],
}

/** One batch of its 30 paragraphs is translated. */
const PAUSED_BOOK: EpubOptions = {
  title: "Le Retour",
  version: 2,
  chapters: [`<p>${FRENCH_PARAGRAPH}</p>`.repeat(30)],
}

async function addBook(runtime: Runtime, options: EpubOptions): Promise<Book> {
  const bytes = await buildEpub(options)
  const path = "../picked.epub"
  await runtime.fileStorage.writeFile(path, bytes)
  const document = { uri: runtime.fileStorage.getUri(path), name: "book.epub", sizeBytes: bytes.length }
  const book = await importBook(runtime, document, { targetLang: "en" })
  await runtime.fileStorage.deletePath(path)
  return book
}

async function addTranslatedBook(runtime: Runtime): Promise<void> {
  const book = await addBook(runtime, TRANSLATED_BOOK)
  await saveTerm(runtime, book.id, { sourceText: "Solène", targetText: "Selena" })
  await startTranslation(runtime, book.id)
  await runtime.translationQueue.waitUntilIdle()

  const location = { spineIndex: 1, segmentOrder: 1, characterOffset: 4 }
  const sentence = "The boat has left."
  await editPassage(runtime, book.id, location, sentence)
  await addBookmark(runtime, book.id, { location, progress: 0.75 })
  await saveWord(runtime, book, { ...location, side: "translation", text: "boat", sentence }, "bateau")
  await saveReadingPosition(runtime.database, book.id, { ...location, mode: "translation" }, 0.75)
  await exportBook(runtime, { bookId: book.id, mode: "translation" })
}

async function addPausedBook(runtime: Runtime): Promise<void> {
  const { id } = await addBook(runtime, PAUSED_BOOK)
  const firstBatch = new Promise<void>((resolve) => {
    runtime.events.subscribe((event) => event.type === "segmentsChanged" && resolve())
  })
  await startTranslation(runtime, id)
  await firstBatch
  await pauseTranslation(runtime, id)
  await runtime.translationQueue.waitUntilIdle()
}

function readFiles(directory: string): Record<string, Uint8Array> {
  const paths = fs
    .readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
  return Object.fromEntries(paths.map((path) => [relative(directory, path), fs.readFileSync(path)]))
}

/** Writes a small library through the app's use cases, and keeps it as `schema-<user_version>.zip`. */
async function writeStoredLibrary(): Promise<void> {
  const directory = fs.mkdtempSync(join(tmpdir(), "twinleaf-"))
  const { connection, ...storage } = openLibraryDirectory(directory)
  // The delay lets the pause commit before the second batch.
  const services = createNodeServices(connection, directory, new FakeTranslationEngine({ delayMs: 100 }))
  const runtime = createRuntime({ ...services, ...storage, billing: new FakeBilling() })
  const stopRuntime = await startRuntime(runtime)
  await savePreferences(runtime, { theme: "dark", fontSize: 21, defaultTargetLang: "de" })
  await addTranslatedBook(runtime)
  await addPausedBook(runtime)
  const [row] = await connection.getRows<{ user_version: number }>("PRAGMA user_version")
  stopRuntime()
  connection.close()

  fs.writeFileSync(join(__dirname, `schema-${row?.user_version}.zip`), await zipFiles(readFiles(directory)))
  fs.rmSync(directory, { recursive: true })
}

void writeStoredLibrary()
