import { hasUnspacedScript } from "./characters"

/** A range of one text that occurs unchanged in the other. */
interface Correspondence {
  sourceOffset: number
  targetOffset: number
  length: number
}

const UNIT_PATTERN = /[\p{L}\p{M}\p{N}]+|[^ ]/gu
const MAX_ALIGNED_UNIT_COUNT = 400

function splitUnits(text: string): { text: string; offset: number }[] {
  return Array.from(text.matchAll(UNIT_PATTERN)).flatMap((match) => {
    let offset = match.index
    return (hasUnspacedScript(match[0]) ? Array.from(match[0]) : [match[0]]).map((unit) => {
      offset += unit.length
      return { text: unit, offset: offset - unit.length }
    })
  })
}

/** The longest common subsequence of words and punctuation. A long differing middle is left unaligned. */
function findCorrespondences(source: string, target: string): Correspondence[] {
  const sourceUnits = splitUnits(source)
  const targetUnits = splitUnits(target)
  const sharedCount = Math.min(sourceUnits.length, targetUnits.length)
  const isSame = (row: number, column: number): boolean => sourceUnits[row]?.text === targetUnits[column]?.text
  let prefixCount = 0
  while (prefixCount < sharedCount && isSame(prefixCount, prefixCount)) prefixCount++
  let [rowEnd, columnEnd] = [sourceUnits.length, targetUnits.length]
  while (rowEnd > prefixCount && columnEnd > prefixCount && isSame(rowEnd - 1, columnEnd - 1)) {
    rowEnd--
    columnEnd--
  }

  const pairs: [number, number][] = Array.from({ length: prefixCount }, (_, index) => [index, index])
  if (Math.max(rowEnd, columnEnd) - prefixCount <= MAX_ALIGNED_UNIT_COUNT) {
    const middle = (units: { text: string }[], end: number): string[] =>
      units.slice(prefixCount, end).map(({ text }) => text)
    for (const [row, column] of findCommonSubsequence(middle(sourceUnits, rowEnd), middle(targetUnits, columnEnd))) {
      pairs.push([prefixCount + row, prefixCount + column])
    }
  }
  for (let row = rowEnd; row < sourceUnits.length; row++) pairs.push([row, columnEnd + row - rowEnd])
  return pairs.map(([row, column]) => ({
    sourceOffset: sourceUnits[row]?.offset ?? 0,
    targetOffset: targetUnits[column]?.offset ?? 0,
    length: sourceUnits[row]?.text.length ?? 0,
  }))
}

function findCommonSubsequence(rows: string[], columns: string[]): [number, number][] {
  const width = columns.length + 1
  const lengths = new Uint16Array((rows.length + 1) * width)
  const getLength = (row: number, column: number): number => lengths[row * width + column] ?? 0
  for (let row = rows.length - 1; row >= 0; row--) {
    for (let column = columns.length - 1; column >= 0; column--) {
      lengths[row * width + column] =
        rows[row] === columns[column]
          ? getLength(row + 1, column + 1) + 1
          : Math.max(getLength(row + 1, column), getLength(row, column + 1))
    }
  }
  const pairs: [number, number][] = []
  for (let row = 0, column = 0; row < rows.length && column < columns.length;) {
    if (rows[row] === columns[column]) pairs.push([row++, column++])
    else if (getLength(row + 1, column) >= getLength(row, column + 1)) row++
    else column++
  }
  return pairs
}

/** `start` attaches a position to the text after it, and `end` to the text before it. */
export type Affinity = "start" | "end"

interface MappedOffset {
  offset: number
  /** False if the offset is an estimate inside text that differs. */
  isExact: boolean
}

function isEdge(text: string, offset: number, affinity: Affinity): boolean {
  const before = text.charAt(offset - 1)
  const after = text.charAt(offset)
  if (affinity === "start" ? /\s/.test(after) : /\s/.test(before)) return false
  if (/[\uDC00-\uDFFF\p{M}]/u.test(after) || /[\uD800-\uDBFF]/.test(before)) return false
  return /\s/.test(before + after) || hasUnspacedScript(before + after)
}

/** The word edge from `min` to `max` that is nearest to `offset`. */
function snapToWordEdge(text: string, offset: number, min: number, max: number, affinity: Affinity): number {
  for (let distance = 0; ; distance++) {
    const [left, right] = [offset - distance, offset + distance]
    if (right < max && right > min && isEdge(text, right, affinity)) return right
    if (left > min && left < max && isEdge(text, left, affinity)) return left
    if (affinity === "start" ? left <= min : right >= max) return affinity === "start" ? min : max
  }
}

/**
 * Returns a function that maps an offset in `source` to `target`, a translation or an edit of it. Words and punctuation
 * that both share fix the alignment; between them the mapping is proportional and ends at a word edge.
 * The function must be called with non-decreasing offsets.
 */
export function createOffsetMapper(
  source: string,
  target: string,
): (offset: number, affinity: Affinity) => MappedOffset {
  const correspondences = findCorrespondences(source, target)
  let nextIndex = 0
  return (offset, affinity) => {
    while ((correspondences[nextIndex]?.sourceOffset ?? Number.POSITIVE_INFINITY) < offset) nextIndex++
    const previous = correspondences[nextIndex - 1] ?? { sourceOffset: 0, targetOffset: 0, length: 0 }
    const next = correspondences[nextIndex] ?? { sourceOffset: source.length, targetOffset: target.length }
    const sourceStart = previous.sourceOffset + previous.length
    const targetStart = previous.targetOffset + previous.length
    if (offset < sourceStart) return { offset: targetStart - (sourceStart - offset), isExact: true }

    const sourceGap = source.slice(sourceStart, next.sourceOffset)
    const targetGap = target.slice(targetStart, next.targetOffset)
    if (sourceGap === targetGap) return { offset: targetStart + offset - sourceStart, isExact: true }
    const min = next.targetOffset - targetGap.trimStart().length
    const max = targetStart + targetGap.trimEnd().length
    const followsPrevious = offset <= next.sourceOffset - sourceGap.trimStart().length
    const precedesNext = offset >= sourceStart + sourceGap.trimEnd().length
    if (affinity === "start" && precedesNext) return { offset: next.targetOffset, isExact: true }
    if (followsPrevious) return { offset: affinity === "start" ? min : targetStart, isExact: true }
    if (precedesNext || max <= min) return { offset: max, isExact: precedesNext }
    const estimate = targetStart + Math.round(((offset - sourceStart) / sourceGap.length) * targetGap.length)
    return { offset: snapToWordEdge(target, estimate, min, max, affinity), isExact: false }
  }
}
