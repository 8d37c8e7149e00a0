import { insertBookmark } from "@/db/bookmark-repository"
import { listPassages } from "@/db/passage-repository"
import type { BookLocation } from "@/db/reading-repository"
import type { DomainContext } from "../domain-context"
import { getVisibleTexts } from "../passages/visible-texts"
import { truncateStart } from "../search/excerpts"

/** A page often starts with a heading or the last words of a paragraph, which alone say little. */
const EXCERPT_PASSAGE_COUNT = 3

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
  const passages = await listPassages(database, bookId, location, EXCERPT_PASSAGE_COUNT)
  const [first = "", ...following] = passages.flatMap((passage) =>
    getVisibleTexts(passage, "translation").map(({ text }) => text),
  )
  const offset = location.characterOffset < first.length ? location.characterOffset : 0
  return [truncateStart(first, offset), ...following].join(" ").replaceAll("\n", " ")
}
