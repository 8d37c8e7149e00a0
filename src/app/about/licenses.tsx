export { LicensesScreen as default } from "@/features/settings/licenses-screen"
export { ErrorScreen as ErrorBoundary } from "@/features/shell/error-screen"
