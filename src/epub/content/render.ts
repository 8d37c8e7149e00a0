import { getTextDirection } from "../language"
import type { ExtractedSegment, PartContent, ReadingMode, SegmentMarkup, SegmentTranslation } from "./content-types"
import { restoreMarkup } from "./restore-markup"
import { escapeAttribute } from "./serialize"

export interface RenderOptions {
  mode: ReadingMode
  sourceLang: string
  targetLang: string
  /** The reader styles the spans itself and needs a wrapper per segment; an export carries its styles inline. */
  output: "reader" | "export"
}

type RenderableSegment = Pick<ExtractedSegment, "order" | "startOffset" | "endOffset" | "originalHtml" | "markup"> &
  SegmentTranslation & { state: string }

const EXPORT_TRANSLATION_STYLE = ' style="display:block;margin:0.25em 0 0.6em;opacity:0.6"'
const EXPORT_BLOCK_STYLE = ' style="display:block"'

function serializeLanguage(tag: string, direction: string = getTextDirection(tag)): string {
  const value = escapeAttribute(tag)
  return ` lang="${value}" xml:lang="${value}" dir="${direction}"`
}

function createRenderer({
  mode,
  sourceLang,
  targetLang,
  output,
}: RenderOptions): (segment: RenderableSegment) => string {
  const isExport = output === "export"
  const translationStyle = isExport ? EXPORT_TRANSLATION_STYLE : ""
  const translationTag = `<span class="twinleaf-translation"${serializeLanguage(targetLang)}${translationStyle}>`

  function createOriginalTag({ lang = sourceLang, dir = getTextDirection(lang) }: SegmentMarkup): string {
    // Only a block aligns its lines by its own direction.
    const needsBlock = isExport && dir !== getTextDirection(targetLang)
    return `<span class="twinleaf-original"${serializeLanguage(lang, dir)}${needsBlock ? EXPORT_BLOCK_STYLE : ""}>`
  }
  const sourceLangTag = createOriginalTag({})

  function renderContent({ editedText, translatedText, originalHtml, markup }: RenderableSegment): string {
    const text = editedText ?? translatedText
    if (text !== null && mode === "translation") {
      const html = restoreMarkup(text, markup, { followsOriginal: false })
      return isExport ? html : `${translationTag}${html}</span>`
    }
    const original = `${markup.lang || markup.dir ? createOriginalTag(markup) : sourceLangTag}${originalHtml}</span>`
    if (text === null) return original
    // The space separates the two where a reading system shows only the text, as in its table of contents.
    return `${original}${isExport ? " " : ""}${translationTag}${restoreMarkup(text, markup, { followsOriginal: true })}</span>`
  }

  if (isExport) return renderContent
  return (segment) =>
    `<span data-segment="${segment.order}" data-state="${segment.state}">${renderContent(segment)}</span>`
}

/** The markup that replaces the segment's run. An untranslated segment shows its original. */
export function renderSegment(segment: RenderableSegment, options: RenderOptions): string {
  return createRenderer(options)(segment)
}

/** The part's slice with `segments`, which are in order, spliced in. It excludes the part's opening and closing tags. */
export function renderPart(
  { html }: Pick<PartContent, "html">,
  segments: readonly RenderableSegment[],
  options: RenderOptions,
): string {
  const render = createRenderer(options)
  let result = ""
  let offset = 0
  for (const segment of segments) {
    result += html.slice(offset, segment.startOffset) + render(segment)
    offset = segment.endOffset
  }
  return result + html.slice(offset)
}
