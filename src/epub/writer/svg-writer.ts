import type { ArchiveEntry } from "../archive/archive"
import { ARCHIVE_LIMITS } from "../archive/limits"
import { ignoreCorruptEntry, readEntryBytes, readEntryHeader } from "../archive/read-entry"
import { getOutputPath } from "./output-paths"
import type { WriterContext } from "./writer-types"

const EXTERNAL_IDENTIFIER_PATTERN = /(<!DOCTYPE\s+[\w:]+\s+)((?:PUBLIC|SYSTEM)(?:\s+(?:"[^"]*"|'[^']*'))+)/
const PROLOG_LENGTH = 2048
const SPACE_BYTE = 0x20

/**
 * Drawing programs name the SVG 1.1 DTD, which EPUB 3 forbids. Overwriting that name keeps the file's encoding and
 * the entities that its DOCTYPE declares.
 */
export async function writeSvg({ output, yieldIfDue }: WriterContext, entry: ArchiveEntry): Promise<void> {
  const outputPath = getOutputPath(entry.path)
  const prolog = String.fromCharCode(...(await readEntryHeader(entry)).subarray(0, PROLOG_LENGTH))
  const match = EXTERNAL_IDENTIFIER_PATTERN.exec(prolog)
  const isRewritable = match && entry.sizeBytes <= ARCHIVE_LIMITS.document_size
  const bytes = isRewritable && (await readEntryBytes(entry, yieldIfDue).catch(ignoreCorruptEntry))
  if (!bytes) return output.copyEntry(outputPath, entry)

  const [, opening = "", identifier = ""] = match
  const start = match.index + opening.length
  await output.addEntry(outputPath, bytes.fill(SPACE_BYTE, start, start + identifier.length))
}
