import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react"
import { View } from "react-native"
import { AppText } from "@/components/app-text"
import { Touchable } from "@/components/touchable"
import { SHADOWS } from "@/design/layout"
import { usePalette } from "@/design/palette-context"
import type { WebViewProps } from "@/services/web-view"

const SELECTION_MENU_OFFSET = 56

/** Dispatched on `window` to simulate the death of the WebView's content process. */
const PROCESS_TERMINATION_EVENT = "terminate-web-view"

function getSelectionMenuTop(frameWindow: Window): number | null {
  const selection = frameWindow.getSelection()
  // The book's text is inside shadow roots, which only a composed range reaches.
  const shadowRoots = [...frameWindow.document.querySelectorAll("*")].flatMap((element) => element.shadowRoot ?? [])
  const [selectedRange] = selection?.toString() ? selection.getComposedRanges({ shadowRoots }) : []
  if (!selectedRange) return null
  const range = frameWindow.document.createRange()
  range.setStart(selectedRange.startContainer, selectedRange.startOffset)
  range.setEnd(selectedRange.endContainer, selectedRange.endOffset)
  const { top, bottom } = range.getBoundingClientRect()
  return top > SELECTION_MENU_OFFSET ? top - SELECTION_MENU_OFFSET : bottom + 12
}

export function IframeWebView({
  ref,
  uri,
  backgroundColor,
  selectionMenuItems,
  onSelectionMenuItem,
  onMessage,
  onProcessTerminated,
}: WebViewProps): ReactNode {
  const palette = usePalette()
  const frameRef = useRef<HTMLIFrameElement>(null)
  const [selectionMenuTop, setSelectionMenuTop] = useState<number | null>(null)

  useImperativeHandle(ref, () => ({ postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message) }))

  const handleMessage = useEffectEvent((event: MessageEvent<string>) => {
    if (event.source === frameRef.current?.contentWindow) onMessage(event.data)
  })
  const handleTermination = useEffectEvent(onProcessTerminated)

  useEffect(() => {
    const controller = new AbortController()
    window.addEventListener("message", (event: MessageEvent<string>) => handleMessage(event), controller)
    window.addEventListener(PROCESS_TERMINATION_EVENT, () => handleTermination(), controller)
    return () => controller.abort()
  }, [])

  function observeSelection(): void {
    const frameWindow = frameRef.current?.contentWindow
    frameWindow?.document.addEventListener("selectionchange", () =>
      setSelectionMenuTop(getSelectionMenuTop(frameWindow)),
    )
  }

  return (
    <View className="flex-1" style={{ backgroundColor }}>
      <iframe
        ref={frameRef}
        title="Book"
        src={`${uri}?bridge`}
        onLoad={observeSelection}
        style={{ position: "absolute", width: "100%", height: "100%", border: 0 }}
      />
      {selectionMenuTop !== null && selectionMenuItems.length > 0 && (
        <View
          role="menu"
          className="absolute select-none flex-row self-center overflow-hidden rounded-full"
          style={{ top: selectionMenuTop, backgroundColor: palette.surface, boxShadow: SHADOWS.floating }}
        >
          {selectionMenuItems.map(({ id, label }) => (
            <Touchable
              key={id}
              role="menuitem"
              className="h-11 justify-center px-4"
              onPress={() => onSelectionMenuItem(id)}
            >
              <AppText variant="small" weight="600">
                {label}
              </AppText>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  )
}
