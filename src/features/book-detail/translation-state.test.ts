import { findPairProblem, isActionEnabled, listBookActions } from "./translation-state"

test.each([
  ["fr", "en", "installed", null],
  ["fr", "en", "downloadable", null],
  ["fr", "en", undefined, null],
  ["zh-Hans", "zh-Hant", "installed", null],
  ["und", "en", "unsupported", "unknownSource"],
  ["en", "en", undefined, "sameLanguage"],
  ["en-GB", "en", "unsupported", "sameLanguage"],
  ["la", "en", "unsupported", "unsupportedPair"],
])("%s to %s with status %s has the problem %s", (sourceLang, targetLang, pairStatus, expectedProblem) => {
  expect(findPairProblem({ sourceLang, targetLang }, pairStatus)).toBe(expectedProblem)
})

test.each([
  ["ready", null, "translate"],
  ["translating", null, "read"],
  ["waiting_language", null, "download"],
  ["paused", null, "resume"],
  ["translated", null, "read"],
  ["failed", "too_many_errors", "retryFailed"],
  ["failed", "engine_failure", "retry"],
])("status %s with errorCode %s has the main action %s", (status, errorCode, expectedAction) => {
  expect(listBookActions({ status, errorCode })[0]).toBe(expectedAction)
})

test("enables Read before the first batch is finished", () => {
  expect(isActionEnabled("read", { status: "translating", translatedCount: 0 }, null)).toBe(true)
})

test("an unsupported pair disables only the actions that need the engine", () => {
  const book = { status: "translated", translatedCount: 40 }

  const enabledActions = listBookActions(book).filter((action) => isActionEnabled(action, book, "unsupportedPair"))

  expect(enabledActions).toEqual(["read", "export"])
})
