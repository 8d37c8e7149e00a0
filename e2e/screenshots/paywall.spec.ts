import { defineScenes } from "../support/screenshots"

const BUY_LABEL = "Buy Pro for $9.99"

defineScenes("paywall offer", async (app, capture) => {
  await app.openRoute("/paywall")
  await app.page.getByRole("button", { name: BUY_LABEL }).waitFor()
  await capture("paywall-offer", { isMain: true })

  await app.page.getByRole("button", { name: BUY_LABEL }).click()
  await capture("paywall-success")
})

defineScenes("paywall notices", async (app, capture) => {
  await app.openRoute("/paywall?feature=exports")
  await app.page.getByRole("button", { name: "Restore purchase" }).click()
  await capture("paywall-nothing-to-restore")

  for (const purchaseOutcome of ["cancelled", "pending", "error"] as const) {
    await app.configureFakes({ billing: { purchaseOutcome } })
    await app.page.getByRole("button", { name: BUY_LABEL }).click()
    await capture(`paywall-${purchaseOutcome}`, { isMain: purchaseOutcome === "pending" })
  }
})

defineScenes("paywall without a price", async (app, capture) => {
  await app.configureFakes({ billing: { isReachable: false } })
  await app.openRoute("/paywall")
  await capture("paywall-store-unreachable")

  await app.configureFakes({ billing: { delayMs: 60_000 } })
  await app.page.getByRole("button", { name: "Retry" }).click()
  await capture("paywall-loading")
})
