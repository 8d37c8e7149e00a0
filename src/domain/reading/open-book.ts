import { findLatestMode, findReadingPosition, type ReadingPosition } from "@/db/reading-repository"
import type { DomainContext } from "../domain-context"
import { type BookOutline, getPart, getPartStart, loadBookOutline } from "./book-outline"

/** A book that has never been read opens at its first linear document, in the mode that was used last. */
export async function openBook(
  context: Pick<DomainContext, "database">,
  bookId: string,
): Promise<{ outline: BookOutline; position: ReadingPosition }> {
  const [outline, storedPosition] = await Promise.all([
    loadBookOutline(context, bookId),
    findReadingPosition(context.database, bookId),
  ])
  if (storedPosition) return { outline, position: storedPosition }

  const firstPart = outline.parts.find((part) => part.isLinear) ?? getPart(outline, 0)
  const mode = (await findLatestMode(context.database)) ?? "translation"
  return { outline, position: { ...getPartStart(firstPart), mode } }
}
