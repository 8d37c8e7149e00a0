import type { ArchiveEntry } from "../archive/archive"
import { ignoreCorruptEntry, readEntryBytes, readEntryHeader, readStylesheetText } from "../archive/read-entry"
import { createIdpfObfuscation, IDPF_ALGORITHM, toggleObfuscation } from "../package/encryption"
import { CSS_MEDIA_TYPE, detectImageType, getMediaType, SVG_MEDIA_TYPE } from "./media-types"
import { createRelativeHref, getOutputPath } from "./output-paths"
import type { OutputItem } from "./package-writer"
import { rewriteStylesheet } from "./stylesheet"
import { writeSvg } from "./svg-writer"
import type { WriterContext } from "./writer-types"
import { serializeElement, XML_DECLARATION } from "./xml-writer"

const APPLE_DISPLAY_OPTIONS_PATH = "META-INF/com.apple.ibooks.display-options.xml"
/** Kept even when no document refers to them, because an SVG file may. Narration and scripts are not. */
const ALWAYS_KEPT_MEDIA_TYPE_PATTERN = /^(?:image|font)\//

function serializeEncryption(fontPaths: string[]): string {
  const fonts = fontPaths.map((path) =>
    serializeElement("EncryptedData", { xmlns: "http://www.w3.org/2001/04/xmlenc#" }, [
      serializeElement("EncryptionMethod", { Algorithm: IDPF_ALGORITHM }),
      serializeElement("CipherData", {}, [serializeElement("CipherReference", { URI: createRelativeHref("", path) })]),
    ]),
  )
  const root = serializeElement("encryption", { xmlns: "urn:oasis:names:tc:opendocument:xmlns:container" }, fonts)
  return `${XML_DECLARATION}${root}\n`
}

/** Returns the entry's actual media type. */
async function writeResource(context: WriterContext, entry: ArchiveEntry, mediaType: string): Promise<string> {
  const { publication, edition, output, references, mirroredStartSide, yieldIfDue } = context
  const outputPath = getOutputPath(entry.path)
  const obfuscation = publication.obfuscatedFonts.get(entry.path)
  if (obfuscation) {
    // The key derives from the book's identifier, which the export changes.
    const font = (await readEntryBytes(entry, yieldIfDue).catch(ignoreCorruptEntry)) ?? new Uint8Array()
    toggleObfuscation(font, obfuscation)
    await output.addEntry(outputPath, toggleObfuscation(font, createIdpfObfuscation(edition.identifier)))
  } else if (mediaType === CSS_MEDIA_TYPE) {
    const repairUrl = (url: string): string | null => references.repairResourceUrl(entry.path, url)
    const css = (await readStylesheetText(entry, yieldIfDue).catch(ignoreCorruptEntry)) ?? ""
    await output.addEntry(outputPath, rewriteStylesheet(css, { mirroredStartSide, repairUrl }))
  } else if (mediaType === SVG_MEDIA_TYPE) {
    await writeSvg(context, entry)
  } else {
    await output.copyEntry(outputPath, entry)
  }
  const isBitmap = mediaType.startsWith("image/") && mediaType !== SVG_MEDIA_TYPE
  return (isBitmap ? detectImageType(await readEntryHeader(entry)) : undefined) ?? mediaType
}

/** Writes every resource that the documents need, except `writtenPaths`. Call it after the documents are written. */
export async function writeResources(context: WriterContext, writtenPaths: Set<string>): Promise<OutputItem[]> {
  const { publication, output, progress, references, coverEntry } = context
  const { archive, packageDocument, obfuscatedFonts } = publication
  const declaredMediaTypes = new Map(packageDocument.manifest.map((item) => [item.path, item.mediaType]))
  const entries = references.referencedEntries
  for (const { path, mediaType, entry } of packageDocument.manifest) {
    if (entry?.sizeBytes && ALWAYS_KEPT_MEDIA_TYPE_PATTERN.test(getMediaType(path, mediaType))) entries.set(path, entry)
  }
  if (coverEntry) entries.set(coverEntry.path, coverEntry)

  const items: OutputItem[] = []
  // A stylesheet adds its own references to `entries` during the iteration.
  for (const [path, entry] of entries) {
    if (writtenPaths.has(path)) continue
    const mediaType = await writeResource(context, entry, getMediaType(path, declaredMediaTypes.get(path)))
    items.push({ path, mediaType, properties: path === coverEntry?.path ? ["cover-image"] : [] })
    progress.startEntry(entry)(1)
  }

  const fontPaths = [...obfuscatedFonts.keys()].filter((path) => entries.has(path))
  if (fontPaths.length > 0) await output.addEntry("META-INF/encryption.xml", serializeEncryption(fontPaths))
  const displayOptions = archive.findEntry(APPLE_DISPLAY_OPTIONS_PATH)
  if (displayOptions) await output.copyEntry(APPLE_DISPLAY_OPTIONS_PATH, displayOptions)
  return items
}
