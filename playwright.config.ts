import { defineConfig } from "@playwright/test"
import { CHROMIUM_ARGUMENTS, findChromium } from "./e2e/support/find-chromium"

const PREVIEW_PORT = 8790

/** A running preview to test, such as `npm run dev`. Without it the preview is built and served. */
const previewUrl = process.env.PREVIEW_URL

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  projects: [
    { name: "tests", testIgnore: "screenshots/**" },
    { name: "screenshots", testMatch: "screenshots/**/*.spec.ts", use: { deviceScaleFactor: 2 } },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run preview:build && npx tsx dev/preview/serve-preview.ts ${PREVIEW_PORT}`,
        port: PREVIEW_PORT,
        timeout: 600_000,
      },
})
