import { i18n } from "@/i18n/i18n"
import { describeTranslation } from "./describe-translation"

const { t } = i18n

function describeBook(bookChanges, factChanges = {}) {
  const book = { status: "translating", segmentCount: 2000, translatedCount: 1200, errorCount: 0, ...bookChanges }
  const facts = { book, pairProblem: null, needsDownload: false, isQueued: false, remainingMinutes: null }
  return describeTranslation(t, { ...facts, ...factChanges })
}

test.each([
  [null, "Estimating time left…"],
  [0, "Less than a minute left"],
  [59, "About 59 min left"],
  [135, "About 2 hr 15 min left"],
])("describes remainingMinutes %s as %s", (remainingMinutes, expectedText) => {
  expect(describeBook({}, { remainingMinutes }).message).toContain(expectedText)
})

test("a paused book states how many passages are done", () => {
  expect(describeBook({ status: "paused" }).message).toBe("1,200 of 2,000 passages")
})

test("a book that failed on a full disk names that cause", () => {
  expect(describeBook({ status: "failed", errorCode: "insufficient_storage" }).message).toContain("out of storage")
})

test("a translated book stays translated when its pair is no longer supported", () => {
  expect(describeBook({ status: "translated" }, { pairProblem: "unsupportedPair" }).title).toBe("Translated")
})
