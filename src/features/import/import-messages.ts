import type { TFunction } from "i18next"
import type { ImportError } from "@/domain/library/import-error"
import { ARCHIVE_LIMITS } from "@/epub/archive/limits"
import { MAX_ELEMENT_DEPTH } from "@/epub/content/tree-builder"
import type { LimitName } from "@/epub/epub-error"

/** In the unit that each message names. */
const DISPLAYED_LIMITS: Record<LimitName, number> = {
  archive_size: ARCHIVE_LIMITS.archive_size / 1024 ** 2,
  uncompressed_size: ARCHIVE_LIMITS.uncompressed_size / 1024 ** 3,
  entry_count: ARCHIVE_LIMITS.entry_count,
  document_size: ARCHIVE_LIMITS.document_size / 1024 ** 2,
  element_depth: MAX_ELEMENT_DEPTH,
}

export interface ImportFailure {
  fileName: string
  error: Pick<ImportError, "code" | "limit">
}

function describeImportError(t: TFunction, { code, limit }: ImportFailure["error"]): string {
  if (code !== "limit_exceeded") return t(`library.import.errors.${code}`)
  const limitName = limit ?? "archive_size"
  return t(`library.import.limits.${limitName}`, { limit: DISPLAYED_LIMITS[limitName] })
}

/** One alert for all the failures of a pick. */
export function describeImportFailures(t: TFunction, failures: ImportFailure[]): { title: string; message: string } {
  const [firstFailure] = failures
  if (firstFailure && failures.length === 1) {
    return {
      title: t("library.import.failed", { name: firstFailure.fileName }),
      message: describeImportError(t, firstFailure.error),
    }
  }
  return {
    title: t("library.import.failedCount", { total: failures.length }),
    message: failures.map(({ fileName, error }) => `${fileName}\n${describeImportError(t, error)}`).join("\n\n"),
  }
}
