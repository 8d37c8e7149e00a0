import type { AppState } from "../app-state"
import { createSerialQueue } from "../serial-queue"
import { waitForDelay } from "../timers"
import {
  EngineError,
  type LanguageIdentification,
  type LanguagePairStatus,
  type TranslationEngine,
} from "../translation-engine"
import { findEngineTag, toAppTag } from "./engine-language-tags"
import { createInstallationPoller, type EnginePair } from "./installation-poller"
import { identifyFromSamples } from "./language-identification"
import { hasNativeErrorCode } from "./native-error"

/** The API of modules/book-translation. Every tag argument is an entry of `getSupportedLanguages`. */
export interface BookTranslationModule {
  getSupportedLanguages(): Promise<string[]>
  getStatus(sourceTag: string, targetTag: string): Promise<LanguagePairStatus>
  requestDownload(sourceTag: string, targetTag: string): Promise<void>
  /** On iOS 18, rejects with ERR_CANCELLED while another call is running. */
  translateBatch(texts: string[], sourceTag: string, targetTag: string): Promise<string[]>
  getLanguageHypotheses(text: string): Promise<LanguageIdentification[]>
}

const ML_KIT_MODEL_SIZE_BYTES = 30_000_000
/** Apple's engine intermittently fails a call that closely follows another. */
const RETRY_DELAY_MS = 250

function throwEngineFailure(cause: unknown): never {
  throw new EngineError("engine_failure", "The system translation call failed", { cause })
}

export class TranslationAdapter implements TranslationEngine {
  readonly languageDownloadSizeBytes: number | null
  private readonly poller
  private engineTags: string[] = []
  private readonly enqueueBatch = createSerialQueue()

  constructor(
    private readonly nativeModule: BookTranslationModule,
    readonly provider: TranslationEngine["provider"],
    private readonly appState: Pick<AppState, "isForeground" | "onForegroundChange">,
  ) {
    this.languageDownloadSizeBytes = provider === "google" ? ML_KIT_MODEL_SIZE_BYTES : null
    this.poller = createInstallationPoller(
      async ({ sourceTag, targetTag }) => (await nativeModule.getStatus(sourceTag, targetTag)) === "installed",
      appState,
    )
  }

  async getSupportedLanguages(): Promise<string[]> {
    return [...new Set((await this.loadEngineTags()).map(toAppTag))]
  }

  async isPairSupported(sourceLang: string, targetLang: string): Promise<boolean> {
    return (await this.getStatus(sourceLang, targetLang)) !== "unsupported"
  }

  async getStatus(sourceLang: string, targetLang: string): Promise<LanguagePairStatus> {
    const pair = await this.findPair(sourceLang, targetLang)
    return pair ? this.queryStatus(pair) : "unsupported"
  }

  async requestDownload(sourceLang: string, targetLang: string): Promise<void> {
    const pair = await this.requirePair(sourceLang, targetLang)
    if ((await this.queryStatus(pair)) === "installed") return
    try {
      await this.nativeModule.requestDownload(pair.sourceTag, pair.targetTag)
    } catch (error) {
      // Closing Apple's sheet gives this code whether the user declined or left the download running.
      if (!hasNativeErrorCode(error, "ERR_CANCELLED")) throwEngineFailure(error)
    }
  }

  translateBatch(texts: string[], sourceLang: string, targetLang: string): Promise<string[]> {
    return this.enqueueBatch(async () => this.translateWithRetry(texts, await this.requirePair(sourceLang, targetLang)))
  }

  identifyLanguage(text: string): Promise<LanguageIdentification> {
    return identifyFromSamples(text, (sample) => this.nativeModule.getLanguageHypotheses(sample)).catch(
      throwEngineFailure,
    )
  }

  onLanguageInstalled(listener: () => void): () => void {
    return this.poller.onInstalled(listener)
  }

  private async loadEngineTags(): Promise<string[]> {
    if (this.engineTags.length === 0) {
      this.engineTags = await this.nativeModule.getSupportedLanguages().catch(throwEngineFailure)
    }
    return this.engineTags
  }

  private async findPair(sourceLang: string, targetLang: string): Promise<EnginePair | null> {
    const engineTags = await this.loadEngineTags()
    const sourceTag = findEngineTag(sourceLang, "source", engineTags)
    const targetTag = findEngineTag(targetLang, "target", engineTags)
    return sourceTag && targetTag && sourceTag !== targetTag ? { sourceTag, targetTag } : null
  }

  private async requirePair(sourceLang: string, targetLang: string): Promise<EnginePair> {
    const pair = await this.findPair(sourceLang, targetLang)
    if (pair) return pair
    throw new EngineError("unsupported_pair", `sourceLang ${sourceLang} to targetLang ${targetLang} is unsupported`)
  }

  private async queryStatus(pair: EnginePair): Promise<LanguagePairStatus> {
    const status = await this.nativeModule.getStatus(pair.sourceTag, pair.targetTag).catch(throwEngineFailure)
    if (status !== "unsupported") this.poller.recordStatus(pair, status === "installed")
    return status
  }

  private async translateWithRetry(texts: string[], pair: EnginePair): Promise<string[]> {
    try {
      return await this.translateOnce(texts, pair)
    } catch (error) {
      if (!(error instanceof EngineError && error.code === "engine_failure")) throw error
      await waitForDelay(RETRY_DELAY_MS)
      return this.translateOnce(texts, pair)
    }
  }

  private async translateOnce(texts: string[], pair: EnginePair): Promise<string[]> {
    // With a language missing, iOS 18 would open its download sheet and ML Kit would report a generic failure.
    const status = await this.queryStatus(pair)
    if (status !== "installed") {
      const code = status === "downloadable" ? "language_not_installed" : "unsupported_pair"
      throw new EngineError(code, `The status of ${pair.sourceTag} to ${pair.targetTag} is ${status}`)
    }
    try {
      return await this.nativeModule.translateBatch(texts, pair.sourceTag, pair.targetTag)
    } catch (cause) {
      if (this.appState.isForeground() && !hasNativeErrorCode(cause, "ERR_CANCELLED")) throwEngineFailure(cause)
      throw new EngineError("interrupted", "The system interrupted translateBatch", { cause })
    }
  }
}
