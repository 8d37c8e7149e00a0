import type { DiagnosticEvent, Diagnostics } from "@/services/diagnostics"
import { createEmitter, type Unsubscribe } from "@/services/subscription"

export class FakeDiagnostics implements Diagnostics {
  readonly events: DiagnosticEvent[] = []
  private readonly uncaughtErrors = createEmitter<unknown>()

  recordEvent(event: DiagnosticEvent): void {
    this.events.push(event)
  }

  discardQueuedEvents(): void {
    this.events.length = 0
  }

  onUncaughtError(listener: (error: unknown) => void): Unsubscribe {
    return this.uncaughtErrors.subscribe(listener)
  }

  emitUncaughtError(error: unknown): void {
    this.uncaughtErrors.emit(error)
  }
}
