import { useMutation, useQuery } from "@tanstack/react-query"
import { playSuccessHaptic } from "@/components/haptics"
import { buyPro, loadProduct, restorePro } from "@/domain/entitlement/entitlement"
import { useRuntime } from "@/store/runtime-context"

type CheckoutAction = "buy" | "restore"

export type CheckoutNotice = "cancelled" | "pending" | "nothing_to_restore" | "error" | "store_unreachable"

export interface Checkout {
  /** Null until the store has answered. */
  price: string | null
  runningAction: CheckoutAction | null
  notice: CheckoutNotice | null
  startAction: (action: CheckoutAction) => void
  /** Repeats the request that failed; null when none did. */
  retry: (() => void) | null
}

export function useCheckout(): Checkout {
  const runtime = useRuntime()
  const product = useQuery({ queryKey: ["product"], queryFn: () => loadProduct(runtime), retry: false, gcTime: 0 })
  const transaction = useMutation({
    mutationFn: (action: CheckoutAction) => (action === "buy" ? buyPro(runtime) : restorePro(runtime)),
    onSuccess: (outcome) => outcome === "success" && playSuccessHaptic(),
  })

  const outcome = transaction.isError ? "error" : transaction.data
  const isStoreUnreachable = product.isError && !product.isFetching
  const transactionNotice = outcome && outcome !== "success" ? outcome : null

  function reloadProduct(): void {
    transaction.reset()
    void product.refetch()
  }

  function repeatTransaction(): void {
    if (transaction.variables) transaction.mutate(transaction.variables)
  }

  const retryTransaction = outcome === "error" ? repeatTransaction : null
  return {
    price: product.data?.localizedPrice ?? null,
    runningAction: transaction.isPending ? transaction.variables : null,
    notice: transactionNotice ?? (isStoreUnreachable ? "store_unreachable" : null),
    startAction: transaction.mutate,
    retry: isStoreUnreachable ? reloadProduct : retryTransaction,
  }
}
