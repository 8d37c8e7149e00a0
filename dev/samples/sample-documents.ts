import type { SampleChapter, SampleStory } from "./sample-types"

export const MODIFIED_TIMESTAMP = "2026-01-01T00:00:00Z"

export const CONTAINER_XML = `<?xml version="1.0" encoding="UTF-8"?>
<container version="1.0" xmlns="urn:oasis:names:tc:opendocument:xmlns:container">
<rootfiles><rootfile full-path="EPUB/package.opf" media-type="application/oebps-package+xml"/></rootfiles>
</container>`

const BASE_CSS = `h1 { font-size: 1.5em; line-height: 1.25; margin: 1em 0; }
p { margin: 0 0 0.8em; }
figure { margin: 1.2em 0; text-align: center; }
img { max-width: 100%; }
figcaption, aside { font-size: 0.85em; }
a.noteref { font-size: 0.7em; line-height: 0; vertical-align: super; text-decoration: none; }
`

const VERTICAL_CSS = `html { -epub-writing-mode: vertical-rl; writing-mode: vertical-rl; }
`

export function getChapterPath(chapterIndex: number): string {
  return `chapter-${chapterIndex + 1}.xhtml`
}

export function getIllustrationPath(chapterIndex: number): string {
  return `illustration-${chapterIndex + 1}.svg`
}

export function renderStylesheet(story: SampleStory): string {
  return story.language === "ja" ? BASE_CSS + VERTICAL_CSS : BASE_CSS
}

function renderXhtml({ language }: SampleStory, title: string, body: string): string {
  const direction = language === "ar" ? "rtl" : "ltr"
  return `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE html>
<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops" lang="${language}" xml:lang="${language}" dir="${direction}">
<head><title>${title}</title><link rel="stylesheet" type="text/css" href="style.css"/></head>
<body>
${body}
</body>
</html>`
}

export function renderChapter(story: SampleStory, chapter: SampleChapter, chapterIndex: number): string {
  const [title] = chapter.title
  const blocks = chapter.paragraphs.map(([source]) => `<p>${source}</p>`)
  if (chapter.illustration) {
    const image = `<img src="${getIllustrationPath(chapterIndex)}" alt=""/>`
    blocks.splice(1, 0, `<figure>${image}<figcaption>${chapter.illustration.caption[0]}</figcaption></figure>`)
  }
  if (chapter.footnote) blocks.push(`<aside epub:type="footnote" id="note"><p>${chapter.footnote[0]}</p></aside>`)
  return renderXhtml(story, title, `<section epub:type="chapter">\n<h1>${title}</h1>\n${blocks.join("\n")}\n</section>`)
}

export function renderNavigation(story: SampleStory): string {
  const items = story.chapters.map(({ title }, index) => `<li><a href="${getChapterPath(index)}">${title[0]}</a></li>`)
  return renderXhtml(story, story.title[0], `<nav epub:type="toc"><ol>\n${items.join("\n")}\n</ol></nav>`)
}

export function renderPackage(story: SampleStory): string {
  const items = story.chapters.flatMap(({ illustration }, index) => [
    `<item id="chapter-${index}" href="${getChapterPath(index)}" media-type="application/xhtml+xml"/>`,
    ...(illustration
      ? [`<item id="illustration-${index}" href="${getIllustrationPath(index)}" media-type="image/svg+xml"/>`]
      : []),
  ])
  const itemReferences = story.chapters.map((_chapter, index) => `<itemref idref="chapter-${index}"/>`)
  const pageProgression = story.language === "ar" || story.language === "ja" ? "rtl" : "ltr"
  return `<?xml version="1.0" encoding="UTF-8"?>
<package xmlns="http://www.idpf.org/2007/opf" version="3.0" unique-identifier="book-id" xml:lang="${story.language}">
<metadata xmlns:dc="http://purl.org/dc/elements/1.1/">
<dc:identifier id="book-id">urn:twinleaf:sample:${story.language}</dc:identifier>
<dc:title>${story.title[0]}</dc:title>
<dc:creator>${story.author}</dc:creator>
<dc:description>${story.description[0]}</dc:description>
<dc:language>${story.language}</dc:language>
<meta property="dcterms:modified">${MODIFIED_TIMESTAMP}</meta>
</metadata>
<manifest>
<item id="nav" href="nav.xhtml" media-type="application/xhtml+xml" properties="nav"/>
<item id="cover" href="cover.png" media-type="image/png" properties="cover-image"/>
<item id="style" href="style.css" media-type="text/css"/>
${items.join("\n")}
</manifest>
<spine page-progression-direction="${pageProgression}">
${itemReferences.join("\n")}
</spine>
</package>`
}
