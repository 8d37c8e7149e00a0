import { type ReactNode, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { AccessibilityInfo, View } from "react-native"
import { AppText } from "@/components/app-text"
import type { BadgeTone } from "@/components/badge"
import { Button } from "@/components/button"
import { Icon, type IconName } from "@/components/icon"
import { usePalette } from "@/design/palette-context"
import { applyOpacity } from "@/design/palettes"
import { type Checkout, type CheckoutNotice, useCheckout } from "./use-checkout"

const NOTICE_STYLES: Record<CheckoutNotice, { icon: IconName; tone: BadgeTone }> = {
  cancelled: { icon: "info-outline", tone: "muted" },
  nothing_to_restore: { icon: "info-outline", tone: "muted" },
  pending: { icon: "schedule", tone: "warning" },
  error: { icon: "error-outline", tone: "danger" },
  store_unreachable: { icon: "cloud-off", tone: "danger" },
}

function Notice({ notice }: { notice: CheckoutNotice }): ReactNode {
  const { t } = useTranslation()
  const palette = usePalette()
  const { icon, tone } = NOTICE_STYLES[notice]
  const message = t(`paywall.notice.${notice}`)
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message])
  return (
    <View
      role="alert"
      className="mb-3 flex-row items-center gap-2.5 rounded-2xl px-3.5 py-2.5"
      style={{ backgroundColor: applyOpacity(palette[tone], 0.1) }}
    >
      <Icon name={icon} size={20} tone={tone} />
      <AppText className="flex-1" variant="small" tone={tone} weight="500" maxFontSizeMultiplier={1.3}>
        {message}
      </AppText>
    </View>
  )
}

function BuyButton({ checkout }: { checkout: Checkout }): ReactNode {
  const { t } = useTranslation()
  const { price, runningAction, retry, startAction } = checkout
  if (retry) return <Button label={t("common.retry")} icon="refresh" onPress={retry} />
  return (
    <Button
      label={price === null ? t("paywall.loadingPrice") : t("paywall.buy", { price })}
      isLoading={price === null || runningAction === "buy"}
      isDisabled={runningAction === "restore"}
      onPress={() => startAction("buy")}
    />
  )
}

/** The price, Buy and Restore, and the result of the last attempt. */
export function CheckoutPanel(): ReactNode {
  const { t } = useTranslation()
  const checkout = useCheckout()
  return (
    <>
      {checkout.notice && <Notice notice={checkout.notice} />}
      <BuyButton checkout={checkout} />
      <Button
        variant="text"
        label={t("paywall.restore")}
        isLoading={checkout.runningAction === "restore"}
        isDisabled={checkout.runningAction === "buy"}
        onPress={() => checkout.startAction("restore")}
      />
    </>
  )
}
