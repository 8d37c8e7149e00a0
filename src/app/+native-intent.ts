const DOCUMENT_URI_PATTERN = /^(file|content):/

/** Sends a document that another app opened with Twinleaf to the import route. */
export function redirectSystemPath({ path }: { path: string }): string {
  if (!DOCUMENT_URI_PATTERN.test(path)) return path
  // The router decodes the query and useLocalSearchParams decodes it again, while the URI's own escapes must survive.
  return `/import?uri=${encodeURIComponent(encodeURIComponent(path))}`
}
