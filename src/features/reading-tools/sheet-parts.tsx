import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, View } from "react-native"
import { AppText } from "@/components/app-text"
import { Icon, type IconName } from "@/components/icon"
import { usePalette } from "@/design/palette-context"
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

export function LoadingIndicator(): ReactNode {
  return (
    <View className="min-h-12 grow items-center justify-center">
      <ActivityIndicator color={usePalette().accent} />
    </View>
  )
}

/** Explains why content is missing. `children` is the button that resolves it. */
export function Notice({
  icon,
  message,
  children,
}: {
  icon: IconName
  message: string
  children?: ReactNode
}): ReactNode {
  const palette = usePalette()
  return (
    <View className="gap-3 rounded-2xl p-4" style={{ backgroundColor: palette.surface }}>
      <View className="flex-row items-center gap-3">
        <Icon name={icon} size={22} tone="accent" />
        <AppText className="flex-1" variant="small">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  )
}
