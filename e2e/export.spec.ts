import { readFile } from "node:fs/promises"
import JSZip from "jszip"
import { exportAndShare, fillDiskForNextExport, spendFreeExports, suspendNextExport } from "./support/export-steps"
import { expect, test } from "./support/fixtures"

async function openExportScreen(app) {
  const bookId = await app.addBook("fr", { status: "translated" })
  await app.openRoute(`/book/${bookId}/export`)
  return bookId
}

async function buyPro(page) {
  await page.getByRole("button", { name: /^Buy Pro/ }).click()
  await page.getByRole("button", { name: "Continue" }).click()
}

test("shares an EPUB in the target language, and counts a double tap once", async ({ app, page }) => {
  await openExportScreen(app)
  await expect(page.getByText("3 of 3 free exports left")).toBeVisible()

  const pendingDownload = page.waitForEvent("download")
  await page.getByRole("button", { name: "Export EPUB" }).dblclick()
  const download = await pendingDownload

  const zip = await JSZip.loadAsync(await readFile(await download.path()))
  expect(download.suggestedFilename()).toMatch(/^[\w' ]+ \(Translated\)\.epub$/)
  expect(await zip.file(/\.opf$/)[0].async("string")).toContain("<dc:language>en</dc:language>")
  await expect(page.getByText("2 of 3 free exports left")).toBeVisible()
})

test("selects the locked bilingual mode after a purchase", async ({ app, page }) => {
  await openExportScreen(app)

  await page.getByRole("radio", { name: /Bilingual/ }).click()
  await buyPro(page)

  await expect(page.getByRole("radio", { name: /Bilingual/ })).toBeChecked()
  expect((await exportAndShare(app)).suggestedFilename()).toContain("(Bilingual)")
})

test("opens the paywall at 0 free exports, and exports after the purchase", async ({ app, page }) => {
  const bookId = await app.addBook("fr", { status: "translated" })
  await spendFreeExports(app, bookId, 3)
  await app.openRoute(`/book/${bookId}/export`)
  await expect(page.getByText("0 of 3 free exports left")).toBeVisible()

  await page.getByRole("button", { name: "Unlock unlimited exports" }).click()
  await buyPro(page)

  await expect(page.getByText("Your book is ready")).toBeVisible()
})

test("spends nothing when the export is cancelled", async ({ app, page }) => {
  await openExportScreen(app)
  await suspendNextExport(app)
  await page.getByRole("button", { name: "Export EPUB" }).click()
  await expect(page.getByRole("progressbar", { name: "Creating your book…" })).toHaveAttribute("aria-valuenow", "100")

  await page.getByRole("button", { name: "Cancel" }).click()
  await page.evaluate(() => window.dispatchEvent(new Event("resume-export")))
  await exportAndShare(app)

  await expect(page.getByText("2 of 3 free exports left")).toBeVisible()
})

test("explains a full disk, and exports on Retry", async ({ app, page }) => {
  await openExportScreen(app)
  await fillDiskForNextExport(app)

  await page.getByRole("button", { name: "Export EPUB" }).click()
  await expect(page.getByRole("alert")).toContainText("out of storage")
  await page.getByRole("button", { name: "Retry" }).click()

  await expect(page.getByText("2 of 3 free exports left")).toBeVisible()
})

test("shares an earlier export from the book's details", async ({ app, page }) => {
  const bookId = await app.addBook("fr", { status: "translated" })
  await spendFreeExports(app, bookId, 1)
  await app.openRoute(`/book/${bookId}`)

  const download = page.waitForEvent("download")
  await page.getByRole("button", { name: "Share Translation · English" }).click()

  expect((await download).suggestedFilename()).toContain("(Translated)")
})

test("deletes an earlier export after a confirmation", async ({ app, page }) => {
  const bookId = await app.addBook("fr", { status: "translated" })
  await spendFreeExports(app, bookId, 1)
  await app.openRoute(`/book/${bookId}`)

  await page.getByRole("button", { name: "Delete Translation · English" }).click()
  await page.getByRole("alertdialog").getByRole("button", { name: "Delete" }).click()

  await expect(page.getByRole("heading", { name: "Exports" })).toBeHidden()
})
