import { insertChapterPart } from "@/db/chapter-part-repository"
import { getChapterId, insertChapter, type NewChapter } from "@/db/chapter-repository"
import { insertLabels, insertNavigationEntries } from "@/db/navigation-repository"
import { insertSegments } from "@/db/segment-repository"
import { hasLetter } from "@/epub/content/characters"
import type { PreparedDocument } from "@/epub/content/content-types"
import { prepareDocument } from "@/epub/content/prepare-document"
import { EpubError } from "@/epub/epub-error"
import { readNavigation } from "@/epub/package/navigation"
import type { Publication } from "@/epub/package/publication"
import { listMarkupReferences } from "@/epub/package/references"
import { readSpineSource } from "@/epub/package/spine-source"
import type { YieldIfDue } from "@/epub/time-slicing"
import type { Database } from "@/services/database"
import { ChapterList } from "./chapter-list"
import { ContentsBuilder } from "./contents-builder"
import { LanguageSampler } from "./language-sampler"
import type { ResourceExtractor } from "./resource-extractor"

interface ContentImport {
  database: Database
  bookId: string
  bookTitle: string
  publication: Publication
  resourceExtractor: ResourceExtractor
  yieldIfDue: YieldIfDue
}

async function storeChapter(
  { database, resourceExtractor, yieldIfDue }: ContentImport,
  chapter: NewChapter,
  { shell, parts }: PreparedDocument,
): Promise<void> {
  await insertChapter(database, chapter, shell)
  await resourceExtractor.extractReferences(
    chapter.href,
    listMarkupReferences(shell.stylesHtml + (shell.bodyAttributes.style ?? "")),
  )
  for (const [partIndex, part] of parts.entries()) {
    await insertChapterPart(database, chapter.id, partIndex, part)
    await yieldIfDue()
    await insertSegments(database, chapter.id, part.segments, yieldIfDue)
    await resourceExtractor.extractReferences(chapter.href, listMarkupReferences(part.html))
  }
}

function assertHasText(chapters: NewChapter[], unreadableCount: number): void {
  if (chapters.some((chapter) => chapter.segmentCount > 0)) return
  throw unreadableCount > 0
    ? new EpubError("invalid_archive", `unreadableCount is ${unreadableCount}, and no other spine item has text`)
    : new EpubError("no_text", `none of the ${chapters.length} spine items has text`)
}

/** Stores the chapters, their resources and the navigation. Only one parsed chapter is in memory at a time. */
export async function importContent(
  contentImport: ContentImport,
): Promise<{ unreadableHrefs: string[]; languageSample: string }> {
  const { database, bookId, bookTitle, publication, yieldIfDue } = contentImport
  const navigation = await readNavigation(publication.packageDocument, yieldIfDue)
  const contentsBuilder = new ContentsBuilder(navigation.contents, publication.archive)
  const languageSampler = new LanguageSampler()
  const chapters: NewChapter[] = []
  const unreadableHrefs: string[] = []
  const chapterList = new ChapterList(publication)
  for (const { path } of navigation.contents) chapterList.addLinkTarget(path)

  for (const { idref, item, isLinear } of chapterList.items) {
    const source = item && (await readSpineSource(publication.archive, item, yieldIfDue))
    if (!item || source === null) {
      unreadableHrefs.push(item?.path ?? idref)
      continue
    }
    const document = await prepareDocument(source, { path: item.path, yieldIfDue })
    const chapter: NewChapter = {
      id: getChapterId(bookId, chapters.length),
      bookId,
      spineIndex: chapters.length,
      href: item.path,
      title: contentsBuilder.findLabel(item.path) ?? document.title,
      isLinear,
      segmentCount: document.parts.reduce((sum, part) => sum + part.segments.length, 0),
      textLength: document.parts.reduce((sum, part) => sum + part.textLength, 0),
    }
    chapters.push(chapter)
    await storeChapter(contentImport, chapter, document)
    for (const part of document.parts) {
      chapterList.addLinksOfPart(item.path, part)
      await yieldIfDue()
    }
    contentsBuilder.resolveChapter(chapter, document)
    languageSampler.addChapter(chapter, document)
  }
  assertHasText(chapters, unreadableHrefs.length)

  const entries = contentsBuilder.listEntries(chapters, bookTitle)
  await insertNavigationEntries(database, bookId, entries, yieldIfDue)
  const labels = new Set([
    bookTitle,
    ...entries.map((entry) => entry.label),
    ...chapters.flatMap((chapter) => chapter.title ?? []),
    ...navigation.labels,
  ])
  await insertLabels(database, bookId, [...labels].filter(hasLetter), yieldIfDue)
  return { unreadableHrefs, languageSample: languageSampler.getSample() }
}
