import { type UseQueryResult, useMutation, useQuery } from "@tanstack/react-query"
import { type ReactNode, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/button"
import { LoadingIndicator } from "@/components/loading-indicator"
import { type LookupResult, lookUpWord, type WordSelection } from "@/domain/words/word-lookup"
import { suppressErrorToast } from "@/features/common/write-error"
import { useReaderBook, useReaderSheet } from "@/features/reader/reader-context"
import { useFormatters } from "@/i18n/use-formatters"
import { useRuntime } from "@/store/runtime-context"
import { MissingContentNotice } from "./missing-content-notice"

/** Runs while the word sheet is open, and again when a language has been installed. */
export function useLookup({ side, text }: WordSelection): UseQueryResult<LookupResult> {
  const runtime = useRuntime()
  const book = useReaderBook()
  const query = useQuery({
    queryKey: ["lookup", book.id, side, text],
    queryFn: () => lookUpWord(runtime, book, { side, text }),
    enabled: useReaderSheet("word").isOpen,
    gcTime: 0,
  })
  const { refetch } = query
  useEffect(() => runtime.translationEngine.onLanguageInstalled(() => void refetch()), [runtime, refetch])
  return query
}

interface LanguagePair {
  sourceLang: string
  targetLang: string
}

function DownloadNotice({ sourceLang, targetLang }: LanguagePair): ReactNode {
  const { t } = useTranslation()
  const { formatFileSize } = useFormatters()
  const { translationEngine } = useRuntime()
  const sizeBytes = translationEngine.languageDownloadSizeBytes
  const { mutate, isSuccess, isError } = useMutation({
    mutationFn: () => translationEngine.requestDownload(sourceLang, targetLang),
    onError: suppressErrorToast,
  })
  const failureMessage = isError ? t("common.error.storage_failure") : null
  return (
    <MissingContentNotice
      icon="download"
      message={failureMessage ?? t(isSuccess ? "tools.word.waiting" : "tools.word.downloadable")}
    >
      <Button
        variant="tonal"
        label={sizeBytes ? t("tools.word.downloadSize", { size: formatFileSize(sizeBytes) }) : t("tools.word.download")}
        onPress={() => mutate()}
      />
    </MissingContentNotice>
  )
}

/** Stands in for the translation of a lookup that has none. */
export function LookupStatus({ lookup, ...pair }: LanguagePair & { lookup: UseQueryResult<LookupResult> }): ReactNode {
  const { t } = useTranslation()
  if (lookup.isPending || lookup.isFetching) return <LoadingIndicator />
  if (lookup.isError) {
    return (
      <MissingContentNotice icon="error-outline" message={t("tools.word.failed")}>
        <Button variant="tonal" label={t("common.retry")} onPress={() => void lookup.refetch()} />
      </MissingContentNotice>
    )
  }
  if (lookup.data.status === "downloadable") return <DownloadNotice {...pair} />
  return <MissingContentNotice icon="block" message={t("tools.word.unsupported")} />
}
