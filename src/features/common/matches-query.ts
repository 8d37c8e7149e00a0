import { foldQuery, foldText } from "@/domain/search/text-folding"

/** Whether every word of `query` occurs in `fields`, ignoring case and accents. An empty query matches. */
export function matchesQuery(fields: (string | null)[], query: string): boolean {
  if (query === "") return true
  const foldedFields = foldText(fields.join(" ").normalize("NFC"))
  return foldQuery(query)
    .split(" ")
    .every((word) => foldedFields.includes(word))
}
