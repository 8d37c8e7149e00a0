import { type Book, findBook } from "@/db/book-repository"
import { type Segment, selectSegments } from "@/db/segment-repository"
import type { FakeEngineSettings } from "../fakes/fake-translation-engine"
import { createTestContext, importTestBook, type TestContext } from "./test-context"

/** The text of the segment at `index` in a book of `importNumberedBook`. */
export function getNumberedText(index: number): string {
  return `Nous lisons ensemble le paragraphe numéro ${index}.`
}

/** A French book with one chapter for each of `segmentCounts`. */
export async function importNumberedBook(context: TestContext, segmentCounts: number[]): Promise<string> {
  let index = 0
  const chapters = segmentCounts.map((length) =>
    Array.from({ length }, () => `<p>${getNumberedText(index++)}</p>`).join(""),
  )
  return (await importTestBook(context, { title: "Le Livre", chapters })).id
}

export async function createBookContext(
  segmentCounts: number[],
  engineSettings: Partial<FakeEngineSettings> = {},
): Promise<{ context: TestContext; bookId: string }> {
  const context = await createTestContext()
  const bookId = await importNumberedBook(context, segmentCounts)
  context.translationEngine.configure(engineSettings)
  return { context, bookId }
}

export async function readBook({ database }: TestContext, bookId: string): Promise<Book> {
  return (await findBook(database, bookId)) as Book
}

/** In reading order. */
export function readSegments({ database }: TestContext, bookId: string): Promise<Segment[]> {
  const clauses = "JOIN chapters ON chapters.id = chapter_id WHERE book_id = ? ORDER BY spine_index, segment_order"
  return selectSegments(database, clauses, [bookId])
}

/** The batches of numbered segments that the engine received, without label batches and probes. */
export function listSegmentBatches({ translationEngine }: TestContext): string[][] {
  return translationEngine.receivedBatches.filter(([text]) => text.includes("numéro"))
}

/** Runs `action` once, while the engine works on the batch that contains the segment at `index`. */
export function runDuringBatch({ translationEngine }: TestContext, index: number, action: () => unknown): void {
  const translateBatch = translationEngine.translateBatch.bind(translationEngine)
  let hasRun = false
  translationEngine.translateBatch = async (texts, sourceLang, targetLang) => {
    if (!hasRun && texts.includes(getNumberedText(index))) {
      hasRun = true
      await action()
    }
    return translateBatch(texts, sourceLang, targetLang)
  }
}

/** Passes each result of the engine through `transform`. */
export function transformResults(
  { translationEngine }: TestContext,
  transform: (translations: string[]) => string[],
): void {
  const translateBatch = translationEngine.translateBatch.bind(translationEngine)
  translationEngine.translateBatch = async (...parameters) => transform(await translateBatch(...parameters))
}

export async function expectCountersToMatchRows({ database }: TestContext): Promise<void> {
  const mismatches = await database.getRows(`
    SELECT id FROM chapters
    WHERE (translated_count, error_count) !=
      (SELECT total(state = 'done'), total(state = 'error') FROM segments WHERE chapter_id = chapters.id)
    UNION ALL SELECT id FROM books
    WHERE (translated_count, error_count) !=
      (SELECT total(translated_count), total(error_count) FROM chapters WHERE book_id = books.id)`)
  expect(mismatches).toEqual([])
}
