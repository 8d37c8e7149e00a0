import type { BookLocation } from "@/db/reading-repository"
import type { ReadingMode } from "@/epub/content/content-types"

type Position = Pick<BookLocation, "segmentOrder" | "characterOffset">

/** Offset 0 precedes the negative offsets of a bilingual original, which translation mode does not show. */
function getOffsetRank({ characterOffset }: Position, mode: ReadingMode): number {
  const isPassageStart = characterOffset === 0 || (characterOffset < 0 && mode === "translation")
  return isPassageStart ? Number.MIN_SAFE_INTEGER : characterOffset
}

function isBefore(first: Position, second: Position, mode: ReadingMode): boolean {
  if (first.segmentOrder !== second.segmentOrder) return first.segmentOrder < second.segmentOrder
  return getOffsetRank(first, mode) < getOffsetRank(second, mode)
}

/** `end` is exclusive, and null for no limit. */
export function isWithinBounds(
  position: Position,
  { start, end }: { start: Position; end: Position | null },
  mode: ReadingMode,
): boolean {
  if (isBefore(position, start, mode)) return false
  // A page that holds only an illustration begins and ends at the same position.
  return end === null || isBefore(position, end, mode) || !isBefore(start, position, mode)
}
