import { useMutation } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"
import { showToast } from "@/components/toast"
import { type Book, findBook } from "@/db/book-repository"
import { getStorageErrorCode } from "@/domain/storage-errors"
import {
  cancelLanguageWait,
  pauseTranslation,
  requestLanguageDownload,
  retranslateBook,
  retryFailedSegments,
  startTranslation,
} from "@/domain/translation/translation-commands"
import { confirmAction } from "@/features/common/show-alert"
import { useOpenExport } from "@/features/export/use-open-export"
import { openReader } from "@/features/library/book-navigation"
import { useLanguageName } from "@/i18n/language-names"
import { useFormatters } from "@/i18n/use-formatters"
import { EngineError } from "@/services/translation-engine"
import { useRuntime } from "@/store/runtime-context"
import { markDownloadRequested } from "./language-downloads"
import type { BookAction } from "./translation-state"

type JobAction = Exclude<BookAction, "read" | "export">

/** Returns a function that runs one of the book's actions, with the confirmation that it needs. */
export function useBookCommands(book: Book): (action: BookAction) => void {
  const { t } = useTranslation()
  const { formatFileSize } = useFormatters()
  const getLanguageName = useLanguageName()
  const runtime = useRuntime()
  const openExport = useOpenExport()
  const { languageDownloadSizeBytes } = runtime.translationEngine

  async function offerDownload(): Promise<void> {
    // Without a size, the system shows its own confirmation.
    if (languageDownloadSizeBytes === null) return requestLanguageDownload(runtime, book.id)
    const isConfirmed = await confirmAction(runtime, {
      title: t("bookDetail.download.title"),
      message: t("bookDetail.download.message", {
        source: getLanguageName(book.sourceLang),
        target: getLanguageName(book.targetLang),
        size: formatFileSize(languageDownloadSizeBytes),
      }),
      confirmLabel: t("bookDetail.download.confirm"),
      cancelLabel: t("bookDetail.download.decline"),
    })
    if (!isConfirmed) return
    await requestLanguageDownload(runtime, book.id)
    markDownloadRequested(book)
  }

  async function queueJob(command: typeof startTranslation): Promise<void> {
    await command(runtime, book.id)
    if (languageDownloadSizeBytes === null) return
    if ((await findBook(runtime.database, book.id))?.status === "waiting_language") await offerDownload()
  }

  async function confirmRetranslation(): Promise<void> {
    const isConfirmed = await confirmAction(runtime, {
      title: t("bookDetail.retranslate.title"),
      message: t("bookDetail.retranslate.message"),
      confirmLabel: t("bookDetail.actions.retranslate"),
      isDestructive: true,
    })
    if (isConfirmed) await queueJob(retranslateBook)
  }

  const jobCommands: Record<JobAction, () => Promise<void>> = {
    translate: () => queueJob(startTranslation),
    resume: () => queueJob(startTranslation),
    retry: () => queueJob(startTranslation),
    retryFailed: () => queueJob(retryFailedSegments),
    retranslate: confirmRetranslation,
    download: offerDownload,
    pause: () => pauseTranslation(runtime, book.id),
    cancelWait: () => cancelLanguageWait(runtime, book.id),
  }

  const { mutate: runJobCommand } = useMutation({
    mutationFn: (action: JobAction) => jobCommands[action](),
    onError: (error) =>
      showToast(
        t(error instanceof EngineError ? "bookDetail.engineError" : `common.error.${getStorageErrorCode(error)}`),
        "danger",
      ),
  })

  return (action) => {
    if (action === "read") openReader(book.id)
    else if (action === "export") openExport(book.id)
    else runJobCommand(action)
  }
}
