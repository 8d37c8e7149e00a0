import type { PassageRow } from "@/db/passage-repository"
import { containsTerm } from "@/epub/content/glossary"
import { createTimeSlicer } from "@/epub/time-slicing"
import type { DomainContext } from "../domain-context"
import { readNextBlock } from "../passages/passage-blocks"
import type { TranslationContext } from "../translation/revise-book"
import { retranslateSegments } from "../translation/translation-commands"

type ReadContext = Pick<DomainContext, "database">

async function findTermPassages(
  { database }: ReadContext,
  bookId: string,
  sourceTexts: string[],
  signal?: AbortSignal,
): Promise<Set<PassageRow>> {
  const yieldIfDue = createTimeSlicer()
  const passages = new Set<PassageRow>()
  let block = await readNextBlock(database, bookId)
  while (block.length > 0 && !signal?.aborted) {
    for (const sourceText of sourceTexts) {
      for (const passage of block) if (containsTerm(passage, sourceText)) passages.add(passage)
    }
    await yieldIfDue()
    block = await readNextBlock(database, bookId, block.at(-1))
  }
  return passages
}

/** Counts translated and untranslated passages alike. After an abort, the count is incomplete. */
export async function countTermPassages(
  context: ReadContext,
  bookId: string,
  sourceText: string,
  signal?: AbortSignal,
): Promise<number> {
  return (await findTermPassages(context, bookId, [sourceText], signal)).size
}

/** The translated segments that contain one of `sourceTexts`. The others get the current glossary anyway. */
export async function listOutdatedSegmentIds(
  context: ReadContext,
  bookId: string,
  sourceTexts: string[],
): Promise<string[]> {
  const passages = await findTermPassages(context, bookId, sourceTexts)
  return [...passages].filter(({ translationText }) => translationText !== null).map(({ id }) => id)
}

/** Scans again, because a batch that was in flight when the term changed may have been committed since the offer. */
export async function retranslateTermPassages(
  context: TranslationContext,
  bookId: string,
  sourceTexts: string[],
): Promise<void> {
  await retranslateSegments(context, bookId, await listOutdatedSegmentIds(context, bookId, sourceTexts))
}
