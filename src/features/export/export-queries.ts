import { type UseQueryResult, useQuery } from "@tanstack/react-query"
import { type ExportRecord, listExportRecords } from "@/db/export-repository"
import { loadPreviewPassages, type PreviewPassage } from "@/domain/export/export-preview"
import { getFreeExportsLeft } from "@/domain/export/export-records"
import { queryKeys } from "@/store/query-keys"
import { useRuntime } from "@/store/runtime-context"

export function useFreeExportsLeft(): UseQueryResult<number> {
  const runtime = useRuntime()
  return useQuery({ queryKey: [...queryKeys.exports, "freeCount"], queryFn: () => getFreeExportsLeft(runtime) })
}

/** Newest first. */
export function useExportRecords(bookId: string): UseQueryResult<ExportRecord[]> {
  const { database } = useRuntime()
  return useQuery({
    queryKey: [...queryKeys.exports, "records", bookId],
    queryFn: () => listExportRecords(database, bookId),
  })
}

export function usePreviewPassages(bookId: string): UseQueryResult<PreviewPassage[]> {
  const runtime = useRuntime()
  return useQuery({
    queryKey: [...queryKeys.getBookKey(bookId), "exportPreview"],
    queryFn: () => loadPreviewPassages(runtime, bookId),
  })
}
