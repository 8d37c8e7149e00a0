function foldText(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[‘’]/g, "'")
    .toLowerCase()
}

/** Whether every word of `query` occurs in `fields`, ignoring case and accents. An empty query matches. */
export function matchesQuery(fields: (string | null)[], query: string): boolean {
  if (query === "") return true
  const foldedFields = foldText(fields.join("\n"))
  return foldText(query)
    .split(/\s+/)
    .every((word) => foldedFields.includes(word))
}
