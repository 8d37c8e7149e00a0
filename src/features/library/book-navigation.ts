import { router } from "expo-router"
import type { Book } from "@/db/book-repository"
import type { BookLocation } from "@/db/reading-repository"

// `navigate` rather than `push`, so that a double tap opens one screen.

export function openBookDetail(bookId: string): void {
  router.navigate(`/book/${bookId}`)
}

/** Without `location` the reader opens at the saved position. */
export function openReader(bookId: string, location?: Pick<BookLocation, "spineIndex" | "segmentOrder">): void {
  const query = location ? `?spineIndex=${location.spineIndex}&segmentOrder=${location.segmentOrder}` : ""
  router.navigate(`/book/${bookId}/read${query}`)
}

export function openBookScreen(book: Book): void {
  if (book.status === "translated") openReader(book.id)
  else openBookDetail(book.id)
}
