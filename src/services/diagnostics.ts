import type { Unsubscribe } from "./subscription"

export type ErrorClass =
  "Error" | "TypeError" | "RangeError" | "ReferenceError" | "SyntaxError" | "EngineError" | "other"

export type CrashSource = "global_handler" | "error_boundary"

/** A location in the JavaScript bundle, which the release's source map resolves. */
export interface StackPosition {
  line: number
  column: number
}

/** A closed union without free text, so that no event can hold book text, a title, a file name or an identifier. */
export type DiagnosticEvent =
  | { name: "book_imported" }
  | { name: "import_failed" }
  | { name: "translation_finished" }
  | {
      name: "translation_failed"
      code: "too_many_errors" | "engine_failure" | "unsupported_pair" | "insufficient_storage" | "storage_failure"
    }
  | { name: "book_exported"; mode: "translation" | "bilingual" }
  | { name: "pro_purchased" }
  | { name: "crash"; source: CrashSource; errorClass: ErrorClass; stack: StackPosition[] }

export interface Diagnostics {
  /** Never throws, and never delays the caller. */
  recordEvent(event: DiagnosticEvent): void
  /** Drops the events that were recorded but not sent yet. */
  discardQueuedEvents(): void
  /** Fires for each error that reaches the global handler. The error itself is never sent. */
  onUncaughtError(listener: (error: unknown) => void): Unsubscribe
}
