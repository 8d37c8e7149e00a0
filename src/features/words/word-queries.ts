import { type UseQueryResult, useQuery, useQueryClient } from "@tanstack/react-query"
import { listSavedWords, type SavedWord } from "@/db/word-repository"
import { queryKeys } from "@/store/query-keys"
import { useRuntime } from "@/store/runtime-context"

/** Below the library's key, because deleting or renaming a book changes its words. */
const SAVED_WORDS_KEY = [...queryKeys.books, "savedWords"]

export function useSavedWords(): UseQueryResult<SavedWord[]> {
  const { database } = useRuntime()
  return useQuery({ queryKey: SAVED_WORDS_KEY, queryFn: () => listSavedWords(database), staleTime: Infinity })
}

export function useRefreshSavedWords(): () => Promise<void> {
  const queryClient = useQueryClient()
  return () => queryClient.invalidateQueries({ queryKey: SAVED_WORDS_KEY })
}
