import { normalizeBody, prepareSource, wrapBody } from "@dev/testing/content-documents"

// The helpers' document is two directories below the root.
test.each([
  ["/OEBPS/a.png", "../../OEBPS/a.png"],
  ["../../../../OEBPS/a.png", "../../OEBPS/a.png"],
  ["../a.png", "../a.png"],
])("an image at %s is loaded from %s", async (url, expectedUrl) => {
  expect(await normalizeBody(`<p><img src="${url}"/></p>`)).toContain(`src="${expectedUrl}"`)
})

test.each([
  ["an SVG image", '<svg><image xlink:href="/a.png"/></svg>', 'xlink:href="../../a.png"'],
  ["a style attribute", '<p style="background: url(/a.png)">Un</p>', "url(../../a.png)"],
])("makes the root-absolute URL of %s relative", async (_, body, expectedMarkup) => {
  expect(await normalizeBody(body)).toContain(expectedMarkup)
})

test.each([
  ["a link element", '<link rel="stylesheet" href="/a.css"/>'],
  ["an import rule", '<style>@import "/a.css";</style>'],
])("makes the root-absolute URL of %s relative", async (_, head) => {
  expect((await prepareSource(wrapBody("", head))).shell.stylesHtml).toContain('"../../a.css"')
})

test("leaves a URL in the text unchanged", async () => {
  expect(await normalizeBody("<pre>url(/a.png)</pre>")).toContain("url(/a.png)")
})
