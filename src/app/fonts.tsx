export { FontStorageScreen as default } from "@/features/fonts/font-storage-screen"
export { ErrorScreen as ErrorBoundary } from "@/features/shell/error-screen"
