import type { StorageErrorCode } from "../storage-errors"

type ExportErrorCode = StorageErrorCode | "cancelled" | "not_translated" | "file_missing"

export class ExportError extends Error {
  constructor(
    readonly code: ExportErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options)
    this.name = "ExportError"
  }
}
