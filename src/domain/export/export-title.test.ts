import { getExportFileName, getExportTitle } from "./export-title"

const BOOK = { title: "Le Voyage", originalTitle: "Le Voyage", translatedTitle: "The Journey", targetLang: "en" }

test.each([
  ["en", "translation", "The Journey (Translated)"],
  ["en", "bilingual", "The Journey (Bilingual)"],
  ["pt-BR", "translation", "The Journey (Traduzido)"],
  ["ja", "bilingual", "The Journey（対訳版）"],
  ["th", "translation", "The Journey (Translated)"],
])("appends the suffix for targetLang %s and mode %s", (targetLang, mode, expectedTitle) => {
  expect(getExportTitle({ ...BOOK, targetLang }, mode)).toBe(expectedTitle)
})

test("prefers the title that the user chose", () => {
  expect(getExportTitle({ ...BOOK, title: "Book club" }, "translation")).toBe("Book club (Translated)")
})

test("uses the original title when it has no translation", () => {
  expect(getExportTitle({ ...BOOK, translatedTitle: null }, "translation")).toBe("Le Voyage (Translated)")
})

test.each([
  ["Война и мир", "Война и мир"],
  ['Either/Or: "Part" 1?', "Either Or Part 1"],
  ["../../notes", "notes"],
  ["100% #1\n", "100 1"],
  ["???", "Book"],
])("names the file for the title %j", (title, expectedName) => {
  expect(getExportFileName({ ...BOOK, title }, "translation")).toBe(`${expectedName} (Translated).epub`)
})

test("shortens a long title at a character boundary", () => {
  expect(getExportFileName({ ...BOOK, title: "𠮷".repeat(300) }, "translation")).toBe(
    `${"𠮷".repeat(40)} (Translated).epub`,
  )
})
