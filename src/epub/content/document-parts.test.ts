import { parseAsXml, prepareSource, wrapBody } from "@dev/testing/content-documents"

const PARAGRAPH = `<p>${"Le train partit. ".repeat(58)}</p>`

async function prepareParts(body) {
  return (await prepareSource(wrapBody(body))).parts
}

test("keeps a document of 100 KB whole", async () => {
  expect(await prepareParts(PARAGRAPH.repeat(100))).toHaveLength(1)
})

test("cuts a long document into parts that concatenate to it", async () => {
  const body = PARAGRAPH.repeat(300)
  const parts = await prepareParts(body)
  expect(parts.map(({ html }) => html).join("")).toBe(body)
  expect(Math.max(...parts.map(({ html }) => html.length))).toBeLessThanOrEqual(75_000)
})

test("cuts before a heading and its anchor", async () => {
  const chapters = Array.from(
    { length: 8 },
    (_, index) => `<a id="c${index}"></a><h2>Titre</h2>${PARAGRAPH.repeat(30)}`,
  )
  for (const { html } of await prepareParts(chapters.join(""))) expect(html).toMatch(/^<a id="c\d"><\/a><h2>/)
})

test("cuts text that only line breaks divide", async () => {
  expect((await prepareParts("Le train partit.<br/>".repeat(10_000))).length).toBeGreaterThan(2)
})

test("makes each part well-formed with its ancestors' tags, without repeating their ids", async () => {
  const parts = await prepareParts(`<section id="a" class="b"><div>${PARAGRAPH.repeat(200)}</div></section>`)
  expect(parts[1].openingTags).toBe('<section class="b"><div>')
  for (const { openingTags, html, closingTags } of parts)
    expect(() => parseAsXml(openingTags + html + closingTags)).not.toThrow()
})

test("continues the numbering of a list", async () => {
  const [first, second] = await prepareParts(`<ol start="5">${`<li>${PARAGRAPH}</li>`.repeat(200)}</ol>`)
  expect(second.openingTags).toBe(`<ol start="${5 + first.segments.length}">`)
})

test("counts segment order across parts, and offsets within each", async () => {
  const [first, second] = await prepareParts(PARAGRAPH.repeat(200))
  expect(second.firstSegmentOrder).toBe(first.segments.length)
  expect(second.segments[0]).toMatchObject({
    order: first.segments.length,
    startOffset: 3,
    textOffset: first.textLength,
  })
})
