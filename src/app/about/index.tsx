export { AboutScreen as default } from "@/features/settings/about-screen"
export { ErrorScreen as ErrorBoundary } from "@/features/shell/error-screen"
