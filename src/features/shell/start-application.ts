import { MutationCache, QueryClient } from "@tanstack/react-query"
import { showToast } from "@/components/toast"
import { loadPreferences } from "@/domain/preferences"
import { createRuntime, type Runtime, startRuntime } from "@/domain/runtime"
import { getStorageErrorCode } from "@/domain/storage-errors"
import { i18n } from "@/i18n/i18n"
import { resolveInterfaceLanguage } from "@/i18n/resources"
import type { Services } from "@/services/services"
import { unsubscribeAll } from "@/services/subscription"
import { createIsProQuery } from "@/store/entitlement-queries"
import { usePreferences } from "@/store/preference-store"
import { synchronizeQueries } from "@/store/synchronize-queries"

export interface Application {
  runtime: Runtime
  queryClient: QueryClient
  stopApplication: () => void
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    // Every query reads local data, so connectivity must not pause it.
    defaultOptions: { queries: { networkMode: "always", retry: false }, mutations: { networkMode: "always" } },
    // A mutation without its own onError still must not fail silently.
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        if (!mutation.options.onError) showToast(i18n.t(`common.error.${getStorageErrorCode(error)}`), "danger")
      },
    }),
  })
}

function applyInterfaceLanguage(services: Services): void {
  const { interfaceLanguage } = usePreferences.getState()
  const language = resolveInterfaceLanguage(interfaceLanguage ? [interfaceLanguage] : services.getDeviceLanguages())
  if (language !== i18n.language) void i18n.changeLanguage(language)
}

/** Everything that must finish before the first screen. */
export async function startApplication(services: Services): Promise<Application> {
  applyInterfaceLanguage(services)
  const runtime = createRuntime(services)
  const queryClient = createQueryClient()
  const subscriptions = [
    await startRuntime(runtime),
    synchronizeQueries(runtime, queryClient),
    usePreferences.subscribe(() => applyInterfaceLanguage(services)),
    // Android changes the device language without restarting the app.
    services.appState.onForegroundChange(() => applyInterfaceLanguage(services)),
  ]
  usePreferences.setState(await loadPreferences(runtime))
  await queryClient.prefetchQuery(createIsProQuery(runtime))

  function stopApplication(): void {
    unsubscribeAll(subscriptions)
    queryClient.clear()
  }

  return { runtime, queryClient, stopApplication }
}
