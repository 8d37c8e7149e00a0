import { buildEncryptionXml, buildEpubFiles, FRENCH_PARAGRAPH, PNG_BYTES, zipFiles } from "@dev/testing/build-epub"
import { createTestContext, importTestBook } from "@dev/testing/test-context"
import fc from "fast-check"
import { deleteBook } from "./delete-book"

const SETTINGS = { seed: 20_240_101, numRuns: 40 }
const BOOK_ERROR_CODES = [
  "invalid_archive",
  "missing_package",
  "fixed_layout",
  "drm_protected",
  "no_text",
  "invalid_encoding",
  "limit_exceeded",
]
const FRAGMENTS = [
  ...["<", ">", "/>", "</", '"', "'", "=", "&", "&#0;", "&#xD800;", "%", "%00", "#", "../", "\\", "\0", ""],
  ...["<!--", "<![CDATA[", "<!DOCTYPE a [", "<?", "<li>", "<navPoint>", "<__proto__>", ' constructor="a"', " id"],
]

const FILES = buildEpubFiles({
  navigation: "both",
  metadata: '<dc:description>Un &lt;i&gt;récit&lt;/i&gt;</dc:description><meta name="cover" content="resource-1"/>',
  guide: '<reference type="text" title="Début" href="chapter-1.xhtml#start"/>',
  chapters: [{ body: `<p id="start">${FRENCH_PARAGRAPH}</p>`, head: '<link rel="stylesheet" href="a.css"/>' }, "Fin"],
  resources: [{ path: "a.png", mediaType: "image/png", content: PNG_BYTES }],
  files: {
    "OEBPS/a.css": "@font-face { src: url(a.otf) }",
    "OEBPS/a.otf": "font",
    "META-INF/encryption.xml": buildEncryptionXml("OEBPS/a.otf", "http://ns.adobe.com/pdf/enc#RC"),
  },
})

async function expectBookOrCodedError<Mutation>(
  mutation: fc.Arbitrary<Mutation>,
  buildMutant: (mutations: Mutation[]) => Promise<Uint8Array>,
) {
  const context = await createTestContext()
  const property = fc.asyncProperty(fc.array(mutation, { minLength: 1, maxLength: 4 }), async (mutations) => {
    const result = await importTestBook(context, await buildMutant(mutations)).catch((error) => error)
    expect(["ready", ...BOOK_ERROR_CODES]).toContain(result.status ?? result.code)
    if (result.id) await deleteBook(context, result.id)
  })
  await fc.assert(property, SETTINGS)
}

function generateOffset(length: number) {
  return fc.noBias(fc.nat(length - 1))
}

test.each([
  "META-INF/container.xml",
  "META-INF/encryption.xml",
  "OEBPS/content.opf",
  "OEBPS/nav.xhtml",
  "OEBPS/toc.ncx",
])("a mutated %s gives a book or a coded error", (path) => {
  const source = FILES[path] as string
  const splice = fc.record({
    offset: generateOffset(source.length),
    deleteCount: fc.oneof(fc.nat(2), fc.nat(60)),
    fragment: fc.constantFrom(...FRAGMENTS),
  })

  return expectBookOrCodedError(splice, (splices) => {
    const mutant = splices.reduce(
      (text, { offset, deleteCount, fragment }) => text.slice(0, offset) + fragment + text.slice(offset + deleteCount),
      source,
    )
    return zipFiles({ ...FILES, [path]: mutant }, { compression: "STORE" })
  })
})

test("a zip with mutated bytes gives a book or a coded error", async () => {
  const bytes = await zipFiles(FILES)

  await expectBookOrCodedError(fc.tuple(generateOffset(bytes.length), fc.noBias(fc.nat(255))), async (changes) => {
    const mutant = bytes.slice()
    for (const [offset, value] of changes) mutant[offset] = value
    return mutant
  })
})
