import { expect, test } from "../support/fixtures"
import { ReaderScreen } from "./support/reader-screen"
import { buildNovel } from "./support/test-books"

for (const [reducedMotion, expectedTransition] of [
  ["no-preference", "transform"],
  ["reduce", "none"],
] as const) {
  test(`a turn has the transition "${expectedTransition}" when the system reports "${reducedMotion}"`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion })
    await app.restart()
    const reader = new ReaderScreen(app)
    await reader.open(await app.addBook(await buildNovel(), { status: "translated" }))
    await reader.turnPages(1)
    await expect((await reader.getFrame()).locator("#strip")).toHaveCSS("transition-property", expectedTransition)
  })
}
