import { type ErrorBoundaryProps, router } from "expo-router"
import { type ReactNode, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components/button"
import { LoadError } from "@/components/load-error"
import { usePalette } from "@/design/palette-context"
import { reportCrash } from "@/domain/diagnostics/crash-report"
import { useRuntime } from "@/store/runtime-context"

/** A route exports this as `ErrorBoundary`. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation()
  const palette = usePalette()
  const runtime = useRuntime()

  useEffect(() => reportCrash(runtime, "error_boundary", error), [runtime, error])

  function returnToLibrary(): void {
    router.dismissTo("/")
    void retry()
  }

  return (
    <View className="flex-1" style={{ backgroundColor: palette.background }}>
      <LoadError onRetry={() => void retry()}>
        <Button variant="text" label={t("common.goToLibrary")} onPress={returnToLibrary} />
      </LoadError>
    </View>
  )
}
