import JSZip from "jszip"
import covers from "./covers/covers.generated.json"
import { getSampleStory } from "./sample-books"
import {
  CONTAINER_XML,
  getChapterPath,
  getIllustrationPath,
  MODIFIED_TIMESTAMP,
  renderChapter,
  renderNavigation,
  renderPackage,
  renderStylesheet,
} from "./sample-documents"
import type { SampleBook } from "./sample-types"

// Directory entries and default dates take the current time, which would change the bytes on every build.
const ENTRY_OPTIONS = { date: new Date(MODIFIED_TIMESTAMP), createFolders: false }

export function buildSampleEpub(sample: Pick<SampleBook, "id">): Promise<Uint8Array> {
  const story = getSampleStory(sample.id)
  const zip = new JSZip()
  zip.file("mimetype", "application/epub+zip", { ...ENTRY_OPTIONS, compression: "STORE" })
  zip.file("META-INF/container.xml", CONTAINER_XML, ENTRY_OPTIONS)
  zip.file("EPUB/package.opf", renderPackage(story), ENTRY_OPTIONS)
  zip.file("EPUB/nav.xhtml", renderNavigation(story), ENTRY_OPTIONS)
  zip.file("EPUB/style.css", renderStylesheet(story), ENTRY_OPTIONS)
  zip.file("EPUB/cover.png", covers[sample.id], { ...ENTRY_OPTIONS, base64: true })
  story.chapters.forEach((chapter, index) => {
    zip.file(`EPUB/${getChapterPath(index)}`, renderChapter(story, chapter, index), ENTRY_OPTIONS)
    if (chapter.illustration) zip.file(`EPUB/${getIllustrationPath(index)}`, chapter.illustration.svg, ENTRY_OPTIONS)
  })
  return zip.generateAsync({ type: "uint8array", compression: "DEFLATE" })
}
