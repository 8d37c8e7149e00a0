import { expect, test } from "../support/fixtures"
import {
  closeFontList,
  downloadDomine,
  expectBookFont,
  findFontRow,
  getBookText,
  openAppearance,
  openBook,
  openFontList,
} from "./font-picker"

test("a free user changes from Literata to another bundled font", async ({ app, page }) => {
  await openBook(app, { isPro: false })
  await expectBookFont(page, "literata")

  await openAppearance(page)
  await page.getByRole("radio", { name: "EB Garamond" }).click()

  await expectBookFont(page, "eb-garamond")
})

test("a locked font opens the paywall, and is downloaded and applied after the purchase", async ({ app, page }) => {
  await openBook(app, { isPro: false })
  await openFontList(page)

  await (await findFontRow(page, "Domine")).click()
  await page.getByRole("button", { name: /^Buy/ }).click()
  await page.getByRole("button", { name: "Continue" }).click()

  await expectBookFont(page, "domine")
})

test("a downloaded font applies after a restart without the font host", async ({ app, page }) => {
  await openBook(app, { isPro: true })
  await openFontList(page)
  await downloadDomine(page)
  await expectBookFont(page, "domine")

  await page.route("**/fonts/domine-*.zip", (route) => route.abort())
  await app.restart()

  await expectBookFont(page, "domine")
})

test("a download shows Failed after three retries, and Retry completes it", async ({ app, page }) => {
  await page.route("**/fonts/domine-*.zip", (route) => route.fulfill({ body: "not a font package" }), { times: 4 })
  await openBook(app, { isPro: true })
  await openFontList(page)
  const row = await findFontRow(page, "Domine")

  await row.click()
  await expect(row).toHaveAccessibleName(/Failed.*Retry/)
  await row.click()

  await expectBookFont(page, "domine")
})

test("a second tap cancels a download", async ({ app, page }) => {
  await page.route("**/fonts/domine-*.zip", () => undefined)
  await openBook(app, { isPro: true })
  await openFontList(page)
  const row = await findFontRow(page, "Domine")

  await row.click()
  await expect(row).toHaveAccessibleName(/Cancel$/)
  await row.click()

  await expect(row).toHaveAccessibleName(/Download$/)
})

test("deleting the font in use changes the reader to the system font", async ({ app, page }) => {
  await openBook(app, { isPro: true })
  await openFontList(page)
  await downloadDomine(page)
  await closeFontList(page)
  await app.openRoute("/fonts")

  await page.getByRole("button", { name: "Delete Domine" }).click()
  await page.getByRole("alertdialog").getByRole("button", { name: "Delete" }).click()

  await expect(page.getByText("No downloaded fonts")).toBeVisible()
  await page.goBack()
  await expect(getBookText(page)).toHaveCSS("font-family", /^system-ui/)
})
