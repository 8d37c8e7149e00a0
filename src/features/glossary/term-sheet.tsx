import { useMutation } from "@tanstack/react-query"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/button"
import { Sheet } from "@/components/sheet"
import type { Book } from "@/db/book-repository"
import { deleteGlossaryTermRow } from "@/db/glossary-repository"
import { InvalidTermError, saveTerm, type TermDraft } from "@/domain/glossary/glossary-terms"
import { useSheetDraft } from "@/features/common/use-sheet-draft"
import { suppressErrorToast, WriteError } from "@/features/common/write-error"
import { useRuntime } from "@/store/runtime-context"
import { useRetranslationOffer, useTermPassageCount } from "./glossary-queries"
import { TermFields, type TermValues } from "./term-fields"

interface TermSheetProps {
  book: Book
  term: TermDraft
  isOpen: boolean
  onClose: () => void
}

/** Adds or edits a glossary term. Save is in the header, where the keyboard cannot cover it. */
export function TermSheet({ book, term, isOpen, onClose }: TermSheetProps): ReactNode {
  const { t } = useTranslation()
  const runtime = useRuntime()
  const offerRetranslation = useRetranslationOffer(book)
  const { draft, setDraft, sheetProps } = useSheetDraft<TermValues>(
    isOpen,
    { sourceText: term.sourceText, targetText: term.targetText ?? "", isKept: term.targetText === null },
    closeForm,
  )
  const passageCount = useTermPassageCount(book.id, draft.sourceText.trim(), isOpen)
  const { mutate, error, isPending, reset } = useMutation({
    async mutationFn(action: "save" | "delete") {
      const { sourceText, targetText, isKept } = draft
      if (action === "save")
        return saveTerm(runtime, book.id, { ...term, sourceText, targetText: isKept ? null : targetText })
      if (term.id) await deleteGlossaryTermRow(runtime.database, term.id)
      return [term.sourceText]
    },
    onSuccess(sourceTexts) {
      onClose()
      offerRetranslation(sourceTexts)
    },
    onError: suppressErrorToast,
  })

  function closeForm(): void {
    reset()
    onClose()
  }

  function changeValues(values: TermValues): void {
    reset()
    setDraft(values)
  }

  const isInvalid = error instanceof InvalidTermError
  return (
    <Sheet
      {...sheetProps}
      size="half"
      title={t(term.id ? "tools.glossary.edit" : "tools.glossary.add")}
      headerTrailing={
        <Button variant="text" label={t("common.save")} isDisabled={isPending} onPress={() => mutate("save")} />
      }
    >
      <WriteError error={isInvalid ? null : error} />
      <TermFields
        book={book}
        values={draft}
        errors={isInvalid ? error.errors : {}}
        passageCount={passageCount}
        onChange={changeValues}
        onSubmit={() => mutate("save")}
      />
      {term.id && (
        <Button
          variant="destructive"
          icon="delete-outline"
          label={t("tools.glossary.delete")}
          onPress={() => mutate("delete")}
        />
      )}
    </Sheet>
  )
}
