import JSZip from "jszip"
import { exportBook } from "@/domain/export/export-book"
import type { ReadingMode } from "@/epub/content/content-types"
import { findElements, parseXml, type XmlElement } from "@/epub/package/xml"
import type { EpubOptions } from "./build-epub"
import { createTestContext, importTestBook, setPro, type TestContext, translateTestBook } from "./test-context"

interface ExportedEpub {
  bytes: Uint8Array
  /** In the archive's order. */
  paths: string[]
  readBytes(path: string): Uint8Array
  readText(path: string): string
  /** The elements of the file at `path` by their lowercase local name. */
  findAll(path: string, name: string): XmlElement[]
}

export const PACKAGE_PATH = "OEBPS/content.opf"
export const NAV_PATH = "OEBPS/nav.xhtml"
export const CHAPTER_PATH = "OEBPS/chapter-1.xhtml"

/** Returns the book's id. */
export async function addTranslatedBook(
  context: TestContext,
  epub: EpubOptions | Uint8Array = {},
  targetLang = "en",
): Promise<string> {
  const { id } = await importTestBook(context, epub, { targetLang })
  await translateTestBook(context, id)
  return id
}

export async function readEpub(bytes: Uint8Array): Promise<ExportedEpub> {
  const zip = await JSZip.loadAsync(bytes, { checkCRC32: true })
  const files = new Map<string, Uint8Array>()
  for (const [path, entry] of Object.entries(zip.files)) files.set(path, await entry.async("uint8array"))

  function readBytes(path: string): Uint8Array {
    const content = files.get(path)
    if (!content) throw new Error(`the export lacks "${path}", and has ${[...files.keys()].join(", ")}`)
    return content
  }

  const readText = (path: string): string => new TextDecoder().decode(readBytes(path))
  const findAll = (path: string, name: string): XmlElement[] => findElements(parseXml(readText(path)), name)
  return { bytes, paths: [...files.keys()], readBytes, readText, findAll }
}

/** Imports, translates and exports a book as a Pro user. */
export async function exportTestEpub(
  epub: EpubOptions | Uint8Array = {},
  { mode = "translation", targetLang = "en" }: { mode?: ReadingMode; targetLang?: string } = {},
): Promise<ExportedEpub> {
  const context = await createTestContext()
  await setPro(context, true)
  const { filePath } = await exportBook(context, { bookId: await addTranslatedBook(context, epub, targetLang), mode })
  return readEpub(await context.fileStorage.readBytes(filePath))
}
