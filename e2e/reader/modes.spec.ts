import { expect, test } from "../support/fixtures"
import { ReaderScreen } from "./support/reader-screen"
import { buildNovel } from "./support/test-books"

test("opens the paywall for Bilingual and stays in Translation for a free user", async ({ app, page }) => {
  const reader = new ReaderScreen(app)
  await reader.open(await app.addBook(await buildNovel(), { status: "translated" }))
  await reader.showControls()
  await reader.selectOption("Bilingual, Pro")
  await expect(page).toHaveURL(/paywall/)

  await page.goBack()
  await expect(page.getByRole("radio", { name: "Translation" })).toBeChecked()
  await expect(reader.part.locator(".twinleaf-original")).toHaveCount(0)
})

test("follows each original with its lighter translation for a Pro user", async ({ app }) => {
  const reader = new ReaderScreen(app)
  await reader.setPro(true)
  await reader.open(await app.addBook(await buildNovel(), { status: "translated" }))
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

test("falls back to Translation and the Light theme when Pro is lost", async ({ app, page }) => {
  const reader = new ReaderScreen(app)
  await page.emulateMedia({ colorScheme: "dark" })
  await reader.setPro(true)
  await app.setPreferences({ theme: "auto" })
  await reader.open(await app.addBook(await buildNovel(), { status: "translated" }))
  await reader.showControls()
  await reader.selectOption("Bilingual")
  await expect(reader.part.locator("[data-pair]").first()).toBeVisible()
  await expect(reader.part.locator("html")).toHaveCSS("background-color", "rgb(19, 18, 17)")

  await reader.setPro(false)
  await expect(reader.part.locator("[data-pair]")).toHaveCount(0)
  await expect(reader.part.locator("html")).toHaveCSS("background-color", "rgb(253, 252, 250)")
})

test("shows a failed passage in the original and retries it in place", async ({ app }) => {
  const reader = new ReaderScreen(app)
  await app.configureFakes({ translationEngine: { failingTexts: ["c1p0n0"] } })
  await reader.open(await app.addBook(await buildNovel(), { status: "translated" }))
  const paragraph = reader.part.locator("p").first()
  await expect(paragraph).toHaveText(/^Le train/)

  await app.configureFakes({ translationEngine: { failingTexts: [] } })
  await paragraph.getByRole("button", { name: "Translate this passage again" }).click()
  await expect(paragraph).toHaveText(/^\[fr→en\] Le train/)
})
