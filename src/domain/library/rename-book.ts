import { updateBookTitle } from "@/db/book-repository"
import type { DomainContext } from "../domain-context"

/** Changes the display title only. A blank `title` changes nothing. */
export async function renameBook(
  { database, events }: Pick<DomainContext, "database" | "events">,
  bookId: string,
  title: string,
): Promise<void> {
  const normalizedTitle = title.replace(/\s+/g, " ").trim()
  if (normalizedTitle === "") return
  await updateBookTitle(database, bookId, normalizedTitle)
  events.emit({ type: "libraryChanged" })
}
