import { createEmitter, type Unsubscribe } from "@/services/subscription"
import { waitForDelay } from "@/services/timers"

/** A fake whose whole behaviour is one JSON-serializable object, so that a caller can persist and restore it. */
export class ConfigurableFake<Settings extends object> {
  settings: Readonly<Settings>
  private readonly settingsChanges = createEmitter<Settings>()

  constructor(settings: Settings) {
    this.settings = settings
  }

  configure(changes: Partial<Settings>): void {
    this.settings = { ...this.settings, ...changes }
    this.settingsChanges.emit(this.settings)
  }

  /** Also fires when the fake changes its own settings, as after a purchase or a download. */
  onSettingsChange(listener: (settings: Settings) => void): Unsubscribe {
    return this.settingsChanges.subscribe(listener)
  }
}

/** Uses no timer for 0, so that the default settings also work under fake timers. */
export async function simulateDelay(delayMs: number): Promise<void> {
  if (delayMs > 0) await waitForDelay(delayMs)
}
