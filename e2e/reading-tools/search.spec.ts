import { buildNovel } from "../reader/support/test-books"
import { expect, test } from "../support/fixtures"
import { disruptQueries, openTranslatedBook } from "./tool-helpers"

test("highlights a hit in another chapter and steps to the next one", async ({ app, page }) => {
  const { reader } = await openTranslatedBook(app, await buildNovel())
  await reader.pressPill("Search")
  await page.getByRole("searchbox").fill("C3P4N2")
  await expect(page.getByText("9 results")).toBeVisible()

  await page
    .getByRole("button", { name: /c3p4n26/ })
    .last()
    .click()
  await reader.pressButton("Previous result")

  await expect(page.getByText(/^\d of 9$/)).toBeVisible()
  await expect.poll(() => reader.readHighlightedText()).toBe("c3p4n2")
  await expect.poll(async () => (await reader.readVisibleText()).text).toContain("c3p4n25")

  await reader.pressButton("End search")
  await expect.poll(() => reader.readHighlightedText()).toBe("")
})

test("searches the original only in bilingual mode", async ({ app, page }) => {
  const { reader } = await openTranslatedBook(app)
  await reader.pressPill("Search")
  await page.getByRole("searchbox").fill("chaussee traversait")
  await expect(page.getByText("No results for “chaussee traversait”")).toBeVisible()
  await reader.closeSheet()

  await reader.setPro(true)
  await reader.selectOption("Bilingual")
  await reader.pressPill("Search")

  await expect(reader.sheet).toContainText("La chaussée traversait")
})

test("searches again after a failed read", async ({ app, page }) => {
  const { reader } = await openTranslatedBook(app)
  await disruptQueries(page, { sqlFragment: "translationText", kind: "fail" })
  await reader.pressPill("Search")
  await page.getByRole("searchbox").fill("beeswax")
  await expect(page.getByText("Something went wrong")).toBeVisible()

  await disruptQueries(page, null)
  await reader.pressButton("Retry")

  await expect(page.getByText("1 result")).toBeVisible()
})
