import { getChapterId } from "@/db/chapter-repository"
import { type PassageLocation, updateEditedText } from "@/db/passage-repository"
import { listSegments, type Segment } from "@/db/segment-repository"
import { applyPlainTextEdit, getPlainText } from "@/epub/content/plain-text"
import type { SqlConnection } from "@/services/database"
import type { DomainContext } from "../domain-context"
import { getEntitlement } from "../entitlement/entitlement"

/** Texts are without placeholders. */
export interface Passage extends Pick<Segment, "id" | "state"> {
  /** Null when it needs Pro. The original of an untranslated passage is free, as it is on the page. */
  original: string | null
  translation: string | null
  isEdited: boolean
}

type EditContext = Pick<DomainContext, "database" | "events">

export async function readSegment(
  connection: SqlConnection,
  bookId: string,
  { spineIndex, segmentOrder }: PassageLocation,
): Promise<Segment> {
  const [segment] = await listSegments(connection, getChapterId(bookId, spineIndex), segmentOrder, 1)
  if (!segment) throw new RangeError(`no segment at spineIndex ${spineIndex}, segmentOrder ${segmentOrder}`)
  return segment
}

export async function loadPassage(
  context: Pick<DomainContext, "database">,
  bookId: string,
  location: PassageLocation,
): Promise<Passage> {
  const segment = await readSegment(context.database, bookId, location)
  const { id, state, markup, originalText, translatedText, editedText } = segment
  const { isPro } = await getEntitlement(context)
  const translationText = editedText ?? translatedText
  return {
    id,
    state,
    original: isPro || translationText === null ? getPlainText(originalText, markup) : null,
    translation: translationText === null ? null : getPlainText(translationText, markup),
    isEdited: editedText !== null,
  }
}

async function saveEdit(context: EditContext, bookId: string, id: string, editedText: string | null): Promise<void> {
  await updateEditedText(context.database, id, editedText)
  context.events.emit({ type: "segmentsChanged", bookId, segmentIds: [id] })
}

/** Keeps the passage's links and notes. Typing the engine's translation removes the edit. */
export async function editPassage(
  context: EditContext,
  bookId: string,
  location: PassageLocation,
  plainText: string,
): Promise<void> {
  const text = plainText.trim()
  if (text === "") throw new RangeError("plainText is blank")
  const segment = await readSegment(context.database, bookId, location)
  const isEngineText = segment.translatedText !== null && text === getPlainText(segment.translatedText, segment.markup)
  await saveEdit(context, bookId, segment.id, isEngineText ? null : applyPlainTextEdit(segment, text))
}

export async function revertPassage(context: EditContext, bookId: string, location: PassageLocation): Promise<void> {
  const { id } = await readSegment(context.database, bookId, location)
  await saveEdit(context, bookId, id, null)
}
