export { ErrorScreen as ErrorBoundary } from "@/features/shell/error-screen"
export { RootLayout as default } from "@/features/shell/root-layout"

// A file opened from another app lands on its own route, which needs the library beneath it.
export const unstable_settings = { anchor: "(tabs)" }
