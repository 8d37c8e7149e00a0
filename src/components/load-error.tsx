import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Button } from "./button"
import { EmptyState } from "./empty-state"

export function LoadError({ onRetry, children }: { onRetry: () => void; children?: ReactNode }): ReactNode {
  const { t } = useTranslation()
  return (
    <EmptyState icon="error-outline" title={t("common.error.title")} message={t("common.error.message")}>
      <Button label={t("common.retry")} icon="refresh" onPress={onRetry} />
      {children}
    </EmptyState>
  )
}
