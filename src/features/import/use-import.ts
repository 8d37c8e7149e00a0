import { useMutation } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"
import { playSuccessHaptic } from "@/components/haptics"
import { showToast } from "@/components/toast"
import type { Book } from "@/db/book-repository"
import { showMessage } from "@/features/common/show-alert"
import { openBookScreen } from "@/features/library/book-navigation"
import { useFormatters } from "@/i18n/use-formatters"
import type { PickedDocument } from "@/services/document-picker"
import { useRuntime } from "@/store/runtime-context"
import { importDocuments } from "./import-documents"
import { recordQueuedDocuments, recordSettledDocument } from "./import-progress"

interface ImportCommands {
  importFromPicker: () => void
  /** For a document that another app opened with this one. */
  importFromUri: (uri: string) => void
}

/** An import continues when the calling screen unmounts. */
export function useImport(): ImportCommands {
  const { t } = useTranslation()
  const { formatFileSize } = useFormatters()
  const runtime = useRuntime()

  function announceBooks(books: Book[]): void {
    const [firstBook] = books
    if (!firstBook) return
    playSuccessHaptic()
    showToast(
      books.length === 1
        ? t("library.import.added", { title: firstBook.title })
        : t("library.import.addedCount", { total: books.length }),
    )
  }

  const { mutate: enqueueDocuments } = useMutation({
    // Mutations of one scope run in series, so only one archive is in memory.
    scope: { id: "import" },
    onMutate: (documents) => recordQueuedDocuments(documents.length),
    mutationFn: (documents: PickedDocument[]) =>
      importDocuments(
        { runtime, t, formatFileSize, onOpenBook: openBookScreen, onDocumentSettled: recordSettledDocument },
        documents,
      ),
    onSuccess: announceBooks,
  })

  const { mutate: requestDocuments, isPending } = useMutation({
    mutationFn: (listDocuments: () => Promise<PickedDocument[]>) => listDocuments(),
    onSuccess: (documents) => enqueueDocuments(documents),
    onError: () =>
      showMessage(runtime, {
        title: t("library.import.unreadableFile.title"),
        message: t("library.import.unreadableFile.message"),
      }),
  })

  return {
    importFromPicker() {
      // The system picker rejects a second request while it is open.
      if (!isPending) requestDocuments(() => runtime.documentPicker.pickDocuments())
    },
    importFromUri: (uri) => requestDocuments(async () => [await runtime.documentPicker.describeDocument(uri)]),
  }
}
