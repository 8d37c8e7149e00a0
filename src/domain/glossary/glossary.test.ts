import { createFrenchBook, createLocation } from "@dev/testing/reading-tool-fixtures"
import { transformResults } from "@dev/testing/translation-fixtures"
import { listGlossaryTerms } from "@/db/glossary-repository"
import { loadPassage } from "../passages/passage"
import { MAX_TERM_LENGTH, saveTerm, suggestTerm } from "./glossary-terms"
import { countTermPassages, listOutdatedSegmentIds, retranslateTermPassages } from "./term-passages"

const CHAPTERS = ["<p>Pierre arrive.</p><p>Pierrette attend.</p>", "<p>Marie salue <em>Pierre</em>.</p>"]
const PIERRE = { sourceText: "Pierre", targetText: "Peter" }

async function applyTerm(context, bookId, term) {
  await retranslateTermPassages(context, bookId, await saveTerm(context, bookId, term))
  await context.translationQueue.waitUntilIdle()
}

describe("saveTerm", () => {
  test("stores a term with normalized spacing", async () => {
    const { context, book } = await createFrenchBook(CHAPTERS)

    await saveTerm(context, book.id, { sourceText: " Le\u00A0 Havre ", targetText: null })

    expect(await listGlossaryTerms(context.database, book.id)).toMatchObject([
      { sourceText: "Le Havre", targetText: null },
    ])
  })

  test.each([
    [
      { sourceText: " ", targetText: "" },
      { sourceText: "required", targetText: "required" },
    ],
    [{ sourceText: "…", targetText: null }, { sourceText: "required" }],
    [{ sourceText: "Marie", targetText: "a".repeat(MAX_TERM_LENGTH + 1) }, { targetText: "too_long" }],
    [{ sourceText: "Pierre ", targetText: null }, { sourceText: "duplicate" }],
  ])("rejects %j", async (draft, errors) => {
    const { context, book } = await createFrenchBook(CHAPTERS)
    await saveTerm(context, book.id, PIERRE)

    await expect(saveTerm(context, book.id, draft)).rejects.toMatchObject({ errors })
  })

  test("reports both spellings of a respelled term", async () => {
    const { context, book } = await createFrenchBook(CHAPTERS)
    await saveTerm(context, book.id, PIERRE)
    const [term] = await listGlossaryTerms(context.database, book.id)

    expect(await saveTerm(context, book.id, { ...term, sourceText: "Marie" })).toEqual(["Pierre", "Marie"])
  })

  test("reports nothing for an unchanged term", async () => {
    const { context, book } = await createFrenchBook(CHAPTERS)
    await saveTerm(context, book.id, PIERRE)
    const [term] = await listGlossaryTerms(context.database, book.id)

    expect(await saveTerm(context, book.id, term)).toEqual([])
  })
})

describe("term passages", () => {
  test("counts whole-word occurrences only", async () => {
    const { context, book } = await createFrenchBook(CHAPTERS)

    expect(await countTermPassages(context, book.id, "Pierre")).toBe(2)
  })

  test("counts across blocks of a long book", async () => {
    const chapter = "<p>Pierre arrive.</p>".repeat(300)
    const { context, book } = await createFrenchBook([chapter, chapter], { isTranslated: false })

    expect(await countTermPassages(context, book.id, "Pierre")).toBe(600)
  })

  test("treats no untranslated passage as outdated", async () => {
    const { context, book } = await createFrenchBook(CHAPTERS, { isTranslated: false })

    expect(await listOutdatedSegmentIds(context, book.id, ["Pierre"])).toEqual([])
  })

  test("sends only the passages with the term to the engine", async () => {
    const { context, book } = await createFrenchBook(CHAPTERS)
    context.translationEngine.receivedBatches.length = 0

    await applyTerm(context, book.id, PIERRE)

    expect(context.translationEngine.receivedBatches.flat()).toEqual(["{1} arrive.", "Marie salue {1}{3}{2}."])
  })

  test.each([
    ["keeps", (text) => text],
    ["drops", (text) => text.replace(/\{\d+\}/g, "")],
  ])("applies the term when the engine %s placeholders", async (_, transform) => {
    const { context, book } = await createFrenchBook(CHAPTERS)
    transformResults(context, (translations) => translations.map(transform))

    await applyTerm(context, book.id, PIERRE)

    expect((await loadPassage(context, book.id, createLocation())).translation).toBe("[fr→en] Peter arrive.")
  })
})

describe("suggestTerm", () => {
  test.each([
    ["original", "Pierre", "Stone", { sourceText: "Pierre", targetText: "Stone" }],
    ["translation", "Stone", "Pierre", { sourceText: "Pierre", targetText: "Stone" }],
    ["translation", "Pierre", "Caillou", { sourceText: "Pierre", targetText: null }],
    ["translation", "Stone", "Caillou", { sourceText: "", targetText: "Stone" }],
  ])("for the %s %j, looked up as %j, suggests %j", async (side, text, translation, expectedDraft) => {
    const { context, book } = await createFrenchBook(CHAPTERS)

    expect(await suggestTerm(context, book.id, { ...createLocation(), side, text }, translation)).toEqual(expectedDraft)
  })

  test("suggests the stored term when there is one", async () => {
    const { context, book } = await createFrenchBook(CHAPTERS)
    await saveTerm(context, book.id, PIERRE)

    const draft = await suggestTerm(
      context,
      book.id,
      { ...createLocation(), side: "original", text: "Pierre" },
      "Stone",
    )

    expect(draft).toEqual({ ...PIERRE, id: expect.any(String) })
  })
})
