export { ReaderScreen as default } from "@/features/reader/reader-screen"
export { ErrorScreen as ErrorBoundary } from "@/features/shell/error-screen"
