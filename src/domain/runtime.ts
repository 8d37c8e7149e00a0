import { migrateDatabase } from "@/db/migrate-database"
import type { Services } from "@/services/services"
import { createEmitter, type Unsubscribe, unsubscribeAll } from "@/services/subscription"
import { reportCrash } from "./diagnostics/crash-report"
import { applyOptOut } from "./diagnostics/opt-out"
import type { DomainContext } from "./domain-context"
import { watchEntitlement } from "./entitlement/entitlement"
import { removeInterruptedExports } from "./export/export-files"
import { removeOrphanedFonts } from "./fonts/font-storage"
import { removeInterruptedImports } from "./library/delete-book"
import { TranslationQueue } from "./translation/translation-queue"

export interface Runtime extends DomainContext {
  translationQueue: TranslationQueue
}

export function createRuntime(services: Services): Runtime {
  const context: DomainContext = { ...services, diagnostics: applyOptOut(services), events: createEmitter() }
  return { ...context, translationQueue: new TranslationQueue(context) }
}

/** Resolves once the database can be read. It waits neither for the store nor for a translation. */
export async function startRuntime(runtime: Runtime): Promise<Unsubscribe> {
  await migrateDatabase(runtime.database)
  for (const removeLeftovers of [removeInterruptedImports, removeInterruptedExports, removeOrphanedFonts]) {
    // Leftovers only use space and the next launch tries again, so a failure must not block the library.
    await removeLeftovers(runtime).catch(() => undefined)
  }
  const subscriptions = [
    runtime.diagnostics.onUncaughtError((error) => reportCrash(runtime, "global_handler", error)),
    watchEntitlement(runtime),
    runtime.translationQueue.start(),
  ]
  return () => unsubscribeAll(subscriptions)
}
