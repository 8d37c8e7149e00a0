import { resolveHref } from "./paths"

test.each([
  ["../images/a.png", "OEBPS/images/a.png", null],
  ["./b.xhtml#note-1", "OEBPS/text/b.xhtml", "note-1"],
  ["#d%C3%A9but", "OEBPS/text/a.xhtml", "début"],
  ["caf%C3%A9%20noir.xhtml", "OEBPS/text/café noir.xhtml", null],
  ["caf%E9.xhtml", "OEBPS/text/café.xhtml", null],
  ["100%.xhtml", "OEBPS/text/100%.xhtml", null],
  ["notes\\b.xhtml", "OEBPS/text/notes/b.xhtml", null],
  ["font.woff?v=2#iefix", "OEBPS/text/font.woff", "iefix"],
  ["/cover.png", "cover.png", null],
  ["../../../../secret", "secret", null],
  ["..%2F..%2F..%2Fsecret", "secret", null],
])("resolves %s", (href, path, fragment) => {
  expect(resolveHref("OEBPS/text/a.xhtml", href)).toEqual({ path, fragment })
})

test.each(["https://example.org/a.png", "//example.org/a.png", "data:image/png;base64,AAAA"])(
  "does not resolve the external URL %s",
  (href) => {
    expect(resolveHref("OEBPS/a.xhtml", href)).toBeNull()
  },
)
