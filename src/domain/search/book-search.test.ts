import { createFrenchBook, createLocation } from "@dev/testing/reading-tool-fixtures"
import { editPassage } from "../passages/passage"
import { BookSearch, MAX_HIT_COUNT } from "./book-search"
import { getHitExcerpt, getHitMatch, splitSentence } from "./excerpts"

async function searchChapters(chapters, query, { mode = "translation", ...options } = {}) {
  const { context, book } = await createFrenchBook(chapters, options)
  return new BookSearch(context, book.id).findHits(query, mode)
}

test.each([
  ["case and accents", "Un ÉTÉ chaud", "ete", "ÉTÉ"],
  ["accents in the query", "Un ete chaud", "Été", "ete"],
  ["decomposed accents", "Un e\u0301te\u0301 chaud", "été", "e\u0301te\u0301"],
  ["ligatures", "Le cœur de la Straße", "coeur de la strasse", "cœur de la Straße"],
  ["apostrophes", "Sur l’île déserte", "l'ile", "l’île"],
  ["markup", "Elle ouvrit <em>la valise</em> bleue", "ouvrit la  valise bleue", "ouvrit la valise bleue"],
  ["a note reference", 'La mer<a epub:type="noteref" href="#n">1</a> monte', "mer monte", "mer monte"],
  ["a line break", "Premier vers<br/>second vers", "vers second", "vers\nsecond"],
  ["inline code", "Appelez <code>run(x)</code> ici", "appelez run(x)", "Appelez run(x)"],
  ["Cyrillic case, ё and stress", "Это ЁЛКА и за\u0301мок", "елка и замок", "ЁЛКА и за\u0301мок"],
  ["the Greek final sigma", "Ο λόγος του", "ΛΟΓΟΣ", "λόγος"],
  ["the Turkish dotted I", "İyi İstanbul günü", "istanbul", "İstanbul"],
  ["Arabic vowels, hamza and tatweel", "قرأ أَحْمَـدُ الكتاب", "احمد", "أَحْمَـدُ"],
  ["Hebrew points", "אמר שָׁלוֹם לכולם", "שלום", "שָׁלוֹם"],
  ["ruby", "<ruby>吾輩<rt>わがはい</rt></ruby>は猫である", "吾輩は猫", "吾輩は猫"],
  ["full-width letters", "これはＡＢＣです", "abc", "ＡＢＣ"],
  ["word boundaries in Korean", "나는 학교에 간다", "학교", "학교"],
])("matches across %s", async (_, html, query, expectedText) => {
  const hits = await searchChapters([`<p>${html}</p>`], query, { isTranslated: false })

  expect(hits.map((hit) => getHitMatch(hit).text)).toEqual([expectedText])
})

test.each([
  ["a placeholder's number", "Elle ouvrit <em>la valise</em> bleue", "1"],
  ["a wildcard", "Elle ouvrit la valise", "o%t.*"],
  ["kana without their voicing mark", "がっこう", "かっこう"],
  ["и for й", "Это мой дом", "мои"],
  ["part of a Hangul syllable", "각각", "가"],
  ["a blank query", "Elle ouvrit la valise", " \u0301"],
])("does not match %s", async (_, html, query) => {
  expect(await searchChapters([`<p>${html}</p>`], query, { isTranslated: false })).toEqual([])
})

test.each([
  ["translation", true, ["translation"]],
  ["bilingual", true, ["original", "translation"]],
  ["bilingual", false, ["translation"]],
])("in %s mode with isPro %s, searches %j", async (mode, isPro, expectedSides) => {
  const hits = await searchChapters(["<p>La valise verte.</p>"], "valise", { mode, isPro })

  expect(hits.map(({ passage }) => passage.side)).toEqual(expectedSides)
})

test("searches an edit instead of the engine's translation", async () => {
  const { context, book } = await createFrenchBook(["<p>La valise verte.</p>"])
  await editPassage(context, book.id, createLocation(), "The blue suitcase.")
  const search = new BookSearch(context, book.id)

  expect(await search.findHits("suitcase", "translation")).toHaveLength(1)
  expect(await search.findHits("valise", "translation")).toHaveLength(0)
})

test("finds hits in reading order across blocks, while the text is preloading", async () => {
  const chapter = `<p>La valise.</p>${"<p>Rien ici.</p>".repeat(300)}<p>La valise.</p>`
  const { context, book } = await createFrenchBook([chapter, chapter], { isTranslated: false })
  const search = new BookSearch(context, book.id)

  const [hits] = await Promise.all([search.findHits("valise", "translation"), search.preloadText("translation")])

  expect(hits.map(({ passage }) => `${passage.spineIndex}:${passage.segmentOrder}`)).toEqual([
    "0:0",
    "0:301",
    "1:0",
    "1:301",
  ])
})

test("reports the first hits before the end, and stops when aborted", async () => {
  const { context, book } = await createFrenchBook(["<p>La valise.</p>".repeat(600)], { isTranslated: false })
  const controller = new AbortController()

  const hits = await new BookSearch(context, book.id).findHits("valise", "translation", {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  })

  expect(hits).toHaveLength(250)
})

test("stops at MAX_HIT_COUNT", async () => {
  const hits = await searchChapters([`<p>${"mot ".repeat(MAX_HIT_COUNT + 1)}</p>`], "mot", { isTranslated: false })

  expect(hits).toHaveLength(MAX_HIT_COUNT)
})

test("numbers a hit among identical spellings only", async () => {
  const hits = await searchChapters(["<p>Mer, mer et mer.</p>"], "mer", { isTranslated: false })

  expect(hits.map(getHitMatch)).toEqual([
    { text: "Mer", occurrenceIndex: 0 },
    { text: "mer", occurrenceIndex: 0 },
    { text: "mer", occurrenceIndex: 1 },
  ])
})

test("starts a long passage's excerpt at a word shortly before the hit", async () => {
  const [hit] = await searchChapters(
    ["<p>Sous le vieil escalier de la maison, Solène trouva une valise bleue.</p>"],
    "valise",
  )

  expect(getHitExcerpt(hit)).toEqual({ before: "…maison, Solène trouva une ", match: "valise", after: " bleue." })
})

test.each([
  ["Elle sort la valise.", "sort", { before: "Elle ", match: "sort", after: " la valise." }],
  ["Elle sort la valise.", "malle", { before: "Elle sort la valise.", match: "", after: "" }],
  ["The hens saw he left.", "he", { before: "The hens saw ", match: "he", after: " left." }],
  ["吾輩は猫である", "猫", { before: "吾輩は", match: "猫", after: "である" }],
])("splits the sentence %j around %j", (sentence, word, expectedExcerpt) => {
  expect(splitSentence(sentence, word)).toEqual(expectedExcerpt)
})
