import { buildEpub } from "@dev/testing/build-epub"
import { ReaderScreen } from "../reader/support/reader-screen"
import { createParagraphText } from "../reader/support/test-books"
import { defineScenes } from "../support/screenshots"

defineScenes("reader", async (app, capture) => {
  const { page } = app
  const reader = new ReaderScreen(app)
  await reader.open(await app.addBook("fr", { status: "translated" }))
  await reader.showControls()
  await reader.pressButton("Contents")
  await capture("reader-contents", { isMain: true })
  await page.getByRole("dialog").getByRole("button").nth(2).click()
  await capture("reader-after-jump")
  await reader.showControls()
  await capture("reader-controls", { isMain: true })
  await reader.pressButton("More")
  await capture("reader-actions", { isMain: true })
  await reader.pressButton("Appearance")
  await capture("reader-appearance", { isMain: true })
  await reader.pressButton("Close")

  await reader.setPro(true)
  await app.setPreferences({ theme: "auto" })
  await reader.selectOption("Bilingual")
  await reader.tapAt(0.5)
  await capture("reader-bilingual", { isMain: true })
})

defineScenes("reader states", async (app, capture) => {
  const reader = new ReaderScreen(app)
  const body = `<h1>Le départ</h1><p>${createParagraphText("", 2)}<a epub:type="noteref" href="#note"><sup>1</sup></a></p>
    <p>Personne ne savait pourquoi il était revenu.</p>
    <aside id="note" epub:type="footnote"><p>La gare fut détruite en 1871, puis reconstruite.</p></aside>`
  const bytes = await buildEpub({ chapters: [body] })
  await app.setPreferences({ theme: "dark" })
  await reader.open(await app.addBook(bytes))
  await capture("reader-pending")

  await app.setPreferences({ theme: "light" })
  await app.configureFakes({ translationEngine: { failingTexts: ["pourquoi"] } })
  await reader.translateOpenBook()
  await capture("reader-failed-passage")
  await reader.part.getByRole("link").click()
  await capture("reader-note")
  await reader.pressButton("Close")
  await app.page.waitForTimeout(600)
  await reader.tapAt(0.88)
  await capture("reader-finished", { isMain: true })
})
