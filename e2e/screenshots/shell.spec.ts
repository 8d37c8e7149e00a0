import { defineScenes } from "../support/screenshots"

defineScenes("not found", async (app, capture) => {
  await capture("shell-tabs", { isMain: true })
  await app.openRoute("/missing")
  await capture("not-found")
})
