import { FRENCH_PARAGRAPH, PNG_BYTES, TEST_IDENTIFIER } from "@dev/testing/build-epub"
import { exportTestEpub, PACKAGE_PATH } from "@dev/testing/exported-epub"

const BODY = `<p>${FRENCH_PARAGRAPH}</p>`

function listTexts(epub, name) {
  return epub.findAll(PACKAGE_PATH, name).map((element) => element.text)
}

function listAttributes(epub, name) {
  return epub.findAll(PACKAGE_PATH, name).map((element) => element.attributes)
}

function findMeta(epub, property) {
  return epub.findAll(PACKAGE_PATH, "meta").find((meta) => meta.attributes.property === property)
}

function listSpineHrefs(epub) {
  const items = listAttributes(epub, "item")
  return listAttributes(epub, "itemref").map(({ idref }) => items.find(({ id }) => id === idref).href)
}

test("declares the target language alone", async () => {
  const epub = await exportTestEpub({}, { mode: "bilingual", targetLang: "de" })

  expect(listTexts(epub, "language")).toEqual(["de"])
})

test("translates the title and appends the suffix", async () => {
  expect(listTexts(await exportTestEpub(), "title")).toEqual(["[fr→en] Le Voyage (Translated)"])
})

test("has its own identifier for each target language, and names the source's", async () => {
  const english = await exportTestEpub()
  const german = await exportTestEpub({}, { targetLang: "de" })

  expect(new Set([...listTexts(english, "identifier"), ...listTexts(german, "identifier"), TEST_IDENTIFIER]).size).toBe(
    3,
  )
  expect(listTexts(english, "source")).toEqual([TEST_IDENTIFIER])
})

test("upgrades EPUB 2 to version 3.0 with a modification time", async () => {
  const epub = await exportTestEpub({ version: 2 })

  expect(listAttributes(epub, "package")).toMatchObject([{ version: "3.0" }])
  expect(findMeta(epub, "dcterms:modified").text).toMatch(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\dZ$/)
})

test("turns EPUB 2 attributes into refinements", async () => {
  const metadata = '<dc:contributor opf:role="ill" opf:file-as="Doré, Gustave">Gustave Doré</dc:contributor>'

  const epub = await exportTestEpub({ version: 2, metadata })

  const [{ id, ...otherAttributes }] = listAttributes(epub, "contributor")
  expect(otherAttributes).toEqual({})
  expect(findMeta(epub, "role")).toMatchObject({ text: "ill", attributes: { refines: `#${id}` } })
  expect(findMeta(epub, "file-as")).toMatchObject({ text: "Doré, Gustave", attributes: { refines: `#${id}` } })
})

test("keeps the one valid publication date", async () => {
  const metadata = `<dc:date opf:event="modification">2020-01-01</dc:date><dc:date>inconnue</dc:date>
    <dc:date>1857-04-12T00:00:00+00:00</dc:date>`

  expect(listTexts(await exportTestEpub({ version: 2, metadata }), "date")).toEqual(["1857-04-12"])
})

test("keeps the series", async () => {
  const metadata = `<meta property="belongs-to-collection" id="c">Voyages</meta>
    <meta refines="#c" property="group-position">2</meta>`

  const epub = await exportTestEpub({ metadata })

  expect([findMeta(epub, "belongs-to-collection").text, findMeta(epub, "group-position").text]).toEqual([
    "Voyages",
    "2",
  ])
})

test("drops empty fields, undeclared vocabularies and the source's writing mode", async () => {
  const metadata = `<dc:rights/><meta property="se:word-count">12</meta>
    <meta name="primary-writing-mode" content="vertical-rl"/>`

  expect((await exportTestEpub({ metadata })).readText(PACKAGE_PATH)).not.toMatch(/dc:rights|word-count|vertical/)
})

test("escapes metadata", async () => {
  expect(listTexts(await exportTestEpub({ author: "Roux &amp; &lt;Fils&gt;" }), "creator")).toEqual(["Roux & <Fils>"])
})

test.each([
  ["ar", "", "rtl"],
  ["en", 'page-progression-direction="rtl"', "ltr"],
])("sets the page progression for targetLang %s", async (targetLang, spineAttributes, expectedDirection) => {
  const epub = await exportTestEpub({ spineAttributes }, { targetLang })

  expect(listAttributes(epub, "spine")[0]["page-progression-direction"]).toBe(expectedDirection)
})

test("marks the cover that EPUB 2 declares with a meta element", async () => {
  const epub = await exportTestEpub({
    version: 2,
    metadata: '<meta name="cover" content="front"/>',
    resources: [{ id: "front", path: "front.png", mediaType: "image/png", content: PNG_BYTES }],
  })

  const cover = listAttributes(epub, "item").find(({ properties }) => properties === "cover-image")
  expect(cover.href).toBe("front.png")
  expect(listAttributes(epub, "meta")).toContainEqual({ name: "cover", content: cover.id })
})

test("declares the properties that a document's content requires", async () => {
  const epub = await exportTestEpub({ chapters: [`${BODY}<p><math><mi>x</mi></math></p>`] })

  expect(listAttributes(epub, "item")[0]).toMatchObject({ href: "chapter-1.xhtml", properties: "mathml" })
})

test("lists a repeated spine item once and a missing one never", async () => {
  const epub = await exportTestEpub({
    chapters: [BODY, BODY, BODY],
    files: { "OEBPS/chapter-2.xhtml": null },
    transformPackage: (xml) => xml.replace("</spine>", '<itemref idref="chapter-1"/></spine>'),
  })

  expect(listSpineHrefs(epub)).toEqual(["chapter-1.xhtml", "chapter-3.xhtml"])
})

test("keeps a non-linear item non-linear", async () => {
  const epub = await exportTestEpub({ chapters: [BODY, { body: BODY, itemrefAttributes: 'linear="no"' }] })

  expect(listAttributes(epub, "itemref").map(({ linear }) => linear)).toEqual([undefined, "no"])
})

test("keeps a pre-paginated item only when it has a viewport", async () => {
  const itemrefAttributes = 'properties="rendition:layout-pre-paginated"'
  const head = '<meta name="viewport" content="width=600, height=800"/>'

  const epub = await exportTestEpub({
    chapters: [BODY, { body: BODY, itemrefAttributes, head }, { body: BODY, itemrefAttributes }],
  })

  const properties = listAttributes(epub, "itemref").map((itemref) => itemref.properties)
  expect(properties).toEqual([undefined, "rendition:layout-pre-paginated", undefined])
})

test("wraps a bitmap in the spine in a document", async () => {
  const epub = await exportTestEpub({
    chapters: [{ path: "map.png", mediaType: "image/png", content: PNG_BYTES }, BODY],
  })

  expect(listSpineHrefs(epub)).toEqual(["map.png.xhtml", "chapter-2.xhtml"])
  expect(epub.findAll("OEBPS/map.png.xhtml", "img")[0].attributes.src).toBe("map.png")
})

test("adds a document that only the guide links to as a normalized, non-linear item", async () => {
  const epub = await exportTestEpub({
    guide: '<reference type="notes" title="Notes" href="notes.html"/>',
    resources: [{ path: "notes.html", mediaType: "text/html", content: "<p>Une note<br>&eacute;crite" }],
  })

  expect(listSpineHrefs(epub)).toEqual(["chapter-1.xhtml", "notes.html"])
  expect(listAttributes(epub, "itemref")[1].linear).toBe("no")
  expect(epub.readText("OEBPS/notes.html")).toContain("Une note<br/>écrite</span></p>")
})
