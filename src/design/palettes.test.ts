import { blendColors, computeContrastRatio } from "@dev/testing/contrast"
import { DARK_PALETTE, LIGHT_PALETTE } from "./palettes"

const TEXT_TONES = ["text", "muted", "accent", "success", "warning", "danger"]

describe.each([
  ["light", LIGHT_PALETTE],
  ["dark", DARK_PALETTE],
])("the %s palette", (_name, palette) => {
  test.each(TEXT_TONES)("gives %s text a contrast of 4.5 on every fill and on its badge", (tone) => {
    const fills = [
      palette.background,
      palette.surface,
      palette.selected,
      blendColors(palette[tone], palette.surface, 0.1),
    ]

    expect(Math.min(...fills.map((fill) => computeContrastRatio(palette[tone], fill)))).toBeGreaterThanOrEqual(4.5)
  })

  test("gives a filled button's label a contrast of 4.5", () => {
    expect(computeContrastRatio(palette.onAccent, palette.accent)).toBeGreaterThanOrEqual(4.5)
  })
})
