import type { Alerts } from "./alerts"
import type { AppState } from "./app-state"
import type { Billing } from "./billing"
import type { Database } from "./database"
import type { Diagnostics } from "./diagnostics"
import type { DocumentPicker } from "./document-picker"
import type { Downloader } from "./downloader"
import type { FileStorage } from "./file-storage"
import type { Menu } from "./menu"
import type { ShareSheet } from "./share-sheet"
import type { Speech } from "./speech"
import type { TranslationEngine } from "./translation-engine"
import type { WebView } from "./web-view"

/** Every platform capability. An entry point creates them and passes them to the root component. */
export interface Services {
  translationEngine: TranslationEngine
  billing: Billing
  diagnostics: Diagnostics
  database: Database
  fileStorage: FileStorage
  downloader: Downloader
  documentPicker: DocumentPicker
  shareSheet: ShareSheet
  appState: AppState
  alerts: Alerts
  speech: Speech
  Menu: Menu
  WebView: WebView
  createUuid: () => string
  /** Lowercase hexadecimal SHA-256. */
  computeSha256: (bytes: Uint8Array) => Promise<string>
  /** The device's preferred languages as BCP-47 tags, most preferred first. */
  getDeviceLanguages: () => string[]
  /** The host of the downloadable fonts, without a trailing slash; null when the build has none. */
  fontBaseUrl: string | null
}
