import BottomSheet from "@expo/ui/community/bottom-sheet"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Platform, ScrollView, useWindowDimensions, View } from "react-native"
import { COMPACT_HEIGHT, MAX_CONTENT_WIDTH } from "@/design/layout"
import { usePalette } from "@/design/palette-context"
import { AppText } from "./app-text"
import { IconButton } from "./icon-button"
import { useSheetPresentation } from "./sheet-presentation"

const FULL_SNAP_POINTS = ["92%"]

const MAX_HEIGHT_RATIOS = { content: 0.82, half: 0.56 }

interface SheetProps {
  isOpen: boolean
  /** The user dismissed the sheet. */
  onClose: () => void
  title: string
  /**
   * "content" fits its children and scrolls them; "half" does too, but leaves the screen above it visible.
   * "full" gives its children a fixed height, for a list that scrolls itself.
   */
  size?: "content" | "half" | "full"
  headerLeading?: ReactNode
  headerTrailing?: ReactNode
  children: ReactNode
}

/** The platform's modal bottom sheet. One shows at a time: another waits until this one has closed. */
export function Sheet({
  isOpen,
  onClose,
  title,
  size = "content",
  headerLeading,
  headerTrailing,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation()
  const palette = usePalette()
  const { height } = useWindowDimensions()
  const { isPresented, markDismissed } = useSheetPresentation(isOpen)

  function handleDismissed(): void {
    if (isOpen) onClose()
    markDismissed()
  }

  const sizeStyle =
    size === "full"
      ? { height: "100%" as const }
      : { maxHeight: height * MAX_HEIGHT_RATIOS[height < COMPACT_HEIGHT ? "content" : size] }

  return (
    <BottomSheet
      index={isPresented ? 0 : -1}
      snapPoints={size === "full" ? FULL_SNAP_POINTS : undefined}
      enablePanDownToClose
      onClose={handleDismissed}
      backgroundStyle={{ backgroundColor: palette.background }}
    >
      <View
        className="w-full"
        // Material caps its sheet at MAX_CONTENT_WIDTH but lays the content out at the window's width.
        style={[
          { maxWidth: MAX_CONTENT_WIDTH, alignSelf: Platform.OS === "android" ? "flex-start" : "center" },
          sizeStyle,
        ]}
      >
        <View className="min-h-12 flex-row items-center gap-1 pr-2.5" style={{ paddingLeft: headerLeading ? 8 : 20 }}>
          {headerLeading}
          <AppText className="flex-1" role="heading" variant="title" numberOfLines={1}>
            {title}
          </AppText>
          {headerTrailing}
          <IconButton icon="close" tone="muted" label={t("common.close")} onPress={onClose} />
        </View>
        {size === "full" ? (
          <View className="flex-1">{children}</View>
        ) : (
          <ScrollView
            contentContainerClassName="gap-4 px-5 pb-6 pt-2"
            keyboardShouldPersistTaps="handled"
            nestedScrollEnabled
          >
            {children}
          </ScrollView>
        )}
      </View>
    </BottomSheet>
  )
}
