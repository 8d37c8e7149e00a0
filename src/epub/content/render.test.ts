import { extractSegments, getBodyText, listAttributeValues, translateBody } from "@dev/testing/content-documents"
import { renderSegment } from "./render"

const ORIGINAL_TAG = '<span class="twinleaf-original" lang="fr" xml:lang="fr" dir="ltr">'
const TRANSLATION_TAG = '<span class="twinleaf-translation" lang="en" xml:lang="en" dir="ltr">'

describe("a segment in the reader", () => {
  async function render(mode, translation) {
    const [segment] = await extractSegments("<p>Oui</p>")
    const options = { mode, sourceLang: "fr", targetLang: "en", output: "reader" }
    return renderSegment(
      { ...segment, state: "done", translatedText: "Yes", editedText: null, ...translation },
      options,
    )
  }

  test("shows the original and then the translation in bilingual mode", async () => {
    expect(await render("bilingual")).toBe(
      `<span data-segment="0" data-state="done">${ORIGINAL_TAG}Oui</span>${TRANSLATION_TAG}Yes</span></span>`,
    )
  })

  test("shows the original until it is translated", async () => {
    expect(await render("translation", { state: "pending", translatedText: null })).toBe(
      `<span data-segment="0" data-state="pending">${ORIGINAL_TAG}Oui</span></span>`,
    )
  })

  test("shows an edit instead of the engine's translation", async () => {
    expect(getBodyText(await render("translation", { editedText: "Indeed" }))).toBe("Indeed")
  })
})

describe("a translation-only export", () => {
  test("has no language or direction of the source", async () => {
    const body = '<div lang="he" dir="rtl" style="direction:rtl"><p>a <i lang="la" dir="ltr">b</i></p></div>'
    expect((await translateBody(body)).html).toBe("<div><p>a <i>b</i></p></div>")
  })

  test("applies a drop cap to the first letter of the translation", async () => {
    const { html } = await translateBody('<p><span class="c">P</span>ersonne</p>', { engine: () => "Nobody" })
    expect(html).toBe('<p><span class="c">N</span>obody</p>')
  })

  test("applies no drop cap to a joining script", async () => {
    const { html } = await translateBody('<p><span class="c">P</span>ersonne</p>', { engine: () => "لا أحد" })
    expect(html).toBe("<p>لا أحد</p>")
  })
})

describe("a bilingual export", () => {
  const mode = "bilingual"

  test("draws the translation as a block at 60% opacity", async () => {
    expect((await translateBody("<p>Oui</p>", { mode })).html).toMatch(
      /lang="en"[^>]*style="display:block;[^"]*opacity:0.6"/,
    )
  })

  test("marks each language with its own direction", async () => {
    const { html } = await translateBody("<p>Oui</p>", { mode, targetLang: "ar" })
    expect(html).toMatch(/lang="fr" dir="ltr" style="display:block">Oui.*lang="ar" dir="rtl"/)
  })

  test("marks an original with the language of its block", async () => {
    expect(listAttributeValues((await translateBody('<p lang="la">Ita</p>', { mode })).html, "lang")).toEqual([
      "en",
      "la",
    ])
  })

  test("puts the translation of a navigation label inside its link", async () => {
    const { html } = await translateBody('<ol><li><a href="a">Un</a></li></ol>', { mode, engine: () => "One" })
    expect(html).toMatch(/^<ol><li><a href="a"><span[^>]*>Un<\/span> <span[^>]*>One<\/span><\/a><\/li><\/ol>$/)
  })

  test("gives each language its own copy of a styled element around the run", async () => {
    const { html } = await translateBody('<p><i class="direction">Il sort.</i></p>', { mode })
    expect(html.match(/<i class="direction">Il sort.<\/i>/g)).toHaveLength(2)
  })

  test("repeats an image only if it is inside the sentence", async () => {
    const { html } = await translateBody('<p><img src="alone.png"/>un <img src="inline.png"/> deux</p>', { mode })
    expect(listAttributeValues(html, "src")).toEqual(["alone.png", "inline.png", "inline.png"])
  })

  test("shows a run without letters once", async () => {
    expect((await translateBody("<p>* * *</p>", { mode })).html).toBe("<p>* * *</p>")
  })
})
