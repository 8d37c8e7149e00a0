import { answerAlert, getButton } from "../library/library-helpers"
import { expect, test } from "../support/fixtures"
import { openTranslatedBook } from "./tool-helpers"

test("adds a term from a selection and retranslates its passages", async ({ app, page }) => {
  const { reader } = await openTranslatedBook(app)
  await reader.chooseSelectionAction("Kervran", "Translate")
  await reader.pressButton("Add to glossary")
  await expect(page.getByRole("textbox", { name: "Term" })).toHaveValue("Kervran")

  await reader.selectOption("Always translate as")
  await page.getByRole("textbox", { name: "Translation" }).fill("Crow Island")
  await reader.pressButton("Save")
  await expect(page.getByRole("alertdialog")).toContainText(/Retranslate \d+ passages\?/)
  await answerAlert(page, "Retranslate")

  await expect(reader.part).toContainText("Crow Island")
})

test("adds and deletes a term from Book detail", async ({ app, page }) => {
  await app.openRoute(`/book/${await app.addBook("fr")}`)
  await page.getByRole("button", { name: /^Glossary/ }).click()
  await getButton(page, "Add term").last().click()

  await getButton(page, "Save").click()
  await expect(page.getByText("Enter a word or a name.")).toHaveCount(2)
  await page.getByRole("textbox", { name: "Term" }).fill("Solène")
  await page.getByRole("radio", { name: "Keep unchanged" }).click()
  await getButton(page, "Save").click()

  await page.getByRole("button", { name: /^Solène/ }).click()
  await getButton(page, "Delete term").click()
  await expect(page.getByText("No terms yet")).toBeVisible()
})
