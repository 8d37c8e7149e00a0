export { ErrorScreen as ErrorBoundary } from "@/features/shell/error-screen"
export { WordsScreen as default } from "@/features/words/words-screen"
