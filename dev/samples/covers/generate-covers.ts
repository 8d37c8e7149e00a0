// Run with `npm run generate:sample-covers`. Needs the Noto Serif, Noto Serif CJK JP and Noto Naskh Arabic fonts.
// The covers ship as PNG because the SVG decoders on phones cannot load these fonts.
import { writeFileSync } from "node:fs"
import { Resvg } from "@resvg/resvg-js"
import { SAMPLE_BOOKS } from "../sample-books"
import type { SampleBook } from "../sample-types"
import { COVER_DESIGNS } from "./cover-designs"

const OUTPUT_PATH = "dev/samples/covers/covers.generated.json"
const TITLE_MIDDLE_BASELINE = 196
const TITLE_LINE_HEIGHT = 78

function renderCoverSvg({ id, author }: SampleBook): string {
  const { backgroundColor, textColor, accentColor, fontFamily, titleFontSize, titleLines, artwork } = COVER_DESIGNS[id]
  const titleElements = titleLines.map((line, index) => {
    const y = TITLE_MIDDLE_BASELINE + (index - (titleLines.length - 1) / 2) * TITLE_LINE_HEIGHT
    return `<text x="300" y="${y}" font-size="${titleFontSize}" font-weight="700">${line}</text>`
  })
  return `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="858">
<rect width="600" height="858" fill="${backgroundColor}"/>${artwork}
<path d="M240 66h44v2h-44zM316 66h44v2h-44zM300 60l7 7-7 7-7-7z" fill="${accentColor}"/>
<g font-family="${fontFamily}" fill="${textColor}" text-anchor="middle">
${titleElements.join("")}<text x="300" y="796" font-size="32">${author}</text>
</g></svg>`
}

const covers = SAMPLE_BOOKS.map((book) => [
  book.id,
  new Resvg(renderCoverSvg(book)).render().asPng().toString("base64"),
])
writeFileSync(OUTPUT_PATH, `${JSON.stringify(Object.fromEntries(covers), null, 2)}\n`)
