import type { Billing, Product, PurchaseOutcome, RestoreOutcome, StoreEntitlement } from "@/services/billing"
import { createEmitter, type Unsubscribe } from "@/services/subscription"
import { ConfigurableFake, simulateDelay } from "./configurable-fake"

interface FakeBillingSettings {
  localizedPrice: string
  /** Whether the store account owns Pro. Changing it to false is a refund. */
  isOwned: boolean
  purchaseOutcome: PurchaseOutcome["outcome"]
  /** Null follows `isOwned`. */
  restoreOutcome: RestoreOutcome["outcome"] | null
  isReachable: boolean
  /** Added to every call. */
  delayMs: number
}

const DEFAULT_BILLING_SETTINGS: FakeBillingSettings = {
  localizedPrice: "$9.99",
  isOwned: false,
  purchaseOutcome: "success",
  restoreOutcome: null,
  isReachable: true,
  delayMs: 0,
}

const TRANSACTION_ID = "fake-transaction"

export class FakeBilling extends ConfigurableFake<FakeBillingSettings> implements Billing {
  private readonly transactionUpdates = createEmitter<void>()

  constructor(settings: Partial<FakeBillingSettings> = {}) {
    super({ ...DEFAULT_BILLING_SETTINGS, ...settings })
  }

  /** A change of `isOwned` emits a transaction update, as an approval or a refund does. */
  override configure(changes: Partial<FakeBillingSettings>): void {
    const wasOwned = this.settings.isOwned
    super.configure(changes)
    if (this.settings.isOwned !== wasOwned) this.transactionUpdates.emit()
  }

  async getProduct(): Promise<Product> {
    if (!(await this.connectToStore())) throw new Error("getProduct failed: isReachable is false")
    return { localizedPrice: this.settings.localizedPrice }
  }

  async buyProduct(): Promise<PurchaseOutcome> {
    if (!(await this.connectToStore())) return { outcome: "error" }
    const outcome = this.settings.purchaseOutcome
    return outcome === "success" ? this.completeTransaction() : { outcome }
  }

  async restorePurchases(): Promise<RestoreOutcome> {
    if (!(await this.connectToStore())) return { outcome: "error" }
    const outcome = this.settings.restoreOutcome ?? (this.settings.isOwned ? "success" : "nothing_to_restore")
    return outcome === "success" ? this.completeTransaction() : { outcome }
  }

  async getCurrentEntitlement(): Promise<StoreEntitlement> {
    if (!(await this.connectToStore())) return { state: "unknown" }
    return this.settings.isOwned ? { state: "owned", transactionId: TRANSACTION_ID } : { state: "not_owned" }
  }

  onTransactionUpdated(listener: () => void): Unsubscribe {
    return this.transactionUpdates.subscribe(listener)
  }

  private async connectToStore(): Promise<boolean> {
    await simulateDelay(this.settings.delayMs)
    return this.settings.isReachable
  }

  private completeTransaction(): { outcome: "success"; transactionId: string } {
    super.configure({ isOwned: true })
    return { outcome: "success", transactionId: TRANSACTION_ID }
  }
}
