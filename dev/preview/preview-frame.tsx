import { type ReactNode, useEffect } from "react"
import { View } from "react-native"
import { AppText } from "@/components/app-text"
import { Touchable } from "@/components/touchable"
import { MAX_CONTENT_WIDTH } from "@/design/layout"
import { useRuntime } from "@/store/runtime-context"
import { openDevMenu } from "../menu/dev-menu"
import { AlertHost } from "./browser-alerts"
import { createPreviewApi } from "./preview-api"

/** Makes the switch, the text fields and the sheets look as they do on a phone. */
const STAND_IN_STYLES = `
  div:has(> input[role="switch"]:checked) > div:nth-child(2) { background-color: #faf5ef !important; }
  [data-vaul-drawer] {
    max-width: ${MAX_CONTENT_WIDTH}px;
    margin: auto;
    padding: 10px 0 0 !important;
    border-radius: 24px 24px 0 0 !important;
  }
  [data-vaul-overlay] { background: none !important; }
  [data-vaul-drawer][data-state="open"] { box-shadow: 0 0 0 200vmax #0006; }
  [data-vaul-handle] { background: #8a817766 !important; }
  input:not([type="checkbox"]), textarea { outline: none; }
`

/** Puts the dev menu's button where a phone has its status bar, so that it covers nothing. */
export function PreviewFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="flex-1">
      <style>{STAND_IN_STYLES}</style>
      {localStorage.getItem("twinleaf.isDevBarHidden") === null && (
        <Touchable
          className="h-6 items-center justify-center bg-black"
          pressedStyle={{ opacity: 0.8 }}
          onPress={openDevMenu}
        >
          <AppText variant="caption" weight="600" style={{ color: "#D9CEBB" }}>
            Preview · Dev menu
          </AppText>
        </Touchable>
      )}
      {children}
    </View>
  )
}

export function PreviewHosts(): ReactNode {
  const runtime = useRuntime()
  useEffect(() => {
    window.twinleaf = createPreviewApi(runtime)
  }, [runtime])
  return <AlertHost />
}
