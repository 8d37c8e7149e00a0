import type { Page } from "@playwright/test"
import { expect, test } from "../support/fixtures"
import { answerAlert, buildLongEpub, getBookCard, getButton, pickFiles } from "./library-helpers"

/** Every import waits at its first step until `window` receives the event "resume-import". */
function suspendImports(page: Page): Promise<void> {
  return page.evaluate(() => {
    const { fileStorage } = window.twinleaf.runtime
    const copyFromUri = fileStorage.copyFromUri.bind(fileStorage)
    const resumption = new Promise((resolve) => window.addEventListener("resume-import", resolve))
    fileStorage.copyFromUri = (sourceUri, path) => resumption.then(() => copyFromUri(sourceUri, path))
  })
}

test("several picked files are imported in turn, and the first appears at once", async ({ app, page }) => {
  await suspendImports(app.page)
  await pickFiles(page, {
    "train.epub": await buildLongEpub(1),
    "gare.epub": await buildLongEpub(2, { title: "La Gare" }),
  })
  await expect(getButton(page, "train, Importing")).toBeDisabled()
  await expect(page.getByText("Importing 1 of 2")).toBeVisible()

  await page.evaluate(() => window.dispatchEvent(new Event("resume-import")))

  await expect(getBookCard(page, "Le Train de nuit")).toContainText("Ready")
  await expect(getBookCard(page, "La Gare")).toContainText("Ready")
  await expect(page.getByText(/^Importing/)).toBeHidden()
})

test("importing a file again offers the existing book", async ({ app, page }) => {
  const bytes = await buildLongEpub(1)
  const bookId = await app.addBook(bytes)

  await pickFiles(page, { "renamed.epub": bytes })
  await answerAlert(page, "Open book")

  await expect(page).toHaveURL(`/book/${bookId}`)
})

for (const startRoute of ["/settings", "/fonts"]) {
  test(`a file opened from another app while on ${startRoute} is imported once`, async ({ app, page }) => {
    await app.openRoute(startRoute)
    const uri = await page.evaluate(
      (bytes) => URL.createObjectURL(new Blob([Uint8Array.from(bytes)])),
      [...(await buildLongEpub(1))],
    )

    await app.openRoute(`/import?uri=${encodeURIComponent(uri)}`)

    await expect(page.getByRole("alert")).toHaveText("Added “Le Train de nuit”")
    await expect(getBookCard(page, "Le Train de nuit")).toBeVisible()
    await expect(page.getByRole("alertdialog")).toBeHidden()
  })
}
