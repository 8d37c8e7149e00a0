import { useRouter } from "expo-router"
import { waitForSheetDismissal } from "@/components/sheet-presentation"
import { getEntitlement } from "@/domain/entitlement/entitlement"
import type { ProFeature } from "@/domain/entitlement/pro-rules"
import type { Runtime } from "@/domain/runtime"
import { useRuntime } from "@/store/runtime-context"

let resolvePaywallClosed: (() => void) | null = null

/** The paywall calls this when it unmounts, whichever way it was closed. */
export function notifyPaywallClosed(): void {
  resolvePaywallClosed?.()
  resolvePaywallClosed = null
}

/**
 * The returned function resolves with true at once for Pro. Otherwise it opens the paywall, and resolves with
 * whether the user has Pro when that closes. Close any Sheet before calling it.
 */
export function useRequirePro(): (feature: ProFeature) => Promise<boolean> {
  const runtime = useRuntime()
  const router = useRouter()
  return (feature) => requirePro(runtime, () => router.push({ pathname: "/paywall", params: { feature } }))
}

async function requirePro(runtime: Runtime, openPaywall: () => void): Promise<boolean> {
  if ((await getEntitlement(runtime)).isPro) return true
  await waitForSheetDismissal()
  // After a double tap, only the first call opens the paywall and continues its action.
  if (resolvePaywallClosed) return false

  await new Promise<void>((resolve) => {
    resolvePaywallClosed = resolve
    openPaywall()
  })
  return (await getEntitlement(runtime)).isPro
}
