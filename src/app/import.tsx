export { ImportScreen as default } from "@/features/import/import-screen"
export { ErrorScreen as ErrorBoundary } from "@/features/shell/error-screen"
