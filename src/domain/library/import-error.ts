import { EpubError, type EpubErrorCode, type LimitName } from "@/epub/epub-error"
import { getStorageErrorCode, type StorageErrorCode } from "../storage-errors"

type ImportErrorCode = EpubErrorCode | StorageErrorCode

export class ImportError extends Error {
  readonly code: ImportErrorCode
  /** The exceeded limit, when `code` is "limit_exceeded". */
  readonly limit: LimitName | null

  /** A `cause` that is not an EpubError comes from the file storage or the database. */
  constructor(cause: unknown) {
    const code = cause instanceof EpubError ? cause.code : getStorageErrorCode(cause)
    super(`import failed with code ${code}`, { cause })
    this.name = "ImportError"
    this.code = code
    this.limit = cause instanceof EpubError ? cause.limit : null
  }
}
