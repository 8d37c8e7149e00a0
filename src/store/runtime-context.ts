import { createContext, use } from "react"
import type { Runtime } from "@/domain/runtime"

export const RuntimeContext = createContext<Runtime | null>(null)

/** The services and the background jobs, which is the first argument of every use case. */
export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext)
  if (!runtime) throw new Error("useRuntime requires an ancestor RuntimeContext")
  return runtime
}
