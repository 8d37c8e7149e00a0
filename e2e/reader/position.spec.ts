import { buildEpub } from "@dev/testing/build-epub"
import { expect } from "@playwright/test"
import { test } from "./support/harness-fixture"
import { LANDSCAPE, type PageHarness, PORTRAIT } from "./support/page-harness"
import { buildNovel, createParagraphText } from "./support/test-books"

/** Opens the fourth page of a paragraph that spans many, and returns the first characters on it. */
async function openInsideLongParagraph(reader: PageHarness): Promise<string> {
  const words = Array.from({ length: 900 }, (_, index) => `mot${index}`).join(" ")
  await reader.open(await buildEpub({ chapters: [`<p>${createParagraphText("a", 6)}</p><p>${words}</p>`] }))
  for (let index = 0; index < 3; index++) await reader.turnPage()
  const [firstWord] = /^mot\d+/.exec((await reader.readVisibleText()).text)
  return firstWord
}

test("leaves the position and the page unchanged after ten rotations", async ({ reader }) => {
  const firstWord = await openInsideLongParagraph(reader)
  const { location } = reader.page
  const expectedPage = await reader.readVisibleText()
  for (let index = 0; index < 10; index++) {
    await reader.resize(index % 2 === 0 ? LANDSCAPE : PORTRAIT)
    expect((await reader.readVisibleText()).text).toContain(firstWord)
  }
  expect(reader.page.location).toEqual(location)
  expect(await reader.readVisibleText()).toEqual(expectedPage)
})

test("keeps the same words visible after changes of font, size, spacing and margin", async ({ reader }) => {
  const firstWord = await openInsideLongParagraph(reader)
  for (const changes of [
    { fontSize: 32 },
    { fontFamily: "monospace" },
    { lineSpacing: 1 },
    { margin: 48 },
    { fontSize: 12 },
  ]) {
    await reader.configure(changes)
    expect((await reader.readVisibleText()).text).toContain(firstWord)
  }
})

test("keeps the same words visible after a change of mode", async ({ reader }) => {
  const firstWord = await openInsideLongParagraph(reader)
  const expectedPage = await reader.readVisibleText()
  await reader.waitForPage(() => reader.session.setMode("bilingual"))
  expect((await reader.readVisibleText()).text).toContain(firstWord)
  await reader.waitForPage(() => reader.session.setMode("translation"))
  expect(await reader.readVisibleText()).toEqual(expectedPage)
})

test("restores every page of a bilingual chapter after a restart", async ({ reader }) => {
  await reader.open(await buildNovel())
  await reader.waitForPage(() => reader.session.setMode("bilingual"))
  for (let index = 0; index < 7; index++) {
    await reader.turnPage()
    const expectedPage = await reader.readVisibleText()
    await reader.restart()
    expect(await reader.readVisibleText()).toEqual(expectedPage)
  }
})

test("shows translations in place without moving the passage at the top of the page", async ({ reader }) => {
  const paragraphs = Array.from({ length: 60 }, (_, index) => `<p>${createParagraphText(`p${index}`, 1)}</p>`)
  await reader.open(await buildEpub({ chapters: [paragraphs.join("")] }), { isTranslated: false })
  await reader.waitForPage(() => reader.session.setMode("bilingual"))
  await reader.turnPage()
  const [firstOrder] = (await reader.readVisibleText()).segmentOrders

  await reader.waitForPage(() => reader.translateBook())
  await expect(async () => {
    await reader.relayMessages()
    expect((await reader.readVisibleText()).text).toContain("[fr→en]")
  }).toPass()
  expect((await reader.readVisibleText()).segmentOrders[0]).toBe(firstOrder)

  await reader.turnPage(-1)
  expect((await reader.readVisibleText()).text).toContain("[fr→en]")
})

test("turns to a highlighted phrase in another chapter", async ({ reader }) => {
  await reader.open(await buildNovel())
  const match = { text: "c3p4n25", occurrenceIndex: 0 }
  await reader.waitForPage(() =>
    reader.session.setHighlight({ spineIndex: 2, segmentOrder: 5, side: "translation", match }),
  )
  expect((await reader.readVisibleText()).text).toContain(match.text)
  expect(await reader.driver.evaluate(() => [...CSS.highlights.get("twinleaf")].map(String))).toEqual([match.text])
})

test("reports a selection with its passage and sentence", async ({ reader }) => {
  await reader.open(
    await buildEpub({ chapters: ["<h1>Titre</h1><p>Il pleut. Elle ouvre <i>la valise</i> noire. Fin.</p>"] }),
  )
  await reader.driver.evaluate(() => {
    const { firstChild } = document.querySelector(".part").shadowRoot.querySelector("i")
    getSelection().setBaseAndExtent(firstChild, 3, firstChild, 9)
  })
  await reader.relayUntil(() => reader.session.store.getState().selection !== null)
  expect(reader.session.store.getState().selection).toEqual({
    spineIndex: 0,
    segmentOrder: 1,
    side: "translation",
    text: "valise",
    sentence: "Elle ouvre la valise noire.",
  })
})
