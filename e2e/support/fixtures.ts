import { test as base, expect } from "@playwright/test"
import { PreviewApp } from "./preview-app"

export { expect }

/** `app` is a fresh install with instant fakes. A console error or warning fails the test. */
export const test = base.extend<{ app: PreviewApp; allowedConsoleMessages: RegExp | null }>({
  allowedConsoleMessages: [null, { option: true }],
  app: async ({ page, allowedConsoleMessages }, provide) => {
    const problems: string[] = []
    page.on("console", (message) => {
      if (["error", "warning"].includes(message.type())) problems.push(message.text())
    })
    page.on("pageerror", (error) => problems.push(String(error.stack)))

    const app = new PreviewApp(page)
    await app.launch()
    await provide(app)

    expect(problems.filter((problem) => !allowedConsoleMessages?.test(problem))).toEqual([])
  },
})
