import { router } from "expo-router"
import { type Preferences, savePreferences } from "@/domain/preferences"
import type { Runtime } from "@/domain/runtime"
import { usePreferences } from "@/store/preference-store"
import { diagnostics } from "../dev-fakes"
import { configureFakes, previewFakes } from "./preview-fakes"

/** What browser tests and benchmarks reach as `window.twinleaf`. */
interface PreviewApi {
  runtime: Runtime
  fakes: typeof previewFakes & { diagnostics: typeof diagnostics }
  configureFakes: typeof configureFakes
  setPreferences: (changes: Partial<Preferences>) => Promise<void>
  openRoute: (path: string) => void
}

declare global {
  interface Window {
    twinleaf: PreviewApi
  }
}

export function createPreviewApi(runtime: Runtime): PreviewApi {
  return {
    runtime,
    fakes: { ...previewFakes, diagnostics },
    configureFakes,
    setPreferences(changes) {
      usePreferences.setState(changes)
      return savePreferences(runtime, changes)
    },
    openRoute: (path) => router.navigate(path),
  }
}
