import { normalizeBody, prepareSource, wrapBody } from "@dev/testing/content-documents"

const MATH_TAG = '<math xmlns="http://www.w3.org/1998/Math/MathML">'
const SVG_TAG = '<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink"'

describe("syntax", () => {
  test.each([
    ["decodes named entities", "<p>&eacute;t&eacute;&nbsp;&hellip;</p>", "<p>été\u00A0…</p>"],
    ["escapes a raw ampersand", "<p>a & b &c</p>", "<p>a &amp; b &amp;c</p>"],
    ["reads CDATA as text", "<p><![CDATA[a <b> &amp;]]></p>", "<p>a &lt;b&gt; &amp;amp;</p>"],
    ["removes characters that XML forbids", "<p>a\u0001b&#x2;</p>", "<p>ab</p>"],
    ["closes an unclosed element", "<p><i>a</p><p>b<br>c", "<p><i>a</i></p><p>b<br/>c</p>"],
    ["expands a self-closing element", '<p><a id="a"/>b</p>', '<p><a id="a"></a>b</p>'],
    ["reads <br></br> as one break", "<p>a<br></br>b</p>", "<p>a<br/>b</p>"],
    ["lowercases names", '<P CLASS="A">a</P>', '<p class="A">a</p>'],
    ["removes element prefixes", "<h:p><m:math><m:mi>x</m:mi></m:math></h:p>", `<p>${MATH_TAG}<mi>x</mi></math></p>`],
    ["renames the EPUB attribute prefix", '<p ops:type="z">a</p>', '<p epub:type="z">a</p>'],
    ["keeps the first of duplicate ids", '<p id="a">b</p><p id="a">c</p>', '<p id="a">b</p><p>c</p>'],
    [
      "keeps only the text of a ruby parenthesis",
      "<p><ruby>a<rp><span>(</span></rp><rt>b</rt><rp>)</rp></ruby></p>",
      "<p><ruby>a<rp>(</rp><rt>b</rt><rp>)</rp></ruby></p>",
    ],
    ["removes alt from an SVG element", '<svg><g alt="a"/></svg>', `${SVG_TAG}><g></g></svg>`],
    [
      "keeps the case of SVG names",
      '<svg viewBox="0 0 1 1"><clipPath/></svg>',
      `${SVG_TAG} viewBox="0 0 1 1"><clipPath></clipPath></svg>`,
    ],
  ])("%s", async (_, source, expected) => {
    expect(await normalizeBody(source)).toBe(expected)
  })

  test("expands the entities that a DOCTYPE declares", async () => {
    const { parts } = await prepareSource(`<!DOCTYPE html [<!ENTITY city "Orl&#233;ans">]>${wrapBody("<p>&city;</p>")}`)
    expect(parts[0].html).toBe("<p>Orléans</p>")
  })

  test("decodes entities across the parser's input chunks", async () => {
    expect(await normalizeBody(`<p>${"&eacute;".repeat(5000)}</p>`)).toBe(`<p>${"é".repeat(5000)}</p>`)
  })

  test("keeps the body after a self-closing title and script", async () => {
    const { parts } = await prepareSource(wrapBody("<p>a</p>", '<title/><script src="a.js"/>'))
    expect(parts[0].html).toBe("<p>a</p>")
  })

  test("rejects elements nested more than 256 deep", async () => {
    await expect(normalizeBody("<div>".repeat(300))).rejects.toMatchObject({
      code: "limit_exceeded",
      limit: "element_depth",
    })
  })
})

describe("active content", () => {
  test.each([
    ["a script", "<p>a<script>run()</script></p>", "<p>a</p>"],
    ["an event handler", '<p onclick="run()">a</p>', "<p>a</p>"],
    ["a script URL", '<a href=" java\tscript:run()">a</a>', "<a>a</a>"],
    ["a frame", '<iframe src="a.html"></iframe>', ""],
    ["a remote image", '<img id="a" src="https://example.org/a.png"/>', '<span id="a"></span>'],
    ["a remote background", '<p style="background:url(//example.org/a.png)">a</p>', '<p style="background:none">a</p>'],
    ["autoplay", '<audio src="a.mp3" autoplay=""></audio>', '<audio src="a.mp3"></audio>'],
    ["a form", '<form action="a"><input/><button>a</button></form>', "<div><span>a</span></div>"],
    ["SVG scripts and animation", '<svg onload="run()"><script>run()</script><set to="a"/></svg>', `${SVG_TAG}></svg>`],
    ["the reader's own attribute", '<p data-segment="1">a</p>', "<p>a</p>"],
  ])("removes %s", async (_, source, expected) => {
    expect(await normalizeBody(source)).toBe(expected)
  })

  test("keeps only local stylesheets of the head", async () => {
    const head = `<meta http-equiv="refresh" content="0"/><base href="https://example.org/"/><link rel="stylesheet" href="a.css"/>
      <link rel="stylesheet" href="https://example.org/a.css"/><style>@import "https://example.org/b.css";p{}</style>`
    const { shell } = await prepareSource(wrapBody("", head))
    expect(shell.stylesHtml).toBe('<link rel="stylesheet" type="text/css" href="a.css"/><style>p{}</style>')
  })
})

describe("markup that EPUB 3 rejects", () => {
  test.each([
    ["center", "<center>a</center>", '<div style="text-align:center">a</div>'],
    ["font", '<font color="red" size="+2">a</font>', '<span style="color:red;font-size:1.5em">a</span>'],
    ["align", '<p align="right" style="color:red">a</p>', '<p style="text-align:right;color:red">a</p>'],
    ["a percentage width", '<img src="a.png" width="50%"/>', '<img src="a.png" style="width:50%" alt=""/>'],
    ["a named anchor", '<a name="a">b</a>', '<a id="a">b</a>'],
    ["an unknown element and attribute", '<se about="a" class="b">c</se>', '<span class="b">c</span>'],
    ["a space in a URL", '<a href="a b.html">c</a>', '<a href="a%20b.html">c</a>'],
    ["rows without tbody", "<table><tr><td>a</td></tr></table>", "<table><tbody><tr><td>a</td></tr></tbody></table>"],
    ["text in a list", "<ul>a<li>b</li></ul>", '<ul><li style="display:block">a</li><li>b</li></ul>'],
    ["an item outside a list", "<li>a</li>", "<div>a</div>"],
    ["a definition without a term", "<dl><dd>a</dd></dl>", "<dl><dt></dt><dd>a</dd></dl>"],
    ["a block in a span in a paragraph", "<p><span><div>a</div></span></p>", "<div><div><div>a</div></div></div>"],
    ["emphasis around blocks", "<i><p>a</p><p>b</p></i>", "<div><p><i>a</i></p><p><i>b</i></p></div>"],
    ["a block in a heading", "<h1><div>a</div></h1>", '<h1><span style="display:block">a</span></h1>'],
    ["a link in a link", '<a href="a"><b><a href="b">c</a></b></a>', '<a href="a"><b><span>c</span></b></a>'],
    ["a header in a header", "<header><header>a</header></header>", "<header><div>a</div></header>"],
    [
      "a role on the wrong element",
      '<h1 role="doc-chapter">a</h1><hr role="doc-pagebreak"/>',
      '<h1>a</h1><hr role="doc-pagebreak"/>',
    ],
    ["a reference to a missing id", '<p id="a" aria-labelledby="a b">c</p>', '<p id="a" aria-labelledby="a">c</p>'],
    ["remote audio", '<audio src="https://example.org/a.mp3">a</audio>', "<span>a</span>"],
    ["a subtitle paragraph", "<hgroup><h2>a</h2><p>b</p></hgroup>", "<hgroup><h2>a</h2><h3>b</h3></hgroup>"],
  ])("converts %s", async (_, source, expected) => {
    expect(await normalizeBody(source)).toBe(expected)
  })

  test("declares an undeclared epub:type prefix", async () => {
    const { shell } = await prepareSource(wrapBody('<p epub:type="z3998:verse">a</p>'))
    expect(shell.rootAttributes).toEqual({ "epub:prefix": "z3998: http://www.daisy.org/z3998/2012/vocab/structure/#" })
  })

  test("moves a style element from the body to the head", async () => {
    const { shell, parts } = await prepareSource(wrapBody("<style><![CDATA[p > b {}]]></style><p>a</p>"))
    expect([shell.stylesHtml, parts[0].html]).toEqual(["<style>p > b {}</style>", "<p>a</p>"])
  })
})

describe("metadata", () => {
  test("takes the title from the first heading", async () => {
    const { title } = await prepareSource(wrapBody("<h2>I<br/>Le départ</h2>", "<title>Livre</title>"))
    expect(title).toBe("I Le départ")
  })

  test("takes the title element if there is no heading", async () => {
    expect((await prepareSource(wrapBody("<p>a</p>", "<title>A &amp; B</title>"))).title).toBe("A & B")
  })

  test("lists the manifest properties of the content", async () => {
    expect((await prepareSource(wrapBody("<svg/><math/>"))).shell.properties).toEqual(["svg", "mathml"])
  })
})
