import { buildEpub } from "@dev/testing/build-epub"
import { startTestApplication } from "@dev/testing/render-application"
import { ScriptedAlerts } from "@dev/testing/scripted-alerts"
import { createPickedDocument, importTestBook } from "@dev/testing/test-context"
import { fireEvent, screen } from "expo-router/testing-library"

const WAIT_OPTIONS = { timeout: 60_000 }

function findButton(name) {
  return screen.findByRole("button", { name }, WAIT_OPTIONS)
}

test("Import adds the picked book to the empty library", async () => {
  const { context, renderRoute } = await startTestApplication()
  const document = createPickedDocument(await buildEpub({ title: "Nana", author: "Émile Zola" }))
  context.documentPicker.pickDocuments = async () => [document]
  renderRoute("/")

  fireEvent.press(await findButton("Import"))

  expect(await findButton("Nana, Émile Zola, French → English, Ready")).toBeOnTheScreen()
})

test("a document opened from another app is imported into the library", async () => {
  const { context, renderRoute } = await startTestApplication()
  const document = createPickedDocument(await buildEpub({ title: "Nana" }))
  context.documentPicker.describeDocument = async () => document

  const router = renderRoute(`/import?uri=${encodeURIComponent(document.uri)}`)

  expect(await findButton(/^Nana, .*Ready$/)).toBeOnTheScreen()
  expect(router.getPathname()).toBe("/")
})

test("tapping a ready book opens its detail, where Translate translates it", async () => {
  const { context, renderRoute } = await startTestApplication()
  await importTestBook(context, { title: "Nana" })
  renderRoute("/")

  fireEvent.press(await findButton(/^Nana,/))
  fireEvent.press(await findButton("Translate"))

  expect(await findButton("Retranslate")).toBeOnTheScreen()
})

test("a missing language is downloaded on Android only after a confirmation that names its size", async () => {
  const alerts = new ScriptedAlerts(["Not now", "Download"])
  const { context, renderRoute } = await startTestApplication({ alerts })
  context.translationEngine.configure({ provider: "google", missingLanguages: ["fr"] })
  const book = await importTestBook(context)
  renderRoute(`/book/${book.id}`)

  fireEvent.press(await findButton("Translate"))
  const downloadButton = await findButton("Download languages")
  expect(alerts.requests).toMatchObject([{ message: expect.stringContaining("30 MB") }])
  expect(context.translationEngine.requestedDownloads).toEqual([])

  fireEvent.press(downloadButton)
  expect(await findButton("Downloading languages…")).toBeBusy()
  expect(context.translationEngine.requestedDownloads).toHaveLength(1)
})
