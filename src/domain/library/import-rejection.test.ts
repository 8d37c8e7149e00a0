import {
  buildEncryptionXml,
  buildEpub,
  buildEpubFiles,
  type EpubOptions,
  PNG_BYTES,
  zipFiles,
} from "@dev/testing/build-epub"
import { setDeclaredField } from "@dev/testing/damage-zip"
import { listStoredFiles } from "@dev/testing/fault-injection"
import { createPickedDocument, createTestContext, importTestBook } from "@dev/testing/test-context"
import { listBooks } from "@/db/book-repository"
import { ARCHIVE_LIMITS } from "@/epub/archive/limits"
import { importBook } from "./import-book"

const CHAPTER_PATH = "OEBPS/chapter-1.xhtml"

async function expectRejection(bytes: Uint8Array, expectedError: object, sizeBytes = bytes.length) {
  const context = await createTestContext()

  const result = importBook(context, { ...createPickedDocument(bytes), sizeBytes }, { targetLang: "en" })

  await expect(result).rejects.toMatchObject({ name: "ImportError", ...expectedError })
  expect(await listBooks(context.database)).toEqual([])
  expect(listStoredFiles(context)).toEqual([])
}

test.each<[string, string, EpubOptions]>([
  ["rendition:layout", "fixed_layout", { metadata: '<meta property="rendition:layout">pre-paginated</meta>' }],
  [
    "only pre-paginated items",
    "fixed_layout",
    { chapters: [{ itemrefAttributes: 'properties="rendition:layout-pre-paginated"' }] },
  ],
  ["Kindle's fixed-layout flag", "fixed_layout", { metadata: '<meta name="fixed-layout" content="true"/>' }],
  [
    "Apple's fixed-layout option",
    "fixed_layout",
    { files: { "META-INF/com.apple.ibooks.display-options.xml": '<option name="fixed-layout">true</option>' } },
  ],
  ["an encrypted chapter", "drm_protected", { files: { "META-INF/encryption.xml": buildEncryptionXml(CHAPTER_PATH) } }],
  ["a binary chapter and a rights file", "drm_protected", { files: { "rights.xml": "", [CHAPTER_PATH]: PNG_BYTES } }],
  ["no package document", "missing_package", { files: { "OEBPS/content.opf": null } }],
  ["a package document that is not XML", "missing_package", { transformPackage: () => "Not found" }],
  ["an empty spine", "missing_package", { chapters: [] }],
  ["no readable chapter", "invalid_archive", { files: { [CHAPTER_PATH]: null } }],
  [
    "Latin-1 bytes without an XML declaration",
    "invalid_encoding",
    { chapters: [{ content: Buffer.from("<html><body><p>L'été à la forêt</p></body></html>", "latin1") }] },
  ],
  ["only images", "no_text", { chapters: ['<img src="a.png"/><p>1</p>'], files: { "OEBPS/a.png": PNG_BYTES } }],
])("rejects a book with %s as %s", async (_, code, options) => {
  await expectRejection(await buildEpub(options), { code })
})

test.each<[string, (bytes: Uint8Array) => Uint8Array]>([
  ["is empty", () => new Uint8Array()],
  ["is not a zip", () => new TextEncoder().encode("%PDF-1.7 with enough bytes for an end record")],
  ["lacks its end", (bytes) => bytes.subarray(0, -100)],
  ["lacks its start", (bytes) => bytes.subarray(100)],
])("rejects a file that %s as invalid_archive", async (_, damageFile) => {
  await expectRejection(damageFile(await buildEpub()), { code: "invalid_archive" })
})

describe("limits", () => {
  test("rejects a file above archive_size", async () => {
    const sizeBytes = ARCHIVE_LIMITS.archive_size + 1

    await expectRejection(await buildEpub(), { code: "limit_exceeded", limit: "archive_size" }, sizeBytes)
  })

  test.each(["uncompressed_size", "document_size"] as const)("rejects a declared size above %s", async (limit) => {
    const bytes = setDeclaredField(await buildEpub(), CHAPTER_PATH, "sizeBytes", ARCHIVE_LIMITS[limit] + 1)

    await expectRejection(bytes, { code: "limit_exceeded", limit })
  })

  test("rejects an archive above entry_count", async () => {
    const files = Object.fromEntries(
      Array.from({ length: ARCHIVE_LIMITS.entry_count }, (_, index) => [`f${index}`, ""]),
    )

    const bytes = await zipFiles(buildEpubFiles({ files }), { compression: "STORE" })

    await expectRejection(bytes, { code: "limit_exceeded", limit: "entry_count" })
  })

  test("rejects a chapter above element_depth", async () => {
    const bytes = await buildEpub({ chapters: ["<p>Un</p>", `${"<div>".repeat(300)}Deux`] })

    await expectRejection(bytes, { code: "limit_exceeded", limit: "element_depth" })
  })
})

test("imports a book whose valid UTF-8 holds replacement characters", async () => {
  const book = await importTestBook(await createTestContext(), { chapters: ["<p>L'\ufffdt\ufffd \ufffd la mer</p>"] })

  expect(book.status).toBe("ready")
})
