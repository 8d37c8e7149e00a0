import type { BookLocation } from "@/db/reading-repository"
import type { DomainContext } from "@/domain/domain-context"
import { type PlayerOptions, ReadAloudPlayer } from "@/domain/read-aloud/read-aloud-player"
import type { Utterance } from "@/domain/read-aloud/utterances"
import type { ReaderSession } from "@/features/reader/session/reader-session"
import { areControlsVisible, type ReaderState } from "@/features/reader/session/reader-store"
import { type Unsubscribe, unsubscribeAll } from "@/services/subscription"
import { usePreferences } from "@/store/preference-store"

/** The page reports a move late, so after quick skips it can report one for any of this many sentences. */
const RECENT_LOCATION_COUNT = 5

/** Keeps speech and page together: the page follows the speech, and the speech follows the user's navigation. */
export class ReadAloudController {
  readonly player: ReadAloudPlayer
  private recentLocations: BookLocation[] = []

  constructor(
    private readonly context: DomainContext,
    private readonly session: ReaderSession,
    { book, onStatusChange, onError }: Pick<PlayerOptions, "book" | "onStatusChange" | "onError">,
  ) {
    this.player = new ReadAloudPlayer(context, {
      book,
      getMode: () => session.store.getState().mode,
      getRate: () => usePreferences.getState().speechRate,
      onUtterance: (utterance) => this.showUtterance(utterance),
      onStatusChange(status) {
        if (status === "stopped") session.setHighlight(null)
        onStatusChange(status)
      },
      onError,
    })
  }

  /** The returned function also stops playback. */
  start(): Unsubscribe {
    const subscriptions = [
      this.session.store.subscribe((state, previous) => this.handleReaderChange(state, previous)),
      usePreferences.subscribe(
        ({ speechRate }, previous) => speechRate !== previous.speechRate && this.restartSentence(),
      ),
      // The app has no background audio, so the system would cut the speech off.
      this.context.appState.onForegroundChange((isForeground) => !isForeground && this.player.pause()),
    ]
    return () => {
      unsubscribeAll(subscriptions)
      this.player.stop()
    }
  }

  /** Resumes if the paused sentence is still on the page, and otherwise starts at the top of the page. */
  play(): void {
    const { location } = this.player
    if (location && this.session.isOnPage(location)) void this.player.playFrom(location)
    else this.playPage()
  }

  private playPage(): void {
    const { page } = this.session.store.getState()
    if (page) void this.player.playFrom({ spineIndex: page.location.spineIndex, ...page.bounds.start })
  }

  private restartSentence(): void {
    const { status, location } = this.player
    if (status === "playing" && location) void this.player.playFrom(location)
  }

  private showUtterance({ location, side }: Utterance): void {
    this.recentLocations = [location, ...this.recentLocations].slice(0, RECENT_LOCATION_COUNT)
    this.session.setHighlight({ ...location, side })
  }

  private handleReaderChange(state: ReaderState, previous: ReaderState): void {
    if (this.player.status !== "playing") return
    const isPageCovered = state.overlay !== "none" && !areControlsVisible(state)
    if (isPageCovered) this.player.pause()
    else if (state.mode !== previous.mode) this.restartSentence()
    else if (state.page !== previous.page && this.isUserNavigation(state)) this.playPage()
  }

  private isUserNavigation({ page }: ReaderState): boolean {
    if (page?.cause === "jump") return !this.recentLocations.some((location) => this.session.isOnPage(location))
    return page?.cause === "turn"
  }
}
