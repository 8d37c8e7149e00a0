import type { PassageLocation } from "@/db/passage-repository"
import { findSectionIndex } from "@/domain/reading/book-outline"
import { useReaderSession } from "../reader/reader-context"
import { useEntryTitle } from "../reader/use-navigation-entries"

export function useSectionTitle(location: PassageLocation): string {
  const { outline } = useReaderSession()
  return useEntryTitle(outline.sections[findSectionIndex(outline, location)]?.entryOrder ?? null)
}
