import { expect, test } from "../support/fixtures"
import { ReaderScreen } from "./support/reader-screen"
import { buildNovel } from "./support/test-books"

async function openInMiddleOfChapter(app) {
  const reader = new ReaderScreen(app)
  await reader.open(await app.addBook(await buildNovel(), { status: "translated" }))
  await reader.turnPages(2)
  return reader
}

/** Presses the slider where `fraction` of its range lies. */
async function pressSlider(page, name, fraction) {
  const slider = page.getByRole("slider", { name })
  const { width, height } = await slider.boundingBox()
  await slider.click({ position: { x: width * fraction, y: height / 2 } })
}

test("keeps the appearance and the page after a restart", async ({ app, page }) => {
  await app.setPreferences({ lineSpacing: 1.2, marginPt: 8 })
  const reader = await openInMiddleOfChapter(app)
  await reader.showControls()
  await reader.pressButton("Appearance")
  await page.getByRole("button", { name: "More fonts" }).hover()
  await pressSlider(page, "Font size", 0.5)
  await pressSlider(page, "Line spacing", 0.6)
  await pressSlider(page, "Margins", 0.5)

  async function expectAppearance() {
    await expect(reader.part).toHaveCSS("font-size", "22px")
    await expect(reader.part).toHaveCSS("line-height", "35.2px")
    await expect(reader.part).toHaveCSS("padding-left", "24px")
  }
  await expectAppearance()
  const expectedPage = await reader.readVisibleText()

  await app.restart()
  await reader.waitForText()
  await expectAppearance()
  expect(await reader.readVisibleText()).toEqual(expectedPage)
})

test("keeps the passage visible after a rotation to landscape", async ({ app, page }) => {
  const reader = await openInMiddleOfChapter(app)
  const portraitPage = await reader.readVisibleText()
  await page.setViewportSize({ width: 844, height: 390 })
  await expect(reader.part).toHaveCSS("height", "286px")
  const landscapePage = await reader.readVisibleText()
  expect(landscapePage.text).not.toBe(portraitPage.text)
  expect(landscapePage.segmentOrders).toContain(portraitPage.segmentOrders[0])
})

test("returns to the same page after the WebView's process dies", async ({ app, page }) => {
  const reader = await openInMiddleOfChapter(app)
  const expectedPage = await reader.readVisibleText()
  const frame = await reader.getFrame()
  await page.evaluate(() => window.dispatchEvent(new Event("terminate-web-view")))
  await expect.poll(() => frame.isDetached()).toBe(true)
  await reader.waitForText()
  expect(await reader.readVisibleText()).toEqual(expectedPage)
})
