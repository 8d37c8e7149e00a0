import type { Diagnostics } from "@/services/diagnostics"
import type { DomainContext } from "../domain-context"
import { loadPreferences } from "../preferences"

/** The runtime's only route to the sender. It reads the preference for each event, so an opt-out applies at once. */
export function applyOptOut(context: Pick<DomainContext, "database" | "diagnostics">): Diagnostics {
  return {
    recordEvent(event) {
      loadPreferences(context)
        .then(({ isDiagnosticsEnabled }) => isDiagnosticsEnabled && context.diagnostics.recordEvent(event))
        // An unreadable preference may be an opt-out, so the event is dropped.
        .catch(() => undefined)
    },
    discardQueuedEvents: () => context.diagnostics.discardQueuedEvents(),
    onUncaughtError: (listener) => context.diagnostics.onUncaughtError(listener),
  }
}
