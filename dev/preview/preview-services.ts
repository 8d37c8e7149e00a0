import { randomUUID } from "expo-crypto"
import { computeSha256 } from "@/services/device/device-crypto"
import { openDeviceDatabase } from "@/services/device/device-database"
import type { Services } from "@/services/services"
import { browserAlerts } from "./browser-alerts"
import { browserDocumentPicker } from "./browser-document-picker"
import { createBrowserDownloader } from "./browser-downloader"
import { BrowserFileStorage } from "./browser-file-storage"
import { BrowserMenu, ignoreRightClickReleases } from "./browser-menu"
import { browserShareSheet } from "./browser-share-sheet"
import { IframeWebView } from "./iframe-web-view"
import { connectFakesToBrowser, previewFakes } from "./preview-fakes"

/** The browser's SQLite pays for every page that it writes, and offers WAL only under exclusive locking. */
const BROWSER_PRAGMAS =
  "PRAGMA page_size = 32768; PRAGMA locking_mode = EXCLUSIVE; PRAGMA cache_size = -65536; PRAGMA temp_store = MEMORY"

export async function createPreviewServices(): Promise<Omit<Services, "diagnostics">> {
  connectFakesToBrowser()
  ignoreRightClickReleases()
  const [database, fileStorage] = await Promise.all([openDeviceDatabase(), BrowserFileStorage.open()])
  await database.executeScript(BROWSER_PRAGMAS)
  return {
    ...previewFakes,
    database,
    fileStorage,
    downloader: createBrowserDownloader(fileStorage),
    documentPicker: browserDocumentPicker,
    shareSheet: browserShareSheet,
    alerts: browserAlerts,
    Menu: BrowserMenu,
    WebView: IframeWebView,
    createUuid: randomUUID,
    computeSha256,
    getDeviceLanguages: () => [...navigator.languages],
    fontBaseUrl: `${location.origin}/fonts`,
  }
}
