import { escapeAttribute } from "entities"
import type { Archive, ArchiveEntry } from "../archive/archive"
import { getFileName } from "../archive/paths"
import { ignoreCorruptEntry, readEntryBytes, readEntryText } from "../archive/read-entry"
import { EpubError } from "../epub-error"
import type { YieldIfDue } from "../time-slicing"
import type { ManifestItem } from "./package-document"

const BINARY_SAMPLE_LENGTH = 1024
/** About 11% of random bytes are control characters. */
const MAX_CONTROL_CHARACTER_RATIO = 0.05
const ENCODING_SAMPLE_LENGTH = 4096
/** Fewer are stray bytes in an otherwise readable document. */
const MIN_UNDECODABLE_COUNT = 3
const RIGHTS_PATHS = ["rights.xml", "META-INF/rights.xml", "META-INF/sinf.xml", "META-INF/license.lcpl"]

function isBinary(source: string): boolean {
  const sample = source.slice(0, BINARY_SAMPLE_LENGTH)
  const controlCount = sample.match(/[^\t-\r -\uffff]/g)?.length ?? 0
  return controlCount > Math.max(sample.length, 100) * MAX_CONTROL_CHARACTER_RATIO
}

/** Whether decoding lost most non-ASCII characters, as it does when the document misstates its encoding. */
async function isUndecodable(source: string, entry: ArchiveEntry, yieldIfDue: YieldIfDue): Promise<boolean> {
  const firstIndex = source.indexOf("\ufffd")
  if (firstIndex < 0) return false
  const sample = source.slice(Math.max(0, firstIndex - ENCODING_SAMPLE_LENGTH), firstIndex + ENCODING_SAMPLE_LENGTH)
  const lostCount = sample.match(/\ufffd/g)?.length ?? 0
  const decodedCount = sample.match(/[\u0080-\ufffc]/g)?.length ?? 0
  if (lostCount < MIN_UNDECODABLE_COUNT || lostCount <= decodedCount) return false
  // A badly converted book can hold U+FFFD itself, which is EF BF BD in UTF-8.
  const bytes = await readEntryBytes(entry, yieldIfDue)
  return !bytes.some((byte, index) => byte === 0xef && bytes[index + 1] === 0xbf && bytes[index + 2] === 0xbd)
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
  if (await isUndecodable(source, entry, yieldIfDue)) {
    throw new EpubError("invalid_encoding", "a spine document is not in the encoding that its XML declaration implies")
  }
  // Inline, because an SVG in an img element cannot load the images that it refers to.
  return kind === "svg" ? wrapInDocument(source.slice(Math.max(0, source.search(/<(?:\w+:)?svg[\s>]/)))) : source
}
