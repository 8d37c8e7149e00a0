import { type UseQueryResult, useQuery, useQueryClient } from "@tanstack/react-query"
import { useEffect } from "react"
import type { LanguagePairStatus } from "@/services/translation-engine"
import { useRuntime } from "@/store/runtime-context"

const PAIR_STATUS_KEY = ["pairStatus"]

export function useSupportedLanguages(): UseQueryResult<string[]> {
  const { translationEngine } = useRuntime()
  return useQuery({
    queryKey: ["supportedLanguages"],
    queryFn: () => translationEngine.getSupportedLanguages(),
    staleTime: Infinity,
  })
}

/** Undefined until the engine has answered. */
export function usePairStatus(sourceLang: string, targetLang: string): LanguagePairStatus | undefined {
  const { translationEngine } = useRuntime()
  const queryClient = useQueryClient()
  useEffect(
    () =>
      translationEngine.onLanguageInstalled(() => {
        void queryClient.invalidateQueries({ queryKey: [...PAIR_STATUS_KEY, sourceLang, targetLang] })
      }),
    [translationEngine, queryClient, sourceLang, targetLang],
  )
  return useQuery({
    queryKey: [...PAIR_STATUS_KEY, sourceLang, targetLang],
    queryFn: () => translationEngine.getStatus(sourceLang, targetLang),
    // The user can add and remove languages in the system settings.
    staleTime: 0,
  }).data
}
