import { type ReactElement, useImperativeHandle, useRef } from "react"
import { Platform } from "react-native"
import { WebView } from "react-native-webview"
import type { WebViewProps } from "../web-view"
import { isSameFileUri } from "./file-uri"

// The library hands any URL outside this list to the system browser, without asking onShouldStartLoadWithRequest.
const ALL_ORIGINS = ["*"]

export function DeviceWebView({
  ref,
  uri,
  readAccessUri,
  backgroundColor,
  selectionMenuItems,
  onSelectionMenuItem,
  onMessage,
  onProcessTerminated,
}: WebViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null)

  useImperativeHandle(ref, () => ({
    // The library's own postMessage dispatches on `window` in iOS but on `document` in Android.
    postMessage(message) {
      webViewRef.current?.injectJavaScript(
        `window.dispatchEvent(new MessageEvent("message", { data: ${JSON.stringify(message)} })); true`,
      )
    },
  }))

  return (
    <WebView
      ref={webViewRef}
      source={{ uri }}
      style={{ backgroundColor }}
      allowFileAccess
      allowingReadAccessToURL={readAccessUri}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => isSameFileUri(url, uri)}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      menuItems={
        Platform.OS === "android" ? selectionMenuItems.map(({ id, label }) => ({ key: id, label })) : undefined
      }
      onCustomMenuSelection={({ nativeEvent }) => onSelectionMenuItem(nativeEvent.key)}
      onContentProcessDidTerminate={onProcessTerminated}
      onRenderProcessGone={onProcessTerminated}
      // The page paginates and sizes its text itself.
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={false}
      automaticallyAdjustContentInsets={false}
      setBuiltInZoomControls={false}
      textZoom={100}
      contentMode="mobile"
      allowsLinkPreview={false}
      dataDetectorTypes={["none"]}
      // A rewritten file keeps its URI.
      cacheEnabled={false}
    />
  )
}
