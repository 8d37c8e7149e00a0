import { useMutation } from "@tanstack/react-query"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/button"
import { Sheet } from "@/components/sheet"
import { TextField } from "@/components/text-field"
import type { Book } from "@/db/book-repository"
import { renameBook } from "@/domain/library/rename-book"
import { getStorageErrorCode } from "@/domain/storage-errors"
import { useSheetDraft } from "@/features/common/use-sheet-draft"
import { useRuntime } from "@/store/runtime-context"

function RenameForm({ book, isOpen, onClose }: { book: Book; isOpen: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation()
  const runtime = useRuntime()
  const [errorMessage, setErrorMessage] = useState<string>()
  const { draft: title, setDraft: setTitle, sheetProps } = useSheetDraft(isOpen, book.title, closeForm)
  const { mutate: saveTitle, isPending } = useMutation({
    mutationFn: () => renameBook(runtime, book.id, title),
    onSuccess: closeForm,
    // A toast would appear behind the sheet.
    onError: (error) => setErrorMessage(t(`common.error.${getStorageErrorCode(error)}`)),
  })

  function closeForm(): void {
    setErrorMessage(undefined)
    onClose()
  }

  function submitTitle(): void {
    if (title.trim() === "") setErrorMessage(t("library.rename.required"))
    else saveTitle()
  }

  return (
    <Sheet {...sheetProps} title={t("library.rename.title")}>
      <TextField
        label={t("library.rename.label")}
        value={title}
        errorMessage={errorMessage}
        placeholder={book.originalTitle}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={(text) => {
          setTitle(text)
          setErrorMessage(undefined)
        }}
        onSubmitEditing={submitTitle}
      />
      <Button label={t("common.save")} isLoading={isPending} onPress={submitTitle} />
    </Sheet>
  )
}

/** Open while `book` is not null. */
export function RenameSheet({ book, onClose }: { book: Book | null; onClose: () => void }): ReactNode {
  // The form stays in the sheet while it slides away.
  const [displayedBook, setDisplayedBook] = useState(book)
  if (book !== null && book !== displayedBook) setDisplayedBook(book)
  return displayedBook && <RenameForm book={book ?? displayedBook} isOpen={book !== null} onClose={onClose} />
}
