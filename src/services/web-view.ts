import type { ComponentType, Ref } from "react"

export interface WebViewHandle {
  /** Delivers `message` to the page as the `data` of a "message" event on `window`. */
  postMessage(message: string): void
}

export interface SelectionMenuItem {
  id: string
  label: string
}

export interface WebViewProps {
  ref: Ref<WebViewHandle>
  /** The local HTML file to show. Every other navigation is refused. */
  uri: string
  /** The only directory that the page may read on iOS. */
  readAccessUri: string
  backgroundColor: string
  /** Replaces the system's text selection menu, except on iOS, where the reader shows them in a bar. */
  selectionMenuItems: SelectionMenuItem[]
  onSelectionMenuItem: (id: string) => void
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage: (message: string) => void
  /** The content process died; remount the component to recover. */
  onProcessTerminated: () => void
}

export type WebView = ComponentType<WebViewProps>
