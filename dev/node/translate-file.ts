import fs from "node:fs/promises"
import { join } from "node:path"
import { type BookStatus, findBook } from "@/db/book-repository"
import { exportBook } from "@/domain/export/export-book"
import { ExportError } from "@/domain/export/export-error"
import { ImportError } from "@/domain/library/import-error"
import type { Runtime } from "@/domain/runtime"
import { changeBookLanguages } from "@/domain/translation/book-languages"
import type { ReadingMode } from "@/epub/content/content-types"
import type { TranslationEngine } from "@/services/translation-engine"
import { importFile, translateToEnd, withTemporaryLibrary } from "./temporary-library"

type StepName = "import" | "translate" | "export"

interface TranslateOptions {
  bookPath: string
  targetLang: string
  /** Overrides the detected language. */
  sourceLang?: string
  modes: ReadingMode[]
  outputDirectory: string
  engine: TranslationEngine
}

interface TranslateReport {
  /** "rejected" when the import fails. */
  status: BookStatus | "rejected"
  errorCode: string | null
  sourceLang: string | null
  segmentCount: number
  errorCount: number
  durationMs: Record<StepName, number>
}

/** Fills `report` as the steps finish. */
async function runSteps(runtime: Runtime, options: TranslateOptions, report: TranslateReport): Promise<void> {
  const { bookPath, targetLang, sourceLang, modes, outputDirectory } = options

  async function measureStep<Result>(name: StepName, step: () => Promise<Result>): Promise<Result> {
    const startMs = performance.now()
    return step().finally(() => {
      report.durationMs[name] += Math.round(performance.now() - startMs)
    })
  }

  const { id: bookId } = await measureStep("import", () => importFile(runtime, bookPath, targetLang))
  await changeBookLanguages(runtime, bookId, { sourceLang, targetLang })
  await measureStep("translate", () => translateToEnd(runtime, bookId))

  const book = await findBook(runtime.database, bookId)
  if (!book) throw new Error(`book ${bookId} is missing after its import`)
  const { status, errorCode, segmentCount, errorCount } = book
  Object.assign(report, { status, errorCode, sourceLang: book.sourceLang, segmentCount, errorCount })
  if (status !== "translated") return

  await fs.mkdir(outputDirectory, { recursive: true })
  for (const mode of modes) {
    const { filePath } = await measureStep("export", () => exportBook(runtime, { bookId, mode }))
    await fs.copyFile(new URL(runtime.fileStorage.getUri(filePath)), join(outputDirectory, `${mode}.epub`))
  }
}

/** Runs the app's import, translation and export use cases on one book, in a temporary library. */
export async function translateFile(options: TranslateOptions): Promise<TranslateReport> {
  const report: TranslateReport = {
    status: "rejected",
    errorCode: null,
    sourceLang: null,
    segmentCount: 0,
    errorCount: 0,
    durationMs: { import: 0, translate: 0, export: 0 },
  }
  try {
    await withTemporaryLibrary(options, (runtime) => runSteps(runtime, options, report))
    return report
  } catch (error) {
    if (error instanceof ImportError) return { ...report, errorCode: error.code }
    if (!(error instanceof ExportError)) throw error
    console.error(error)
    return { ...report, status: "failed", errorCode: error.code }
  }
}
