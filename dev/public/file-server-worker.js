// Serves the preview's stored files by URL, so that images and the reader's iframe load them as on a phone.

// react-native-webview defines this object before the page's own scripts run.
const BRIDGE_SCRIPT = "<script>window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data) }</script>"

async function serveFile({ pathname, searchParams }) {
  const response = await caches.match(decodeURIComponent(pathname).split("/").map(encodeURIComponent).join("/"))
  if (!response) return new Response(null, { status: 404 })
  if (!searchParams.has("bridge")) return response
  const html = await response.text()
  return new Response(html.replace(/<head[^>]*>/i, `$&${BRIDGE_SCRIPT}`), { headers: response.headers })
}

self.addEventListener("install", () => self.skipWaiting())
self.addEventListener("activate", (event) => event.waitUntil(self.clients.claim()))
// After a hard reload the page starts uncontrolled, and asks to be claimed.
self.addEventListener("message", (event) => event.waitUntil(self.clients.claim()))

self.addEventListener("fetch", (event) => {
  const url = new URL(event.request.url)
  if (url.origin === self.location.origin && url.pathname.startsWith("/stored-files/"))
    event.respondWith(serveFile(url))
})
