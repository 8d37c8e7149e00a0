export { BookDetailScreen as default } from "@/features/book-detail/book-detail-screen"
export { ErrorScreen as ErrorBoundary } from "@/features/shell/error-screen"
