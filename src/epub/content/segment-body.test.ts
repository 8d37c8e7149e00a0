import { extractSegments, prepareSource, wrapBody } from "@dev/testing/content-documents"

async function extractTexts(body) {
  return (await extractSegments(body)).map(({ originalText }) => originalText)
}

describe("runs", () => {
  test.each([
    ["text in a div and in the body", "un<div>deux</div>trois", ["un", "deux", "trois"]],
    [
      "nested blocks once each",
      "<ul><li>un<p>deux</p></li></ul><blockquote><p>trois</p></blockquote>",
      ["un", "deux", "trois"],
    ],
    ["blocks inside a link", '<a href="a"><h2>un</h2><p>deux</p></a>', ["un", "deux"]],
    ["no run without letters", "<p>* * *</p><p>12.</p>", []],
    ["no untranslatable content", '<pre>un</pre><p><code>deux</code></p><div translate="no"><p>trois</p></div>', []],
    ["a short run with breaks whole", "<p>Un.<br/><br/>Deux.</p>", ["Un. {1} Deux."]],
  ])("extracts %s", async (_, body, expected) => {
    expect(await extractTexts(body)).toEqual(expected)
  })

  test.each(["p", "h1", "h2", "h3", "h4", "h5", "h6", "li", "blockquote", "td"])(
    "makes one segment of each %s",
    async (name) => {
      expect(await extractTexts(`<${name}>Un. Deux.</${name}><${name}>Trois.</${name}>`)).toEqual([
        "Un. Deux.",
        "Trois.",
      ])
    },
  )

  test("ends a long run at a break that is doubled or follows a sentence", async () => {
    const line = "mot ".repeat(100).trim()
    expect(await extractTexts(`<p>${line}<br/>${line}.<br/>${line}<br/><br/>${line}</p>`)).toEqual([
      `${line} {1} ${line}.`,
      line,
      line,
    ])
  })

  test("ends a run of unpunctuated lines at a break after 8,000 characters", async () => {
    expect(await extractTexts(`<p>${"une ligne<br/>".repeat(2000)}</p>`)).toHaveLength(3)
  })

  test("stores offsets that select the run in its part", async () => {
    const [{ html, segments }] = (await prepareSource(wrapBody("<p> a <i>b</i> </p>"))).parts
    expect(html.slice(segments[0].startOffset, segments[0].endOffset)).toBe("a <i>b</i>")
  })

  test("maps each id to the segment that contains or follows it", async () => {
    const [{ anchors }] = (await prepareSource(wrapBody('<p>a<i id="in">b</i></p><hr id="before"/><p>c</p>'))).parts
    expect(anchors).toEqual([
      { id: "in", segmentOrder: 0 },
      { id: "before", segmentOrder: 1 },
    ])
  })
})

describe("the text with placeholders", () => {
  test.each([
    ["numbers each tag", "Elle <i>ouvrit</i> la valise", "Elle {1}ouvrit{2} la valise"],
    ["merges adjacent tags", "la <i><b>valise</b></i><sup>1</sup> noire", "la {1}valise{2} noire"],
    ["moves spaces out of tags", "la<i> valise </i>noire", "la {1}valise{2} noire"],
    ["omits markup around the whole run", '<b><i>La valise</i></b><a href="#n">1</a>', "La valise"],
    ["omits the tags of verse lines", '<span class="a">un</span><br/><span class="b">deux</span>', "un {1} deux"],
    [
      "omits Kobo spans",
      '<span class="koboSpan" id="k1">Un.</span> <span class="koboSpan" id="k2">Deux.</span>',
      "Un. Deux.",
    ],
    ["joins a drop cap", '<span class="c">P</span>ersonne ne vit', "Personne ne vit"],
    ["joins a word around a page anchor", 'le contrô<a id="p7"/>leur', "le contrôleur"],
    [
      "moves a page number out of a word",
      'le contrô<span class="pagenum">[7]</span>leur dort',
      "le contrôleur{1} dort",
    ],
    ["joins a raised ending", "M<sup>me</sup> Bovary au XIX<sup>e</sup>", "Mme Bovary au XIXe"],
    ["extends emphasis to whole words", "un in<i>croy</i>able train", "un {1}incroyable{2} train"],
    ["leaves tags inside Japanese text", "夜行<em>列車</em>は", "夜行{1}列車{2}は"],
    ["keeps only the base of ruby", "<ruby>駅<rp>(</rp><rt>えき</rt><rp>)</rp></ruby>を出た", "駅を出た"],
    ["omits tags around upright digits", '大正<span class="x">5</span>年', "大正5年"],
    ["joins hard-wrapped Chinese", "黛玉看了，\n知是\n寶玉", "黛玉看了，知是寶玉"],
    ["keeps the spaces of hard-wrapped Korean", "한글은\n문자", "한글은 문자"],
    ["removes soft hyphens and word joiners", "va\u00ADlise\u2060—noire", "valise—noire"],
    ["protects a literal placeholder", "la case {7} vide", "la case {1} vide"],
    ["protects a URL", "Voir https://example.org/a?b=1.", "Voir {1}."],
    ["uses one placeholder for a link to a URL", 'Voir <a href="a">www.example.org</a> ici', "Voir {1} ici"],
    ["keeps a formula that starts the sentence", "<math><mi>x</mi></math> est petit", "{1} est petit"],
  ])("%s", async (_, content, expected) => {
    expect(await extractTexts(`<p>${content}</p>`)).toEqual([expected])
  })

  test("stores no markup for plain text", async () => {
    expect((await extractSegments("<p><i>Un train.</i></p>"))[0].markup).toEqual({})
  })
})
