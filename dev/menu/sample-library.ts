import { listBookIds } from "@/db/book-repository"
import { deleteBook } from "@/domain/library/delete-book"
import { importBook } from "@/domain/library/import-book"
import type { Runtime } from "@/domain/runtime"
import { pauseTranslation, startTranslation } from "@/domain/translation/translation-commands"
import { waitForDelay } from "@/services/timers"
import { translationEngine } from "../dev-fakes"
import type { FakeEngineSettings } from "../fakes/fake-translation-engine"
import type { SampleId } from "../samples/sample-types"
import { createSampleDocument } from "./sample-documents"

/** How long the one translating book of the sample library stays in its first batch. */
const SLOW_BATCH_MS = 60_000

export async function importSample(runtime: Runtime, sampleId: SampleId): Promise<string> {
  const document = await createSampleDocument(runtime.fileStorage, sampleId)
  return (await importBook(runtime, document, { targetLang: "en" })).id
}

async function runWithEngineSettings(
  settings: Partial<FakeEngineSettings>,
  operation: () => Promise<void>,
): Promise<void> {
  const previousSettings = translationEngine.settings
  translationEngine.configure(settings)
  await operation()
  translationEngine.configure(previousSettings)
}

export async function translateBook(runtime: Runtime, bookId: string): Promise<void> {
  await startTranslation(runtime, bookId)
  await runtime.translationQueue.waitUntilIdle()
}

async function waitForNextBatch(): Promise<void> {
  const lastBatch = translationEngine.receivedBatches.at(-1)
  while (translationEngine.receivedBatches.at(-1) === lastBatch) await waitForDelay(20)
}

async function deleteAllBooks(runtime: Runtime): Promise<void> {
  for (const bookId of await listBookIds(runtime.database)) await deleteBook(runtime, bookId)
}

/** Replaces the library with the six samples, each brought to another status by the app's own use cases. */
export async function loadSampleLibrary(runtime: Runtime): Promise<Record<SampleId, string>> {
  await deleteAllBooks(runtime)
  const bookIds = {} as Record<SampleId, string>
  for (const sampleId of ["ar", "it", "es", "ja", "de", "fr"] as const)
    bookIds[sampleId] = await importSample(runtime, sampleId)

  translationEngine.configure({ pairStatus: "installed", missingLanguages: ["ja"], failureCode: null })
  await startTranslation(runtime, bookIds.ja)
  await runWithEngineSettings({ delayMs: 0 }, () => translateBook(runtime, bookIds.fr))
  await runWithEngineSettings({ delayMs: 0, failingTexts: [" che "] }, () => translateBook(runtime, bookIds.it))
  await runWithEngineSettings({ delayMs: 200 }, async () => {
    await startTranslation(runtime, bookIds.es)
    await pauseTranslation(runtime, bookIds.es)
    await runtime.translationQueue.waitUntilIdle()
  })
  await runWithEngineSettings({ delayMs: SLOW_BATCH_MS }, async () => {
    await Promise.all([waitForNextBatch(), startTranslation(runtime, bookIds.de)])
  })
  return bookIds
}
