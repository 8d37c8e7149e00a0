import { findVoice } from "./voices"

const VOICES = ["en-US", "en-GB", "pt-BR", "pt-PT", "zh-HK", "zh-TW", "zh-CN", "nb-NO"].map((language) => ({
  id: language,
  language,
}))

test.each([
  ["en", ["de-DE"], "en-US"],
  ["en", ["de-DE", "en-GB"], "en-GB"],
  ["pt-PT", ["pt-BR"], "pt-PT"],
  ["zh-Hans", [], "zh-CN"],
  ["zh-Hant", [], "zh-TW"],
  ["no", [], "nb-NO"],
  ["fr", ["en-US"], undefined],
])("speaks %s on a device with %j in the voice %s", (language, deviceLanguages, expectedId) => {
  expect(findVoice(VOICES, language, deviceLanguages)?.id).toBe(expectedId)
})
