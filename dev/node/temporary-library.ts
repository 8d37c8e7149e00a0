import fs from "node:fs/promises"
import { tmpdir } from "node:os"
import { basename, join } from "node:path"
import { pathToFileURL } from "node:url"
import type { Book } from "@/db/book-repository"
import { refreshEntitlement } from "@/domain/entitlement/entitlement"
import { importBook } from "@/domain/library/import-book"
import { createRuntime, type Runtime, startRuntime } from "@/domain/runtime"
import { startTranslation } from "@/domain/translation/translation-commands"
import type { SqlConnection } from "@/services/database"
import type { TranslationEngine } from "@/services/translation-engine"
import { openNodeConnection } from "./node-database"
import { createNodeServices } from "./node-services"

interface LibraryOptions {
  engine: TranslationEngine
  wrapConnection?: (connection: SqlConnection) => SqlConnection
}

/** Runs `operation` on a started runtime, whose database and files are deleted afterwards. */
export async function withTemporaryLibrary<Result>(
  { engine, wrapConnection }: LibraryOptions,
  operation: (runtime: Runtime) => Promise<Result>,
): Promise<Result> {
  const directory = await fs.mkdtemp(join(tmpdir(), "twinleaf-"))
  const connection = openNodeConnection(join(directory, "library.db"))
  const runtime = createRuntime(createNodeServices(wrapConnection?.(connection) ?? connection, directory, engine))
  const stopRuntime = await startRuntime(runtime)
  try {
    await refreshEntitlement(runtime)
    return await operation(runtime)
  } finally {
    stopRuntime()
    connection.close()
    await fs.rm(directory, { recursive: true, force: true })
  }
}

export async function importFile(runtime: Runtime, bookPath: string, targetLang: string): Promise<Book> {
  const { size: sizeBytes } = await fs.stat(bookPath)
  return importBook(runtime, { uri: pathToFileURL(bookPath).href, name: basename(bookPath), sizeBytes }, { targetLang })
}

export async function translateToEnd(runtime: Runtime, bookId: string): Promise<void> {
  await startTranslation(runtime, bookId)
  await runtime.translationQueue.waitUntilIdle()
}
