import type { AppState } from "../app-state"
import { createEmitter, type Unsubscribe } from "../subscription"

export interface EnginePair {
  sourceTag: string
  targetTag: string
}

interface InstallationPoller {
  /** Starts polling a missing pair, or reports one that was missing and is now installed. */
  recordStatus(pair: EnginePair, isInstalled: boolean): void
  onInstalled: (listener: () => void) => Unsubscribe
}

export const POLL_INTERVAL_MS = 2000
/** Pairs take turns, so that the cost of a poll does not grow with the number of missing pairs. */
const MAX_PAIRS_PER_POLL = 8

/** Neither system announces an installed language, and the user may install one outside the app. */
export function createInstallationPoller(
  queryIsInstalled: (pair: EnginePair) => Promise<boolean>,
  appState: Pick<AppState, "isForeground" | "onForegroundChange">,
): InstallationPoller {
  const missingPairs = new Map<string, EnginePair>()
  const installations = createEmitter<void>()
  let isPollScheduled = false

  function schedulePoll(): void {
    if (isPollScheduled || missingPairs.size === 0 || !appState.isForeground()) return
    isPollScheduled = true
    setTimeout(() => void pollPairs(), POLL_INTERVAL_MS)
  }

  async function pollPairs(): Promise<void> {
    for (const pair of [...missingPairs.values()].slice(0, MAX_PAIRS_PER_POLL)) {
      recordStatus(pair, await queryIsInstalled(pair).catch(() => false))
    }
    isPollScheduled = false
    schedulePoll()
  }

  function recordStatus(pair: EnginePair, isInstalled: boolean): void {
    const key = `${pair.sourceTag} ${pair.targetTag}`
    const wasMissing = missingPairs.delete(key)
    if (isInstalled) {
      if (wasMissing) installations.emit()
      return
    }
    missingPairs.set(key, pair)
    schedulePoll()
  }

  appState.onForegroundChange(schedulePoll)
  return { recordStatus, onInstalled: installations.subscribe }
}
