import { type ReactNode, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { AccessibilityInfo, View } from "react-native"
import { Button } from "@/components/button"
import type { IconName } from "@/components/icon"
import { Notice, type NoticeTone } from "@/components/notice"
import { type Checkout, type CheckoutNotice, useCheckout } from "./use-checkout"

const NOTICE_STYLES: Record<CheckoutNotice, { icon: IconName; tone: NoticeTone }> = {
  cancelled: { icon: "info-outline", tone: "muted" },
  nothing_to_restore: { icon: "info-outline", tone: "muted" },
  pending: { icon: "schedule", tone: "warning" },
  error: { icon: "error-outline", tone: "danger" },
  store_unreachable: { icon: "cloud-off", tone: "danger" },
}

function CheckoutResult({ notice }: { notice: CheckoutNotice }): ReactNode {
  const { t } = useTranslation()
  const message = t(`paywall.notice.${notice}`)
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message])
  return (
    <View className="mb-3">
      <Notice {...NOTICE_STYLES[notice]} message={message} isAlert />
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
      {checkout.notice && <CheckoutResult notice={checkout.notice} />}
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
