import { buildEpub, buildXhtml } from "@dev/testing/build-epub"
import { expect, test } from "../support/fixtures"
import { ReaderScreen } from "./support/reader-screen"
import { buildNovel, createChapterBody, createParagraphText, createParagraphTexts } from "./support/test-books"

test.use({ hasTouch: true })

async function openBook(app, bytes, targetLang = "en") {
  const reader = new ReaderScreen(app)
  await reader.open(await app.addBook(bytes, { status: "translated", targetLang }))
  return reader
}

async function expectVisibleText(reader, text) {
  await expect.poll(async () => (await reader.readVisibleText()).text).toContain(text)
}

async function createFinger(page) {
  const client = await page.context().newCDPSession(page)
  const send = (type, x) => client.send("Input.dispatchTouchEvent", { type, touchPoints: x ? [{ x, y: 500 }] : [] })
  return { press: (x) => send("touchStart", x), move: (x) => send("touchMove", x), lift: () => send("touchEnd") }
}

for (const [origin, startX] of [
  ["the text", 300],
  ["the screen's edge", 384],
]) {
  test(`moves the page with a finger that starts on ${origin}`, async ({ app, page }) => {
    const reader = await openBook(app, await buildNovel())
    const heading = reader.part.locator("h1")
    const { x: restingX } = await heading.boundingBox()
    const finger = await createFinger(page)
    await finger.press(startX)
    for (const distance of [20, 40, 100, 180]) await finger.move(startX - distance)
    await expect.poll(async () => (await heading.boundingBox()).x).toBeLessThan(restingX - 120)

    await finger.lift()
    await expect.poll(async () => (await heading.boundingBox()).x).toBe(restingX - 390)
  })
}

test("turns forward with the left edge in a right-to-left translation", async ({ app }) => {
  const reader = await openBook(app, await buildNovel(), "he")
  await reader.tapAt(0.12)
  await reader.showControls()
  await expect(reader.pageIndicator).toHaveText(/^Page 2 of/)
})

test("opens a contents entry inside a file, numbers its pages and leads back", async ({ app, page }) => {
  const body = [1, 2, 3].map(
    (n) => `<div id="c${n}">${createChapterBody(`Partie ${n}`, createParagraphTexts(`c${n}`, 5))}</div>`,
  )
  const items = [1, 2, 3].map((n) => `<li><a href="chapter-1.xhtml#c${n}">Partie ${n}</a></li>`)
  const files = { "OEBPS/nav.xhtml": buildXhtml(`<nav epub:type="toc"><ol>${items.join("")}</ol></nav>`) }
  const reader = await openBook(app, await buildEpub({ chapters: [body.join("")], files }))
  await reader.showControls()
  const firstIndicator = await reader.pageIndicator.textContent()
  await reader.pressButton("Contents")
  await reader.pressButton("[fr→en] Partie 2")
  await expect.poll(async () => (await reader.readVisibleText()).text).toMatch(/^\[fr→en\]Partie2/)
  await expect(page.getByRole("dialog")).toHaveCount(0)

  await reader.showControls()
  await expect(page.getByRole("heading", { name: "[fr→en] Partie 2" })).toBeVisible()
  await expect(reader.pageIndicator).toHaveText(firstIndicator)
  await reader.pressButton("Go back")
  await expectVisibleText(reader, "Partie1")
})

test("previews the chapter while scrubbing and jumps on release", async ({ app, page }) => {
  const reader = await openBook(app, await buildNovel())
  await reader.showControls()
  await reader.pressButton("More")
  const scrubber = page.getByRole("slider", { name: "Position in the book" })
  await scrubber.hover({ position: { x: 30, y: 24 } })
  const { x, y, width } = await scrubber.boundingBox()
  await page.mouse.down()
  await page.mouse.move(x + width * 0.9, y + 24, { steps: 4 })
  await expect(page.getByText("[fr→en] Chapitre 3")).toBeVisible()

  await page.mouse.up()
  await expectVisibleText(reader, "c3p4")
})

test("shows the finished page after the last one, and full progress in the library", async ({ app, page }) => {
  const reader = await openBook(app, await buildEpub())
  await reader.tapAt(0.88)
  await expect(page.getByRole("heading", { name: "The End" })).toBeVisible()
  await reader.pressButton("Go to Library")
  await expect(page.getByText(/100%|Finished/).first()).toBeVisible()
})

test("opens a note in a sheet, jumps for a link and asks before leaving the app", async ({ app, page }) => {
  const chapters = [
    `<p>${createParagraphText("a", 1)}<a epub:type="noteref" href="chapter-2.xhtml#note">1</a></p>
     <p><a href="https://example.invalid/">Le site</a></p><p><a href="chapter-2.xhtml">La suite</a></p>`,
    '<h1>Notes</h1><aside id="note"><p>Une gare de province.</p></aside>',
  ]
  const reader = await openBook(app, await buildEpub({ chapters }))
  await reader.part.getByRole("link", { name: "1" }).click()
  await expect(page.getByRole("dialog")).toContainText("[fr→en] Une gare de province.")
  await reader.pressButton("Close")

  await reader.part.getByRole("link", { name: "Le site" }).click()
  await expect(page.getByRole("alertdialog")).toContainText("https://example.invalid/")
  await reader.pressButton("Cancel")

  await reader.part.getByRole("link", { name: "La suite" }).click()
  await expectVisibleText(reader, "Notes")
})
