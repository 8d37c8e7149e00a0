import { expect, type Locator, type Page } from "@playwright/test"
import { ReaderScreen } from "../reader/support/reader-screen"
import type { PreviewApp } from "../support/preview-app"

type Side = "original" | "translation"

/** The reader with its selection menu, its action pills and its highlight. */
class ToolScreen extends ReaderScreen {
  readonly sheet: Locator

  constructor(private readonly previewApp: PreviewApp) {
    super(previewApp)
    this.sheet = previewApp.page.getByRole("dialog")
  }

  /** Selects the first occurrence of `text` and presses an item of the selection menu. */
  async chooseSelectionAction(text: string, action: string, side: Side = "translation"): Promise<void> {
    await expect(this.sheet).toHaveCount(0)
    await this.part
      .locator(`.twinleaf-${side}`, { hasText: new RegExp(text) })
      .first()
      .evaluate((element, selectedText) => {
        const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT)
        while (walker.nextNode() && !walker.currentNode.textContent.includes(selectedText));
        const node = walker.currentNode
        const start = node.textContent.indexOf(selectedText)
        document.getSelection().setBaseAndExtent(node, start, node, start + selectedText.length)
      }, text)
    await this.previewApp.page.getByRole("menuitem", { name: action }).click()
  }

  async pressPill(name: string): Promise<void> {
    if (!(await this.pageIndicator.isVisible())) await this.showControls()
    await this.pressButton("More")
    await this.pressButton(name)
  }

  async closeSheet(): Promise<void> {
    await this.pressButton("Close")
    await expect(this.sheet).toHaveCount(0)
  }

  async switchToBilingual(): Promise<void> {
    await this.setPro(true)
    await this.showControls()
    await this.selectOption("Bilingual")
    await expect(this.part.locator(".twinleaf-original").first()).toBeAttached()
    await this.tapAt(0.5)
    await expect(this.pageIndicator).toBeHidden()
  }

  async readHighlightedText(): Promise<string> {
    return (await this.getFrame()).evaluate(() => [...(CSS.highlights.get("twinleaf") ?? [])].join(""))
  }
}

/** Opens a translated book, by default the French sample. */
export async function openTranslatedBook(
  app: PreviewApp,
  source: Parameters<PreviewApp["addBook"]>[0] = "fr",
): Promise<{ reader: ToolScreen; bookId: string }> {
  const bookId = await app.addBook(source, { status: "translated" })
  const reader = new ToolScreen(app)
  await reader.open(bookId)
  return { reader, bookId }
}

/** Makes every query that contains `sqlFragment` fail or hang. Null restores the database. */
export function disruptQueries(
  page: Page,
  disruption: { sqlFragment: string; kind: "fail" | "hang" } | null,
): Promise<void> {
  return page.evaluate((options) => {
    const { database } = window.twinleaf.runtime
    database.getOriginalRows ??= database.getRows
    database.getRows = (sql, parameters) => {
      if (!options || !sql.includes(options.sqlFragment)) return database.getOriginalRows(sql, parameters)
      return options.kind === "fail" ? Promise.reject(new Error("EIO: injected fault")) : new Promise(() => undefined)
    }
  }, disruption)
}
