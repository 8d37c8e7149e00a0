export { LibraryScreen as default } from "@/features/library/library-screen"
export { ErrorScreen as ErrorBoundary } from "@/features/shell/error-screen"
