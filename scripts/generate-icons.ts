import { readFileSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { Resvg } from "@resvg/resvg-js"
import { DARK_PALETTE, LIGHT_PALETTE } from "@/design/palettes"

interface IconVariant {
  /** The mark's colour, and its width as a fraction of the image's. */
  mark?: { color: string; scale: number }
  /** A gradient from top to bottom; transparent when absent. */
  background?: [string, string]
}

const ICON_DIRECTORY = "assets/icons"
const SIZE_PX = 1024
const TERRACOTTA_GRADIENT: [string, string] = ["#C4692A", LIGHT_PALETTE.accent]
const ICON_SCALE = 0.74
/** Android may crop an adaptive icon, and its splash image, to a circle of 61% of the width. */
const CIRCLE_SAFE_SCALE = 0.48

const VARIANTS: Record<string, IconVariant> = {
  icon: { mark: { color: LIGHT_PALETTE.onAccent, scale: ICON_SCALE }, background: TERRACOTTA_GRADIENT },
  "icon-dark": { mark: { color: DARK_PALETTE.accent, scale: ICON_SCALE } },
  "icon-tinted": { mark: { color: "#FFFFFF", scale: ICON_SCALE }, background: ["#000000", "#000000"] },
  // Also the monochrome layer, of which Android uses only the alpha channel.
  "adaptive-foreground": { mark: { color: LIGHT_PALETTE.onAccent, scale: CIRCLE_SAFE_SCALE } },
  "adaptive-background": { background: TERRACOTTA_GRADIENT },
  "splash-light": { mark: { color: LIGHT_PALETTE.accent, scale: CIRCLE_SAFE_SCALE } },
  "splash-dark": { mark: { color: DARK_PALETTE.accent, scale: CIRCLE_SAFE_SCALE } },
}

const markSvg = readFileSync(join(ICON_DIRECTORY, "mark.svg"), "utf8")

function renderBackground([topColor, bottomColor]: [string, string]): string {
  return `<linearGradient id="background" x2="0" y2="1">
    <stop stop-color="${topColor}" /><stop offset="1" stop-color="${bottomColor}" />
  </linearGradient><rect width="100%" height="100%" fill="url(#background)" />`
}

function renderMark({ color, scale }: NonNullable<IconVariant["mark"]>): string {
  const offset = (SIZE_PX * (1 - scale)) / 2
  return `<g color="${color}" transform="translate(${offset} ${offset}) scale(${scale})">${markSvg}</g>`
}

for (const [name, { mark, background }] of Object.entries(VARIANTS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SIZE_PX} ${SIZE_PX}">
    ${background ? renderBackground(background) : ""}${mark ? renderMark(mark) : ""}
  </svg>`
  const image = new Resvg(svg, { font: { loadSystemFonts: false } }).render()
  writeFileSync(join(ICON_DIRECTORY, `${name}.png`), image.asPng())
}
