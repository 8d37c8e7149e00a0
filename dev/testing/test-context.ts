import fs from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { pathToFileURL } from "node:url"
import type { Book } from "@/db/book-repository"
import { refreshEntitlement } from "@/domain/entitlement/entitlement"
import { importBook } from "@/domain/library/import-book"
import { createRuntime, type Runtime, startRuntime } from "@/domain/runtime"
import { startTranslation } from "@/domain/translation/translation-commands"
import type { DiagnosticEvent } from "@/services/diagnostics"
import { type PickedDocument } from "@/services/document-picker"
import type { Services } from "@/services/services"
import type { Unsubscribe } from "@/services/subscription"
import { waitForDelay } from "@/services/timers"
import type { FakeAppState } from "../fakes/fake-app-state"
import { FakeBilling } from "../fakes/fake-billing"
import type { FakeDiagnostics } from "../fakes/fake-diagnostics"
import type { FakeSpeech } from "../fakes/fake-speech"
import { FakeTranslationEngine } from "../fakes/fake-translation-engine"
import { openNodeConnection } from "../node/node-database"
import type { NodeFileStorage } from "../node/node-file-storage"
import { createNodeServices } from "../node/node-services"
import { buildEpub, type EpubOptions } from "./build-epub"

export interface TestServices extends Services {
  translationEngine: FakeTranslationEngine
  billing: FakeBilling
  diagnostics: FakeDiagnostics
  appState: FakeAppState
  speech: FakeSpeech
  fileStorage: NodeFileStorage
}

export type TestContext = Runtime & Omit<TestServices, "diagnostics"> & { services: TestServices; stop: Unsubscribe }

const cleanups: (() => unknown)[] = []

afterEach(async () => {
  for (const cleanUp of cleanups.splice(0).reverse()) await cleanUp()
})

export function createTemporaryDirectory(): string {
  const directory = fs.mkdtempSync(join(tmpdir(), "twinleaf-test-"))
  cleanups.push(() => fs.rmSync(directory, { recursive: true, force: true }))
  return directory
}

/** Real SQLite in memory, real files in a temporary directory, and the fakes. */
export function createTestServices(overrides: Partial<Services> = {}): TestServices {
  return {
    ...createNodeServices(openNodeConnection(), createTemporaryDirectory(), new FakeTranslationEngine()),
    billing: new FakeBilling(),
    ...overrides,
  } as TestServices
}

/** A started runtime for a free user. It is stopped after the test. */
export async function createTestContext(overrides: Partial<Services> = {}): Promise<TestContext> {
  const services = createTestServices(overrides)
  const runtime = createRuntime(services)
  const stop = await startRuntime(runtime)
  cleanups.push(stop)
  return { ...runtime, services, stop } as TestContext
}

/** Simulates a relaunch: a new runtime on the same database, files and fakes. */
export function restartTestContext(context: TestContext): Promise<TestContext> {
  context.stop()
  return createTestContext(context.services)
}

/** Writes `bytes` to a file outside the app's storage, as the system picker would offer it. */
export function createPickedDocument(bytes: Uint8Array, name = "book.epub"): PickedDocument {
  const path = join(createTemporaryDirectory(), name)
  fs.writeFileSync(path, bytes)
  return { uri: pathToFileURL(path).href, name, sizeBytes: bytes.length }
}

/** Imports an EPUB, given as bytes or as the options of `buildEpub`. */
export async function importTestBook(
  context: TestContext,
  epub: Uint8Array | EpubOptions = {},
  { targetLang = "en" } = {},
): Promise<Book> {
  const bytes = ArrayBuffer.isView(epub) ? epub : await buildEpub(epub)
  return importBook(context, createPickedDocument(bytes), { targetLang })
}

/** Starts the translation, and waits until no book can make progress. */
export async function translateTestBook(context: TestContext, bookId: string): Promise<void> {
  await startTranslation(context, bookId)
  await context.translationQueue.waitUntilIdle()
}

/** Buys or refunds Pro in the fake store, and waits until the app knows. */
export async function setPro(context: TestContext, isPro: boolean): Promise<void> {
  context.billing.configure({ isOwned: isPro })
  await refreshEntitlement(context)
}

/** Waits for the opt-out check that precedes each event. */
export async function listRecordedEvents(context: TestContext): Promise<DiagnosticEvent[]> {
  await waitForDelay(0)
  return context.services.diagnostics.events
}
