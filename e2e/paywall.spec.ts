import type { Page } from "@playwright/test"
import { expect, test } from "./support/fixtures"

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole("button", { name, exact: true }).click()
}

test("shows the store's price, and explains each attempt that does not unlock Pro", async ({ app, page }) => {
  await app.configureFakes({ billing: { localizedPrice: "8,49 €" } })
  await app.openRoute("/paywall")

  await pressButton(page, "Restore purchase")
  await expect(page.getByText("No Pro purchase was found")).toBeVisible()

  await app.configureFakes({ billing: { purchaseOutcome: "cancelled" } })
  await pressButton(page, "Buy Pro for 8,49 €")
  await expect(page.getByText("You haven't been charged")).toBeVisible()

  await app.configureFakes({ billing: { purchaseOutcome: "error" } })
  await pressButton(page, "Buy Pro for 8,49 €")
  await expect(page.getByText("The store couldn't complete your request")).toBeVisible()
})

test("unlocks Pro by itself when a pending purchase is approved", async ({ app, page }) => {
  await app.configureFakes({ billing: { purchaseOutcome: "pending" } })
  await app.openRoute("/paywall")
  await pressButton(page, "Buy Pro for $9.99")
  await expect(page.getByText("waiting for approval")).toBeVisible()

  await app.configureFakes({ billing: { isOwned: true } })

  await expect(page.getByRole("heading", { name: "You have Pro" })).toBeVisible()
})

test("loads the price on Retry after the store was unreachable", async ({ app, page }) => {
  await app.configureFakes({ billing: { isReachable: false } })
  await app.openRoute("/paywall")
  await expect(page.getByText("The store can't be reached")).toBeVisible()
  await app.configureFakes({ billing: { isReachable: true } })

  await pressButton(page, "Retry")

  await expect(page.getByRole("button", { name: "Buy Pro for $9.99" })).toBeEnabled()
})

test("continues the action that opened it after a purchase, and only then", async ({ app, page }) => {
  const bookId = await app.addBook("de", { status: "translated" })
  await app.openRoute(`/book/${bookId}/export`)
  const bilingualOption = page.getByRole("radio", { name: /Bilingual/ })

  await bilingualOption.click()
  await expect(page.getByRole("heading", { name: "Twinleaf Pro" })).toBeVisible()
  await pressButton(page, "Close")
  await expect(bilingualOption).not.toBeChecked()

  await bilingualOption.click()
  await pressButton(page, "Buy Pro for $9.99")
  await pressButton(page, "Continue")
  await expect(bilingualOption).toBeChecked()
})
