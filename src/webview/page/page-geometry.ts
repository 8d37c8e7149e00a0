import type { PageSettings } from "../protocol"

const MAX_COLUMN_WIDTH_EM = 36
const MIN_SPREAD_COLUMN_WIDTH_EM = 17
const MIN_SPREAD_WIDTH = 640
const MIN_SPREAD_GAP = 32

interface PageGeometry {
  left: number
  top: number
  /** The distance between two consecutive pages. */
  pageWidth: number
  pageHeight: number
  columnCount: 1 | 2
  columnWidth: number
  /** Half of it lies on each side of a column. */
  columnGap: number
}

/** Every length is an integer, because a fractional column accumulates an offset over hundreds of pages. */
export function computePageGeometry(
  windowSize: { width: number; height: number },
  { insets, margin, fontSize }: Pick<PageSettings, "insets" | "margin" | "fontSize">,
): PageGeometry {
  const safeWidth = Math.floor(windowSize.width - insets.left - insets.right)
  const spreadGap = Math.max(2 * margin, MIN_SPREAD_GAP)
  const isSpread =
    windowSize.width > windowSize.height &&
    safeWidth >= MIN_SPREAD_WIDTH &&
    safeWidth / 2 - spreadGap >= MIN_SPREAD_COLUMN_WIDTH_EM * fontSize
  const columnCount = isSpread ? 2 : 1
  const columnPitch = Math.floor(safeWidth / columnCount)
  const minimumGap = isSpread ? spreadGap : 2 * margin
  const columnWidth = Math.min(columnPitch - minimumGap, Math.round(MAX_COLUMN_WIDTH_EM * fontSize))

  return {
    left: Math.round(insets.left),
    top: Math.round(insets.top),
    pageWidth: columnPitch * columnCount,
    pageHeight: Math.floor(windowSize.height - insets.top - insets.bottom),
    columnCount,
    columnWidth,
    columnGap: columnPitch - columnWidth,
  }
}
