import { type EpubOptions, FRENCH_PARAGRAPH } from "@dev/testing/build-epub"
import { createTestContext, importTestBook } from "@dev/testing/test-context"
import type { LanguageIdentification } from "@/services/translation-engine"

const FRENCH_TEXT = `<p>${FRENCH_PARAGRAPH}</p>`.repeat(5)
const ENGLISH_TEXT = "<p>You may copy this work and give it away under the terms of the licence.</p>".repeat(200)

async function importWithIdentification(identify: () => Promise<LanguageIdentification>, options: EpubOptions) {
  const context = await createTestContext()
  context.translationEngine.identifyLanguage = identify
  return importTestBook(context, options)
}

async function captureSample(options: EpubOptions) {
  const context = await createTestContext()
  const identifyLanguage = jest.spyOn(context.translationEngine, "identifyLanguage")
  await importTestBook(context, options)
  return identifyLanguage.mock.calls[0][0]
}

describe("choice of language", () => {
  test.each([
    { tag: "fr", confidence: 0.6, language: "en", sourceLang: "fr", sourceLangDetected: true },
    { tag: "fr", confidence: 0.59, language: "it", sourceLang: "it", sourceLangDetected: false },
    { tag: "fr", confidence: 0.2, language: "", sourceLang: "fr", sourceLangDetected: true },
    { tag: "zh-Hant", confidence: 1, language: "zh", sourceLang: "zh-Hant", sourceLangDetected: true },
    { tag: "und", confidence: 1, language: "it", sourceLang: "it", sourceLangDetected: false },
  ])("takes $sourceLang for $tag at $confidence and dc:language '$language'", async (row) => {
    const { tag, confidence, language, ...expectedBook } = row

    expect(await importWithIdentification(async () => ({ tag, confidence }), { language })).toMatchObject(expectedBook)
  })

  test.each([
    ["fr-CA", "fr"],
    ["PT_br", "pt"],
    ["ger", "de"],
    ["iw", "he"],
    ["zh-TW", "zh-Hant"],
    ["zh-CN", "zh-Hans"],
    ["Français", "und"],
  ])("falls back on dc:language %s as %s when the engine fails", async (language, expectedTag) => {
    const book = await importWithIdentification(() => Promise.reject(new Error("engine failure")), { language })

    expect(book.sourceLang).toBe(expectedTag)
  })
})

describe("sample", () => {
  test("has about 2,000 characters from several chapters", async () => {
    const chapters = Array.from({ length: 40 }, (_, index) => `<p>[${index}] ${FRENCH_PARAGRAPH}</p>`.repeat(30))

    const sample = await captureSample({ chapters })

    const chapterIndexes = sample.split("\n").map((excerpt) => Number(/\d+/.exec(excerpt)))
    expect(Math.round(sample.length / 100)).toBe(20)
    expect(new Set(chapterIndexes).size).toBe(8)
    expect([chapterIndexes[0] < 5, chapterIndexes[7] > 34]).toEqual([true, true])
  })

  test.each<[string, EpubOptions["chapters"]]>([
    ["a licence page", [FRENCH_TEXT, { path: "uncopyright.xhtml", body: ENGLISH_TEXT }]],
    ["front matter", [{ content: `<html><body epub:type="frontmatter">${ENGLISH_TEXT}</body></html>` }, FRENCH_TEXT]],
    ["a non-linear item", [FRENCH_TEXT, { body: ENGLISH_TEXT, itemrefAttributes: 'linear="no"' }]],
    [
      "Project Gutenberg's header and licence",
      [
        `${ENGLISH_TEXT}<p>*** START OF THE PROJECT GUTENBERG EBOOK ***</p>${FRENCH_TEXT}`,
        "<p>*** END OF THE PROJECT GUTENBERG EBOOK ***</p>",
        ENGLISH_TEXT,
      ],
    ],
  ])("avoids %s", async (_, chapters) => {
    expect(await captureSample({ chapters })).not.toContain("licence")
  })

  test("uses the front matter when the book has nothing else", async () => {
    expect(await captureSample({ chapters: [{ path: "title.xhtml", body: FRENCH_TEXT }] })).toContain(FRENCH_PARAGRAPH)
  })

  test("has no placeholders", async () => {
    expect(await captureSample({ chapters: ["<p>Elle ouvrit <em>la valise</em> noire.</p>"] })).toBe(
      "Elle ouvrit la valise noire.",
    )
  })
})
