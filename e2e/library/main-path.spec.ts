import { readFileSync } from "node:fs"
import JSZip from "jszip"
import { ReaderScreen } from "../reader/support/reader-screen"
import { exportAndShare } from "../support/export-steps"
import { expect, test } from "../support/fixtures"
import { getBookCard, getButton } from "./library-helpers"

const TITLE = "La Gardienne des marées"

test("imports, translates, reads and exports the French sample through the interface alone", async ({ app, page }) => {
  test.slow()
  const reader = new ReaderScreen(app)

  await test.step("import", async () => {
    await getButton(page, "Import").click()
    await page.getByRole("button", { name: TITLE }).click()
    await expect(getBookCard(page, TITLE)).toHaveAccessibleName(/French → English, Ready$/)
  })

  await test.step("translate", async () => {
    await getBookCard(page, TITLE).click()
    await getButton(page, "Translate").click()
    await expect(page.getByRole("status")).toHaveAccessibleName(/^Translated, 100%/)
  })

  await test.step("turn pages in translation mode", async () => {
    await getButton(page, "Read").click()
    await reader.waitForText()
    await reader.turnPages(2)
    await expect(reader.part.locator(".twinleaf-translation").first()).toBeAttached()
    await expect(reader.part.locator(".twinleaf-original")).toHaveCount(0)
  })

  await test.step("buy Pro and turn pages in bilingual mode", async () => {
    await reader.showControls()
    await reader.selectOption("Bilingual")
    await page.getByRole("button", { name: /^Buy/ }).click()
    await getButton(page, "Continue").click()
    await expect(reader.part.locator(".twinleaf-original").first()).toBeAttached()
    await reader.turnPages(2)
  })

  await test.step("reload and continue on the same page", async () => {
    const { text: expectedText } = await reader.readVisibleText()
    await reader.showControls()
    await reader.pressButton("Close book")
    await page.getByRole("link", { name: /back/i }).click()
    await page.getByRole("button", { name: /^Continue reading/ }).waitFor()
    await app.restart()
    await page.getByRole("button", { name: /^Continue reading/ }).click()
    await reader.waitForText()
    await expect.poll(async () => (await reader.readVisibleText()).text).toBe(expectedText)
  })

  await test.step("export", async () => {
    await reader.showControls()
    await reader.pressButton("Close book")
    await getBookCard(page, TITLE).click({ button: "right" })
    await page.getByRole("menuitem", { name: "Export" }).click()
    const archive = await JSZip.loadAsync(readFileSync(await (await exportAndShare(app)).path()))
    expect(await archive.file(/\.opf$/)[0].async("string")).toMatch(/<dc:language[^>]*>en</)
  })
})
