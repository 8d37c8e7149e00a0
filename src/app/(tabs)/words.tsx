export { WordsScreen as default } from "@/features/words/words-screen"
export { ErrorScreen as ErrorBoundary } from "@/features/shell/error-screen"
