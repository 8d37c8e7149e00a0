import { expect, test } from "./support/fixtures"

test.beforeEach(({ app }) => app.openRoute("/settings"))

test("keeps the default target language after a restart", async ({ app, page }) => {
  await page.getByRole("button", { name: /Translate into.*English/ }).click()
  await page.getByRole("radio", { name: /Dutch/ }).click()
  await expect(page.getByRole("radiogroup")).toBeHidden()

  await app.restart()

  await expect(page.getByRole("button", { name: /Translate into.*Dutch/ })).toBeVisible()
})

test("changes the interface language at once", async ({ page }) => {
  await page.getByRole("button", { name: /App language/ }).click()

  await page.getByRole("radio", { name: /Deutsch/ }).click()

  await expect(page.getByRole("button", { name: /App-Sprache.*Deutsch/ })).toBeVisible()
})

test("sends no event after the diagnostics opt-out", async ({ page }) => {
  await page.getByRole("switch", { name: "Share diagnostics" }).uncheck()

  await page.getByRole("button", { name: /Twinleaf Pro/ }).click()
  await page.getByRole("button", { name: /Buy Pro/ }).click()

  await expect(page.getByText("You have Pro")).toBeVisible()
  expect(await page.evaluate(() => window.twinleaf.fakes.diagnostics.events)).toEqual([])
})

test("finds a library's licence text through About", async ({ page }) => {
  await page.getByRole("button", { name: /About Twinleaf/ }).click()
  await page.getByRole("button", { name: "Licences" }).click()

  await page.getByRole("searchbox", { name: "Search software and fonts" }).fill("zustand")
  await page.getByRole("button", { name: /zustand/ }).click()

  await expect(page.getByText(/Permission is hereby granted/)).toBeVisible()
})
