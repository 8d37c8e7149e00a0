import { injectFaultAtEachOperation } from "@dev/testing/fault-injection"
import { translateTestBook } from "@dev/testing/test-context"
import {
  createBookContext,
  expectCountersToMatchRows,
  importNumberedBook,
  listSegmentBatches,
  readBook,
  readSegments,
  runDuringBatch,
} from "@dev/testing/translation-fixtures"
import { changeBookLanguages } from "./book-languages"
import { STORAGE_RETRY_DELAY_MS } from "./translation-queue"

test.each(["error", "kill"])("loses and redoes no finished segment after a fault of kind %s", async (kind) => {
  await injectFaultAtEachOperation({
    kind,
    prepare: (context) => importNumberedBook(context, [15, 10]),
    run: (context, bookId) => translateTestBook(context, bookId),
    async verify({ context, state: bookId, restart }) {
      await expectCountersToMatchRows(context)
      const unfinishedSegments = (await readSegments(context, bookId)).filter((segment) => segment.state !== "done")
      context.translationEngine.receivedBatches.length = 0

      await translateTestBook(await restart(), bookId)

      expect(listSegmentBatches(context).flat()).toEqual(unfinishedSegments.map((segment) => segment.originalText))
      expect(await readBook(context, bookId)).toMatchObject({ status: "translated", translatedCount: 25 })
    },
  })
})

test("changes the language entirely or not at all", async () => {
  await injectFaultAtEachOperation({
    kind: "kill",
    async prepare(context) {
      const bookId = await importNumberedBook(context, [2])
      await translateTestBook(context, bookId)
      return bookId
    },
    run: (context, bookId) => changeBookLanguages(context, bookId, { targetLang: "de" }),
    async verify({ context, state: bookId, error }) {
      const expectedBook = error ? { targetLang: "en", translatedCount: 2 } : { targetLang: "de", translatedCount: 0 }
      expect(await readBook(context, bookId)).toMatchObject(expectedBook)
      await expectCountersToMatchRows(context)
    },
  })
})

test("stops with insufficient_storage when SQLite is full, and resumes once there is space", async () => {
  const { context, bookId } = await createBookContext([400])
  // SQLite raises the limit to the current size.
  await context.database.executeScript("PRAGMA max_page_count = 1")

  await translateTestBook(context, bookId)

  expect(await readBook(context, bookId)).toMatchObject({ errorCode: "insufficient_storage", errorCount: 0 })
  await context.database.executeScript("PRAGMA max_page_count = 100000")
  await translateTestBook(context, bookId)
  expect(await readBook(context, bookId)).toMatchObject({ status: "translated", translatedCount: 400 })
})

describe("when even the failure cannot be stored", () => {
  async function createStoppedContext() {
    const { context, bookId } = await createBookContext([3])
    runDuringBatch(context, 0, () => context.database.executeScript("PRAGMA query_only = ON"))
    await translateTestBook(context, bookId)
    return { context, bookId }
  }

  async function readDisplayedBook(context, bookId) {
    return context.translationQueue.applyUnstoredFailure(await readBook(context, bookId))
  }

  afterEach(() => jest.useRealTimers())

  test("shows the book as failed, with the cause", async () => {
    const { context, bookId } = await createStoppedContext()

    expect(await readDisplayedBook(context, bookId)).toMatchObject({ status: "failed", errorCode: "storage_failure" })
  })

  test("tries again at once when the user asks", async () => {
    const { context, bookId } = await createStoppedContext()
    await context.database.executeScript("PRAGMA query_only = OFF")

    await translateTestBook(context, bookId)

    expect((await readDisplayedBook(context, bookId)).status).toBe("translated")
  })

  test("tries again by itself", async () => {
    jest.useFakeTimers({ advanceTimers: true })
    const { context, bookId } = await createStoppedContext()
    await context.database.executeScript("PRAGMA query_only = OFF")

    await jest.advanceTimersByTimeAsync(STORAGE_RETRY_DELAY_MS)
    await context.translationQueue.waitUntilIdle()

    expect((await readDisplayedBook(context, bookId)).status).toBe("translated")
  })
})
