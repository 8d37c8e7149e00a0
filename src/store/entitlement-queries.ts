import { useQuery } from "@tanstack/react-query"
import { getEntitlement } from "@/domain/entitlement/entitlement"
import type { Runtime } from "@/domain/runtime"
import { queryKeys } from "./query-keys"
import { useRuntime } from "./runtime-context"

export function createIsProQuery(runtime: Runtime): {
  queryKey: string[]
  queryFn: () => Promise<boolean>
  staleTime: number
} {
  return {
    queryKey: queryKeys.entitlement,
    queryFn: async () => (await getEntitlement(runtime)).isPro,
    staleTime: Infinity,
  }
}

/** Loaded before the first screen, so a Pro user never sees a lock flash. */
export function useIsPro(): boolean {
  return useQuery(createIsProQuery(useRuntime())).data ?? false
}
