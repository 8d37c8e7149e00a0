import { buildEncryptionXml, buildEpub, type EpubOptions } from "@dev/testing/build-epub"
import { openTestPublication } from "@dev/testing/open-epub"

async function openPackage(options: EpubOptions) {
  return (await openTestPublication(await buildEpub(options))).packageDocument
}

async function listSpinePaths(options: EpubOptions) {
  return (await openPackage(options)).spine.map(({ item }) => item?.entry?.path)
}

describe("container", () => {
  test.each([
    ["is missing", null],
    ["is not XML", "<container <"],
    ["names a missing file", '<container><rootfiles><rootfile full-path="old.opf"/></rootfiles></container>'],
  ])("finds the package document when the container %s", async (_, container) => {
    expect((await openPackage({ files: { "META-INF/container.xml": container } })).path).toBe("OEBPS/content.opf")
  })

  test("skips a rootfile that is not a package document", async () => {
    const container = `<container><rootfiles><rootfile full-path="book.pdf" media-type="application/pdf"/>
      <rootfile full-path="OEBPS/content.opf" media-type="application/oebps-package+xml"/></rootfiles></container>`

    const { path } = await openPackage({ files: { "META-INF/container.xml": container, "book.pdf": "%PDF" } })

    expect(path).toBe("OEBPS/content.opf")
  })
})

describe("metadata", () => {
  test.each(["1984", "007", "1e3", "true"])("keeps the title %s as text", async (title) => {
    expect((await openPackage({ title })).metadata.title).toBe(title)
  })

  test("decodes HTML entities once, and keeps a bare ampersand", async () => {
    const { metadata } = await openPackage({ title: "L&rsquo;&#233;t&eacute; & l&amp;lt;" })

    expect(metadata.title).toBe("L’été & l&lt;")
  })

  test.each(["I <3 Paris", "A < B"])("keeps the bare less-than sign in the title %s", async (title) => {
    expect((await openPackage({ title })).metadata.title).toBe(title)
  })

  test("reads a package whose DOCTYPE declares a parameter entity", async () => {
    const transformPackage = (xml: string) => xml.replace("<package", '<!DOCTYPE package [<!ENTITY % a "b">]><package')

    expect((await openPackage({ transformPackage })).metadata.title).toBe("Le Voyage")
  })

  test("prefers the main title", async () => {
    const metadata = '<dc:title id="main">Germinal</dc:title><meta refines="#main" property="title-type">main</meta>'

    expect((await openPackage({ title: "Les Rougon-Macquart", metadata })).metadata.title).toBe("Germinal")
  })

  test("lists the authors without the other creators", async () => {
    const metadata = `<dc:creator opf:role="aut">Paul Roy</dc:creator><dc:creator opf:role="ill">Anne Blanc</dc:creator>
      <dc:creator id="third">Luc Petit</dc:creator><meta refines="#third" property="role">trl</meta>`

    expect((await openPackage({ metadata })).metadata.author).toBe("Claire Martin, Paul Roy")
  })

  test.each([
    ["escaped HTML", "&lt;p&gt;Un &lt;i&gt;récit&lt;/i&gt; &amp;amp; plus.&lt;/p&gt;&lt;p&gt;Fin.&lt;/p&gt;"],
    ["a CDATA section", "<![CDATA[<p>Un <i>récit</i> &amp; plus.</p><p>Fin.</p>]]>"],
    ["inline HTML", "<p>Un <i>récit</i> &amp; plus.</p><p>Fin.</p>"],
    ["inline HTML with an unclosed element", "Un récit &amp; plus.<br>Fin."],
    ["wrapped text", "Un récit\n  &amp; plus.\n\nFin."],
  ])("converts a description in %s to plain text", async (_, description) => {
    const { metadata } = await openPackage({ metadata: `<dc:description>${description}</dc:description>` })

    expect(metadata.description).toBe("Un récit & plus.\n\nFin.")
  })

  test("does not expand the entities that a DOCTYPE declares", async () => {
    const transformPackage = (xml: string) => xml.replace("<package", '<!DOCTYPE package [<!ENTITY x "y">]><package')

    expect((await openPackage({ title: "&x;", transformPackage })).metadata.title).toBe("&x;")
  })
})

describe("spine", () => {
  test("reads elements with a namespace prefix", async () => {
    const transformPackage = (xml: string) => xml.replace(/<(\/?)(package|metadata|manifest|item|spine)/g, "<$1opf:$2")

    expect(await listSpinePaths({ transformPackage })).toEqual(["OEBPS/chapter-1.xhtml"])
  })

  test("keeps the order of a long spine", async () => {
    const paths = Array.from({ length: 250 }, (_, index) => `${index}.xhtml`)

    const spinePaths = await listSpinePaths({ chapters: paths.map((path) => ({ path })) })

    expect(spinePaths).toEqual(paths.map((path) => `OEBPS/${path}`))
  })

  test("skips an itemref in a comment", async () => {
    const transformPackage = (xml: string) => xml.replace(/<itemref idref="chapter-1"[^>]*>/, "<!-- $& -->")

    expect(await listSpinePaths({ chapters: ["", ""], transformPackage })).toEqual(["OEBPS/chapter-2.xhtml"])
  })

  test("lists a repeated document once", async () => {
    const chapters = [{ path: "a.xhtml" }, { path: "b.xhtml" }, { path: "a.xhtml" }]

    expect(await listSpinePaths({ chapters })).toEqual(["OEBPS/a.xhtml", "OEBPS/b.xhtml"])
  })

  test.each([
    ["text/a.xhtml", "Text\\A.xhtml"],
    ["thé & café.xhtml", "th%C3%A9%20%26%20caf%C3%A9.xhtml"],
    ["note #1.xhtml", "note #1.xhtml"],
    ["a.xhtml", "a.xhtml#start"],
  ])("finds the entry %s by the href %s", async (path, href) => {
    expect(await listSpinePaths({ chapters: [{ path, href }] })).toEqual([`OEBPS/${path}`])
  })

  test("shows the XHTML fallback of a foreign item", async () => {
    const paths = await listSpinePaths({
      chapters: [{ path: "a.pdf", mediaType: "application/pdf" }],
      resources: [{ id: "fallback", path: "a.xhtml", mediaType: "application/xhtml+xml", content: "<p/>" }],
      transformPackage: (xml) => xml.replace('id="chapter-1"', '$& fallback="fallback"'),
    })

    expect(paths).toEqual(["OEBPS/a.xhtml"])
  })

  test("stops at a fallback cycle", async () => {
    const paths = await listSpinePaths({
      chapters: [{ path: "a.pdf", mediaType: "application/pdf" }],
      transformPackage: (xml) => xml.replace('id="chapter-1"', '$& fallback="chapter-1"'),
    })

    expect(paths).toEqual(["OEBPS/a.pdf"])
  })

  test("accepts a reflowable book with a pre-paginated item", async () => {
    const chapters = [{ itemrefAttributes: 'properties="rendition:layout-pre-paginated"' }, "<p>Texte</p>"]

    expect(await listSpinePaths({ chapters })).toHaveLength(2)
  })

  test("ignores encryption of a file that the archive no longer has", async () => {
    const files = { "META-INF/encryption.xml": buildEncryptionXml("OEBPS/removed.xhtml") }

    expect(await listSpinePaths({ files })).toEqual(["OEBPS/chapter-1.xhtml"])
  })
})

test.each([
  ["has an unescaped colon", "One: a.xhtml", "One: a.xhtml"],
  ["starts at the archive's root", "a.xhtml", "OEBPS/a.xhtml"],
])("finds a chapter whose href %s", async (_, path, href) => {
  expect(await listSpinePaths({ chapters: [{ path, href }] })).toEqual([`OEBPS/${path}`])
})

describe("duplicate manifest ids", () => {
  test("keeps both chapters that share an id", async () => {
    const transformPackage = (xml: string) => xml.replaceAll('"chapter-2"', '"chapter-1"')

    expect(await listSpinePaths({ chapters: ["Un", "Deux"], transformPackage })).toEqual([
      "OEBPS/chapter-1.xhtml",
      "OEBPS/chapter-2.xhtml",
    ])
  })

  test("prefers the chapter to an image with its id", async () => {
    const resources = [{ id: "chapter-1", path: "a.png", mediaType: "image/png", content: "image" }]

    expect(await listSpinePaths({ resources })).toEqual(["OEBPS/chapter-1.xhtml"])
  })
})
