import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { AppText } from "@/components/app-text"
import { getStorageErrorCode } from "@/domain/storage-errors"

/** Passed as a mutation's `onError` where WriteError shows the failure, because a sheet can cover the toast. */
export function suppressErrorToast(): void {}

export function WriteError({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation()
  if (!error) return null
  return (
    <AppText role="alert" variant="small" tone="danger">
      {t(`common.error.${getStorageErrorCode(error)}`)}
    </AppText>
  )
}
