import { isWithinBounds } from "./page-bounds"

const createPosition = (segmentOrder, characterOffset) => ({ segmentOrder, characterOffset })

it("orders a pair as its start, its original and its translation", () => {
  const bounds = { start: createPosition(3, -40), end: createPosition(3, 20) }
  const offsets = [0, -41, -40, 19, 20]
  const results = offsets.map((offset) => isWithinBounds(createPosition(3, offset), bounds, "bilingual"))
  expect(results).toEqual([false, false, true, true, false])
})

it("maps a position in the original to the passage's start in translation mode", () => {
  const bounds = { start: createPosition(2, 0), end: createPosition(3, 0) }
  expect(isWithinBounds(createPosition(2, -40), bounds, "translation")).toBe(true)
  expect(isWithinBounds(createPosition(3, -40), bounds, "translation")).toBe(false)
})

it("contains the position of a page without text", () => {
  const position = createPosition(4, 0)
  expect(isWithinBounds(position, { start: position, end: position }, "translation")).toBe(true)
})
