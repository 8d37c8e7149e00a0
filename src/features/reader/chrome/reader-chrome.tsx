import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Platform, StyleSheet, useWindowDimensions, View, type ViewStyle } from "react-native"
import Animated, { FadeIn, FadeInDown, FadeOut } from "react-native-reanimated"
import { applyOpacity } from "@/design/palettes"
import { closeScreen } from "@/features/common/close-screen"
import { BookmarkButton } from "@/features/reading-tools/bookmark-button"
import { ToolBar, ToolPills } from "@/features/reading-tools/tool-overlays"
import { useReaderSession, useReaderState } from "../reader-context"
import { areControlsVisible, showOverlay } from "../session/reader-store"
import { useNavigationEntries } from "../use-navigation-entries"
import { CONTROL_SIZE, useReaderLayout } from "../use-reader-layout"
import { useReaderTheme } from "../use-reader-theme"
import { ChapterLabel } from "./chapter-label"
import { ModeToggle } from "./mode-toggle"
import { ProgressScrubber } from "./progress-scrubber"
import { ReturnButton } from "./return-button"
import { RoundButton } from "./round-button"
import { SelectionBar } from "./selection-bar"

const SHOW_DURATION_MS = 180
const HIDE_DURATION_MS = 120
const VEIL_OPACITY = 0.82
const MAX_PILL_WIDTH = 320

const ROW_STYLE: ViewStyle = { flexDirection: "row", alignItems: "center", gap: 6, pointerEvents: "box-none" }

function ControlRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Animated.View
      entering={FadeIn.duration(SHOW_DURATION_MS)}
      exiting={FadeOut.duration(HIDE_DURATION_MS)}
      style={[ROW_STYLE, { justifyContent: "space-between" }]}
    >
      {children}
    </Animated.View>
  )
}

function TopControls(): ReactNode {
  const { t } = useTranslation()
  return (
    <ControlRow>
      <View style={{ width: CONTROL_SIZE }} />
      <ChapterLabel />
      <RoundButton icon="close" label={t("reader.close")} onPress={closeScreen} />
    </ControlRow>
  )
}

function BottomControls(): ReactNode {
  const { t } = useTranslation()
  const { store } = useReaderSession()
  const areActionsVisible = useReaderState((state) => state.overlay === "actions")
  return (
    <ControlRow>
      <RoundButton
        icon="format-list-bulleted"
        label={t("reader.contents")}
        onPress={() => showOverlay(store, "contents")}
      />
      <ModeToggle />
      <View style={ROW_STYLE}>
        <RoundButton
          icon="text-fields"
          label={t("reader.appearance.title")}
          onPress={() => showOverlay(store, "appearance")}
        />
        <RoundButton
          icon={areActionsVisible ? "expand-more" : "more-horiz"}
          label={t("reader.more")}
          onPress={() => showOverlay(store, areActionsVisible ? "controls" : "actions")}
        />
      </View>
    </ControlRow>
  )
}

/** Fades the text, which would otherwise show between the pills. */
function PageVeil(): ReactNode {
  const { page } = useReaderTheme()
  return (
    <Animated.View
      entering={FadeIn.duration(SHOW_DURATION_MS)}
      exiting={FadeOut.duration(HIDE_DURATION_MS)}
      style={[StyleSheet.absoluteFill, { backgroundColor: applyOpacity(page, VEIL_OPACITY), pointerEvents: "none" }]}
    />
  )
}

function ActionColumn(): ReactNode {
  const width = Math.min(Math.round(useWindowDimensions().width * 0.72), MAX_PILL_WIDTH)
  return (
    <Animated.View
      entering={FadeInDown.duration(SHOW_DURATION_MS)}
      exiting={FadeOut.duration(HIDE_DURATION_MS)}
      style={{ alignSelf: "flex-end", gap: 8, width }}
    >
      <ProgressScrubber width={width} />
      <ToolPills />
    </Animated.View>
  )
}

/** The floating controls. They lie in the bands that the text leaves free, so showing them never repaginates. */
export function ReaderChrome(): ReactNode {
  const { top, bottom, left, right } = useReaderLayout().controlInsets
  // Keeps the entries loaded, so that the chapter's title appears together with the controls.
  useNavigationEntries()
  const isSelecting = useReaderState((state) => state.isSelecting)
  const isVisible = useReaderState(areControlsVisible)
  const areActionsVisible = useReaderState((state) => state.overlay === "actions")
  return (
    <>
      {areActionsVisible && <PageVeil />}
      <View collapsable={false} style={{ position: "absolute", top, left, right, pointerEvents: "box-none" }}>
        {isVisible && <TopControls />}
        <View className="absolute left-0 top-0">
          <BookmarkButton />
        </View>
      </View>
      <View
        collapsable={false}
        style={{ position: "absolute", bottom, left, right, gap: 10, pointerEvents: "box-none" }}
      >
        <ReturnButton />
        {areActionsVisible && <ActionColumn />}
        {Platform.OS === "ios" && isSelecting && <SelectionBar />}
        <ToolBar />
        {isVisible && <BottomControls />}
      </View>
    </>
  )
}
