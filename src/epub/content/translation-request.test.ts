import { translateBody } from "@dev/testing/content-documents"

const EMPHASIS = "<p>la <i>valise</i> noire</p>"

/** Answers a text with placeholders with `response`, and the fallback's plain text with `plainResponse`. */
function createEngine(response, plainResponse = "fallback") {
  return (text) => (text.includes("{") ? response : plainResponse)
}

describe("a response with placeholders", () => {
  test.each([
    ["in another word order", "the black {1}case{2}", "the black <i>case</i>"],
    ["padded with spaces", "the { 1 } case { 2 } , black", "the <i>case</i>, black"],
    ["in full-width forms", "the ｛１｝case｛２｝", "the <i>case</i>"],
    ["in Arabic digits", "the {١}case{٢}", "the <i>case</i>"],
    ["immediately repeated", "the {1}{1}case{2}", "the <i>case</i>"],
  ])("is accepted %s", async (_, response, expected) => {
    expect((await translateBody(EMPHASIS, { engine: createEngine(response) })).html).toBe(`<p>${expected}</p>`)
  })

  test.each([
    ["a missing placeholder", "the {1}case"],
    ["an unknown placeholder", "the {1}case{2} {3}"],
    ["reversed tags", "the {2}case{1}"],
    ["the remains of a placeholder", "the {1}case{2} {2"],
    ["no text", "{1}{2}"],
  ])("is replaced by the fallback if it has %s", async (_, response) => {
    expect((await translateBody(EMPHASIS, { engine: createEngine(response) })).html).toBe("<p>fallback</p>")
  })

  test("is replaced by the fallback if a link has lost its text", async () => {
    const engine = createEngine("see {1}{2} here", "see here")
    expect((await translateBody('<p>voir <a href="a">ici</a></p>', { engine })).html).toBe(
      '<p>see <a href="a">here</a></p>',
    )
  })

  test("is escaped", async () => {
    expect((await translateBody("<p>a</p>", { engine: () => "<b> & \u0001c" })).html).toBe("<p>&lt;b&gt; &amp; c</p>")
  })
})

describe("placeholders between sentences", () => {
  test.each([
    ["a note reference", 'Il partit.<a href="#n">1</a> Elle resta.', ["Il partit.", "Elle resta."]],
    ["a line break", "Il partit.<br/>Elle resta.", ["Il partit.", "Elle resta."]],
    ["tags around a sentence", '他走了。<span class="note">妙。</span>她留下。', ["他走了。", "妙。", "她留下。"]],
  ])("%s is not sent", async (_, content, expected) => {
    expect((await translateBody(`<p>${content}</p>`)).engineInput).toEqual(expected)
  })

  test("a line break inside a sentence is sent", async () => {
    expect((await translateBody("<p>Il partit,<br/>Elle resta.</p>")).engineInput).toEqual([
      "Il partit, {1} Elle resta.",
    ])
  })

  test("sentences of an unspaced script are separated by a space in English", async () => {
    const { html } = await translateBody("<p>他走了。<b>妙。</b>她留下。</p>", {
      sourceLang: "zh",
      engine: () => "Text.",
    })
    expect(html).toBe("<p>Text. <b>Text.</b> Text.</p>")
  })
})

describe("chunks", () => {
  const body = `<p>${"Le train partit. ".repeat(100).trim()}</p>`

  test.each([
    ["en", "A. A."],
    ["ja", "A.A."],
  ])("are joined with the sentence separator of %s", async (targetLang, expected) => {
    expect((await translateBody(body, { targetLang, engine: () => "A." })).html).toBe(`<p>${expected}</p>`)
  })
})

describe("the fallback", () => {
  async function translateWithFallback(content, plainResponse) {
    return (await translateBody(`<p>${content}</p>`, { engine: createEngine("damaged", plainResponse) })).html.slice(
      3,
      -4,
    )
  }

  test("attaches a note reference to the same punctuation", async () => {
    expect(
      await translateWithFallback(
        'Il partit,<a href="#n">1</a> et elle resta.',
        "He went away from there, and she stayed.",
      ),
    ).toBe('He went away from there,<a href="#n">1</a> and she stayed.')
  })

  test("keeps emphasis around words that the translation shares", async () => {
    expect(await translateWithFallback("Le <i>Nautilus</i> plongea vite.", "Then the great Nautilus dived.")).toBe(
      "Then the great <i>Nautilus</i> dived.",
    )
  })

  test("omits emphasis whose position is unknown", async () => {
    expect(await translateWithFallback("la <i>valise</i> noire", "the black case")).toBe("the black case")
  })

  test("puts a link around whole words", async () => {
    expect(await translateWithFallback('voir <a href="a">cette page</a> demain', "see this page tomorrow")).toBe(
      'see <a href="a">this page</a> tomorrow',
    )
  })

  test("separates code from the words around it", async () => {
    expect(await translateWithFallback("tapez <code>ls</code> ici", "type here")).toBe("type <code>ls</code> here")
  })

  test("removes a placeholder that the engine invented", async () => {
    expect(await translateWithFallback("la <i>valise</i> noire", "the {1} case")).toBe("the case")
  })
})
