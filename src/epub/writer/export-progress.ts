import type { ArchiveEntry } from "../archive/archive"
import { getResourceKind } from "../package/package-document"

/** Copying a byte costs about this much of rendering and compressing one. */
const COPY_COST_RATIO = 0.01

function estimateCost({ path, sizeBytes }: ArchiveEntry): number {
  return getResourceKind(path) === "document" ? sizeBytes : sizeBytes * COPY_COST_RATIO
}

/** Estimates the export's progress from the sizes of the source's entries. */
export class ExportProgress {
  private readonly totalCost: number
  private finishedCost = 0

  constructor(
    entries: ArchiveEntry[],
    private readonly onProgress: (progress: number) => void,
  ) {
    this.totalCost = entries.reduce((total, entry) => total + estimateCost(entry), 0)
  }

  /** Returns the function that reports the progress within `entry`, from 0 to 1. */
  startEntry(entry: ArchiveEntry | null): (progress: number) => void {
    const startCost = this.finishedCost
    const cost = entry ? estimateCost(entry) : 0
    this.finishedCost += cost
    return (progress) => this.onProgress(Math.min(1, (startCost + cost * progress) / this.totalCost))
  }
}
