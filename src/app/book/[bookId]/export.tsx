export { ExportScreen as default } from "@/features/export/export-screen"
export { ErrorScreen as ErrorBoundary } from "@/features/shell/error-screen"
