import type { Preferences } from "@/domain/preferences"

/** Each cell pads itself by this much, so two cells are twice as far apart. */
export const CELL_PADDING = 6

/** With the cell padding, this makes the screen's gutter of 16. */
export const LIST_PADDING = 10

const COLUMN_RULES = {
  grid: { minCellWidth: 162, minColumnCount: 2, maxColumnCount: 6 },
  list: { minCellWidth: 400, minColumnCount: 1, maxColumnCount: 3 },
}

/** In a low window, a row of full-size cards would not fit below the header. */
const COMPACT_GRID_RULE = { ...COLUMN_RULES.grid, minCellWidth: 144 }

export interface LibraryColumns {
  columnCount: number
  /** Excludes the cell padding. */
  itemWidth: number
}

export function computeColumns(
  containerWidth: number,
  layout: Preferences["libraryLayout"],
  isCompactHeight: boolean,
): LibraryColumns {
  const rule = layout === "grid" && isCompactHeight ? COMPACT_GRID_RULE : COLUMN_RULES[layout]
  const contentWidth = containerWidth - 2 * LIST_PADDING
  const fittingCount = Math.floor(contentWidth / rule.minCellWidth)
  const columnCount = Math.min(rule.maxColumnCount, Math.max(rule.minColumnCount, fittingCount))
  return { columnCount, itemWidth: Math.floor(contentWidth / columnCount) - 2 * CELL_PADDING }
}
