import type { PageMessage } from "../page-messages"
import type { HostMessage, PagePart } from "../protocol"

declare const ReactNativeWebView: { postMessage(message: string): void }

const partResolvers = new Map<number, (part: PagePart | null) => void>()
let lastRequestId = 0

export function postToHost(message: PageMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message))
}

export function listenToHost(listener: (message: HostMessage) => void): void {
  window.addEventListener("message", (event: MessageEvent<string>) => listener(JSON.parse(event.data) as HostMessage))
}

export function requestPart(partIndex: number): Promise<PagePart | null> {
  const requestId = ++lastRequestId
  postToHost({ type: "partRequested", requestId, partIndex })
  return new Promise((resolve) => partResolvers.set(requestId, resolve))
}

export function resolvePartRequest(requestId: number, part: PagePart | null): void {
  partResolvers.get(requestId)?.(part)
  partResolvers.delete(requestId)
}
