import { readFileSync } from "node:fs"
import { answerAlert } from "../library/library-helpers"
import { expect, test } from "../support/fixtures"
import { openTranslatedBook } from "./tool-helpers"

async function saveWord(app, text) {
  const { reader } = await openTranslatedBook(app)
  await reader.chooseSelectionAction(text, "Translate")
  await reader.pressButton("Save word")
  await expect(reader.sheet).toContainText("Saved")
  await reader.closeSheet()
  await app.page.goBack()
  await app.openRoute("/words")
  return reader
}

test("translates and pronounces a word of the original", async ({ app, page }) => {
  const { reader } = await openTranslatedBook(app)
  await reader.switchToBilingual()

  await reader.chooseSelectionAction("Kervran", "Translate", "original")
  await reader.pressButton("Listen to “Kervran”")

  await expect(reader.sheet).toContainText("French → English")
  await expect
    .poll(() => page.evaluate(() => window.twinleaf.fakes.speech.utterances))
    .toMatchObject([{ text: "Kervran", voice: { language: "fr-FR" } }])
})

test("finishes a lookup once the missing language is installed", async ({ app, page }) => {
  const { reader } = await openTranslatedBook(app)
  await app.configureFakes({ translationEngine: { missingLanguages: ["fr"], downloadDelayMs: 0 } })
  await reader.chooseSelectionAction("Kervran", "Translate")

  await reader.pressButton("Download")

  await expect(page.getByText("[en→fr] Kervran")).toBeVisible()
})

test("lists a saved word with its sentence, and returns to its passage", async ({ app, page }) => {
  const reader = await saveWord(app, "suitcase")
  await expect(page.getByRole("listitem")).toContainText("Under the stairs, Solène found a blue suitcase.")

  await page.getByRole("button", { name: /^Open the passage/ }).click()

  await reader.waitForText()
  await expect.poll(async () => (await reader.readVisibleText()).text).toContain("Underthestairs")
})

test("exports, searches and deletes saved words", async ({ app, page }) => {
  const reader = await saveWord(app, "Tuesday")

  const download = page.waitForEvent("download")
  await reader.pressButton("Export CSV")
  expect(readFileSync(await (await download).path(), "utf8")).toContain('\r\n"Tuesday",')

  await page.getByRole("searchbox", { name: "Search words" }).fill("friday")
  await expect(page.getByText("No results for “friday”")).toBeVisible()
  await page.getByRole("searchbox", { name: "Search words" }).fill("SOLENE")
  await reader.pressButton("Delete “Tuesday”")
  await answerAlert(page, "Delete")
  await expect(page.getByText("No saved words yet")).toBeVisible()
})
