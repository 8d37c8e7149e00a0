import { buildEpub } from "@dev/testing/build-epub"
import {
  answerAlert,
  buildLongEpub,
  chooseMenuItem,
  getBookCard,
  getButton,
  pickFiles,
  setReadingProgress,
} from "../library/library-helpers"
import { defineScenes } from "../support/screenshots"

defineScenes("library", async (app, capture) => {
  const { page } = app
  await capture("library-empty", { isMain: true })

  const bookIds = await app.loadSampleLibrary()
  await capture("library-grid", { isMain: true })

  await setReadingProgress(page, bookIds.de, 0.08)
  await setReadingProgress(page, bookIds.fr, 0.64)
  await capture("library-continue-reading", { isMain: true })

  await app.addBook(await buildLongEpub(1))
  await app.setPreferences({ libraryLayout: "list" })
  await capture("library-list", { isMain: true })

  await app.setPreferences({ libraryLayout: "grid" })
  await getButton(page, "Sort and layout").click()
  await capture("library-view-menu")
  await page.keyboard.press("Escape")

  await getButton(page, "Search library").click()
  await page.getByRole("searchbox").fill("le")
  await capture("library-search")
  await page.getByRole("searchbox").fill("Atlantis")
  await capture("library-no-results")
})

defineScenes("library book menu", async (app, capture) => {
  const { page } = app
  await app.addBook(await buildLongEpub(1, { title: "Mémoires d'un aiguilleur de la Compagnie du Nord" }))
  await app.addBook(await buildLongEpub(1), { status: "translated" })
  await getBookCard(page, "Le Train de nuit").click({ delay: 900 })
  await capture("library-book-menu")

  await page.getByRole("menuitem", { name: "Rename" }).click()
  await capture("library-rename")
  await getButton(page, "Close").click()

  await chooseMenuItem(page, "More actions for Le Train de nuit", "Delete")
  await capture("library-delete")
})

defineScenes("library loading", async (app, capture) => {
  const { page } = app
  await page.evaluate(() => {
    const { database, events } = window.twinleaf.runtime
    database.getRows = () => Promise.reject(new Error("the scene makes every read fail"))
    events.emit({ type: "libraryChanged" })
  })
  await capture("library-error")

  // A launch into Settings has not read the books yet.
  await app.openRoute("/settings")
  await page.waitForURL("/settings")
  await app.restart()
  await page.evaluate(() => {
    window.twinleaf.runtime.database.getRows = () => new Promise(() => undefined)
  })
  await app.openRoute("/")
  await page.getByRole("progressbar", { name: "Loading your library" }).waitFor()
  await capture("library-loading")
})

defineScenes("import", async (app, capture) => {
  const { page } = app
  const bytes = await buildLongEpub(1)
  await app.addBook("fr")
  await app.addBook(bytes)

  await pickFiles(page, { "train.epub": bytes })
  await capture("import-duplicate")
  await answerAlert(page, "Cancel")

  const fixedLayout = await buildEpub({ metadata: '<meta property="rendition:layout">pre-paginated</meta>' })
  await pickFiles(page, { "comic.epub": fixedLayout, "notes.epub": new Uint8Array(64) })
  await page.getByRole("alertdialog").waitFor()
  await capture("import-errors")
  await answerAlert(page, "OK")

  await pickFiles(page, { "damaged.epub": await buildLongEpub(3, { files: { "OEBPS/chapter-2.xhtml": null } }) })
  await page.getByRole("alertdialog").waitFor()
  await capture("import-unreadable-chapters")
  await answerAlert(page, "OK")

  await page.evaluate(() => {
    const { fileStorage } = window.twinleaf.runtime
    fileStorage.getAvailableBytes = async () => 0
    fileStorage.copyFromUri = () => new Promise(() => undefined)
  })
  await pickFiles(page, { "Les Quais.epub": await buildLongEpub(4), "La Gare.epub": await buildLongEpub(5) })
  await capture("import-low-storage")
  await answerAlert(page, "Import anyway")
  await capture("import-in-progress")
})
