import { type UseQueryResult, useMutation, useQuery, useQueryClient } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"
import { waitForSheetDismissal } from "@/components/sheet-presentation"
import { showToast } from "@/components/toast"
import type { Book } from "@/db/book-repository"
import { listGlossaryTerms, type StoredGlossaryTerm } from "@/db/glossary-repository"
import { countTermPassages, listOutdatedSegmentIds, retranslateTermPassages } from "@/domain/glossary/term-passages"
import { confirmAction } from "@/features/common/show-alert"
import { queryKeys } from "@/store/query-keys"
import { useRuntime } from "@/store/runtime-context"

/** Below the book's key, because a change of target language deletes terms. */
function getGlossaryKey(bookId: string): string[] {
  return [...queryKeys.getBookKey(bookId), "glossary"]
}

export function useGlossaryTerms(bookId: string): UseQueryResult<StoredGlossaryTerm[]> {
  const { database } = useRuntime()
  return useQuery({ queryKey: getGlossaryKey(bookId), queryFn: () => listGlossaryTerms(database, bookId) })
}

/** Undefined while counting. */
export function useTermPassageCount(bookId: string, sourceText: string, isEnabled: boolean): number | undefined {
  const runtime = useRuntime()
  return useQuery({
    queryKey: ["termPassageCount", bookId, sourceText],
    queryFn: ({ signal }) => countTermPassages(runtime, bookId, sourceText, signal),
    enabled: isEnabled && sourceText !== "",
    staleTime: Infinity,
  }).data
}

/** The returned function refreshes the glossary, and offers to retranslate the passages with one of `sourceTexts`. */
export function useRetranslationOffer(book: Book): (sourceTexts: string[]) => void {
  const { t } = useTranslation()
  const runtime = useRuntime()
  const queryClient = useQueryClient()
  const { mutate } = useMutation({
    async mutationFn(sourceTexts: string[]) {
      void queryClient.invalidateQueries({ queryKey: getGlossaryKey(book.id) })
      if (sourceTexts.length === 0) return
      const { length: count } = await listOutdatedSegmentIds(runtime, book.id, sourceTexts)
      if (count === 0) return showToast(t("tools.glossary.updated"))
      await waitForSheetDismissal()
      const isConfirmed = await confirmAction(runtime, {
        title: t("tools.glossary.retranslateTitle", { count }),
        message: t("tools.glossary.retranslateMessage"),
        confirmLabel: t("tools.glossary.retranslate"),
        cancelLabel: t("tools.glossary.notNow"),
      })
      if (!isConfirmed) return
      await retranslateTermPassages(runtime, book.id, sourceTexts)
      showToast(t(book.status === "paused" ? "tools.glossary.retranslatePaused" : "tools.glossary.retranslating"))
    },
  })
  return mutate
}
