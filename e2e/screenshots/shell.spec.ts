import { test } from "../support/fixtures"
import { defineScenes } from "../support/screenshots"

defineScenes("not found", async (app, capture) => {
  await app.openRoute("/missing")
  await capture("not-found")
})

test.describe(() => {
  test.use({ allowedConsoleMessages: /the scene makes rendering fail/ })

  defineScenes("error boundary", async (app, capture) => {
    const bookId = await app.addBook("fr")
    await app.page.evaluate(() => {
      window.twinleaf.runtime.translationQueue.getRemainingSeconds = () => {
        throw new Error("the scene makes rendering fail")
      }
    })
    await app.openRoute(`/book/${bookId}`)
    await app.page.getByRole("button", { name: "Retry" }).waitFor()
    await capture("error-boundary")
  })
})
