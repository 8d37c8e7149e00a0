import { closeFontList, downloadDomine, findFontRow, openBook, openFontList } from "../fonts/font-picker"
import { defineScenes } from "../support/screenshots"

defineScenes("font list of a free user", async (app, capture) => {
  await openBook(app, { isPro: false })
  await openFontList(app.page)
  await capture("fonts-list-locked", { isMain: true })
  await findFontRow(app.page, "Wingdings")
  await capture("fonts-list-no-results")
})

defineScenes("font downloads and storage", async (app, capture) => {
  const { page } = app
  await app.openRoute("/fonts")
  await capture("fonts-storage-empty")

  await page.route("**/fonts/alegreya-*.zip", (route) => route.fulfill({ body: "not a font package" }))
  await page.route("**/fonts/besley-*.zip", () => undefined)
  await app.setPreferences({ theme: "auto" })
  await openBook(app, { isPro: true })
  await openFontList(page)
  await page.getByRole("radio", { name: /^Alegreya,/ }).click()
  await page.getByRole("radio", { name: /^Alegreya,.*Retry/ }).waitFor()
  await page.getByRole("radio", { name: /^Besley,/ }).click()
  await capture("fonts-list-downloads", { isMain: true })

  await downloadDomine(page)
  await closeFontList(page)
  await app.openRoute("/fonts")
  await page.getByRole("button", { name: "Delete Domine" }).waitFor()
  await capture("fonts-storage", { isMain: true })
})
