import { createFrenchBook, createLocation } from "@dev/testing/reading-tool-fixtures"
import { waitForDelay } from "@/services/timers"
import { ReadAloudPlayer } from "./read-aloud-player"
import { MissingVoiceError } from "./voices"

const CHAPTERS = ["<p>Elle entre enfin. La salle est vide.</p><p>Il pleut.</p>", "<p>La mer monte.</p>"]
const NOTES = { body: "<p>Une note.</p>", itemrefAttributes: 'linear="no"' }

async function createPlayer({ chapters = CHAPTERS, mode = "translation", speech = {}, ...bookOptions } = {}) {
  const { context, book } = await createFrenchBook(chapters, bookOptions)
  context.speech.configure({ utteranceDurationMs: 0, ...speech })
  const locations = []
  const errors = []
  const player = new ReadAloudPlayer(context, {
    book,
    getMode: () => mode,
    getRate: () => 1.5,
    onStatusChange: () => undefined,
    onUtterance: ({ location }) => locations.push(location),
    onError: (error) => errors.push(error),
  })
  const listSpokenTexts = () => context.speech.utterances.map(({ text, voice }) => `${voice.language} ${text}`)
  return { context, player, locations, errors, listSpokenTexts }
}

/** Starts a player whose first sentence lasts until the test ends it. */
async function startPlayer(location) {
  const fixture = await createPlayer({ speech: { utteranceDurationMs: null } })
  const playback = fixture.player.playFrom(location)
  await flushPromises()
  return { ...fixture, playback }
}

const flushPromises = () => waitForDelay(0)

test("speaks the translation sentence by sentence, through to the end of the book", async () => {
  const { player, listSpokenTexts } = await createPlayer()

  await player.playFrom(createLocation())

  expect(listSpokenTexts()).toEqual([
    "en-US [fr→en] Elle entre enfin.",
    "en-US La salle est vide.",
    "en-US [fr→en] Il pleut.",
    "en-US [fr→en] La mer monte.",
  ])
  expect(player.status).toBe("stopped")
})

test.each([
  [true, ["fr-FR La mer monte.", "en-US [fr→en] La mer monte."]],
  [false, ["en-US [fr→en] La mer monte."]],
])("in bilingual mode with isPro %s, speaks %j", async (isPro, expectedTexts) => {
  const { player, listSpokenTexts } = await createPlayer({ mode: "bilingual", isPro })

  await player.playFrom(createLocation(1))

  expect(listSpokenTexts()).toEqual(expectedTexts)
})

test("speaks an untranslated passage in the source language's voice", async () => {
  const { player, listSpokenTexts } = await createPlayer({ isTranslated: false })

  await player.playFrom(createLocation(1))

  expect(listSpokenTexts()).toEqual(["fr-FR La mer monte."])
})

test("speaks a foreign passage in its own voice, or else in the book's", async () => {
  const chapters = ['<p lang="de">Guten Morgen.</p><p lang="la">Alea iacta est.</p>']
  const { player, listSpokenTexts } = await createPlayer({ chapters, isTranslated: false })

  await player.playFrom(createLocation())

  expect(listSpokenTexts()).toEqual(["de-DE Guten Morgen.", "fr-FR Alea iacta est."])
})

test("locates the sentences of a bilingual pair as the reader does", async () => {
  const { player, locations } = await createPlayer({ mode: "bilingual", isPro: true })

  await player.playFrom(createLocation())

  expect(locations.slice(0, 4).map(({ characterOffset }) => characterOffset)).toEqual([0, -18, 1, 26])
})

test("starts with the sentence that contains the location, and stays at that location", async () => {
  const { listSpokenTexts, locations } = await startPlayer(createLocation(0, 0, 30))

  expect(listSpokenTexts()).toEqual(["en-US La salle est vide."])
  expect(locations).toEqual([createLocation(0, 0, 30)])
})

test("skips a non-linear document", async () => {
  const { player, locations } = await createPlayer({ chapters: ["<p>Il pleut.</p>", NOTES, "<p>La mer monte.</p>"] })

  await player.playFrom(createLocation())

  expect(locations).toEqual([createLocation(0), createLocation(2)])
})

test("speaks at the current rate", async () => {
  const { context } = await startPlayer(createLocation())

  expect(context.speech.utterances).toMatchObject([{ rate: 1.5 }])
})

test("pauses at the current sentence", async () => {
  const { player, playback, locations } = await startPlayer(createLocation(0, 1))

  player.pause()
  await playback

  expect(player).toMatchObject({ status: "paused", location: createLocation(0, 1) })
  expect(locations).toHaveLength(1)
})

test("pauses when the system interrupts the speech", async () => {
  const { context, player, playback } = await startPlayer(createLocation())

  await context.speech.stopSpeaking()
  await playback

  expect(player.status).toBe("paused")
})

test("speaks nothing when stopped before the first sentence", async () => {
  const { player, locations } = await createPlayer()

  const playback = player.playFrom(createLocation())
  player.stop()
  await playback

  expect(locations).toEqual([])
  expect(player).toMatchObject({ status: "stopped", location: null })
})

test.each([
  [createLocation(0, 1), 1, createLocation(1)],
  [createLocation(1), -1, createLocation(0, 1)],
  [createLocation(0, 0, 30), -1, createLocation()],
])("skips from %j by %d passage to %j", async (start, direction, expectedLocation) => {
  const { player, locations } = await startPlayer(start)

  void player.skipPassage(direction)
  await flushPromises()

  expect(locations).toEqual([start, expectedLocation])
})

test("keeps the screen awake only while playing", async () => {
  const { context, player } = await startPlayer(createLocation())
  expect(context.appState.keepAwakeTags).toContain("speech")

  player.pause()

  expect(context.appState.keepAwakeTags).not.toContain("speech")
})

test("stops and names the language that has no voice", async () => {
  const { player, errors } = await createPlayer({ mode: "bilingual", isPro: true, speech: { missingVoices: ["fr"] } })

  await player.playFrom(createLocation())

  expect(errors).toEqual([new MissingVoiceError("fr")])
  expect(player.status).toBe("stopped")
})

test("stops and reports a failure of the synthesizer", async () => {
  const { player, errors } = await createPlayer({ speech: { isFailing: true } })

  await player.playFrom(createLocation())

  expect(errors).toHaveLength(1)
  expect(player.status).toBe("stopped")
})
