import { expect, type Frame, type Locator, type Page } from "@playwright/test"
import type { PreviewApp } from "../../support/preview-app"
import { readVisibleText, type VisibleText } from "./visible-text"

/** The reader as a user of the preview operates it. */
export class ReaderScreen {
  private readonly page: Page
  /** The part on screen. Its locators pierce the shadow root. */
  readonly part: Locator
  readonly pageIndicator: Locator

  constructor(private readonly app: PreviewApp) {
    this.page = app.page
    this.part = this.page.frameLocator("iframe[title=Book]").locator(".part[data-state=current]")
    this.pageIndicator = this.page.getByText(/^Page \d+ of \d+/)
  }

  async open(bookId: string): Promise<void> {
    await this.app.openRoute(`/book/${bookId}/read`)
    await this.waitForText()
  }

  async waitForText(): Promise<void> {
    await expect(this.part).toBeAttached()
    await expect(this.page.getByTestId("loading-page")).toHaveCount(0)
  }

  translateOpenBook(): Promise<void> {
    return this.page.evaluate(() => window.twinleaf.translateBook(location.pathname.split("/")[2]))
  }

  /** The app checks the store whenever it returns to the foreground. */
  async setPro(isOwned: boolean): Promise<void> {
    await this.app.configureFakes({ billing: { isOwned }, appState: { isForeground: false } })
    await this.app.configureFakes({ appState: { isForeground: true } })
    const readEntitlement = () => window.twinleaf.runtime.database.getRows("SELECT is_pro FROM entitlement")
    await expect.poll(() => this.page.evaluate(readEntitlement)).toEqual([{ is_pro: Number(isOwned) }])
  }

  async getFrame(): Promise<Frame> {
    const frame = await (await this.page.locator("iframe[title=Book]").elementHandle())?.contentFrame()
    if (!frame) throw new Error("the reader's iframe is not attached")
    return frame
  }

  async readVisibleText(): Promise<VisibleText> {
    return (await this.getFrame()).evaluate(readVisibleText)
  }

  /** `ratio` is the horizontal position, from 0 to 1. */
  async tapAt(ratio: number): Promise<void> {
    const { width, height } = this.page.viewportSize() ?? { width: 0, height: 0 }
    await this.page.mouse.click(width * ratio, height / 2)
  }

  async turnPages(count: number): Promise<void> {
    for (let index = 0; index < Math.abs(count); index++) {
      const { text } = await this.readVisibleText()
      await this.tapAt(count > 0 ? 0.88 : 0.12)
      await expect.poll(async () => (await this.readVisibleText()).text).not.toBe(text)
    }
  }

  async showControls(): Promise<void> {
    await this.tapAt(0.5)
    await expect(this.pageIndicator).toBeVisible()
  }

  pressButton(name: string): Promise<void> {
    return this.page.getByRole("button", { name, exact: true }).click()
  }

  selectOption(name: string): Promise<void> {
    return this.page.getByRole("radio", { name }).click()
  }
}
