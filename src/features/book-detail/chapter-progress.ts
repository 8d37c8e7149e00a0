import type { Chapter } from "@/db/chapter-repository"
import type { NavigationEntry } from "@/db/navigation-repository"

/** A chapter as the contents name it: a spine document, or a range of its segments. */
export interface ChapterProgress
  extends Pick<Chapter, "spineIndex" | "segmentCount" | "translatedCount" | "errorCount"> {
  title: string | null
  /** Where the reader opens. */
  segmentOrder: number
}

function groupBySpineIndex(entries: NavigationEntry[]): Map<number | null, NavigationEntry[]> {
  const groups = new Map<number | null, NavigationEntry[]>()
  for (const entry of entries) {
    const group = groups.get(entry.spineIndex)
    if (group) group.push(entry)
    else groups.set(entry.spineIndex, [entry])
  }
  return groups
}

/** Documents tend to start with a chapter, so entries that are deeper than this median are subsections. */
function findChapterDepth(entryGroups: NavigationEntry[][]): number {
  const firstDepths = entryGroups.map((group) => group[0]?.depth ?? 0).sort((first, second) => first - second)
  return firstDepths[Math.floor(firstDepths.length / 2)] ?? 0
}

function splitDocument(document: Chapter, entries: NavigationEntry[], failedOrders: number[]): ChapterProgress[] {
  // The job works in reading order, so the finished segments are the document's first ones.
  const finishedCount = document.translatedCount + document.errorCount
  return entries.map((entry, index) => {
    const startOrder = index === 0 ? 0 : entry.segmentOrder
    const endOrder = entries[index + 1]?.segmentOrder ?? document.segmentCount
    const errorCount = failedOrders.filter((order) => order >= startOrder && order < endOrder).length
    return {
      title: entry.translatedLabel ?? entry.label,
      spineIndex: document.spineIndex,
      segmentOrder: entry.segmentOrder,
      segmentCount: endOrder - startOrder,
      translatedCount: Math.max(0, Math.min(finishedCount, endOrder) - startOrder - errorCount),
      errorCount,
    }
  })
}

/** Many books store several chapters in one document. A chapter without text, such as a plate, is left out. */
export function listChapterProgress(
  documents: Chapter[],
  entries: NavigationEntry[],
  failedSegments: { chapterId: string; order: number }[],
): ChapterProgress[] {
  const entriesBySpineIndex = groupBySpineIndex(entries)
  const chapterDepth = findChapterDepth([...entriesBySpineIndex.values()])
  return documents
    .flatMap((document) => {
      const chapterEntries = (entriesBySpineIndex.get(document.spineIndex) ?? [])
        .filter(({ depth }) => depth <= chapterDepth)
        .sort((first, second) => first.segmentOrder - second.segmentOrder)
      if (chapterEntries.length < 2) {
        return { ...document, title: document.translatedTitle ?? document.title, segmentOrder: 0 }
      }
      const failedOrders = failedSegments.filter(({ chapterId }) => chapterId === document.id).map(({ order }) => order)
      return splitDocument(document, chapterEntries, failedOrders)
    })
    .filter((chapter) => chapter.segmentCount > 0)
}
