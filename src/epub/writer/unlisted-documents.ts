import { readEntryText } from "../archive/read-entry"
import { prepareDocument } from "../content/prepare-document"
import { renderPart } from "../content/render"
import { EpubError } from "../epub-error"
import type { Publication } from "../package/publication"
import type { YieldIfDue } from "../time-slicing"
import type { Edition, OutputDocument } from "./writer-types"

const UNTRANSLATED = { state: "pending", translatedText: null, editedText: null }

/** Normalizes the XHTML documents that import did not read, since no chapter links to them. They stay untranslated. */
export async function prepareUnlistedDocuments(
  { packageDocument: { manifest, spine, navItem } }: Publication,
  chapters: OutputDocument[],
  edition: Edition,
  yieldIfDue: YieldIfDue,
): Promise<OutputDocument[]> {
  const seenPaths = new Set([
    navItem?.path,
    ...spine.map(({ item }) => item?.path),
    ...chapters.map(({ path }) => path),
  ])
  const documents: OutputDocument[] = []
  for (const { path, mediaType, entry } of manifest) {
    if (!entry || seenPaths.has(path) || !(/\.x?html?$/i.test(path) || mediaType.includes("html"))) continue
    seenPaths.add(path)
    try {
      const { title, shell, parts } = await prepareDocument(await readEntryText(entry, yieldIfDue), {
        path,
        yieldIfDue,
      })
      documents.push({
        path,
        title,
        shell,
        elementIds: new Set(parts.flatMap((part) => part.anchors.map((anchor) => anchor.id))),
        parts: parts.map((part) => async () => {
          const segments = part.segments.map((segment) => ({ ...segment, ...UNTRANSLATED }))
          return renderPart(part, segments, { ...edition, output: "export" })
        }),
      })
    } catch (error) {
      // A corrupt document outside the reading order is left out, like a missing one.
      if (!(error instanceof EpubError)) throw error
    }
  }
  return documents
}
