import { useMutation } from "@tanstack/react-query"
import { create } from "zustand"
import { DEFAULT_PREFERENCES, type Preferences, savePreferences } from "@/domain/preferences"
import { useRuntime } from "./runtime-context"

/** Loaded before the first screen. Select one value: `usePreferences((preferences) => preferences.theme)`. */
export const usePreferences = create<Preferences>(() => DEFAULT_PREFERENCES)

/** The change applies at once, and is then saved. */
export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
  const runtime = useRuntime()
  const { mutate } = useMutation({ mutationFn: (changes: Partial<Preferences>) => savePreferences(runtime, changes) })
  return (changes) => {
    usePreferences.setState(changes)
    mutate(changes)
  }
}
