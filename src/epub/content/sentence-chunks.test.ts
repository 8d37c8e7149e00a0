import { splitIntoChunks } from "./sentence-chunks"

const FILLER = "word ".repeat(150)

test.each([
  ["a period", "en", "It ended. ", "Then"],
  ["a closing quotation mark", "en", "“It ended.” ", "“Then"],
  ["a Spanish inverted mark", "es", "Se acabó. ", "¿Luego"],
  ["a danda", "hi", "समाप्त। ", "फिर"],
  ["an ideographic period", "ja", "終わった。", "次"],
  ["a full-width period", "zh", "完了．", "次"],
  ["a space in Thai", "th", "จบแล้ว ", "ต่อไป"],
])("cuts after %s", (_, language, end, start) => {
  expect(splitIntoChunks(`${FILLER}${end}${start} ${FILLER}`, language)).toEqual([FILLER + end, `${start} ${FILLER}`])
})

test.each([
  ["a title", "fr", "Mme. Bovary"],
  ["an initial", "en", "J. Smith"],
  ["an abbreviation of the language", "de", "(einschl. Porto"],
  ["a question before its speaker", "en", "“Why?” she asked"],
  ["a question before its named speaker", "en", "“Why?” Anna asked"],
  ["a Japanese quotation before its verb", "ja", "「行く。」と言った"],
])("does not cut after %s", (_, language, text) => {
  expect(splitIntoChunks(`${FILLER}${text} ${FILLER}`, language)).toHaveLength(1)
})

test("does not cut text of 1,000 characters", () => {
  expect(splitIntoChunks("It ended. ".repeat(100), "en")).toHaveLength(1)
})

test("returns one sentence per chunk for a maxLength of 1", () => {
  expect(splitIntoChunks("It ended. Then it began. Why?", "en", 1)).toEqual(["It ended. ", "Then it began. ", "Why?"])
})
