import { type UseQueryResult, useQuery } from "@tanstack/react-query"
import { type Font, findEffectiveFont, listFonts } from "@/domain/fonts/font-catalog"
import { useIsPro } from "@/store/entitlement-queries"
import { usePreferences } from "@/store/preference-store"
import { queryKeys } from "@/store/query-keys"
import { useRuntime } from "@/store/runtime-context"

export function useFonts(): UseQueryResult<Font[]> {
  const runtime = useRuntime()
  return useQuery({ queryKey: queryKeys.fonts, queryFn: () => listFonts(runtime), staleTime: Infinity })
}

/** The font that the reader shows: null for the system font, undefined while the fonts load. */
export function useEffectiveFont(): Font | null | undefined {
  const fontId = usePreferences((preferences) => preferences.fontId)
  const isPro = useIsPro()
  const { data: fonts = [], isPending } = useFonts()
  return isPending ? undefined : findEffectiveFont(fonts, { fontId, isPro })
}

export function useDownloadedFonts(): Font[] {
  return (useFonts().data ?? []).filter((font) => font.proOnly && font.state === "downloaded")
}

export function useDownloadedFontBytes(): number {
  return useDownloadedFonts().reduce((totalBytes, font) => totalBytes + font.sizeBytes, 0)
}
