import type { Unsubscribe } from "./subscription"

export type LanguagePairStatus = "installed" | "downloadable" | "unsupported"

export interface LanguageIdentification {
  /** BCP-47 tag, or "und" when the language is undetermined. */
  tag: string
  /** From 0 to 1. */
  confidence: number
}

export type EngineErrorCode =
  | "language_not_installed"
  | "unsupported_pair"
  /** The system stopped the call, as on backgrounding. The texts are not at fault. */
  | "interrupted"
  | "engine_failure"

export class EngineError extends Error {
  constructor(
    readonly code: EngineErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options)
    this.name = "EngineError"
  }
}

/** The operating system's on-device translation. Tags are BCP-47. Methods reject with EngineError. */
export interface TranslationEngine {
  /** Selects the attribution that the provider's terms require. */
  readonly provider: "apple" | "google"
  /** Approximate size of one language when the app must confirm a download; null when the system asks. */
  readonly languageDownloadSizeBytes: number | null
  getSupportedLanguages(): Promise<string[]>
  isPairSupported(sourceLang: string, targetLang: string): Promise<boolean>
  getStatus(sourceLang: string, targetLang: string): Promise<LanguagePairStatus>
  /** Resolves once the download was offered or started, not when it is complete. */
  requestDownload(sourceLang: string, targetLang: string): Promise<void>
  translateBatch(texts: string[], sourceLang: string, targetLang: string): Promise<string[]>
  identifyLanguage(text: string): Promise<LanguageIdentification>
  /** The `languageInstalled` event. Listeners query `getStatus` for the pairs that they wait for. */
  onLanguageInstalled(listener: () => void): Unsubscribe
}
