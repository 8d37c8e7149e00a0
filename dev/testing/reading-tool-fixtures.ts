import type { Book } from "@/db/book-repository"
import type { BookLocation } from "@/db/reading-repository"
import type { EpubOptions } from "./build-epub"
import { createTestContext, importTestBook, setPro, type TestContext, translateTestBook } from "./test-context"
import { readBook } from "./translation-fixtures"

export function createLocation(spineIndex = 0, segmentOrder = 0, characterOffset = 0): BookLocation {
  return { spineIndex, segmentOrder, characterOffset }
}

/** A French book with these chapters. The fake engine's translation is "[fr→en] " followed by the original. */
export async function createFrenchBook(
  chapters: EpubOptions["chapters"],
  { isPro = false, isTranslated = true } = {},
): Promise<{ context: TestContext; book: Book }> {
  const context = await createTestContext()
  context.translationEngine.identifyLanguage = async () => ({ tag: "fr", confidence: 1 })
  await setPro(context, isPro)
  const { id } = await importTestBook(context, { title: "Le Livre", chapters })
  if (isTranslated) await translateTestBook(context, id)
  return { context, book: await readBook(context, id) }
}
