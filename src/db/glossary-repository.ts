import type { GlossaryTerm } from "@/epub/content/content-types"
import type { SqlConnection } from "@/services/database"

export interface StoredGlossaryTerm extends GlossaryTerm {
  id: string
}

export function listGlossaryTerms(connection: SqlConnection, bookId: string): Promise<StoredGlossaryTerm[]> {
  return connection.getRows<StoredGlossaryTerm>(
    `SELECT id, source_text AS sourceText, target_text AS targetText
     FROM glossary_terms WHERE book_id = ? ORDER BY source_text COLLATE NOCASE`,
    [bookId],
  )
}
