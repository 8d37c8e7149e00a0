import { buildEpub, type EpubOptions, FRENCH_PARAGRAPH, PNG_BYTES } from "@dev/testing/build-epub"
import { openTestPublication } from "@dev/testing/open-epub"
import { createTimeSlicer } from "../time-slicing"
import { findCoverEntry } from "./cover"

const IMAGE = { path: "images/a.png", mediaType: "image/png", content: PNG_BYTES }
const TEXT = `<p>${FRENCH_PARAGRAPH.repeat(2)}</p>`
const SVG_WRAPPER = '<svg xmlns="http://www.w3.org/2000/svg"><image xlink:href="images/a.png"/></svg>'

async function findCoverPath(options: EpubOptions) {
  const yieldIfDue = createTimeSlicer()
  const publication = await openTestPublication(await buildEpub({ resources: [IMAGE], ...options }))
  return (await findCoverEntry(publication, yieldIfDue))?.path
}

test.each<[string, EpubOptions]>([
  ["the cover-image property", { resources: [{ ...IMAGE, properties: "cover-image" }] }],
  ["a meta element with its id", { metadata: '<meta name="cover" content="resource-1"/>' }],
  ["a meta element with its href", { metadata: '<meta name="cover" content="images/a.png"/>' }],
  ["the guide", { guide: '<reference type="cover" href="images/a.png"/>' }],
  [
    "a page in the guide",
    { chapters: [TEXT, '<img src="images/a.png"/>'], guide: '<reference type="cover" href="chapter-2.xhtml"/>' },
  ],
  ["a meta element with its path from the root", { metadata: '<meta name="cover" content="OEBPS/images/a.png"/>' }],
  ["a meta element with its file name", { metadata: '<meta name="cover" content="a.png"/>' }],
  ["a capitalized meta name", { metadata: '<meta name="Cover" content="resource-1"/>' }],
  ["a capitalized guide type", { guide: '<reference type="Cover" href="images/a.png"/>' }],
  ["Microsoft Reader's guide type", { guide: '<reference type="other.ms-coverimage-standard" href="images/a.png"/>' }],
  [
    "a page in the guide that also shows the title",
    {
      chapters: [TEXT, '<img src="images/a.png"/><p>Le Voyage extraordinaire, par Claire Martin</p>'],
      guide: '<reference type="cover" href="chapter-2.xhtml"/>',
    },
  ],
  ["a page that is named as a cover", { chapters: [TEXT, { path: "cover.xhtml", body: '<img src="images/a.png"/>' }] }],
  ["its id", { resources: [{ ...IMAGE, id: "Cover.png" }] }],
  ["an SVG on the first page", { chapters: [SVG_WRAPPER, TEXT] }],
  [
    "an SVG file that wraps it",
    {
      resources: [
        IMAGE,
        { path: "a.svg", mediaType: "image/svg+xml", content: SVG_WRAPPER, properties: "cover-image" },
      ],
    },
  ],
])("finds the cover by %s", async (_, options) => {
  expect(await findCoverPath(options)).toBe("OEBPS/images/a.png")
})

test("finds an image that is named as a cover but missing from the manifest", async () => {
  expect(await findCoverPath({ files: { "OEBPS/cover.png": PNG_BYTES } })).toBe("OEBPS/cover.png")
})

test.each<[string, EpubOptions]>([
  ["an illustration in the first chapter", { chapters: [`<img src="images/a.png"/>${TEXT}`] }],
  ["the back cover", { resources: [{ ...IMAGE, id: "back-cover" }] }],
  ["a declared image that is missing", { resources: [{ ...IMAGE, content: undefined, properties: "cover-image" }] }],
])("does not take %s as the cover", async (_, options) => {
  expect(await findCoverPath(options)).toBeUndefined()
})
