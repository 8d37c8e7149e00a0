import { blendColors, computeContrastRatio } from "@dev/testing/contrast"
import { READER_THEMES } from "./reader-themes"

describe.each(Object.entries(READER_THEMES))("the %s reader theme", (_name, { page, text, control, palette }) => {
  test("gives the translation a contrast of 4.5 at 60% opacity", () => {
    expect(computeContrastRatio(blendColors(text, page, 0.6), page)).toBeGreaterThanOrEqual(4.5)
  })

  test.each(["text", "muted", "accent"])("gives %s text a contrast of 4.5 on every fill", (tone) => {
    const fills = [page, control, palette.background, palette.surface, palette.selected]
    expect(Math.min(...fills.map((fill) => computeContrastRatio(palette[tone], fill)))).toBeGreaterThanOrEqual(4.5)
  })
})
