import { restartTestContext, translateTestBook } from "@dev/testing/test-context"
import {
  createBookContext,
  importNumberedBook,
  listSegmentBatches,
  readBook,
  runDuringBatch,
} from "@dev/testing/translation-fixtures"
import { EngineError } from "@/services/translation-engine"
import { cancelLanguageWait, pauseTranslation, requestLanguageDownload, startTranslation } from "./translation-commands"

async function readStatusWhenIdle(context, bookId) {
  await context.translationQueue.waitUntilIdle()
  return (await readBook(context, bookId)).status
}

describe("a missing language", () => {
  async function createWaitingBook(settings = {}) {
    const { context, bookId } = await createBookContext([3], { missingLanguages: ["en"], ...settings })
    await translateTestBook(context, bookId)
    return { context, bookId }
  }

  test("offers the download, waits, and starts by itself after the installation", async () => {
    const { context, bookId } = await createWaitingBook()
    expect(await readStatusWhenIdle(context, bookId)).toBe("waiting_language")
    expect(context.translationEngine.requestedDownloads).toEqual([{ sourceLang: "fr", targetLang: "en" }])

    context.translationEngine.installLanguage("en")

    expect(await readStatusWhenIdle(context, bookId)).toBe("translated")
  })

  test("keeps waiting when another language is installed", async () => {
    const { context, bookId } = await createWaitingBook({ missingLanguages: ["en", "de"] })

    context.translationEngine.installLanguage("de")

    expect(await readStatusWhenIdle(context, bookId)).toBe("waiting_language")
  })

  test("starts at launch when the language arrived while the app was closed", async () => {
    const { context, bookId } = await createWaitingBook()
    context.stop()
    context.translationEngine.installLanguage("en")

    expect(await readStatusWhenIdle(await restartTestContext(context), bookId)).toBe("translated")
  })

  test("starts on return when the language arrived in the background", async () => {
    const { context, bookId } = await createWaitingBook()
    context.appState.configure({ isForeground: false })
    context.translationEngine.installLanguage("en")
    await context.translationQueue.waitUntilIdle()

    context.appState.configure({ isForeground: true })

    expect(await readStatusWhenIdle(context, bookId)).toBe("translated")
  })

  test("downloads nothing before the confirmation where the system does not ask", async () => {
    const { context } = await createWaitingBook({ provider: "google" })

    expect(context.translationEngine.requestedDownloads).toEqual([])
  })

  test("offers a declined download again", async () => {
    const { context, bookId } = await createWaitingBook()

    await requestLanguageDownload(context, bookId)

    expect(context.translationEngine.requestedDownloads).toHaveLength(2)
  })

  test("does not start after the wait was cancelled", async () => {
    const { context, bookId } = await createWaitingBook()

    await cancelLanguageWait(context, bookId)
    context.translationEngine.installLanguage("en")

    expect(await readStatusWhenIdle(context, bookId)).toBe("ready")
  })

  test("returns to waiting_language when the language is removed during the job", async () => {
    const { context, bookId } = await createBookContext([40])
    runDuringBatch(context, 20, () => context.translationEngine.configure({ missingLanguages: ["fr"] }))

    await translateTestBook(context, bookId)

    const expectedBook = { status: "waiting_language", translatedCount: 20, errorCount: 0 }
    expect(await readBook(context, bookId)).toMatchObject(expectedBook)
  })

  test("recognizes a removed language behind a generic engine failure", async () => {
    const { context, bookId } = await createBookContext([3])
    context.translationEngine.translateBatch = async () => {
      context.translationEngine.configure({ missingLanguages: ["fr"] })
      throw new EngineError("engine_failure", "internalError")
    }

    await translateTestBook(context, bookId)

    expect(await readStatusWhenIdle(context, bookId)).toBe("waiting_language")
  })

  test("leaves a partly translated book paused when its wait is cancelled", async () => {
    const { context, bookId } = await createBookContext([40])
    runDuringBatch(context, 20, () => context.translationEngine.configure({ missingLanguages: ["fr"] }))
    await translateTestBook(context, bookId)

    await cancelLanguageWait(context, bookId)

    expect(await readStatusWhenIdle(context, bookId)).toBe("paused")
  })
})

describe("the background", () => {
  async function createBackgroundedBook(settings = {}) {
    const { context, bookId } = await createBookContext([60])
    runDuringBatch(context, 20, () => {
      context.appState.configure({ isForeground: false })
      context.translationEngine.configure(settings)
    })
    await translateTestBook(context, bookId)
    return { context, bookId }
  }

  test("suspends the job, keeps the batch that completed, and leaves the status alone", async () => {
    const { context, bookId } = await createBackgroundedBook()

    expect(await readBook(context, bookId)).toMatchObject({ status: "translating", translatedCount: 40 })
  })

  test("resumes on return without redoing a segment", async () => {
    const { context, bookId } = await createBackgroundedBook()

    context.appState.configure({ isForeground: true })

    expect(await readStatusWhenIdle(context, bookId)).toBe("translated")
    expect(listSegmentBatches(context).flat()).toHaveLength(60)
  })

  test("resumes at launch without redoing a segment", async () => {
    const { context, bookId } = await createBackgroundedBook()
    context.stop()
    context.appState.configure({ isForeground: true })

    expect(await readStatusWhenIdle(await restartTestContext(context), bookId)).toBe("translated")
    expect(listSegmentBatches(context).flat()).toHaveLength(60)
  })

  test.each(["interrupted", "engine_failure"])("does not count a batch that ends with %s", async (failureCode) => {
    const { context, bookId } = await createBackgroundedBook({ failureCode })

    expect(await readBook(context, bookId)).toMatchObject({ status: "translating", translatedCount: 20, errorCount: 0 })
  })

  test("repeats a batch that the system interrupted in the foreground", async () => {
    const { context, bookId } = await createBookContext([3])
    runDuringBatch(context, 0, () => Promise.reject(new EngineError("interrupted", "a modal covers the host")))

    await translateTestBook(context, bookId)

    expect(await readBook(context, bookId)).toMatchObject({ status: "translated", errorCount: 0 })
  })

  test("keeps a paused book paused across a return and a relaunch", async () => {
    const { context, bookId } = await createBackgroundedBook()
    await pauseTranslation(context, bookId)

    context.appState.configure({ isForeground: true })

    expect(await readStatusWhenIdle(context, bookId)).toBe("paused")
    expect(await readStatusWhenIdle(await restartTestContext(context), bookId)).toBe("paused")
  })
})

test("keeps the screen awake only while a book translates", async () => {
  const { context, bookId } = await createBookContext([3])
  let tagsDuringJob
  runDuringBatch(context, 0, () => (tagsDuringJob = [...context.appState.keepAwakeTags]))

  await translateTestBook(context, bookId)

  expect(tagsDuringJob).toEqual(["translation"])
  expect([...context.appState.keepAwakeTags]).toEqual([])
})

describe("several books", () => {
  async function queueBooks() {
    const { context, bookId: secondBookId } = await createBookContext([21])
    const firstBookId = await importNumberedBook(context, [22])
    context.appState.configure({ isForeground: false })
    await startTranslation(context, firstBookId)
    await startTranslation(context, secondBookId)
    return { context, firstBookId, secondBookId }
  }

  test("translates one book at a time, in the order in which they were started", async () => {
    const { context, firstBookId, secondBookId } = await queueBooks()
    const activeBookIds = []
    context.events.subscribe(
      (event) => event.type === "segmentsChanged" && activeBookIds.push(context.translationQueue.getActiveBookId()),
    )

    context.appState.configure({ isForeground: true })
    await context.translationQueue.waitUntilIdle()

    expect(activeBookIds).toEqual([firstBookId, firstBookId, secondBookId, secondBookId])
  })

  test("continues with the next book when one fails", async () => {
    const { context, firstBookId, secondBookId } = await queueBooks()
    runDuringBatch(context, 21, () => Promise.reject(new EngineError("unsupported_pair", "refused")))

    context.appState.configure({ isForeground: true })

    expect(await readStatusWhenIdle(context, firstBookId)).toBe("failed")
    expect(await readStatusWhenIdle(context, secondBookId)).toBe("translated")
  })
})
