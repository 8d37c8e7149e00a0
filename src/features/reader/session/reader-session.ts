import type { Book } from "@/db/book-repository"
import { type BookLocation, type ReadingPosition, saveReadingPosition } from "@/db/reading-repository"
import type { DomainContext } from "@/domain/domain-context"
import { getEffectiveMode } from "@/domain/entitlement/pro-rules"
import { type BookOutline, findPart, findSectionIndex, getPart } from "@/domain/reading/book-outline"
import type { InternalTarget } from "@/domain/reading/links"
import { isWithinBounds } from "@/domain/reading/page-bounds"
import { PageCounter } from "@/domain/reading/page-counter"
import type { ReadingMode } from "@/epub/content/content-types"
import type { Unsubscribe } from "@/services/subscription"
import type { WebViewHandle } from "@/services/web-view"
import type { PageLocation, PageMessage } from "@/webview/page-messages"
import type { HostMessage, PageSettings, PassageHighlight } from "@/webview/protocol"
import { PartProvider } from "./part-provider"
import { areControlsVisible, createReaderStore, type ReaderStore, showOverlay, toggleControls } from "./reader-store"

interface BookHighlight extends PassageHighlight {
  spineIndex: number
}

interface SessionOptions {
  book: Pick<Book, "id" | "sourceLang" | "targetLang">
  outline: BookOutline
  position: ReadingPosition
  isPro: boolean
  onSaveError: (error: unknown) => void
}

/** One open book: drives the page in the WebView, publishes its state and saves the position. */
export class ReaderSession {
  readonly store: ReaderStore
  readonly outline: BookOutline
  private readonly partProvider: PartProvider
  private readonly pageCounter: PageCounter
  private webView: WebViewHandle | null = null
  private isPageReady = false
  private settings: PageSettings | null = null
  private storedMode: ReadingMode
  private isPro: boolean
  /** Where a page that has just started, or restarted, opens. */
  private target: InternalTarget
  private hasReportedSaveError = false

  constructor(
    private readonly context: Pick<DomainContext, "database" | "fileStorage" | "events">,
    private readonly options: SessionOptions,
  ) {
    const { mode, ...location } = options.position
    this.outline = options.outline
    this.storedMode = mode
    this.isPro = options.isPro
    this.target = location
    this.store = createReaderStore(getEffectiveMode(mode, options.isPro))
    this.partProvider = new PartProvider(context, options.book, options.outline)
    this.pageCounter = new PageCounter(options.outline)
  }

  /** Shows translations and edits as they are committed, until the returned function is called. */
  start(): Unsubscribe {
    const { events } = this.context
    const bookId = this.options.book.id
    const unsubscribe = events.subscribe((event) => {
      if (event.type === "segmentsChanged" && event.bookId === bookId) void this.updateSegments(event.segmentIds)
    })
    // Overlaps the database reads with the WebView's start.
    this.partProvider.preloadPart(findPart(this.outline, this.target).index, this.store.getState().mode)
    return () => {
      unsubscribe()
      // Emitted once, because the library is covered while the pages turn.
      events.emit({ type: "bookChanged", bookId })
    }
  }

  attachWebView(webView: WebViewHandle | null): void {
    this.webView = webView
  }

  configurePage(settings: PageSettings): void {
    const isFirstConfiguration = this.settings === null
    this.settings = settings
    if (isFirstConfiguration) this.openPage()
    else this.postMessage({ type: "configure", settings })
  }

  /** Call before the WebView is remounted. */
  resetPage(): void {
    this.isPageReady = false
    this.store.setState({ hasFailed: false, isSelecting: false })
  }

  postMessage(message: HostMessage): void {
    if (this.isPageReady && this.settings) this.webView?.postMessage(JSON.stringify(message))
  }

  handleMessage(message: PageMessage): void {
    if (message.type === "ready") {
      this.isPageReady = true
      this.openPage()
    }
    if (message.type === "partRequested") void this.providePart(message.requestId, message.partIndex)
    if (message.type === "partEvicted") this.partProvider.releasePart(message.partIndex)
    if (message.type === "locationChanged") this.recordLocation(message.location)
    if (message.type === "centerTapped") toggleControls(this.store)
    if (message.type === "endReached") showOverlay(this.store, "finished")
    if (message.type === "loadFailed") this.store.setState({ hasFailed: true })
    if (message.type === "selectionCleared") this.store.setState({ isSelecting: false })
    if (message.type === "selectionChanged") {
      const { partIndex, ...selection } = message.selection
      const { spineIndex } = getPart(this.outline, partIndex)
      this.store.setState({ selection: { ...selection, spineIndex }, isSelecting: true })
    }
  }

  setMode(mode: ReadingMode): void {
    this.storedMode = mode
    this.applyMode()
    this.savePosition()
  }

  setIsPro(isPro: boolean): void {
    this.isPro = isPro
    this.applyMode()
  }

  /** Closes whatever covers the text and offers a way back. */
  goToLocation(target: InternalTarget): void {
    this.store.setState(({ returnLocation, turnCountSinceJump }) => ({
      overlay: "none",
      // Several jumps in a row lead back to where reading left off.
      returnLocation: returnLocation && turnCountSinceJump === 0 ? returnLocation : this.target,
      turnCountSinceJump: 0,
    }))
    this.showTarget(target)
  }

  returnFromJump(location: BookLocation): void {
    this.store.setState({ returnLocation: null })
    this.setHighlight(null)
    this.showTarget(location)
  }

  isOnPage(location: BookLocation): boolean {
    const { page, mode } = this.store.getState()
    return page?.partIndex === findPart(this.outline, location).index && isWithinBounds(location, page.bounds, mode)
  }

  /** Turns to the start of `highlight`. Null removes it. */
  setHighlight(highlight: BookHighlight | null): void {
    if (highlight) {
      this.postMessage({ type: "showHighlight", partIndex: findPart(this.outline, highlight).index, highlight })
    } else {
      this.postMessage({ type: "clearHighlight" })
    }
  }

  private openPage(): void {
    if (!this.settings) return
    this.postMessage({ type: "configure", settings: this.settings })
    this.showTarget(this.target)
  }

  private showTarget(target: InternalTarget): void {
    const { segmentOrder, characterOffset, fragment, partIndex = findPart(this.outline, target).index } = target
    this.target = target
    this.postMessage({ type: "goTo", partIndex, target: { segmentOrder, characterOffset, fragment } })
  }

  private applyMode(): void {
    const mode = getEffectiveMode(this.storedMode, this.isPro)
    if (mode === this.store.getState().mode) return
    this.store.setState({ mode })
    this.postMessage({ type: "reload" })
  }

  private async providePart(requestId: number, partIndex: number): Promise<void> {
    // The page reports "loadFailed" if the user is waiting for this part.
    const part = await this.partProvider.loadPart(partIndex, this.store.getState().mode)
    this.postMessage({ type: "providePart", requestId, part })
  }

  private async updateSegments(segmentIds: string[]): Promise<void> {
    const { mode } = this.store.getState()
    // After a failed read, the passages keep their previous text until their part is loaded again.
    const updates = await this.partProvider.loadUpdates(segmentIds, mode).catch(() => [])
    if (updates.length > 0 && mode === this.store.getState().mode) this.postMessage({ type: "updateSegments", updates })
  }

  private recordLocation(pageLocation: PageLocation): void {
    const { partIndex, position, bounds, cause, isLastPage } = pageLocation
    const part = getPart(this.outline, partIndex)
    const location = { spineIndex: part.spineIndex, ...position }
    const sectionIndex = findSectionIndex(this.outline, location)
    const page = {
      ...this.pageCounter.getIndicator(part, sectionIndex, pageLocation),
      location,
      partIndex,
      bounds,
      cause,
      progress: isLastPage ? 1 : this.partProvider.getProgress(part, position),
      entryOrder: this.outline.sections[sectionIndex]?.entryOrder ?? null,
    }
    this.target = location
    this.store.setState((state) => ({
      page,
      ...(cause === "turn" && {
        overlay: areControlsVisible(state) ? "none" : state.overlay,
        turnCountSinceJump: state.turnCountSinceJump + 1,
      }),
    }))
    if (cause !== "layout") this.savePosition()
  }

  /** Runs on every turn, so that nothing is left to save when the app is backgrounded or killed. */
  private savePosition(): void {
    const { page } = this.store.getState()
    if (!page) return
    const position = { ...page.location, mode: this.storedMode }
    saveReadingPosition(this.context.database, this.options.book.id, position, page.progress).catch(
      (error: unknown) => {
        if (!this.hasReportedSaveError) this.options.onSaveError(error)
        this.hasReportedSaveError = true
      },
    )
  }
}
