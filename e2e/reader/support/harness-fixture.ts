import { test as base } from "@playwright/test"
import { createChromiumDriver, createWebKitDriver } from "./page-drivers"
import { PageHarness } from "./page-harness"

const FIRST_WEBDRIVER_PORT = 8800

/** `reader` is the reader page without the app's screens: in Chromium, or in WebKit when READER_ENGINE is "webkit". */
export const test = base.extend<{ reader: PageHarness }>({
  reader: async ({ page }, provide, testInfo) => {
    const driver =
      process.env.READER_ENGINE === "webkit"
        ? await createWebKitDriver(FIRST_WEBDRIVER_PORT + testInfo.parallelIndex)
        : createChromiumDriver(page)
    await provide(new PageHarness(driver, testInfo.outputPath("storage")))
    await driver.close()
  },
})
