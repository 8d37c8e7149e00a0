import { router } from "expo-router"
import type { Book } from "@/db/book-repository"

// `navigate` rather than `push`, so that a double tap opens one screen.

export function openBookDetail(bookId: string): void {
  router.navigate(`/book/${bookId}`)
}

/** Without `spineIndex` the reader opens at the saved position. */
export function openReader(bookId: string, spineIndex?: number): void {
  router.navigate(spineIndex === undefined ? `/book/${bookId}/read` : `/book/${bookId}/read?spineIndex=${spineIndex}`)
}

export function openBookScreen(book: Book): void {
  if (book.status === "translated") openReader(book.id)
  else openBookDetail(book.id)
}
