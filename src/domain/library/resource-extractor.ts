import type { ArchiveEntry } from "@/epub/archive/archive"
import { assertWithinLimit } from "@/epub/archive/limits"
import { resolveHref } from "@/epub/archive/paths"
import { ignoreCorruptEntry, readStylesheetText, streamEntryBlocks } from "@/epub/archive/read-entry"
import { confineStyleUrls } from "@/epub/content/confine-urls"
import { toggleObfuscation } from "@/epub/package/encryption"
import { getResourceKind } from "@/epub/package/package-document"
import type { Publication } from "@/epub/package/publication"
import { listStyleReferences } from "@/epub/package/references"
import type { YieldIfDue } from "@/epub/time-slicing"
import type { FileStorage } from "@/services/file-storage"

const MAX_FILE_NAME_BYTES = 255

function isStorablePath(path: string): boolean {
  const encoder = new TextEncoder()
  return !path.includes("\0") && path.split("/").every((name) => encoder.encode(name).length <= MAX_FILE_NAME_BYTES)
}

/**
 * Writes the resources that the book refers to. Each is stored at the path of the reference, not of the entry, so
 * that a relative URL resolves even when the two differ in case, normalization or encoding.
 */
export class ResourceExtractor {
  private readonly visitedPaths = new Set<string>()
  private readonly stylesheetPaths: Set<string>
  private extractedBytes = 0

  constructor(
    private readonly publication: Publication,
    private readonly fileStorage: FileStorage,
    private readonly outputDirectory: string,
    private readonly yieldIfDue: YieldIfDue,
  ) {
    const stylesheets = publication.packageDocument.manifest.filter((item) => item.mediaType === "text/css")
    this.stylesheetPaths = new Set(stylesheets.map((item) => item.path))
  }

  /** `hrefs` are as written in the document or stylesheet at `basePath`. */
  async extractReferences(basePath: string, hrefs: string[]): Promise<void> {
    for (const href of new Set(hrefs)) {
      const path = resolveHref(basePath, href)?.path
      if (path && getResourceKind(path) !== "document") await this.extractResource(path)
      await this.yieldIfDue()
    }
  }

  /** Returns the stored path. Null when the resource is missing, corrupt or already extracted. */
  async extractResource(path: string): Promise<string | null> {
    if (this.visitedPaths.has(path)) return null
    this.visitedPaths.add(path)
    const entry = this.publication.archive.findEntry(path)
    if (!entry || !isStorablePath(path)) return null
    this.extractedBytes += entry.sizeBytes
    assertWithinLimit("uncompressed_size", this.extractedBytes)
    return this.writeResource(entry, path).catch(ignoreCorruptEntry)
  }

  private async writeResource(entry: ArchiveEntry, path: string): Promise<string> {
    const outputPath = `${this.outputDirectory}/${path}`
    if (this.stylesheetPaths.has(entry.path) || /\.css$/i.test(entry.path)) {
      const css = confineStyleUrls(path, await readStylesheetText(entry, this.yieldIfDue))
      await this.fileStorage.writeFile(outputPath, css)
      await this.extractReferences(path, listStyleReferences(css))
      return outputPath
    }
    const obfuscation = this.publication.obfuscatedFonts.get(entry.path)
    const writer = await this.fileStorage.openWriter(outputPath)
    try {
      await streamEntryBlocks(
        entry,
        (block, offset) =>
          writer.writeBytes(obfuscation && offset === 0 ? toggleObfuscation(block, obfuscation) : block),
        this.yieldIfDue,
      )
    } finally {
      await writer.close()
    }
    return outputPath
  }
}
