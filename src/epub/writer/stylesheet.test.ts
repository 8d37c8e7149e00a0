import { rewriteStyleAttribute, rewriteStylesheet } from "./stylesheet"

const OPTIONS = { mirroredStartSide: null, repairUrl: (url) => (url.includes("missing") ? null : url.toLowerCase()) }

test.each([
  ["direction", "p { direction: rtl; unicode-bidi: embed; color: red }", "p{color:red}"],
  ["vertical writing", "html { -epub-writing-mode: vertical-rl; WRITING-MODE: tb-rl }", "html{}"],
  ["vertical writing in a media query", "@media print { b { text-combine-upright: all } }", "@media print{b{}}"],
  ["a charset rule", '@charset "Shift_JIS"; p { color: red }', "p{color:red}"],
  ["a malformed declaration", "p { color red; margin: ; *zoom: 1; top: 0 }", "p{top:0}"],
  ["a rule with a malformed selector", "p..a { color: red } b { top: 0 }", "b{top:0}"],
  ["a missing image", "p { background: url(missing.png); top: 0 }", "p{top:0}"],
  ["a missing import", '@import "missing.css"; p { top: 0 }', "p{top:0}"],
  ["a font without an available source", "@font-face { font-family: A; src: url(missing.ttf) }", ""],
  ["one missing font source", "@font-face { src: url(missing.eot), url(a.ttf) }", "@font-face{src:url(a.ttf)}"],
])("removes %s", (_, css, expectedCss) => {
  expect(rewriteStylesheet(css, OPTIONS)).toBe(expectedCss)
})

test.each([
  ["an indent and a gap", "p { margin-top: 2em; margin-left: 1em }", "p{margin-left:2em;margin-bottom:1em}"],
  ["a shorthand", "p { padding: 1px 2px }", "p{padding:2px 1px 2px 1px}"],
  ["a line length", "p { max-height: 20em }", "p{max-width:20em}"],
  ["no size of an image", "p img { width: 1em }", "p img{width:1em}"],
  ["no size of the root", "body { height: 28em }", "body{}"],
])("rotates %s under a vertical root", (_, css, expectedCss) => {
  expect(rewriteStylesheet(`html { writing-mode: vertical-rl } ${css}`, OPTIONS)).toBe(`html{}\n${expectedCss}`)
})

test("rotates only the rules under a vertical class", () => {
  const css = ".v { writing-mode: vertical-rl } .v p { margin-top: 1em } .h p { margin-top: 1em }"

  expect(rewriteStylesheet(css, OPTIONS)).toBe(".v{}\n.v p{margin-left:1em}\n.h p{margin-top:1em}")
})

test("keeps flex-direction", () => {
  expect(rewriteStylesheet("p { flex-direction: column }", OPTIONS)).toBe("p{flex-direction:column}")
})

test.each([
  '@namespace epub "http://www.idpf.org/2007/ops";',
  '@font-face{src:url(a.ttf) format("truetype"),local("A")}',
])("keeps the spaces in %s", (css) => {
  expect(rewriteStylesheet(css, OPTIONS)).toBe(css)
})

test("closes a block that the source leaves open", () => {
  expect(rewriteStylesheet("p { color: red", OPTIONS)).toBe("p{color:red}")
})

test("writes the repaired URL", () => {
  expect(rewriteStylesheet("@import url(BASE.css);", OPTIONS)).toBe("@import url(base.css);")
})

test.each([
  ["right", "text-align: right", "text-align:start"],
  ["left", "text-align: right", "text-align:end"],
  ["left", "text-align: center", "text-align:center"],
  ["left", "margin-left: 2em; float: left", "margin-right:2em;float:right"],
  ["left", "padding: 1px 2px 3px 4px", "padding:1px 4px 3px 2px"],
  [null, "text-align: right; margin-left: 2em", "text-align:right;margin-left:2em"],
])("with mirroredStartSide %s rewrites %s", (mirroredStartSide, css, expectedCss) => {
  expect(rewriteStyleAttribute(css, { ...OPTIONS, mirroredStartSide })).toBe(expectedCss)
})
