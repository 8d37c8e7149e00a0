import type { FakeSettings } from "@dev/preview/preview-fakes"
import type { Page } from "@playwright/test"
import type { Preferences } from "@/domain/preferences"

/** Sets up state through `window.twinleaf`, so that a test spends its clicks on its own subject. */
export class PreviewApp {
  constructor(readonly page: Page) {}

  async launch(): Promise<void> {
    await this.page.addInitScript(() => localStorage.setItem("twinleaf.isDevBarHidden", "true"))
    await this.page.goto("/")
    await this.waitUntilStarted()
    await this.configureFakes({ translationEngine: { delayMs: 0, downloadDelayMs: null }, billing: { delayMs: 0 } })
  }

  /** Stored data and the fakes' settings survive. */
  async restart(): Promise<void> {
    await this.page.reload()
    await this.waitUntilStarted()
  }

  configureFakes(settings: FakeSettings): Promise<void> {
    return this.page.evaluate((fakeSettings) => window.twinleaf.configureFakes(fakeSettings), settings)
  }

  setPreferences(changes: Partial<Preferences>): Promise<void> {
    return this.page.evaluate((preferences) => window.twinleaf.setPreferences(preferences), changes)
  }

  openRoute(path: string): Promise<void> {
    return this.page.evaluate((routePath) => window.twinleaf.openRoute(routePath), path)
  }

  private async waitUntilStarted(): Promise<void> {
    await this.page.waitForFunction(() => "twinleaf" in window, null, { timeout: 60_000 })
  }
}
