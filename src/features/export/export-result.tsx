import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"
import { AppText } from "@/components/app-text"
import { Button } from "@/components/button"
import { Icon } from "@/components/icon"
import type { Book } from "@/db/book-repository"
import type { ExportRecord } from "@/db/export-repository"
import { usePalette } from "@/design/palette-context"
import { getFileName } from "@/epub/archive/paths"
import { useFormatters } from "@/i18n/use-formatters"
import { ExportAllowance } from "./export-allowance"
import { ExportLayout } from "./export-layout"
import { ExportCover } from "./export-summary"
import { useShareExport } from "./use-share-export"

interface ExportResultProps {
  book: Book
  record: ExportRecord
  onClose: () => void
}

export function ExportResult({ book, record, onClose }: ExportResultProps): ReactNode {
  const { t } = useTranslation()
  const palette = usePalette()
  const { formatFileSize } = useFormatters()
  const shareRecord = useShareExport()
  const coverWidth = Math.min(148, Math.round(useWindowDimensions().height * 0.16))
  const actions = (
    <View className="gap-3">
      <ExportAllowance />
      <Button label={t("export.share")} icon="ios-share" onPress={() => shareRecord(record)} />
      <Button label={t("common.done")} variant="text" onPress={onClose} />
    </View>
  )
  return (
    <ExportLayout actions={actions}>
      <View className="grow items-center justify-center gap-2">
        <View className="mb-5">
          <ExportCover book={book} width={coverWidth} />
          <View
            className="absolute -bottom-3 -right-4 h-11 w-11 items-center justify-center rounded-full border-4"
            style={{ backgroundColor: palette.success, borderColor: palette.background }}
          >
            <Icon name="check" size={22} color={palette.background} />
          </View>
        </View>
        <AppText className="text-center" role="heading" variant="heading" aria-live="polite">
          {t("export.finished.title")}
        </AppText>
        <AppText className="text-center" variant="small" weight="600">
          {getFileName(record.filePath)}
          <AppText variant="small" tone="muted" weight="400">
            {` (${formatFileSize(record.sizeBytes).replace(" ", "\u00a0")})`}
          </AppText>
        </AppText>
        <AppText className="max-w-72 text-center" variant="small" tone="muted">
          {t("export.finished.message")}
        </AppText>
      </View>
    </ExportLayout>
  )
}
