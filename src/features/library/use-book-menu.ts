import { useMutation } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"
import type { Book } from "@/db/book-repository"
import { isExportable } from "@/domain/export/export-records"
import { deleteBook } from "@/domain/library/delete-book"
import { confirmDeletion } from "@/features/common/show-alert"
import { useOpenExport } from "@/features/export/use-open-export"
import type { MenuAction } from "@/services/menu"
import { useRuntime } from "@/store/runtime-context"
import { openBookDetail } from "./book-navigation"

export type ListBookActions = (book: Book) => MenuAction[]

interface BookMenuOptions {
  onRename: (book: Book) => void
  /** Runs after the confirmation and before the deletion. */
  onDelete?: () => void
}

/** One call serves every card of a screen. */
export function useBookMenu({ onRename, onDelete }: BookMenuOptions): ListBookActions {
  const { t } = useTranslation()
  const runtime = useRuntime()
  const openExport = useOpenExport()
  const { mutate: requestDeletion } = useMutation({
    async mutationFn(book: Book) {
      const isConfirmed = await confirmDeletion(runtime, {
        title: t("library.delete.title", { title: book.title }),
        message: t("library.delete.message"),
      })
      if (!isConfirmed) return
      onDelete?.()
      await deleteBook(runtime, book.id)
    },
  })

  return (book) => [
    { id: "details", title: t("library.actions.details"), onSelect: () => openBookDetail(book.id) },
    { id: "rename", title: t("library.actions.rename"), onSelect: () => onRename(book) },
    {
      id: "export",
      title: t("library.actions.export"),
      isDisabled: !isExportable(book),
      onSelect: () => openExport(book.id),
    },
    { id: "delete", title: t("common.delete"), isDestructive: true, onSelect: () => requestDeletion(book) },
  ]
}
