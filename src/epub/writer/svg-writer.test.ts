import { exportTestEpub } from "@dev/testing/exported-epub"

const SVG = '<svg xmlns="http://www.w3.org/2000/svg"><title>&name; été</title></svg>'
const INTERNAL_SUBSET = '[<!ENTITY name "Carte">]'

async function exportSvg(content) {
  const epub = await exportTestEpub({ resources: [{ path: "a.svg", mediaType: "image/svg+xml", content }] })
  return epub.readText("OEBPS/a.svg")
}

test("removes the external identifier from an SVG's DOCTYPE, and keeps its entities", async () => {
  const identifier = 'PUBLIC "-//W3C//DTD SVG 1.1//EN" "http://www.w3.org/Graphics/SVG/1.1/DTD/svg11.dtd"'

  const svg = await exportSvg(`<!-- é --><!DOCTYPE svg ${identifier} ${INTERNAL_SUBSET}>${SVG}`)

  expect(svg.replace(/ +/g, " ")).toBe(`<!-- é --><!DOCTYPE svg ${INTERNAL_SUBSET}>${SVG}`)
})

test("copies an SVG without one unchanged", async () => {
  const content = `<!DOCTYPE svg ${INTERNAL_SUBSET}>${SVG}`

  expect(await exportSvg(content)).toBe(content)
})
