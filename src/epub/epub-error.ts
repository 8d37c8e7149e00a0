export type LimitName = "archive_size" | "uncompressed_size" | "entry_count" | "document_size" | "element_depth"

export type EpubErrorCode =
  | "invalid_archive"
  | "missing_package"
  | "fixed_layout"
  | "drm_protected"
  | "no_text"
  | "invalid_encoding"
  | "limit_exceeded"

export class EpubError extends Error {
  /** The exceeded limit, when `code` is "limit_exceeded". */
  readonly limit: LimitName | null

  constructor(
    readonly code: EpubErrorCode,
    message: string,
    options?: ErrorOptions & { limit?: LimitName },
  ) {
    super(message, options)
    this.name = "EpubError"
    this.limit = options?.limit ?? null
  }
}
