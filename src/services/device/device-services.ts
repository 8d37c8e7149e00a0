import { requireNativeModule } from "expo"
import Constants from "expo-constants"
import { Platform } from "react-native"
import type { Services } from "../services"
import { createBillingAdapter, type StoreBillingModule } from "./billing-adapter"
import { createHttpDiagnostics } from "./http-diagnostics"
import { createPlatformServices } from "./platform-services"
import { type BookTranslationModule, TranslationAdapter } from "./translation-adapter"

export async function createDeviceServices(): Promise<Services> {
  const platformServices = await createPlatformServices()
  return {
    ...platformServices,
    translationEngine: new TranslationAdapter(
      requireNativeModule<BookTranslationModule>("BookTranslation"),
      Platform.OS === "ios" ? "apple" : "google",
      platformServices.appState,
    ),
    billing: createBillingAdapter(
      requireNativeModule<StoreBillingModule>("StoreBilling"),
      process.env.EXPO_PUBLIC_PLAY_LICENSE_KEY,
    ),
    diagnostics: createHttpDiagnostics({
      url: process.env.EXPO_PUBLIC_DIAGNOSTICS_URL,
      build: { platform: Platform.OS, appVersion: Constants.expoConfig?.version ?? "unknown" },
      appState: platformServices.appState,
      errorUtils: ErrorUtils,
    }),
  }
}
