import { BUNDLED_FONTS, DOWNLOADABLE_FONTS } from "@/domain/fonts/font-catalog"
import { FONT_SCRIPTS } from "@/domain/fonts/font-scripts"
import fontOutlines from "@/features/fonts/font-outlines.generated.json"
import { getCjkRepertoire } from "./cjk-repertoire"
import { BUNDLED_FONT_SOURCES, DOWNLOADABLE_FONT_SOURCES } from "./font-sources"

const listIds = (fonts: readonly { id: string }[]) => fonts.map((font) => font.id)

test("the catalogs list the same families as the sources", () => {
  expect(listIds(BUNDLED_FONTS)).toEqual(listIds(BUNDLED_FONT_SOURCES))
  expect(listIds(DOWNLOADABLE_FONTS)).toEqual(listIds(DOWNLOADABLE_FONT_SOURCES))
})

test("at least 64 families are downloadable", () => {
  expect(DOWNLOADABLE_FONTS.length).toBeGreaterThanOrEqual(64)
})

test("every script has a downloadable family", () => {
  expect(new Set(DOWNLOADABLE_FONTS.flatMap((font) => font.scripts))).toEqual(new Set(FONT_SCRIPTS))
})

test("every family has outlines", () => {
  expect(Object.keys(fontOutlines)).toEqual(listIds([...BUNDLED_FONTS, ...DOWNLOADABLE_FONTS]))
})

test.each([
  ["japanese", "山路を登りながら、こう考えた。「憂鬱」ヴ々―"],
  ["korean", "똠방각하는 “읽었다”."],
  ["chinese-simplified", "话说天下大势，分久必合……《红楼梦》"],
  ["chinese-traditional", "話說天下大勢，分久必合……《紅樓夢》"],
] as const)("the %s repertoire contains the characters of %s", (script, text) => {
  const repertoire = getCjkRepertoire(script)

  expect([...text].filter((character) => !repertoire?.includes(character))).toEqual([])
})
