import { useLocalSearchParams } from "expo-router"
import { StatusBar } from "expo-status-bar"
import { type ReactNode, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { Platform, ScrollView, useWindowDimensions, View, type ViewStyle } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { AppText } from "@/components/app-text"
import { Button } from "@/components/button"
import { IconButton } from "@/components/icon-button"
import { usePalette } from "@/design/palette-context"
import { closeScreen } from "@/features/common/close-screen"
import { useIsPro } from "@/store/entitlement-queries"
import { BenefitList } from "./benefit-list"
import { BilingualSample } from "./bilingual-sample"
import { CheckoutPanel } from "./checkout-panel"
import { ProGradient } from "./pro-gradient"
import { notifyPaywallClosed } from "./use-require-pro"

const COLUMN_CLASS_NAME = "w-full max-w-[480px] self-center px-6"

/** Below this window height the full offer would need scrolling. */
const FULL_OFFER_MIN_HEIGHT = 720

function Hero({ style, isAbridged = false }: { style: ViewStyle; isAbridged?: boolean }): ReactNode {
  return (
    <View className="items-center justify-center overflow-hidden py-6" style={style}>
      <ProGradient />
      <BilingualSample isAbridged={isAbridged} />
    </View>
  )
}

function Heading({ isPro }: { isPro: boolean }): ReactNode {
  const { t } = useTranslation()
  return (
    <View className="gap-1">
      <AppText role="heading" variant="display" aria-live="polite">
        {isPro ? t("paywall.success.title") : t("paywall.title")}
      </AppText>
      <AppText tone="muted">{isPro ? t("paywall.success.message") : t("paywall.terms")}</AppText>
    </View>
  )
}

export function PaywallScreen(): ReactNode {
  const { t } = useTranslation()
  const { feature } = useLocalSearchParams<{ feature?: string }>()
  const palette = usePalette()
  const insets = useSafeAreaInsets()
  const { width, height } = useWindowDimensions()
  const isPro = useIsPro()
  useEffect(() => notifyPaywallClosed, [])

  const isSideBySide = width > height
  const isCompact = height < FULL_OFFER_MIN_HEIGHT
  // An iOS modal starts below the status bar, but the insets are those of the window.
  const topInset = Platform.OS === "ios" ? 0 : insets.top

  return (
    <View className="flex-1 flex-row" style={{ backgroundColor: palette.background }}>
      {!isSideBySide && <StatusBar style="light" />}
      {isSideBySide && <Hero style={{ flex: 0.85, paddingLeft: insets.left }} />}
      <View className="flex-1" style={isSideBySide && { paddingTop: topInset, paddingRight: insets.right }}>
        <ScrollView contentContainerClassName="grow justify-center" bounces={false}>
          {!isSideBySide && <Hero style={{ flexGrow: 1, paddingTop: topInset + 56 }} isAbridged={isCompact} />}
          <View
            className={COLUMN_CLASS_NAME}
            style={isCompact ? { gap: 14, paddingVertical: 14 } : { gap: 20, paddingVertical: 22 }}
          >
            <Heading isPro={isPro} />
            <BenefitList requestedFeature={feature} isUnlocked={isPro} isCompact={isCompact} />
          </View>
        </ScrollView>
        <View
          className="border-t pt-3"
          style={{ borderColor: palette.separator, paddingBottom: Math.max(insets.bottom, isPro ? 16 : 4) }}
        >
          <View className={COLUMN_CLASS_NAME}>
            {isPro ? <Button label={t("paywall.success.continue")} onPress={closeScreen} /> : <CheckoutPanel />}
          </View>
        </View>
      </View>
      <IconButton
        icon="close"
        label={t("common.close")}
        onPress={closeScreen}
        style={{
          position: "absolute",
          top: topInset + 10,
          left: insets.left + 10,
          backgroundColor: palette.background,
        }}
      />
    </View>
  )
}
