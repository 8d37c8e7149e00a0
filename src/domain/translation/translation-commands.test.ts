import { translateTestBook } from "@dev/testing/test-context"
import {
  createBookContext,
  expectCountersToMatchRows,
  getNumberedText,
  listSegmentBatches,
  readBook,
  readSegments,
  runDuringBatch,
  transformResults,
} from "@dev/testing/translation-fixtures"
import { listGlossaryTerms } from "@/db/glossary-repository"
import { deleteBook } from "../library/delete-book"
import { changeBookLanguages, wouldDiscardWork } from "./book-languages"
import { retrySegment } from "./retry-segment"
import {
  pauseTranslation,
  retranslateBook,
  retranslateSegments,
  retryFailedSegments,
  startTranslation,
} from "./translation-commands"

async function createTranslatedBook(segmentCounts, settings = {}) {
  const { context, bookId } = await createBookContext(segmentCounts, settings)
  await translateTestBook(context, bookId)
  context.translationEngine.configure({ failingTexts: [] })
  context.translationEngine.receivedBatches.length = 0
  return { context, bookId, segments: await readSegments(context, bookId) }
}

function editSegments({ database }) {
  return database.runStatement("UPDATE segments SET edited_text = 'My version'")
}

function addGlossaryTerm({ database }, bookId, sourceText, targetText) {
  const sql = "INSERT INTO glossary_terms (id, book_id, source_text, target_text) VALUES (?1, ?2, ?1, ?3)"
  return database.runStatement(sql, [sourceText, bookId, targetText])
}

describe("a command during a batch", () => {
  test("Pause discards the batch, and Resume continues from it", async () => {
    const { context, bookId } = await createBookContext([60])
    runDuringBatch(context, 20, () => pauseTranslation(context, bookId))
    await translateTestBook(context, bookId)
    expect(await readBook(context, bookId)).toMatchObject({ status: "paused", translatedCount: 20 })

    await translateTestBook(context, bookId)

    expect(listSegmentBatches(context).map(([text]) => text)).toEqual([0, 20, 20, 40].map(getNumberedText))
  })

  test("Delete leaves no row behind", async () => {
    const { context, bookId } = await createBookContext([60])
    runDuringBatch(context, 20, () => deleteBook(context, bookId))

    await translateTestBook(context, bookId)

    expect(await context.database.getRows("SELECT 1 FROM segments UNION SELECT 1 FROM labels")).toEqual([])
    expect(listSegmentBatches(context)).toHaveLength(2)
  })

  test("Retranslate sends every segment again", async () => {
    const { context, bookId } = await createBookContext([40])
    runDuringBatch(context, 20, () => retranslateBook(context, bookId))

    await translateTestBook(context, bookId)

    expect(listSegmentBatches(context).map(([text]) => text)).toEqual([0, 20, 0, 20].map(getNumberedText))
    await expectCountersToMatchRows(context)
  })

  test("a language change lets no text in the old language land", async () => {
    const { context, bookId } = await createBookContext([40])
    runDuringBatch(context, 20, async () => {
      await changeBookLanguages(context, bookId, { targetLang: "de" })
      await startTranslation(context, bookId)
    })

    await translateTestBook(context, bookId)

    const prefixes = (await readSegments(context, bookId)).map((segment) => segment.translatedText.slice(0, 7))
    expect(prefixes).toEqual(Array(40).fill("[fr→de]"))
    expect((await readBook(context, bookId)).translatedTitle).toBe("[fr→de] Le Livre")
  })

  test("a second tap on Translate changes nothing", async () => {
    const { context, bookId } = await createBookContext([40])
    runDuringBatch(context, 0, () => startTranslation(context, bookId))

    await translateTestBook(context, bookId)

    expect(listSegmentBatches(context)).toHaveLength(2)
  })
})

describe("retranslateBook", () => {
  test("replaces the engine's translations and keeps the user's edits", async () => {
    const { context, bookId } = await createTranslatedBook([1])
    await editSegments(context)
    transformResults(context, (translations) => translations.map(() => "New version"))

    await retranslateBook(context, bookId)
    await context.translationQueue.waitUntilIdle()

    expect(await readSegments(context, bookId)).toMatchObject([
      { translatedText: "New version", editedText: "My version" },
    ])
  })

  test("discards nothing when the pair is no longer supported", async () => {
    const { context, bookId, segments } = await createTranslatedBook([2])
    context.translationEngine.configure({ pairStatus: "unsupported" })

    await retranslateBook(context, bookId)

    expect(await readSegments(context, bookId)).toEqual(segments)
  })
})

describe("retryFailedSegments", () => {
  test.each([1, 5])("sends only the %i failed segments of 40", async (length) => {
    const failingTexts = Array.from({ length }, (_, index) => getNumberedText(index * 7))
    const { context, bookId } = await createTranslatedBook([20, 20], { failingTexts })

    await retryFailedSegments(context, bookId)
    await context.translationQueue.waitUntilIdle()

    expect(listSegmentBatches(context)).toEqual([failingTexts])
    expect(await readBook(context, bookId)).toMatchObject({ status: "translated", progress: 1, errorCount: 0 })
    await expectCountersToMatchRows(context)
  })

  test("does not blame the engine when the only retried segment fails again", async () => {
    const failingTexts = [getNumberedText(3)]
    const { context, bookId } = await createTranslatedBook([40], { failingTexts })
    context.translationEngine.configure({ failingTexts })

    await retryFailedSegments(context, bookId)
    await context.translationQueue.waitUntilIdle()

    expect(await readBook(context, bookId)).toMatchObject({ status: "translated", errorCount: 1 })
  })
})

describe("retrySegment", () => {
  test("translates the segment, and clears the failure once at most 5% are in error", async () => {
    const { context, bookId, segments } = await createTranslatedBook([10], { failingTexts: [getNumberedText(3)] })

    expect(await retrySegment(context, bookId, segments[3].id)).toBe(true)

    expect(await readBook(context, bookId)).toMatchObject({ status: "translated", errorCode: null, progress: 1 })
  })

  test("counts a double tap once", async () => {
    const { context, bookId, segments } = await createTranslatedBook([10], { failingTexts: [getNumberedText(3)] })

    await Promise.all([retrySegment(context, bookId, segments[3].id), retrySegment(context, bookId, segments[3].id)])

    await expectCountersToMatchRows(context)
  })

  test("resolves with false when the engine fails", async () => {
    const { context, bookId, segments } = await createTranslatedBook([10], { failingTexts: [getNumberedText(3)] })
    context.translationEngine.configure({ failureCode: "engine_failure" })

    expect(await retrySegment(context, bookId, segments[3].id)).toBe(false)
  })

  test("leaves a paused book paused", async () => {
    const { context, bookId } = await createBookContext([40], { failingTexts: [getNumberedText(3)] })
    runDuringBatch(context, 20, () => pauseTranslation(context, bookId))
    await translateTestBook(context, bookId)
    context.translationEngine.configure({ failingTexts: [] })

    await retrySegment(context, bookId, (await readSegments(context, bookId))[3].id)

    expect(await readBook(context, bookId)).toMatchObject({ status: "paused", translatedCount: 20, errorCount: 0 })
  })
})

describe("retranslateSegments", () => {
  test("applies the current glossary to those segments alone", async () => {
    const { context, bookId, segments } = await createTranslatedBook([3])
    await addGlossaryTerm(context, bookId, "paragraphe", "section")

    await retranslateSegments(context, bookId, [segments[1].id])
    await context.translationQueue.waitUntilIdle()

    const translations = (await readSegments(context, bookId)).map((segment) => segment.translatedText)
    expect(translations.map((text) => text.includes("section"))).toEqual([false, true, false])
    await expectCountersToMatchRows(context)
  })

  test("keeps the earlier translation when the new one fails", async () => {
    const { context, bookId, segments } = await createTranslatedBook([3])
    context.translationEngine.configure({ failingTexts: [getNumberedText(1)] })

    await retranslateSegments(context, bookId, [segments[1].id])
    await context.translationQueue.waitUntilIdle()

    expect((await readSegments(context, bookId))[1].translatedText).toBe(segments[1].translatedText)
  })
})

describe("changeBookLanguages", () => {
  test("discards edits and glossary target texts with the target language", async () => {
    const { context, bookId } = await createTranslatedBook([1])
    await editSegments(context)
    await addGlossaryTerm(context, bookId, "sorcier", "wizard")
    await addGlossaryTerm(context, bookId, "Rose", null)

    await changeBookLanguages(context, bookId, { targetLang: "de" })

    expect(await readBook(context, bookId)).toMatchObject({ status: "ready", progress: 0, translatedTitle: null })
    expect(await readSegments(context, bookId)).toMatchObject([{ translatedText: null, editedText: null }])
    expect(await listGlossaryTerms(context.database, bookId)).toMatchObject([{ sourceText: "Rose" }])
  })

  test("keeps edits with a new source language, which no longer counts as detected", async () => {
    const { context, bookId } = await createTranslatedBook([1])
    await editSegments(context)

    await changeBookLanguages(context, bookId, { sourceLang: "it" })

    expect(await readBook(context, bookId)).toMatchObject({ sourceLang: "it", sourceLangDetected: false })
    expect(await readSegments(context, bookId)).toMatchObject([{ translatedText: null, editedText: "My version" }])
  })

  test("discards nothing when the languages are the same", async () => {
    const { context, bookId } = await createTranslatedBook([1])

    await changeBookLanguages(context, bookId, { sourceLang: "fr", targetLang: "en" })

    expect(await readBook(context, bookId)).toMatchObject({ status: "translated", progress: 1 })
  })

  test("needs confirmation for a glossary target text even before any translation", async () => {
    const { context, bookId } = await createBookContext([1])
    expect(await wouldDiscardWork(context, bookId, { targetLang: "de" })).toBe(false)

    await addGlossaryTerm(context, bookId, "sorcier", "wizard")

    expect(await wouldDiscardWork(context, bookId, { targetLang: "de" })).toBe(true)
    expect(await wouldDiscardWork(context, bookId, { sourceLang: "it" })).toBe(false)
  })
})
