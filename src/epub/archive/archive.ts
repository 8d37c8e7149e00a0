import JSZip from "jszip"
import { EpubError } from "../epub-error"
import { type DirectoryRecord, readCentralDirectory } from "./central-directory"
import { decodeEntryName, listAlternativeNames } from "./entry-names"
import { assertWithinLimit } from "./limits"
import { getPathKey, normalizePath, resolveHref } from "./paths"

const FILE_MANAGER_METADATA_PATTERN = /(?:^|\/)(?:__MACOSX\/|\._|\.DS_Store$|Thumbs\.db$)/
const ROOT_MARKER_PATTERN = /^(.*\/)?(?:META-INF\/container\.xml|mimetype)$/i

export interface ArchiveEntry {
  /** Normalized, from the root of the publication. */
  path: string
  /** The declared uncompressed size. */
  sizeBytes: number
  crc32: number
  /** Stored without compression. */
  isStored: boolean
  zipObject: JSZip.JSZipObject
}

export interface Archive {
  /** The publication's files, without directories and file manager metadata. */
  entries: ArchiveEntry[]
  /** Prefers the exact path, then ignores differences in percent-encoding, normalization, case and code page. */
  findEntry(path: string): ArchiveEntry | null
}

interface NamedEntry extends ArchiveEntry {
  alternativePaths: string[]
}

export function sumEntrySizes(entries: { sizeBytes: number }[]): number {
  return entries.reduce((sum, entry) => sum + entry.sizeBytes, 0)
}

async function loadEntries(bytes: Uint8Array): Promise<NamedEntry[]> {
  const records = readCentralDirectory(bytes)
  assertWithinLimit("uncompressed_size", sumEntrySizes(records))
  if (records.some((record) => record.isEncrypted)) throw new EpubError("drm_protected", "the zip requires a password")

  const recordsByPath = new Map<string, DirectoryRecord>()
  for (const record of records) {
    recordsByPath.set(normalizePath(decodeEntryName(record.nameBytes)), record)
    if (record.unicodeNameBytes) recordsByPath.set(normalizePath(decodeEntryName(record.unicodeNameBytes)), record)
  }
  const zip = await JSZip.loadAsync(bytes, { decodeFileName: (nameBytes) => decodeEntryName(nameBytes as Uint8Array) })
  return Object.values(zip.files).flatMap((zipObject) => {
    const path = normalizePath(zipObject.name)
    const record = recordsByPath.get(path)
    if (!record || zipObject.dir || FILE_MANAGER_METADATA_PATTERN.test(path)) return []
    const alternativePaths = listAlternativeNames(record.nameBytes).map(normalizePath)
    return {
      path,
      alternativePaths,
      sizeBytes: record.sizeBytes,
      crc32: record.crc32,
      isStored: record.isStored,
      zipObject,
    }
  })
}

/** A book that was unpacked and zipped again often sits inside a top directory. */
function findRootDirectory(entries: ArchiveEntry[]): string {
  const directories = entries.flatMap((entry) => {
    const match = ROOT_MARKER_PATTERN.exec(entry.path)
    return match ? (match[1] ?? "") : []
  })
  return directories.sort((first, second) => first.length - second.length)[0] ?? ""
}

function indexEntries(namedEntries: NamedEntry[]): Archive {
  const rootDirectory = findRootDirectory(namedEntries)
  const rootDepth = rootDirectory.split("/").length - 1
  const stripRoot = (path: string): string => path.split("/").slice(rootDepth).join("/")
  const entriesByPath = new Map<string, ArchiveEntry>()
  const entriesByKey = new Map<string, ArchiveEntry>()
  for (const { alternativePaths, ...fields } of namedEntries) {
    if (!fields.path.startsWith(rootDirectory)) continue
    for (const path of alternativePaths.map(stripRoot)) entriesByKey.set(getPathKey(path), { ...fields, path })
    const entry = { ...fields, path: stripRoot(fields.path) }
    entriesByPath.set(entry.path, entry)
    entriesByKey.set(getPathKey(entry.path), entry)
  }
  return {
    entries: [...entriesByPath.values()],
    findEntry: (path) => entriesByPath.get(path) ?? entriesByKey.get(getPathKey(path)) ?? null,
  }
}

/** Checks the declared sizes against the limits, and inflates nothing. */
export async function openArchive(bytes: Uint8Array): Promise<Archive> {
  try {
    return indexEntries(await loadEntries(bytes))
  } catch (error) {
    if (error instanceof EpubError) throw error
    throw new EpubError("invalid_archive", `the ${bytes.length} bytes are not a readable zip`, { cause: error })
  }
}

/** The entry that `href` refers to in the document at `basePath`. */
export function findReferencedEntry(archive: Archive, basePath: string, href: string): ArchiveEntry | null {
  const resolved = resolveHref(basePath, href)
  return resolved && archive.findEntry(resolved.path)
}
