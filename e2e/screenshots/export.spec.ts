import { exportAndShare, fillDiskForNextExport, spendFreeExports, suspendNextExport } from "../support/export-steps"
import { defineScenes } from "../support/screenshots"

defineScenes("export as a free user", async (app, capture) => {
  const { page } = app
  const bookId = await app.addBook("fr", { status: "translated" })
  await app.openRoute(`/book/${bookId}/export`)
  await capture("export-free", { isMain: true })

  await fillDiskForNextExport(app)
  await page.getByRole("button", { name: "Export EPUB" }).click()
  await capture("export-error")

  await suspendNextExport(app)
  await page.getByRole("button", { name: "Retry" }).click()
  await capture("export-progress")

  await page.evaluate(() => window.dispatchEvent(new Event("resume-export")))
  await capture("export-finished", { isMain: true })

  await page.getByRole("button", { name: "Done" }).click()
  await spendFreeExports(app, bookId, 2)
  await app.openRoute(`/book/${bookId}/export`)
  await capture("export-limit")
})

defineScenes("export as a Pro user", async (app, capture) => {
  const { page } = app
  await app.configureFakes({ billing: { isOwned: true } })
  const bookIds = await app.loadSampleLibrary()
  await app.openRoute(`/book/${bookIds.it}/export`)
  await page.getByRole("radio", { name: /Bilingual/ }).click()
  await capture("export-partial", { isMain: true })

  await exportAndShare(app)
  await page.getByRole("button", { name: "Done" }).click()
  await app.openRoute(`/book/${bookIds.ar}/export`)
  await capture("export-untranslated")

  await page.getByRole("button", { name: "Close" }).click()
  await app.openRoute(`/book/${bookIds.it}`)
  await page
    .getByRole("heading", { name: "Exports" })
    .evaluate((heading) => heading.scrollIntoView({ block: "center" }))
  await capture("export-history")
})
