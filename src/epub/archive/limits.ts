import { EpubError, type LimitName } from "../epub-error"

const MEGABYTE = 1024 * 1024

/** Sizes are in bytes. The content parser enforces the element depth. */
export const ARCHIVE_LIMITS = {
  archive_size: 300 * MEGABYTE,
  uncompressed_size: 1024 * MEGABYTE,
  entry_count: 20_000,
  document_size: 32 * MEGABYTE,
} satisfies Partial<Record<LimitName, number>>

export function assertWithinLimit(limit: keyof typeof ARCHIVE_LIMITS, value: number): void {
  if (value <= ARCHIVE_LIMITS[limit]) return
  throw new EpubError("limit_exceeded", `${limit} ${value} exceeds the limit ${ARCHIVE_LIMITS[limit]}`, { limit })
}
