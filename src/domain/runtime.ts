import { migrateDatabase } from "@/db/migrate-database"
import type { Services } from "@/services/services"
import { createEmitter, type Unsubscribe } from "@/services/subscription"
import { reportCrash } from "./diagnostics/crash-report"
import { applyOptOut } from "./diagnostics/opt-out"
import type { DomainContext } from "./domain-context"
import { watchEntitlement } from "./entitlement/entitlement"

export type Runtime = DomainContext

export function createRuntime(services: Services): Runtime {
  return { ...services, diagnostics: applyOptOut(services), events: createEmitter() }
}

/** Resolves once the database can be read. It waits neither for the store nor for a translation. */
export async function startRuntime(runtime: Runtime): Promise<Unsubscribe> {
  await migrateDatabase(runtime.database)
  const subscriptions = [
    runtime.diagnostics.onUncaughtError((error) => reportCrash(runtime, "global_handler", error)),
    watchEntitlement(runtime),
  ]
  return () => subscriptions.forEach((unsubscribe) => unsubscribe())
}
