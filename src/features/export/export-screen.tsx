import { Stack, useLocalSearchParams, useRouter } from "expo-router"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { AppText } from "@/components/app-text"
import { Button } from "@/components/button"
import { EmptyState } from "@/components/empty-state"
import { playSelectionHaptic } from "@/components/haptics"
import { IconButton } from "@/components/icon-button"
import { LoadError } from "@/components/load-error"
import type { Book } from "@/db/book-repository"
import { getEffectiveMode } from "@/domain/entitlement/pro-rules"
import { isExportable } from "@/domain/export/export-records"
import type { ReadingMode } from "@/epub/content/content-types"
import { closeScreen } from "@/features/common/close-screen"
import { EngineAttribution } from "@/features/common/engine-attribution"
import { useRequirePro } from "@/features/paywall/use-require-pro"
import { NotFoundScreen } from "@/features/shell/not-found-screen"
import { useBook } from "@/store/book-queries"
import { useIsPro } from "@/store/entitlement-queries"
import { ExportActions } from "./export-actions"
import { ExportLayout } from "./export-layout"
import { ExportResult } from "./export-result"
import { ExportSummary } from "./export-summary"
import { IncompleteBookNotice } from "./incomplete-book-notice"
import { ModePicker } from "./mode-picker"
import { useExportTask } from "./use-export-task"

function ExportForm({ book, onClose }: { book: Book; onClose: () => void }): ReactNode {
  const { t } = useTranslation()
  const requirePro = useRequirePro()
  const [chosenMode, setChosenMode] = useState<ReadingMode>("translation")
  const mode = getEffectiveMode(chosenMode, useIsPro())
  const { state, startExport, cancelExport } = useExportTask(book.id)

  async function selectMode(nextMode: ReadingMode): Promise<void> {
    if (nextMode === "bilingual" && !(await requirePro("bilingual"))) return
    playSelectionHaptic()
    setChosenMode(nextMode)
  }

  if (state.phase === "finished") return <ExportResult book={book} record={state.record} onClose={onClose} />
  return (
    <ExportLayout
      summary={<ExportSummary book={book} mode={mode} />}
      actions={<ExportActions state={state} onStart={() => startExport(mode)} onCancel={cancelExport} />}
    >
      <IncompleteBookNotice book={book} />
      <ModePicker
        book={book}
        selectedMode={mode}
        isDisabled={state.phase === "running"}
        onSelect={(nextMode) => void selectMode(nextMode)}
      />
      <AppText className="px-4 text-center" variant="small" tone="muted">
        {t("export.description")}
      </AppText>
      <EngineAttribution />
    </ExportLayout>
  )
}

export function ExportScreen(): ReactNode {
  const { t } = useTranslation()
  const router = useRouter()
  const { bookId } = useLocalSearchParams<{ bookId: string }>()
  const { data: book, isError, refetch } = useBook(bookId)

  if (book === null) return <NotFoundScreen />
  return (
    <>
      <Stack.Screen
        options={{
          title: t("export.title"),
          headerBackVisible: false,
          headerLeft: () => <IconButton icon="close" label={t("common.close")} onPress={closeScreen} />,
        }}
      />
      {!book && isError && <LoadError onRetry={() => void refetch()} />}
      {book && isExportable(book) && <ExportForm book={book} onClose={closeScreen} />}
      {book && !isExportable(book) && (
        <EmptyState
          icon="translate"
          title={t("export.notTranslated.title")}
          message={t("export.notTranslated.message")}
        >
          <Button
            label={t("export.notTranslated.action")}
            onPress={() => router.dismissTo({ pathname: "/book/[bookId]", params: { bookId } })}
          />
        </EmptyState>
      )}
    </>
  )
}
