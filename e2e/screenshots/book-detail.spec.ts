import { answerAlert, buildLongEpub, getButton, setReadingProgress } from "../library/library-helpers"
import { defineScenes } from "../support/screenshots"

defineScenes("book detail", async (app, capture) => {
  const { page } = app
  const bookId = await app.addBook("fr")
  await app.configureFakes({ translationEngine: { missingLanguages: ["ar", "nl", "de", "el", "hi"] } })
  await app.openRoute(`/book/${bookId}`)
  await capture("book-detail-ready", { isMain: true })

  await getButton(page, "To: English").click()
  await capture("language-picker", { isMain: true })
  await page.getByRole("searchbox").fill("Klingon")
  await capture("language-picker-no-results")
  await getButton(page, "Close").click()

  await getButton(page, "Translate").click()
  await getButton(page, "Retranslate").waitFor()
  await setReadingProgress(page, bookId, 0.64)
  await capture("book-detail-translated", { isMain: true })

  await getButton(page, "Retranslate").click()
  await capture("book-detail-retranslate")
  await answerAlert(page, "Cancel")

  await page.mouse.wheel(0, 2000)
  await capture("book-detail-scrolled")
})

defineScenes("book detail during a job", async (app, capture) => {
  const { page } = app
  const bookId = await app.addBook(await buildLongEpub(100))
  const queuedBookId = await app.addBook("de")
  await app.configureFakes({ translationEngine: { delayMs: 1500 } })
  await app.openRoute(`/book/${bookId}`)
  await getButton(page, "Translate").click()
  await page.getByText(/min left/).waitFor()
  await capture("book-detail-translating", { isMain: true })

  await app.openRoute("/")
  await app.openRoute(`/book/${queuedBookId}`)
  await getButton(page, "Translate").click()
  await capture("book-detail-queued")

  await app.openRoute("/")
  await app.openRoute(`/book/${bookId}`)
  await getButton(page, "Pause").click()
  await capture("book-detail-paused")
  await page.mouse.wheel(0, 850)
  await capture("book-detail-chapters")
})

defineScenes("book detail with a language problem", async (app, capture) => {
  const { page } = app
  await app.configureFakes({ translationEngine: { provider: "google", missingLanguages: ["ja"] } })
  await app.openRoute(`/book/${await app.addBook("ja")}`)
  await getButton(page, "Translate").click()
  await capture("book-detail-download")
  await answerAlert(page, "Not now")
  await capture("book-detail-waiting", { isMain: true })
  await getButton(page, "Download languages").click()
  await answerAlert(page, "Download")
  await capture("book-detail-downloading")

  await app.configureFakes({ translationEngine: { refusedPairs: [{ sourceLang: "ar", targetLang: "en" }] } })
  await app.openRoute(`/book/${await app.addBook("ar")}`)
  await capture("book-detail-unsupported")

  await app.openRoute(`/book/${await app.addBook(await buildLongEpub(1), { targetLang: "fr" })}`)
  await capture("book-detail-same-language")

  const unidentifiableEpub = await buildLongEpub(0, { language: "und", chapters: ["<p>ᚠᚢᚦᚨᚱᚲ ᚷᚹᚺᚾ</p>"] })
  await app.openRoute(`/book/${await app.addBook(unidentifiableEpub)}`)
  await capture("book-detail-unknown-source")
})

defineScenes("book detail after a failure", async (app, capture) => {
  await app.configureFakes({ translationEngine: { failingTexts: [" che "] } })
  await app.openRoute(`/book/${await app.addBook("it", { status: "translated" })}`)
  await capture("book-detail-failed", { isMain: true })

  await app.configureFakes({ translationEngine: { failingTexts: ["Passage 1.1.", "Passage 3.4."] } })
  const damagedEpub = await buildLongEpub(6, { files: { "OEBPS/chapter-2.xhtml": null } })
  await app.openRoute(`/book/${await app.addBook(damagedEpub, { status: "translated" })}`)
  await app.page.mouse.move(200, 400)
  await app.page.mouse.wheel(0, 300)
  await capture("book-detail-failed-passages")

  await app.configureFakes({ translationEngine: { failureCode: "engine_failure" } })
  await app.openRoute(`/book/${await app.addBook("es", { status: "translated" })}`)
  await capture("book-detail-engine-failure")
})
