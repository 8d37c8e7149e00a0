import { buildNovel } from "../reader/support/test-books"
import { expect, test } from "../support/fixtures"
import { openTranslatedBook } from "./tool-helpers"

test("returns to a bookmark after a restart and a change of font size", async ({ app, page }) => {
  const { reader } = await openTranslatedBook(app, await buildNovel())
  await reader.turnPages(2)
  const expectedText = (await reader.readVisibleText()).text.slice(0, 12)
  await reader.showControls()
  await reader.pressButton("Bookmark this page")
  await reader.turnPages(-2)
  await app.setPreferences({ fontSize: 24 })
  await app.restart()
  await reader.waitForText()

  await reader.pressPill("Bookmarks")
  await reader.sheet.getByRole("button", { name: /Chapitre 1/ }).click()

  await expect(page.getByRole("img", { name: "This page is bookmarked" })).toBeVisible()
  expect((await reader.readVisibleText()).text).toContain(expectedText)
})

test("removes a bookmark from the list", async ({ app, page }) => {
  const { reader } = await openTranslatedBook(app)
  await reader.showControls()
  await reader.pressButton("Bookmark this page")
  await reader.pressPill("Bookmarks")

  await reader.sheet.getByRole("button", { name: "Remove bookmark" }).click()

  await expect(page.getByText("No bookmarks yet")).toBeVisible()
})
