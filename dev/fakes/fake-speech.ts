import type { Speech, SpeechOptions, Voice } from "@/services/speech"
import { ConfigurableFake } from "./configurable-fake"

interface FakeSpeechSettings {
  /** Primary language subtags that have no voice. */
  missingVoices: string[]
  /** The duration of an utterance at rate 1; null waits for `finishUtterance`. */
  utteranceDurationMs: number | null
  isFailing: boolean
}

const DEFAULT_SPEECH_SETTINGS: FakeSpeechSettings = {
  missingVoices: [],
  utteranceDurationMs: 2000,
  isFailing: false,
}

const VOICE_LANGUAGES = "ar-SA de-DE en-US es-ES fr-FR it-IT ja-JP ko-KR pt-BR ru-RU zh-CN zh-TW".split(" ")

type UtteranceResult = "finished" | "stopped"

export class FakeSpeech extends ConfigurableFake<FakeSpeechSettings> implements Speech {
  readonly utterances: ({ text: string } & SpeechOptions)[] = []
  private settleUtterance: ((result: UtteranceResult) => void) | undefined
  private utteranceTimer: ReturnType<typeof setTimeout> | undefined

  constructor(settings: Partial<FakeSpeechSettings> = {}) {
    super({ ...DEFAULT_SPEECH_SETTINGS, ...settings })
  }

  async getOfflineVoices(): Promise<Voice[]> {
    const languages = VOICE_LANGUAGES.filter((language) => !this.settings.missingVoices.includes(language.slice(0, 2)))
    return languages.map((language) => ({ id: `voice-${language}`, language }))
  }

  async speakText(text: string, options: SpeechOptions): Promise<UtteranceResult> {
    const { isFailing, utteranceDurationMs } = this.settings
    if (isFailing) throw new Error("speakText failed: isFailing is true")
    this.endUtterance("stopped")
    this.utterances.push({ text, ...options })
    if (utteranceDurationMs !== null) {
      this.utteranceTimer = setTimeout(() => this.finishUtterance(), utteranceDurationMs / options.rate)
    }
    return new Promise((resolve) => {
      this.settleUtterance = resolve
    })
  }

  async stopSpeaking(): Promise<void> {
    this.endUtterance("stopped")
  }

  finishUtterance(): void {
    this.endUtterance("finished")
  }

  private endUtterance(result: UtteranceResult): void {
    clearTimeout(this.utteranceTimer)
    this.settleUtterance?.(result)
    this.settleUtterance = undefined
  }
}
