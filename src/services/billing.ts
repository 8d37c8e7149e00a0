import type { Unsubscribe } from "./subscription"

export interface Product {
  localizedPrice: string
}

export type StoreEntitlement =
  | { state: "owned"; transactionId: string }
  /** The store confirmed that the product was never bought, or was refunded. */
  | { state: "not_owned" }
  /** The answer is inconclusive, so the last known entitlement stays. */
  | { state: "unknown" }

export type PurchaseOutcome =
  { outcome: "success"; transactionId: string } | { outcome: "pending" | "cancelled" | "error" }

export type RestoreOutcome =
  { outcome: "success"; transactionId: string } | { outcome: "nothing_to_restore" | "cancelled" | "error" }

/** The app store's one-time Pro purchase. Only `getProduct` rejects. */
export interface Billing {
  getProduct(): Promise<Product>
  buyProduct(): Promise<PurchaseOutcome>
  restorePurchases(): Promise<RestoreOutcome>
  getCurrentEntitlement(): Promise<StoreEntitlement>
  /** Fires for transactions that complete outside `buyProduct`, such as an approval or a refund. */
  onTransactionUpdated(listener: () => void): Unsubscribe
}
