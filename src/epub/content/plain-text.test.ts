import { translateBody } from "@dev/testing/content-documents"
import { applyPlainTextEdit, getPlainText } from "./plain-text"
import { restoreMarkup } from "./restore-markup"

async function createSegment(content) {
  return (await translateBody(`<p>${content}</p>`)).segments[0]
}

describe("getPlainText", () => {
  test.each([
    ["omits tags and note references", 'a <i>case</i><a href="#n">1</a> here', "a case here"],
    ["includes code and a literal placeholder", "type <code>ls</code> or {1}", "type ls or {1}"],
    ["has a newline for a break", "one<br/>two", "one\ntwo"],
  ])("%s", async (_, content, expected) => {
    const { translatedText, markup } = await createSegment(content)
    expect(getPlainText(translatedText, markup)).toBe(expected)
  })
})

describe("applyPlainTextEdit", () => {
  test.each([
    [
      "keeps a link on its words",
      'see <a href="a">the map</a> now',
      "Please do look at the map.",
      'Please do look at <a href="a">the map</a>.',
    ],
    [
      "keeps a link on replaced words",
      'see <a href="a">the map</a> now',
      "see a chart now",
      'see <a href="a">a chart</a> now',
    ],
    [
      "keeps a note after its word",
      'a bag<a href="#n">1</a> fell',
      "a big suitcase fell",
      'a big suitcase<a href="#n">1</a> fell',
    ],
    ["keeps emphasis", "a <i>black</i> bag", "one dark bag", "one <i>dark</i> bag"],
    ["keeps code once", "type <code>ls</code> here", "enter ls there", "enter <code>ls</code> there"],
    ["follows a moved line break", "one two<br/>three", "first\nsecond third", "first<br/> second third"],
    ["lets the user change a URL", "see www.a.org now", "see www.b.org now", "see www.b.org now"],
    ["keeps a typed placeholder and tag as text", "a <i>bag</i>", "{2} <b> a bag", "{2} &lt;b&gt; a <i>bag</i>"],
  ])("%s", async (_, content, plainText, expected) => {
    const segment = await createSegment(content)
    expect(restoreMarkup(applyPlainTextEdit(segment, plainText), segment.markup, { followsOriginal: false })).toBe(
      expected,
    )
  })
})
