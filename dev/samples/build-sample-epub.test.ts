import { XMLValidator } from "fast-xml-parser"
import JSZip from "jszip"
import { buildSampleEpub } from "./build-sample-epub"
import { SAMPLE_BOOKS } from "./sample-books"

test.each(SAMPLE_BOOKS)("the $id book has well-formed documents", async (sample) => {
  const zip = await JSZip.loadAsync(await buildSampleEpub(sample))
  const entries = zip.file(/\.(xhtml|opf|xml|svg)$/)
  expect(entries.length).toBeGreaterThanOrEqual(5)
  for (const entry of entries) expect(XMLValidator.validate(await entry.async("string"))).toBe(true)
})

test("the bytes do not depend on the current time", async () => {
  const expected = await buildSampleEpub({ id: "fr" })
  jest.useFakeTimers({ now: new Date("2040-06-01"), doNotFake: ["setImmediate", "nextTick"] })
  const actual = await buildSampleEpub({ id: "fr" }).finally(() => jest.useRealTimers())
  expect(actual).toEqual(expected)
})
