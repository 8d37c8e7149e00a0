import { useTranslation } from "react-i18next"
import { showToast } from "@/components/toast"
import type { ExportRecord } from "@/db/export-repository"
import { ExportError } from "@/domain/export/export-error"
import { shareExport } from "@/domain/export/export-records"
import { useRuntime } from "@/store/runtime-context"

export function useShareExport(): (record: ExportRecord) => void {
  const { t } = useTranslation()
  const runtime = useRuntime()
  return (record) => {
    shareExport(runtime, record).catch((error: unknown) => {
      showToast(t(error instanceof ExportError ? "export.error.fileMissing" : "export.error.share"), "danger")
    })
  }
}
