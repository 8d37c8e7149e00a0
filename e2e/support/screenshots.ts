import { test } from "./fixtures"
import type { PreviewApp } from "./preview-app"

const PHONE = { width: 390, height: 844 }
const SETTLE_MS = 600

/** Every scene is captured in these. */
const BASE_VARIANTS = [
  { name: "light", viewport: PHONE, colorScheme: "light", language: "en" },
  { name: "dark", viewport: PHONE, colorScheme: "dark", language: "en" },
] as const

/** A main scene is also captured in these. */
const MAIN_VARIANTS = [
  { name: "german", viewport: PHONE, colorScheme: "light", language: "de" },
  { name: "japanese", viewport: PHONE, colorScheme: "light", language: "ja" },
  { name: "small-german", viewport: { width: 320, height: 568 }, colorScheme: "light", language: "de" },
  { name: "landscape", viewport: { width: 844, height: 390 }, colorScheme: "light", language: "en" },
  { name: "tablet", viewport: { width: 1024, height: 768 }, colorScheme: "light", language: "en" },
] as const

type CaptureScene = (name: string, options?: { isMain?: boolean }) => Promise<void>

async function captureScene(app: PreviewApp, name: string, isMain: boolean): Promise<void> {
  const { page } = app
  async function applyVariant(variant: (typeof BASE_VARIANTS | typeof MAIN_VARIANTS)[number]): Promise<void> {
    await page.setViewportSize(variant.viewport)
    await page.emulateMedia({ colorScheme: variant.colorScheme })
    await app.setPreferences({ interfaceLanguage: variant.language === "en" ? null : variant.language })
  }
  for (const variant of isMain ? [...BASE_VARIANTS, ...MAIN_VARIANTS] : BASE_VARIANTS) {
    await applyVariant(variant)
    await page.waitForTimeout(SETTLE_MS)
    await page.screenshot({ path: `screenshots/${name}.${variant.name}.png` })
  }
  await applyVariant(BASE_VARIANTS[0])
}

/** `capture` writes the current screen to screenshots/ in each variant, then restores English on a light phone. */
export function defineScenes(title: string, run: (app: PreviewApp, capture: CaptureScene) => Promise<void>): void {
  test(title, async ({ app }) => {
    test.setTimeout(300_000)
    await run(app, (name, options) => captureScene(app, name, options?.isMain ?? false))
  })
}
