import { renderRouter } from "expo-router/testing-library"
import type { ReactNode } from "react"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { ApplicationProvider } from "@/features/shell/application-provider"
import { type Application, startApplication } from "@/features/shell/start-application"
import type { Services } from "@/services/services"
import { createTestServices, type TestContext } from "./test-context"

interface TestApplication {
  /** Accepted by `importTestBook` and the other helpers of test-context.ts. */
  context: TestContext
  /** Renders the app's real routes. Jest's timers are fake from here on, so prepare books first. */
  renderRoute: (url: string) => ReturnType<typeof renderRouter>
}

let application: Application | null = null

afterEach(() => {
  application?.stopApplication()
  application = null
  jest.useRealTimers()
})

/** Starts the app as the root component does, on real SQLite, real files and the fakes. */
export async function startTestApplication(overrides: Partial<Services> = {}): Promise<TestApplication> {
  const services = createTestServices(overrides)
  const startedApplication = await startApplication(services)
  application = startedApplication

  function Providers({ children }: { children: ReactNode }): ReactNode {
    return (
      <GestureHandlerRootView>
        <ApplicationProvider application={startedApplication}>{children}</ApplicationProvider>
      </GestureHandlerRootView>
    )
  }

  return {
    context: { ...startedApplication.runtime, services, stop: startedApplication.stopApplication } as TestContext,
    renderRoute: (url) => renderRouter("./src/app", { initialUrl: url, wrapper: Providers }),
  }
}
