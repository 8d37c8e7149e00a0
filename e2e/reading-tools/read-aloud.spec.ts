import { buildEpub } from "@dev/testing/build-epub"
import { buildNovel, createParagraphText } from "../reader/support/test-books"
import { expect, test } from "../support/fixtures"
import { openTranslatedBook } from "./tool-helpers"

function listUtterances(page) {
  return page.evaluate(() => window.twinleaf.fakes.speech.utterances)
}

/** Finishes one sentence after another until the current one contains `text`. */
function speakUntil(page, text) {
  return page.waitForFunction(
    (expectedText) => {
      const { speech } = window.twinleaf.fakes
      return speech.utterances.at(-1).text.includes(expectedText) || speech.finishUtterance()
    },
    text,
    { polling: 100 },
  )
}

async function startReadAloud(app, reader) {
  await app.configureFakes({ speech: { utteranceDurationMs: null } })
  await reader.pressPill("Read aloud")
  await expect.poll(() => listUtterances(app.page)).toHaveLength(1)
}

test("follows the speech through a long passage and into the next chapter", async ({ app, page }) => {
  const chapters = [`<p>${createParagraphText("c1", 20)}</p>`, `<p>${createParagraphText("c2", 2)}</p>`]
  const { reader } = await openTranslatedBook(app, await buildEpub({ chapters }))
  await startReadAloud(app, reader)
  await expect.poll(() => reader.readHighlightedText()).toContain("c1n0")

  await speakUntil(page, "c1n19")
  await expect.poll(async () => (await reader.readVisibleText()).text).toContain("c1n19")

  await speakUntil(page, "c2n0")
  await expect.poll(async () => (await reader.readVisibleText()).text).toContain("c2n0")
  expect(await reader.readHighlightedText()).toContain("c2n0")
})

test("continues on the page that the user turns to", async ({ app, page }) => {
  const { reader } = await openTranslatedBook(app, await buildNovel())
  await startReadAloud(app, reader)

  await reader.turnPages(2)

  const [expectedLabel] = (await reader.readVisibleText()).text.match(/c1p\d+n\d+/)
  await expect.poll(async () => (await listUtterances(page)).at(-1).text).toContain(expectedLabel)
})

test("speaks an original and then its translation, at the chosen speed", async ({ app, page }) => {
  const { reader } = await openTranslatedBook(app, await buildNovel())
  await reader.switchToBilingual()
  await startReadAloud(app, reader)

  await reader.pressButton("Speed: 1×")
  await page.getByRole("menuitem", { name: "1.5×" }).click()
  await expect.poll(() => listUtterances(page)).toHaveLength(2)
  await speakUntil(page, "[fr→en]")

  expect((await listUtterances(page)).slice(1)).toMatchObject([
    { text: "Chapitre 1", voice: { language: "fr-FR" }, rate: 1.5 },
    { text: "[fr→en] Chapitre 1", voice: { language: "en-US" }, rate: 1.5 },
  ])
})

test("pauses when the app goes to the background", async ({ app, page }) => {
  const { reader } = await openTranslatedBook(app)
  await startReadAloud(app, reader)

  await app.configureFakes({ appState: { isForeground: false } })

  await expect(page.getByRole("button", { name: "Play" })).toBeVisible()
})

test("names the language that has no voice", async ({ app, page }) => {
  const { reader } = await openTranslatedBook(app)
  await app.configureFakes({ speech: { missingVoices: ["en"] } })

  await reader.pressPill("Read aloud")

  await expect(page.getByRole("alertdialog")).toContainText("No voice for English")
})
