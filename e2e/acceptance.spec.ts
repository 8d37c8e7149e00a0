import { readFile } from "node:fs/promises"
import { buildEpub } from "@dev/testing/build-epub"
import JSZip from "jszip"
import { BOOK_ARCHIVES_DIRECTORY } from "@/domain/storage-paths"
import { answerAlert, buildLongEpub, getBookCard, getButton, pickFiles } from "./library/library-helpers"
import { ReaderScreen } from "./reader/support/reader-screen"
import { buildNovel } from "./reader/support/test-books"
import { exportAndShare, spendFreeExports } from "./support/export-steps"
import { expect, test } from "./support/fixtures"

async function openReader(app) {
  const reader = new ReaderScreen(app)
  await reader.open(await app.addBook(await buildNovel(), { status: "translated" }))
  return reader
}

/** Presses the slider where `fraction` of its range lies. */
async function pressSlider(page, name, fraction) {
  const slider = page.getByRole("slider", { name })
  const { width, height } = await slider.boundingBox()
  await slider.click({ position: { x: width * fraction, y: height / 2 } })
}

function listBookFiles(page, bookId) {
  return page.evaluate(async (directory) => {
    const requests = await (await caches.open("stored-files")).keys()
    return requests.map(({ url }) => url).filter((url) => url.includes(directory))
  }, `${BOOK_ARCHIVES_DIRECTORY}/${bookId}/`)
}

test("a fresh install shows the empty library with an Import button", async ({ app: { page } }) => {
  await expect(page.getByText("No books yet")).toBeVisible()
  await expect(getButton(page, "Import")).toBeVisible()
})

test.describe("on a device in Dutch", () => {
  test.use({ locale: "nl-NL" })

  test("an imported French book is Ready, from French to the device language", async ({ app: { page } }) => {
    await pickFiles(page, { "train.epub": await buildLongEpub(2, { language: "en" }) })

    await expect(getBookCard(page, "Le Train de nuit")).toHaveAccessibleName(/French → Dutch, Ready$/)
  })
})

test("a fixed-layout book is rejected and not added", async ({ app: { page } }) => {
  const bytes = await buildEpub({ metadata: '<meta property="rendition:layout">pre-paginated</meta>' })

  await pickFiles(page, { "comic.epub": bytes })

  await expect(page.getByRole("alertdialog")).toContainText("Fixed-layout books aren't supported")
  await answerAlert(page, "OK")
  await expect(page.getByText("No books yet")).toBeVisible()
})

test("a book translates to 100% offline, without a network request", async ({ app, page, context }) => {
  await app.configureFakes({ translationEngine: { delayMs: 300 } })
  await app.openRoute(`/book/${await app.addBook(await buildLongEpub(3))}`)
  await getButton(page, "Translate").waitFor()
  await page.waitForLoadState("networkidle")
  await context.setOffline(true)
  const requestedUrls = []
  context.on("request", (request) => requestedUrls.push(request.url()))

  await getButton(page, "Translate").click()

  await expect(page.getByRole("status")).toHaveAccessibleName(/^Translated, 100%/)
  expect(requestedUrls).toEqual([])
})

test("a book waits for a missing language, and translates by itself once it is installed", async ({ app, page }) => {
  await app.configureFakes({ translationEngine: { missingLanguages: ["en"] } })
  await app.openRoute(`/book/${await app.addBook("fr")}`)
  await getButton(page, "Translate").click()
  await expect(page.getByRole("status")).toContainText("Waiting for language")

  await app.configureFakes({ translationEngine: { missingLanguages: [] } })

  await expect(page.getByRole("status")).toHaveAccessibleName(/^Translated, 100%/)
})

test("Bilingual opens the paywall for a free user, and the mode stays Translation", async ({ app, page }) => {
  const reader = await openReader(app)
  await reader.showControls()

  await reader.selectOption("Bilingual, Pro")

  await expect(page.getByRole("heading", { name: "Twinleaf Pro" })).toBeVisible()
  await getButton(page, "Close").click()
  await expect(page.getByRole("radio", { name: "Translation" })).toBeChecked()
  await expect(reader.part.locator(".twinleaf-original")).toHaveCount(0)
})

test("Bilingual follows each original with its lighter translation for a Pro user", async ({ app }) => {
  const reader = await openReader(app)
  await reader.setPro(true)
  await reader.showControls()

  await reader.selectOption("Bilingual")

  await expect(reader.part.locator("p .twinleaf-original + .twinleaf-translation")).toHaveCount(6)
  const [original, translation] = await reader.part.locator("p").first().locator("[lang]").all()
  await expect(original).toHaveAttribute("lang", "fr")
  await expect(original).toHaveCSS("opacity", "1")
  await expect(translation).toHaveAttribute("lang", "en")
  await expect(translation).toHaveCSS("opacity", "0.6")
  const [originalBox, translationBox] = [await original.boundingBox(), await translation.boundingBox()]
  expect(translationBox.y).toBeGreaterThanOrEqual(originalBox.y + originalBox.height)
})

test("Export opens the paywall after 3 free exports, and creates no file", async ({ app, page }) => {
  const bookId = await app.addBook(await buildLongEpub(1), { status: "translated" })
  await spendFreeExports(app, bookId, 3)
  const expectedFiles = await listBookFiles(page, bookId)
  await app.openRoute(`/book/${bookId}`)

  await getButton(page, "Export").click()

  await expect(page.getByRole("heading", { name: "Twinleaf Pro" })).toBeVisible()
  await getButton(page, "Close").click()
  await expect(page).toHaveURL(`/book/${bookId}`)
  expect(expectedFiles).not.toEqual([])
  expect(await listBookFiles(page, bookId)).toEqual(expectedFiles)
})

test("an exported book declares the target language as dc:language", async ({ app, page }) => {
  const bookId = await app.addBook(await buildLongEpub(1), { status: "translated", targetLang: "de" })
  await app.openRoute(`/book/${bookId}`)
  await getButton(page, "Export").click()

  const download = await exportAndShare(app)

  const archive = await JSZip.loadAsync(await readFile(await download.path()))
  const packageDocument = await archive.file(/\.opf$/)[0].async("string")
  expect(packageDocument.match(/<dc:language.*?<\/dc:language>/g)).toEqual(["<dc:language>de</dc:language>"])
})

test("font size 22, line spacing 1.6, margin 24 and the page survive a restart", async ({ app, page }) => {
  await app.setPreferences({ lineSpacing: 1.2, marginPt: 8 })
  const reader = await openReader(app)
  async function expectAppearance() {
    await expect(reader.part).toHaveCSS("font-size", "22px")
    await expect(reader.part).toHaveCSS("line-height", "35.2px")
    await expect(reader.part).toHaveCSS("padding-left", "24px")
  }
  await reader.turnPages(2)
  await reader.showControls()
  await reader.pressButton("Appearance")
  // Hovering waits for the sheet to stop moving.
  await page.getByRole("button", { name: "More fonts" }).hover()
  await pressSlider(page, "Font size", 0.5)
  await pressSlider(page, "Line spacing", 0.6)
  await pressSlider(page, "Margins", 0.5)
  await expectAppearance()
  const expectedPage = await reader.readVisibleText()

  await app.restart()

  await reader.waitForText()
  await expectAppearance()
  expect(await reader.readVisibleText()).toEqual(expectedPage)
})

test("Restore unlocks Pro on a second device of the same store account", async ({ app, page }) => {
  await app.configureFakes({ billing: { restoreOutcome: "success" } })
  await app.openRoute("/settings")

  await getButton(page, "Restore purchase").click()

  await expect(page.getByRole("button", { name: /Twinleaf Pro.*Unlocked/ })).toBeVisible()
})

test("a rotation in the middle of a chapter reflows the page and keeps the passage visible", async ({ app, page }) => {
  const reader = await openReader(app)
  await reader.turnPages(2)
  const portraitPage = await reader.readVisibleText()

  await page.setViewportSize({ width: 844, height: 390 })

  await expect.poll(async () => (await reader.part.boundingBox()).height).toBeLessThan(390)
  const landscapePage = await reader.readVisibleText()
  expect(landscapePage.text).not.toBe(portraitPage.text)
  expect(landscapePage.segmentOrders).toContain(portraitPage.segmentOrders[0])
})
