import { type Archive, type ArchiveEntry, findReferencedEntry } from "../archive/archive"
import { readEntryText } from "../archive/read-entry"
import type { YieldIfDue } from "../time-slicing"
import { findElements, parseXml, type XmlElement } from "./xml"

const PACKAGE_MEDIA_TYPE = "application/oebps-package+xml"

/** Null when the file is absent or cannot be parsed. */
export async function readMetaInfDocument(
  archive: Archive,
  fileName: string,
  yieldIfDue: YieldIfDue,
): Promise<XmlElement | null> {
  const entry = archive.findEntry(`META-INF/${fileName}`)
  return entry && parseXml(await readEntryText(entry, yieldIfDue))
}

/** The container's first package document, or else any in the archive. */
export async function findPackageEntry(archive: Archive, yieldIfDue: YieldIfDue): Promise<ArchiveEntry | null> {
  const container = await readMetaInfDocument(archive, "container.xml", yieldIfDue)
  for (const { attributes } of findElements(container, "rootfile")) {
    if ((attributes["media-type"] ?? PACKAGE_MEDIA_TYPE) !== PACKAGE_MEDIA_TYPE) continue
    const entry = findReferencedEntry(archive, "", attributes["full-path"] ?? "")
    if (entry) return entry
  }
  return archive.entries.find((entry) => /\.opf$/i.test(entry.path)) ?? null
}
