import fs from "node:fs"
import { tmpdir } from "node:os"
import { dirname, join } from "node:path"
import { FakeBilling } from "@dev/fakes/fake-billing"
import { buildEpub, PNG_BYTES } from "@dev/testing/build-epub"
import { addTranslatedBook } from "@dev/testing/exported-epub"
import { createDownloadFixture, sendPackage } from "@dev/testing/font-fixtures"
import { openLibraryDirectory } from "@dev/testing/library-directory"
import { createLibrarySnapshot } from "@dev/testing/process-kill/library-snapshot"
import { bundleChild, runChildUntilKilled } from "@dev/testing/process-kill/run-child"
import {
  createPickedDocument,
  createTemporaryDirectory,
  createTestContext,
  importTestBook,
  setPro,
} from "@dev/testing/test-context"
import { expectCountersToMatchRows, getNumberedText, listSegmentBatches } from "@dev/testing/translation-fixtures"
import fc from "fast-check"
import { selectSegments } from "@/db/segment-repository"

const KILL_COUNT = Number(process.env.KILL_COUNT ?? 2)
const KILL_SEED = Number(process.env.KILL_SEED ?? 1)
const SEGMENTS_PER_CHAPTER = 30
const TIMEOUT_PER_KILL_MS = 40_000

const EPUB_OPTIONS = {
  chapters: [0, 1, 2].map((chapterIndex) => {
    const paragraphs = Array.from(
      { length: SEGMENTS_PER_CHAPTER },
      (_, index) => `<p>${getNumberedText(chapterIndex * SEGMENTS_PER_CHAPTER + index)}</p>`,
    )
    return { body: `${paragraphs.join("")}<img src="a.png"/>`, head: '<link rel="stylesheet" href="a.css"/>' }
  }),
  files: { "OEBPS/a.png": PNG_BYTES, "OEBPS/a.css": "p { margin: 0 }" },
}

const TASK_PARAMETERS = {
  import: async () => ({ document: createPickedDocument(await buildEpub(EPUB_OPTIONS)) }),
  translation: async (context) => ({ bookId: (await importTestBook(context, EPUB_OPTIONS)).id }),
  export: async (context) => ({ bookId: await addTranslatedBook(context, EPUB_OPTIONS) }),
  delete: async (context) => ({ bookId: await addTranslatedBook(context, EPUB_OPTIONS) }),
  "font download": async (context) => ({ font: (await createDownloadFixture([sendPackage], context)).font }),
}

let scriptPath

beforeAll(async () => {
  scriptPath = await bundleChild(fs.mkdtempSync(join(tmpdir(), "twinleaf-test-")))
})

afterAll(() => fs.rmSync(dirname(scriptPath), { recursive: true }))

/** Launches the app on `directory`, lets it finish the queued translations, and runs `operation`. */
async function withLaunchedApp({ directory, isPro }, operation) {
  const { connection, ...storage } = openLibraryDirectory(directory)
  const context = await createTestContext({ ...storage, billing: new FakeBilling({ isOwned: isPro }) })
  await setPro(context, isPro)
  await context.translationQueue.waitUntilIdle()
  const result = await operation(context)
  context.stop()
  connection.close()
  return result
}

/** Also creates a second book, which no task may affect. */
async function prepareTask(name) {
  const library = { directory: createTemporaryDirectory(), isPro: name === "font download" }
  const task = await withLaunchedApp(library, async (context) => {
    await addTranslatedBook(context)
    return { name, ...(await TASK_PARAMETERS[name](context)) }
  })

  async function runOnCopy(killIndex) {
    const copy = { ...library, directory: createTemporaryDirectory() }
    fs.cpSync(library.directory, copy.directory, { recursive: true })
    return { ...copy, ...(await runChildUntilKilled(scriptPath, { ...copy, task, killIndex })) }
  }

  return { library, runOnCopy }
}

/** A lost segment would reach the engine again too, because the launch resumes the translation. */
async function expectNoFinishedSegmentSentAgain(context, finishedSegmentIds) {
  const sentTexts = listSegmentBatches(context).flat()
  const sentSegments = (await selectSegments(context.database, "", [])).filter(({ originalText }) =>
    sentTexts.includes(originalText),
  )
  expect(sentSegments.filter(({ id }) => finishedSegmentIds.includes(id))).toEqual([])
}

test.each(Object.keys(TASK_PARAMETERS))(
  "after SIGKILL during %s, a launch gives the library from before or from after the whole task",
  async (name) => {
    const { library, runOnCopy } = await prepareTask(name)
    const completeRun = await runOnCopy(null)
    const initialSnapshot = await withLaunchedApp(library, createLibrarySnapshot)
    const finalSnapshot = await withLaunchedApp(completeRun, createLibrarySnapshot)
    expect(finalSnapshot).not.toEqual(initialSnapshot)

    const operationIndexes = fc.noBias(fc.nat(completeRun.operationCount - 1))
    for (const killIndex of fc.sample(operationIndexes, { numRuns: KILL_COUNT, seed: KILL_SEED })) {
      const run = await runOnCopy(killIndex)

      await withLaunchedApp(run, async (context) => {
        expect([initialSnapshot, finalSnapshot]).toContainEqual(await createLibrarySnapshot(context))
        await expectCountersToMatchRows(context)
        await expectNoFinishedSegmentSentAgain(context, run.finishedSegmentIds)
      })
    }
  },
  KILL_COUNT * TIMEOUT_PER_KILL_MS,
)
