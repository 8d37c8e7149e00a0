import { billing, translationEngine } from "../dev-fakes"
import { FakeAppState } from "../fakes/fake-app-state"
import { FakeSpeech } from "../fakes/fake-speech"

const FAKE_SETTINGS_KEY = "twinleaf.fakeSettings"

const speech = new FakeSpeech()

export const previewFakes = { translationEngine, billing, speech, appState: new FakeAppState() }

export type FakeSettings = { [Name in keyof typeof previewFakes]?: Partial<(typeof previewFakes)[Name]["settings"]> }

export function configureFakes(settings: FakeSettings): void {
  previewFakes.translationEngine.configure(settings.translationEngine ?? {})
  previewFakes.billing.configure(settings.billing ?? {})
  previewFakes.speech.configure(settings.speech ?? {})
  previewFakes.appState.configure(settings.appState ?? {})
}

function saveFakeSettings(): void {
  const settings = { translationEngine: translationEngine.settings, billing: billing.settings, speech: speech.settings }
  localStorage.setItem(FAKE_SETTINGS_KEY, JSON.stringify(settings))
}

/** A reload stands for a relaunch, after which the store account and the installed languages are unchanged. */
export function connectFakesToBrowser(): void {
  configureFakes(JSON.parse(localStorage.getItem(FAKE_SETTINGS_KEY) ?? "{}") as FakeSettings)
  for (const fake of [translationEngine, billing, speech]) fake.onSettingsChange(saveFakeSettings)
  document.addEventListener("visibilitychange", () =>
    previewFakes.appState.configure({ isForeground: !document.hidden }),
  )
}
