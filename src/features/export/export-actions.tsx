import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/app-text"
import { Button } from "@/components/button"
import { Notice } from "@/components/notice"
import { ProgressBar } from "@/components/progress-bar"
import { usePalette } from "@/design/palette-context"
import { useFormatters } from "@/i18n/use-formatters"
import { useIsPro } from "@/store/entitlement-queries"
import { ExportAllowance } from "./export-allowance"
import { useFreeExportsLeft } from "./export-queries"
import type { ExportState } from "./use-export-task"

interface ExportActionsProps {
  state: ExportState
  onStart: () => void
  onCancel: () => void
}

function ExportProgress({ progress, onCancel }: { progress: number; onCancel: () => void }): ReactNode {
  const { t } = useTranslation()
  const { formatPercent } = useFormatters()
  const palette = usePalette()
  return (
    <View
      className="gap-1 rounded-3xl border pb-5 pt-1.5"
      style={{ backgroundColor: palette.surface, borderColor: palette.border }}
    >
      <View className="flex-row items-center gap-2 pl-5">
        <AppText className="shrink" weight="600">
          {t("export.creating")}
        </AppText>
        <AppText className="grow" tone="muted" style={{ fontVariant: ["tabular-nums"] }}>
          {formatPercent(progress)}
        </AppText>
        <Button label={t("common.cancel")} variant="text" onPress={onCancel} />
      </View>
      <View className="px-5">
        <ProgressBar progress={progress} label={t("export.creating")} />
      </View>
    </View>
  )
}

export function ExportActions({ state, onStart, onCancel }: ExportActionsProps): ReactNode {
  const { t } = useTranslation()
  const isPro = useIsPro()
  const isLocked = useFreeExportsLeft().data === 0 && !isPro
  if (state.phase === "running") return <ExportProgress progress={state.progress} onCancel={onCancel} />
  if (state.phase === "failed") {
    const cause = t(`export.error.${state.errorCode}`)
    return (
      <View className="gap-3">
        <Notice
          isAlert
          tone="danger"
          title={t("export.error.title")}
          message={isPro ? cause : `${cause} ${t("export.error.notCounted")}`}
        />
        <Button label={t("common.retry")} icon="refresh" onPress={onStart} />
      </View>
    )
  }
  return (
    <View className="gap-3">
      <ExportAllowance />
      <Button
        label={t(isLocked ? "export.unlockAction" : "export.action")}
        icon={isLocked ? "lock" : "ios-share"}
        onPress={onStart}
      />
    </View>
  )
}
