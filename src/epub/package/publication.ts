import { type Archive, openArchive } from "../archive/archive"
import { assertWithinLimit } from "../archive/limits"
import { readEntryText } from "../archive/read-entry"
import type { ByteSource } from "../archive/zip-format"
import { EpubError } from "../epub-error"
import type { YieldIfDue } from "../time-slicing"
import { findPackageEntry, readMetaInfDocument } from "./container"
import { type FontObfuscation, parseEncryption } from "./encryption"
import { type PackageDocument, parsePackageDocument } from "./package-document"
import { findElements, type XmlElement } from "./xml"

export interface Publication {
  archive: Archive
  packageDocument: PackageDocument
  /** By entry path. */
  obfuscatedFonts: Map<string, FontObfuscation>
}

/** `displayOptions` is how EPUB 2 books for Apple Books declare a fixed layout. */
function hasFixedLayout({ metadata, spine }: PackageDocument, displayOptions: XmlElement | null): boolean {
  return (
    metadata.isFixedLayout ||
    spine.every(({ properties }) => properties.includes("rendition:layout-pre-paginated")) ||
    findElements(displayOptions, "option").some(
      ({ attributes, text }) => attributes.name === "fixed-layout" && text.trim() === "true",
    )
  )
}

/** Opens a reflowable, unprotected EPUB within the limits, and rejects anything else with EpubError. */
export async function openPublication(source: ByteSource, yieldIfDue: YieldIfDue): Promise<Publication> {
  const archive = await openArchive(source, yieldIfDue)
  const packageEntry = await findPackageEntry(archive, yieldIfDue)
  if (!packageEntry) throw new EpubError("missing_package", "the archive has no package document")
  const packageSource = await readEntryText(packageEntry, yieldIfDue)
  const packageDocument = await parsePackageDocument(packageSource, packageEntry.path, archive, yieldIfDue)

  const encryption = await readMetaInfDocument(archive, "encryption.xml", yieldIfDue)
  const obfuscatedFonts = parseEncryption(encryption, archive, packageDocument)
  const displayOptions = await readMetaInfDocument(archive, "com.apple.ibooks.display-options.xml", yieldIfDue)
  if (hasFixedLayout(packageDocument, displayOptions))
    throw new EpubError("fixed_layout", "the layout is pre-paginated")
  for (const { item } of packageDocument.spine) {
    if (item?.entry && item.kind === "document") assertWithinLimit("document_size", item.entry.sizeBytes)
  }
  return { archive, packageDocument, obfuscatedFonts }
}
