import { countLetters, hasUnspacedScript, isUppercase, isWordCharacter } from "./characters"
import type { MarkupToken, SegmentMarkup } from "./content-types"
import { EMPHASIS_NAMES } from "./element-names"
import { appendItem, type FlatRun, type RunItem } from "./flatten-run"

const DROP_CAP_CLASS_PATTERN = /drop|lettrine|initial|first-?letter|capitular/i
const MAX_DROP_CAP_LENGTH = 4
const MOVABLE_TYPES = new Set<MarkupToken["type"]>(["start", "end", "anchor", "spacer"])

function isMovable(item: RunItem | undefined): item is MarkupToken {
  return typeof item === "object" && MOVABLE_TYPES.has(item.type)
}

function isSameWord(before: RunItem | undefined, after: RunItem | undefined): boolean {
  if (typeof before !== "string" || typeof after !== "string") return false
  const last = before.slice(-1)
  const first = after.charAt(0)
  // A capital after a small letter or a digit starts a word: the stylesheet separates the two elements.
  return isWordCharacter(last) && isWordCharacter(first) && (isUppercase(last) || !isUppercase(first))
}

/** The nearest item from `index` in direction `step` that is not a tag or anchor. */
function findNeighbor(items: RunItem[], index: number, step: 1 | -1): RunItem | undefined {
  let neighborIndex = index
  while (isMovable(items[neighborIndex])) neighborIndex += step
  return items[neighborIndex]
}

/** Removes the tags of a drop cap from `run.items`, and returns them. */
export function extractDropCap(run: FlatRun): SegmentMarkup["dropCap"] {
  const { items, elements } = run
  const textIndex = items.findIndex((item) => typeof item === "string" && item !== " ")
  const [start, text, end] = [items[textIndex - 1], items[textIndex], items[textIndex + 1]]
  if (typeof start !== "object" || start.type !== "start" || start.isRequired) return undefined
  if (typeof end !== "object" || end.type !== "end" || typeof text !== "string") return undefined
  if (text.length > MAX_DROP_CAP_LENGTH || countLetters(text) !== 1) return undefined
  const hasDropCapClass = DROP_CAP_CLASS_PATTERN.test(elements[start.pairId]?.attributes.class ?? "")
  if (!hasDropCapClass && !isSameWord(text, findNeighbor(items, textIndex + 1, 1))) return undefined
  run.items = []
  for (const item of items) if (item !== start && item !== end) appendItem(run.items, item)
  return { startTag: start.html, endTag: end.html }
}

/** Whether the text at `index` is a few letters of a word, or digits set upright in vertical CJK text. */
function isWordFragment(items: RunItem[], index: number): boolean {
  const text = items[index]
  if (typeof text !== "string" || text.trim().includes(" ")) return false
  const before = findNeighbor(items, index - 1, -1)
  const after = findNeighbor(items, index + 1, 1)
  if (isSameWord(before, text) || isSameWord(text, after)) return true
  return /^[\d!?]{1,4}$/.test(text) && typeof after === "string" && hasUnspacedScript(after.charAt(0))
}

/** Formatting of part of a word, such as small capitals or a raised ending, does not apply to the translated word. */
function removeFragmentFormatting({ items, elements }: FlatRun): RunItem[] {
  const result: RunItem[] = []
  for (let index = 0; index < items.length; index++) {
    const item = items[index] ?? ""
    const end = items[index + 2]
    const isRemoved =
      typeof item === "object" &&
      item.type === "start" &&
      !item.isRequired &&
      !EMPHASIS_NAMES.has(elements[item.pairId]?.name ?? "") &&
      typeof end === "object" &&
      end.type === "end" &&
      isWordFragment(items, index + 1)
    appendItem(result, isRemoved ? (items[index + 1] ?? "") : item)
    if (isRemoved) index += 2
  }
  return result
}

function countWordCharacters(text: string, start: number, step: 1 | -1): number {
  let count = 0
  while (isWordCharacter(text.charAt(start + count * step))) count++
  return count
}

/** Moves start tags inside a word to its start, and other tags to its end. The order of the tags does not change. */
export function moveTagsOutOfWords(run: FlatRun): RunItem[] {
  const result: RunItem[] = []
  let tokens: MarkupToken[] = []
  const flushTokens = (): void => {
    for (const token of tokens) result.push(token)
    tokens = []
  }
  for (const item of removeFragmentFormatting(run)) {
    const before = result.at(-1)
    if (isMovable(item)) {
      tokens.push(item)
    } else if (
      tokens.length === 0 ||
      typeof before !== "string" ||
      typeof item !== "string" ||
      !isSameWord(before, item)
    ) {
      flushTokens()
      appendItem(result, item)
    } else if (tokens.every(({ type }) => type === "start")) {
      const wordStart = before.length - countWordCharacters(before, before.length - 1, -1)
      result.pop()
      appendItem(result, before.slice(0, wordStart))
      flushTokens()
      result.push(before.slice(wordStart) + item)
    } else {
      const wordEnd = countWordCharacters(item, 0, 1)
      appendItem(result, item.slice(0, wordEnd))
      if (wordEnd < item.length) flushTokens()
      appendItem(result, item.slice(wordEnd))
    }
  }
  flushTokens()
  return result
}
