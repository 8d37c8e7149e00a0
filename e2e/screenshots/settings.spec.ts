import { defineScenes } from "../support/screenshots"

defineScenes("settings", async (app, capture) => {
  await app.openRoute("/settings")
  await capture("settings-free", { isMain: true })

  await app.configureFakes({ billing: { isOwned: true } })
  await capture("settings-pro")

  await app.page.getByRole("button", { name: /App language/ }).click()
  await capture("settings-app-language")
})

defineScenes("about", async (app, capture) => {
  await app.configureFakes({ translationEngine: { provider: "google" } })
  await app.openRoute("/about")
  await capture("settings-about", { isMain: true })

  await app.openRoute("/about/privacy")
  await capture("settings-privacy")

  await app.openRoute("/about/licenses")
  await capture("settings-licenses")

  await app.page.getByRole("button", { name: /abort-controller/ }).click()
  await capture("settings-license-text")
})
