import {
  buildEncryptionXml,
  buildEpubFiles,
  FRENCH_PARAGRAPH,
  PNG_BYTES,
  TEST_IDENTIFIER,
  zipFiles,
} from "@dev/testing/build-epub"
import { exportTestEpub, PACKAGE_PATH } from "@dev/testing/exported-epub"
import { openTestPublication } from "@dev/testing/open-epub"
import { createIdpfObfuscation, IDPF_ALGORITHM, toggleObfuscation } from "../package/encryption"

const BODY = `<p>${FRENCH_PARAGRAPH}</p>`
const STYLED_CHAPTER = { body: BODY, head: '<link rel="stylesheet" href="css/main.css"/>' }
const IMAGE = { path: "map.png", mediaType: "image/png", content: PNG_BYTES }

function getMediaTypes(epub) {
  const items = epub.findAll(PACKAGE_PATH, "item")
  return Object.fromEntries(items.map(({ attributes }) => [attributes.href, attributes["media-type"]]))
}

test("starts the archive with the stored mimetype entry", async () => {
  const { bytes } = await exportTestEpub()

  expect(new TextDecoder().decode(bytes.subarray(30, 58))).toBe("mimetypeapplication/epub+zip")
})

test("keeps the source's paths, without the directory that it was zipped in", async () => {
  const files = buildEpubFiles({ navigation: "both", resources: [IMAGE] })
  const nestedFiles = Object.fromEntries(Object.entries(files).map(([path, content]) => [`Livre/${path}`, content]))

  const epub = await exportTestEpub(await zipFiles(nestedFiles))

  expect(epub.paths.sort()).toEqual(Object.keys(files).sort())
})

test.each(["STORE", "DEFLATE"])("copies an image with compression %s unchanged", async (compression) => {
  const epub = await exportTestEpub(await zipFiles(buildEpubFiles({ resources: [IMAGE] }), { compression }))

  const { archive } = await openTestPublication(epub.bytes)
  expect(archive.findEntry("OEBPS/map.png").record.method).toBe({ STORE: 0, DEFLATE: 8 }[compression])
  expect(epub.readBytes("OEBPS/map.png")).toEqual(PNG_BYTES)
})

test("writes an archive that is larger than one write", async () => {
  const content = Uint8Array.from({ length: 2_500_000 }, (_, index) => index % 251)
  const files = buildEpubFiles({ resources: [{ ...IMAGE, content }] })

  const epub = await exportTestEpub(await zipFiles(files, { compression: "STORE" }))

  expect(Buffer.compare(epub.readBytes("OEBPS/map.png"), content)).toBe(0)
})

test("drops a manifest item without a file", async () => {
  const epub = await exportTestEpub({ resources: [{ path: "gone.png", mediaType: "image/png" }] })

  expect(Object.keys(getMediaTypes(epub))).toEqual(["chapter-1.xhtml", "nav.xhtml"])
})

test("declares the files that documents and stylesheets use but the manifest lacks", async () => {
  const files = { "OEBPS/css/main.css": "p { background: url(../map.png) }", "OEBPS/map.png": PNG_BYTES }

  const epub = await exportTestEpub({ chapters: [STYLED_CHAPTER], files })

  expect(getMediaTypes(epub)).toMatchObject({ "css/main.css": "text/css", "map.png": "image/png" })
})

test("declares an image's actual format", async () => {
  const epub = await exportTestEpub({ resources: [{ path: "map.jpg", mediaType: "image/jpg", content: PNG_BYTES }] })

  expect(getMediaTypes(epub)["map.jpg"]).toBe("image/png")
})

test("removes vertical writing from an imported stylesheet", async () => {
  const files = {
    "OEBPS/css/main.css": '@import "vertical.css";',
    "OEBPS/css/vertical.css": "html { -epub-writing-mode: vertical-rl; color: red }",
  }

  const epub = await exportTestEpub({ chapters: [STYLED_CHAPTER], files })

  expect(epub.readText("OEBPS/css/vertical.css")).toBe("html{color:red}")
})

test("drops the narration of the source text", async () => {
  const epub = await exportTestEpub({
    metadata: '<meta property="media:duration">0:01:00</meta>',
    resources: [
      { id: "overlay", path: "chapter-1.smil", mediaType: "application/smil+xml", content: "<smil/>" },
      { path: "chapter-1.mp3", mediaType: "audio/mpeg", content: "ID3" },
    ],
    transformPackage: (xml) => xml.replace('id="chapter-1"', 'id="chapter-1" media-overlay="overlay"'),
  })

  expect(epub.readText(PACKAGE_PATH) + epub.paths.join()).not.toMatch(/smil|mp3|media-overlay|media:/)
})

test("obfuscates a font with the export's identifier", async () => {
  const font = Uint8Array.from({ length: 2000 }, (_, index) => index % 256)
  const content = toggleObfuscation(font.slice(), createIdpfObfuscation(TEST_IDENTIFIER))

  const epub = await exportTestEpub({
    resources: [{ path: "serif.otf", mediaType: "font/otf", content }],
    files: { "META-INF/encryption.xml": buildEncryptionXml("OEBPS/serif.otf", IDPF_ALGORITHM) },
  })

  const { obfuscatedFonts } = await openTestPublication(epub.bytes)
  expect(toggleObfuscation(epub.readBytes("OEBPS/serif.otf"), obfuscatedFonts.get("OEBPS/serif.otf"))).toEqual(font)
})
