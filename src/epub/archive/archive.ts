import { EpubError } from "../epub-error"
import type { YieldIfDue } from "../time-slicing"
import { type DirectoryRecord, readCentralDirectory } from "./central-directory"
import { decodeEntryName, listAlternativeNames, maskNonAscii } from "./entry-names"
import { assertWithinLimit } from "./limits"
import { getPathKey, normalizePath, resolveHref } from "./paths"
import type { ByteSource } from "./zip-format"

const DIRECTORY_NAME_PATTERN = /[/\\]$/
const FILE_MANAGER_METADATA_PATTERN = /(?:^|\/)(?:__MACOSX\/|\._|\.DS_Store$|Thumbs\.db$)/
const ROOT_MARKER_PATTERN = /^(.*\/)?(?:META-INF\/container\.xml|mimetype)$/i

/** Readable for as long as `source` is open. */
export interface ArchiveEntry {
  /** Normalized, from the root of the publication. */
  path: string
  /** The declared uncompressed size. */
  sizeBytes: number
  record: DirectoryRecord
  source: ByteSource
}

export interface Archive {
  /** The publication's files, without directories and file manager metadata. */
  entries: ArchiveEntry[]
  /** Prefers the exact path, then ignores differences in percent-encoding, normalization, case and code page. */
  findEntry(path: string): ArchiveEntry | null
}

/** Paths are from the root of the zip. */
async function listEntries(source: ByteSource, yieldIfDue: YieldIfDue): Promise<ArchiveEntry[]> {
  const entries: ArchiveEntry[] = []
  let totalSize = 0
  for (const record of await readCentralDirectory(source, yieldIfDue)) {
    totalSize += record.uncompressedSize
    assertWithinLimit("uncompressed_size", totalSize)
    if (record.isEncrypted) throw new EpubError("drm_protected", "the zip requires a password")
    const name = decodeEntryName(record.nameBytes)
    const path = normalizePath(name)
    if (DIRECTORY_NAME_PATTERN.test(name) || FILE_MANAGER_METADATA_PATTERN.test(path)) continue
    entries.push({
      path,
      sizeBytes: record.uncompressedSize,
      record,
      source,
    })
    await yieldIfDue()
  }
  return entries
}

/** A book that was unpacked and zipped again often sits inside a top directory. */
function findRootDirectory(entries: ArchiveEntry[]): string {
  const directories = entries.flatMap((entry) => {
    const match = ROOT_MARKER_PATTERN.exec(entry.path)
    return match ? (match[1] ?? "") : []
  })
  return directories.sort((first, second) => first.length - second.length)[0] ?? ""
}

/** Checks the declared sizes against the limits, and inflates nothing. */
export async function openArchive(source: ByteSource, yieldIfDue: YieldIfDue): Promise<Archive> {
  assertWithinLimit("archive_size", source.sizeBytes)
  const zipEntries = await listEntries(source, yieldIfDue)
  const rootDirectory = findRootDirectory(zipEntries)
  const rootDepth = rootDirectory.split("/").length - 1
  const stripRoot = (path: string): string => path.split("/").slice(rootDepth).join("/")

  const entriesByPath = new Map<string, ArchiveEntry>()
  const entriesByKey = new Map<string, ArchiveEntry>()
  // Entries whose names are in an unknown code page. Null when several have the same mask.
  const entriesByMask = new Map<string, ArchiveEntry | null>()
  for (const zipEntry of zipEntries) {
    if (!zipEntry.path.startsWith(rootDirectory)) continue
    const alternativeNames = listAlternativeNames(zipEntry.record.nameBytes)
    for (const name of alternativeNames) {
      const path = stripRoot(normalizePath(name))
      entriesByKey.set(getPathKey(path), { ...zipEntry, path })
    }
    const entry = { ...zipEntry, path: stripRoot(zipEntry.path) }
    entriesByPath.set(entry.path, entry)
    entriesByKey.set(getPathKey(entry.path), entry)
    if (alternativeNames.length > 0) {
      const mask = maskNonAscii(entry.path)
      entriesByMask.set(mask, entriesByMask.has(mask) ? null : entry)
    }
    await yieldIfDue()
  }

  function findEntryByMask(path: string): ArchiveEntry | null {
    const entry = entriesByMask.get(maskNonAscii(path))
    return entry ? { ...entry, path } : null
  }

  return {
    entries: [...entriesByPath.values()],
    findEntry: (path) => entriesByPath.get(path) ?? entriesByKey.get(getPathKey(path)) ?? findEntryByMask(path),
  }
}

/** The entry that `href` refers to in the document at `basePath`. */
export function findReferencedEntry(archive: Archive, basePath: string, href: string): ArchiveEntry | null {
  const resolved = resolveHref(basePath, href)
  return resolved && archive.findEntry(resolved.path)
}
