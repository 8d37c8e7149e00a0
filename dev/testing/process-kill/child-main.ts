import fs from "node:fs"
import { refreshEntitlement } from "@/domain/entitlement/entitlement"
import { exportBook } from "@/domain/export/export-book"
import { downloadFont } from "@/domain/fonts/download-font"
import type { Font } from "@/domain/fonts/font-catalog"
import { deleteBook } from "@/domain/library/delete-book"
import { importBook } from "@/domain/library/import-book"
import { createRuntime, type Runtime, startRuntime } from "@/domain/runtime"
import { startTranslation } from "@/domain/translation/translation-commands"
import { createDatabase } from "@/services/database"
import type { PickedDocument } from "@/services/document-picker"
import { FakeBilling } from "../../fakes/fake-billing"
import { FakeTranslationEngine } from "../../fakes/fake-translation-engine"
import { createNodeServices } from "../../node/node-services"
import { interceptOperations } from "../intercept-operations"
import { openLibraryDirectory } from "../library-directory"
import { createStreamingDownloader } from "../streaming-downloader"

export type Task =
  | { name: "import"; document: PickedDocument }
  | { name: "translation" | "export" | "delete"; bookId: string }
  | { name: "font download"; font: Font }

export interface ChildOptions {
  task: Task
  directory: string
  isPro: boolean
  /** The file or database operation in which to request the kill. Null runs the task to its end. */
  killIndex: number | null
}

/** One JSON line on standard output. */
export type ChildMessage =
  { type: "segmentsChanged"; segmentIds: string[] } | { type: "killRequested"; operationCount: number }

const KILL_TIMEOUT_MS = 60_000

/** Synchronous, so that a kill cannot discard a buffered message. */
function sendMessage(message: ChildMessage): void {
  fs.writeSync(1, `${JSON.stringify(message)}\n`)
}

async function runTask(runtime: Runtime, task: Task): Promise<unknown> {
  switch (task.name) {
    case "import":
      return importBook(runtime, task.document, { targetLang: "en" })
    case "translation":
      await startTranslation(runtime, task.bookId)
      return runtime.translationQueue.waitUntilIdle()
    case "export":
      return exportBook(runtime, { bookId: task.bookId, mode: "translation" })
    case "delete":
      return deleteBook(runtime, task.bookId)
    case "font download":
      return downloadFont(runtime, task.font)
  }
}

async function runChild({ task, directory, isPro, killIndex }: ChildOptions): Promise<void> {
  let isTaskStarted = false
  let operationCount = 0
  let uuidCount = 0

  /** The operation at `killIndex` races with the signal, and no later one starts. */
  function countOperation(_name: string, runOperation: () => Promise<unknown>): Promise<unknown> {
    if (!isTaskStarted) return runOperation()
    const index = operationCount++
    if (index === killIndex) sendMessage({ type: "killRequested", operationCount })
    return killIndex !== null && index > killIndex ? new Promise(() => undefined) : runOperation()
  }

  const library = openLibraryDirectory(directory)
  const fileStorage = interceptOperations(library.fileStorage, countOperation)
  const runtime = createRuntime({
    ...createNodeServices(library.connection, directory, new FakeTranslationEngine()),
    database: createDatabase(interceptOperations(library.connection, countOperation)),
    fileStorage,
    downloader: createStreamingDownloader(fileStorage),
    billing: new FakeBilling({ isOwned: isPro }),
    // Every run creates the same ids, so that their results can be compared.
    createUuid: () => `id-${uuidCount++}`,
  })
  await startRuntime(runtime)
  await refreshEntitlement(runtime)
  await runtime.translationQueue.waitUntilIdle()
  runtime.events.subscribe((event) => {
    if (event.type === "segmentsChanged") sendMessage(event)
  })

  isTaskStarted = true
  await runTask(runtime, task)
  sendMessage({ type: "killRequested", operationCount })
}

// Keeps the process alive until the signal, and ends it if its parent is gone.
setTimeout(() => process.exit(1), KILL_TIMEOUT_MS)
void runChild(JSON.parse(process.argv[2] ?? "") as ChildOptions)
