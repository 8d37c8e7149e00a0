import type { ExpoConfig } from "expo/config"

const APPLICATION_ID = "app.twinleaf"
const LOCALES = ["en", "ja", "ko", "de", "fr", "es", "pt", "it"]
const EPUB_TYPE_IDENTIFIER = "org.idpf.epub-container"
// These colours repeat src/design/palettes.ts, because Expo does not compile a config's TypeScript imports.
const ACCENT_COLOR = "#954D17"
const LIGHT_PAGE_COLOR = "#F5EFE6"
const DARK_PAGE_COLOR = "#1F1B17"

const config: ExpoConfig = {
  name: "Twinleaf",
  slug: "twinleaf",
  scheme: "twinleaf",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/icons/icon.png",
  primaryColor: ACCENT_COLOR,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: "1",
    // The first version with Apple's Translation API.
    deploymentTarget: "18.0",
    supportsTablet: true,
    requireFullScreen: false,
    icon: {
      light: "./assets/icons/icon.png",
      dark: "./assets/icons/icon-dark.png",
      tinted: "./assets/icons/icon-tinted.png",
    },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: "EPUB",
          CFBundleTypeRole: "Viewer",
          LSHandlerRank: "Alternate",
          LSItemContentTypes: [EPUB_TYPE_IDENTIFIER],
        },
      ],
      // The system then delivers a copy in Documents/Inbox, which needs no security-scoped access.
      LSSupportsOpeningDocumentsInPlace: false,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: ["CrashData", "ProductInteraction"].map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: false,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAnalytics"],
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // Auto Backup would upload book text, and its 25 MB quota is less than a library needs.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/icons/adaptive-foreground.png",
      monochromeImage: "./assets/icons/adaptive-foreground.png",
      backgroundImage: "./assets/icons/adaptive-background.png",
    },
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
    intentFilters: [
      { action: "VIEW", category: ["DEFAULT"], data: [{ scheme: "content", mimeType: "application/epub+zip" }] },
      // Some mail and file apps send every document as a binary stream.
      {
        action: "VIEW",
        category: ["DEFAULT"],
        data: [{ scheme: "content", host: "*", mimeType: "application/octet-stream", pathPattern: ".*\\\\.epub" }],
      },
    ],
  },
  plugins: [
    "expo-router",
    // No interface language is right-to-left. Android would mirror the interface, and with it the reader's page edges.
    ["expo-localization", { supportedLocales: LOCALES, supportsRTL: false }],
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    [
      "expo-splash-screen",
      {
        image: "./assets/icons/splash-light.png",
        imageWidth: 240,
        backgroundColor: LIGHT_PAGE_COLOR,
        dark: { image: "./assets/icons/splash-dark.png", backgroundColor: DARK_PAGE_COLOR },
      },
    ],
  ],
  experiments: { reactCompiler: true },
}

export default config
