import { expect, test } from "../support/fixtures"
import { answerAlert, buildLongEpub, chooseMenuItem, getButton } from "./library-helpers"

async function chooseLanguage(page, buttonName, query) {
  await getButton(page, buttonName).click()
  await page.getByRole("searchbox").fill(query)
  await page.getByRole("radio").click()
}

test("a running translation can be read, paused and resumed", async ({ app, page }) => {
  await app.configureFakes({ translationEngine: { delayMs: 3000 } })
  await app.openRoute(`/book/${await app.addBook(await buildLongEpub(6))}`)
  await expect(getButton(page, "Read")).toBeDisabled()

  await getButton(page, "Translate").click()
  await expect(getButton(page, "Read")).toBeEnabled()
  await getButton(page, "Pause").click()
  await expect(page.getByRole("status")).toContainText("Paused")

  await app.configureFakes({ translationEngine: { delayMs: 0 } })
  await getButton(page, "Resume").click()
  await expect(page.getByRole("status")).toContainText("120 of 120 passages")
})

test("a second book is queued behind the first", async ({ app, page }) => {
  await app.configureFakes({ translationEngine: { delayMs: 60_000 } })
  for (const sampleId of ["fr", "de"] as const) {
    await app.openRoute("/")
    await app.openRoute(`/book/${await app.addBook(sampleId)}`)
    await getButton(page, "Translate").click()
    await getButton(page, "Pause").waitFor()
  }

  await expect(page.getByRole("status")).toContainText("Queued")
})

test("an unsupported pair disables Translate until another language is chosen", async ({ app, page }) => {
  await app.configureFakes({ translationEngine: { refusedPairs: [{ sourceLang: "fr", targetLang: "en" }] } })
  await app.openRoute(`/book/${await app.addBook("fr")}`)
  await expect(page.getByText("This language pair isn't supported")).toBeVisible()
  await expect(getButton(page, "Translate")).toBeDisabled()

  await chooseLanguage(page, "To: English", "deutsch")

  await expect(getButton(page, "Translate")).toBeEnabled()
})

test("overriding the source language removes the Detected marker", async ({ app, page }) => {
  await app.openRoute(`/book/${await app.addBook("fr")}`)

  await chooseLanguage(page, "From · Detected: French", "italian")

  await expect(getButton(page, "From: Italian")).toBeVisible()
})

test("changing the language of a translated book asks first", async ({ app, page }) => {
  await app.openRoute(`/book/${await app.addBook("fr", { status: "translated" })}`)

  await chooseLanguage(page, "To: English", "german")
  await answerAlert(page, "Cancel")
  await expect(page.getByRole("status")).toContainText("Translated")

  await chooseLanguage(page, "To: English", "german")
  await answerAlert(page, "Discard and change")
  await expect(page.getByRole("status")).toContainText("Ready to translate")
})

test("the picker marks a missing language and stays open across a rotation", async ({ app, page }) => {
  await app.configureFakes({ translationEngine: { missingLanguages: ["ar"] } })
  await app.openRoute(`/book/${await app.addBook("fr")}`)
  await getButton(page, "To: English").click()

  await page.setViewportSize({ width: 844, height: 390 })

  await expect(page.getByRole("radio", { name: "Arabic" })).toContainText("Not installed")
})

test("cancelling the wait for a language makes the book ready again", async ({ app, page }) => {
  await app.configureFakes({ translationEngine: { missingLanguages: ["fr"] } })
  await app.openRoute(`/book/${await app.addBook("fr")}`)
  await getButton(page, "Translate").click()
  await expect(page.getByRole("status")).toContainText("Waiting for language")

  await getButton(page, "Cancel").click()

  await expect(page.getByRole("status")).toContainText("Ready to translate")
})

test("a translated book with one failed passage offers to retry it", async ({ app, page }) => {
  await app.configureFakes({ translationEngine: { failingTexts: ["Passage 1.1."] } })
  await app.openRoute(`/book/${await app.addBook(await buildLongEpub(2), { status: "translated" })}`)
  await expect(page.getByRole("status")).toContainText("39 of 40 passages")

  await app.configureFakes({ translationEngine: { failingTexts: [] } })
  await getButton(page, "Retry failed passages").click()

  await expect(page.getByRole("status")).toContainText("40 of 40 passages")
})

test("renders only the nearby rows of 80 chapters", async ({ app, page }) => {
  const chapters = Array.from({ length: 80 }, (_, index) => `<p>Le jour ${index + 1} commence sous la pluie.</p>`)
  await app.openRoute(`/book/${await app.addBook(await buildLongEpub(0, { chapters }))}`)

  await page.getByText("80 chapters").scrollIntoViewIfNeeded()

  await expect(getButton(page, "Chapitre 1, 0% translated")).toBeAttached()
  expect(await page.getByRole("button", { name: /^Chapitre/ }).count()).toBeLessThan(40)
})

test("deleting the book returns to the library", async ({ app, page }) => {
  await app.openRoute(`/book/${await app.addBook("fr")}`)

  await chooseMenuItem(page, "More actions", "Delete")
  await answerAlert(page, "Delete")

  await expect(page.getByText("No books yet")).toBeVisible()
})
