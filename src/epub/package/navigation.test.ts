import { buildEpub, buildXhtml, type EpubOptions } from "@dev/testing/build-epub"
import { openTestPublication } from "@dev/testing/open-epub"
import { createTimeSlicer } from "../time-slicing"
import { readNavigation } from "./navigation"

const CHAPTER_PATH = "OEBPS/chapter-1.xhtml"
const NESTED_CONTENTS = [
  { label: "Première partie", depth: 0, path: null },
  { label: "Le départ", depth: 1, path: CHAPTER_PATH, fragment: "start" },
  { label: "Fin", depth: 0, path: CHAPTER_PATH, fragment: null },
]

async function parseNavigation(options: EpubOptions) {
  const yieldIfDue = createTimeSlicer()
  const { packageDocument } = await openTestPublication(await buildEpub(options))
  return readNavigation(packageDocument, yieldIfDue)
}

test("flattens a nested nav document in another directory", async () => {
  const content = buildXhtml(`<nav epub:type="toc"><ol>
    <li><span>Première partie</span><ol><li><a href="../chapter-1.xhtml#start">Le <em>départ</em></a></li></ol></li>
    <li><a href="../chapter-1.xhtml">Fin</a></li></ol></nav>`)

  const { contents } = await parseNavigation({
    navigation: "none",
    resources: [{ path: "nav/toc.xhtml", mediaType: "application/xhtml+xml", properties: "nav", content }],
  })

  expect(contents).toMatchObject(NESTED_CONTENTS)
})

test("flattens a nested NCX with a namespace prefix", async () => {
  const ncx = `<n:ncx><n:navMap><n:navPoint><n:navLabel><n:text>Première partie</n:text></n:navLabel>
    <n:navPoint><n:navLabel><n:text><![CDATA[Le départ]]></n:text></n:navLabel><n:content src="chapter-1.xhtml#start"/></n:navPoint>
    </n:navPoint><n:navPoint><n:navLabel><n:text>Fin</n:text></n:navLabel><n:content src="chapter-1.xhtml"/></n:navPoint>
    </n:navMap></n:ncx>`

  const { contents } = await parseNavigation({ version: 2, files: { "OEBPS/toc.ncx": ncx } })

  expect(contents).toMatchObject(NESTED_CONTENTS)
})

test("uses the NCX when the nav document has no contents", async () => {
  const { contents } = await parseNavigation({ navigation: "both", files: { "OEBPS/nav.xhtml": buildXhtml("") } })

  expect(contents).toMatchObject([{ label: "Chapitre 1", path: CHAPTER_PATH }])
})

test.each([
  ["Pierre & Jean&nbsp;II", "Pierre & Jean\u00a0II"],
  ["<ruby>草<rp>(</rp><rt>くさ</rt><rp>)</rp></ruby>枕", "草枕"],
  ["I<br/>Le\n  départ", "I Le départ"],
  ['<img src="a.png" alt="Carte"/>', "Carte"],
])("reads the label %s", async (title, expectedLabel) => {
  expect((await parseNavigation({ chapters: [{ title }] })).contents[0].label).toBe(expectedLabel)
})

test("collects the labels of headings, landmarks, the NCX and the guide", async () => {
  const nav = buildXhtml(`<nav epub:type="toc"><h2>Sommaire</h2><ol><li><a href="chapter-1.xhtml">Un</a></li></ol></nav>
    <nav epub:type="landmarks"><ol><li><a epub:type="bodymatter" href="chapter-1.xhtml">Début</a></li></ol></nav>`)

  const { labels } = await parseNavigation({
    navigation: "both",
    guide: '<reference type="text" title="Texte" href="chapter-1.xhtml"/>',
    files: { "OEBPS/nav.xhtml": nav },
  })

  expect(labels.filter(Boolean)).toEqual(["Sommaire", "Un", "Début", "Chapitre 1", "Texte"])
})

test("survives lists that nest 5,000 deep", async () => {
  const nav = buildXhtml(`<nav epub:type="toc">${'<ol><li><a href="chapter-1.xhtml">Un</a>'.repeat(5000)}</nav>`)

  expect((await parseNavigation({ files: { "OEBPS/nav.xhtml": nav } })).contents[0].label).toBe("Un")
})
