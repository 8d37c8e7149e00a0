import type { Book } from "@/db/book-repository"
import { findPartContent, listChapterParts } from "@/db/chapter-part-repository"
import { type Chapter, findChapterShell, listChapters } from "@/db/chapter-repository"
import { listPartElementIds, readLabelTranslations } from "@/db/export-repository"
import { listSegments } from "@/db/segment-repository"
import type { ReadingMode } from "@/epub/content/content-types"
import { renderPart } from "@/epub/content/render"
import type { Publication } from "@/epub/package/publication"
import type { YieldIfDue } from "@/epub/time-slicing"
import { writePublication } from "@/epub/writer/write-publication"
import type { Edition, OutputDocument } from "@/epub/writer/writer-types"
import type { SqlConnection } from "@/services/database"
import type { DomainContext } from "../domain-context"
import { withPublication } from "../library/stored-archive"
import { getExportTitle } from "./export-title"

interface BookFileOptions {
  book: Book
  mode: ReadingMode
  createdAt: string
  onProgress: (progress: number) => void
  yieldIfDue: YieldIfDue
}

type BookFileContext = Pick<DomainContext, "database" | "fileStorage" | "computeSha256">

/** A name-based UUID (version 8), so that a reading app takes a repeated export for an update of the same book. */
async function deriveIdentifier({ computeSha256 }: BookFileContext, names: unknown[]): Promise<string> {
  const hash = await computeSha256(new TextEncoder().encode(JSON.stringify(names)))
  return hash.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, "urn:uuid:$1-$2-8$3-8$4-$5")
}

async function describeChapter(
  connection: SqlConnection,
  chapter: Chapter,
  edition: Edition,
  yieldIfDue: YieldIfDue,
): Promise<OutputDocument> {
  const shell = await findChapterShell(connection, chapter.id)
  if (!shell) throw new Error(`chapter ${chapter.id} was deleted during the export`)
  const parts = await listChapterParts(connection, chapter.id)
  const elementIds = new Set<string>()
  for (const { partIndex } of parts) {
    for (const id of await listPartElementIds(connection, chapter.id, partIndex)) elementIds.add(id)
    await yieldIfDue()
  }
  return {
    path: chapter.href,
    title: chapter.title,
    shell,
    elementIds,
    parts: parts.map(({ partIndex, firstSegmentOrder, segmentCount }) => async () => {
      const content = await findPartContent(connection, chapter.id, partIndex)
      if (!content) throw new Error(`chapter ${chapter.id} was deleted during the export`)
      const segments = await listSegments(connection, chapter.id, firstSegmentOrder, segmentCount)
      await yieldIfDue()
      return renderPart(content, segments, { ...edition, output: "export" })
    }),
  }
}

async function writeEdition(
  context: BookFileContext,
  path: string,
  publication: Publication,
  options: BookFileOptions,
): Promise<number> {
  const { database, fileStorage } = context
  const { book, mode, createdAt, onProgress, yieldIfDue } = options
  const { sourceLang, targetLang } = book
  // Unrelated books share placeholder identifiers, so the title is part of the name.
  const sourceNames = [publication.packageDocument.metadata.uniqueIdentifier, book.originalTitle]
  const edition: Edition = {
    title: getExportTitle(book, mode),
    identifier: await deriveIdentifier(context, [...sourceNames, targetLang, mode]),
    modifiedAt: createdAt,
    mode,
    sourceLang,
    targetLang,
    labelTranslations: await readLabelTranslations(database, book.id),
  }
  await yieldIfDue()
  const chapters: OutputDocument[] = []
  for (const chapter of await listChapters(database, book.id)) {
    chapters.push(await describeChapter(database, chapter, edition, yieldIfDue))
  }

  const writer = await fileStorage.openWriter(path)
  let sizeBytes = 0
  try {
    const writeChunk = (chunk: Uint8Array): Promise<void> => {
      sizeBytes += chunk.length
      return writer.writeBytes(chunk)
    }
    await writePublication(publication, { edition, chapters, writeChunk, onProgress, yieldIfDue })
  } finally {
    await writer.close()
  }
  return sizeBytes
}

/** Streams the book's export to `path`, and returns its size in bytes. */
export function writeBookFile(context: BookFileContext, path: string, options: BookFileOptions): Promise<number> {
  return withPublication(context.fileStorage, options.book.originalPath, options.yieldIfDue, (publication) =>
    writeEdition(context, path, publication, options),
  )
}
