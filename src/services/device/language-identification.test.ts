import { identifyFromSamples } from "./language-identification"

const getHypotheses = async (sample) => [{ tag: sample.startsWith("e") ? "en" : "fr", confidence: 1 }]

it("averages the confidence over the samples", async () => {
  const text = "e".repeat(200) + "f".repeat(1800)
  expect(await identifyFromSamples(text, getHypotheses)).toEqual({ tag: "fr", confidence: expect.closeTo(0.9) })
})

it("takes ten samples of 200 code points from a long text", async () => {
  const samples = []
  await identifyFromSamples("𠮷".repeat(5001), async (sample) => {
    samples.push(sample)
    return []
  })
  expect(samples).toEqual(Array(10).fill("𠮷".repeat(200)))
})

it("reports empty text as undetermined", async () => {
  expect(await identifyFromSamples("", getHypotheses)).toEqual({ tag: "und", confidence: 0 })
})
