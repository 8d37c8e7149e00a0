import Constants from "expo-constants"
import { Platform } from "react-native"
import type { Services } from "@/services/services"
import { billing, diagnostics, translationEngine } from "./dev-fakes"
import { createSamplePicker } from "./menu/sample-picker"
import { createPreviewServices } from "./preview/preview-services"

type PlatformServices = Omit<Services, "translationEngine" | "billing" | "diagnostics">

async function createPhoneServices(): Promise<PlatformServices> {
  // Several native packages throw on import in a browser.
  const { createPlatformServices } = await import("@/services/device/platform-services")
  return { ...(await createPlatformServices()), fontBaseUrl: `http://${Constants.expoConfig?.hostUri}/fonts` }
}

export async function createDevServices(): Promise<Services> {
  const services = Platform.OS === "web" ? await createPreviewServices() : await createPhoneServices()
  return { ...services, translationEngine, billing, diagnostics, documentPicker: createSamplePicker(services) }
}
