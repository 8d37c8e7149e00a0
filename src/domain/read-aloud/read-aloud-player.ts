import type { Book } from "@/db/book-repository"
import { findNearestPassage } from "@/db/passage-repository"
import type { BookLocation } from "@/db/reading-repository"
import type { ReadingMode } from "@/epub/content/content-types"
import type { Voice } from "@/services/speech"
import type { DomainContext } from "../domain-context"
import { resolveMode } from "../passages/visible-texts"
import { listUtterances, type Utterance } from "./utterances"
import { findVoice, MissingVoiceError } from "./voices"

export type PlaybackStatus = "stopped" | "playing" | "paused"

export interface PlayerOptions {
  book: Pick<Book, "id" | "sourceLang" | "targetLang">
  getMode: () => ReadingMode
  getRate: () => number
  onStatusChange: (status: PlaybackStatus) => void
  /** Called as each sentence starts. */
  onUtterance: (utterance: Utterance) => void
  /** Playback has stopped. A missing voice is a MissingVoiceError. */
  onError: (error: unknown) => void
}

/** A single foreign passage without a voice of its own must not stop the book. */
function selectVoice(voices: Voice[], utterance: Utterance, deviceLanguages: string[]): Voice {
  const { language, passageLanguage = language } = utterance
  const voice = findVoice(voices, passageLanguage, deviceLanguages) ?? findVoice(voices, language, deviceLanguages)
  if (!voice) throw new MissingVoiceError(language)
  return voice
}

/** Speaks a book sentence by sentence, with the device's offline voices. */
export class ReadAloudPlayer {
  status: PlaybackStatus = "stopped"
  /** Where playback is, and where it resumes. */
  location: BookLocation | null = null
  private playback = new AbortController()

  constructor(
    private readonly context: Pick<DomainContext, "database" | "speech" | "appState" | "getDeviceLanguages">,
    private readonly options: PlayerOptions,
  ) {}

  /** Replaces any playback. Resolves when this one ends, and never rejects. */
  playFrom(location: BookLocation): Promise<void> {
    return this.startPlayback(async () => location)
  }

  /** Plays the previous or the next passage. */
  async skipPassage(direction: 1 | -1): Promise<void> {
    if (!this.location) return
    const current = { ...this.location, characterOffset: 0 }
    const adjacent = { ...current, segmentOrder: current.segmentOrder + direction }
    await this.startPlayback(async () => {
      const passage = await findNearestPassage(this.context.database, this.options.book.id, adjacent, direction)
      if (passage) return { spineIndex: passage.spineIndex, segmentOrder: passage.segmentOrder, characterOffset: 0 }
      return direction === 1 ? adjacent : current
    })
  }

  pause(): void {
    if (this.status === "playing") this.endPlayback("paused")
  }

  stop(): void {
    if (this.status !== "stopped") this.endPlayback("stopped")
  }

  private async startPlayback(findStart: () => Promise<BookLocation>): Promise<void> {
    this.playback.abort()
    this.playback = new AbortController()
    const { signal } = this.playback
    this.setStatus("playing")
    try {
      await this.context.speech.stopSpeaking()
      const finalStatus = await this.speakPassages(await findStart(), signal)
      if (!signal.aborted) this.setStatus(finalStatus)
    } catch (error) {
      if (signal.aborted) return
      this.setStatus("stopped")
      this.options.onError(error)
    }
  }

  /** Resolves with "stopped" at the end of the book, and "paused" after an interruption such as a call. */
  private async speakPassages(start: BookLocation, signal: AbortSignal): Promise<PlaybackStatus> {
    const { database, speech, getDeviceLanguages } = this.context
    const { book, getMode, getRate, onUtterance } = this.options
    if (!signal.aborted) this.location = start
    const voices = await speech.getOfflineVoices()
    let passage = await findNearestPassage(database, book.id, start, 1)
    while (passage) {
      const mode = await resolveMode(this.context, getMode())
      for (const utterance of listUtterances(passage, book, mode, start)) {
        if (signal.aborted) return "paused"
        const voice = selectVoice(voices, utterance, getDeviceLanguages())
        this.location = utterance.location
        onUtterance(utterance)
        if ((await speech.speakText(utterance.text, { voice, rate: getRate() })) === "stopped") return "paused"
      }
      const next = { spineIndex: passage.spineIndex, segmentOrder: passage.segmentOrder + 1 }
      passage = await findNearestPassage(database, book.id, next, 1)
    }
    return "stopped"
  }

  private endPlayback(status: PlaybackStatus): void {
    this.playback.abort()
    // If the synthesizer cannot be stopped, it ends with the current sentence.
    this.context.speech.stopSpeaking().catch(() => undefined)
    this.setStatus(status)
  }

  private setStatus(status: PlaybackStatus): void {
    this.status = status
    if (status === "stopped") this.location = null
    this.context.appState.setKeepAwake("speech", status === "playing")
    this.options.onStatusChange(status)
  }
}
