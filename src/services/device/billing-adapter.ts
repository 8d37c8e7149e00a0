import type { Billing, StoreEntitlement } from "../billing"
import { applyTimeout } from "../timers"
import { hasNativeErrorCode } from "./native-error"

interface StorePurchase {
  transactionId: string
  state: "purchased" | "pending" | "revoked" | "unverified"
  isAcknowledged: boolean
}

interface PurchaseQuery {
  purchases: StorePurchase[]
  /** Whether the absence of a purchase proves that the product is not owned. */
  isAuthoritative: boolean
}

/** The API of modules/store-billing. */
export interface StoreBillingModule {
  getLocalizedPrice(productId: string): Promise<string>
  /** Rejects with ERR_CANCELLED or ERR_ALREADY_OWNED for those outcomes. */
  purchaseProduct(productId: string): Promise<StorePurchase[]>
  queryPurchases(productId: string): Promise<PurchaseQuery>
  /** Android only. From then on, a purchase that Play did not sign for `licenseKey` has state "unverified". */
  setLicenseKey?(licenseKey: string): void
  /** Android only. */
  acknowledgePurchase?(transactionId: string): Promise<void>
  /** iOS only. Prompts for the store account's credentials. */
  syncPurchases?(): Promise<void>
  addListener(eventName: "transactionUpdated", listener: () => void): { remove(): void }
}

/** A non-consumable in App Store Connect, and a one-time product in the Play Console. */
const PRO_PRODUCT_ID = "twinleaf_pro"
/** Applies to calls that show no system dialog. */
export const STORE_TIMEOUT_MS = 20_000

function applyStoreTimeout<Result>(call: Promise<Result>): Promise<Result> {
  return applyTimeout(call, STORE_TIMEOUT_MS, "STORE_TIMEOUT_MS")
}

function getEntitlement({ purchases, isAuthoritative }: PurchaseQuery): StoreEntitlement {
  const ownedPurchase = purchases.find(({ state }) => state === "purchased")
  if (ownedPurchase) return { state: "owned", transactionId: ownedPurchase.transactionId }
  if (purchases.some(({ state }) => state === "unverified")) return { state: "unknown" }
  const isRevoked = purchases.some(({ state }) => state === "revoked")
  return { state: isRevoked || isAuthoritative ? "not_owned" : "unknown" }
}

function getFailureOutcome(error: unknown): { outcome: "cancelled" | "error" } {
  return { outcome: hasNativeErrorCode(error, "ERR_CANCELLED") ? "cancelled" : "error" }
}

export function createBillingAdapter(nativeModule: StoreBillingModule, playLicenseKey?: string): Billing {
  if (playLicenseKey) nativeModule.setLicenseKey?.(playLicenseKey)

  /** Play refunds a purchase that stays unacknowledged for three days. After a failure, the next query tries again. */
  function acknowledgePurchases(purchases: StorePurchase[]): void {
    for (const { state, isAcknowledged, transactionId } of purchases) {
      if (state === "purchased" && !isAcknowledged) {
        nativeModule.acknowledgePurchase?.(transactionId).catch(() => undefined)
      }
    }
  }

  async function queryPurchases(): Promise<PurchaseQuery> {
    const query = await applyStoreTimeout(nativeModule.queryPurchases(PRO_PRODUCT_ID))
    acknowledgePurchases(query.purchases)
    return query
  }

  async function purchaseProduct(): Promise<StorePurchase[]> {
    try {
      const purchases = await nativeModule.purchaseProduct(PRO_PRODUCT_ID)
      acknowledgePurchases(purchases)
      return purchases
    } catch (error) {
      if (!hasNativeErrorCode(error, "ERR_ALREADY_OWNED")) throw error
      return (await queryPurchases()).purchases
    }
  }

  return {
    async getProduct() {
      return { localizedPrice: await applyStoreTimeout(nativeModule.getLocalizedPrice(PRO_PRODUCT_ID)) }
    },

    async buyProduct() {
      try {
        const purchases = await purchaseProduct()
        const entitlement = getEntitlement({ purchases, isAuthoritative: false })
        if (entitlement.state === "owned") return { outcome: "success", transactionId: entitlement.transactionId }
        return { outcome: purchases.some(({ state }) => state === "pending") ? "pending" : "error" }
      } catch (error) {
        return getFailureOutcome(error)
      }
    },

    async restorePurchases() {
      try {
        await nativeModule.syncPurchases?.()
        const { purchases, isAuthoritative } = await queryPurchases()
        const isSynchronized = nativeModule.syncPurchases !== undefined
        const entitlement = getEntitlement({ purchases, isAuthoritative: isAuthoritative || isSynchronized })
        if (entitlement.state === "owned") return { outcome: "success", transactionId: entitlement.transactionId }
        return { outcome: entitlement.state === "not_owned" ? "nothing_to_restore" : "error" }
      } catch (error) {
        return getFailureOutcome(error)
      }
    },

    getCurrentEntitlement: () => queryPurchases().then(getEntitlement, () => ({ state: "unknown" })),

    onTransactionUpdated(listener) {
      const subscription = nativeModule.addListener("transactionUpdated", listener)
      return () => subscription.remove()
    },
  }
}
