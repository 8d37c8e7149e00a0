import { readFileSync } from "node:fs"
import { createFrenchBook, createLocation } from "@dev/testing/reading-tool-fixtures"
import { listSavedWords } from "@/db/word-repository"
import { ProRequiredError } from "../entitlement/pro-rules"
import { saveTerm } from "../glossary/glossary-terms"
import { deleteBook } from "../library/delete-book"
import { exportWords } from "./export-words"
import { saveWord } from "./save-word"
import { lookUpWord, normalizeSelectedText } from "./word-lookup"

const CHAPTERS = ["<p>Pierre ouvre la malle.</p>"]
const ORIGINAL_SELECTION = { ...createLocation(), side: "original", text: "malle", sentence: "Pierre ouvre la malle." }
const TRANSLATED_SELECTION = {
  ...createLocation(),
  side: "translation",
  text: "trunk",
  sentence: "He opens the trunk.",
}

test.each([
  ["«malle»,", "malle"],
  ["aujourd’hui", "aujourd’hui"],
  ["mal\u00ADle", "malle"],
  ["Qui va\nlà ?", "Qui va là ?"],
  ["…", "…"],
])("normalizes the selection %j to %j", (selectedText, expectedText) => {
  expect(normalizeSelectedText(selectedText)).toBe(expectedText)
})

describe("lookUpWord", () => {
  test.each([
    [ORIGINAL_SELECTION, "[fr→en] malle"],
    [TRANSLATED_SELECTION, "[en→fr] trunk"],
  ])("translates from the language of the selected side (%#)", async (selection, translation) => {
    const { context, book } = await createFrenchBook(CHAPTERS)

    expect(await lookUpWord(context, book, selection)).toEqual({ status: "translated", translation })
  })

  test("applies the glossary", async () => {
    const { context, book } = await createFrenchBook(CHAPTERS)
    await saveTerm(context, book.id, { sourceText: "Pierre", targetText: "Peter" })

    const result = await lookUpWord(context, book, { side: "original", text: "Pierre ouvre" })

    expect(result.translation).toBe("[fr→en] Peter ouvre")
  })

  test.each([
    [{ missingLanguages: ["fr"] }, "downloadable"],
    [{ refusedPairs: [{ sourceLang: "en", targetLang: "fr" }] }, "unsupported"],
  ])("reports an engine with %j as %s", async (settings, status) => {
    const { context, book } = await createFrenchBook(CHAPTERS)
    context.translationEngine.configure(settings)

    expect(await lookUpWord(context, book, TRANSLATED_SELECTION)).toEqual({ status })
  })

  test("rejects without the text in the message when the engine fails", async () => {
    const { context, book } = await createFrenchBook(CHAPTERS)
    context.translationEngine.configure({ failingTexts: ["trunk"] })

    await expect(lookUpWord(context, book, TRANSLATED_SELECTION)).rejects.toThrow(
      /^no translation for a text of length 5$/,
    )
  })
})

describe("saveWord", () => {
  test("stores the word with its sentence and languages", async () => {
    const { context, book } = await createFrenchBook(CHAPTERS, { isPro: true })

    await saveWord(context, book, ORIGINAL_SELECTION, "trunk")

    expect(await listSavedWords(context.database)).toMatchObject([
      {
        text: "malle",
        textLang: "fr",
        translation: "trunk",
        translationLang: "en",
        sentence: "Pierre ouvre la malle.",
      },
    ])
  })

  test("refuses a free user the original sentence of a translated passage", async () => {
    const { context, book } = await createFrenchBook(CHAPTERS)

    await expect(saveWord(context, book, ORIGINAL_SELECTION, "trunk")).rejects.toThrow(ProRequiredError)
  })

  test("stores a word of one sentence once", async () => {
    const { context, book } = await createFrenchBook(CHAPTERS)

    await saveWord(context, book, TRANSLATED_SELECTION, "malle")
    await saveWord(context, book, TRANSLATED_SELECTION, "malle")

    expect(await listSavedWords(context.database)).toHaveLength(1)
  })

  test("keeps the word after its book is deleted", async () => {
    const { context, book } = await createFrenchBook(CHAPTERS)
    await saveWord(context, book, TRANSLATED_SELECTION, "malle")

    await deleteBook(context, book.id)

    expect(await listSavedWords(context.database)).toMatchObject([
      { text: "trunk", bookId: null, bookTitle: "Le Livre" },
    ])
  })
})

describe("exportWords", () => {
  async function exportText(text) {
    const { context, book } = await createFrenchBook(CHAPTERS)
    await saveWord(context, book, { ...TRANSLATED_SELECTION, text }, "malle")
    let csv
    const shareFile = async (uri) => {
      csv = readFileSync(new URL(uri), "utf8")
    }
    await exportWords({ ...context, shareSheet: { shareFile } })
    return csv
  }

  test("writes Anki's header lines and one row per word", async () => {
    expect((await exportText("trunk")).split("\r\n")).toEqual([
      "\uFEFF#separator:Comma",
      "#html:false",
      "#columns:Word,Translation,Sentence,Book",
      '"trunk","malle","He opens the trunk.","Le Livre"',
      "",
    ])
  })

  test.each([
    ["=1+1", `"'=1+1"`],
    ["+1", `"'+1"`],
    [" -1", `"' -1"`],
    ["@SUM(A1)", `"'@SUM(A1)"`],
    ["\ttab", `"'\ttab"`],
    ['say "no", twice', '"say ""no"", twice"'],
    ["two\nlines", '"two\nlines"'],
    ["#deck:Other", '"#deck:Other"'],
  ])("writes %j as the cell %j", async (text, expectedCell) => {
    expect(await exportText(text)).toContain(`\r\n${expectedCell},"malle"`)
  })
})
