import { escapeAttribute } from "entities"
import type { Archive } from "../archive/archive"
import { getFileName } from "../archive/paths"
import { ignoreCorruptEntry, readEntryText } from "../archive/read-entry"
import { EpubError } from "../epub-error"
import type { YieldIfDue } from "../time-slicing"
import type { ManifestItem } from "./package-document"

const BINARY_SAMPLE_LENGTH = 1024
/** About 11% of random bytes are control characters. */
const MAX_CONTROL_CHARACTER_RATIO = 0.05
const RIGHTS_PATHS = ["rights.xml", "META-INF/rights.xml", "META-INF/sinf.xml", "META-INF/license.lcpl"]

function isBinary(source: string): boolean {
  const sample = source.slice(0, BINARY_SAMPLE_LENGTH)
  const controlCount = sample.match(/[^\t-\r -\uffff]/g)?.length ?? 0
  return controlCount > Math.max(sample.length, 100) * MAX_CONTROL_CHARACTER_RATIO
}

function wrapInDocument(body: string): string {
  return `<html xmlns="http://www.w3.org/1999/xhtml"><head></head><body><div>${body}</div></body></html>`
}

/** The XHTML that shows a spine item: its own, or a page around an image. Null when the item cannot be read. */
export async function readSpineSource(
  archive: Archive,
  { entry, kind }: ManifestItem,
  yieldIfDue: YieldIfDue,
): Promise<string | null> {
  if (!entry || kind === "other") return null
  if (kind === "image") {
    return wrapInDocument(`<img src="${escapeAttribute(encodeURIComponent(getFileName(entry.path)))}" alt=""/>`)
  }
  const source = await readEntryText(entry, yieldIfDue).catch(ignoreCorruptEntry)
  if (source === null) return null
  if (isBinary(source)) {
    // Kobo encrypts documents without listing them in encryption.xml.
    if (RIGHTS_PATHS.some((path) => archive.findEntry(path))) {
      throw new EpubError("drm_protected", "a spine document is binary, and the archive has a rights file")
    }
    return null
  }
  // Inline, because an SVG in an img element cannot load the images that it refers to.
  return kind === "svg" ? wrapInDocument(source.slice(Math.max(0, source.search(/<(?:\w+:)?svg[\s>]/)))) : source
}
