import type { PassageLocation } from "@/db/passage-repository"
import { findSectionIndex } from "@/domain/reading/book-outline"
import { useReaderSession } from "@/features/reader/reader-context"
import { useEntryTitle } from "@/features/reader/use-navigation-entries"

export function useSectionTitle(location: PassageLocation): string {
  const { outline } = useReaderSession()
  return useEntryTitle(outline.sections[findSectionIndex(outline, location)]?.entryOrder ?? null)
}
