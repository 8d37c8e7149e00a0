import type { ErrorUtils } from "react-native"
import type { AppState } from "../app-state"
import type { DiagnosticEvent, Diagnostics } from "../diagnostics"
import { createEmitter } from "../subscription"

interface HttpDiagnosticsOptions {
  /** Nothing is sent without it. */
  url: string | undefined
  build: { platform: string; appVersion: string }
  appState: Pick<AppState, "onForegroundChange">
  errorUtils: ErrorUtils
}

const MAX_QUEUED_EVENT_COUNT = 100
/** The time that a crash report gets before the default handler ends the process. */
export const FATAL_ERROR_DELAY_MS = 1500

/** Sends events when the app enters the background or crashes, so that importing and translating make no request. */
export function createHttpDiagnostics({ url, build, appState, errorUtils }: HttpDiagnosticsOptions): Diagnostics {
  const queuedEvents: DiagnosticEvent[] = []
  const uncaughtErrors = createEmitter<unknown>()

  function sendQueuedEvents(): void {
    const events = queuedEvents.splice(0)
    if (!url || events.length === 0) return
    fetch(url, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      credentials: "omit",
      body: JSON.stringify({ ...build, events }),
    }).catch(() => undefined)
  }

  appState.onForegroundChange((isForeground) => {
    if (!isForeground) sendQueuedEvents()
  })

  const defaultHandler = errorUtils.getGlobalHandler()
  errorUtils.setGlobalHandler((error: unknown, isFatal) => {
    uncaughtErrors.emit(error)
    if (url && isFatal) setTimeout(() => defaultHandler(error, isFatal), FATAL_ERROR_DELAY_MS)
    else defaultHandler(error, isFatal)
  })

  return {
    recordEvent(event) {
      if (queuedEvents.length === MAX_QUEUED_EVENT_COUNT) queuedEvents.shift()
      queuedEvents.push(event)
      if (event.name === "crash") sendQueuedEvents()
    },
    discardQueuedEvents() {
      queuedEvents.length = 0
    },
    onUncaughtError: uncaughtErrors.subscribe,
  }
}
