import { answerAlert, getButton } from "../library/library-helpers"
import { disruptQueries, openTranslatedBook } from "../reading-tools/tool-helpers"
import { defineScenes } from "../support/screenshots"

const PASSAGE_QUERY = "translationText"

defineScenes("passage sheet", async (app, capture) => {
  const { page } = app
  const { reader } = await openTranslatedBook(app)
  await reader.chooseSelectionAction("Tuesday", "Passage")
  await capture("tools-passage-locked", { isMain: true })
  await reader.setPro(true)
  await reader.pressButton("Edit")
  const field = page.getByRole("textbox", { name: "Translation" })
  await field.fill((await field.inputValue()).replace("came to", "reached"))
  await field.blur()
  await capture("tools-passage-editor", { isMain: true })
  await reader.pressButton("Save")
  await app.setPreferences({ theme: "auto" })
  await capture("tools-passage-edited")
  await reader.closeSheet()
  await disruptQueries(page, { sqlFragment: "originalHtml", kind: "fail" })
  await reader.chooseSelectionAction("causeway", "Passage")
  await capture("tools-passage-error")
  await reader.closeSheet()
  await disruptQueries(page, { sqlFragment: "originalHtml", kind: "hang" })
  await reader.chooseSelectionAction("Tuesday", "Passage")
  await capture("tools-passage-loading")
})

defineScenes("word lookup", async (app, capture) => {
  const { reader } = await openTranslatedBook(app)
  const engineSettings = {
    download: { provider: "google", missingLanguages: ["fr"] },
    unsupported: { provider: "apple", missingLanguages: [], refusedPairs: [{ sourceLang: "en", targetLang: "fr" }] },
    error: { refusedPairs: [], failureCode: "engine_failure" },
    loading: { failureCode: null, delayMs: 60_000 },
  }
  for (const [state, translationEngine] of Object.entries(engineSettings)) {
    await app.configureFakes({ translationEngine })
    await reader.chooseSelectionAction(state === "loading" ? "coat" : "Tuesday", "Translate")
    await capture(`tools-word-${state}`)
    await reader.closeSheet()
  }
})

defineScenes("saved words", async (app, capture) => {
  const { page } = app
  await disruptQueries(page, { sqlFragment: "FROM saved_words", kind: "fail" })
  await app.openRoute("/words")
  await capture("tools-words-error")
  await disruptQueries(page, null)
  await getButton(page, "Retry").click()
  await capture("tools-words-empty")
  const { reader } = await openTranslatedBook(app)
  await reader.switchToBilingual()
  for (const text of ["manteau", "poules", "marées"]) {
    await reader.chooseSelectionAction(text, "Translate", "original")
    if (text === "manteau") await capture("tools-word", { isMain: true })
    await reader.pressButton("Save word")
    await reader.closeSheet()
  }
  await page.goBack()
  await capture("tools-words", { isMain: true })
  await page.getByRole("searchbox", { name: "Search words" }).fill("bateau")
  await capture("tools-words-no-results")
})

defineScenes("glossary", async (app, capture) => {
  const { page } = app
  const bookId = await app.addBook("fr", { status: "translated" })
  await disruptQueries(page, { sqlFragment: "FROM glossary_terms", kind: "fail" })
  await app.openRoute(`/book/${bookId}/glossary`)
  await capture("tools-glossary-error")
  await disruptQueries(page, null)
  await getButton(page, "Retry").click()
  await capture("tools-glossary-empty")
  for (const [sourceText, targetText] of [
    ["Kervran", "Crow Island"],
    ["Solène", null],
    ["estran", "tidal flats"],
  ]) {
    const isFirst = sourceText === "Kervran"
    await getButton(page, "Add term").first().click()
    if (isFirst) {
      await getButton(page, "Save").click()
      await capture("tools-term-invalid")
    }
    await page.getByRole("textbox", { name: "Term" }).fill(sourceText)
    if (targetText) await page.getByRole("textbox", { name: "Translation" }).fill(targetText)
    else await page.getByRole("radio", { name: "Keep unchanged" }).click()
    if (isFirst) await capture("tools-term", { isMain: true })
    await getButton(page, "Save").click()
    if (isFirst) await capture("tools-term-retranslate")
    await answerAlert(page, "Not now")
  }
  await capture("tools-glossary", { isMain: true })
})

defineScenes("search", async (app, capture) => {
  const { page } = app
  const { reader } = await openTranslatedBook(app)
  await reader.switchToBilingual()
  for (const [state, kind] of [
    ["loading", "hang"],
    ["error", "fail"],
  ]) {
    await disruptQueries(page, { sqlFragment: PASSAGE_QUERY, kind })
    await reader.pressPill("Search")
    await page.getByRole("searchbox").fill(state)
    await capture(`tools-search-${state}`)
    await reader.closeSheet()
  }
  await disruptQueries(page, null)
  await app.setPreferences({ theme: "auto" })
  await reader.pressPill("Search")
  for (const [state, query] of [
    ["empty", ""],
    ["no-results", "lighthouse keeper"],
    ["results", "solene"],
  ]) {
    await page.getByRole("searchbox").fill(query)
    await page.getByRole("searchbox").blur()
    await capture(`tools-search-${state}`, { isMain: state === "results" })
  }
  await reader.sheet.getByRole("button", { name: /found a blue suitcase/ }).click()
  await capture("tools-search-hit")
})

defineScenes("bookmarks", async (app, capture) => {
  const { reader } = await openTranslatedBook(app)
  await reader.pressPill("Bookmarks")
  await capture("tools-bookmarks-empty")
  await reader.closeSheet()
  await reader.pressButton("Bookmark this page")
  await reader.turnPages(2)
  await reader.showControls()
  await reader.pressButton("Bookmark this page")
  await reader.pressButton("More")
  await capture("tools-pills")
  await reader.pressButton("Bookmarks")
  await capture("tools-bookmarks", { isMain: true })
})

for (const [state, kind] of [
  ["loading", "hang"],
  ["error", "fail"],
]) {
  defineScenes(`bookmarks ${state}`, async (app, capture) => {
    await disruptQueries(app.page, { sqlFragment: "FROM bookmarks", kind })
    const { reader } = await openTranslatedBook(app)
    await reader.pressPill("Bookmarks")
    await capture(`tools-bookmarks-${state}`)
  })
}

defineScenes("read aloud", async (app, capture) => {
  const { reader } = await openTranslatedBook(app)
  await app.configureFakes({ speech: { missingVoices: ["en"] } })
  await reader.pressPill("Read aloud")
  await capture("tools-read-aloud-no-voice")
  await answerAlert(app.page, "OK")
  await app.configureFakes({ speech: { missingVoices: [], utteranceDurationMs: null } })
  await reader.turnPages(1)
  await reader.pressPill("Read aloud")
  await reader.pressButton("Next passage")
  await capture("tools-read-aloud", { isMain: true })
})
