import { createSpeechAdapter, getAppleVoiceQuality } from "./speech-adapter"

const OPTIONS = { voice: { id: "amelie", language: "fr-FR" }, rate: 1 }

function createSubject(overrides = {}) {
  const spokenTexts = []
  const speech = createSpeechAdapter({
    maxInputLength: 20,
    listOfflineVoices: async () => [],
    startUtterance(text, { onDone }) {
      spokenTexts.push(text)
      setImmediate(onDone)
    },
    stopUtterances: async () => {},
    ...overrides,
  })
  return { speech, spokenTexts }
}

it.each([
  ["sentence ends", "Il pleut. Elle sort. Fin du jour.", ["Il pleut. Elle sort.", " Fin du jour."]],
  ["spaces", "une phrase sans aucune fin", ["une phrase sans ", "aucune fin"]],
  ["code point boundaries", `あ${"𠮷".repeat(10)}`, [`あ${"𠮷".repeat(9)}`, "𠮷"]],
])("splits text over maxInputLength at %s", async (_boundary, text, expectedTexts) => {
  const { speech, spokenTexts } = createSubject()
  expect(await speech.speakText(text, OPTIONS)).toBe("finished")
  expect(spokenTexts).toEqual(expectedTexts)
})

it("speaks no further utterance after a stop that the system reports as done", async () => {
  const { speech, spokenTexts } = createSubject()
  const outcome = speech.speakText("Il pleut. Elle sort. Fin du jour.", OPTIONS)
  await speech.stopSpeaking()
  expect(await outcome).toBe("stopped")
  expect(spokenTexts).toHaveLength(1)
})

it("rejects when synthesis fails", async () => {
  const { speech } = createSubject({ startUtterance: (_text, { onError }) => onError(new Error("synthesis failed")) })
  await expect(speech.speakText("Fin.", OPTIONS)).rejects.toThrow("synthesis failed")
})

it("orders Apple voices from premium to novelty", async () => {
  const expectedIds = [
    "com.apple.voice.premium.en-US.Zoe",
    "com.apple.voice.enhanced.en-US.Evan",
    "com.apple.voice.compact.en-US.Samantha",
    "com.apple.speech.synthesis.voice.Bells",
  ]
  const voices = [...expectedIds].reverse().map((id) => ({ id, language: "en-US", quality: getAppleVoiceQuality(id) }))
  const { speech } = createSubject({ listOfflineVoices: async () => voices })
  expect((await speech.getOfflineVoices()).map(({ id }) => id)).toEqual(expectedIds)
})
