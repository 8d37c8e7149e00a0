export { SettingsScreen as default } from "@/features/settings/settings-screen"
export { ErrorScreen as ErrorBoundary } from "@/features/shell/error-screen"
