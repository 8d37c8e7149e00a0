import type { PassageRow } from "@/db/passage-repository"
import type { ReadingMode } from "@/epub/content/content-types"
import { getPlainText } from "@/epub/content/plain-text"
import type { PassageSide } from "@/webview/protocol"
import type { DomainContext } from "../domain-context"
import { getEntitlement } from "../entitlement/entitlement"
import { getEffectiveMode } from "../entitlement/pro-rules"

export interface VisibleText {
  side: PassageSide
  /** Without placeholders. */
  text: string
}

/** `mode`, or "translation" without Pro. */
export async function resolveMode(context: Pick<DomainContext, "database">, mode: ReadingMode): Promise<ReadingMode> {
  return getEffectiveMode(mode, (await getEntitlement(context)).isPro)
}

/** What the reader shows of a passage, in order. An untranslated passage shows its original in either mode. */
export function getVisibleTexts(
  { originalText, translationText, markup }: PassageRow,
  mode: ReadingMode,
): VisibleText[] {
  const texts: VisibleText[] = []
  if (mode === "bilingual" || translationText === null) {
    texts.push({ side: "original", text: getPlainText(originalText, markup) })
  }
  if (translationText !== null) texts.push({ side: "translation", text: getPlainText(translationText, markup) })
  return texts
}
