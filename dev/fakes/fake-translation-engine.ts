import { createEmitter, type Unsubscribe } from "@/services/subscription"
import {
  EngineError,
  type EngineErrorCode,
  type LanguageIdentification,
  type LanguagePairStatus,
  type TranslationEngine,
} from "@/services/translation-engine"
import { findSampleTranslation } from "../samples/find-sample-translation"
import { ConfigurableFake, simulateDelay } from "./configurable-fake"
import { identifyLanguage } from "./identify-language"

export interface LanguagePair {
  sourceLang: string
  targetLang: string
}

export interface FakeEngineSettings {
  provider: TranslationEngine["provider"]
  /** The status of every pair that `missingLanguages` and `refusedPairs` do not cover. */
  pairStatus: LanguagePairStatus
  missingLanguages: string[]
  refusedPairs: LanguagePair[]
  /** The time from `requestDownload` to the installation; null waits for `installLanguage`. */
  downloadDelayMs: number | null
  /** Added to every batch. */
  delayMs: number
  /** Null is unlimited. */
  charactersPerSecond: number | null
  /** A batch is rejected when one of its texts contains one of these. */
  failingTexts: string[]
  /** Rejects every batch with this code. */
  failureCode: EngineErrorCode | null
}

const DEFAULT_ENGINE_SETTINGS: FakeEngineSettings = {
  provider: "apple",
  pairStatus: "installed",
  missingLanguages: [],
  refusedPairs: [],
  downloadDelayMs: null,
  delayMs: 0,
  charactersPerSecond: null,
  failingTexts: [],
  failureCode: null,
}

const SUPPORTED_LANGUAGES = "ar de el en es fr he hi id it ja ko nl pl pt ru sv th tr uk vi zh-Hans zh-Hant".split(" ")
const GOOGLE_DOWNLOAD_SIZE_BYTES = 30_000_000
const MAX_RECORDED_BATCH_COUNT = 1000

/** Maps "en-GB" to "en" and "zh-Hant-TW" to "zh-Hant". */
function findSupportedLanguage(tag: string): string | undefined {
  return SUPPORTED_LANGUAGES.find((language) => `${tag}-`.startsWith(`${language}-`) || language.startsWith(`${tag}-`))
}

export class FakeTranslationEngine extends ConfigurableFake<FakeEngineSettings> implements TranslationEngine {
  /** The texts of the most recent `translateBatch` calls, oldest first. */
  readonly receivedBatches: string[][] = []
  readonly requestedDownloads: LanguagePair[] = []
  private readonly installations = createEmitter<void>()

  constructor(settings: Partial<FakeEngineSettings> = {}) {
    super({ ...DEFAULT_ENGINE_SETTINGS, ...settings })
  }

  get provider(): TranslationEngine["provider"] {
    return this.settings.provider
  }

  get languageDownloadSizeBytes(): number | null {
    return this.provider === "google" ? GOOGLE_DOWNLOAD_SIZE_BYTES : null
  }

  /** Emits `languageInstalled` when the changes make a language available. */
  override configure(changes: Partial<FakeEngineSettings>): void {
    const previous = this.settings
    super.configure(changes)
    const { missingLanguages, pairStatus } = this.settings
    const hasInstalledLanguage = previous.missingLanguages.some((tag) => !missingLanguages.includes(tag))
    const hasInstalledPairs = previous.pairStatus !== "installed" && pairStatus === "installed"
    if (hasInstalledLanguage || hasInstalledPairs) this.installations.emit()
  }

  installLanguage(tag: string): void {
    this.configure({
      pairStatus: this.settings.pairStatus === "downloadable" ? "installed" : this.settings.pairStatus,
      missingLanguages: this.settings.missingLanguages.filter((missingTag) => missingTag !== tag),
    })
  }

  async getSupportedLanguages(): Promise<string[]> {
    return SUPPORTED_LANGUAGES
  }

  async isPairSupported(sourceLang: string, targetLang: string): Promise<boolean> {
    return this.computeStatus(sourceLang, targetLang) !== "unsupported"
  }

  async getStatus(sourceLang: string, targetLang: string): Promise<LanguagePairStatus> {
    return this.computeStatus(sourceLang, targetLang)
  }

  async requestDownload(sourceLang: string, targetLang: string): Promise<void> {
    this.requestedDownloads.push({ sourceLang, targetLang })
    if (this.settings.downloadDelayMs === null) return
    setTimeout(() => {
      for (const tag of [sourceLang, targetLang]) this.installLanguage(findSupportedLanguage(tag) ?? tag)
    }, this.settings.downloadDelayMs)
  }

  async translateBatch(texts: string[], sourceLang: string, targetLang: string): Promise<string[]> {
    if (this.receivedBatches.push(texts) > MAX_RECORDED_BATCH_COUNT) this.receivedBatches.shift()
    const { delayMs, charactersPerSecond } = this.settings
    await simulateDelay(delayMs + (charactersPerSecond ? (1000 * texts.join("").length) / charactersPerSecond : 0))

    const errorCode = this.findErrorCode(texts, sourceLang, targetLang)
    if (errorCode) throw new EngineError(errorCode, `translateBatch from ${sourceLang} to ${targetLang}: ${errorCode}`)
    const isEnglish = findSupportedLanguage(targetLang) === "en"
    return texts.map((text) => (isEnglish && findSampleTranslation(text)) || `[${sourceLang}→${targetLang}] ${text}`)
  }

  async identifyLanguage(text: string): Promise<LanguageIdentification> {
    return identifyLanguage(text)
  }

  onLanguageInstalled(listener: () => void): Unsubscribe {
    return this.installations.subscribe(listener)
  }

  private computeStatus(sourceTag: string, targetTag: string): LanguagePairStatus {
    const { pairStatus, missingLanguages, refusedPairs } = this.settings
    const sourceLang = findSupportedLanguage(sourceTag)
    const targetLang = findSupportedLanguage(targetTag)
    if (!sourceLang || !targetLang || sourceLang === targetLang || pairStatus === "unsupported") return "unsupported"
    if (refusedPairs.some((pair) => pair.sourceLang === sourceLang && pair.targetLang === targetLang)) {
      return "unsupported"
    }
    return missingLanguages.includes(sourceLang) || missingLanguages.includes(targetLang) ? "downloadable" : pairStatus
  }

  private findErrorCode(texts: string[], sourceLang: string, targetLang: string): EngineErrorCode | null {
    const status = this.computeStatus(sourceLang, targetLang)
    if (status === "unsupported") return "unsupported_pair"
    if (status === "downloadable") return "language_not_installed"
    const { failureCode, failingTexts } = this.settings
    const hasFailingText = failingTexts.some((failingText) => texts.some((text) => text.includes(failingText)))
    return failureCode ?? (hasFailingText ? "engine_failure" : null)
  }
}
