import { buildXhtml, FRENCH_PARAGRAPH } from "@dev/testing/build-epub"
import { exportTestEpub, NAV_PATH, PACKAGE_PATH } from "@dev/testing/exported-epub"

const BODY = `<p id="start">${FRENCH_PARAGRAPH}</p>`
const NCX_PATH = "OEBPS/toc.ncx"

function listLinks(epub, path = NAV_PATH) {
  return epub.findAll(path, "a").map(({ text, attributes }) => [text, attributes.href])
}

function exportWithNav(navBody) {
  return exportTestEpub({ chapters: [BODY], files: { [NAV_PATH]: buildXhtml(navBody) } })
}

function exportWithContents(listItems) {
  return exportWithNav(`<nav epub:type="toc"><ol>${listItems}</ol></nav>`)
}

test("translates the labels", async () => {
  expect(listLinks(await exportTestEpub())).toEqual([["[fr→en] Chapitre 1", "chapter-1.xhtml"]])
})

test("holds both languages in a bilingual export's labels", async () => {
  const epub = await exportTestEpub({}, { mode: "bilingual" })

  expect(listLinks(epub)).toEqual([["Chapitre 1 / [fr→en] Chapitre 1", "chapter-1.xhtml"]])
})

test("creates a nav document from the NCX", async () => {
  expect(listLinks(await exportTestEpub({ version: 2 }))).toEqual([["[fr→en] Chapitre 1", "chapter-1.xhtml"]])
})

test("gives the NCX the translated labels and the export's identifier", async () => {
  const epub = await exportTestEpub({ version: 2 })

  expect(epub.findAll(NCX_PATH, "navlabel")[0].text).toBe("[fr→en] Chapitre 1")
  expect(epub.findAll(NCX_PATH, "meta")[0].attributes.content).toBe(epub.findAll(PACKAGE_PATH, "identifier")[0].text)
})

test("lists the chapter headings when the source has no contents", async () => {
  const epub = await exportTestEpub({ navigation: "none", chapters: [`<h1>Départ</h1>${BODY}`] })

  expect(listLinks(epub)).toEqual([["[fr→en] Départ", "chapter-1.xhtml"]])
})

test("keeps the nesting, and links a heading to its first child", async () => {
  const epub = await exportWithContents(
    '<li><span>I</span><ol><li><a href="chapter-1.xhtml#start">1</a></li></ol></li>',
  )

  expect(epub.findAll(NAV_PATH, "ol")).toHaveLength(2)
  expect(listLinks(epub).map(([, href]) => href)).toEqual(["chapter-1.xhtml#start", "chapter-1.xhtml#start"])
})

test("drops an entry without a document, and a fragment without an element", async () => {
  const epub = await exportWithContents(
    '<li><a href="gone.xhtml">1</a></li><li><a href="chapter-1.xhtml#gone">2</a></li>',
  )

  expect(listLinks(epub)).toEqual([["2", "chapter-1.xhtml"]])
})

test("keeps the page list, and omits an empty list", async () => {
  const epub = await exportWithNav(`<nav epub:type="toc"><ol><li><a href="chapter-1.xhtml">1</a></li></ol></nav>
    <nav epub:type="page-list"><ol><li><a href="chapter-1.xhtml#start">xii</a></li></ol></nav>
    <nav epub:type="landmarks"><ol></ol></nav>`)

  expect(epub.findAll(NAV_PATH, "nav").map(({ attributes }) => attributes.type)).toEqual(["toc", "page-list"])
  expect(listLinks(epub).at(-1)).toEqual(["xii", "chapter-1.xhtml#start"])
})

test("turns the guide into landmarks", async () => {
  const epub = await exportTestEpub({
    version: 2,
    guide: '<reference type="text" title="Début" href="chapter-1.xhtml"/>',
  })

  expect(epub.findAll(NAV_PATH, "a").at(-1)).toMatchObject({
    text: "[fr→en] Début",
    attributes: { type: "bodymatter" },
  })
})

test("keeps a nav document in the spine as a chapter, beside the generated one", async () => {
  const epub = await exportTestEpub({
    transformPackage: (xml) => xml.replace("</spine>", '<itemref idref="nav"/></spine>'),
  })

  const navItems = epub.findAll(PACKAGE_PATH, "item").filter(({ attributes }) => attributes.properties === "nav")
  expect(navItems.map(({ attributes }) => attributes.href)).toEqual(["nav-1.xhtml"])
  expect(listLinks(epub)).toEqual(listLinks(epub, "OEBPS/nav-1.xhtml"))
})
