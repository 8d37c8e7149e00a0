import { z } from "zod"
import { listGlossaryTerms, upsertGlossaryTerm } from "@/db/glossary-repository"
import type { PassageLocation } from "@/db/passage-repository"
import { hasLetter, normalizeSpacing, removeNonXmlCharacters } from "@/epub/content/characters"
import type { GlossaryTerm } from "@/epub/content/content-types"
import { containsTerm } from "@/epub/content/glossary"
import type { DomainContext } from "../domain-context"
import { readSegment } from "../passages/passage"
import type { WordSelection } from "../words/word-lookup"

export const MAX_TERM_LENGTH = 100

export type TermErrorCode = "required" | "too_long" | "duplicate"
export type TermErrors = Partial<Record<keyof GlossaryTerm, TermErrorCode>>

/** `id` is absent for a new term. */
export interface TermDraft extends GlossaryTerm {
  id?: string
}

export class InvalidTermError extends Error {
  constructor(readonly errors: TermErrors) {
    super(`invalid glossary term: ${JSON.stringify(errors)}`)
    this.name = "InvalidTermError"
  }
}

const termTextSchema = z
  .string()
  .overwrite((text) => normalizeSpacing(removeNonXmlCharacters(text)).trim())
  .min(1, "required")
  .max(MAX_TERM_LENGTH, "too_long")

const termSchema = z.object({
  sourceText: termTextSchema.refine(hasLetter, "required"),
  targetText: termTextSchema.nullable(),
})

function parseTerm(draft: TermDraft): GlossaryTerm {
  const { data, error } = termSchema.safeParse(draft)
  if (data) return data
  throw new InvalidTermError(Object.fromEntries(error.issues.map(({ path, message }) => [String(path[0]), message])))
}

/**
 * Resolves with the source texts whose passages are now out of date: none when nothing changed, and two when the term
 * was respelled. Rejects with InvalidTermError.
 */
export async function saveTerm(
  { database, createUuid }: Pick<DomainContext, "database" | "createUuid">,
  bookId: string,
  draft: TermDraft,
): Promise<string[]> {
  const term = parseTerm(draft)
  return database.runTransaction(async (transaction) => {
    const terms = await listGlossaryTerms(transaction, bookId)
    if (terms.some(({ id, sourceText }) => id !== draft.id && sourceText === term.sourceText)) {
      throw new InvalidTermError({ sourceText: "duplicate" })
    }
    const previous = terms.find(({ id }) => id === draft.id)
    if (previous?.sourceText === term.sourceText && previous.targetText === term.targetText) return []
    await upsertGlossaryTerm(transaction, bookId, { id: draft.id ?? createUuid(), ...term })
    return [...new Set([previous?.sourceText ?? term.sourceText, term.sourceText])]
  })
}

async function findSourceText(
  { database }: Pick<DomainContext, "database">,
  bookId: string,
  location: PassageLocation,
  candidates: string[],
): Promise<string> {
  const segment = await readSegment(database, bookId, location)
  return candidates.find((candidate) => containsTerm(segment, candidate)) ?? ""
}

/**
 * The term to offer for a selection, given its lookup result. A term is spelled as in the original, so for a selection
 * in the translation it is whichever of the two occurs there, or else empty.
 */
export async function suggestTerm(
  context: Pick<DomainContext, "database">,
  bookId: string,
  selection: WordSelection,
  translation: string | null,
): Promise<TermDraft> {
  const { side, text } = selection
  const isOriginal = side === "original"
  const sourceText = isOriginal ? text : await findSourceText(context, bookId, selection, [text, translation ?? ""])
  const targetText = isOriginal ? translation : text
  const terms = await listGlossaryTerms(context.database, bookId)
  const existingTerm = terms.find((term) => term.sourceText === sourceText)
  return existingTerm ?? { sourceText, targetText: targetText === sourceText ? null : targetText }
}
