import { billing, translationEngine } from "../dev-fakes"
import type { ConfigurableFake } from "../fakes/configurable-fake"

export interface ScenarioGroup {
  title: string
  scenarios: { title: string; isActive: () => boolean; apply: () => void }[]
}

function createGroup<Settings extends object>(
  title: string,
  fake: ConfigurableFake<Settings>,
  settingsByTitle: Record<string, Partial<Settings>>,
): ScenarioGroup {
  const scenarios = Object.entries(settingsByTitle).map(([scenarioTitle, settings]) => ({
    title: scenarioTitle,
    isActive: () => JSON.stringify({ ...fake.settings, ...settings }) === JSON.stringify(fake.settings),
    apply: () => fake.configure(settings),
  }))
  return { title, scenarios }
}

export const ENGINE_SCENARIO_GROUPS = [
  createGroup("Languages", translationEngine, {
    Installed: { pairStatus: "installed", missingLanguages: [] },
    Missing: { pairStatus: "downloadable", downloadDelayMs: 4000 },
    "Download never ends": { pairStatus: "downloadable", downloadDelayMs: null },
    Unsupported: { pairStatus: "unsupported" },
  }),
  createGroup("Speed", translationEngine, {
    Instant: { delayMs: 0, charactersPerSecond: null },
    "300 ms a batch": { delayMs: 300, charactersPerSecond: null },
    "1,000 characters/s": { delayMs: 0, charactersPerSecond: 1000 },
  }),
  createGroup("Failures", translationEngine, {
    None: { failingTexts: [], failureCode: null },
    "Passages with a “?”": { failingTexts: ["?"], failureCode: null },
    Everything: { failingTexts: [], failureCode: "engine_failure" },
  }),
  createGroup("Provider", translationEngine, { Apple: { provider: "apple" }, Google: { provider: "google" } }),
]

export const BILLING_SCENARIO_GROUPS = [
  createGroup("Account", billing, { Free: { isOwned: false }, "Owns Pro": { isOwned: true } }),
  createGroup("Purchase outcome", billing, {
    Success: { purchaseOutcome: "success" },
    Cancelled: { purchaseOutcome: "cancelled" },
    Pending: { purchaseOutcome: "pending" },
    Error: { purchaseOutcome: "error" },
  }),
  createGroup("Connection", billing, {
    Normal: { isReachable: true, delayMs: 400 },
    Slow: { isReachable: true, delayMs: 20_000 },
    Unreachable: { isReachable: false },
  }),
]
