import { expect, test } from "./support/fixtures"

test("typed text survives a change of the system appearance", async ({ app, page }) => {
  await app.addBook("de")
  await page.getByRole("button", { name: "Search" }).click()
  await page.getByRole("searchbox").fill("Zug")

  await page.emulateMedia({ colorScheme: "dark" })

  await expect(page.getByRole("tablist")).toHaveCSS("background-color", "rgb(42, 37, 32)")
  await expect(page.getByRole("searchbox")).toHaveValue("Zug")
})

test("an unknown route leads back to the library", async ({ app, page }) => {
  await app.openRoute("/missing")

  await page.getByRole("button", { name: "Go to Library" }).click()

  await expect(page.getByText("No books yet")).toBeVisible()
})
