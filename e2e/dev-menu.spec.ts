import { expect, test } from "./support/fixtures"

test("the sample library has a book in every lasting status", async ({ app, page }) => {
  await app.loadSampleLibrary()

  const rows = await page.evaluate(() =>
    window.twinleaf.runtime.database.getRows("SELECT source_lang, status FROM books"),
  )

  expect(Object.fromEntries(rows.map((row) => [row.source_lang, row.status]))).toEqual({
    fr: "translated",
    de: "translating",
    ja: "waiting_language",
    es: "paused",
    it: "failed",
    ar: "ready",
  })
})
