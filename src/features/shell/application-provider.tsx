import { QueryClientProvider } from "@tanstack/react-query"
import type { ReactNode } from "react"
import { I18nextProvider } from "react-i18next"
import { i18n } from "@/i18n/i18n"
import { RuntimeContext } from "@/store/runtime-context"
import type { Application } from "./start-application"

interface ApplicationProviderProps {
  application: Application
  children: ReactNode
}

export function ApplicationProvider({ application, children }: ApplicationProviderProps): ReactNode {
  return (
    <I18nextProvider i18n={i18n}>
      <QueryClientProvider client={application.queryClient}>
        <RuntimeContext value={application.runtime}>{children}</RuntimeContext>
      </QueryClientProvider>
    </I18nextProvider>
  )
}
