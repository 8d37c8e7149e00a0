import { randomUUID } from "expo-crypto"
import { getLocales } from "expo-localization"
import type { Services } from "../services"
import { deviceAlerts } from "./device-alerts"
import { deviceAppState } from "./device-app-state"
import { computeSha256 } from "./device-crypto"
import { openDeviceDatabase } from "./device-database"
import { deviceDocumentPicker, removeAbandonedDocuments } from "./device-document-picker"
import { deviceDownloader } from "./device-downloader"
import { deviceFileStorage } from "./device-file-storage"
import { DeviceMenu } from "./device-menu"
import { deviceShareSheet } from "./device-share-sheet"
import { deviceSpeech } from "./device-speech"
import { DeviceWebView } from "./device-web-view"

/** The services that need neither a store account, nor translation models, nor a diagnostics endpoint. */
export async function createPlatformServices(): Promise<
  Omit<Services, "translationEngine" | "billing" | "diagnostics">
> {
  // Abandoned copies only use space, and the next launch tries again.
  await removeAbandonedDocuments().catch(() => undefined)
  return {
    database: await openDeviceDatabase(),
    fileStorage: deviceFileStorage,
    downloader: deviceDownloader,
    documentPicker: deviceDocumentPicker,
    shareSheet: deviceShareSheet,
    appState: deviceAppState,
    alerts: deviceAlerts,
    speech: deviceSpeech,
    Menu: DeviceMenu,
    WebView: DeviceWebView,
    createUuid: randomUUID,
    computeSha256,
    getDeviceLanguages: () => getLocales().map(({ languageTag }) => languageTag),
    fontBaseUrl: process.env.EXPO_PUBLIC_FONT_BASE_URL?.replace(/\/$/, "") || null,
  }
}
