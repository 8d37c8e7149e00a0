import { insertBookmark } from "@/db/bookmark-repository"
import { findNearestPassage } from "@/db/passage-repository"
import type { BookLocation } from "@/db/reading-repository"
import type { DomainContext } from "../domain-context"
import { getVisibleTexts } from "../passages/visible-texts"
import { truncateStart } from "../search/excerpts"

export function addBookmark(
  { database, createUuid }: Pick<DomainContext, "database" | "createUuid">,
  bookId: string,
  { location, progress }: { location: BookLocation; progress: number },
): Promise<void> {
  return insertBookmark(database, bookId, {
    ...location,
    id: createUuid(),
    progress,
    createdAt: new Date().toISOString(),
  })
}

/** The text at a bookmark. It is not stored, so that it follows edits and new translations. */
export async function loadBookmarkExcerpt(
  { database }: Pick<DomainContext, "database">,
  bookId: string,
  location: BookLocation,
): Promise<string> {
  const passage = await findNearestPassage(database, bookId, location, 1)
  const [visibleText] = passage ? getVisibleTexts(passage, "translation") : []
  if (!visibleText) return ""
  const offset = location.characterOffset < visibleText.text.length ? location.characterOffset : 0
  return truncateStart(visibleText.text, offset).replaceAll("\n", " ")
}
