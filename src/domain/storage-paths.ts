/** The only directory that the reader's WebView may read. */
export const CONTENT_DIRECTORY = "content"

/** Per book: the images, stylesheets and fonts, at their paths in the publication. */
export const BOOK_RESOURCES_DIRECTORY = `${CONTENT_DIRECTORY}/books`

export const FONTS_DIRECTORY = `${CONTENT_DIRECTORY}/fonts`

/** Per book: the original archive and the exports. */
export const BOOK_ARCHIVES_DIRECTORY = "books"

/** Files that are incomplete or short-lived. Startup deletes the directory. */
export const TEMPORARY_DIRECTORY = "temporary"

export function getResourceDirectory(bookId: string): string {
  return `${BOOK_RESOURCES_DIRECTORY}/${bookId}`
}

export function getArchiveDirectory(bookId: string): string {
  return `${BOOK_ARCHIVES_DIRECTORY}/${bookId}`
}
