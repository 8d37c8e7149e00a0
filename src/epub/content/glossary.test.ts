import { extractSegments, translateBody } from "@dev/testing/content-documents"
import { containsTerm } from "./glossary"

function createGlossary(...terms) {
  return terms.map(([sourceText, targetText = null]) => ({ sourceText, targetText }))
}

test.each([
  ["whole words only", "Rose et Rosette", [["Rose"]], "{1} et Rosette"],
  ["a name but not the common noun", "Rose a une rose", [["Rose"]], "{1} a une rose"],
  ["a term at a sentence start and in capitals", "Valise ou VALISE", [["valise"]], "{1} ou {2}"],
  ["a term after an elision", "chez d’Artagnan", [["Artagnan"]], "chez d’{1}"],
  ["either apostrophe", "chez d’Artagnan", [["d'Artagnan"]], "chez {1}"],
  ["the longest term first", "le Mont Saint Michel", [["Mont Saint"], ["Saint Michel"]], "le Mont {1}"],
  ["inside a script without spaces", "三四郎は来た", [["三四郎"]], "{1}は来た"],
  ["before a Korean particle", "철수는 왔다", [["철수"]], "{1}는 왔다"],
  ["pattern characters literally", "en C++ et C", [["C++"]], "en {1} et C"],
  ["no digits of a placeholder", "a <i>b</i> c", [["1"]], "a {1}b{2} c"],
])("matches %s", async (_, content, terms, expected) => {
  expect((await translateBody(`<p>${content}</p>`, { glossary: createGlossary(...terms) })).engineInput).toEqual([
    expected,
  ])
})

test("writes the target text, or keeps the term unchanged", async () => {
  const glossary = createGlossary(["Pierre", "Peter"], ["Rose"])
  const { html } = await translateBody("<p><i>Pierre</i> et Rose</p>", {
    glossary,
    engine: (text) => text.toUpperCase(),
  })
  expect(html).toBe("<p><i>Peter</i> ET Rose</p>")
})

test("keeps a target text that looks like markup or a placeholder as text", async () => {
  const { html } = await translateBody("<p>a <i>b</i> Rose</p>", { glossary: createGlossary(["Rose", "<b>{1}"]) })
  expect(html).toBe("<p>a <i>b</i> &lt;b&gt;{1}</p>")
})

test("sends nothing for a segment that is only a term", async () => {
  const result = await translateBody("<h1>Pierre</h1>", { glossary: createGlossary(["Pierre", "Peter"]) })
  expect(result).toMatchObject({ engineInput: [], html: "<h1>Peter</h1>" })
})

describe("in the fallback", () => {
  const glossary = createGlossary(["Pierre", "Peter"])

  test("a term that the engine copies appears once", async () => {
    const engine = (text) => text.replace("{1}", "").replace("dort", "sleeps")
    expect((await translateBody("<p>Pierre dort</p>", { glossary, engine })).html).toBe("<p>Peter sleeps</p>")
  })

  test("a term that the engine drops is inserted", async () => {
    expect((await translateBody("<p>Pierre dort</p>", { glossary, engine: () => "sleeps" })).html).toBe(
      "<p>Peter sleeps</p>",
    )
  })
})

test("containsTerm follows the same matching", async () => {
  const [segment] = await extractSegments("<p>Rosette et <i>Pierre</i></p>")
  expect([containsTerm(segment, "Pierre"), containsTerm(segment, "Rose")]).toEqual([true, false])
})
