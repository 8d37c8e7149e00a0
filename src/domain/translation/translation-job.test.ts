import { createTestContext, importTestBook, listRecordedEvents, translateTestBook } from "@dev/testing/test-context"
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
import { listChapters } from "@/db/chapter-repository"
import { pauseTranslation } from "./translation-commands"

afterEach(() => jest.restoreAllMocks())

test("translates a book to 100% without a network call", async () => {
  const fetchSpy = jest.spyOn(globalThis, "fetch")
  const { context, bookId } = await createBookContext([15, 30])

  await translateTestBook(context, bookId)

  expect(await readBook(context, bookId)).toMatchObject({ status: "translated", progress: 1, queuedAt: null })
  expect((await readSegments(context, bookId))[44].translatedText).toBe(`[fr→en] ${getNumberedText(44)}`)
  expect(fetchSpy).not.toHaveBeenCalled()
  await expectCountersToMatchRows(context)
})

test("sends segments in reading order, in batches of 20 across chapters", async () => {
  const { context, bookId } = await createBookContext([15, 3, 3, 3, 3, 3, 3, 3, 3, 3, 3])

  await translateTestBook(context, bookId)

  const batches = listSegmentBatches(context)
  expect(batches.map((batch) => batch.length)).toEqual([20, 20, 5])
  expect(batches.flat()).toEqual(Array.from({ length: 45 }, (_, index) => getNumberedText(index)))
})

test("announces each committed batch", async () => {
  const { context, bookId } = await createBookContext([25])
  const batchSizes = []
  context.events.subscribe((event) => event.type === "segmentsChanged" && batchSizes.push(event.segmentIds.length))

  await translateTestBook(context, bookId)

  expect(batchSizes).toEqual([20, 5])
})

test("computes progress from the segments of the whole book, not from its chapters", async () => {
  const { context, bookId } = await createBookContext([20, 60])
  const pendingBooks = []
  context.events.subscribe((event) => event.type === "segmentsChanged" && pendingBooks.push(readBook(context, bookId)))

  await translateTestBook(context, bookId)

  expect((await Promise.all(pendingBooks)).map(({ progress }) => progress)).toEqual([0.25, 0.5, 0.75, 1])
})

test("records the end of a job as an anonymous event", async () => {
  const { context, bookId } = await createBookContext([1])

  await translateTestBook(context, bookId)

  expect(await listRecordedEvents(context)).toContainEqual({ name: "translation_finished" })
})

test("estimates the remaining time from the measured rate", async () => {
  const { context, bookId } = await createBookContext([60])
  let nowMs = Date.now()
  jest.spyOn(Date, "now").mockImplementation(() => nowMs)
  const estimates = []
  runDuringBatch(context, 0, () => {
    estimates.push(context.translationQueue.getRemainingSeconds(bookId))
    nowMs += 10_000
  })
  runDuringBatch(context, 20, () => estimates.push(context.translationQueue.getRemainingSeconds(bookId)))

  await translateTestBook(context, bookId)

  // Two batches remain, with slightly longer texts than the first.
  expect(estimates).toEqual([null, 21])
})

describe("labels", () => {
  test("translates the title and the contents", async () => {
    const { context, bookId } = await createBookContext([1, 1])

    await translateTestBook(context, bookId)

    expect((await readBook(context, bookId)).translatedTitle).toBe("[fr→en] Le Livre")
    expect((await listChapters(context.database, bookId))[1].translatedTitle).toBe("[fr→en] Chapitre 2")
  })

  test("puts at most one label batch between two segment batches", async () => {
    const { context, bookId } = await createBookContext(Array(70).fill(1))
    runDuringBatch(context, 20, () => pauseTranslation(context, bookId))

    await translateTestBook(context, bookId)

    const firstTexts = context.translationEngine.receivedBatches.map(([text]) => text)
    expect(firstTexts).toEqual([getNumberedText(0), "Le Livre", getNumberedText(20)])
  })

  test("keeps text that resembles a placeholder", async () => {
    const context = await createTestContext()
    const book = await importTestBook(context, { title: "Ensemble {1}" })

    await translateTestBook(context, book.id)

    expect((await readBook(context, book.id)).translatedTitle).toBe("[fr→en] Ensemble {1}")
  })

  test("finishes the book when a label fails", async () => {
    const { context, bookId } = await createBookContext([1], { failingTexts: ["Le Livre"] })

    await translateTestBook(context, bookId)

    expect(await readBook(context, bookId)).toMatchObject({ status: "translated", translatedTitle: null })
  })
})

describe("failures", () => {
  test("retries a rejected batch item by item, so that one bad segment costs one segment", async () => {
    const { context, bookId } = await createBookContext([40], { failingTexts: [getNumberedText(7)] })

    await translateTestBook(context, bookId)

    expect(await readBook(context, bookId)).toMatchObject({ status: "translated", translatedCount: 39, errorCount: 1 })
    expect((await readSegments(context, bookId))[7]).toMatchObject({ state: "error", translatedText: null })
    await expectCountersToMatchRows(context)
  })

  test.each([
    [2, { status: "translated", errorCode: null }],
    [3, { status: "failed", errorCode: "too_many_errors" }],
  ])("with %i of 40 segments in error, ends as %j", async (length, expectedState) => {
    const failingTexts = Array.from({ length }, (_, index) => getNumberedText(index))
    const { context, bookId } = await createBookContext([40], { failingTexts })

    await translateTestBook(context, bookId)

    expect(await readBook(context, bookId)).toMatchObject(expectedState)
  })

  test("continues after a whole batch of bad segments", async () => {
    const failingTexts = Array.from({ length: 20 }, (_, index) => getNumberedText(index))
    const { context, bookId } = await createBookContext([30], { failingTexts })

    await translateTestBook(context, bookId)

    expect(await readBook(context, bookId)).toMatchObject({ translatedCount: 10, errorCount: 20 })
  })

  test("never stores a result of the wrong length", async () => {
    const { context, bookId } = await createBookContext([3])
    transformResults(context, (translations) => (translations.length > 1 ? translations.slice(1) : translations))

    await translateTestBook(context, bookId)

    const translations = (await readSegments(context, bookId)).map((segment) => segment.translatedText)
    expect(translations).toEqual([0, 1, 2].map((index) => `[fr→en] ${getNumberedText(index)}`))
  })

  test("never stores an empty translation as done", async () => {
    const { context, bookId } = await createBookContext([3])
    transformResults(context, (translations) => translations.map((text) => (text.endsWith(" 1.") ? " " : text)))

    await translateTestBook(context, bookId)

    expect((await readSegments(context, bookId)).map((segment) => segment.state)).toEqual(["done", "error", "done"])
  })

  test("translates the plain text when the engine drops a placeholder, and keeps the link", async () => {
    const context = await createTestContext()
    const book = await importTestBook(context, { chapters: ['<p>Elle ouvrit <a href="#a">la valise</a> ce soir.</p>'] })
    transformResults(context, (translations) => translations.map((text) => text.replace("{2}", "")))

    await translateTestBook(context, book.id)

    const [segment] = await readSegments(context, book.id)
    expect(context.translationEngine.receivedBatches[1]).toEqual(["Elle ouvrit la valise ce soir."])
    expect(segment).toMatchObject({ state: "done", translatedText: expect.stringMatching(/\{1\}.+\{2\}/) })
  })

  test.each(["engine_failure", "unsupported_pair"])(
    "stops with %s and marks no segment when the engine fails on everything",
    async (failureCode) => {
      const { context, bookId } = await createBookContext([60])
      runDuringBatch(context, 20, () => context.translationEngine.configure({ failureCode }))

      await translateTestBook(context, bookId)

      const expectedBook = { status: "failed", errorCode: failureCode, translatedCount: 20, errorCount: 0 }
      expect(await readBook(context, bookId)).toMatchObject(expectedBook)
    },
  )

  test("stops with engine_failure when every translation is empty", async () => {
    const { context, bookId } = await createBookContext([30])
    transformResults(context, (translations) => translations.map(() => ""))

    await translateTestBook(context, bookId)

    expect(await readBook(context, bookId)).toMatchObject({ errorCode: "engine_failure", errorCount: 0 })
  })

  test("resumes a failed job once the engine works again", async () => {
    const { context, bookId } = await createBookContext([3], { failureCode: "engine_failure" })
    await translateTestBook(context, bookId)
    context.translationEngine.configure({ failureCode: null })

    await translateTestBook(context, bookId)

    expect(await readBook(context, bookId)).toMatchObject({ status: "translated", errorCode: null })
  })

  test("fails with unsupported_pair without calling the engine", async () => {
    const { context, bookId } = await createBookContext([3], { refusedPairs: [{ sourceLang: "fr", targetLang: "en" }] })

    await translateTestBook(context, bookId)

    expect(await readBook(context, bookId)).toMatchObject({ status: "failed", errorCode: "unsupported_pair" })
    expect(context.translationEngine.receivedBatches).toEqual([])
  })
})
