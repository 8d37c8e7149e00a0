import {
  getBodyText,
  listAttributeValues,
  normalizeBody,
  parseAsHtml,
  parseAsXml,
  prepareSource,
  translateBody,
} from "@dev/testing/content-documents"
import fc from "fast-check"
import { applyPlainTextEdit, getPlainText } from "./plain-text"
import { restoreMarkup } from "./restore-markup"
import { MAX_CHUNK_LENGTH, splitIntoChunks } from "./sentence-chunks"

const RUN_OPTIONS = { seed: 20_270_110, numRuns: 100 }

const word = fc.constantFrom(
  "le",
  "train",
  "Paris",
  "été",
  "fin.",
  "Quoi?",
  "a,",
  "&amp;",
  "&lt;b",
  "{1}",
  "駅。",
  "12",
)
const phrase = fc.array(word, { minLength: 1, maxLength: 4 }).map((words) => `mot ${words.join(" ")}`)
const atomicElement = fc.constantFrom(
  '<a id="#ID" href="#note" epub:type="noteref"><sup>1</sup></a>',
  '<img src="map.png" alt=""/>',
  "<br/>",
  "<code>x &lt; 2</code>",
  '<math xmlns="http://www.w3.org/1998/Math/MathML"><mi>x</mi></math>',
  '<span id="#ID"></span>',
  "https://example.org/a",
)

function createParagraphs(separator) {
  const join = (children) => children.join(separator)
  const { inline } = fc.letrec((tie) => ({
    inline: fc.oneof(
      { depthSize: "small", maxDepth: 3 },
      phrase,
      atomicElement,
      phrase.map((text) => `<a href="#ID">${text}</a>`),
      fc
        .tuple(fc.constantFrom("i", "b", "em", "q"), phrase, fc.array(tie("inline"), { maxLength: 3 }))
        .map(([name, text, children]) => `<${name}>${join([text, ...children])}</${name}>`),
    ),
  }))
  return fc
    .array(fc.array(inline, { minLength: 1, maxLength: 6 }), { minLength: 1, maxLength: 3 })
    .map((paragraphs) => {
      let idCount = 0
      const html = paragraphs.map((children) => `<p>${join(children)}</p>`).join("")
      return html.replace(/id="#ID"/g, () => `id="id${idCount++}"`).replace(/#ID/g, () => `#link${idCount++}`)
    })
}

/** Each non-space character and empty element, with the elements around it. Anchors may move. */
function listFormattedContent(body) {
  const ancestors = []
  return parseAsXml(body).flatMap((event) => {
    if (event.type === "text") return [...event.text.replace(/\s/g, "")].map((character) => `${ancestors} ${character}`)
    if (event.type === "end") ancestors.pop()
    else ancestors.push(event.name + (event.attributes.href ?? ""))
    return event.type === "start" && ["br", "img"].includes(event.name) ? [`${ancestors}`] : []
  })
}

function createCorruptingEngine(choices) {
  let index = 0
  return (text) => {
    const numbers = Array.from(text.matchAll(/\{(\d+)\}/g), (match) => match[1])
    return text.replace(/\{(\d+)\}/g, (match, number) => {
      const swapped = `{${numbers[numbers.length - 1 - numbers.indexOf(number)]}}`
      const variants = [
        match,
        "",
        match + match,
        `{ ${number} }`,
        `｛${number}｝`,
        `{${number}`,
        `{9${number}}`,
        swapped,
      ]
      return variants[choices[index++ % choices.length] % variants.length]
    })
  }
}

function countElements(body, name) {
  return parseAsXml(body).filter((event) => event.type === "start" && event.name === name).length
}

function expectSameRequiredContent(actual, expected) {
  for (const name of ["id", "href", "src"]) {
    expect(listAttributeValues(actual, name)).toEqual(listAttributeValues(expected, name))
  }
  for (const name of ["br", "code", "math"]) expect(countElements(actual, name)).toBe(countElements(expected, name))
  expect(parseAsHtml(actual)).toEqual(parseAsXml(actual))
}

const ELEMENT_NAMES =
  `p div span a i b h1 h2 ul ol li dl dt dd table tbody thead tr td th caption col colgroup pre code br hr img
  ruby rt rb svg g title desc foreignObject math mi mtext m:math font center form button select option textarea object audio
  source figure figcaption details summary hgroup nobr template body html head style epub:switch blockquote`.split(
    /\s+/,
  )
const ATTRIBUTES = [
  "",
  ' id="a"',
  ' href="#a" name="b"',
  ' onclick="f()"',
  ' src="a.png"',
  ' x:y="1" "=',
  ' title="a\n&<"',
]
const TEXTS = [
  "mot",
  " ",
  "\n",
  "\r\n",
  "&",
  "&nbsp;",
  "&#0;",
  "&#xD800;",
  "<",
  "]]>",
  "<![CDATA[<&]]>",
  "<!-- - -->",
  "\u0001",
  "{1}",
]

const tagSoup = fc
  .array(
    fc.oneof(
      fc
        .tuple(fc.constantFrom(...ELEMENT_NAMES), fc.constantFrom(...ATTRIBUTES), fc.constantFrom(">", ">", ">", "/>"))
        .map(([name, attributes, end]) => `<${name}${attributes}${end}`),
      fc.constantFrom(...ELEMENT_NAMES).map((name) => `</${name}>`),
      fc.constantFrom(...TEXTS),
    ),
    { maxLength: 40, size: "max" },
  )
  .map((tokens) => tokens.join(""))

describe("generated chapters", () => {
  test("the identity engine reproduces the text and inline markup", () =>
    fc.assert(
      fc.asyncProperty(createParagraphs(" "), async (body) => {
        const { html } = await translateBody(body)
        expect(listFormattedContent(html)).toEqual(listFormattedContent(body))
      }),
      RUN_OPTIONS,
    ))

  test("any corruption of placeholders keeps every link, id and atomic element", () =>
    fc.assert(
      fc.asyncProperty(
        fc.oneof(createParagraphs(" "), createParagraphs("")),
        fc.array(fc.nat(), { minLength: 1 }),
        async (body, choices) => {
          const { html } = await translateBody(body, { engine: createCorruptingEngine(choices) })
          expectSameRequiredContent(html, body)
          expect(getBodyText(html).replace(/\s/g, "")).toHaveLength(getBodyText(body).replace(/\s/g, "").length)
        },
      ),
      RUN_OPTIONS,
    ))

  test("any engine output keeps every link, id and atomic element", () =>
    fc.assert(
      fc.asyncProperty(createParagraphs(" "), fc.string({ unit: "binary" }), async (body, output) => {
        expectSameRequiredContent((await translateBody(body, { engine: () => output })).html, body)
      }),
      RUN_OPTIONS,
    ))

  test("a bilingual document repeats no id", () =>
    fc.assert(
      fc.asyncProperty(createParagraphs(""), async (body) => {
        const { html } = await translateBody(body, { mode: "bilingual" })
        expect(listAttributeValues(html, "id")).toEqual(listAttributeValues(body, "id"))
      }),
      RUN_OPTIONS,
    ))

  test("saving an unchanged plain text changes nothing", () =>
    fc.assert(
      fc.asyncProperty(createParagraphs(" "), async (body) => {
        for (const segment of (await translateBody(body)).segments) {
          const { translatedText, markup } = segment
          const editedText = applyPlainTextEdit(segment, getPlainText(translatedText, markup))
          const render = (text) => listFormattedContent(restoreMarkup(text, markup, { followsOriginal: false }))
          expect(render(editedText)).toEqual(render(translatedText))
        }
      }),
      RUN_OPTIONS,
    ))

  test("any edit keeps every link, id and atomic element", () =>
    fc.assert(
      fc.asyncProperty(createParagraphs(" "), phrase, async (body, plainText) => {
        for (const segment of (await translateBody(body)).segments) {
          const html = restoreMarkup(applyPlainTextEdit(segment, plainText), segment.markup, { followsOriginal: false })
          expectSameRequiredContent(html, segment.originalHtml)
        }
      }),
      RUN_OPTIONS,
    ))
})

describe("tag soup", () => {
  test("normalizes to markup that XML and HTML parse alike", () =>
    fc.assert(
      fc.asyncProperty(tagSoup, async (source) => {
        const html = (await prepareSource(source)).parts[0].html
        expect(parseAsHtml(html)).toEqual(parseAsXml(html))
      }),
      { ...RUN_OPTIONS, numRuns: 400 },
    ))

  test.each(["translation", "bilingual"])("translates in %s mode to markup that XML and HTML parse alike", (mode) =>
    fc.assert(
      fc.asyncProperty(tagSoup, async (body) => {
        const { html } = await translateBody(body, { mode, output: "reader" })
        expect(parseAsHtml(html)).toEqual(parseAsXml(html))
        expect(listAttributeValues(html, "id")).toEqual(listAttributeValues(await normalizeBody(body), "id"))
      }),
      RUN_OPTIONS,
    ),
  )
})

test("chunks join to the original text, and only a single sentence exceeds the limit", () =>
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 250 }), { minLength: 1, maxLength: 20 }), (wordCounts) => {
      const text = wordCounts.map((wordCount) => `Le${" train".repeat(wordCount)}.`).join(" ")
      const chunks = splitIntoChunks(text, "fr")
      expect(chunks.join("")).toBe(text)
      for (const chunk of chunks) expect(chunk.length <= MAX_CHUNK_LENGTH || !chunk.includes(". Le")).toBe(true)
    }),
    RUN_OPTIONS,
  ))
