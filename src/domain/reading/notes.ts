import { type Element, isTag } from "domhandler"
import { findOne } from "domutils"
import { parseDocument } from "htmlparser2"
import { findPartContent } from "@/db/chapter-part-repository"
import { listSegments } from "@/db/segment-repository"
import { getPlainText } from "@/epub/content/plain-text"
import type { DomainContext } from "../domain-context"
import { type BookOutline, findPart } from "./book-outline"
import type { InternalTarget } from "./links"

/** A longer target is a section rather than a note, and the sheet shows only its beginning. */
const MAX_NOTE_PASSAGE_COUNT = 12
const BACKLINK_SYMBOL_PATTERN = /\s*[↩↵⏎][\uFE0E\uFE0F]?/g
const NOTE_CLASS_PATTERN = /(^|\s)(foot|end)?note(\s|$)/i

interface NotePassage {
  segmentOrder: number
  originalText: string
  /** Null while the passage is untranslated. */
  translatedText: string | null
}

/** Gutenberg and word processors put the id on an anchor in the first paragraph of a `div class="footnote"`. */
function findNoteElement(target: Element): Element {
  const container = target.parent?.parent
  return container && isTag(container) && NOTE_CLASS_PATTERN.test(container.attribs.class ?? "") ? container : target
}

function formatNoteText(text: string): string {
  return text.replace(BACKLINK_SYMBOL_PATTERN, "").trim()
}

export async function loadNote(
  { database }: Pick<DomainContext, "database">,
  outline: BookOutline,
  target: InternalTarget,
): Promise<NotePassage[]> {
  const part = findPart(outline, target)
  const [content, segments] = await Promise.all([
    findPartContent(database, part.chapterId, part.partIndex),
    listSegments(database, part.chapterId, target.segmentOrder, MAX_NOTE_PASSAGE_COUNT),
  ])
  const { children } = parseDocument(content?.html ?? "", { xmlMode: true, withEndIndices: true })
  const element = findOne((candidate) => candidate.attribs.id === target.fragment, children)
  const endOffset = (element && findNoteElement(element).endIndex) ?? 0
  const endOrder = part.firstSegmentOrder + part.segmentCount

  return segments
    .filter((segment, index) => index === 0 || (segment.order < endOrder && segment.startOffset < endOffset))
    .map(({ order, originalText, translatedText, editedText, markup }) => {
      const translation = editedText ?? translatedText
      return {
        segmentOrder: order,
        originalText: formatNoteText(getPlainText(originalText, markup)),
        translatedText: translation && formatNoteText(getPlainText(translation, markup)),
      }
    })
}
