/** `synchronizeQueries` refreshes these keys, and every key that starts with one, on the matching domain event. */
export const queryKeys = {
  books: ["books"],
  getBookKey: (bookId: string): string[] => ["book", bookId],
  exports: ["exports"],
  entitlement: ["entitlement"],
  fonts: ["fonts"],
}
