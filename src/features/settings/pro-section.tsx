import { useMutation } from "@tanstack/react-query"
import { useRouter } from "expo-router"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, View } from "react-native"
import { AppText } from "@/components/app-text"
import { Icon } from "@/components/icon"
import { ListGroup } from "@/components/list-group"
import { ListRow } from "@/components/list-row"
import { showToast } from "@/components/toast"
import { Touchable } from "@/components/touchable"
import { usePalette } from "@/design/palette-context"
import { restorePro } from "@/domain/entitlement/entitlement"
import { ON_GRADIENT_COLOR, ProGradient } from "@/features/paywall/pro-gradient"
import { useIsPro } from "@/store/entitlement-queries"
import { useRuntime } from "@/store/runtime-context"

function ProBanner(): ReactNode {
  const { t } = useTranslation()
  const router = useRouter()
  const isPro = useIsPro()
  return (
    <Touchable
      className="flex-row items-center gap-3 p-5"
      pressedStyle={{ opacity: 0.85 }}
      onPress={() => router.push("/paywall")}
    >
      <ProGradient />
      <View className="flex-1 gap-0.5">
        <AppText variant="heading" style={{ color: ON_GRADIENT_COLOR }}>
          {t("paywall.title")}
        </AppText>
        <AppText variant="small" style={{ color: ON_GRADIENT_COLOR }}>
          {isPro ? t("settings.pro.active") : t("settings.pro.pitch")}
        </AppText>
      </View>
      <View className="h-10 w-10 items-center justify-center rounded-full bg-white/15">
        <Icon name={isPro ? "check" : "arrow-forward"} size={22} color={ON_GRADIENT_COLOR} />
      </View>
    </Touchable>
  )
}

function RestoreRow(): ReactNode {
  const { t } = useTranslation()
  const runtime = useRuntime()
  const palette = usePalette()
  const restoration = useMutation({
    mutationFn: () => restorePro(runtime),
    onSuccess(outcome) {
      if (outcome === "success") showToast(t("settings.pro.restored"))
      if (outcome === "nothing_to_restore") showToast(t("paywall.notice.nothing_to_restore"), "accent")
      if (outcome === "error") showToast(t("paywall.notice.error"), "danger")
    },
  })
  return (
    <ListRow
      icon="restore"
      title={t("paywall.restore")}
      accessory={restoration.isPending && <ActivityIndicator color={palette.accent} />}
      isDisabled={restoration.isPending}
      onPress={() => restoration.mutate()}
    />
  )
}

export function ProSection(): ReactNode {
  return (
    <ListGroup>
      <ProBanner />
      <RestoreRow />
    </ListGroup>
  )
}
