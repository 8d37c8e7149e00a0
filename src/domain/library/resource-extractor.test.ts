import { createHash, randomBytes } from "node:crypto"
import {
  buildEncryptionXml,
  buildEpub,
  type EpubOptions,
  FRENCH_PARAGRAPH,
  PNG_BYTES,
  TEST_IDENTIFIER,
} from "@dev/testing/build-epub"
import { setDeclaredField } from "@dev/testing/damage-zip"
import { listStoredFiles } from "@dev/testing/fault-injection"
import { createTestContext, importTestBook } from "@dev/testing/test-context"
import { getResourceDirectory } from "../storage-paths"

const TEXT = `<p>${FRENCH_PARAGRAPH}</p>`
const STYLED_CHAPTER = { body: TEXT, head: '<link rel="stylesheet" href="style.css"/>' }

async function importResources(epub: EpubOptions | Uint8Array) {
  const context = await createTestContext()
  const book = await importTestBook(context, epub)
  const directory = `${getResourceDirectory(book.id)}/`
  return {
    book,
    directory,
    /** A path outside the resource directory keeps its prefix. */
    paths: listStoredFiles(context)
      .filter((path) => path !== book.originalPath)
      .map((path) => path.replace(directory, "")),
    readResource: async (path: string) => Buffer.from(await context.fileStorage.readBytes(directory + path)),
  }
}

test.each([
  ["an img element", '<img src="a%20&amp;%20b.png"/>'],
  ["an SVG image", '<svg xmlns="http://www.w3.org/2000/svg"><image xlink:href="a%20&amp;%20b.png"/></svg>'],
  ["a style attribute", '<div style="background: url(&quot;a &amp; b.png&quot;)">Fond</div>'],
])("extracts the image of %s", async (_, markup) => {
  const { readResource } = await importResources({ chapters: [TEXT + markup], files: { "OEBPS/a & b.png": PNG_BYTES } })

  expect(await readResource("OEBPS/a & b.png")).toEqual(Buffer.from(PNG_BYTES))
})

test("extracts the cover", async () => {
  const resources = [{ path: "a.png", mediaType: "image/png", content: PNG_BYTES, properties: "cover-image" }]

  const { book, directory, paths } = await importResources({ resources })

  expect([book.coverPath, paths]).toEqual([`${directory}OEBPS/a.png`, ["OEBPS/a.png"]])
})

test("stores a resource at the path of a reference that differs in case and normalization", async () => {
  const { paths } = await importResources({
    chapters: [`${TEXT}<img src="images/caf\u00e9.png"/>`],
    files: { "OEBPS/Images/Cafe\u0301.PNG": PNG_BYTES },
  })

  expect(paths).toEqual(["OEBPS/images/caf\u00e9.png"])
})

test("follows the imports and URLs of stylesheets, also in a cycle", async () => {
  const { paths } = await importResources({
    chapters: [STYLED_CHAPTER],
    files: {
      "OEBPS/style.css": '@import "css/fonts.css";',
      "OEBPS/css/fonts.css": "@import url('../style.css'); @font-face { src: url( ../serif.woff ) }",
      "OEBPS/serif.woff": "font",
    },
  })

  expect(paths).toEqual(["OEBPS/css/fonts.css", "OEBPS/serif.woff", "OEBPS/style.css"])
})

test("stores a stylesheet as UTF-8", async () => {
  const css = 'q::before { content: "«" }'
  const files = { "OEBPS/style.css": new Uint8Array(Buffer.from(`\ufeff${css}`, "utf16le")) }

  const { readResource } = await importResources({ chapters: [STYLED_CHAPTER], files })

  expect(String(await readResource("OEBPS/style.css"))).toBe(css)
})

test.each([
  ["http://www.idpf.org/2008/embedding", createHash("sha1").update(TEST_IDENTIFIER).digest(), 1040],
  ["http://ns.adobe.com/pdf/enc#RC", Buffer.from(TEST_IDENTIFIER.replace(/urn:uuid:|-/g, ""), "hex"), 1024],
])("restores a font that is obfuscated by %s", async (algorithm, key, length) => {
  const font = randomBytes(2000)

  const { readResource } = await importResources({
    chapters: [STYLED_CHAPTER],
    files: {
      "OEBPS/style.css": "@font-face { src: url(serif.otf) }",
      "OEBPS/serif.otf": Uint8Array.from(font, (byte, index) =>
        index < length ? byte ^ key[index % key.length] : byte,
      ),
      "META-INF/encryption.xml": buildEncryptionXml("OEBPS/serif.otf", algorithm),
    },
  })

  expect(await readResource("OEBPS/serif.otf")).toEqual(font)
})

test("keeps an entry whose name climbs out of the archive inside the book's directory", async () => {
  const { paths } = await importResources({
    chapters: [`${TEXT}<img src="../../../a.png"/>`],
    files: { "../../a.png": PNG_BYTES },
  })

  expect(paths).toEqual(["a.png"])
})

test("extracts no script, document or unused file", async () => {
  const { paths } = await importResources({
    chapters: [`${TEXT}<script src="a.js"></script><object data="a.html"></object>`],
    files: { "OEBPS/a.js": "", "OEBPS/a.html": "", "OEBPS/a.mp3": "" },
  })

  expect(paths).toEqual([])
})

test("skips an image whose name the file system cannot store", async () => {
  const name = `${"é".repeat(130)}.png`

  const { paths } = await importResources({
    chapters: [`${TEXT}<img src="${name}"/>`],
    files: { [`OEBPS/${name}`]: PNG_BYTES },
  })

  expect(paths).toEqual([])
})

test("imports a book whose cover is damaged, without a cover", async () => {
  const resources = [{ path: "a.png", mediaType: "image/png", content: PNG_BYTES, properties: "cover-image" }]

  const { book } = await importResources(
    setDeclaredField(await buildEpub({ resources }), "OEBPS/a.png", "sizeBytes", 5),
  )

  expect(book).toMatchObject({ status: "ready", coverPath: null })
})

test("makes a stylesheet's root-absolute URL relative", async () => {
  const files = { "OEBPS/style.css": 'p { background: url("/images/a.png") }', "images/a.png": PNG_BYTES }

  const { readResource } = await importResources({ chapters: [STYLED_CHAPTER], files })

  expect(String(await readResource("OEBPS/style.css"))).toBe('p { background: url("../images/a.png") }')
})
