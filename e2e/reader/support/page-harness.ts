import { FakeTranslationEngine } from "@dev/fakes/fake-translation-engine"
import { openNodeConnection } from "@dev/node/node-database"
import { createNodeServices } from "@dev/node/node-services"
import { expect } from "@playwright/test"
import { type Book, findBook } from "@/db/book-repository"
import { READER_THEMES } from "@/design/reader-themes"
import { importBook } from "@/domain/library/import-book"
import { openBook } from "@/domain/reading/open-book"
import { createRuntime, type Runtime, startRuntime } from "@/domain/runtime"
import { startTranslation } from "@/domain/translation/translation-commands"
import { getTextDirection } from "@/epub/language"
import { ReaderSession } from "@/features/reader/session/reader-session"
import type { CurrentPage } from "@/features/reader/session/reader-store"
import { parsePageMessage } from "@/webview/page-messages"
import type { PageSettings, TurnDirection } from "@/webview/protocol"
import { READER_PAGE_HTML } from "@/webview/reader-page.generated"
import type { PageDriver } from "./page-drivers"
import { readVisibleText, type VisibleText } from "./visible-text"

export const PORTRAIT = { width: 390, height: 844 }
export const LANDSCAPE = { width: 844, height: 390 }

const PAGE_TIMEOUT_MS = 20_000
const BRIDGE_SCRIPT = "<script>outbox=[];ReactNativeWebView={postMessage:(m)=>outbox.push(m)}</script>"
// The iframe stands for the phone's window, because a desktop window cannot be made that small in every engine.
const WINDOW_HTML = `<!doctype html><body style="margin:0">
<iframe src="reader.html" width="${PORTRAIT.width}" height="${PORTRAIT.height}" style="border:0;display:block"></iframe>
<script>onmessage = ({ data }) => Object.assign(document.querySelector("iframe"), data)</script>`

const { page: pageColor, text, palette } = READER_THEMES.sepia
const DEFAULT_SETTINGS: PageSettings = {
  colors: { page: pageColor, text, muted: palette.muted, accent: palette.accent },
  isDark: false,
  fontFamily: "serif",
  fontFaceCss: "",
  fontSize: 18,
  lineSpacing: 1.6,
  margin: 24,
  insets: { top: 60, right: 0, bottom: 60, left: 0 },
  direction: "ltr",
  isMotionReduced: true,
  retryLabel: "Retry",
}

/** The app's own session, under Node, driving the reader page from a file URL as on a phone. */
export class PageHarness {
  readonly engine = new FakeTranslationEngine()
  readonly runtime: Runtime
  session: ReaderSession
  private book: Book
  private settings = DEFAULT_SETTINGS
  private readonly inbox: string[] = []

  constructor(
    readonly driver: PageDriver,
    directory: string,
  ) {
    this.runtime = createRuntime(createNodeServices(openNodeConnection(), directory, this.engine))
  }

  get page(): CurrentPage {
    const { page } = this.session.store.getState()
    if (!page) throw new Error("the page has not reported a location")
    return page
  }

  async open(bytes: Uint8Array, { targetLang = "en", isTranslated = true } = {}): Promise<void> {
    const { runtime } = this
    const { fileStorage } = runtime
    await startRuntime(runtime)
    await fileStorage.writeFile("picked.epub", bytes)
    const document = { uri: fileStorage.getUri("picked.epub"), name: "book.epub", sizeBytes: bytes.length }
    this.book = await importBook(runtime, document, { targetLang })
    if (isTranslated) await this.translateBook()

    await fileStorage.writeFile("content/reader.html", READER_PAGE_HTML.replace("<head>", `<head>${BRIDGE_SCRIPT}`))
    await fileStorage.writeFile("content/window.html", WINDOW_HTML)
    this.settings = { ...this.settings, direction: getTextDirection(targetLang) }
    await this.restart()
  }

  async translateBook(): Promise<void> {
    await startTranslation(this.runtime, this.book.id)
    await this.runtime.translationQueue.waitUntilIdle()
    expect(await findBook(this.runtime.database, this.book.id)).toMatchObject({ status: "translated" })
  }

  /** A new page and a new session, which knows only what the database holds. */
  async restart(): Promise<void> {
    const options = { ...(await openBook(this.runtime, this.book.id)), book: this.book, isPro: true }
    this.session = new ReaderSession(this.runtime, { ...options, onSaveError: console.error })
    this.session.start()
    this.session.attachWebView({ postMessage: (message) => this.inbox.push(message) })
    this.session.configurePage(this.settings)
    await this.waitForPage(() => this.driver.openFrame(this.runtime.fileStorage.getUri("content/window.html")))
  }

  configure(changes: Partial<PageSettings>): Promise<void> {
    this.settings = { ...this.settings, ...changes }
    return this.waitForPage(() => this.session.configurePage(this.settings))
  }

  resize(size: typeof PORTRAIT): Promise<void> {
    return this.waitForPage(() => this.driver.evaluate((data) => parent.postMessage(data, "*"), size))
  }

  turnPage(direction: TurnDirection = 1): Promise<void> {
    return this.waitForPage(() => this.session.postMessage({ type: "turnPage", direction }))
  }

  readVisibleText(): Promise<VisibleText> {
    return this.driver.evaluate(readVisibleText)
  }

  /** Every page from the current one to the end of the book. */
  async readRemainingPages(): Promise<VisibleText[]> {
    const pages = [await this.readVisibleText()]
    while (this.page.progress < 1 || this.page.bounds.end) {
      await this.turnPage()
      pages.push(await this.readVisibleText())
    }
    return pages
  }

  /** Runs `action`, and relays messages until the page reports a location. */
  async waitForPage(action: () => unknown): Promise<void> {
    const previousPage = this.session.store.getState().page
    await action()
    await this.relayUntil(() => this.session.store.getState().page !== previousPage)
  }

  async relayUntil(isDone: () => boolean): Promise<void> {
    const deadline = Date.now() + PAGE_TIMEOUT_MS
    while (!isDone()) {
      if (Date.now() > deadline) throw new Error(`the page did not respond within ${PAGE_TIMEOUT_MS} ms`)
      await this.relayMessages()
    }
  }

  async relayMessages(): Promise<void> {
    const outbox = await this.driver.evaluate((messages) => {
      for (const data of messages) window.dispatchEvent(new MessageEvent("message", { data }))
      return (window as unknown as { outbox: string[] }).outbox.splice(0)
    }, this.inbox.splice(0))
    for (const message of outbox) this.session.handleMessage(parsePageMessage(message))
  }
}
