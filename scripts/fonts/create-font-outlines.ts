import { create, type Font, type PathCommand } from "fontkit"
import type { FontScript } from "@/domain/fonts/font-scripts"
import { type FontOutlines, OUTLINE_UNITS_PER_EM, type TextOutline } from "@/features/fonts/text-outline"
import type { FontPackage } from "./build-font-package"

/** Outside the European alphabets, the word "book" or "reading". */
const SPECIMENS: Record<FontScript, string> = {
  latin: "Aa",
  cyrillic: "Бб",
  greek: "Ββ",
  vietnamese: "Ắắ",
  arabic: "كتاب",
  hebrew: "ספר",
  devanagari: "किताब",
  bengali: "বই",
  tamil: "நூல்",
  thai: "หนังสือ",
  japanese: "読む",
  korean: "독서",
  "chinese-simplified": "阅读",
  "chinese-traditional": "閱讀",
}

const RELATIVE_SVG_COMMANDS = { moveTo: "m", lineTo: "l", quadraticCurveTo: "q", bezierCurveTo: "c", closePath: "z" }

/** Relative integer coordinates take a third of the space of fontkit's own SVG output. */
function serializePath(commands: PathCommand[]): string {
  let currentPoint = [0, 0]
  let contourStart = currentPoint
  let path = ""
  for (const { command, args } of commands) {
    const coordinates = args.map(Math.round)
    const offsets = coordinates.map((coordinate, index) => coordinate - (currentPoint[index % 2] ?? 0))
    path += RELATIVE_SVG_COMMANDS[command] + offsets.join(" ")
    currentPoint = command === "closePath" ? contourStart : coordinates.slice(-2)
    if (command === "moveTo") contourStart = currentPoint
  }
  return path.replaceAll(" -", "-").replaceAll(/q0 0 0 0(?!\d)|l0 0(?!\d)/g, "")
}

function createTextOutline(font: Font, text: string): TextOutline {
  const scale = OUTLINE_UNITS_PER_EM / font.unitsPerEm
  const { glyphs, positions } = font.layout(text)
  const commands: PathCommand[] = []
  let advance = 0
  for (const [index, { xOffset, yOffset, xAdvance }] of positions.entries()) {
    const glyph = glyphs[index]
    if (!glyph?.id) throw new Error(`font ${font.familyName} lacks a glyph for "${text}"`)
    commands.push(...glyph.path.translate(advance + xOffset, yOffset).scale(scale, -scale).commands)
    advance += xAdvance
  }
  return { width: Math.ceil(advance * scale), path: serializePath(commands) }
}

export function createFontOutlines({ entry, regularFace }: FontPackage): FontOutlines {
  const font = create(regularFace)
  if ("fonts" in font) throw new Error(`font ${entry.id} is a collection`)
  return {
    name: createTextOutline(font, entry.family),
    specimen: createTextOutline(font, SPECIMENS[entry.scripts[0] ?? "latin"]),
  }
}
