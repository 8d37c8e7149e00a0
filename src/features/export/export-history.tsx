import { useMutation } from "@tanstack/react-query"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { IconButton } from "@/components/icon-button"
import { ListGroup } from "@/components/list-group"
import { ListRow } from "@/components/list-row"
import type { ExportRecord } from "@/db/export-repository"
import { deleteExport } from "@/domain/export/export-records"
import { confirmDeletion } from "@/features/common/show-alert"
import { useLanguageName } from "@/i18n/language-names"
import { useFormatters } from "@/i18n/use-formatters"
import { useIsPro } from "@/store/entitlement-queries"
import { useRuntime } from "@/store/runtime-context"
import { useExportRecords } from "./export-queries"
import { useShareExport } from "./use-share-export"

function ExportRow({ record }: { record: ExportRecord }): ReactNode {
  const { t } = useTranslation()
  const runtime = useRuntime()
  const getLanguageName = useLanguageName()
  const { formatDate, formatFileSize } = useFormatters()
  const shareRecord = useShareExport()
  const deletion = useMutation({ mutationFn: () => deleteExport(runtime, record) })
  const title = `${t(`common.mode.${record.mode}`)} · ${getLanguageName(record.targetLang)}`

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await confirmDeletion(runtime, {
      title: t("export.history.deleteTitle"),
      message: t("export.history.deleteMessage"),
    })
    if (isConfirmed) deletion.mutate()
  }

  return (
    <ListRow
      title={title}
      detail={`${formatDate(record.createdAt)} · ${formatFileSize(record.sizeBytes)}`}
      accessory={
        <View className="-mr-2 flex-row">
          <IconButton
            icon="ios-share"
            tone="accent"
            label={t("export.history.share", { name: title })}
            onPress={() => shareRecord(record)}
          />
          <IconButton
            icon="delete-outline"
            tone="muted"
            label={t("export.history.delete", { name: title })}
            onPress={() => void requestDeletion()}
          />
        </View>
      }
    />
  )
}

/** The book's earlier exports. Renders nothing when there are none. */
export function ExportHistory({ bookId }: { bookId: string }): ReactNode {
  const { t } = useTranslation()
  const isPro = useIsPro()
  const { data: records = [] } = useExportRecords(bookId)
  if (records.length === 0) return null
  return (
    <ListGroup title={t("export.history.title")} footer={isPro ? undefined : t("export.history.footer")}>
      {records.map((record) => (
        <ExportRow key={record.id} record={record} />
      ))}
    </ListGroup>
  )
}
