import { router } from "expo-router"
import { importBook } from "@/domain/library/import-book"
import { type Preferences, savePreferences } from "@/domain/preferences"
import type { Runtime } from "@/domain/runtime"
import { usePreferences } from "@/store/preference-store"
import { diagnostics } from "../dev-fakes"
import { importSample, loadSampleLibrary, translateBook } from "../menu/sample-library"
import type { SampleId } from "../samples/sample-types"
import { configureFakes, previewFakes } from "./preview-fakes"

/** What browser tests and benchmarks reach as `window.twinleaf`. */
interface PreviewApi {
  runtime: Runtime
  fakes: typeof previewFakes & { diagnostics: typeof diagnostics }
  configureFakes: typeof configureFakes
  setPreferences: (changes: Partial<Preferences>) => Promise<void>
  openRoute: (path: string) => void
  /** These resolve with book ids. */
  importSample: (sampleId: SampleId) => Promise<string>
  importFile: (base64: string, targetLang: string) => Promise<string>
  loadSampleLibrary: () => Promise<Record<SampleId, string>>
  translateBook: (bookId: string) => Promise<void>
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
    importSample: (sampleId) => importSample(runtime, sampleId),
    async importFile(base64, targetLang) {
      const blob = await (await fetch(`data:application/epub+zip;base64,${base64}`)).blob()
      const document = { uri: URL.createObjectURL(blob), name: "book.epub", sizeBytes: blob.size }
      return (await importBook(runtime, document, { targetLang })).id
    },
    loadSampleLibrary: () => loadSampleLibrary(runtime),
    translateBook: (bookId) => translateBook(runtime, bookId),
  }
}
