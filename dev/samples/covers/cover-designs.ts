import type { SampleId } from "../sample-types"

interface CoverDesign {
  backgroundColor: string
  textColor: string
  accentColor: string
  fontFamily: string
  titleFontSize: number
  titleLines: readonly string[]
  /** SVG elements in the 600x858 cover's coordinates, below the title and behind the author's name. */
  artwork: string
}

type Point = readonly [x: number, y: number]

function drawDots(points: readonly Point[], radius: number, color: string): string {
  return points.map(([x, y]) => `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`).join("")
}

function drawWave(y: number, offset: number, color: string): string {
  return `<path d="M${-offset} ${y}${"q50 36 100 0".repeat(7)}V858H${-offset}z" fill="${color}"/>`
}

function drawFir([x, y]: Point): string {
  return `<path transform="translate(${x} ${y})" d="M0-150l30 58h-14l30 52h-16l28 48H-58l28-48h-16l30-52h-14z" fill="#3f6b57"/>`
}

function drawStar([x, y]: Point, scale: number, color: string): string {
  return `<path transform="translate(${x} ${y}) scale(${scale})" d="M0-10Q1-1 10 0Q1 1 0 10Q-1 1-10 0Q-1-1 0-10z" fill="${color}"/>`
}

const TIDE_ARTWORK = `<circle cx="300" cy="500" r="150" fill="#f0c987"/>
<path d="M140 660q50-116 160-116t160 116z" fill="#0f2a39"/>
<path d="M262 552v-56l38-34 38 34v56zM318 462h13v32h-13z" fill="#0f2a39"/><path d="M291 502h18v24h-18z" fill="#f0c987"/>
<path d="M212 452q12-12 22 0q10-12 22 0M340 412q9-9 17 0q8-9 17 0" fill="none" stroke="#0f2a39" stroke-width="3.5" stroke-linecap="round"/>
${drawWave(604, 0, "#6fa7a8")}${drawWave(640, 50, "#3f7b88")}${drawWave(676, 0, "#27586b")}${drawWave(712, 50, "#0f2a39")}`

const TRAIN_ARTWORK = `${drawDots(
  [
    [90, 340],
    [190, 385],
    [285, 330],
    [385, 372],
    [505, 335],
    [250, 440],
    [535, 430],
    [58, 440],
    [350, 450],
  ],
  4,
  "#e9efe4",
)}
${(
  [
    [105, 590],
    [210, 620],
    [385, 600],
    [505, 614],
  ] as const
)
  .map(drawFir)
  .join("")}
<path d="M0 540h372q48 0 58 48v24H0z" fill="#c8452f"/>
${[20, 82, 144, 206, 268, 330].map((x) => `<rect x="${x}" y="556" width="42" height="28" rx="5" fill="#f7d58a"/>`).join("")}
<circle cx="418" cy="594" r="6" fill="#f7d58a"/><path d="M0 612h600v110H0z" fill="#e9efe4"/>
${[15, 135, 255, 375, 495].map((x) => `<path d="M${x} 723v-40a45 45 0 0 1 90 0v40z" fill="#1d3b30"/>`).join("")}`

const COURTYARD_ARTWORK = `<path d="M140 720V480a160 160 0 0 1 320 0v240z" fill="#f8e6c4"/>
<path d="M293 560h14v110h-14z" fill="#5a3320"/>
${drawDots(
  [
    [300, 450],
    [245, 500],
    [355, 500],
    [300, 530],
  ],
  66,
  "#2f5a3c",
)}
${drawDots(
  [
    [285, 420],
    [332, 455],
    [228, 485],
    [280, 495],
    [378, 505],
    [325, 545],
    [252, 540],
  ],
  13,
  "#f39a2b",
)}
<path d="M252 650h96v14h-8l-10 56h-60l-10-56h-8z" fill="#24527a"/><path d="M100 720h400v6H100z" fill="#f8e6c4"/>`

const CLOUD_ARTWORK = `<circle cx="410" cy="430" r="74" fill="#f2bf5e"/>
<path d="M170 600a66 66 0 0 1-4-132a100 100 0 0 1 192-24a62 62 0 0 1 76 44a56 56 0 0 1-4 112z" fill="#fffdf7"/>
<g fill="none" stroke="#c58a1e" stroke-width="5" stroke-linecap="round">
<path d="M160 574h262" stroke-dasharray="14 14"/><path d="M422 574c110 0 100 120 0 104s-120-50-190-22"/></g>
<path d="M238 648q10 8 0 14l-138 42z" fill="#1f3550"/>`

const CRANE_ARTWORK = `<circle cx="300" cy="490" r="152" fill="#8c2635"/>
<path d="M290 545l62-160 6 150z" fill="#e4d5ba"/><path d="M262 560l-62-92-30 14 32-34 92 88 50-6 84-62-72 100-50 16z" fill="#efe4cf"/>
<path d="M286 548l-26-178 88 168-42 46z" fill="#fffcf4"/>
<path d="M0 700q110-60 240-20t360-10v188H0z" fill="#d9a198"/><path d="M0 740q160 10 300-16t300 6v128H0z" fill="#c98a84"/>`

const LANTERN_ARTWORK = `<circle cx="300" cy="520" r="192" fill="#4d3063"/>
<circle cx="300" cy="372" r="15" fill="none" stroke="#e8b95c" stroke-width="5"/>
<path d="M300 386q10 24 38 38t26 42H236q-2-28 26-42t38-38zM222 472h156l-24 166H246zM246 644h108l16 30H230z" fill="#e8b95c"/>
<path d="M272 626l-4-96q0-26 32-44q32 18 32 44l-4 96zM236 490h18l8 136h-8zM364 490h-18l-8 136h8z" fill="#23386b"/>
${drawStar([300, 558], 2.7, "#fff6dc")}
${(
  [
    [90, 370],
    [515, 400],
    [70, 640],
    [530, 660],
    [455, 320],
  ] as const
)
  .map((point) => drawStar(point, 1.2, "#e8b95c"))
  .join("")}`

const LATIN_TYPE = { fontFamily: "Noto Serif", titleFontSize: 60 }

export const COVER_DESIGNS: Record<SampleId, CoverDesign> = {
  fr: {
    ...LATIN_TYPE,
    backgroundColor: "#17384a",
    textColor: "#f7efdd",
    accentColor: "#f0c987",
    titleLines: ["La Gardienne", "des marées"],
    artwork: TIDE_ARTWORK,
  },
  de: {
    ...LATIN_TYPE,
    backgroundColor: "#1d3b30",
    textColor: "#f1f3e8",
    accentColor: "#f7d58a",
    titleLines: ["Der letzte Zug", "nach Winterau"],
    artwork: TRAIN_ARTWORK,
  },
  es: {
    ...LATIN_TYPE,
    backgroundColor: "#bd5226",
    textColor: "#fff4de",
    accentColor: "#f8e6c4",
    titleLines: ["El patio de", "los naranjos"],
    artwork: COURTYARD_ARTWORK,
  },
  it: {
    ...LATIN_TYPE,
    backgroundColor: "#b5d2de",
    textColor: "#1f3550",
    accentColor: "#1f3550",
    titleLines: ["Il sarto", "delle nuvole"],
    artwork: CLOUD_ARTWORK,
  },
  ja: {
    fontFamily: "Noto Serif CJK JP",
    titleFontSize: 66,
    backgroundColor: "#eecbc0",
    textColor: "#26221f",
    accentColor: "#8c2635",
    titleLines: ["月夜の郵便局"],
    artwork: CRANE_ARTWORK,
  },
  ar: {
    fontFamily: "Noto Naskh Arabic",
    titleFontSize: 78,
    backgroundColor: "#311d45",
    textColor: "#fbf0d9",
    accentColor: "#e8b95c",
    titleLines: ["صانعة الفوانيس"],
    artwork: LANTERN_ARTWORK,
  },
}
