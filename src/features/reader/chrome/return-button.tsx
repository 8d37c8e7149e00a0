import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { AppText } from "@/components/app-text"
import { Icon } from "@/components/icon"
import { Touchable } from "@/components/touchable"
import { useToolState } from "@/features/reading-tools/tool-context"
import { useReaderSession, useReaderState } from "../reader-context"
import { PRESSED_CONTROL_STYLE, useControlStyle } from "./round-button"

/** After this many turns the user is reading on, and the button shows only with the action pills. */
const MAX_VISIBLE_TURN_COUNT = 3

export function ReturnButton(): ReactNode {
  const { t } = useTranslation()
  const session = useReaderSession()
  const controlStyle = useControlStyle()
  // A tool's bar takes the free band, and a button above it would cover the text.
  const isBandFree = useToolState((state) => state.hitCursor === null && state.playbackStatus === "stopped")
  const location = useReaderState(({ overlay, turnCountSinceJump, returnLocation }) => {
    const isRecent = ["none", "controls"].includes(overlay) && turnCountSinceJump < MAX_VISIBLE_TURN_COUNT
    return overlay === "actions" || (isRecent && isBandFree) ? returnLocation : null
  })
  if (!location) return null

  return (
    <Touchable
      className="flex-row items-center gap-1.5 self-end pl-3 pr-4"
      style={controlStyle}
      pressedStyle={PRESSED_CONTROL_STYLE}
      onPress={() => session.returnFromJump(location)}
    >
      <Icon name="undo" size={18} tone="accent" />
      <AppText variant="small" weight="600" maxFontSizeMultiplier={1.3}>
        {t("reader.goBack")}
      </AppText>
    </Touchable>
  )
}
