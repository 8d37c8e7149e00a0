import { keepPreviousData, useQuery } from "@tanstack/react-query"
import { loadReaderFont, type ReaderFont } from "@/domain/fonts/reader-font"
import { useRuntime } from "@/store/runtime-context"
import { getBundledFontUri } from "./bundled-font-assets"
import { useEffectiveFont } from "./use-fonts"

/** The CSS of the effective font. It is undefined only until first loaded, and keeps its value during a switch. */
export function useReaderFont(): ReaderFont | undefined {
  const runtime = useRuntime()
  const font = useEffectiveFont()
  return useQuery({
    queryKey: ["readerFont", font?.localPath ?? null],
    queryFn: () => loadReaderFont({ ...runtime, getBundledFontUri }, font ?? null),
    enabled: font !== undefined,
    placeholderData: keepPreviousData,
  }).data
}
