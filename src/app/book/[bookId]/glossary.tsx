export { GlossaryScreen as default } from "@/features/glossary/glossary-screen"
export { ErrorScreen as ErrorBoundary } from "@/features/shell/error-screen"
