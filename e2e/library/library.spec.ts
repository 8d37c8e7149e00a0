import { expect, test } from "../support/fixtures"
import {
  answerAlert,
  buildLongEpub,
  chooseMenuItem,
  getBookCard,
  getButton,
  setReadingProgress,
} from "./library-helpers"

test("shows each book's languages and status", async ({ app, page }) => {
  await app.loadSampleLibrary()
  await page.setViewportSize({ width: 1024, height: 768 })

  for (const name of [
    /French → English, Translated$/,
    /German → English, Translating 0%$/,
    /Japanese → English, Waiting for language$/,
    /Spanish → English, Paused at \d+%$/,
    /Italian → English, Failed$/,
    /Arabic → English, Ready$/,
  ]) {
    await expect(page.getByRole("button", { name })).toBeVisible()
  }
})

test("search narrows the library, and says when nothing matches", async ({ app, page }) => {
  await app.addBook("fr")
  await app.addBook("de")
  await getButton(page, "Search library").click()

  await page.getByRole("searchbox").fill("marees")
  await expect(getBookCard(page, "Der letzte Zug nach Winterau")).toBeHidden()
  await expect(getBookCard(page, "La Gardienne des marées")).toBeVisible()

  await page.getByRole("searchbox").fill("Atlantis")
  await expect(page.getByText("No matching books")).toBeVisible()
})

test("remembers the layout and the order after a restart", async ({ app, page }) => {
  await app.addBook("de")
  await app.addBook("fr")
  await chooseMenuItem(page, "Sort and layout", "Show as list")
  await chooseMenuItem(page, "Sort and layout", "Sort by title")
  await page.evaluate(() => window.twinleaf.runtime.database.getRows("SELECT 1"))

  await app.restart()

  const firstRow = await getBookCard(page, "Der letzte Zug nach Winterau").boundingBox()
  const secondRow = await getBookCard(page, "La Gardienne des marées").boundingBox()
  expect(secondRow.y).toBeGreaterThan(firstRow.y)
})

test("a long press offers Rename, which refuses a blank title", async ({ app, page }) => {
  await app.addBook(await buildLongEpub(1))
  await getBookCard(page, "Le Train de nuit").click({ delay: 900 })
  await page.getByRole("menuitem", { name: "Rename" }).click()

  await page.getByRole("textbox", { name: "Title" }).fill(" ")
  await getButton(page, "Save").click()
  await expect(page.getByText("Enter a title.")).toBeVisible()

  await page.getByRole("textbox", { name: "Title" }).fill("Night Train")
  await getButton(page, "Save").click()
  await expect(getBookCard(page, "Night Train")).toBeVisible()
})

test("dismissing Rename asks before it discards the typed title", async ({ app, page }) => {
  await app.addBook(await buildLongEpub(1))
  await chooseMenuItem(page, "More actions for Le Train de nuit", "Rename")
  await page.getByRole("textbox", { name: "Title" }).fill("Night Train")

  await getButton(page, "Close").click()
  await answerAlert(page, "Keep editing")

  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Night Train")
})

test("Delete removes a book only after a confirmation", async ({ app, page }) => {
  await app.addBook(await buildLongEpub(1))

  await chooseMenuItem(page, "More actions for Le Train de nuit", "Delete")
  await answerAlert(page, "Cancel")
  await expect(getBookCard(page, "Le Train de nuit")).toBeVisible()

  await chooseMenuItem(page, "More actions for Le Train de nuit", "Delete")
  await answerAlert(page, "Delete")
  await expect(page.getByText("No books yet")).toBeVisible()
})

test("Continue reading opens the book that was read last", async ({ app, page }) => {
  const bookId = await app.addBook("fr", { status: "translated" })
  await app.addBook("de", { status: "translated" })
  await setReadingProgress(page, bookId, 0.64)

  await getButton(page, "Continue reading, La Gardienne des marées, 64% read").click()

  await expect(page).toHaveURL(`/book/${bookId}/read`)
})
