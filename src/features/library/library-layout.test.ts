import { computeColumns } from "./library-layout"

test.each([
  [320, 2],
  [505, 2],
  [506, 3],
  [830, 5],
  [1400, 6],
])("a grid of width %i has %i columns", (containerWidth, expectedCount) => {
  expect(computeColumns(containerWidth, "grid", false).columnCount).toBe(expectedCount)
})

test("a low window gets more and smaller covers", () => {
  expect([false, true].map((isCompactHeight) => computeColumns(752, "grid", isCompactHeight))).toEqual([
    { columnCount: 4, itemWidth: 171 },
    { columnCount: 5, itemWidth: 134 },
  ])
})
