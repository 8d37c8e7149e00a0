import { Fragment, type ReactNode, useEffect } from "react"
import { AccessibilityInfo, Platform, Pressable, View } from "react-native"
import Animated, { FadeInUp } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { FullWindowOverlay } from "react-native-screens"
import { create } from "zustand"
import { SHADOWS } from "@/design/layout"
import { LIGHT_PALETTE } from "@/design/palettes"
import { AppText } from "./app-text"

const TOAST_DURATION_MS = 2800

/** Leaves the back button and the header's actions reachable. */
const HEADER_CLEARANCE = 72

type ToastTone = "success" | "danger" | "accent"

const useToast = create<{ toast: { message: string; tone: ToastTone } | null }>(() => ({ toast: null }))

// An iOS modal covers the root view, but not this overlay.
const Overlay = Platform.OS === "ios" ? FullWindowOverlay : Fragment

/** Reports the result of background work. A failure that needs a decision gets an alert instead. */
export function showToast(message: string, tone: ToastTone = "success"): void {
  useToast.setState({ toast: { message, tone } })
  AccessibilityInfo.announceForAccessibility(message)
}

function hideToast(): void {
  useToast.setState({ toast: null })
}

export function ToastHost(): ReactNode {
  const { toast } = useToast()
  const insets = useSafeAreaInsets()

  useEffect(() => {
    if (!toast) return
    const timer = setTimeout(hideToast, TOAST_DURATION_MS)
    return () => clearTimeout(timer)
  }, [toast])

  if (!toast) return null
  return (
    <Overlay>
      <View
        className="absolute z-[3000] w-[92%] max-w-[460px] self-center"
        style={{ top: insets.top + HEADER_CLEARANCE }}
      >
        <Animated.View entering={FadeInUp.duration(260)}>
          <Pressable
            role="alert"
            className="min-h-11 justify-center rounded-2xl px-4 py-3"
            style={{ backgroundColor: LIGHT_PALETTE[toast.tone], boxShadow: SHADOWS.floating }}
            onPress={hideToast}
          >
            <AppText variant="small" weight="600" style={{ color: LIGHT_PALETTE.onAccent }}>
              {toast.message}
            </AppText>
          </Pressable>
        </Animated.View>
      </View>
    </Overlay>
  )
}
