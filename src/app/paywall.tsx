export { PaywallScreen as default } from "@/features/paywall/paywall-screen"
export { ErrorScreen as ErrorBoundary } from "@/features/shell/error-screen"
