import type { TFunction } from "i18next"
import type { Book } from "@/db/book-repository"
import { importBook } from "@/domain/library/import-book"
import { findDuplicateBook, hasLowStorage, REQUIRED_STORAGE_FACTOR } from "@/domain/library/import-checks"
import { ImportError } from "@/domain/library/import-error"
import type { Runtime } from "@/domain/runtime"
import { resolveDefaultTargetLang } from "@/domain/translation/default-language"
import { confirmAction, showMessage } from "@/features/common/show-alert"
import type { AlertButton } from "@/services/alerts"
import type { PickedDocument } from "@/services/document-picker"
import { describeImportFailures, type ImportFailure } from "./import-messages"

interface ImportFlow {
  runtime: Runtime
  t: TFunction
  formatFileSize: (sizeBytes: number) => string
  /** The user chose the existing book instead of a second copy. */
  onOpenBook: (book: Book) => void
  /** A document was imported, skipped or rejected. */
  onDocumentSettled: () => void
}

async function confirmDuplicate(flow: ImportFlow, document: PickedDocument, isOnlyDocument: boolean): Promise<boolean> {
  const { runtime, t } = flow
  const duplicate = await findDuplicateBook(runtime, document)
  if (!duplicate) return true

  const copyButton = { id: "copy", label: t("library.import.duplicate.addCopy") }
  const buttons: AlertButton<string>[] = isOnlyDocument
    ? [
        { id: "cancel", label: t("common.cancel"), style: "cancel" },
        copyButton,
        { id: "open", label: t("library.import.duplicate.open") },
      ]
    : [{ id: "cancel", label: t("library.import.duplicate.skip"), style: "cancel" }, copyButton]
  const choice = await runtime.alerts.showAlert({
    title: t("library.import.duplicate.title"),
    message: t("library.import.duplicate.message", { title: duplicate.title }),
    buttons,
  })
  if (choice === "open") flow.onOpenBook(duplicate)
  return choice === "copy"
}

async function confirmLowStorage(
  { runtime, t, formatFileSize }: ImportFlow,
  document: PickedDocument,
): Promise<boolean> {
  if (!(await hasLowStorage(runtime, document))) return true
  const size = formatFileSize(document.sizeBytes * REQUIRED_STORAGE_FACTOR)
  return confirmAction(runtime, {
    title: t("library.import.lowStorage.title"),
    message: t("library.import.lowStorage.message", { name: document.name, size }),
    confirmLabel: t("library.import.lowStorage.confirm"),
  })
}

async function reportProblems({ runtime, t }: ImportFlow, books: Book[], failures: ImportFailure[]): Promise<void> {
  const notices = books
    .filter(({ unreadableHrefs }) => unreadableHrefs.length > 0)
    .map(({ title, unreadableHrefs }): { title: string; message: string } => ({
      title: t("library.import.unreadableChapters.title", { count: unreadableHrefs.length }),
      message: t("library.import.unreadableChapters.message", { title }),
    }))
  if (failures.length > 0) notices.push(describeImportFailures(t, failures))
  for (const notice of notices) await showMessage(runtime, notice)
}

/**
 * Imports `documents` in order and releases each. Problems are reported at the end, so that one rejected file does not
 * hold up the others. Resolves with the added books.
 */
export async function importDocuments(flow: ImportFlow, documents: PickedDocument[]): Promise<Book[]> {
  const { runtime } = flow
  const books: Book[] = []
  const failures: ImportFailure[] = []
  for (const document of documents) {
    try {
      const isConfirmed =
        (await confirmDuplicate(flow, document, documents.length === 1)) && (await confirmLowStorage(flow, document))
      if (isConfirmed) {
        books.push(await importBook(runtime, document, { targetLang: await resolveDefaultTargetLang(runtime) }))
      }
    } catch (error) {
      failures.push({ fileName: document.name, error: error instanceof ImportError ? error : new ImportError(error) })
    }
    // A copy that cannot be deleted must not stop the remaining imports.
    await runtime.documentPicker.releaseDocument(document).catch(() => undefined)
    flow.onDocumentSettled()
  }
  await reportProblems(flow, books, failures)
  return books
}
