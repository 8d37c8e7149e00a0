import { findEngineTag, toAppTag, toIdentifiedTag } from "./engine-language-tags"

const APPLE_TAGS = ["en-Latn-GB", "en-Latn-US", "fr-Latn-CA", "fr-Latn-FR", "pt-Latn-BR", "zh-Hans-CN", "zh-Hant-TW"]
const ML_KIT_TAGS = ["en", "he", "id", "no", "pt", "tl", "zh"]

it.each([
  ["en-Latn-GB", "en"],
  ["pt-Latn-BR", "pt-BR"],
  ["zh-Hant-TW", "zh-Hant"],
  ["zh", "zh-Hans"],
  ["tl", "fil"],
  ["no", "nb"],
])("offers the engine's %s as %s", (engineTag, expected) => {
  expect(toAppTag(engineTag)).toBe(expected)
})

it.each([
  ["iw", "he"],
  ["zh", "zh"],
  ["zh-Hant", "zh-Hant"],
  ["ja-Latn", null],
  ["und", null],
])("maps the identified tag %s to %s", (engineTag, expected) => {
  expect(toIdentifiedTag(engineTag)).toBe(expected)
})

it.each([
  ["en", "en-Latn-US"],
  ["en-GB", "en-Latn-GB"],
  ["en_AU", "en-Latn-US"],
  ["fr", "fr-Latn-FR"],
  ["pt-PT", "pt-Latn-BR"],
  ["zh", "zh-Hans-CN"],
  ["zh-HK", "zh-Hant-TW"],
  ["zh-Hans-HK", "zh-Hans-CN"],
  ["he", undefined],
])("maps %s to Apple's %s", (tag, expected) => {
  expect(findEngineTag(tag, "target", APPLE_TAGS)).toBe(expected)
})

it.each([
  ["pt-BR", "target", "pt"],
  ["iw", "source", "he"],
  ["in", "source", "id"],
  ["fil", "target", "tl"],
  ["nb-NO", "target", "no"],
  ["zh-Hant", "source", "zh"],
  ["zh-Hant", "target", undefined],
])("maps %s as the %s to ML Kit's %s", (tag, role, expected) => {
  expect(findEngineTag(tag, role, ML_KIT_TAGS)).toBe(expected)
})
