import type { ReactNode } from "react"
import { AccessibilityInfo, View } from "react-native"
import { Notifier } from "react-native-notifier"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { SHADOWS } from "@/design/layout"
import { LIGHT_PALETTE } from "@/design/palettes"
import { AppText } from "./app-text"

const TOAST_DURATION_MS = 2800

type ToastTone = "success" | "danger" | "accent"

interface ToastProps {
  title?: string
  tone: ToastTone
}

function Toast({ title, tone }: ToastProps): ReactNode {
  const insets = useSafeAreaInsets()
  return (
    <View
      role="alert"
      className="w-[92%] max-w-[460px] self-center rounded-2xl px-4 py-3"
      style={{
        marginTop: Math.max(16, insets.top + 8),
        backgroundColor: LIGHT_PALETTE[tone],
        boxShadow: SHADOWS.floating,
      }}
    >
      <AppText variant="small" weight="600" style={{ color: LIGHT_PALETTE.onAccent }}>
        {title}
      </AppText>
    </View>
  )
}

/** Reports the result of background work. A failure that needs a decision gets an alert instead. */
export function showToast(message: string, tone: ToastTone = "success"): void {
  Notifier.showNotification({ title: message, duration: TOAST_DURATION_MS, Component: Toast, componentProps: { tone } })
  AccessibilityInfo.announceForAccessibility(message)
}
