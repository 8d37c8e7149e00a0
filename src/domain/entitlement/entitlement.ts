import { type Entitlement, readEntitlement, saveEntitlement } from "@/db/entitlement-repository"
import type { Product, PurchaseOutcome, RestoreOutcome } from "@/services/billing"
import { type Unsubscribe, unsubscribeAll } from "@/services/subscription"
import { applyTimeout, resolveWithin } from "@/services/timers"
import type { DomainContext } from "../domain-context"

export const PRODUCT_TIMEOUT_MS = 15_000
/** Includes the user's time in the store's sheet. A transaction that succeeds later still unlocks Pro. */
export const TRANSACTION_TIMEOUT_MS = 90_000

type EntitlementContext = Pick<DomainContext, "database" | "events" | "billing">

/** The last known entitlement. It does not contact the store. */
export function getEntitlement({ database }: Pick<DomainContext, "database">): Promise<Entitlement> {
  return readEntitlement(database)
}

async function storeEntitlement({ database, events }: EntitlementContext, transactionId: string | null): Promise<void> {
  const isPro = transactionId !== null
  await saveEntitlement(database, { isPro, transactionId, verifiedAt: new Date().toISOString() })
  events.emit({ type: "entitlementChanged" })
}

/** An inconclusive answer keeps the last known entitlement. */
export async function refreshEntitlement(context: EntitlementContext): Promise<void> {
  const before = await getEntitlement(context)
  const answer = await context.billing.getCurrentEntitlement()
  if (answer.state === "owned") await storeEntitlement(context, answer.transactionId)
  if (answer.state !== "not_owned") return

  // Closing the purchase sheet starts a check, whose answer can predate the purchase and arrive after it.
  const { transactionId } = await getEntitlement(context)
  if (transactionId === before.transactionId) await storeEntitlement(context, null)
}

/** Checks the entitlement now, on each return to the foreground and on each transaction update. */
export function watchEntitlement(context: EntitlementContext & Pick<DomainContext, "appState">): Unsubscribe {
  function checkEntitlement(): void {
    // A failed check keeps the last known entitlement until the next one.
    refreshEntitlement(context).catch(() => undefined)
  }

  const subscriptions = [
    context.billing.onTransactionUpdated(checkEntitlement),
    context.appState.onForegroundChange((isForeground) => isForeground && checkEntitlement()),
  ]
  checkEntitlement()
  return () => unsubscribeAll(subscriptions)
}

/** Rejects when the store is unreachable or slow. */
export function loadProduct({ billing }: Pick<DomainContext, "billing">): Promise<Product> {
  return applyTimeout(billing.getProduct(), PRODUCT_TIMEOUT_MS, "PRODUCT_TIMEOUT_MS")
}

export function buyPro(
  context: EntitlementContext & Pick<DomainContext, "diagnostics">,
): Promise<PurchaseOutcome["outcome"]> {
  const purchase = context.billing.buyProduct().then(async (result) => {
    if (result.outcome === "success") {
      await storeEntitlement(context, result.transactionId)
      context.diagnostics.recordEvent({ name: "pro_purchased" })
    }
    return result.outcome
  })
  return resolveWithin(purchase, TRANSACTION_TIMEOUT_MS, "error" as const)
}

export function restorePro(context: EntitlementContext): Promise<RestoreOutcome["outcome"]> {
  const restoration = context.billing.restorePurchases().then(async (result) => {
    if (result.outcome === "success") await storeEntitlement(context, result.transactionId)
    return result.outcome
  })
  return resolveWithin(restoration, TRANSACTION_TIMEOUT_MS, "error" as const)
}
