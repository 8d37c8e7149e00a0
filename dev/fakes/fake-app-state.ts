import type { AppState } from "@/services/app-state"
import { createEmitter, type Unsubscribe } from "@/services/subscription"
import { ConfigurableFake } from "./configurable-fake"

interface FakeAppStateSettings {
  isForeground: boolean
}

export class FakeAppState extends ConfigurableFake<FakeAppStateSettings> implements AppState {
  readonly keepAwakeTags = new Set<string>()
  private readonly foregroundChanges = createEmitter<boolean>()

  constructor(settings: Partial<FakeAppStateSettings> = {}) {
    super({ isForeground: true, ...settings })
  }

  override configure(changes: Partial<FakeAppStateSettings>): void {
    const wasForeground = this.isForeground()
    super.configure(changes)
    if (this.isForeground() !== wasForeground) this.foregroundChanges.emit(this.isForeground())
  }

  isForeground(): boolean {
    return this.settings.isForeground
  }

  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.foregroundChanges.subscribe(listener)
  }

  setKeepAwake(tag: string, isActive: boolean): void {
    if (isActive) this.keepAwakeTags.add(tag)
    else this.keepAwakeTags.delete(tag)
  }
}
