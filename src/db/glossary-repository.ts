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

export async function upsertGlossaryTerm(
  connection: SqlConnection,
  bookId: string,
  { id, sourceText, targetText }: StoredGlossaryTerm,
): Promise<void> {
  await connection.runStatement(
    `INSERT INTO glossary_terms (id, book_id, source_text, target_text) VALUES (?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET source_text = excluded.source_text, target_text = excluded.target_text`,
    [id, bookId, sourceText, targetText],
  )
}

export async function deleteGlossaryTermRow(connection: SqlConnection, termId: string): Promise<void> {
  await connection.runStatement("DELETE FROM glossary_terms WHERE id = ?", [termId])
}
