import { answerAlert } from "../library/library-helpers"
import { expect, test } from "../support/fixtures"
import { openTranslatedBook } from "./tool-helpers"

test("copies the selected text", async ({ app, page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"])
  const { reader } = await openTranslatedBook(app)

  await reader.chooseSelectionAction("Tuesday in October", "Copy")

  await expect(page.getByText("Copied")).toBeVisible()
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe("Tuesday in October")
})

test("shows a passage's original only after Pro is bought", async ({ app, page }) => {
  const { reader } = await openTranslatedBook(app)
  await reader.chooseSelectionAction("Tuesday", "Passage")
  await expect(reader.sheet).toContainText("Solène came to Kervran")
  await expect(reader.sheet).not.toContainText("Solène arriva")

  await reader.pressButton("Unlock the original")
  await page.getByRole("button", { name: /^Buy Pro/ }).click()
  await page.getByRole("button", { name: "Continue" }).click()

  await expect(reader.sheet).toContainText("Solène arriva à Kervran")
})

test("shows an edit on the page until it is reverted", async ({ app, page }) => {
  const { reader } = await openTranslatedBook(app)
  await reader.chooseSelectionAction("Tuesday", "Passage")

  await reader.pressButton("Edit")
  await page.getByRole("textbox", { name: "Translation" }).fill("She arrived on a <wet> Tuesday.")
  await reader.pressButton("Save")
  await expect(reader.part).toContainText("She arrived on a <wet> Tuesday.")

  await reader.pressButton("Revert")
  await answerAlert(page, "Revert")
  await expect(reader.part).toContainText("Solène came to Kervran")
})

test("keeps typed text when the editor is dismissed by accident", async ({ app, page }) => {
  const { reader } = await openTranslatedBook(app)
  const field = page.getByRole("textbox", { name: "Translation" })
  await reader.chooseSelectionAction("Tuesday", "Passage")
  await reader.pressButton("Edit")
  await field.fill("Half a sent")

  await page.mouse.click(200, 10)
  await answerAlert(page, "Keep editing")

  await expect(field).toHaveValue("Half a sent")
})
