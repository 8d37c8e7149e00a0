/** A closed union without free text, so that no event can hold book text, a title or a file name. */
export type DiagnosticEvent =
  | { name: "book_imported" }
  | { name: "import_failed" }
  | { name: "translation_finished" }
  | { name: "translation_failed" }
  | { name: "book_exported"; mode: "translation" | "bilingual" }
  | { name: "pro_purchased" }
  | { name: "crash"; source: "global_handler" | "error_boundary" }

export interface Diagnostics {
  /** Never throws, and never delays the caller. */
  recordEvent(event: DiagnosticEvent): void
}
