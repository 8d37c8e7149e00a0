import { readFileSync } from "node:fs"
import type { FakeSettings } from "@dev/preview/preview-fakes"
import type { SampleId } from "@dev/samples/sample-types"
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

  /** Imports a sample, a file or EPUB bytes, and resolves with the book's id. */
  async addBook(
    source: SampleId | { path: string } | Uint8Array,
    { status = "ready", targetLang = "en" }: { status?: "ready" | "translated"; targetLang?: string } = {},
  ): Promise<string> {
    const bookId =
      typeof source === "string"
        ? await this.page.evaluate((sampleId) => window.twinleaf.importSample(sampleId), source)
        : await this.importBytes("path" in source ? readFileSync(source.path) : source, targetLang)
    if (status === "translated") await this.page.evaluate((id) => window.twinleaf.translateBook(id), bookId)
    return bookId
  }

  /** fr is translated, de translating, ja waiting, es paused, it failed and ar ready. */
  loadSampleLibrary(): Promise<Record<SampleId, string>> {
    return this.page.evaluate(() => window.twinleaf.loadSampleLibrary())
  }

  private importBytes(bytes: Uint8Array, targetLang: string): Promise<string> {
    const file = { base64: Buffer.from(bytes).toString("base64"), targetLang }
    return this.page.evaluate(({ base64, targetLang }) => window.twinleaf.importFile(base64, targetLang), file)
  }

  private async waitUntilStarted(): Promise<void> {
    await this.page.waitForFunction(() => "twinleaf" in window, null, { timeout: 60_000 })
  }
}
