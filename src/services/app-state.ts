import type { Unsubscribe } from "./subscription"

export interface AppState {
  /** False only in the background: the app switcher and system sheets count as foreground. */
  isForeground(): boolean
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe
  /** The screen stays on while any `tag` is active. */
  setKeepAwake(tag: "translation" | "speech", isActive: boolean): void
}
