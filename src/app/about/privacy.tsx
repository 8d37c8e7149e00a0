export { PrivacyScreen as default } from "@/features/settings/privacy-screen"
export { ErrorScreen as ErrorBoundary } from "@/features/shell/error-screen"
