import { computePageGeometry } from "./page-geometry"

const SETTINGS = { insets: { top: 50, right: 0, bottom: 50, left: 0 }, margin: 24, fontSize: 18 }

it.each([
  [390, 844, 18, 1],
  [768, 1024, 18, 1],
  [844, 390, 18, 2],
  [844, 390, 32, 1],
  [1024, 768, 18, 2],
])("lays out a %i×%i window at size %i in %i columns", (width, height, fontSize, expectedCount) => {
  expect(computePageGeometry({ width, height }, { ...SETTINGS, fontSize }).columnCount).toBe(expectedCount)
})

it("keeps the text out of the safe areas in landscape", () => {
  const insets = { ...SETTINGS.insets, left: 59, right: 59 }
  expect(computePageGeometry({ width: 852, height: 393 }, { ...SETTINGS, insets })).toMatchObject({
    left: 59,
    pageWidth: 734,
  })
})

it("limits the length of a line on a tablet", () => {
  expect(computePageGeometry({ width: 1024, height: 1366 }, SETTINGS).columnWidth).toBe(36 * 18)
})

it("yields whole pixels for a fractional window", () => {
  const geometry = computePageGeometry({ width: 914.3, height: 411.4 }, SETTINGS)
  expect(Object.values(geometry).every(Number.isInteger)).toBe(true)
})
