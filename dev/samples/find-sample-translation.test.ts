import { findSampleTranslation, listTextPairs } from "./find-sample-translation"
import { getSampleStory, SAMPLE_STORIES } from "./sample-books"

const NOTE_PARAGRAPH = getSampleStory("fr").chapters[0].paragraphs[1][0]

test("translates a title", () => {
  expect(findSampleTranslation("La Gardienne des marées")).toBe("The Keeper of the Tides")
})

test("returns undefined for text outside the samples", () => {
  expect(findSampleTranslation("Bonjour tout le monde")).toBeUndefined()
})

test("keeps the request's placeholder numbers", () => {
  const request =
    "La mer avait eu {7}neuf{3} minutes de retard. Solène regarda longtemps le chiffre, le souligna au crayon rouge, et ne corrigea rien."
  expect(findSampleTranslation(request)).toContain("had been {7}nine{3} minutes late")
})

test.each(["{1}1{2}", "{1}", ""])("keeps a note reference sent as '%s'", (reference) => {
  expect(findSampleTranslation(NOTE_PARAGRAPH.replace(/<a .*<\/a>/, reference))).toContain(`foreshore${reference} for`)
})

test("finds a paragraph with ruby by its base text", () => {
  const request =
    "窓口には、眼鏡をかけた年寄りの兎が座っていた。「出しそびれた手紙をお持ちですね」と兎は言った。千尋は思わず鞄を押さえた。"
  expect(findSampleTranslation(request)).toMatch(/^At the counter sat an elderly rabbit/)
})

test("every translation has the tags of its source", () => {
  const listTags = (markup) => markup.replace(/<\/?(ruby|rt)>/g, "").match(/<[^>]+>/g)
  for (const [source, english] of SAMPLE_STORIES.flatMap(listTextPairs)) {
    expect(listTags(english)).toEqual(listTags(source))
  }
})
