import { FakeBilling } from "./fakes/fake-billing"
import { FakeDiagnostics } from "./fakes/fake-diagnostics"
import { FakeTranslationEngine } from "./fakes/fake-translation-engine"

/** Slow enough to watch a sample translate and a language arrive. */
export const translationEngine = new FakeTranslationEngine({ delayMs: 300, downloadDelayMs: 4000 })
export const billing = new FakeBilling({ delayMs: 400 })
export const diagnostics = new FakeDiagnostics()
