import type { Locator, Page } from "@playwright/test"
import { ReaderScreen } from "../reader/support/reader-screen"
import { expect } from "../support/fixtures"
import type { PreviewApp } from "../support/preview-app"

export function getBookText(page: Page): Locator {
  return page.frameLocator('iframe[title="Book"]').locator(".twinleaf-translation").first()
}

export async function openBook(app: PreviewApp, { isPro }: { isPro: boolean }): Promise<void> {
  await app.configureFakes({ billing: { isOwned: isPro } })
  const bookId = await app.addBook("fr", { status: "translated" })
  await new ReaderScreen(app).open(bookId)
}

export async function openAppearance(page: Page): Promise<void> {
  await page.mouse.click(195, 422)
  await page.getByRole("button", { name: "Appearance" }).click()
}

export async function openFontList(page: Page): Promise<void> {
  await openAppearance(page)
  await page.getByRole("button", { name: "More fonts" }).click()
}

/** Searches for `family`, since the list renders only the rows in view. */
export async function findFontRow(page: Page, family: string): Promise<Locator> {
  await page.getByRole("searchbox", { name: "Search fonts" }).fill(family)
  return page.getByRole("radio", { name: new RegExp(`^${family},`) })
}

/** Domine is the only family that the font host serves without the npm registry. */
export async function downloadDomine(page: Page): Promise<void> {
  const row = await findFontRow(page, "Domine")
  await row.click()
  await expect(row).toBeChecked()
}

/** Waits until the book's text has `fontId` as its first family, and a face of it has loaded. */
export async function expectBookFont(page: Page, fontId: string): Promise<void> {
  const getLoadedFamily = () =>
    getBookText(page).evaluate((element) => {
      const [family] = getComputedStyle(element).fontFamily.split(",")
      return [...document.fonts].find((face) => face.family === family && face.status === "loaded")?.family
    })
  await expect.poll(getLoadedFamily).toBe(`twinleaf-${fontId}`)
}

export async function closeFontList(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Close", exact: true }).click()
  await expect(page.getByRole("searchbox", { name: "Search fonts" })).toBeHidden()
}
